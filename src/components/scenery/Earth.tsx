import { useId } from 'react';
import { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { between } from '@src/theme/blend';
import { natureTints, type Vista } from '@src/theme/vistaStops';

import { type Point, polygon, scatter } from './outlines';
import { Wash } from './Wash';

const LIMB_Y = 84;
const GLOW = 56;

interface Patches {
    seed: number;
    count: number;
    length: number;
    depth: number;
}

const LAND: Patches = { seed: 9, count: 17, length: 78, depth: 0.2 };
const WEATHER: Patches = { seed: 2, count: 90, length: 44, depth: 0.035 };
const CORNERS = 40;

/** Ragged shapes that follow the curve and flatten towards the limb, as a map does on a globe. */
const patchesOn = (radius: number, { seed, count, length, depth }: Patches): string =>
    Array.from({ length: count }, (_, index) => {
        const along = (index / count - 0.5) * 1900;
        const inward = between(0.36, 1, scatter(index, seed));
        const size = between(0.4, 1, scatter(index, seed + 1));
        const corners = Array.from({ length: CORNERS }, (_, corner): Point => {
            const turn = (corner / CORNERS) * 2 * Math.PI;
            const coast = 0.22 * Math.sin(3 * turn + index) + 0.14 * Math.sin(7 * turn + 2 * index);
            const reach = size * (1 + coast);
            const angle = (along + Math.cos(turn) * reach * length) / radius;
            const ring = radius - 120 * (inward + Math.sin(turn) * reach * depth) ** 2;
            return [ring * Math.sin(angle), LIMB_Y + radius - ring * Math.cos(angle)];
        });
        return polygon(corners);
    }).join('');

/** The planet's edge, which bends more the higher one is. */
export const Earth = ({ tints, amounts }: Vista) => {
    const id = useId();
    const radius = 1 / between(1 / 5200, 1 / 320, amounts.curve);
    const outer = radius + GLOW;
    const centre = { cx: 0, cy: LIMB_Y + radius };
    const { atmosphere, limb, ocean, land, cloud } = natureTints;
    const rings: [height: number, colour: string, opacity: number][] = [
        [-46, ocean, 1],
        [-8, atmosphere, 1],
        [0, limb, 1],
        [3, atmosphere, 0.7],
        [16, ocean, 0.42],
        [GLOW, ocean, 0],
    ];
    return (
        <G opacity={Math.min(1, amounts.earth * 3)}>
            <Defs>
                <RadialGradient id={id}>
                    {rings.map(([height, colour, opacity]) => (
                        <Stop
                            key={height}
                            offset={(radius + height) / outer}
                            stopColor={colour}
                            stopOpacity={opacity}
                        />
                    ))}
                </RadialGradient>
            </Defs>
            <Circle {...centre} r={outer} fill={`url(#${id})`} />
            <Path d={patchesOn(radius, LAND)} fill={land} fillOpacity={0.85} />
            <Path d={patchesOn(radius, WEATHER)} fill={cloud} fillOpacity={0.7} />
            <Wash colour={tints.ground} from={LIMB_Y + 20} to={232} />
        </G>
    );
};
