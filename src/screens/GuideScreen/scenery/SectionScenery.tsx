import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SECTION_HEIGHT, yOfHeight } from '@src/core/guide/scale';
import { vistaAt } from '@src/theme/vista';

import { Landmarks } from './Landmarks';
import { Mountain } from './Mountain';

const AIR_TOP = yOfHeight(130_000);

// The air thins to nothing, and the stars behind the cross-section show through.
const airAt = (meters: number, opacity: string) => ({
    colour: vistaAt(meters).tints.sky + opacity,
    location: (yOfHeight(meters) - AIR_TOP) / (SECTION_HEIGHT - AIR_TOP),
});

const AIR = [
    airAt(130_000, '00'),
    airAt(50_000, '99'),
    airAt(22_000, 'E6'),
    airAt(13_000, 'FF'),
    airAt(6000, 'FF'),
    airAt(2700, 'FF'),
    airAt(1200, 'FF'),
] as const;

const [first, second, ...rest] = AIR;

// iOS paints a gradient into a bitmap of the view's own size, so a thin strip is stretched sideways.
const STRIP_WIDTH = 4;

const Scenery = ({ width }: { width: number }) => (
    <View aria-hidden style={styles.scenery}>
        <LinearGradient
            colors={[first.colour, second.colour, ...rest.map(({ colour }) => colour)]}
            locations={[first.location, second.location, ...rest.map(({ location }) => location)]}
            style={[styles.air, { transform: [{ scaleX: width / STRIP_WIDTH + 1 }] }]}
        />
        <Landmarks width={width} />
        <Mountain width={width} />
    </View>
);

export const SectionScenery = memo(Scenery);

const styles = StyleSheet.create({
    scenery: { position: 'absolute', inset: 0, alignItems: 'center', overflow: 'hidden' },
    air: { position: 'absolute', top: AIR_TOP, bottom: 0, width: STRIP_WIDTH },
});
