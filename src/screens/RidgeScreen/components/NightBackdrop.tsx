import { LinearGradient } from 'expo-linear-gradient';
import { memo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import {
    firs,
    hillside,
    type Point,
    STRIP,
    STRIP_VIEW_BOX,
} from '@src/components/scenery/outlines';
import { Stars } from '@src/components/scenery/Stars';
import { nightTints } from '@src/theme/nightTints';

const { backdrops } = nightTints;

/** How far down the snow cap reaches. Text starts below it. */
export const SUMMIT_HEIGHT = 72;
export const FOREST_HEIGHT = 36;

const FOOT = STRIP.height + 2;
const SUMMIT: Point = [0, 22];

/** A shape that starts at the summit and follows pairs of x and y. */
const fromSummit = (...lines: string[]): string => `M${SUMMIT.join(' ')}L${lines.join(' ')}Z`;

const WEST_EDGE = '-17 37 -27 39 -52 63';
const EAST_EDGE = '13 32 22 45 34 48 50 64';
const MOUNTAIN = {
    litFace: fromSummit(
        WEST_EDGE,
        `-74 70 -112 104 -134 108 -190 160 -222 168 -300 ${FOOT} 60 ${FOOT}`,
    ),
    shadedFace: fromSummit(
        EAST_EDGE,
        `84 90 104 88 150 134 182 146 236 200 300 ${FOOT} 0 ${FOOT} 12 190 -8 140 9 96 -5 58`,
    ),
    snow: fromSummit(
        WEST_EDGE,
        '-33 56 -28 68 -14 54 -5 66 8 55 21 67 28 57 50 64 34 48 22 45 13 32',
    ),
    snowShade: fromSummit(EAST_EDGE, '28 57 21 67 8 55 -5 66 -5 58'),
};
const FAR_RANGE = hillside({ level: 150, swell: 22, seed: 4 }, 14);
const SHOULDER = hillside({ level: 208, swell: 20, seed: 1 }, 8);
const FOOTHILL = hillside({ level: 40, swell: 24, seed: 8 }, 5);
const FOREST_CREST = { level: STRIP.height - 9, swell: 4, seed: 2 };
const FOREST = [hillside(FOREST_CREST, 0), firs(FOREST_CREST, 12, 24, 1)];

const Strip = ({ children }: PropsWithChildren) => (
    <Svg
        width="100%"
        height={STRIP.height}
        viewBox={STRIP_VIEW_BOX}
        preserveAspectRatio="xMidYMin slice"
        style={styles.strip}
    >
        {children}
    </Svg>
);

const NightLayers = () => (
    <View aria-hidden style={styles.night}>
        <LinearGradient
            colors={[backdrops.zenith, backdrops.horizon]}
            locations={[0, 0.6]}
            style={styles.sky}
        />
        <View style={styles.stars}>
            <Strip>
                <Stars opacity={0.9} />
                <Circle cx={116} cy={32} r={9} fill={nightTints.litLamp} />
            </Strip>
        </View>
        <View style={styles.peak}>
            <Strip>
                <Path d={FAR_RANGE} fill={backdrops.farRange} />
                <Path d={MOUNTAIN.litFace} fill={backdrops.litFace} />
                <Path d={MOUNTAIN.shadedFace} fill={backdrops.shadedFace} />
                <Path d={MOUNTAIN.snow} fill={nightTints.snow} />
                <Path d={MOUNTAIN.snowShade} fill={backdrops.shadedFace} fillOpacity={0.45} />
                <Path d={SHOULDER} fill={backdrops.shoulder} />
            </Strip>
        </View>
        <View style={styles.foothill}>
            <Strip>
                <Path d={FOOTHILL} fill={backdrops.foothill} />
            </Strip>
            <View style={styles.lowland} />
        </View>
        <View style={styles.forest}>
            <Strip>
                {FOREST.map((outline) => (
                    <Path key={outline} d={outline} fill={backdrops.forest} />
                ))}
            </Strip>
        </View>
    </View>
);

/** A mountain at night, filling a parent of any height: the slopes below the peak stretch. */
export const NightBackdrop = memo(NightLayers);

const band = { position: 'absolute', left: 0, right: 0 } as const;

const styles = StyleSheet.create({
    night: { ...band, top: 0, bottom: 0, overflow: 'hidden', backgroundColor: backdrops.shoulder },
    sky: { ...band, top: 0, height: 190 },
    // No star sits behind a name.
    stars: { ...band, top: 0, height: SUMMIT_HEIGHT, overflow: 'hidden' },
    strip: { flexShrink: 0 },
    peak: { ...band, top: 0 },
    foothill: { ...band, top: '70%', bottom: 0 },
    lowland: { flexGrow: 1, marginTop: -1, backgroundColor: backdrops.foothill },
    forest: { ...band, bottom: 0 },
});
