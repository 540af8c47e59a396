// Hermes interprets these loops, so they work on locals and call nothing per sample.
import type { Chance, Curve } from './chance';
import { SAMPLE_RATE } from './wav';

/** Adds its sound to `block`, which begins at sample `start`. Blocks come in order. */
export type Instrument = (block: Float32Array, start: number) => void;

interface NoiseBand {
    centreHz: Curve;
    /** The filter's Q: below 1 it rushes, above 10 it whistles. */
    sharpness: number;
    /** Roughly the root mean square, of a full scale of 1. */
    level: Curve;
}

/** White noise through a state-variable band-pass, then a low-pass that takes the hiss off. */
export const noiseBand = (chance: Chance, band: NoiseBand): Instrument => {
    const memory = { noise: Math.floor(chance(1, 2 ** 31)), first: 0, second: 0, soft: 0, gain: 0 };
    return (block, start) => {
        const { length } = block;
        const time = (start + length) / SAMPLE_RATE;
        const angle = (Math.PI * band.centreHz(time)) / SAMPLE_RATE;
        const tuning = Math.tan(angle);
        const feedback = 1 / (1 + tuning * (tuning + 1 / band.sharpness));
        const softening = 1 - Math.exp(-4 * angle);
        // Makes the level independent of how much of the noise the filter lets through.
        const endGain = (band.level(time) * Math.sqrt(3 / (angle * band.sharpness))) / 2 ** 31;

        let { noise, first, second, soft, gain } = memory;
        const gainStep = (endGain - gain) / length;
        for (let index = 0; index < length; index += 1) {
            noise ^= noise << 13;
            noise ^= noise >>> 17;
            noise ^= noise << 5;
            const passed = feedback * (first + tuning * (noise - second));
            first = 2 * passed - first;
            second += 2 * tuning * passed;
            soft += softening * (passed - soft);
            gain += gainStep;
            block[index] = (block[index] ?? 0) + soft * gain;
        }
        Object.assign(memory, { noise, first, second, soft, gain });
    };
};

/** A sine tone that glides, swells and dies away. Times are in seconds. */
export interface Note {
    at: number;
    length: number;
    fromHz: number;
    toHz: number;
    level: number;
    /** The part of its length that it takes to swell. */
    attack: number;
}

/** The notes that begin at `time` or later, and when to ask again. */
export type Composer = (time: number) => { notes: Note[]; nextAt: number };

const turnOf = (hz: number): number => 2 * Math.sin((Math.PI * hz) / SAMPLE_RATE);

/** Returns an instrument for one note, which says whether it has more to play. */
const toneOf = (note: Note): ((block: Float32Array, start: number) => boolean) => {
    const onset = Math.round(note.at * SAMPLE_RATE);
    const length = Math.round(note.length * SAMPLE_RATE);
    const firstTurn = turnOf(note.fromHz);
    const glide = (turnOf(note.toHz) - firstTurn) / length;
    const memory = { sine: 0, cosine: note.level };

    return (block, start) => {
        const end = Math.min(block.length, onset + length - start);
        const swell = length * note.attack;
        const decay = length - swell;
        let { sine, cosine } = memory;
        for (let index = Math.max(0, onset - start); index < end; index += 1) {
            const age = start + index - onset;
            const turn = firstTurn + glide * age;
            sine += turn * cosine;
            cosine -= turn * sine;
            const envelope = age < swell ? age / swell : (length - age) / decay;
            block[index] = (block[index] ?? 0) + sine * envelope * envelope;
        }
        memory.sine = sine;
        memory.cosine = cosine;
        return onset + length > start + block.length;
    };
};

/** Plays what the composer writes, asking only as far ahead as the block needs. */
export const notePlayer = (compose: Composer, firstAt = 0): Instrument => {
    let nextAt = firstAt;
    let tones: ReturnType<typeof toneOf>[] = [];
    return (block, start) => {
        while (nextAt * SAMPLE_RATE < start + block.length) {
            const phrase = compose(nextAt);
            tones.push(...phrase.notes.map(toneOf));
            nextAt = phrase.nextAt;
        }
        tones = tones.filter((tone) => tone(block, start));
    };
};
