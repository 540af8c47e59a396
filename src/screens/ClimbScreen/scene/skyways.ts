import { line, type Point } from '@src/components/scenery/outlines';
import { oval, type Shape } from '@src/components/scenery/Shapes';
import { between, blend } from '@src/theme/blend';
import { natureTints } from '@src/theme/vistaStops';

import { every, type Wayside } from './wayside';

/** A bridge of billows, lit from above, that swells into a bank under the tent. */
export const cloudWay = ({ course, tints, random }: Wayside): Shape[] => {
    const { foot, tent, levelAt } = course;
    const billows = (gap: number, drop: number, smallest: number, largest: number) =>
        every(gap, foot.x - 22, tent.x + 24)
            .map((x) => {
                const bank = 1 + 0.6 * Math.exp(-(((x - tent.x + 8) / 40) ** 2));
                const radius = between(smallest, largest, random()) * bank;
                return oval(
                    x,
                    levelAt(x) + drop * bank + radius * 0.7 - 3,
                    radius * 1.25,
                    radius * 0.8,
                );
            })
            .join('');
    const shaded = (share: number) => blend(tints.underfoot, tints.sky, share);
    return [
        [shaded(0.3), billows(27, 9, 13, 21)],
        [shaded(0.12), billows(30, -11, 8, 14)],
        [shaded(0.12), billows(23, 3, 11, 18)],
        [tints.underfoot, billows(17, -3, 10, 15)],
    ];
};

const sparkle = (x: number, y: number, size: number): string =>
    `M${x} ${y - size}Q${x} ${y} ${x + size} ${y}Q${x} ${y} ${x} ${y + size}Q${x} ${y} ${x - size} ${y}Q${x} ${y} ${x} ${y - size}`;

/** A ribbon of stardust that leads to a floating rock. */
export const starWay = ({ course, tints, random }: Wayside): Shape[] => {
    const { foot, top, tent, levelAt } = course;
    const ribbon = line(every(6, foot.x - 18, top.x).map((x): Point => [x, levelAt(x) + 1]));
    const strewn = (gap: number, draw: (x: number, y: number) => string) =>
        every(gap, foot.x - 24, top.x)
            .map((x) => draw(x + random() * gap, levelAt(x) + 3 + random() ** 2 * 24))
            .join('');
    const { x, y } = tent;
    const stone = (share: number) =>
        blend(blend('#C9C6DC', tints.underfoot, 0.2), tints.sky, share);
    return [
        ...[28, 22, 17, 13].map((width): Shape => [tints.underfoot, ribbon, width, 0.07]),
        [tints.underfoot, ribbon, 9.5],
        [blend(tints.underfoot, tints.sky, 0.62), ribbon, 7.5],
        [tints.underfoot, strewn(3, (x, y) => `M${x.toFixed(1)} ${y.toFixed(1)}h.1`), 1.2, 0.9],
        [natureTints.snow, strewn(34, (x, y) => sparkle(x, y + 5, between(2, 5, random())))],
        [stone(0.42), `M${x - 72} ${y + 2}l9 13 16 5 12 15 17 8 14 -11 17 -4 10 -13 12 -5 3 -8z`],
        [stone(0.6), `M${x - 18} ${y + 43}l14 -11 17 -4 10 -13 12 -5 3 -8h-44l-11 20z`],
        [
            stone(0.6),
            oval(x - 42, y + 14, 5, 3) + oval(x - 28, y + 26, 3, 2) + oval(x - 2, y + 47, 3, 2.4),
        ],
        [stone(0), oval(x - 17, y + 1.5, 55.5, 6)],
    ];
};
