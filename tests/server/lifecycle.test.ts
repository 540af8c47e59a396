import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { text } from 'node:stream/consumers';
import { afterEach, beforeEach, describe, test } from 'node:test';

import { toWireSession } from '@src/core/sessions/wire';

import { openPostgres } from '../../server/database/postgres';
import { createDatabase, runSql } from '../helpers/postgresCluster';
import { forkServer, type ServerProcess } from '../helpers/serverProcess';
import { sessionOf } from '../helpers/sessions';
import { assertRefused, TEST_CLUSTER_URL, times } from './support/backend';

const call = async ({ url }: ServerProcess, path: string, body?: object, token = '') => {
    const response = await fetch(url + path, {
        method: body ? 'POST' : 'GET',
        headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
        body: JSON.stringify(body),
    });
    return { status: response.status, ...(await response.json()) };
};
const create = (server: ServerProcess) => call(server, '/auth/sign-in', { create: true });
const upload = (server: ServerProcess, token: string, number: number) =>
    call(server, '/sessions/sync', { sessions: [toWireSession(sessionOf(number))] }, token);

describe('the server process', () => {
    const onlyEmbedded = { skip: Boolean(TEST_CLUSTER_URL) && 'for the embedded database' };
    const onlyPostgres = { skip: !TEST_CLUSTER_URL && 'for PostgreSQL' };
    const running: ServerProcess[] = [];
    let storage: { DATA_DIR: string; DATABASE_URL: string };

    const start = async (env = {}, entry?: string) => {
        const settings = { ...storage, RATE_LIMITS: 'off', ...env };
        const server = await forkServer(settings, { entry, isQuiet: true });
        running.push(server);
        return server;
    };
    beforeEach(async () => {
        storage = {
            DATA_DIR: mkdtempSync(join(tmpdir(), 'climb-data-')),
            DATABASE_URL: TEST_CLUSTER_URL ? await createDatabase(TEST_CLUSTER_URL) : '',
        };
    });
    afterEach(async () => {
        await Promise.all(running.splice(0).map((server) => server.stop('SIGKILL')));
        rmSync(storage.DATA_DIR, { recursive: true });
    });

    test('restarts after a kill with every acknowledged write', async () => {
        const first = await start();
        const { token } = await create(first);
        for (let number = 0; number < 10; number++) await upload(first, token, number);
        const inFlight = times(10, (step) => upload(first, token, 10 + step).catch(() => null));
        await Promise.race(inFlight);
        await first.stop('SIGKILL');
        const acknowledged = 10 + (await Promise.all(inFlight)).filter(Boolean).length;

        const second = await start();
        const { sessions } = await call(second, '/sessions', undefined, token);
        assert.ok(sessions.length >= acknowledged);
        const { own } = await call(second, '/rankings?scope=cumulative', undefined, token);
        assert.deepEqual(own, { rank: 1, meters: sessions.length * 25 });
    });

    test('logs no secret, and finishes an open request before it stops', async () => {
        const server = await start({ LOG_LEVEL: 'info' });
        const { key, token } = await create(server);
        await call(server, '/auth/sign-in', { key });
        await call(server, `/sessions?after=${token}`, undefined, token);
        await call(server, `/${key}`, undefined, token);
        const overflow = await fetch(server.url, { headers: { cookie: token.repeat(999) } });
        const answer = { statusCode: overflow.status, body: await overflow.text() };
        assertRefused(answer, 400, 'invalid_request');

        const slow = request(`${server.url}/auth/sign-in`, {
            method: 'POST',
            headers: { 'content-type': 'application/json', expect: '100-continue' },
        });
        await once(slow, 'continue');
        const stopped = server.stop();
        const isListening = () => fetch(`${server.url}/health`).then(Boolean, () => false);
        while (await isListening());
        const [response] = await once(slow.end(JSON.stringify({ key })), 'response');
        assert.ok(JSON.parse(await text(response)).token);
        assert.equal(await stopped, 0);

        assert.match(server.output(), /"url":"\/auth\/sign-in"/);
        assert.ok(![key, token].some((secret) => server.output().includes(secret)));
    });

    test('refuses a folder that a live server has open', onlyEmbedded, async () => {
        const first = await start();
        await assert.rejects(start(), /ended with 1.*in use by another running server/s);
        assert.equal((await create(first)).status, 200);
    });

    test(
        'waits out a full disk, and acknowledges nothing that it cannot flush',
        onlyEmbedded,
        async () => {
            const server = await start({}, 'tests/server/support/faultyDiskMain.ts');
            const { token } = await create(server);
            const outcomes = async () =>
                [await upload(server, token, 1), await call(server, '/health')].map(
                    ({ status, error }) => error?.code ?? status,
                );
            writeFileSync(join(storage.DATA_DIR, 'full'), '');
            assert.deepEqual(await outcomes(), ['storage_full', 'storage_full']);
            assert.equal((await create(server)).status, 503);
            rmSync(join(storage.DATA_DIR, 'full'));
            assert.deepEqual(await outcomes(), [200, 'ok']);

            writeFileSync(join(storage.DATA_DIR, 'failing'), '');
            await assert.rejects(upload(server, token, 2), /fetch failed/);
            assert.equal(await server.stop(), 1);
            assert.match(server.output(), /cannot go on/);
        },
    );

    test('says why it cannot start, without the password', onlyPostgres, async () => {
        const { port } = new URL((await start()).url);
        await assert.rejects(start({ PORT: port }), /Cannot listen.*already in use/);
        const missing = new URL('/missing', TEST_CLUSTER_URL);
        missing.password = 'hunter2';
        await assert.rejects(
            start({ DATABASE_URL: missing.href }),
            ({ message }) => /"missing" does not exist/.test(message) && !/hunter2/.test(message),
        );
    });

    test('instances that start together migrate once', onlyPostgres, async () => {
        const stores = await Promise.all(times(5, () => openPostgres(storage.DATABASE_URL)));
        await Promise.all(stores.map((store) => store.close()));
        const { rows } = await runSql(storage.DATABASE_URL, 'table drizzle.__drizzle_migrations');
        assert.equal(new Set(rows.map(({ hash }) => hash)).size, rows.length);
    });

    test('outlives dropped connections, and retries then add up', onlyPostgres, async () => {
        const server = await start();
        const { token } = await create(server);
        const dropAll = `select pg_terminate_backend(pid, 5000) from pg_stat_activity
            where datname = current_database() and pid <> pg_backend_pid()`;
        for (let round = 0; round < 5; round++) {
            const uploads = times(12, (step) => upload(server, token, round * 12 + step));
            await Promise.all([...uploads, runSql(storage.DATABASE_URL, dropAll)]);
        }
        for (let number = 0; number < 60; number++) await upload(server, token, number);
        assert.equal((await upload(server, token, 0)).profile.cumulativeMeters, 60 * 25);
        assert.doesNotMatch(server.output(), /params:/);
    });

    test(
        'reports ill health while the database is silent, then recovers',
        onlyPostgres,
        async (t) => {
            const url = new URL(storage.DATABASE_URL);
            const port = Number(url.port);
            const sockets: Socket[] = [];
            const relay = createServer((near) => {
                const far = connect(port, '127.0.0.1');
                sockets.push(near, far);
                pipeline(near, far, near, () => far.destroy());
            });
            await once(relay.listen(0, '127.0.0.1'), 'listening');
            t.after(() => {
                relay.close();
                sockets.forEach((socket) => socket.destroy());
            });
            url.port = String((relay.address() as AddressInfo).port);

            const server = await start({ DATABASE_URL: url.href });
            assert.equal((await call(server, '/health')).status, 'ok');
            sockets.forEach((socket) => socket.pause());
            assert.equal((await call(server, '/health')).error.code, 'database_down');
            sockets.forEach((socket) => socket.resume());
            assert.equal((await call(server, '/health')).status, 'ok');
        },
    );

    test('reports ill health while the database is away', onlyPostgres, async () => {
        const server = await start();
        const name = new URL(storage.DATABASE_URL).pathname.slice(1);
        const allow = (isAllowed: boolean) =>
            runSql(TEST_CLUSTER_URL!, `alter database ${name} allow_connections ${isAllowed}`);
        await allow(false);
        assert.equal((await fetch(`${server.url}/health`)).status, 503);
        assert.equal((await create(server)).error.code, 'server_fault');
        await allow(true);
        assert.equal((await fetch(`${server.url}/health`)).status, 200);
    });
});
