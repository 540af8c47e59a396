import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const env: Record<string, string | undefined> = process.env;

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

const findOnPath = () =>
    (env.PATH ?? '')
        .split(delimiter)
        .flatMap((folder) => PROGRAM_NAMES.map((name) => join(folder, name)))
        .find((path) => existsSync(path));

const executablePath = env.CHROMIUM_PATH ?? findOnPath();

/** The system's Chromium. Playwright finds Chrome itself where it is not on PATH, as on macOS. */
export const systemChromium: LaunchOptions = {
    ...(executablePath ? { executablePath } : { channel: 'chrome' }),
    args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
    ],
};
