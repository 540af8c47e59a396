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

export const polygon = (points: Point[]): string =>
    `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;

/** The x of every step across the strip. */
export const across = (step: number): number[] =>
    Array.from({ length: STRIP.width / step + 1 }, (_, index) => STRIP.left + index * step);

export interface Crest {
    level: number;
    swell: number;
    seed: number;
}

const crestY = ({ level, swell, seed }: Crest, x: number): number =>
    level + swell * (Math.sin(x / 83 + seed) * 0.7 + Math.sin(x / 37 + seed * 2.3) * 0.3);

/** A hillside down to the strip's foot; `roughness` turns soft hills into crags. */
export const hillside = (crest: Crest, roughness: number): string =>
    polygon([
        [STRIP.left, STRIP.height + 2],
        ...across(15).map((x): Point => [
            x + (scatter(x, crest.seed + 1) - 0.5) * 10,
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

/** Firs in groves along a crest. They thin out and shrink as `density` falls to 0. */
export const firs = (crest: Crest, step: number, tallest: number, density: number): string =>
    across(step)
        .filter((x) => scatter(x, crest.seed + 2) < density * (0.8 + Math.sin(x / 45 + 5) * 0.45))
        .map((slot) => {
            const x = slot + (scatter(slot, 3) - 0.5) * step;
            const height = tallest * between(0.55, 1, scatter(slot, 4)) * between(0.4, 1, density);
            const foot = crestY(crest, x) + height * 0.16;
            const side = (sign: number) =>
                FIR_SIDE.map(([dx, dy]): Point => [x + sign * dx * height, foot + dy * height]);
            return polygon([[x, foot - height], ...side(1), ...side(-1).reverse()]);
        })
        .join('');

/** A row of billows, filled down to the strip's foot. */
export const cloudBank = (level: number, billow: number, seed: number): string => {
    let path = `M${STRIP.left} ${STRIP.height + 2}V${level}`;
    for (let x = STRIP.left; x < -STRIP.left;) {
        const width = Math.round(billow * between(0.45, 1.5, scatter(x, seed)));
        x += width;
        const y = crestY({ level, swell: billow * 0.17, seed }, x);
        path += `A${width * 0.66} ${width * 0.54} 0 0 1 ${x} ${y.toFixed(1)}`;
    }
    return `${path}V${STRIP.height + 2}Z`;
};
