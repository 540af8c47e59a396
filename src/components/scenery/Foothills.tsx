import { G, Path } from 'react-native-svg';

import { between, blend } from '@src/theme/blend';
import type { Vista } from '@src/theme/vistaStops';

import { firs, hillside } from './outlines';

const HILLS = [
    { tint: 'ridge', crest: { level: 166, swell: 15, seed: 2.2 }, step: 6, tallest: 14 },
    { tint: 'slope', crest: { level: 193, swell: 13, seed: 5.1 }, step: 10, tallest: 28 },
    { tint: 'ground', crest: { level: 221, swell: 8, seed: 0.9 }, step: 16, tallest: 52 },
] as const;

/** The three near ridges: wooded and soft low down, bare and broken above the tree line. */
export const Foothills = ({ tints, amounts }: Vista) => {
    // They darken first and then sink, leaving the foreground to the clouds.
    const dusk = Math.min(1, (1 - amounts.mountains) * 3);
    return (
        <G transform={`translate(0 ${(1 - amounts.mountains) * 110})`}>
            {HILLS.map(({ tint, crest, step, tallest }) => (
                <G key={tint} fill={blend(tints[tint], tints.ground, dusk)}>
                    <Path d={hillside(crest, between(11, 0, amounts.trees))} />
                    {amounts.trees > 0 && <Path d={firs(crest, step, tallest, amounts.trees)} />}
                </G>
            ))}
        </G>
    );
};
