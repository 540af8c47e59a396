// Renders each drawing in source/ to a PNG of the size that it declares, and the web app's icons.
// Usage: node assets/icons/render.mjs PATH_TO_CHROMIUM
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

const sources = path.join(import.meta.dirname, 'source');
const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
for (const file of await readdir(sources)) {
    await page.setContent(await readFile(path.join(sources, file), 'utf8'));
    await page.locator('svg').screenshot({
        path: path.join(import.meta.dirname, `${path.parse(file).name}.png`),
        omitBackground: true,
    });
}
await page.setContent(await readFile(path.join(sources, 'icon.svg'), 'utf8'));
for (const size of [192, 512]) {
    await page.addStyleTag({ content: `svg { width: ${size}px; height: ${size}px }` });
    await page.locator('svg').screenshot({
        path: path.join(import.meta.dirname, `../../public/icons/${size}.png`),
    });
}
await browser.close();
