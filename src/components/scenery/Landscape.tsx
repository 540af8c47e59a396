import { LinearGradient } from 'expo-linear-gradient';
import { memo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { blend } from '@src/theme/blend';
import { vistaAt } from '@src/theme/vista';

import { CloudSea } from './CloudSea';
import { Earth } from './Earth';
import { Foothills } from './Foothills';
import { STRIP, STRIP_VIEW_BOX } from './outlines';
import { Range } from './Range';
import { Aurora, Galaxy, Moon, Sun, Wisps } from './skySights';
import { Stars } from './Stars';
import { Wash } from './Wash';

const LandscapeLayers = ({ meters, children }: PropsWithChildren<{ meters: number }>) => {
    const vista = vistaAt(meters);
    const { tints, amounts } = vista;
    // The glow starts slowly, so that no edge shows where it meets the sky above.
    const glow = (share: number) => blend(tints.sky, tints.horizon, share);
    return (
        <View aria-hidden style={styles.layer}>
            <LinearGradient
                colors={[glow(0), glow(0.05), glow(0.18), glow(0.42), glow(0.78), glow(1)]}
                locations={[0, 0.08, 0.18, 0.31, 0.47, 0.62]}
                style={StyleSheet.absoluteFill}
            />
            <Svg
                width="100%"
                height="100%"
                viewBox={STRIP_VIEW_BOX}
                preserveAspectRatio="xMidYMax slice"
                style={StyleSheet.absoluteFill}
            >
                {amounts.earth > 0 && <Stars opacity={amounts.earth * amounts.stars} />}
                {amounts.galaxy > 0 && <Galaxy {...vista} />}
                {amounts.stars > 0 && <Moon {...vista} />}
                {amounts.aurora > 0 && <Aurora {...vista} />}
                {amounts.sun > 0 && <Sun {...vista} />}
                {amounts.wisps > 0 && <Wisps {...vista} />}
                {amounts.mountains > 0 && (
                    <>
                        <Range {...vista} />
                        <Wash colour={tints.horizon} from={95} to={195} opacity={0.85} />
                    </>
                )}
                {amounts.earth > 0 && <Earth {...vista} />}
                {amounts.clouds > 0 && <CloudSea {...vista} />}
                {amounts.mountains > 0 && <Foothills {...vista} />}
                <Wash
                    colour={tints.ground}
                    from={STRIP.height - 8 - amounts.earth * 30}
                    to={STRIP.height - 2}
                />
                {children}
            </Svg>
        </View>
    );
};

/**
 * The view from a height, filling its parent: from the `sky` tint at the top edge to the `ground`
 * tint at the bottom. Children are SVG, drawn in the strip's coordinates.
 */
export const Landscape = memo(LandscapeLayers);

const styles = StyleSheet.create({
    layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
