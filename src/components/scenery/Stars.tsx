import { G, Path } from 'react-native-svg';

import { natureTints } from '@src/theme/vistaStops';

import { scatter, STRIP } from './outlines';

export const STAR_FIELD_HEIGHT = 500;

/** `clearing` keeps stars out of the middle, where a bright one would read as a decimal point. */
const starField = (count: number, seed: number, clearing: number): string =>
    Array.from({ length: count }, (_, index) => {
        const x = STRIP.left + scatter(index, seed) * STRIP.width;
        const y = scatter(index, seed + 1) * STAR_FIELD_HEIGHT;
        return Math.abs(x) < clearing ? '' : `M${x.toFixed()} ${y.toFixed()}h0.1`;
    }).join('');

const MAGNITUDES = [
    { outline: starField(640, 11, 0), size: 1.3, brightness: 0.42 },
    { outline: starField(300, 23, 120), size: 1.8, brightness: 0.8 },
    { outline: starField(90, 41, 140), size: 2.7, brightness: 1 },
];

export const Stars = ({ opacity }: { opacity: number }) => (
    <G stroke={natureTints.snow} strokeLinecap="round">
        {MAGNITUDES.map(({ outline, size, brightness }) => (
            <Path key={size} d={outline} strokeWidth={size} strokeOpacity={brightness * opacity} />
        ))}
    </G>
);
