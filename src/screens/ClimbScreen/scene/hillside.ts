import { fir, line, type Point, polygon } from '@src/components/scenery/outlines';
import { oval, type Shape } from '@src/components/scenery/Shapes';
import type { Land } from '@src/core/trail/trail';
import { between, blend } from '@src/theme/blend';
import { natureTints } from '@src/theme/vistaStops';

import { LAND_SIGHTS, sightAt } from './sights';
import { every, type Wayside } from './wayside';

const { snow, sun, shadow } = natureTints;

const BLOSSOMS = ['#FFF4D6', '#F7B6CF', '#F7D35C', '#C5B5F5'] as const;
const CROWNS = ['#7DB560', '#5E9E58', '#E9A9BC', '#D9A441', '#8DBB58', '#D0733F'] as const;

/** How broken each land's edges are, and the colour of its trodden path. */
const LANDS: Record<Land, { roughness: number; path: string }> = {
    forest: { roughness: 0, path: '#E6D3A0' },
    rock: { roughness: 7, path: '#DAD2C2' },
    snow: { roughness: 1.5, path: '#C9D8F0' },
};

/** Draws one thing standing at a point, in a colour that the caller dims with its depth. */
type Feature = (x: number, y: number, size: number, dim: (colour: string) => string) => Shape[];

const conifer: Feature = (x, y, size, dim) => [
    [dim('#37795A'), fir(x, y, size)],
    [dim('#245943'), fir(x, y, size, 0)],
];

const broadleaf =
    (crown: string): Feature =>
    (x, y, size, dim) => {
        const r = size * 0.2;
        const middle = y - size * 0.46;
        return [
            [dim('#5B4232'), `M${x} ${y}V${middle}`, size * 0.07],
            [
                dim(blend(crown, '#3A2F45', 0.26)),
                oval(x - r * 0.7, middle + r * 0.3, r) +
                    oval(x + r * 0.75, middle + r * 0.2, r * 1.05),
            ],
            [
                dim(crown),
                oval(x - r * 0.1, middle - r * 0.7, r * 1.1) + oval(x - r * 0.85, middle, r * 0.8),
            ],
        ];
    };

const boulder =
    (lit: string, shaded: string, tallness: number): Feature =>
    (x, y, size, dim) => {
        const at = (right: number, up: number): Point => [
            x + right * size,
            y - up * size * tallness,
        ];
        return [
            [
                dim(lit),
                polygon([
                    at(-0.36, 0),
                    at(-0.26, 0.26),
                    at(-0.02, 0.4),
                    at(0.22, 0.3),
                    at(0.38, 0),
                    at(0, -0.05),
                ]),
            ],
            [
                dim(shaded),
                polygon([at(-0.02, 0.4), at(0.22, 0.3), at(0.38, 0), at(0, -0.05), at(0.07, 0.17)]),
            ],
        ];
    };

const creepingPine: Feature = (x, y, size, dim) => [
    [
        dim('#3F6B55'),
        [-0.22, 0, 0.2, 0.38]
            .map((at, index) => fir(x + at * size, y, size * (index % 2 ? 0.46 : 0.34)))
            .join(''),
    ],
];

/** The slope that the path climbs, in terraces that darken towards the viewer. */
export const hillside = ({ course, tints, random }: Wayside, land: Land, fromM: number) => {
    const { width, height, foot, top, tent, levelAt } = course;
    const { roughness, path } = LANDS[land];
    const oneOf = <Item>(items: readonly [Item, ...Item[]]): Item =>
        items[Math.floor(random() * items.length)] ?? items[0];
    const stone = boulder('#BDB8B0', '#7F7F88', 1);
    const features = {
        forest: () => oneOf([conifer, conifer, fromM < 1700 ? leafy : conifer]),
        rock: () =>
            oneOf([stone, stone, fromM < 3300 ? creepingPine : boulder('#A9A3A6', '#6C6B7C', 1.6)]),
        snow: () =>
            oneOf([
                boulder(snow, '#9DC3EA', 1.7),
                boulder('#6F7C9B', '#485575', 0.8),
                boulder(snow, '#B4CBEC', 0.7),
            ]),
    }[land];
    const leafy = broadleaf(oneOf(CROWNS));
    const blossom = oneOf(BLOSSOMS);
    const haze = land === 'snow' ? blend(tints.sky, shadow, 0.3) : tints.ground;
    const dimmedBy = (depth: number) => (colour: string) => blend(colour, haze, depth);

    /** The level of a terrace: the path's at depth 0, and the frame's foot at 1. */
    const terrace = (depth: number) => {
        const phase = random() * 9;
        return (x: number) =>
            between(levelAt(x), height, depth) +
            (depth && Math.sin(x / 46 + phase) * height * 0.02);
    };
    const face = (level: (x: number) => number, lift: number) =>
        polygon([
            [-10, height + 2],
            ...every(roughness > 2 ? 13 : 8, -10, width + 10).map((x): Point => [
                x,
                level(x) - lift - random() * roughness,
            ]),
            [width + 10, height + 2],
        ]);
    const stand = (xs: number[], level: (x: number) => number, size: number, depth: number) =>
        xs.flatMap((slot) => {
            const x = slot + (random() - 0.5) * 12;
            return features()(
                x,
                level(x) + random() * 4,
                size * between(0.6, 1, random()),
                dimmedBy(depth),
            );
        });
    const specks = (gap: number, deepest: number, mark: string) =>
        every(gap, 0, width)
            .map(
                (x) =>
                    `M${x.toFixed()} ${between(levelAt(x) + 9, height, random() * deepest).toFixed()}${mark}`,
            )
            .join('');

    const middle = terrace(0.34);
    const near = terrace(0.7);
    const sightX = between(top.x + 10, top.x + 56, random());
    // Nothing tall stands on the way itself, where it would be taken for a find or hide one.
    const offTheWay = every(17, 0, width).filter((x) => x < foot.x - 36 || x > tent.x + 24);
    const inGroves = (gap: number, level: (x: number) => number, size: number) => {
        const phase = random() * 9;
        return every(gap, 0, width).filter(
            (x) =>
                Math.sin(x / 31 + phase) > -0.2 &&
                Math.abs(x - sightX) > 36 &&
                level(x) - size * 0.85 > levelAt(x),
        );
    };
    const trodden = line(every(6, -10, tent.x - 10).map((x): Point => [x, levelAt(x) + 1]));

    const shapes: Shape[] = [
        ...stand(offTheWay, (x) => levelAt(x) - 5, 58, 0.08),
        [blend(tints.underfoot, sun, 0.25), face(levelAt, 7)],
        [tints.underfoot, face(levelAt, 2)],
        [dimmedBy(0.18)(tints.underfoot), trodden, 9],
        [path, trodden, 6.5],
        [dimmedBy(0.14)(tints.underfoot), face(terrace(0.17), -3)],
        [dimmedBy(0.32)(tints.underfoot), face(middle, 0)],
        [
            dimmedBy(0.45)(tints.underfoot),
            specks(
                15,
                0.5,
                { forest: 'l-1.5 -3m2.5 3v-4m1 4l2 -3', rock: 'l3 -1 3 1.5', snow: 'q7 -3 15 -2' }[
                    land
                ],
            ),
            0.9,
            land === 'snow' ? 0.4 : 0.8,
        ],
        [
            fromM < 4000 ? blossom : snow,
            specks(land === 'forest' ? 11 : 29, 0.5, 'h.1m3 2h.1'),
            1.9,
            0.85,
        ],
        ...stand(inGroves(16, middle, 30), (x) => middle(x) + 5, 32, 0.12),
        [dimmedBy(0.62)(tints.underfoot), face(near, 0)],
        ...stand(inGroves(21, near, 40), (x) => near(x) + 7, 46, 0.22),
    ];
    const sight = sightAt(LAND_SIGHTS, fromM, random());
    const sightY = Math.max(middle(sightX) + 14, levelAt(sightX) + 42);
    return { shapes, sight: sightY < height - 24 ? { shapes: sight, x: sightX, y: sightY } : null };
};
