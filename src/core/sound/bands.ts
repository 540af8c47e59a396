import type { LayerName } from './layers';

const TREELINE_M = 2_500;
const FULL_WIND_M = 8_000;
const SPACE_M = 100_000;

/** The layers that are heard, each with its gain from 0 to 1. */
export type Blend = ReadonlyMap<LayerName, number>;

export const blendAt = (altitudeM: number): Blend => {
    if (altitudeM < TREELINE_M) {
        return new Map([
            ['brook', 1],
            ['rill', 1],
            ['canopy', 1],
        ]);
    }
    if (altitudeM >= SPACE_M) return new Map([['stillness', 1]]);

    const exposure = Math.min(1, (altitudeM - TREELINE_M) / (FULL_WIND_M - TREELINE_M));
    return new Map([
        ['breeze', 0.5 + 0.5 * exposure],
        ['wind', 0.5 + 0.5 * exposure],
        ['gale', 0.1 + 0.9 * exposure],
    ]);
};

/** Loudness is heard on a curve, so a straight slider would do all its work in the lowest part. */
export const gainOfVolume = (volume: number): number => volume ** 1.5;
