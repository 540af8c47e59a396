import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { sql } from 'drizzle-orm';
import fc from 'fast-check';

import { RANKING_SCOPES } from '@src/core/api';
import { DAY_MS } from '@src/core/calendar';

import { type Board, boardOn, isOnBoard } from '../../server/ridge/boards';
import { addCounts, countsOf, type Move, rankOf } from '../../server/ridge/histogram';
import { HOUR, idOf, MINUTE, SECOND, sessionOf, T0 } from '../helpers/sessions';
import { assertRefused, type Climber, times, useBackend } from './support/backend';

describe('rankings', () => {
    const backend = useBackend();
    const joinAll = (heights: number[]) => Promise.all(heights.map((at) => backend.joinAt(at)));
    const count = (climber: number, moves: Move[]) =>
        backend.store.orm.execute(addCounts((column) => countsOf(idOf(climber), moves)[column]));
    const rankAt = async ({ scope, period }: Board, meters: number) => {
        const rank = rankOf(isOnBoard(scope, period), sql`${meters}::bigint`);
        return ((await backend.store.orm.execute(sql`select ${rank} as rank`)) as any).rows[0].rank;
    };

    test('one request gives the lights, the ranking and the next climber above', async () => {
        const climbers = await joinAll([90, 50, 50, 10, 0]);
        await climbers[3].sync([
            sessionOf(9, { startedAt: T0 - 30 * DAY_MS, creditedMinutes: 45 }),
        ]);
        for (const [scope, expected] of [
            ['cumulative', [undefined, 55, 55, 90, 50]],
            ['day', [undefined, 90, 90, 50, 10]],
        ] as const) {
            for (const [number, climber] of climbers.entries()) {
                const { lights, ranking, above } = await climber.ridge(scope);
                assert.deepEqual(lights, await climber.lights());
                assert.deepEqual(ranking, await climber.rankings(scope));
                const listed = ranking.top.find((row) => row.displayName === above?.displayName);
                assert.deepEqual(
                    [above?.meters, listed?.meters],
                    times(2, () => expected[number]),
                );
            }
        }
    });

    test('ties share a rank, and 0 m has a rank without being listed', async () => {
        const climbers = await joinAll([90, 50, 50, 10, 0]);
        for (const scope of RANKING_SCOPES) {
            const answers = await Promise.all(climbers.map((climber) => climber.rankings(scope)));
            assert.deepEqual(
                answers.map(({ own }) => own.rank),
                [1, 2, 2, 4, 5],
            );
            assert.deepEqual(
                answers[4].top.map(({ rank, meters }) => `${rank}: ${meters}`),
                ['1: 90', '2: 50', '2: 50', '4: 10'],
            );
        }
    });

    test('lists 100, and ranks those further down', async () => {
        const climbers = await joinAll(times(105, (step) => step + 1));
        const { top, own } = await climbers[1].rankings('week');
        assert.deepEqual(own, { rank: 104, meters: 2 });
        assert.deepEqual(
            top.map(({ displayName }) => displayName),
            times(100, (place) => climbers[104 - place].name),
        );
    });

    test('refuses a scope that does not exist', async () => {
        const climber = await backend.join();
        for (const url of [
            '/rankings',
            '/ridge',
            '/rankings?scope=year',
            '/rankings?scope=day&scope=week',
        ]) {
            assertRefused(await climber.send('GET', url), 400, 'invalid_request');
        }
    });

    test('the histogram ranks as counting does, at any height', async () => {
        const nearEdge = fc
            .tuple(fc.nat(6), fc.nat(17), fc.integer({ min: -1, max: 1 }))
            .map(([power, multiple, step]) => Math.max(0, multiple * 16 ** power + step));
        const steps = fc.array(fc.tuple(fc.nat(11), nearEdge), { minLength: 15, maxLength: 30 });
        const board = boardOn('cumulative', 0);
        const property = fc.asyncProperty(steps, async (moves) => {
            await backend.rows('delete from score_counts');
            const heights = times(12, () => 0);
            for (const [climber, to] of moves) {
                const move = { board, from: heights[climber], to };
                await count(climber, [move]);
                heights[climber] = to;
            }
            for (const height of [0, ...moves.map(([, to]) => to)]) {
                const higher = heights.filter((other) => other > height);
                assert.equal(await rankAt(board, height), higher.length + 1);
            }
        });
        await fc.assert(property, { seed: 8849, numRuns: 20 });
    });

    test('writers who touch the same buckets in opposite orders never deadlock', async () => {
        const rises = times(60, (day) => ({ board: boardOn('day', day), from: 0, to: 25 }));
        await Promise.all(times(20, (writer) => count(1, writer % 2 ? rises : rises.toReversed())));
        assert.equal(await rankAt(boardOn('day', 30), 24), 21);
    });

    test('stay exact while many climbers cross each other both ways at once', async () => {
        const climbers = await joinAll(times(24, () => 0));
        await Promise.all(
            climbers.map(async (climber, number) => {
                for (let step = 0; step < 8; step++) {
                    const session = sessionOf(step >> 1, {
                        startedAt: T0 - HOUR,
                        creditedMinutes: 15 + ((number + (step >> 1)) % 3),
                        deleted: step % 2 === 1 && (number + step) % 5 > 1,
                    });
                    await climber.sync([session]);
                }
            }),
        );
        for (const scope of RANKING_SCOPES) {
            for (const climber of climbers) {
                const { top, own } = await climber.rankings(scope);
                assert.equal(own.rank, top.filter(({ meters }) => meters > own.meters).length + 1);
            }
        }
    });
});

describe('nearby lights', () => {
    const backend = useBackend();
    const namesSeenBy = async (climber: Climber) =>
        (await climber.lights()).map(({ displayName }) => displayName);

    test('a climber alone sees none, not even their own', async () => {
        await backend.join();
        assert.deepEqual(await (await backend.joinAt(25)).lights(), []);
    });

    test('are the 30 nearest of those active in the last 7 days', async () => {
        const crowd = [];
        for (let number = 0; number < 90; number++) {
            const activeAt = T0 - ((number * 37) % 90) * 3 * HOUR;
            backend.time = activeAt;
            const meters = 3 * number + 1;
            crowd.push({ climber: await backend.joinAt(meters), meters, activeAt });
        }
        backend.time = T0;
        const active = crowd.filter(({ activeAt }) => activeAt >= T0 - 7 * DAY_MS);
        for (const own of [crowd[0], crowd[20], crowd[45], crowd[89]]) {
            const gapTo = (meters: number) => Math.abs(meters - own.meters);
            const others = active.filter((other) => other !== own);
            const lights = await own.climber.lights();
            assert.deepEqual(
                lights.map(({ cumulativeMeters }) => gapTo(cumulativeMeters)),
                others
                    .map(({ meters }) => gapTo(meters))
                    .sort((left, right) => left - right)
                    .slice(0, 30),
            );
            const names = others.map(({ climber }) => climber.name);
            assert.ok(lights.every(({ displayName }) => names.includes(displayName)));
        }
    });

    test('among equally near climbers, those climbing come first, then the most recent', async () => {
        const crowd = await Promise.all(times(40, () => backend.joinAt(25)));
        const watchers = [await backend.joinAt(25), await backend.joinAt(24)];
        watchers.push(await backend.joinAt(26));
        const [climbing, finished] = [crowd.slice(0, 8), crowd.slice(8)];
        for (const climber of climbing) await climber.sync([], 1500);
        for (const climber of finished) {
            backend.time += SECOND;
            await climber.sync([], 1500);
            await climber.sync([], 0);
        }
        for (const watcher of watchers) {
            const lights = await watcher.lights();
            assert.ok(lights.slice(0, 8).every(({ isClimbing }) => isClimbing));
            assert.deepEqual(
                lights.slice(8).map(({ displayName }) => displayName),
                times(22, (back) => finished.at(-1 - back)!.name),
            );
        }
    });

    test('a glow belongs to the device that lit it, and ends when that one signs out', async () => {
        const [watcher, phone] = [await backend.join(), await backend.join()];
        const tablet = await backend.join(phone.account.key);
        const isGlowing = async () => (await watcher.lights())[0].isClimbing;
        const elsewhere = async (device: Climber, secondsLeft?: number) =>
            (await device.sync([], secondsLeft)).climbingElsewhereSeconds;

        assert.equal(await elsewhere(phone, 1500), 0);
        backend.time += MINUTE;
        assert.deepEqual([await elsewhere(tablet, 0), await isGlowing()], [1440, true]);
        assert.deepEqual([await elsewhere(tablet, 60), await elsewhere(phone)], [1440, 60]);
        await phone.send('POST', '/auth/sign-out');
        assert.deepEqual([await elsewhere(tablet), await isGlowing()], [0, true]);
        await tablet.send('POST', '/auth/sign-out');
        assert.equal(await isGlowing(), false);
    });

    test('activity is the last minute climbed, not the last upload', async () => {
        const [watcher, late, ahead] = await Promise.all(times(3, () => backend.join()));
        const uploadAll = async () => {
            await late.sync([sessionOf(1, { startedAt: T0 - 7 * DAY_MS - 25 * MINUTE })], 0);
            await ahead.sync([sessionOf(1, { startedAt: T0 + 99 * DAY_MS })], 0);
        };
        await uploadAll();
        assert.deepEqual(await namesSeenBy(watcher), [ahead.name, late.name]);
        backend.time += 1;
        await uploadAll();
        assert.deepEqual(await namesSeenBy(watcher), [ahead.name]);
        backend.time += 7 * DAY_MS;
        await uploadAll();
        assert.deepEqual(await namesSeenBy(watcher), []);
    });

    test('a glow lasts as long as the climb has left, and 50 minutes at most', async () => {
        const [watcher, climber] = [await backend.join(), await backend.join()];
        const glowsAfter = async (wait: number) => {
            backend.time += wait;
            return (await watcher.lights())[0].isClimbing;
        };
        await climber.sync([], 90);
        await climber.sync([]);
        assert.deepEqual([await glowsAfter(90 * SECOND - 1), await glowsAfter(1)], [true, false]);
        await climber.sync([], 1e300);
        assert.deepEqual([await glowsAfter(50 * MINUTE - 1), await glowsAfter(1)], [true, false]);
        await climber.sync([], 1500);
        await climber.sync([], 0);
        assert.equal(await glowsAfter(0), false);
    });
});
