import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { KEY_ALPHABET, KEY_LENGTH } from '@src/core/climberKey';
import { toWireSession } from '@src/core/sessions/wire';

import { openAccount } from '../../server/accounts/accounts';
import { ADJECTIVES, ANIMALS, NAME_NUMBERS } from '../../server/accounts/names';
import { drawKey } from '../../server/accounts/secrets';
import { tidyDatabase } from '../../server/upkeep';
import { HOUR, sessionOf, T0 } from '../helpers/sessions';
import { assertRefused, times, useBackend } from './support/backend';

const climb = (number: number, changes = {}) =>
    sessionOf(number, { startedAt: T0 - number * HOUR, ...changes });

describe('accounts', () => {
    const backend = useBackend();
    const OWNED_TABLES = ['profiles', 'tokens', 'sessions', 'scores'];
    const everyRow = async () =>
        (await Promise.all(OWNED_TABLES.map((name) => backend.rows(`table ${name}`)))).flat();

    test('one call makes an account, with a name that the client cannot choose', async () => {
        const { key, profile } = (await backend.signIn({ create: true, displayName: 'Me' })).json();
        const { id, displayName, ...figures } = profile;
        assert.match(id, /^[\da-f-]{36}$/);
        assert.match(displayName, /^[A-Z][a-z]+ [A-Z][a-z]+ \d{3}$/);
        assert.match(key, /^\w{4}(-\w{4}){6}$/);
        assert.deepEqual(figures, {
            cumulativeMeters: 0,
            weekMeters: 0,
            dayMeters: 0,
            weekKey: '2027-W01',
            dayKey: '2027-01-06',
        });
    });

    test('a key has 128 bits and no look-alikes, and names number 10 million', () => {
        assert.ok(KEY_LENGTH * Math.log2(new Set(KEY_ALPHABET).size) >= 128);
        assert.doesNotMatch(KEY_ALPHABET, /[01ILOU]/);
        const lists = [ADJECTIVES, ANIMALS, NAME_NUMBERS];
        assert.ok(lists.reduce((count, list) => count * new Set(list).size, 1) >= 10_000_000);
        for (const number of ['169', '420', '666', '893', '911', '188']) {
            assert.ok(!NAME_NUMBERS.includes(number));
        }
    });

    test('the key signs in however it is typed, and is not told again', async () => {
        const first = await backend.join();
        const { profile } = await first.sync([climb(1)]);
        const key = first.account.key!;
        const fullWidth = key.replace(/./g, (character) =>
            String.fromCharCode(character.charCodeAt(0) + 0xfee0),
        );
        const separated = ['', ' ', 'ー', '–', '\u3000'].map((mark) => key.replaceAll('-', mark));
        for (const typed of [` ${key.toLowerCase()}\n`, fullWidth, ...separated]) {
            const { account } = await backend.join(typed);
            assert.deepEqual([account.profile, account.key], [profile, undefined]);
        }
    });

    test('an unknown key is a 401, and an unclear request makes no account', async () => {
        for (const key of [drawKey(), '', 'hello', '\0']) {
            assertRefused(await backend.signIn({ key }), 401, 'unknown_key');
        }
        for (const body of [{}, { create: false }, { key: 5 }, { create: true, key: drawKey() }]) {
            assertRefused(await backend.signIn(body), 400, 'invalid_request');
        }
        assert.deepEqual(await everyRow(), []);
    });

    test('only hashes of the key and the token are stored', async () => {
        const { key, token, profile } = (await backend.join()).account;
        const stored = JSON.stringify(await everyRow());
        assert.ok(stored.includes(profile.displayName));
        for (const secret of [key!, key!.replaceAll('-', ''), token]) {
            assert.ok(!stored.includes(secret));
        }
    });

    test('climbers who draw the same name at once each get another', async () => {
        const accounts = await Promise.all(
            times(8, () => {
                let attempt = 0;
                return openAccount(backend, () => `Calm Pika ${100 + attempt++}`);
            }),
        );
        assert.deepEqual(
            accounts.map(({ profile }) => profile.displayName).sort(),
            times(8, (step) => `Calm Pika ${100 + step}`),
        );
        await assert.rejects(
            openAccount(backend, () => 'Calm Pika 100'),
            { code: 'no_free_name' },
        );
    });

    test('signing out kills that token alone, on every route', async () => {
        const phone = await backend.join();
        const tablet = await backend.join(phone.account.key);
        const asJson = { 'content-type': 'application/json' };
        assert.equal((await phone.send('POST', '/auth/sign-out', '', asJson)).statusCode, 204);
        for (const [method, url] of [
            ['POST', '/auth/sign-out'],
            ['POST', '/sessions/sync'],
            ['POST', '/auth/replace-key'],
            ['GET', '/sessions'],
            ['GET', '/ridge?scope=day'],
            ['GET', '/ridge/nearby'],
            ['GET', '/rankings?scope=day'],
            ['DELETE', '/account'],
        ] as const) {
            assertRefused(await phone.send(method, url), 401, 'unauthorized');
            assertRefused(await backend.server.inject({ method, url }), 401, 'unauthorized');
        }
        assert.deepEqual(await tablet.figures(climb(1)), [25, 25, 25]);
    });

    test('deleting an account leaves nothing of it, and lifts those below', async () => {
        const [leaver, other] = [await backend.joinAt(100), await backend.joinAt(10)];
        const asJson = { 'content-type': 'application/json' };
        assert.equal((await leaver.send('DELETE', '/account', '', asJson)).statusCode, 204);

        assert.ok(!JSON.stringify(await everyRow()).includes(leaver.account.profile.id));
        assert.deepEqual(await other.lights(), []);
        for (const scope of ['cumulative', 'week', 'day'] as const) {
            assert.deepEqual(await other.rankings(scope), {
                top: [{ rank: 1, displayName: other.name, meters: 10 }],
                own: { rank: 1, meters: 10 },
            });
        }
    });

    test("a deleted account's key and tokens say so for 90 days, and deleting repeats", async () => {
        const phone = await backend.join();
        const { key } = phone.account;
        const tablet = await backend.join(key);
        await phone.send('DELETE', '/account');
        const answersAfter = async (wait: number) => {
            backend.time += wait;
            await tidyDatabase(backend);
            return [
                (await phone.send('DELETE', '/account')).statusCode,
                (await tablet.send('POST', '/sessions/sync')).json().error.code,
                (await backend.signIn({ key })).json().error.code,
            ];
        };
        assertRefused(await phone.send('GET', '/sessions'), 401, 'account_deleted');
        const gone = [204, 'account_deleted', 'account_deleted'];
        assert.deepEqual(await answersAfter(90 * 24 * HOUR), gone);
        assert.deepEqual(await answersAfter(1), [401, 'unauthorized', 'unknown_key']);
    });

    test('a new key ends the old one and every other token, and can be asked for again', async () => {
        const [phone, watcher] = [await backend.joinAt(25), await backend.join()];
        const thief = await backend.join(phone.account.key);
        await thief.sync([], 1500);
        const replace = async () => (await phone.send('POST', '/auth/replace-key')).json().key;
        const [lost, key] = [await replace(), await replace()];

        for (const old of [phone.account.key, lost]) {
            assertRefused(await backend.signIn({ key: old }), 401, 'unknown_key');
        }
        assertRefused(await thief.send('GET', '/sessions'), 401, 'unauthorized');
        assert.equal((await watcher.lights())[0].isClimbing, false);
        assert.deepEqual(await (await backend.join(key)).figures(), await phone.figures());
    });

    test('of two devices that replace the key at once, one keeps the account', async () => {
        const phone = await backend.join();
        const devices = [phone, await backend.join(phone.account.key)];
        const answers = await Promise.all(
            devices.map((device) => device.send('POST', '/auth/replace-key')),
        );
        assert.deepEqual(answers.map(({ statusCode }) => statusCode).sort(), [200, 401]);
        const winner = answers.findIndex(({ statusCode }) => statusCode === 200);
        assert.equal((await backend.join(answers[winner].json().key)).name, phone.name);
        assert.deepEqual(await devices[winner].figures(), [0, 0, 0]);
    });

    test('a deletion that races syncs and sign-ins still leaves nothing', async () => {
        for (let round = 0; round < 12; round++) {
            const climber = await backend.joinAt(30);
            const requests = times(6, (number) => () => {
                const sessions = [toWireSession(climb(number + 1))];
                return climber.send('POST', '/sessions/sync', { sessions });
            });
            requests.splice(round % 6, 0, () => climber.send('DELETE', '/account'));
            requests.splice(round % 4, 0, () => backend.signIn({ key: climber.account.key }));
            for (const { statusCode } of await Promise.all(requests.map((send) => send()))) {
                assert.ok([200, 204, 401].includes(statusCode), `status ${statusCode}`);
            }
        }
        assert.deepEqual(await everyRow(), []);
        assert.deepEqual(await backend.rows('select * from score_counts where climbers <> 0'), []);
    });

    test("one account can neither read nor change another's sessions", async () => {
        const [owner, stranger] = [await backend.join(), await backend.join()];
        await owner.sync([climb(1), climb(2)]);
        const { sessions, cursor } = await owner.changes();

        const sameId = climb(1, { creditedMinutes: 40, deleted: true });
        assert.deepEqual(await stranger.figures(sameId), [40, 0, 0]);
        assert.deepEqual((await stranger.changes(cursor)).sessions, [sameId]);
        await stranger.send('DELETE', '/account');

        assert.deepEqual((await owner.changes()).sessions, sessions);
        assert.deepEqual(await owner.figures(), [50, 50, 50]);
    });
});
