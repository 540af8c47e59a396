import { createHash } from 'node:crypto';

import fc from 'fast-check';

import { blendAt } from '@src/core/sound/bands';
import { type LayerName, LAYERS, SOUND_REVISION } from '@src/core/sound/layers';
import { beginRendering, type SoundName } from '@src/core/sound/render';
import { SAMPLE_RATE } from '@src/core/sound/wav';

// Jest's sandbox makes each read of a global slow, and these loops run millions of times.
const { abs, cos, max, PI, sqrt } = Math;

const NAMES = Object.keys(LAYERS) as LayerName[];
const BANDS = { forest: 0, treeline: 2_500, summit: 8_000, space: 100_001 };

const render = (name: SoundName, msPerBlock = 1) => {
    let now = 0;
    const rendering = beginRendering(name, () => (now += msPerBlock));
    let slices = 1;
    while (rendering.renderSlice()) slices += 1;
    const wave = Float32Array.from(rendering.samples, (sample) => sample / 32_768);
    return { bytes: rendering.bytes, wave, slices };
};
const files = Object.fromEntries(NAMES.map((name) => [name, render(name)]));

/** A minute of what is heard at full volume, each layer looping at its own length. */
const heardAt = (altitudeM: number) => {
    const mix = new Float32Array(60 * SAMPLE_RATE);
    for (const [name, gain] of blendAt(altitudeM)) {
        const { wave } = files[name];
        for (let at = 0; at < mix.length; at += 1) mix[at] += gain * wave[at % wave.length];
    }
    return mix;
};

const rms = (wave: Float32Array) => sqrt(wave.reduce((sum, x) => sum + x * x, 0) / wave.length);
const peak = (wave: Float32Array) => wave.reduce((top, x) => max(top, abs(x)), 0);
const decibels = (ratio: number) => 20 * Math.log10(ratio);

const FRAME = 256;
const HANN = Array.from({ length: FRAME }, (_, at) => 1 - cos((2 * PI * at) / FRAME));

/** The power in each bin of one frame, by Goertzel's recurrence. */
const spectrumAt = (wave: Float32Array, start: number) =>
    Array.from({ length: FRAME / 2 }, (_, bin) => {
        const turn = 2 * cos((2 * PI * bin) / FRAME);
        let [last, before] = [0, 0];
        for (let at = 0; at < FRAME; at += 1) {
            const next = wave[start + at] * HANN[at] + turn * last - before;
            before = last;
            last = next;
        }
        return last * last + before * before - turn * last * before;
    });

const spectra = (wave: Float32Array, perSecond: number) =>
    Array.from({ length: (wave.length / SAMPLE_RATE - 1) * perSecond }, (_, frame) =>
        spectrumAt(wave, Math.round((frame * SAMPLE_RATE) / perSecond)),
    );

const total = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

const centroidHz = (wave: Float32Array) => {
    const frames = spectra(wave, 4);
    const moment = total(frames.map((bins) => total(bins.map((power, bin) => power * bin))));
    return ((moment / total(frames.map(total))) * SAMPLE_RATE) / FRAME;
};

test('the bands differ in spectrum: the forest is brightest, and wind rises in pitch', () => {
    const [forest, treeline, summit, space] = Object.values(BANDS).map(heardAt).map(centroidHz);
    expect(forest).toBeGreaterThan(1.5 * summit);
    expect(summit).toBeGreaterThan(1.1 * treeline);
    expect(treeline).toBeGreaterThan(2 * space);
});

test('birds sing in the forest now and then, and are quiet most of the time', () => {
    const isTone = spectra(files.canopy.wave, 10).map((bins) => max(...bins) > 0.35 * total(bins));
    const share = isTone.filter(Boolean).length / isTone.length;
    expect(share).toBeGreaterThan(0.05);
    expect(share).toBeLessThan(0.3);
});

test('the bands change at 2,500 m and 100 km', () => {
    const layersAt = (altitudeM: number) => [...blendAt(altitudeM).keys()];
    expect(layersAt(2_499)).toEqual(['brook', 'rill', 'canopy']);
    expect(layersAt(2_500)).toEqual(['breeze', 'wind', 'gale']);
    expect(blendAt(99_999)).toEqual(blendAt(8_000));
    expect(layersAt(100_000)).toEqual(['stillness']);
});

test('wind grows with height up to 8,000 m', () => {
    const levels = [2_500, 3_776, 6_000, 7_900, 8_000].map((height) => rms(heardAt(height)));
    levels.slice(1).forEach((level, index) => expect(level).toBeGreaterThan(levels[index]));
    expect(decibels(levels[4] / levels[0])).toBeGreaterThan(6);
});

test('space is nearly silent, and not quite', () => {
    const belowForest = decibels(rms(heardAt(BANDS.forest)) / rms(heardAt(BANDS.space)));
    expect(belowForest).toBeGreaterThan(24);
    expect(belowForest).toBeLessThan(40);
});

test('nothing clips at any height, even if every layer peaks at once', () => {
    const peaks = Object.fromEntries(NAMES.map((name) => [name, peak(files[name].wave)]));
    const heights = fc.oneof(fc.nat(10_000), fc.nat(400_000_000));
    fc.assert(
        fc.property(heights, (height) => {
            const worst = total([...blendAt(height)].map(([name, gain]) => gain * peaks[name]));
            expect(worst).toBeLessThan(1);
        }),
        { seed: 5 },
    );
});

test.each(NAMES)('%s meets its own start in silence, so a gap cannot click either', (name) => {
    const { wave } = files[name];
    const millisecond = Math.round(SAMPLE_RATE / 1000);
    expect(peak(wave.subarray(0, millisecond))).toBeLessThan(0.001);
    expect(peak(wave.subarray(-millisecond))).toBeLessThan(0.001);
});

test.each(['forest', 'treeline', 'summit'] as const)('the %s goes on through each join', (band) => {
    const mix = heardAt(BANDS[band]);
    const usual = rms(mix);
    for (const name of blendAt(BANDS[band]).keys()) {
        const join = files[name].wave.length;
        const atJoin = rms(mix.subarray(join - 500, join + 500));
        expect(decibels(atJoin / usual)).toBeGreaterThan(-8);
    }
});

test('a slice lasts 8 ms on a device of any speed, and a stopped clock still finishes', () => {
    const slicesAt = (msPerBlock: number) => render('climb-end', msPerBlock).slices;
    const blocks = render('climb-end').wave.length / 256;
    expect([8, 1, 0.25].map(slicesAt)).toEqual([1, 8, 32].map((each) => Math.ceil(blocks / each)));
    expect(slicesAt(0)).toBe(1);
    expect(Buffer.compare(render('climb-end', 0).bytes, render('climb-end', 8).bytes)).toBe(0);
});

test.each([
    ['climb-end', [1, 1]],
    ['rest-end', [-1]],
] as const)('the %s chime is short, gentle, and has its own tune', (kind, steps) => {
    const { wave } = render(kind);
    expect(wave.length / SAMPLE_RATE).toBeLessThan(2);
    expect(peak(wave)).toBeLessThan(0.7);
    expect(rms(wave.subarray(0, SAMPLE_RATE / 2))).toBeGreaterThan(1.5 * rms(heardAt(0)));
    expect(peak(wave.subarray(-20))).toBeLessThan(0.001);

    const pitches = [0, ...steps].map((_, strike) => {
        const bins = spectrumAt(wave, Math.round((0.2 * strike + 0.03) * SAMPLE_RATE));
        return bins.indexOf(max(...bins));
    });
    expect(pitches.slice(1).map((pitch, at) => Math.sign(pitch - pitches[at]))).toEqual(steps);
});

test('a file is mono, 16-bit PCM at 22,050 Hz', () => {
    const file = Buffer.from(files.brook.bytes);
    expect(file.toString('latin1', 0, 4)).toBe('RIFF');
    expect(file.readUInt32LE(4)).toBe(file.length - 8);
    expect(file.toString('latin1', 8, 16)).toBe('WAVEfmt ');
    expect(file.toString('hex', 16, 36)).toBe('10000000010001002256000044ac000002001000');
    expect(file.toString('latin1', 36, 40)).toBe('data');
    expect(file.readUInt32LE(40)).toBe(file.length - 44);
});

test('the samples are those of this revision: raise SOUND_REVISION when they change', () => {
    const hash = createHash('sha256');
    for (const name of NAMES) hash.update(files[name].bytes);
    hash.update(render('climb-end').bytes).update(render('rest-end').bytes);
    expect([SOUND_REVISION, hash.digest('hex').slice(0, 12)]).toEqual([1, 'ac39132220d4']);
});
