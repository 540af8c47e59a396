import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { vistaAt } from '@src/theme/vista';
import { natureTints } from '@src/theme/vistaStops';

import { scatter } from './outlines';

const FIELD = { width: 2000, height: 500 };

const starField = (count: number, seed: number): string =>
    Array.from({ length: count }, (_, index) => {
        const x = scatter(index, seed) * FIELD.width;
        const y = scatter(index, seed + 1) * FIELD.height;
        // Stars keep out of the middle, where they would read as decimal points.
        const isBehindText = Math.abs(x - FIELD.width / 2) < 128;
        return isBehindText ? '' : `M${x.toFixed()} ${y.toFixed()}h0.1`;
    }).join('');

const MAGNITUDES = [
    { outline: starField(420, 11), size: 1, brightness: 0.55 },
    { outline: starField(150, 23), size: 1.6, brightness: 0.8 },
    { outline: starField(40, 37), size: 2.4, brightness: 1 },
];

const SkyLayers = ({ meters }: { meters: number }) => {
    const { tints, amounts } = vistaAt(meters);
    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            <LinearGradient colors={[tints.zenith, tints.sky]} style={StyleSheet.absoluteFill} />
            {amounts.stars > 0 && (
                <Svg
                    width="100%"
                    height="100%"
                    viewBox={`0 0 ${FIELD.width} ${FIELD.height}`}
                    preserveAspectRatio="xMidYMin slice"
                    style={StyleSheet.absoluteFill}
                >
                    {MAGNITUDES.map(({ outline, size, brightness }) => (
                        <Path
                            key={size}
                            d={outline}
                            stroke={natureTints.snow}
                            strokeWidth={size}
                            strokeLinecap="round"
                            strokeOpacity={brightness * amounts.stars}
                        />
                    ))}
                </Svg>
            )}
        </View>
    );
};

/** The upper sky at a height, filling its parent. White text is readable anywhere on it. */
export const Sky = memo(SkyLayers);
