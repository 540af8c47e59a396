import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, test } from 'node:test';

import type { FastifyInstance } from 'fastify';

import { STACKED_ADDRESSES, TAB_ADDRESSES } from '@src/navigation/routes';

import { ALLOWANCES } from '../../server/http/rateLimits';
import { readServerSettings } from '../../server/settings';
import { assertRefused, useBackend } from './support/backend';

const SCREEN_ADDRESSES = Object.values({ ...TAB_ADDRESSES, ...STACKED_ADDRESSES }).map(
    (address) => `/${address}`,
);

describe('HTTP', () => {
    const backend = useBackend();
    const post = (server: FastifyInstance, url: string, body: string, headers = {}) =>
        server.inject({
            method: 'POST',
            url,
            body,
            headers: { 'content-type': 'application/json', ...headers },
        });

    test('every refusal has the same shape', async () => {
        const { server } = backend;
        const signIn = (body: string, headers = {}) => post(server, '/auth/sign-in', body, headers);
        assertRefused(await signIn('{"key":'), 400, 'invalid_json');
        assertRefused(await signIn('{"__proto__":{"create":true}}'), 400, 'invalid_json');
        assertRefused(await signIn(''), 400, 'invalid_request');
        assertRefused(await signIn(`"${'x'.repeat(70_000)}"`), 413, 'body_too_large');
        assertRefused(await signIn('{}', { 'content-type': 'text/plain' }), 415, 'not_json');
        assertRefused(await server.inject('/nowhere'), 404, 'not_found');
        assertRefused(await server.inject('/auth/sign-in'), 404, 'not_found');
        assertRefused(await server.inject('/%zz'), 400, 'invalid_request');

        const huge = { sessions: ['x'.repeat(6 << 20)] };
        const climber = await backend.join();
        assertRefused(await climber.send('POST', '/sessions/sync', huge), 413, 'body_too_large');
    });

    test('the open routes are limited by address, which only a trusted proxy can state', async () => {
        for (const [url, allowance, TRUST_PROXY, statusElsewhere] of [
            ['/auth/sign-in', ALLOWANCES.signIn, '', 429],
            ['/purchase/verify', ALLOWANCES.purchase, 'loopback', 400],
        ] as const) {
            const server = await backend.instance({ RATE_LIMITS: 'on', TRUST_PROXY });
            const sendFor = (client: string) =>
                post(server, url, '{}', { 'x-forwarded-for': client });
            for (let count = 0; count < allowance; count++) {
                assert.equal((await sendFor('127.0.0.2')).statusCode, 400);
            }
            const refused = await sendFor('127.0.0.2');
            assertRefused(refused, 429, 'rate_limited');
            assert.ok(Number(refused.headers['retry-after']) > 0);
            assert.equal((await sendFor('127.0.0.3')).statusCode, statusElsewhere);
            assert.equal((await server.inject('/health')).statusCode, 200);
        }
    });

    test('one busy account does not slow its classmates, and limits can be off', async () => {
        for (const [RATE_LIMITS, lastStatus] of [
            ['on', 429],
            ['off', 400],
        ] as const) {
            const server = await backend.instance({ RATE_LIMITS });
            const busy = await backend.join(undefined, server);
            for (let count = 0; count < ALLOWANCES.account; count++) {
                assert.equal((await busy.send('GET', '/rankings')).statusCode, 400);
            }
            assert.equal((await busy.send('GET', '/rankings')).statusCode, lastStatus);
            assert.deepEqual(await (await backend.join(undefined, server)).lights(), []);
        }
    });

    test('a page on another origin may call the API and read a refusal', async () => {
        const origin = 'http://localhost:8081';
        const headers = {
            origin,
            'access-control-request-method': 'DELETE',
            'access-control-request-headers': 'authorization',
        };
        const preflight = await backend.server.inject({
            method: 'OPTIONS',
            url: '/account',
            headers,
        });
        assert.equal(preflight.statusCode, 204);
        assert.match(String(preflight.headers['access-control-allow-methods']), /DELETE/);
        assert.equal(preflight.headers['access-control-allow-headers'], 'authorization');

        for (const [CORS_ORIGINS, allowed] of [
            ['', '*'],
            [`${origin}/`, origin],
            ['http://localhost:9000', undefined],
        ]) {
            const server = await backend.instance({ CORS_ORIGINS: CORS_ORIGINS! });
            const refusal = await server.inject({ url: '/sessions', headers: { origin } });
            assert.equal(refusal.headers['access-control-allow-origin'], allowed);
            assert.equal(refusal.headers['cache-control'], 'no-store');
        }
    });

    test('serves the web build: hashed files for a year and compressed ahead, the page afresh', async (t) => {
        const WEB_DIR = mkdtempSync(join(tmpdir(), 'climb-static-'));
        t.after(() => rmSync(WEB_DIR, { recursive: true }));
        const [bundle, code] = [`index-${'a1'.repeat(16)}.js`, 'climb();'.repeat(9000)];
        writeFileSync(join(WEB_DIR, bundle), code);
        writeFileSync(join(WEB_DIR, `${bundle}.br`), 'ready as br');
        writeFileSync(join(WEB_DIR, `${bundle}.gz`), 'ready as gzip');
        writeFileSync(join(WEB_DIR, 'index.html'), '<p>app');
        writeFileSync(join(WEB_DIR, '.env'), 'private');
        const server = await backend.instance({ WEB_DIR });

        for (const [accepted, encoding, body] of [
            ['gzip, br', 'br', 'ready as br'],
            ['gzip', 'gzip', 'ready as gzip'],
            ['identity', undefined, code],
        ]) {
            const script = await server.inject({
                url: bundle,
                headers: { 'accept-encoding': accepted },
            });
            assert.deepEqual([script.headers['content-encoding'], script.body], [encoding, body]);
            assert.match(String(script.headers['content-type']), /javascript/);
            assert.match(String(script.headers.vary), /accept-encoding/);
            assert.match(String(script.headers['cache-control']), /max-age=31536000, immutable/);
        }
        for (const url of SCREEN_ADDRESSES) {
            const { statusCode, body, headers } = await server.inject({
                url,
                headers: { accept: 'text/html' },
            });
            assert.deepEqual([statusCode, body], [200, '<p>app']);
            assert.match(String(headers['cache-control']), /no-cache/);
            assert.match(String(headers['content-security-policy']), /default-src 'self' blob:/);
            assert.doesNotMatch(String(headers['content-security-policy']), /upgrade-insecure/);
        }
        for (const url of ['/gone.js', '/.env', '/sessions/nowhere']) {
            assertRefused(await server.inject(url), 404, 'not_found');
        }
    });

    test('a bad setting is named', () => {
        for (const [name, value] of Object.entries({
            PORT: 'eighty',
            RATE_LIMITS: 'no',
            TRUST_PROXY: 'true',
            CORS_ORIGINS: 'example.com',
            DATABASE_URL: 'climb.db',
        })) {
            assert.throws(() => readServerSettings({ [name]: value } as any), new RegExp(name));
        }
    });
});
