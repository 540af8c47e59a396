import fc from 'fast-check';

import { addToFinds } from '@src/core/encounters/finds';

import { createMemoryStore } from '../../helpers/memoryStore';
import { openPhone } from '../../helpers/phone';
import {
    copyArbitrary,
    historyOf,
    HOUR,
    mergeById,
    MINUTE,
    sessionOf,
    T0,
} from '../../helpers/sessions';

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
    expect(phone.store.log.reads).not.toContainEqual(expect.stringMatching(/index|page/));

    await phone.start();
    phone.store.log.writes.length = 0;
    await phone.wait(24 * MINUTE);
    expect(phone.store.log.writes).toHaveLength(24);
    expect(Math.max(...phone.store.log.writes.map(({ chars }) => chars))).toBeLessThan(2000);

    await phone.wait(6 * MINUTE);
    expect(phone.store.log.reads.filter((key) => key.includes('page')).length).toBeLessThan(6);
    const sessions = await phone.sessions();
    expect(sessions).toHaveLength(70_001);
    const inOrder = tenYears.sort((a, b) => a.startedAt - b.startedAt);
    expect(JSON.stringify(sessions.slice(0, -1)) === JSON.stringify(inOrder)).toBe(true);

    // Every page is copied for this, and the copies still fit beside them.
    const scattered = inOrder
        .filter((_, position) => position % 100 === 0)
        .map(({ startedAt }, position) => sessionOf(position, { startedAt: startedAt + 1 }));
    expect((await phone.logbook.merge(scattered)).addedMeters).toBe(700 * 25);
}, 180_000);

test('switching accounts queues everything and copies no page', async () => {
    const phone = await openPhone();
    await phone.logbook.merge(historyOf(1000));
    await phone.logbook.linkAccount('First Account 001');
    await phone.logbook.acknowledge(await phone.logbook.queued(1000));
    expect(phone.view().queuedCount).toBe(0);

    phone.store.log.writes.length = 0;
    await phone.logbook.linkAccount('Second Account 002');
    expect(phone.store.log.writes.filter(({ key }) => key.includes('page'))).toEqual([]);
    await phone.logbook.acknowledge(await phone.logbook.queued(10));
    expect(await (await phone.reopen()).logbook.queued(1000)).toHaveLength(990);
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
                for (const session of expected) addToFinds(finds, session);
                const counts = (all) =>
                    new Map([...all].map(([kindId, { count }]) => [kindId, count]));
                expect(counts(await reopened.logbook.finds())).toEqual(counts(finds));
                expect(byId(await reopened.sessions())).toEqual(byId(expected));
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
