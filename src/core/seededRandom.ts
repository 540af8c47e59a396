const scramble = (value: number): number => {
    const once = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
    const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
    return (twice ^ (twice >>> 16)) >>> 0;
};

/** Numbers from 0 up to 1, the same for the same seed on every device. */
export const seededRandom = (seed: string): (() => number) => {
    let state = 0;
    for (let position = 0; position < seed.length; position++) {
        state = scramble(state + seed.charCodeAt(position));
    }
    return () => {
        state = (state + 0x9e3779b9) >>> 0;
        return scramble(state) / 2 ** 32;
    };
};
