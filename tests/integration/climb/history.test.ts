import fc from 'fast-check';

import { addToFinds } from '@src/core/encounters/finds';
import { mergeById } from '@src/core/sessions/merge';
import { findsOf } from '@src/storage/history/historyView';

import { createMemoryStore } from '../../helpers/memoryStore';
import { openPhone } from '../../helpers/phone';
import { copyArbitrary, historyOf, HOUR, MINUTE, T0 } from '../../helpers/sessions';

const MB = 1024 * 1024;

beforeEach(() => jest.useFakeTimers({ now: T0 }));

const byId = (sessions) => [...sessions].sort((a, b) => a.id.localeCompare(b.id));

test("ten years fit Android's limits, reopen whole, and cost a launch or a minute nothing", async () => {
    const android = { valueChars: 2 * MB, totalChars: 64 * MB };
    const tenYears = historyOf(70_000);
    const first = await openPhone(createMemoryStore(new Map(), android));
    await first.logbook.merge(tenYears);

    const phone = await openPhone(createMemoryStore(first.store.values, android));
    expect(phone.altitude()).toBe(1_750_000);
    expect(phone.store.log.reads).toEqual([expect.stringContaining('head')]);

    await phone.start();
    await phone.wait(24 * MINUTE);
    expect(phone.store.log.writes).toHaveLength(25);
    expect(Math.max(...phone.store.log.writes.map(({ chars }) => chars))).toBeLessThan(2000);

    await phone.wait(6 * MINUTE);
    expect(phone.store.log.reads.length).toBeLessThan(6);
    const sessions = await phone.sessions();
    expect(sessions).toHaveLength(70_001);
    const inOrder = tenYears.sort((a, b) => a.startedAt - b.startedAt);
    expect(JSON.stringify(sessions.slice(0, -1)) === JSON.stringify(inOrder)).toBe(true);
}, 180_000);

test("10,000 sessions fit a browser's 5 MB at two bytes a character, and import again", async () => {
    const phone = await openPhone(createMemoryStore(new Map(), { totalChars: 2.5 * MB }));
    expect(await phone.logbook.merge(historyOf(10_000))).toBe(250_000);
    expect(await phone.logbook.merge(historyOf(10_000))).toBe(0);
});

test('imports in any order give the merge of all their copies, across pages', async () => {
    const base = historyOf(450);
    const seeded = await openPhone();
    await seeded.logbook.merge(base);
    await fc.assert(
        fc.asyncProperty(
            fc.array(fc.array(copyArbitrary(6)), { maxLength: 4 }),
            async (imports) => {
                const phone = await openPhone(createMemoryStore(new Map(seeded.store.values)));
                for (const sessions of imports) await phone.logbook.merge(sessions);

                const expected = [...mergeById([...base, ...imports.flat()]).values()];
                const reopened = await phone.reopen();
                const finds = new Map();
                for (const { encounters } of expected) addToFinds(finds, encounters);
                const counts = (all) =>
                    new Map([...all].map(([kindId, { count }]) => [kindId, count]));
                expect(counts(await reopened.logbook.read(findsOf))).toEqual(counts(finds));
                expect(JSON.stringify(byId(await reopened.sessions()))).toBe(
                    JSON.stringify(byId(expected)),
                );
                expect(reopened.altitude()).toBe(
                    expected.reduce((sum, s) => sum + s.creditedMinutes, 0),
                );
            },
        ),
        { seed: 634, numRuns: 40 },
    );
});

describe('a backup that holds the running session', () => {
    test('is not counted beside it', async () => {
        const phone = await openPhone();
        await phone.start();
        await phone.wait(10 * MINUTE);
        const backup = await phone.sessions();
        await phone.wait(2 * MINUTE);
        await phone.logbook.merge(backup);
        expect(phone.shows()).toEqual([12, 'climbing', '13:00']);
        await phone.wait(HOUR);
        await phone.logbook.merge(backup);
        expect([phone.altitude(), (await phone.sessions()).length]).toEqual([25, 1]);
    });

    test('is only history on another device', async () => {
        const phone = await openPhone();
        await phone.start();
        await phone.wait(10 * MINUTE);
        const backup = await phone.sessions();
        const other = await openPhone();
        await other.logbook.merge(backup);
        await other.wait(HOUR);
        expect(other.shows()).toEqual([10, 'idle', '0:00']);
    });

    test('ends the run, and its alerts, if that copy got further', async () => {
        const phone = await openPhone();
        await phone.start();
        await phone.wait(10 * MINUTE);
        const restored = new Map(phone.store.values);
        await phone.wait(HOUR);
        const backup = await phone.sessions();

        jest.setSystemTime(T0 + 11 * MINUTE);
        const other = await openPhone(createMemoryStore(restored));
        await other.logbook.merge(backup);
        await other.wait(0);
        expect(other.shows()).toEqual([25, 'idle', '0:00']);
        expect(other.system.pendingAlerts()).toEqual({});
    });
});
