import { between } from '@src/theme/blend';

import { type Point, polygon, scatter } from './outlines';

export interface Peak {
    x: number;
    top: number;
}

const FOOT = 200;
const LEDGES = [0, 0.1, 0.2, 0.29, 0.42, 0.53, 0.7, 1];

// Those a phone shows are placed by eye; the flanks are only seen on wide screens.
const CENTRE: Peak[] = [
    { x: -215, top: 84 },
    { x: -128, top: 58 },
    { x: -38, top: 92 },
    { x: 62, top: 30 },
    { x: 142, top: 76 },
    { x: 236, top: 62 },
];
const FLANKS = [-1, 1].flatMap((side) =>
    Array.from({ length: 9 }, (_, index) => ({
        x: side * Math.round(310 + index * 108 + scatter(index, side) * 50),
        top: between(40, 112, scatter(index, side + 5)),
    })),
);

/** Tallest first, so that lower peaks stand in front. */
export const PEAKS = [...CENTRE, ...FLANKS].sort((a, b) => a.top - b.top);

/** A point on a line down from the summit: `lean` -1 is the left edge, 1 the right. */
const pointOn = ({ x, top }: Peak, lean: number, depth: number): Point => {
    const ledgeX = (index: number) => {
        const ledge = LEDGES[index] ?? 1;
        const wobble = (scatter(index, x + lean) - 0.5) * Math.min(ledge * 0.7, 0.115);
        return x + (lean * ledge * 1.12 + wobble) * (FOOT - top);
    };
    const next = Math.max(
        1,
        LEDGES.findIndex((ledge) => ledge >= depth),
    );
    const [upper = 0, lower = 1] = LEDGES.slice(next - 1);
    return [
        between(ledgeX(next - 1), ledgeX(next), (depth - upper) / (lower - upper)),
        between(top, FOOT, depth),
    ];
};

const lineDown = (peak: Peak, lean: number, depth = 1): Point[] =>
    [...LEDGES.filter((ledge) => ledge < depth), depth].map((at) => pointOn(peak, lean, at));

export const peakBody = (peak: Peak): string =>
    polygon([...lineDown(peak, -1), ...lineDown(peak, 1).reverse()]);

export const peakShadow = (peak: Peak): string =>
    polygon([...lineDown(peak, 0.1), ...lineDown(peak, 1).reverse()]);

/** Snow from the summit down to a ragged line. Lower peaks hold less. */
export const peakSnow = (peak: Peak, snow: number): string => {
    const depth = Math.max(0, snow - (peak.top - 30) / 400);
    const hem = [-0.66, -0.45, -0.15, 0.1, 0.38, 0.62].map((lean, index) => {
        const reach = (index % 2 ? 1.08 : 0.66) + scatter(index, peak.x) * 0.16;
        return pointOn(peak, lean, Math.min(1, depth * reach));
    });
    return polygon([...lineDown(peak, -1, depth), ...hem, ...lineDown(peak, 1, depth).reverse()]);
};
