import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { vistaAt } from '@src/theme/vista';

import { STRIP } from './outlines';
import { STAR_FIELD_HEIGHT, Stars } from './Stars';

const SkyLayers = ({ meters }: { meters: number }) => {
    const { tints, amounts } = vistaAt(meters);
    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            <LinearGradient colors={[tints.zenith, tints.sky]} style={StyleSheet.absoluteFill} />
            {amounts.stars > 0 && (
                <Svg
                    width="100%"
                    height="100%"
                    viewBox={`${STRIP.left} 0 ${STRIP.width} ${STAR_FIELD_HEIGHT}`}
                    preserveAspectRatio="xMidYMin slice"
                    style={StyleSheet.absoluteFill}
                >
                    <Stars opacity={amounts.stars} />
                </Svg>
            )}
        </View>
    );
};

/** The upper sky at a height, filling its parent. White text is readable anywhere on it. */
export const Sky = memo(SkyLayers);
