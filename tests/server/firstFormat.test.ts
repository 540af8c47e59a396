import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { HOUR, sessionOf, T0 } from '../helpers/sessions';
import { Backend, Climber, openTestStore } from './support/backend';

// These open nothing but the fixture.
const KEY = 'DJCH-88V5-KFRT-CVP4-BGQR-8N3E-N2A4';
const TOKEN = '0rn8Xv1OAupELyxVl1UsTUzVpyq7oZbIVNUsiP445-8';

test('a database in the first format opens, reads and takes new writes', async (t) => {
    const backend = new Backend();
    const dump = readFileSync(join(__dirname, '../fixtures/server-v1.sql'), 'utf8');
    backend.store = await openTestStore(dump);
    t.after(() => backend.store.close());
    backend.server = await backend.instance();

    const { account } = await backend.join(KEY);
    const climber = new Climber(backend.server, { ...account, token: TOKEN });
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
    const fresh = sessionOf(9, { startedAt: T0 - HOUR });
    assert.deepEqual(await climber.figures({ ...sessions[2], deleted: true }, fresh), [85, 50, 25]);
    assert.equal((await climber.rankings('cumulative')).own.rank, 1);
});
