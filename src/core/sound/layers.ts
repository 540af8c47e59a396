import { birdsong } from './birds';
import { type Chance, type Curve, wandering } from './chance';
import { type Instrument, noiseBand, notePlayer } from './instruments';

/** Phones keep the rendered files, so raise this whenever a layer's or a chime's samples change. */
export const SOUND_REVISION = 1;

export interface Recipe {
    seed: number;
    seconds: number;
    /** How long it takes to rise from silence, and to sink back at its end. */
    edgeSeconds: number;
    instruments: (chance: Chance) => Instrument[];
}

const scaled =
    (curve: Curve, low: number, high: number): Curve =>
    (time) =>
        low + (high - low) * curve(time);

/** A rush of water under bubbles, each of which rings briefly and rises in pitch. */
const water = (chance: Chance, lowestHz: number): Instrument[] => {
    const eddy = wandering(chance, 0.35);
    const bubbles = notePlayer((at) => {
        const fromHz = lowestHz * 2 ** chance(0, 2);
        const bubble = {
            at,
            length: chance(14, 30) / fromHz + 0.008,
            fromHz,
            toHz: fromHz * chance(1.1, 1.6),
            level: 0.04 + 0.17 * chance(0, 1) ** 3,
            attack: 0.12,
        };
        return { notes: [bubble], nextAt: at + chance(0, 0.042 - 0.026 * eddy(at)) };
    });
    const rush = noiseBand(chance, {
        centreHz: scaled(wandering(chance, 0.13), lowestHz * 1.5, lowestHz * 2.3),
        sharpness: 0.7,
        level: scaled(eddy, 0.034, 0.048),
    });
    return [rush, bubbles];
};

const leaves = (chance: Chance): Instrument => {
    const sway = wandering(chance, 3.1);
    const flutter = wandering(chance, 0.045);
    return noiseBand(chance, {
        centreHz: scaled(sway, 3400, 5000),
        sharpness: 0.9,
        level: (time) => (0.008 + 0.045 * sway(time) ** 2) * (0.55 + 0.45 * flutter(time)),
    });
};

/** A gust is both louder and higher. */
const gusts = (chance: Chance, calmHz: number, sharpness: number, level: number): Instrument => {
    const swell = wandering(chance, 3.3);
    const buffet = wandering(chance, 0.7);
    const force: Curve = (time) => 0.8 * swell(time) + 0.2 * buffet(time);
    return noiseBand(chance, {
        centreHz: scaled(force, calmHz, calmHz * 1.9),
        sharpness,
        level: scaled(force, level * 0.35, level),
    });
};

const hum = (chance: Chance, hz: number): Instrument =>
    noiseBand(chance, { centreHz: () => hz, sharpness: 60, level: () => 0.003 });

/**
 * Each layer is a loop that begins and ends in silence, so it cannot click even where the player
 * leaves a gap. A band's layers differ in length: one covers another's join, and the whole does
 * not repeat.
 */
export const LAYERS = {
    brook: { seed: 11, seconds: 16.7, edgeSeconds: 0.06, instruments: (c) => water(c, 340) },
    rill: { seed: 23, seconds: 22.9, edgeSeconds: 0.06, instruments: (c) => water(c, 620) },
    canopy: {
        seed: 37,
        seconds: 59.3,
        edgeSeconds: 1.5,
        instruments: (c) => [leaves(c), notePlayer(birdsong(c, 54), 3)],
    },
    breeze: {
        seed: 41,
        seconds: 37.9,
        edgeSeconds: 3,
        instruments: (c) => [gusts(c, 330, 1.4, 0.11)],
    },
    wind: {
        seed: 53,
        seconds: 30.7,
        edgeSeconds: 3,
        instruments: (c) => [gusts(c, 260, 1.1, 0.13)],
    },
    gale: {
        seed: 67,
        seconds: 26.3,
        edgeSeconds: 3,
        instruments: (c) => [gusts(c, 620, 14, 0.055), gusts(c, 900, 1, 0.06)],
    },
    stillness: {
        seed: 79,
        seconds: 21,
        edgeSeconds: 4,
        instruments: (c) => [hum(c, 147), hum(c, 220)],
    },
} satisfies Record<string, Recipe>;

export type LayerName = keyof typeof LAYERS;
