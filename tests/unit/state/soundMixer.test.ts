import fc from 'fast-check';

import { blendAt } from '@src/core/sound/bands';
import { createSoundMixer } from '@src/state/sound/soundMixer';

const [FOREST, WIND, SPACE] = [0, 8_000, 200_000].map(blendAt);
const FADE_MS = 3_000;
const LOAD_MS = 1_000;

const wait = (ms: number) => jest.advanceTimersByTimeAsync(ms);

/** A mixer over stand-in players, each of which takes a second to get ready. */
const setUp = () => {
    const gains: Record<string, number> = {};
    const errorOf: Record<string, (error: Error) => void> = {};
    const faults = { load: new Set<string>(), gain: new Set<string>() };
    const onFailure = jest.fn();
    const playLoop = jest.fn(async (layer, { signal, onError }) => {
        await new Promise((resolve) => setTimeout(resolve, LOAD_MS));
        if (faults.load.has(layer)) throw new Error('Disk full');
        if (signal.aborted) return null;
        if (layer in gains) throw new Error(`Two players of ${layer}`);
        gains[layer] = 0;
        errorOf[layer] = onError;
        signal.addEventListener('abort', () => delete gains[layer]);
        return (gain: number) => {
            if (signal.aborted || faults.gain.has(layer)) throw new Error('Player is gone');
            gains[layer] = gain;
        };
    });
    const mixer = createSoundMixer({ onHalt: jest.fn(), playLoop, onFailure });
    return { mixer, gains, errorOf, faults, onFailure, playLoop };
};

const inForest = async () => {
    const parts = setUp();
    parts.mixer.play(FOREST, 1);
    await wait(LOAD_MS + FADE_MS + 100);
    return parts;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a band fades in, and then no timer runs', async () => {
    const { mixer, gains } = setUp();
    mixer.play(FOREST, 0.5);
    await wait(LOAD_MS + 100);
    expect(gains.brook).toBeGreaterThan(0);
    expect(gains.brook).toBeLessThan(0.1);
    await wait(FADE_MS);
    expect(gains).toEqual({ brook: 0.5, rill: 0.5, canopy: 0.5 });
    expect(jest.getTimerCount()).toBe(0);
});

test('the old band holds until the new one is ready, then they cross at constant power', async () => {
    const { mixer, gains } = await inForest();
    mixer.play(SPACE, 1);
    await wait(LOAD_MS - 1);
    expect(gains).toEqual({ brook: 1, rill: 1, canopy: 1 });
    for (let step = 0; step < 5; step += 1) {
        await wait(500);
        expect(gains.brook).toBeLessThan(1);
        expect(gains.brook ** 2 + gains.stillness ** 2).toBeCloseTo(1);
    }
    await wait(600);
    expect(gains).toEqual({ stillness: 1 });
});

test('volume applies at once to the same players', async () => {
    const { mixer, gains, playLoop } = await inForest();
    mixer.play(FOREST, 0.25);
    expect(gains).toEqual({ brook: 0.25, rill: 0.25, canopy: 0.25 });
    expect(playLoop).toHaveBeenCalledTimes(3);
});

test.each(['load', 'gain', 'later'] as const)(
    'a layer that fails (%s) is reported once, the others play, and a new start retries it',
    async (fault) => {
        const { mixer, gains, faults, errorOf, onFailure } = setUp();
        if (fault !== 'later') faults[fault].add('rill');
        mixer.play(FOREST, 1);
        await wait(5_000);
        if (fault === 'later') errorOf.rill(new Error('Decoder'));
        mixer.play(FOREST, 1);
        await wait(5_000);
        expect(gains).toEqual({ brook: 1, canopy: 1 });
        expect(onFailure).toHaveBeenCalledTimes(1);

        Object.values(faults).forEach((layers) => layers.clear());
        mixer.silence();
        mixer.play(FOREST, 1);
        await wait(5_000);
        expect(gains).toEqual({ brook: 1, rill: 1, canopy: 1 });
    },
);

test('the old band ends even when the new one cannot be played', async () => {
    const { mixer, gains, faults } = await inForest();
    faults.load.add('stillness');
    mixer.play(SPACE, 1);
    await wait(5_000);
    expect(gains).toEqual({});
});

test('after any run of changes, just the last one is heard and nothing is left running', async () => {
    const change = fc.tuple(fc.constantFrom(FOREST, WIND, SPACE, null), fc.nat(4_000));
    await fc.assert(
        fc.asyncProperty(fc.array(change, { minLength: 1, maxLength: 6 }), async (changes) => {
            const { mixer, gains, onFailure } = setUp();
            for (const [blend, pause] of changes) {
                if (blend) mixer.play(blend, 1);
                else mixer.silence();
                if (!blend) expect(gains).toEqual({});
                await wait(pause);
            }
            await wait(5_000);
            expect(gains).toEqual(Object.fromEntries(changes.at(-1)![0] ?? []));
            expect(onFailure).not.toHaveBeenCalled();
            expect(jest.getTimerCount()).toBe(0);
        }),
        { seed: 5, numRuns: 40 },
    );
});
