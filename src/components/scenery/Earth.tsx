import { useId } from 'react';
import { Circle, Defs, G, RadialGradient, Stop } from 'react-native-svg';

import { between, blend } from '@src/theme/blend';
import { natureTints, type Vista } from '@src/theme/vistaStops';

import { Glow } from './Glow';
import { cycle, panned, type Point, polygon, scatter, STRIP } from './outlines';
import { Shapes } from './Shapes';
import { Wash } from './Wash';

const LIMB_Y = 122;
const GLOW = 56;

interface Patches {
    seed: number;
    count: number;
    length: number;
    depth: number;
}

const LAND: Patches = { seed: 9, count: 22, length: 78, depth: 0.2 };
const WEATHER: Patches = { seed: 2, count: 90, length: 44, depth: 0.035 };
const CORNERS = 40;

/** The planet turns a little with each metre, and from day to night and back in this many. */
const DAY_M = 2600;

/** A place on the globe: `inward` is 0 at the limb, and the map flattens towards there. */
const onGlobe = (radius: number, along: number, inward: number): Point => {
    const ring = radius - 100 * inward ** 2;
    return [ring * Math.sin(along / radius), LIMB_Y + radius - ring * Math.cos(along / radius)];
};

/** The corners of ragged patches, each drawn in towards its middle by `reachOf`. */
const patchesOn = (
    radius: number,
    pan: number,
    { seed, count, length, depth }: Patches,
    reachOf: (corner: number) => number = () => 1,
): Point[][] =>
    Array.from({ length: count }, (_, index) => {
        const along = panned((index / count - 0.5) * STRIP.width, pan);
        const inward = between(0.36, 1, scatter(index, seed));
        const size = between(0.4, 1, scatter(index, seed + 1));
        // The rest would be round the back of the globe.
        const corners = Math.abs(along) < radius * 1.5 ? CORNERS : 0;
        return Array.from({ length: corners }, (_, corner) => {
            const turn = (corner / CORNERS) * 2 * Math.PI;
            const coast = 0.22 * Math.sin(3 * turn + index) + 0.14 * Math.sin(7 * turn + 2 * index);
            const reach = size * (1 + coast) * reachOf(corner);
            return onGlobe(
                radius,
                along + Math.cos(turn) * reach * length,
                inward + Math.sin(turn) * reach * depth,
            );
        });
    }).filter((corners) => corners.length > 0);

/** The planet's edge, which bends more the higher one is. */
export const Earth = ({ meters, tints, amounts }: Vista) => {
    const id = useId();
    const radius = 1 / between(1 / 5200, 1 / 320, amounts.curve);
    const outer = radius + GLOW;
    const centre = { cx: 0, cy: LIMB_Y + radius };
    const { atmosphere, limb, ocean, land, cloud, cityLight, airglow, sun } = natureTints;
    const night = Math.min(1, Math.max(0, cycle(meters, DAY_M) * 2 - 0.7));
    const dimmed = (colour: string) => blend(colour, natureTints.night, night * 0.82);
    const pan = meters * 0.8;
    const cities = patchesOn(radius, pan, LAND, (corner) => Math.sqrt(scatter(corner, 1)))
        .flat()
        .map(([x, y]) => `M${x.toFixed()} ${y.toFixed(1)}h.1`)
        .join('');
    const filled = (patches: Point[][]) => patches.map(polygon).join('');
    const rings: [height: number, colour: string, opacity: number][] = [
        [-46, dimmed(ocean), 1],
        [-6, dimmed(atmosphere), 1],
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
            <Circle
                {...centre}
                r={radius + 13}
                fill="none"
                stroke={airglow}
                strokeWidth={3}
                strokeOpacity={amounts.airglow * 0.55}
            />
            <Shapes
                of={[
                    [dimmed(land), filled(patchesOn(radius, pan, LAND)), 0, 0.85],
                    [cityLight, cities, 1.3, night],
                    [dimmed(cloud), filled(patchesOn(radius, pan * 1.3, WEATHER)), 0, 0.6],
                ]}
            />
            {/* The sun on the limb, at dusk and dawn. */}
            <Glow
                x={-50}
                y={onGlobe(radius, -50, 0)[1]}
                radius={130}
                flatness={0.3}
                colour={sun}
                opacity={4 * night * (1 - night)}
            />
            <Wash colour={tints.ground} from={LIMB_Y + 20} to={240} />
        </G>
    );
};
