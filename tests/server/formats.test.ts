import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test, type TestContext } from 'node:test';

import { totalsOf } from '@src/core/sessions/totals';

import { RECORDED_AT, RELEASED_EXCHANGES } from '../helpers/releasedRequests';
import { HOUR, sessionOf, T0 } from '../helpers/sessions';
import { assertRefused, Backend, Climber, openTestStore } from './support/backend';

// These open nothing but the fixtures.
const KEY = 'DJCH-88V5-KFRT-CVP4-BGQR-8N3E-N2A4';
const TOKEN = '0rn8Xv1OAupELyxVl1UsTUzVpyq7oZbIVNUsiP445-8';
const DELETED_KEY = 'F2X2-85M6-ND9Z-3F6Q-VD62-FWTB-2DY5';

const openFixture = async (t: TestContext, version: number) => {
    const backend = new Backend();
    const dump = readFileSync(join(__dirname, `../fixtures/server-v${version}.sql`), 'utf8');
    backend.store = await openTestStore(dump);
    t.after(() => backend.store.close());
    backend.server = await backend.instance();
    const { account } = await backend.join(KEY);
    return { backend, climber: new Climber(backend.server, { ...account, token: TOKEN }) };
};

test('a database in the first format opens, reads and takes new writes', async (t) => {
    const { climber } = await openFixture(t, 1);
    assert.equal(climber.name, 'Calm Pika 100');
    // The third session was dated two days ahead, and had ranked on the day it arrived.
    assert.deepEqual(await climber.figures(), [60, 25, 0]);
    assert.deepEqual(await climber.lights(), [
        { displayName: 'Swift Ibex 200', cumulativeMeters: 80, isClimbing: true },
    ]);
    assert.equal((await climber.rankings('cumulative')).own.rank, 2);

    const { sessions } = await climber.changes();
    assert.deepEqual(
        sessions.map(({ creditedMinutes, deleted, encounters }) => [
            creditedMinutes,
            deleted,
            encounters.length,
        ]),
        [
            [25, false, 3],
            [25, true, 0],
            [10, false, 0],
        ],
    );
    const oldCursor = `${climber.account.profile.id}.2`;
    const { totals, sessions: news } = await climber.exchange(oldCursor);
    assert.deepEqual([totals, news], [totalsOf(sessions), sessions.slice(2)]);

    const fresh = sessionOf(9, { startedAt: T0 - HOUR });
    assert.deepEqual(await climber.figures({ ...sessions[2], deleted: true }, fresh), [85, 50, 25]);
    assert.equal((await climber.rankings('cumulative')).own.rank, 1);
});

test('a database in the second format opens, reads and takes new writes', async (t) => {
    const { backend, climber } = await openFixture(t, 2);
    assert.deepEqual(await climber.figures(), [110, 65, 40]);
    const { totals, sessions } = await climber.exchange(null);
    assert.deepEqual(totals, totalsOf(sessions));
    assert.equal(sessions[3].subject?.name, '数学');
    assert.equal((await (await backend.join(KEY)).sync()).climbingElsewhereSeconds, 600);
    assertRefused(await backend.signIn({ key: DELETED_KEY }), 401, 'account_deleted');
    assert.deepEqual(await climber.figures({ ...sessions[3], deleted: true }), [110, 50, 25]);
});

test("the released app's requests get every field that its own server gave", async (t) => {
    const backend = new Backend();
    backend.store = await openTestStore();
    t.after(() => backend.store.close());
    backend.server = await backend.instance();
    backend.time = Date.parse(RECORDED_AT);

    const drawn = new Map<string, string>();
    /** The answer less its new fields, with each drawn value noted and replaced by its name. */
    const cutTo = (recorded: any, given: any): unknown => {
        if (typeof given === 'string' && /^<\w+>$/.test(recorded)) {
            drawn.set(recorded, given);
            return recorded;
        }
        if (Array.isArray(given)) return given.map((item, nth) => cutTo(recorded[nth], item));
        if (!(recorded instanceof Object)) return given;
        return Object.fromEntries(
            Object.keys(recorded).map((name) => [name, cutTo(recorded[name], given[name])]),
        );
    };
    const fill = (text: string) => text.replace(/<\w+>/, (name) => drawn.get(name) ?? '');

    for (const { step, route, body, status, answer } of RELEASED_EXCHANGES) {
        const [method, url] = fill(route).split(' ') as ['GET' | 'POST' | 'DELETE', string];
        const response = await backend.server.inject({
            method,
            url,
            headers: { authorization: fill('Bearer <token>') },
            body: body && JSON.parse(fill(JSON.stringify(body))),
        });
        const given = response.body ? cutTo(answer, response.json()) : undefined;
        assert.deepEqual([response.statusCode, given], [status, answer], `${step}: ${route}`);
    }
});
