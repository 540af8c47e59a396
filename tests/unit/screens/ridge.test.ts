import fc from 'fast-check';

import { keepRidge, readKeptRidge } from '@src/data/ridge/ridgeQueries';
import { switchbacksOf } from '@src/screens/RidgeScreen/trail';

describe('the trail', () => {
    const light = fc.record({
        displayName: fc.string(),
        cumulativeMeters: fc.nat(12),
        isClimbing: fc.boolean(),
    });
    const lights = fc.uniqueArray(light, { maxLength: 30, selector: (one) => one.displayName });

    test('holds everyone once, from the highest down, whatever order they came in', () => {
        fc.assert(
            fc.property(lights, light, (others, own) => {
                const rows = switchbacksOf(others, own);
                const places = rows.flat().filter((place) => place !== undefined);
                const heights = places.map((place) => place.cumulativeMeters);

                expect(heights).toEqual([...heights].sort((a, b) => b - a));
                expect(places).toHaveLength(others.length + 1);
                expect(places.filter(({ isOwn }) => isOwn)).toEqual([{ ...own, isOwn: true }]);
                for (const other of others)
                    expect(places).toContainEqual({ ...other, isOwn: false });
                expect(switchbacksOf([...others].reverse(), own)).toEqual(rows);
            }),
            { seed: 6 },
        );
    });
});

describe('the kept lists', () => {
    const ranking = { top: [], own: { rank: 1, meters: 0 } };
    const lists = {
        owner: 'Calm Pika 202',
        fetchedAt: 1_800_000_000_000,
        lights: [],
        rankings: { cumulative: ranking, week: ranking, day: ranking },
    };
    const storeHolding = (text: string | null = null) => ({
        getItem: async () => text,
        setItem: async (_key: string, value: string) => void (text = value),
        getAllKeys: async () => [],
        multiRemove: async () => undefined,
    });

    test('come back for their owner only', async () => {
        const store = storeHolding();
        await keepRidge(store, lists);
        expect(await readKeptRidge(store, lists.owner)).toEqual(lists);
        expect(await readKeptRidge(store, 'Bold Ibex 101')).toBeNull();
    });

    test.each([
        ['cut off', JSON.stringify(lists).slice(0, -9)],
        ['short of a scope', JSON.stringify({ ...lists, rankings: { week: ranking } })],
        ['dated beyond the calendar', JSON.stringify({ ...lists, fetchedAt: 9e15 })],
    ])('count as none when %s', async (_, text) => {
        expect(await readKeptRidge(storeHolding(text), lists.owner)).toBeNull();
    });

    test('a full disk is no error', async () => {
        const store = { ...storeHolding(), setItem: () => Promise.reject(new Error('Disk full')) };
        await expect(keepRidge(store, lists)).resolves.toBeUndefined();
    });
});
