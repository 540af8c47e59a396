import { type Note, notePlayer } from './instruments';
import type { Recipe } from './layers';

const STRIKE_GAP_SECONDS = 0.2;
const RING_SECONDS = 1.3;

/** A struck bar: the overtones are quieter, and die sooner. */
const PARTIALS = [
    { multiple: 1, level: 0.24, ring: 1 },
    { multiple: 2, level: 0.06, ring: 0.6 },
    { multiple: 4, level: 0.015, ring: 0.25 },
];

const strikes = (pitchesHz: number[]): Recipe => {
    const notes = pitchesHz.flatMap((hz, turn) =>
        PARTIALS.map(({ multiple, level, ring }): Note => ({
            at: turn * STRIKE_GAP_SECONDS,
            length: RING_SECONDS * ring,
            fromHz: hz * multiple,
            toHz: hz * multiple,
            level,
            attack: 0.01,
        })),
    );
    return {
        seed: 0,
        seconds: (pitchesHz.length - 1) * STRIKE_GAP_SECONDS + RING_SECONDS,
        edgeSeconds: 0.005,
        instruments: () => [notePlayer(() => ({ notes, nextAt: Infinity }))],
    };
};

/** Three rising notes for a climb, two falling ones for a rest: told apart without looking. */
export const CHIMES = {
    'climb-end': strikes([659, 831, 988]),
    'rest-end': strikes([784, 587]),
};

export type ChimeKind = keyof typeof CHIMES;
