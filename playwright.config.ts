import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { defineConfig } from '@playwright/test';

import { systemChromium } from './tests/helpers/chromium';

const env: Record<string, string | undefined> = process.env;

// Workers load this file again and inherit the variable, so one run has one folder.
env.E2E_OUTPUT ??= join(tmpdir(), `climb-e2e-${process.pid}`);

export default defineConfig({
    testDir: 'tests/e2e',
    testMatch: '*.spec.ts',
    globalSetup: './tests/e2e/support/serve.ts',
    outputDir: env.E2E_OUTPUT,
    forbidOnly: Boolean(env.CI),
    fullyParallel: true,
    workers: 2,
    reporter: 'list',
    // Generous, because these tests never assert on speed.
    timeout: 120_000,
    expect: { timeout: 10_000 },
    use: {
        baseURL: env.E2E_URL,
        launchOptions: systemChromium,
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        timezoneId: 'Asia/Tokyo',
        // Each test is a new profile, which would fetch the whole build. offline.spec.ts allows it.
        serviceWorkers: 'block',
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
    },
});
