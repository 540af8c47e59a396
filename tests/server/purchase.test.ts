import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';

import fc from 'fast-check';
import fastify from 'fastify';

import { entitlementSchema } from '@src/core/purchase';

import { answerError } from '../../server/http/errorAnswers';
import { purchaseRoutes } from '../../server/purchase/purchaseRoutes';
import {
    AUTHORITY_ONLY,
    INTERMEDIATE_MARK,
    makeAppleChain,
    makePlayKey,
} from '../helpers/storeReceipts';

const serverWith = async (env: any) => {
    const server = fastify().setErrorHandler(answerError);
    await server.register(purchaseRoutes, { env });
    const verify = async (store: string, receipt: unknown) => {
        const payload = { store, receipt: await receipt };
        const answer = await server.inject({ method: 'POST', url: '/purchase/verify', payload });
        return { status: answer.statusCode, ...answer.json() };
    };
    return {
        verify,
        accepts: async (store: string, receipt: unknown, transactionId: string) => {
            const answer = await verify(store, receipt);
            assert.equal(answer.status, 200, answer.error?.message);
            const { verifiedAt, ...rest } = entitlementSchema.parse(answer);
            assert.deepEqual(rest, { premium: true, transactionId });
            assert.ok(verifiedAt);
        },
        refuses: async (store: string, receipt: unknown, reason: RegExp) => {
            const { status, error } = await verify(store, receipt);
            assert.deepEqual([status, error?.code], [422, 'invalid_receipt']);
            assert.match(error.message, reason);
        },
    };
};

const APPLE_ID = '2000000123';
const ORDER_ID = 'GPA.1234-5678';
const play = makePlayKey();

describe('App Store receipts', async () => {
    const apple = await makeAppleChain();
    const foreign = await makeAppleChain();
    const { accepts, refuses } = await serverWith(apple.env);

    test('a good one is accepted, again and again', async () => {
        const receipt = await apple.receipt();
        await accepts('apple', receipt, APPLE_ID);
        await accepts('apple', receipt, APPLE_ID);
    });

    test('a tampered one is refused', async () => {
        const [header, , signature] = (await apple.receipt()).split('.');
        const [, payload] = (await apple.receipt({ transactionId: '1' })).split('.');
        await refuses('apple', [header, payload, signature].join('.'), /signature/);
        await refuses('apple', `${header}.${payload}.`, /signature/);
        await refuses('apple', foreign.receipt({}, { x5c: apple.x5c }), /signature/);
    });

    test('a foreign chain is refused, whichever real certificates it borrows', async () => {
        for (const ownCount of [3, 2, 1]) {
            const x5c = [...foreign.x5c.slice(0, ownCount), ...apple.x5c.slice(ownCount)];
            await refuses('apple', foreign.receipt({}, { x5c }), /certificates/);
        }
    });

    test('the chain must hold exactly three certificates', async () => {
        for (const x5c of [undefined, apple.x5c.slice(0, 2), [...apple.x5c, apple.x5c[2]]]) {
            await refuses('apple', apple.receipt({}, { x5c }), /not a signed/);
        }
    });

    const expired = { notAfter: new Date('2021-01-01') };
    for (const [fault, changes] of Object.entries({
        'a leaf without its mark': { leaf: { extensions: [] } },
        'an intermediate without its mark': { intermediate: { extensions: AUTHORITY_ONLY } },
        'an intermediate that is no CA': { intermediate: { extensions: [INTERMEDIATE_MARK] } },
        'an expired leaf': { leaf: expired },
        'an expired intermediate': { intermediate: expired },
        'an expired root': { root: expired },
        'a leaf not yet valid': { leaf: { notBefore: new Date('2021-12-01') } },
    })) {
        test(`${fault} is refused`, async () => {
            const chain = await makeAppleChain(changes);
            await (await serverWith(chain.env)).refuses('apple', chain.receipt(), /certificates/);
        });
    }

    test('another app, product or environment, and a revoked one, are refused', async () => {
        await refuses('apple', apple.receipt({ bundleId: 'other' }), /another app/);
        await refuses('apple', apple.receipt({ productId: 'other' }), /another product/);
        await refuses('apple', apple.receipt({ environment: 'Xcode' }), /environment/);
        await refuses('apple', apple.receipt({ revocationDate: 1 }), /revoked/);
    });

    test("App Review's sandbox purchase is accepted, unless the settings shut it out", async () => {
        const receipt = apple.receipt({ environment: 'Sandbox' });
        await (await serverWith(apple.env)).accepts('apple', receipt, APPLE_ID);
        const strict = await serverWith({ ...apple.env, APPLE_ENVIRONMENTS: 'Production' });
        await strict.refuses('apple', receipt, /environment/);
    });

    test('the settings can name the product', async () => {
        const server = await serverWith({ ...apple.env, PURCHASE_PRODUCT_ID: 'own' });
        await server.accepts('apple', apple.receipt({ productId: 'own' }), APPLE_ID);
    });

    test('with any one character changed, a receipt is refused and nothing breaks', async () => {
        const receipt = await apple.receipt();
        // The last character has spare bits, which carry nothing.
        const position = fc.nat(receipt.length - 2);
        const property = fc.asyncProperty(position, (at) => {
            const changed = receipt[at] === 'A' ? 'B' : 'A';
            return refuses('apple', receipt.slice(0, at) + changed + receipt.slice(at + 1), /./);
        });
        await fc.assert(property, { seed: 7, numRuns: 150 });
    });
});

describe('Google Play receipts', async () => {
    const { accepts, refuses } = await serverWith(play.env);

    test('a good one is accepted, also without an order', async () => {
        await accepts('google', play.receipt(), ORDER_ID);
        await accepts('google', play.receipt({ orderId: undefined }), 'token-山');
    });

    test('a tampered one and a foreign key are refused', async () => {
        await refuses('google', play.receipt().replace('1234', '4321'), /signature/);
        await refuses('google', makePlayKey().receipt(), /signature/);
        await refuses('google', '{"originalJson":"{}","signature":""}', /signature/);
        await refuses('google', 'not json', /not a signed/);
    });

    test('another app or product, and one not paid for, are refused', async () => {
        await refuses('google', play.receipt({ packageName: 'other' }), /another app/);
        await refuses('google', play.receipt({ productId: 'other' }), /another product/);
        await refuses('google', play.receipt({ purchaseState: 4 }), /not paid/);
    });
});

test('a test receipt counts only with TEST_STORE=1', async () => {
    await (await serverWith({ TEST_STORE: '1' })).accepts('test', 'test-1', 'test-1');
    for (const TEST_STORE of [undefined, '', '0', 'false']) {
        await (await serverWith({ TEST_STORE })).refuses('test', 'test-1', /test purchases/);
    }
});

test('a store with no settings answers 503, and a bad request 400', async () => {
    const { verify } = await serverWith({ TEST_STORE: '1', APPLE_ROOT_CERT: '' });
    assert.equal((await verify('apple', 'anything')).status, 503);
    assert.equal((await verify('google', play.receipt())).status, 503);
    assert.equal((await verify('constructor', 'anything')).status, 400);
    assert.equal((await verify('test', undefined)).status, 400);
});

describe('keys and certificates in settings', async () => {
    const apple = await makeAppleChain();
    const other = await makeAppleChain();
    const folder = mkdtempSync(join(tmpdir(), 'climb-keys-'));
    after(() => rmSync(folder, { recursive: true }));

    const fileOf = (content: string | Buffer) => {
        const path = join(folder, `${crypto.randomUUID()}.cer`);
        writeFileSync(path, content);
        return path;
    };
    const forms: Record<string, (pem: string, base64: string) => string> = {
        PEM: (pem) => pem,
        'PEM with CRLF': (pem) => pem.replaceAll('\n', '\r\n'),
        'PEM with literal \\n, in quotes': (pem) => JSON.stringify(pem),
        'PEM on one line': (pem) => pem.replaceAll('\n', ' '),
        'base64 of PEM': (pem) => btoa(pem),
        base64: (_pem, base64) => ` ${base64}\n`,
        'a PEM file': (pem) => fileOf(`subject=CN = Root\n${pem}`),
        'a DER file': (_pem, base64) => fileOf(Buffer.from(base64, 'base64')),
        'a base64 file': (_pem, base64) => fileOf(`${base64}\n`),
    };
    const playPem = String(play.publicKey.export({ type: 'spki', format: 'pem' }));

    for (const [name, write] of Object.entries(forms)) {
        test(`${name} works for both stores`, async () => {
            const { accepts } = await serverWith({
                ...apple.env,
                ...play.env,
                APPLE_ROOT_CERT: write(apple.env.APPLE_ROOT_CERT, apple.x5c[2]),
                GOOGLE_LICENSE_KEY: write(playPem, play.env.GOOGLE_LICENSE_KEY),
            });
            await accepts('apple', apple.receipt(), APPLE_ID);
            await accepts('google', play.receipt(), ORDER_ID);
        });
    }

    test('every root of a PEM bundle is trusted', async () => {
        const APPLE_ROOT_CERT = `${other.env.APPLE_ROOT_CERT}\n${apple.env.APPLE_ROOT_CERT}`;
        const { accepts } = await serverWith({ ...apple.env, APPLE_ROOT_CERT });
        for (const chain of [apple, other]) await accepts('apple', chain.receipt(), APPLE_ID);
    });

    test('a bad setting stops start-up, named and not quoted', async () => {
        const curveKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).publicKey;
        for (const [name, value] of [
            ['APPLE_ROOT_CERT', join(folder, 'missing.cer')],
            ['APPLE_ROOT_CERT', folder],
            ['APPLE_ROOT_CERT', fileOf('')],
            ['APPLE_ROOT_CERT', apple.x5c[2].slice(0, 200)],
            ['APPLE_ROOT_CERT', playPem],
            ['APPLE_BUNDLE_ID', undefined],
            ['APPLE_ENVIRONMENTS', 'Xcode'],
            ['GOOGLE_LICENSE_KEY', 'changeme'],
            ['GOOGLE_LICENSE_KEY', curveKey.export({ type: 'spki', format: 'pem' })],
            ['GOOGLE_LICENSE_KEY', play.privateKey.export({ type: 'pkcs8', format: 'pem' })],
            ['GOOGLE_LICENSE_KEY', undefined],
        ] as [string, string][]) {
            await assert.rejects(
                serverWith({ ...apple.env, ...play.env, [name]: value }),
                ({ message }: Error) => message.includes(`at ${name}`) && !message.includes(value),
                `${name}=${value}`,
            );
        }
    });
});
