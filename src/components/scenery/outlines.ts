import { between } from '@src/theme/blend';

/** A wide strip, cropped about its centre (x = 0), so any screen is filled without stretching. */
export const STRIP = { left: -1200, width: 2400, height: 240 };
export const STRIP_VIEW_BOX = `${STRIP.left} 0 ${STRIP.width} ${STRIP.height}`;

export type Point = readonly [x: number, y: number];

/** A repeatable number from 0 to 1, so the landscape is the same at every launch. */
export const scatter = (index: number, seed: number): number => {
    const wave = Math.sin(index * 12.9898 + seed * 78.233) * 43758.5453;
    return wave - Math.floor(wave);
};

export const line = (points: Point[]): string =>
    `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

export const polygon = (points: Point[]): string => `${line(points)}Z`;

/** The x of every step across the strip, once the view has moved right by `pan`. */
export const across = (step: number, pan = 0): number[] => {
    const first = STRIP.left + Math.floor(pan / step) * step;
    return Array.from({ length: STRIP.width / step + 2 }, (_, index) => first + index * step);
};

/** Where a thing at `x` is seen after a pan. What leaves on the left comes back on the right. */
export const panned = (x: number, pan: number): number =>
    ((x - STRIP.left + STRIP.width - (pan % STRIP.width)) % STRIP.width) + STRIP.left;

/** Swings from 0 up to 1 and back once in each `period`. */
export const cycle = (meters: number, period: number): number =>
    (1 - Math.cos((2 * Math.PI * meters) / period)) / 2;

export interface Crest {
    level: number;
    swell: number;
    seed: number;
    /** How far the view has moved along it. */
    pan?: number;
}

const crestY = ({ level, swell, seed }: Crest, x: number): number =>
    level + swell * (Math.sin(x / 83 + seed) * 0.7 + Math.sin(x / 37 + seed * 2.3) * 0.3);

/** A hillside down to the strip's foot; `roughness` turns soft hills into crags. */
export const hillside = ({ pan = 0, ...crest }: Crest, roughness: number): string =>
    polygon([
        [STRIP.left, STRIP.height + 2],
        ...across(15, pan).map((x): Point => [
            x - pan + (scatter(x, crest.seed + 1) - 0.5) * 10,
            crestY(crest, x) + (scatter(x, crest.seed) - 0.5) * roughness,
        ]),
        [-STRIP.left, STRIP.height + 2],
    ]);

// Half a fir from tip to foot, in units of its height.
const FIR_SIDE: Point[] = [
    [0.13, -0.64],
    [0.06, -0.66],
    [0.21, -0.33],
    [0.11, -0.36],
    [0.29, 0],
];

/** With `leftWidth` 0 it is the right half alone, which is the side in shadow. */
export const fir = (x: number, foot: number, height: number, leftWidth = 1): string => {
    const side = (sign: number) =>
        FIR_SIDE.map(([dx, dy]): Point => [x + sign * dx * height, foot + dy * height]);
    return polygon([[x, foot - height], ...side(1), ...side(-leftWidth).reverse()]);
};

/** Firs in groves along a crest. They thin out and shrink as `density` falls to 0. */
export const firs = (crest: Crest, step: number, tallest: number, density: number): string =>
    across(step, crest.pan)
        .filter((x) => scatter(x, crest.seed + 2) < density * (0.8 + Math.sin(x / 45 + 5) * 0.45))
        .map((slot) => {
            const x = slot + (scatter(slot, 3) - 0.5) * step;
            const height = tallest * between(0.55, 1, scatter(slot, 4)) * between(0.4, 1, density);
            return fir(x - (crest.pan ?? 0), crestY(crest, x) + height * 0.16, height);
        })
        .join('');

/** A row of billows, filled down to the strip's foot. */
export const cloudBank = ({ pan = 0, ...crest }: Crest, billow: number): string => {
    let previous = STRIP.left - billow * 2;
    const billows = across(billow, pan).map((slot) => {
        const x = Math.round(slot - pan + (scatter(slot, crest.seed) - 0.5) * billow * 0.7);
        const width = x - previous;
        previous = x;
        return `A${(width * 0.66).toFixed()} ${(width * 0.5).toFixed()} 0 0 1 ${x} ${crestY(crest, slot).toFixed()}`;
    });
    const foot = STRIP.height + 2;
    return `M${STRIP.left - billow * 2} ${foot}V${crest.level}${billows.join('')}H${-STRIP.left}V${foot}Z`;
};
