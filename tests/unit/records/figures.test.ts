import fc from 'fast-check';

import { axisBetween } from '@src/core/records/axis';
import { listClimbs } from '@src/core/records/listing';
import { mostMetOf } from '@src/core/records/mostMet';

import { idOf, sessionOf } from '../../helpers/sessions';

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
        listClimbs(sessions, idOf(number)).map(({ outcome, isRunning }) => [outcome, isRunning]);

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
