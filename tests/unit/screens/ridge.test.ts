import fc from 'fast-check';

import { keepRidge, readKeptRidge } from '@src/data/ridge/ridgeLists';
import { applyLanguage } from '@src/i18n';
import { climberName } from '@src/i18n/climberName';
import { standingsOf } from '@src/screens/RidgeScreen/standings';
import { switchbacksOf } from '@src/screens/RidgeScreen/trail';

import { ADJECTIVES, ANIMALS } from '../../../server/accounts/names';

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

test('between syncs, the standings are what the server would answer', () => {
    const answerFor = (heights: number[], meters: number) => {
        const rankOf = (height: number) =>
            1 + [...heights, meters].filter((other) => other > height).length;
        const rows = [meters, ...heights]
            .map((height, place) => ({ displayName: `No. ${place}`, meters: height }))
            .sort((a, b) => b.meters - a.meters);
        const top = rows.filter((row) => row.meters > 0).slice(0, 100);
        return {
            top: top.map((row) => ({ ...row, rank: rankOf(row.meters) })),
            own: { rank: rankOf(meters), meters },
            above: rows.findLast((row) => row.meters > meters) ?? null,
        };
    };
    const heights = fc.array(fc.integer({ min: 1, max: 200 }), { maxLength: 160, size: 'max' });
    fc.assert(
        fc.property(heights, fc.nat(200), fc.nat(10), (others, sent, unsent) => {
            const { top, own, above } = standingsOf(
                answerFor(others, sent),
                'No. 0',
                sent + unsent,
            );
            const truth = answerFor(others, sent + unsent);
            expect(top).toEqual(truth.top);
            // Below the list, a rank is known only up to the next climber.
            if (above === null && own.rank > 100) {
                expect(own.rank).toBeGreaterThanOrEqual(truth.own.rank);
            } else expect([own, above?.meters]).toEqual([truth.own, truth.above?.meters]);
        }),
        { seed: 6, numRuns: 300 },
    );
});

test("in Japanese each of the server's words has a translation of its own, and others stay", () => {
    expect(climberName('Snowy Fennec 618')).toBe('Snowy Fennec 618');
    applyLanguage('ja');
    const words = [...ADJECTIVES, ...ANIMALS].map(climberName);
    expect(words.filter((word) => /\w/.test(word))).toEqual([]);
    expect(new Set(words).size).toBe(words.length);
    expect(climberName('Snowy Fennec 618')).toBe('雪のフェネック 618');
    expect(climberName('Snowy Dodo 618')).toBe('雪の Dodo 618');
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
