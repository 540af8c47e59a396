import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { phaseProgress } from '@src/core/timer/readout';
import { useTimer } from '@src/hooks/useTimer';
import { skyPalette } from '@src/theme/palette';

const SWEEP_DEGREES = 240;
const DOT = 0.1;
const BAR_LENGTH = 200;
const RADIUS = 47.5;
const STROKE = 4.4;

const pointAt = (degrees: number): string => {
    const angle = ((degrees - SWEEP_DEGREES / 2) * Math.PI) / 180;
    return `${(RADIUS * Math.sin(angle)).toFixed(2)} ${(-RADIUS * Math.cos(angle)).toFixed(2)}`;
};

const arcTo = (degrees: number): string =>
    `M${pointAt(0)}A${RADIUS} ${RADIUS} 0 ${degrees > 180 ? 1 : 0} 1 ${pointAt(degrees)}`;

const stroke = { fill: 'none', strokeWidth: STROKE, strokeLinecap: 'round' } as const;

/** The phase's progress in whole steps, so that most seconds redraw nothing. */
const useSteps = (steps: number): number =>
    useTimer(({ timer }) => Math.max(DOT, Math.round(phaseProgress(timer) * steps)));

const Sweep = ({ colour }: { colour: string }) => (
    <Path d={arcTo(useSteps(SWEEP_DEGREES))} stroke={colour} {...stroke} />
);

export const ProgressArc = ({ size, colour }: { size: number; colour: string }) => (
    <View aria-hidden style={styles.behind}>
        <Svg width={size} height={size * 0.77} viewBox="-50 -50 100 77">
            <Path d={arcTo(SWEEP_DEGREES)} stroke={skyPalette.track} {...stroke} />
            <Sweep colour={colour} />
        </Svg>
    </View>
);

const Fill = ({ colour }: { colour: string }) => (
    <Path d={`M0 0H${useSteps(BAR_LENGTH)}`} stroke={colour} {...stroke} />
);

export const ProgressBar = ({ width, colour }: { width: number; colour: string }) => (
    <View aria-hidden>
        <Svg width={width} height={8} viewBox={`-3 -3 ${BAR_LENGTH + 6} 6`}>
            <Path d={`M0 0H${BAR_LENGTH}`} stroke={skyPalette.track} {...stroke} />
            <Fill colour={colour} />
        </Svg>
    </View>
);

const styles = StyleSheet.create({ behind: { position: 'absolute', top: 0, left: 0 } });
