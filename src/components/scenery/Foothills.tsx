import { G, Path } from 'react-native-svg';

import { between } from '@src/theme/blend';
import type { Vista } from '@src/theme/vistaStops';

import { firs, hillside } from './outlines';

const HILLS = [
    { tint: 'ridge', crest: { level: 166, swell: 15, seed: 2.2 }, step: 6, tallest: 14 },
    { tint: 'slope', crest: { level: 193, swell: 13, seed: 5.1 }, step: 10, tallest: 28 },
    { tint: 'ground', crest: { level: 221, swell: 8, seed: 0.9 }, step: 16, tallest: 52 },
] as const;

/** The three near ridges: wooded and soft low down, bare and broken above the tree line. */
export const Foothills = ({ meters, tints, amounts }: Vista) => {
    return (
        <G transform={`translate(0 ${(1 - amounts.mountains) * 110})`}>
            {HILLS.map(({ tint, crest: still, step, tallest }) => {
                // The nearer a ridge, the faster it passes.
                const crest = { ...still, pan: (meters * step) / 5 };
                return (
                    <G key={tint} fill={tints[tint]}>
                        <Path d={hillside(crest, between(11, 0, amounts.trees))} />
                        {amounts.trees > 0 && (
                            <Path d={firs(crest, step, tallest, amounts.trees)} />
                        )}
                    </G>
                );
            })}
        </G>
    );
};
