import { useId } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { between, blend } from '@src/theme/blend';
import { natureTints, type Vista } from '@src/theme/vistaStops';

import { Glow } from './Glow';
import { across, cycle, type Point, polygon, scatter } from './outlines';
import { oval, Shapes } from './Shapes';

const { sun, snow, airglow } = natureTints;

/** It rises and sinks over a few days of study, and sets for good as its amount falls to 0. */
export const Sun = ({ meters, amounts }: Vista) => {
    const x = -62 - 50 * Math.sin(meters / 310);
    const y = between(164, 100 - 66 * cycle(meters, 560) * amounts.mountains, amounts.sun);
    return (
        <>
            <Glow
                x={x}
                y={y}
                radius={Math.min(96, y + 6)}
                colour={sun}
                opacity={0.85 * amounts.sun}
            />
            <Shapes of={[[sun, oval(x, y, 19), 0, Math.min(1, amounts.sun * 4)]]} />
        </>
    );
};

/** At 250 m a day, it goes through its phases in about a month. */
const LUNAR_MONTH_M = 7400;

export const Moon = ({ meters, amounts }: Vista) => {
    const x = between(50, 140, cycle(meters, 2300));
    const y = between(30, 48, cycle(meters, 900));
    // The edge of the shadow, from a thin crescent to full.
    const belly = between(-7, 11, cycle(meters, LUNAR_MONTH_M));
    const lit = `M0 -11A11 11 0 0 1 0 11A${Math.abs(belly)} 11 0 0 ${belly > 0 ? 1 : 0} 0 -11`;
    return (
        <G opacity={Math.min(1, amounts.stars * 3)} transform={`translate(${x} ${y}) rotate(24)`}>
            <Glow x={0} y={0} radius={30} colour={snow} opacity={0.3} />
            <Shapes
                of={[
                    [snow, oval(0, 0, 11), 0, 0.1],
                    [sun, lit],
                    [
                        natureTints.shadow,
                        oval(4, -4, 2.4) + oval(-3, 2, 3) + oval(5, 4, 1.5),
                        0,
                        0.13,
                    ],
                ]}
            />
        </G>
    );
};

/** Long thin clouds: fair weather low down, then nacreous and noctilucent. */
export const Wisps = ({ meters, tints, amounts }: Vista) => {
    const pan = meters * 0.45;
    const outline = across(150, pan)
        .map((slot) => {
            const x = slot - pan + scatter(slot, 1) * 90;
            const y = between(38, 92, scatter(slot, 2));
            const length = between(22, 46, scatter(slot, 3));
            return (
                oval(x, y, length, 2.6) +
                oval(x - length * 0.2, y - 3, length * 0.5, 3.4) +
                oval(x + length * 0.7, y + 6, length * 0.6, 1.4)
            );
        })
        .join('');
    const colour = blend(tints.underfoot, snow, amounts.mountains);
    return <Shapes of={[[colour, outline, 0, amounts.wisps * 0.5]]} />;
};

/** A curtain of rays, green at its hem. */
export const Aurora = ({ meters, tints, amounts }: Vista) => {
    const id = useId();
    const pan = meters * 0.5;
    const hemAt = (x: number) => 92 + 14 * Math.sin((x + pan) / 47) + 9 * Math.sin((x + pan) / 113);
    const reachAt = (x: number) => between(36, 72, cycle(x + pan, 170));
    const veil = (share: number) =>
        polygon([
            ...across(10).map((x): Point => [x, hemAt(x)]),
            ...across(10)
                .map((x): Point => [x, hemAt(x) - reachAt(x) * share])
                .reverse(),
        ]);
    const rays = across(6)
        .map((slot) => {
            const x = slot + scatter(slot, 1) * 6;
            const length = reachAt(x) * between(0.4, 1.2, scatter(slot, 2));
            return polygon([
                [x - 1.6, hemAt(x)],
                [x + 3, hemAt(x) - length],
                [x + 1.6, hemAt(x)],
            ]);
        })
        .join('');
    return (
        <>
            <Defs>
                <LinearGradient id={id} gradientUnits="userSpaceOnUse" x2={0} y1={10} y2={105}>
                    <Stop offset={0} stopColor={tints.underfoot} stopOpacity={0} />
                    <Stop offset={0.55} stopColor={tints.underfoot} stopOpacity={0.6} />
                    <Stop offset={1} stopColor={airglow} />
                </LinearGradient>
            </Defs>
            <G fill={`url(#${id})`} fillOpacity={amounts.aurora * 0.15}>
                {[...[1, 0.7, 0.45, 0.25, 0.1].map(veil), rays].map((outline, index) => (
                    <Path key={index} d={outline} />
                ))}
            </G>
        </>
    );
};

const GALAXY_DUST = Array.from({ length: 260 }, (_, index) => {
    const spread = (seed: number) => scatter(index, seed) - scatter(index, seed + 1);
    return `M${(spread(1) * 250).toFixed()} ${(spread(3) * 26).toFixed()}h.1`;
}).join('');

export const Galaxy = ({ meters, tints, amounts }: Vista) => (
    <G
        opacity={amounts.galaxy}
        transform={`translate(${between(-110, 70, cycle(meters, 5000))} 78) rotate(${between(-14, 14, cycle(meters, 11_000))})`}
    >
        <Glow x={0} y={0} radius={280} flatness={0.2} colour={tints.underfoot} opacity={0.7} />
        <Glow x={0} y={0} radius={110} flatness={0.2} colour={sun} opacity={0.55} />
        <Shapes of={[[snow, GALAXY_DUST, 1.1, 0.75]]} />
    </G>
);
