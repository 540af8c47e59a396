import { useId } from 'react';
import { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { between } from '@src/theme/blend';
import { natureTints, type Vista } from '@src/theme/vistaStops';

import { scatter } from './outlines';
import { Wash } from './Wash';

const LIMB_Y = 104;
const GLOW = 56;

/** Streaks that follow the curve, as weather and coasts do when seen edge-on. */
const streaks = (radius: number, seed: number, count: number, longest: number): string =>
    Array.from({ length: count }, (_, index) => {
        const ring = radius - between(14, 110, scatter(index, seed));
        const start = (index / count - 0.5) * 1800;
        const end = start + between(0.2, 1, scatter(index, seed + 1)) * longest;
        const at = (distance: number) =>
            `${(ring * Math.sin(distance / radius)).toFixed(1)} ${(LIMB_Y + radius - ring * Math.cos(distance / radius)).toFixed(1)}`;
        return `M${at(start)}A${ring} ${ring} 0 0 1 ${at(end)}`;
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
        <G opacity={amounts.earth}>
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
            <G fill="none" strokeLinecap="round">
                <Path d={streaks(radius, 7, 44, 80)} stroke={land} strokeWidth={13} opacity={0.7} />
                <Path d={streaks(radius, 2, 70, 70)} stroke={cloud} strokeWidth={4} opacity={0.5} />
            </G>
            <Wash colour={tints.ground} from={LIMB_Y + 10} to={232} />
        </G>
    );
};
