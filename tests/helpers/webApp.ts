import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

const ROOT = resolve(__dirname, '../..');

export interface WebApp {
    url: string;
    stop: () => Promise<void>;
}

const buildInto = (folder: string) => {
    const command = ['scripts/expo.mjs', 'export', '--platform', 'web', '--output-dir', folder];
    execFileSync(process.execPath, command, { cwd: ROOT, stdio: 'inherit' });
    return folder;
};

const addressFrom = async (output: Readable) => {
    for await (const line of createInterface(output)) {
        const address = /^Listening on (\S+)/.exec(line)?.[1];
        if (address) return address;
    }
    throw new Error('The server ended before it listened.');
};

/** Runs the real server on a free port, with the build in E2E_DIST or else a new one. */
export const serveWebApp = async (): Promise<WebApp> => {
    const scratch = mkdtempSync(join(tmpdir(), 'climb-web-'));
    const { E2E_DIST } = process.env;
    const webDir = E2E_DIST ? resolve(E2E_DIST) : buildInto(join(scratch, 'dist'));
    if (!existsSync(join(webDir, 'index.html'))) throw new Error(`No web build in ${webDir}.`);

    const settings = {
        PORT: '0',
        HOST: '127.0.0.1',
        WEB_DIR: webDir,
        DATA_DIR: join(scratch, 'data'),
    };
    const server = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
        cwd: ROOT,
        env: { ...process.env, ...settings },
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(server, 'exit');
    const url = await addressFrom(server.stdout);
    // A full pipe would stall the server.
    server.stdout.resume();

    const stop = async () => {
        server.kill();
        await exited;
        rmSync(scratch, { recursive: true, force: true });
    };
    return { url, stop };
};
