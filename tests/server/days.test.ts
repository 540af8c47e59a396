import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { tidyDatabase } from '../../server/upkeep';
import { MINUTE, sessionOf, T0 } from '../helpers/sessions';
import { times, tokyo, useBackend } from './support/backend';

const climbAt = (time: string, changes = {}, number = 1) =>
    sessionOf(number, { startedAt: tokyo(time), ...changes });

// Figures read cumulative, week, day. 2027-01-04 and 2027-01-11 are Mondays.
describe('days and weeks', () => {
    const backend = useBackend();
    const setClock = (time: string) => (backend.time = tokyo(time));

    test('the day resets at midnight in Tokyo, and the week on Monday', async () => {
        const climber = await backend.join();
        await climber.sync([climbAt('2027-01-06T09:00')]);
        for (const [time, figures] of [
            ['2027-01-06T23:59:59.999', [25, 25, 25]],
            ['2027-01-07T00:00', [25, 25, 0]],
            ['2027-01-10T23:59:59.999', [25, 25, 0]],
            ['2027-01-11T00:00', [25, 0, 0]],
        ] as const) {
            setClock(time);
            assert.deepEqual(await climber.figures(), figures, time);
        }
        assert.deepEqual(await climber.rankings('week'), { top: [], own: { rank: 1, meters: 0 } });
    });

    test('New Year belongs to the ISO week that it falls in', async () => {
        setClock('2027-01-01T00:00');
        const { profile } = (await backend.join()).account;
        assert.deepEqual([profile.weekKey, profile.dayKey], ['2026-W53', '2027-01-01']);
    });

    test("a climb over Tokyo's midnight is split, wherever it was made", async () => {
        const climber = await backend.join();
        setClock('2027-01-06T00:20');
        const inNewYork = climbAt('2027-01-05T23:50', { utcOffsetMinutes: -300 });
        assert.deepEqual(await climber.figures(inNewYork), [25, 25, 15]);
        setClock('2027-01-11T00:20');
        assert.deepEqual(await climber.figures(climbAt('2027-01-10T23:50', {}, 2)), [50, 15, 15]);
    });

    test('a late upload ranks on the day it was climbed', async () => {
        const climber = await backend.join();
        assert.deepEqual(await climber.figures(climbAt('2026-12-30T09:00')), [25, 0, 0]);
        assert.deepEqual(await climber.figures(climbAt('2027-01-04T09:00', {}, 2)), [50, 25, 0]);
    });

    test('deleting lowers the day and the week once, sticks, and keeps the height', async () => {
        const climber = await backend.join();
        const session = climbAt('2027-01-06T09:00');
        await climber.sync([session]);
        for (const deleted of [true, true, false]) {
            assert.deepEqual(await climber.figures({ ...session, deleted }), [25, 0, 0]);
        }
        const longer = climbAt('2027-01-06T09:00', { creditedMinutes: 40 });
        assert.deepEqual(await climber.figures(longer), [40, 0, 0]);
        assert.deepEqual((await climber.rankings('day')).top, []);
    });

    test('a minute that arrives over 10 minutes early ranks neither then nor later', async () => {
        const climber = await backend.join();
        const ahead = (changes: object) => climbAt('2027-01-06T12:00', changes);
        assert.deepEqual(await climber.figures(ahead({ creditedMinutes: 15 })), [15, 10, 10]);
        setClock('2027-01-06T13:00');
        assert.deepEqual(await climber.figures(ahead({ state: 'resting' })), [25, 20, 20]);
        assert.deepEqual(await climber.figures(ahead({ deleted: true })), [25, 0, 0]);
    });

    test('a clock moved forward six times adds height, and nothing to any day or week', async () => {
        const climber = await backend.join();
        const skips = times(6, (nth) =>
            sessionOf(nth, { startedAt: T0 + (nth + 1) * 300 * MINUTE }),
        );
        assert.deepEqual(await climber.figures(...skips), [150, 0, 0]);
        setClock('2027-01-07T23:00');
        assert.deepEqual(await climber.figures(...skips), [150, 0, 0]);
    });

    test('a minute on the clock counts once, for as long as any session covers it', async () => {
        const climber = await backend.join();
        const [phone, tablet] = [
            climbAt('2027-01-06T09:00'),
            climbAt('2027-01-06T09:00:04', {}, 2),
        ];
        const later = climbAt('2027-01-06T09:15', {}, 3);
        assert.deepEqual(await climber.figures(phone, tablet), [50, 25, 25]);
        assert.deepEqual(await climber.figures(later), [75, 40, 40]);
        assert.deepEqual(await climber.figures({ ...phone, deleted: true }), [75, 40, 40]);
        assert.deepEqual(await climber.figures({ ...tablet, deleted: true }), [75, 25, 25]);
    });

    test('climbs that follow each other at once lose no minute, at any second', async () => {
        const climber = await backend.join();
        let startedAt = tokyo('2027-01-05T23:00:29.999');
        const climbs = times(40, (nth) => {
            const session = sessionOf(nth, { startedAt, creditedMinutes: 3 });
            startedAt = session.endedAt! + (nth % 2) * 7001;
            return session;
        });
        assert.deepEqual((await climber.figures(...climbs)).slice(0, 2), [120, 120]);
    });

    test('a copy whose times moved takes its minutes along', async () => {
        const climber = await backend.join();
        const early = climbAt('2027-01-06T09:00', { creditedMinutes: 10 });
        assert.deepEqual(await climber.figures(early), [10, 10, 10]);
        assert.deepEqual(await climber.figures(climbAt('2027-01-05T09:00')), [25, 25, 0]);
        assert.deepEqual(await climber.figures(early), [25, 25, 0]);
        assert.deepEqual(await climber.figures(climbAt('2027-01-01T09:00')), [25, 0, 0]);
    });

    test('an instance whose clock lags over Monday keeps both weeks exact', async () => {
        const climber = await backend.join();
        const [sunday, monday] = [climbAt('2027-01-10T20:00'), climbAt('2027-01-10T23:36', {}, 2)];
        setClock('2027-01-11T00:01');
        assert.deepEqual(await climber.figures(sunday, monday), [50, 1, 1]);
        setClock('2027-01-10T23:59:59');
        assert.deepEqual(await climber.figures({ ...monday, deleted: true }), [50, 25, 25]);
        setClock('2027-01-11T00:01');
        assert.deepEqual(await climber.figures(), [50, 0, 0]);
    });

    test('upkeep drops old boards and changes no answer', async () => {
        const climber = await backend.joinAt(30);
        setClock('2027-02-03T12:00');
        await climber.sync([climbAt('2027-02-03T09:00', {}, 5)]);
        await tidyDatabase(backend);

        for (const table of ['scores', 'score_counts']) {
            const boards = await backend.rows(`select distinct scope, period from ${table}`);
            assert.equal(boards.length, 3);
        }
        assert.deepEqual(await climber.figures(), [55, 25, 25]);
    });
});
