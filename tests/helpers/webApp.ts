import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { forkServer, ROOT } from './serverProcess';

export interface WebApp {
    url: string;
    webDir: string;
    stop: () => Promise<void>;
}

const buildInto = (folder: string) => {
    const command = ['scripts/build.mjs', '--output-dir', folder];
    const env = { ...process.env, TEST_STORE: '1', EXPO_PUBLIC_API_URL: undefined };
    execFileSync(process.execPath, command, { cwd: ROOT, env, stdio: 'inherit' });
    return folder;
};

/** Runs the real server on a free port, with the build in E2E_DIST or else a new one. */
export const serveWebApp = async (): Promise<WebApp> => {
    const scratch = mkdtempSync(join(tmpdir(), 'climb-web-'));
    const { E2E_DIST } = process.env;
    const webDir = E2E_DIST ? resolve(E2E_DIST) : buildInto(join(scratch, 'dist'));
    if (!existsSync(join(webDir, 'index.html'))) throw new Error(`No web build in ${webDir}.`);

    const server = await forkServer({
        WEB_DIR: webDir,
        DATA_DIR: join(scratch, 'data'),
        RATE_LIMITS: 'off',
        TEST_STORE: '1',
    });
    const stop = async () => {
        await server.stop();
        rmSync(scratch, { recursive: true, force: true });
    };
    return { url: server.url, webDir, stop };
};
