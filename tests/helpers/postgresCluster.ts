import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Client } from 'pg';

const NOBODY = 65_534;

const freePort = async () => {
    const probe = createServer().listen(0, '127.0.0.1');
    await once(probe, 'listening');
    const { port } = probe.address() as AddressInfo;
    await once(probe.close(), 'close');
    return port;
};

const binFolder = () => {
    try {
        return execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim();
    } catch {
        throw new Error('PostgreSQL is needed, with pg_config on the PATH.');
    }
};

/** A PostgreSQL of its own, in a temporary folder and on loopback, until this process ends. */
export const startPostgres = async (): Promise<string> => {
    const bin = binFolder();
    const folder = mkdtempSync(join(tmpdir(), 'climb-postgres-'));
    // PostgreSQL refuses to run as root.
    const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
    if (user) chownSync(folder, user.uid, user.gid);
    const run = (tool: string, ...args: string[]) =>
        execFileSync(join(bin, tool), ['-D', 'data', ...args], { ...user, cwd: folder });

    const port = await freePort();
    run('initdb', '-U', 'climb', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
    run('pg_ctl', 'start', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${folder}`);
    process.once('SIGINT', () => process.exit(1)).once('SIGTERM', () => process.exit(1));
    process.once('exit', () => {
        run('pg_ctl', 'stop', '-m', 'immediate');
        rmSync(folder, { recursive: true, force: true });
    });
    return `postgres://climb@127.0.0.1:${port}/postgres`;
};

export const runSql = async (url: string, text: string) => {
    const client = new Client(url);
    await client.connect();
    return client.query(text).finally(() => client.end());
};

/** Returns the address of a new, empty database in that cluster. */
export const createDatabase = async (clusterUrl: string): Promise<string> => {
    const name = `climb_${randomUUID().replaceAll('-', '')}`;
    await runSql(clusterUrl, `create database ${name}`);
    return new URL(`/${name}`, clusterUrl).href;
};
