import fc from 'fast-check';

import { axisBetween } from '@src/core/records/axis';
import { listDays } from '@src/core/records/listing';
import { mostMetOf } from '@src/core/records/mostMet';
import { dailyAverageOf, periodFiguresOf } from '@src/core/records/periodFigures';
import { ALL_DAYS } from '@src/core/records/periods';

import { HOUR, idOf, MINUTE, sessionOf, T0 } from '../../helpers/sessions';

test('an axis holds its values in two to four round sections', () => {
    expect(axisBetween(0, 132).ticks).toEqual([0, 50, 100, 150]);
    expect(axisBetween(3776, 3776).ticks).toEqual([3770, 3780, 3790]);
    fc.assert(
        fc.property(fc.nat(400_000_000), fc.nat(50_000), (lowest, rise) => {
            const { floor, ceiling, ticks } = axisBetween(lowest, lowest + rise);
            expect(floor).toBeLessThanOrEqual(lowest);
            expect(ceiling).toBeGreaterThanOrEqual(lowest + rise);
            expect([ticks[0], ticks.at(-1)]).toEqual([floor, ceiling]);
            expect([3, 4, 5]).toContain(ticks.length);
            expect(String(ticks[1] - floor)).toMatch(/^[125]0+$/);
        }),
        { seed: 5 },
    );
});

test('the list is newest first and says how each climb ended', () => {
    const sessions = [
        sessionOf(1),
        sessionOf(2, { state: 'stopped', creditedMinutes: 7 }),
        sessionOf(3, { deleted: true }),
        sessionOf(4, { state: 'paused', creditedMinutes: 9 }),
        sessionOf(5, { state: 'resting' }),
        sessionOf(6, { state: 'climbing', creditedMinutes: 3 }),
        sessionOf(7, { state: 'climbing', creditedMinutes: 0 }),
    ];
    const rowsWhileRunning = (number: number) =>
        listDays(sessions, ALL_DAYS, idOf(number))[0].climbs.map(({ outcome, isRunning }) => [
            outcome,
            isRunning,
        ]);

    expect(rowsWhileRunning(6)).toEqual([
        ['underWay', true],
        ['completed', false],
        ['unfinished', false],
        ['stopped', false],
        ['completed', false],
    ]);
    expect(rowsWhileRunning(5).slice(0, 2)).toEqual([
        ['unfinished', false],
        ['completed', true],
    ]);
});

test('a climb over midnight is listed once, and each day has its own minutes and finds', () => {
    const startedAt = T0 + 12 * HOUR - 10 * MINUTE;
    const encounters = [10, 15, 20].map((minute) => ({
        id: idOf(minute),
        kindId: 'tanuki',
        metAt: startedAt + minute * MINUTE,
        altitudeM: minute,
    }));
    expect(listDays([sessionOf(1, { startedAt, encounters })], ALL_DAYS, null)).toMatchObject([
        { minutes: 15, carriedMinutes: 15, finds: [{ count: 2 }], climbs: [] },
        { minutes: 10, carriedMinutes: 0, finds: [{ count: 1 }], climbs: [{ minutesOnDay: 10 }] },
    ]);
});

test('a subject keeps its colour whatever its rank, and the seventh largest shares one', () => {
    const order = [...'abcdefgh'];
    const tintsOf = (largestFirst: string) => {
        const shares = [...largestFirst].map((subjectId, nth) => ({
            day: 0,
            subjectId,
            minutes: 9 - nth,
        }));
        return periodFiguresOf('week', 0, { shares, names: new Map() }, order).subjects.map(
            ({ tint }) => tint,
        );
    };
    expect(tintsOf('abc')).toEqual([0, 1, 2]);
    expect(tintsOf('-ca')).toEqual([2, 0, 'none']);
    expect(tintsOf('gab')).toEqual([2, 0, 1]);
    expect(tintsOf('hgfedcb')).toEqual([1, 0, 5, 4, 3, 2, 'other']);
});

test('the daily average counts only the days that have begun', () => {
    const week = { from: 4, to: 10 };
    expect([4, 5, 10, 30].map((today) => dailyAverageOf(140, week, today))).toEqual([
        140, 70, 20, 20,
    ]);
});

test('the most-met kind is a known one, and a tie goes to the first met', () => {
    const finds = new Map([
        ['kind-of-a-newer-version', { count: 9, firstMetAt: 1 }],
        ['japanese-hare', { count: 3, firstMetAt: 2 }],
        ['sika-deer', { count: 4, firstMetAt: 4 }],
        ['tanuki', { count: 4, firstMetAt: 3 }],
    ]);
    expect(mostMetOf(finds)).toMatchObject({ kind: { id: 'tanuki' }, count: 4 });
    expect(mostMetOf(new Map([...finds].slice(0, 1)))).toBeUndefined();
});
