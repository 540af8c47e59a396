import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';

import fc from 'fast-check';

import { syncAnswerSchema } from '@src/core/api';
import { dayOf, mondayOf } from '@src/core/calendar';
import { isSameCopy } from '@src/core/sessions/merge';
import { creditedMetersOf, metersOnDay } from '@src/core/sessions/minutes';
import type { Session } from '@src/core/sessions/session';
import { totalsOf } from '@src/core/sessions/totals';
import { toWireSession } from '@src/core/sessions/wire';
import { sumOf } from '@src/core/sumOf';

import { QUOTA_BYTES } from '../../server/sync/ledger';
import {
    copyArbitrary,
    historyOf,
    HOUR,
    idOf,
    mergeById,
    sessionOf,
    T0,
} from '../helpers/sessions';
import { largestSessionOf } from '../helpers/largestSession';
import { assertRefused, times, useBackend } from './support/backend';

const climb = (number: number, creditedMinutes = 25) =>
    sessionOf(number, { startedAt: T0 - HOUR, creditedMinutes });
const byId = (sessions: Session[]) => new Map(sessions.map((session) => [session.id, session]));

describe('sync', () => {
    const backend = useBackend();

    test('adds only what exceeds the total held, with one result per session sent', async () => {
        const climber = await backend.join();
        const addedBy = async (...sessions: Session[]) =>
            (await climber.sync(sessions)).results.map((result: any) => result.addedMeters);
        assert.deepEqual(await addedBy(climb(1, 7)), [7]);
        assert.deepEqual(await addedBy(climb(1, 7)), [0]);
        assert.deepEqual(await addedBy(climb(1, 9), climb(1, 25), climb(1, 12)), [2, 16, 0]);
        assert.deepEqual(await climber.figures(), [25, 25, 25]);
    });

    test('acknowledges a session with no full minute, and keeps no record of it', async () => {
        const climber = await backend.join();
        const { results } = await climber.sync([climb(1, 0)]);
        assert.deepEqual(results, [{ id: idOf(1), addedMeters: 0 }]);
        assert.deepEqual((await climber.changes()).sessions, []);
    });

    test('refuses 51, negative and fractional minutes, and counts the good rows', async () => {
        const climber = await backend.join();
        const withMinutes = (number: number, creditedMinutes: unknown) => ({
            ...toWireSession(climb(number, 50)),
            creditedMinutes,
        });
        const bad = [51, -1, 2.5, '25'].map((minutes, number) => withMinutes(number + 2, minutes));
        const sessions = [withMinutes(1, 50), ...bad, null, { id: 7 }, withMinutes(9, 3)];
        const response = await climber.send('POST', '/sessions/sync', { sessions });

        assert.equal(response.statusCode, 422);
        const { profile, results } = syncAnswerSchema.parse(response.json());
        assert.deepEqual(
            results.map((result: any) => [result.id, result.addedMeters ?? result.error.code]),
            [
                [idOf(1), 50],
                ...[2, 3, 4, 5].map((number) => [idOf(number), 'invalid_session']),
                [null, 'invalid_session'],
                [null, 'invalid_session'],
                [idOf(9), 3],
            ],
        );
        assert.match((results[1] as any).error.message, /^creditedMinutes: .*50/);
        assert.equal(profile.cumulativeMeters, 53);
    });

    test('takes 200 of the largest sessions, and refuses a malformed batch whole', async () => {
        const climber = await backend.join();
        for (const body of [
            { sessions: times(201, (number) => toWireSession(climb(number))) },
            { sessions: [toWireSession(climb(1))], climbingSecondsLeft: -1 },
            { sessions: 'all' },
            undefined,
        ]) {
            const response = await climber.send('POST', '/sessions/sync', body);
            assertRefused(response, 400, 'invalid_request');
        }
        assert.deepEqual(await climber.figures(), [0, 0, 0]);

        const largest = times(200, largestSessionOf);
        let isUploading = true;
        const upload = climber.exchange(null, largest).finally(() => (isUploading = false));
        const heightsMeanwhile = new Set<number>();
        for (; isUploading; await nextTurn()) {
            heightsMeanwhile.add((await climber.rankings('cumulative')).own.meters);
        }
        assert.ok(heightsMeanwhile.size > 10, 'other requests are answered along the way');
        const { totals, sessions, hasMore } = await upload;
        assert.deepEqual([totals, sessions, hasMore], [totalsOf(largest), [], false]);

        const page = await climber.changes();
        assert.ok(page.hasMore && JSON.stringify(page).length < 1_000_000);
    });

    test('repeated, reordered and concurrent batches end at the merge of all copies', async () => {
        const batchesArbitrary = fc.array(fc.array(copyArbitrary(5), { maxLength: 6 }), {
            minLength: 2,
            maxLength: 6,
        });
        const today = dayOf(T0, 540);
        const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
            const climber = await backend.join();
            const answers = await Promise.all(
                [...batches, ...batches.toReversed()].map((batch) => climber.sync(batch)),
            );
            const merged = [...mergeById(batches.flat()).values()];
            const inTokyo = merged.map((session) => ({
                ...session,
                stretches: session.stretches.map(({ from, to }) => ({ from, to })),
            }));
            const days = times(today - mondayOf(today) + 1, (back) => today - back);
            const added = answers.flatMap(({ results }) => results as { addedMeters: number }[]);
            assert.equal(
                sumOf(added, (result) => result.addedMeters),
                creditedMetersOf(merged),
            );
            assert.deepEqual(await climber.figures(), [
                creditedMetersOf(merged),
                sumOf(days, (day) => metersOnDay(inTokyo, day)),
                metersOnDay(inTokyo, today),
            ]);
            assert.deepEqual(byId((await climber.changes()).sessions), byId(merged));
            assert.deepEqual((await climber.sync()).totals, totalsOf(merged));
        });
        await fc.assert(property, { seed: 3776, numRuns: 25 });
    });

    test('downloads in pages of 500, then only what changed', async () => {
        const climber = await backend.join();
        const empty = await climber.changes();
        assert.deepEqual(await climber.changes(empty.cursor), empty);
        const history = historyOf(600);
        for (const from of [0, 200, 400]) await climber.sync(history.slice(from, from + 200));

        const first = await climber.changes(empty.cursor);
        const second = await climber.changes(first.cursor);
        assert.deepEqual(
            [first.sessions.length, first.hasMore, second.hasMore],
            [500, true, false],
        );
        assert.deepEqual([...first.sessions, ...second.sessions], history);

        const deleted = { ...history[3], deleted: true };
        await climber.sync([history[2], deleted]);
        assert.deepEqual((await climber.changes(second.cursor)).sessions, [deleted]);
    });

    test('one request is a whole sync: it brings all that is new, and no echo', async () => {
        const turns = fc.array(fc.tuple(fc.nat(2), fc.array(copyArbitrary(4), { maxLength: 3 })), {
            minLength: 6,
        });
        const property = fc.asyncProperty(turns, async (steps) => {
            const climber = await backend.join();
            const devices = times(3, () => ({
                cursor: null as string | null,
                held: [] as Session[],
            }));
            for (const [number, sent] of steps) {
                const device = devices[number];
                const { sessions, cursor, hasMore, totals } = await climber.exchange(
                    device.cursor,
                    sent,
                );
                device.held = [...mergeById([...device.held, ...sent, ...sessions]).values()];
                device.cursor = cursor;
                assert.deepEqual([totals, hasMore], [totalsOf(device.held), false]);
                assert.ok(!sessions.some((got) => sent.some((own) => isSameCopy(own, got))));
                assert.deepEqual((await climber.changes(cursor)).sessions, []);
            }
        });
        await fc.assert(property, { seed: 3193, numRuns: 15 });
    });

    test('an upload behind a long download skips nothing', async () => {
        const climber = await backend.join();
        const history = historyOf(600);
        for (const from of [0, 200, 400]) await climber.sync(history.slice(from, from + 200));
        const deleted = { ...history[3], deleted: true };
        const first = await climber.exchange(null, [deleted]);
        const second = await climber.exchange(first.cursor);
        assert.deepEqual([first.hasMore, second.hasMore], [true, false]);
        assert.deepEqual(
            byId([...first.sessions, ...second.sessions]),
            byId([...history, deleted]),
        );
    });

    test('a cursor from before a restore hides nothing that is written after it', async () => {
        const climber = await backend.join();
        await climber.sync([climb(1)]);
        const restore = await backend.backUp();
        const { cursor } = await climber.exchange(null, [climb(2), climb(3)]);
        await restore();
        assert.deepEqual((await climber.exchange(cursor)).totals, totalsOf([climb(1)]));

        backend.time += 1;
        const later = [climb(4), climb(5), climb(6)];
        await climber.sync(later);
        assert.deepEqual((await climber.exchange(cursor)).sessions, later);
        assert.deepEqual((await climber.exchange('damaged')).sessions, [climb(1), ...later]);
    });

    test('over the quota, only what would grow is refused', async () => {
        const bytesOf = (session: Session) => JSON.stringify(session).length;
        assert.ok(sumOf(historyOf(19), bytesOf) * 365 * 30 < QUOTA_BYTES);
        const climber = await backend.join();
        await climber.sync([climb(1)]);
        await backend.rows(`update profiles set stored_bytes = ${QUOTA_BYTES - bytesOf(climb(2))}`);

        const batch = [climb(2), climb(3), { ...climb(1), deleted: true }];
        const body = { sessions: batch.map(toWireSession), after: null, climbingSecondsLeft: 60 };
        const response = await climber.send('POST', '/sessions/sync', body);
        const { results, totals, changes } = response.json();
        assert.equal(response.statusCode, 422);
        assert.deepEqual(
            results.map((result: any) => result.addedMeters ?? result.error.code),
            [25, 'quota_exceeded', 0],
        );
        assert.deepEqual([totals, changes.sessions], [totalsOf([batch[0], batch[2]]), []]);
    });

    test('a cursor that is ahead of the database starts over, and a made-up one is refused', async () => {
        const climber = await backend.join();
        await climber.sync([climb(1)]);
        const { cursor, sessions } = await climber.changes();
        assert.deepEqual((await climber.changes(cursor.replace('.1', '.2'))).sessions, sessions);
        assertRefused(await climber.send('GET', '/sessions?after=x'), 400, 'invalid_cursor');
    });

    test('a reader misses nothing while two instances write', async () => {
        const phone = await backend.join();
        const tablet = await backend.join(phone.account.key, await backend.instance());
        const seen = new Set<string>();
        let cursor: string | undefined;
        const read = async () => {
            const page = await phone.changes(cursor);
            page.sessions.forEach(({ id }) => seen.add(id));
            cursor = page.cursor;
        };
        let isWriting = true;
        const writers = times(4, async (writer) => {
            const device = writer % 2 ? phone : tablet;
            for (let step = 0; step < 15; step++) await device.sync([climb(writer * 100 + step)]);
        });
        const written = Promise.all(writers).finally(() => (isWriting = false));
        // An injected read of PGlite never reaches the event loop, which the writers need.
        while (isWriting) await read().then(nextTurn);
        await written;
        await read();
        assert.equal(seen.size, 60);
    });
});
