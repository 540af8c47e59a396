import { fork } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';

export const ROOT = resolve(__dirname, '../..');

export interface ServerProcess {
    url: string;
    pid: number;
    /** Everything it has printed, on both streams. */
    output: () => string;
    /** Resolves to the exit code, or null if the signal killed it. */
    stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

// A developer's own settings must never point a test at a real database.
const TEST_SETTINGS = { PORT: '0', HOST: '127.0.0.1', DATABASE_URL: '' };

/** Starts a server on a free loopback port. It ends with this process at the latest. */
export const forkServer = async (
    env: Record<string, string | undefined>,
    { entry = 'server/main.ts', args = [] as string[], isQuiet = false, cwd = ROOT } = {},
): Promise<ServerProcess> => {
    const child = fork(entry, args, {
        cwd,
        execArgv: ['--import', 'tsx'],
        env: { ...process.env, ...TEST_SETTINGS, ...env },
        silent: true,
    });
    const closed = once(child, 'close');
    let output = '';
    for (const stream of [child.stdout!, child.stderr!]) {
        stream.on('data', (text) => (output += text));
    }
    if (!isQuiet) child.stderr!.on('data', (text) => process.stderr.write(text));

    const url = await new Promise<string>((found, failed) => {
        createInterface(child.stdout!).on('line', (line) => {
            const address = /^Listening on (\S+)/.exec(line)?.[1];
            if (address) found(address);
        });
        closed.then(([code]) => failed(new Error(`The server ended with ${code}: ${output}`)));
    });
    const stop = async (signal?: NodeJS.Signals) => {
        child.kill(signal);
        return (await closed)[0];
    };
    return { url, pid: child.pid!, output: () => output, stop };
};
