import { type Point, polygon, scatter } from '@src/components/scenery/outlines';
import { SUMMIT_M, yOfHeight } from '@src/core/guide/scale';
import { between, blend } from '@src/theme/blend';
import { FLANK_TINTS } from '@src/theme/guideTints';
import { swatches } from '@src/theme/swatches';
import { natureTints } from '@src/theme/vistaStops';

/** One spur of the mountain. Each stands in front of the next higher one. */
export interface Spur {
    top: number;
    bottom: number;
    tint: string;
    shadeTint: string;
    outline: string;
    /** The face that is turned from the light. */
    shade: string;
    trees: string;
    flowers: Point[];
}

/** Deep enough for the steepest spur to run off the edge. */
const DEPTH = 720;
const TREE_LINE_M = 2500;
const SNOW_LINE_M = 4200;
const STEP = 13;

// Half a fir from tip to foot, in units of its height.
const FIR: Point[] = [
    [0.14, -0.62],
    [0.07, -0.64],
    [0.22, -0.3],
    [0.12, -0.33],
    [0.3, 0.1],
];

const fir = ([x, y]: Point, height: number): string => {
    const side = (sign: number) =>
        FIR.map(([dx, dy]): Point => [x + sign * dx * height, y + dy * height]);
    return polygon([[x, y - height], ...side(1), ...side(-1).reverse()]);
};

const broadleaf = ([x, y]: Point, height: number): string => {
    const radius = height * 0.42;
    return `M${x - radius} ${y + 8}v-10a${radius} ${height * 0.5} 0 0 1 ${radius * 2} 0v10Z`;
};

const spurOf = (meters: number, tint: string, seed: number, width: number): Spur => {
    const top = yOfHeight(meters);
    const bottom = top + DEPTH;
    const rise = (yOfHeight(0) - top) / (yOfHeight(0) - yOfHeight(SUMMIT_M));
    const isWooded = meters < TREE_LINE_M;
    const isSnowy = meters > SNOW_LINE_M;
    const sway = meters === SUMMIT_M ? 0 : seed % 2 === 0 ? 0.13 : -0.11;
    const peakX = width * (between(0.62, 0.72, rise) + sway);
    // Low spurs are wide, round hills. High ones are steep and sharp.
    const steepness = between(0.22, 1.45, rise ** 2.2);
    const roundness = isWooded ? 70 : 0;
    const crestAt = (x: number): Point => {
        const away = Math.hypot(x - peakX, roundness) - roundness;
        const crag = isWooded || x === peakX ? 0 : (scatter(x, seed) - 0.5) * 15 * steepness;
        const y = top + away * steepness * (x < peakX ? 1.25 : 0.8) + crag;
        return [x, Math.min(bottom, y + (isWooded ? Math.sin(x / 41 + seed) * 5 : 0))];
    };
    const firstX = peakX - Math.ceil(peakX / STEP + 1) * STEP;
    const crest = Array.from({ length: Math.ceil(width / STEP) + 4 }, (_, index) =>
        crestAt(firstX + index * STEP),
    );
    const corner: Point = [width + 2 * STEP, bottom];
    const gully = [10, 5, 4, 3, 2, 1].map((down): Point => [
        peakX + (down % 2 === 0 ? 16 : -6) + scatter(down, seed) * 14 - down * 5,
        top + (down * DEPTH) / 10 - 30,
    ]);
    const treeHeight = between(46, 20, rise);

    return {
        top: top - treeHeight,
        bottom,
        tint,
        shadeTint: blend(
            tint,
            isSnowy ? natureTints.shadow : swatches.black,
            isSnowy ? 0.26 : 0.16,
        ),
        outline: polygon([[firstX, bottom], ...crest, corner]),
        shade: isWooded ? '' : polygon([...crest.filter(([x]) => x > peakX - 1), corner, ...gully]),
        trees: crest
            .filter(([x]) => isWooded && scatter(x, seed) < 0.62 + Math.sin(x / 47 + seed) * 0.38)
            .map((foot) => {
                const tree = scatter(foot[0], 5) < rise * 2.4 - 0.25 ? fir : broadleaf;
                return tree(foot, Math.round(treeHeight * between(0.55, 1, scatter(foot[0], 9))));
            })
            .join(''),
        flowers: crest
            .filter(() => meters > 1400 && meters < 3500)
            .flatMap(([x, y]) =>
                [1, 2].map((nth): Point => [
                    x + scatter(x, seed + nth) * STEP,
                    y + 22 + scatter(y, nth) * 64,
                ]),
            ),
    };
};

/** The mountain from the back to the front, which is from its summit to the trailhead. */
export const spursOf = (width: number): Spur[] =>
    FLANK_TINTS.map(([meters, tint], seed) => spurOf(meters, tint, seed, width));
