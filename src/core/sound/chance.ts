/** Draws evenly between two numbers. */
export type Chance = (low: number, high: number) => number;

/** A value at a time in seconds. */
export type Curve = (time: number) => number;

/** A linear congruential generator: the same seed always gives the same sound. */
export const seededChance = (seed: number): Chance => {
    let state = seed;
    return (low, high) => {
        state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
        return low + ((high - low) * state) / 2 ** 32;
    };
};

export const smoothStep = (part: number): number => part * part * (3 - 2 * part);

/** Wanders between 0 and 1, through a new random value every `period` seconds. */
export const wandering = (chance: Chance, period: number): Curve => {
    const knots: number[] = [];
    return (time) => {
        const index = Math.floor(time / period);
        const from = (knots[index] ??= chance(0, 1));
        const to = (knots[index + 1] ??= chance(0, 1));
        return from + (to - from) * smoothStep(time / period - index);
    };
};
