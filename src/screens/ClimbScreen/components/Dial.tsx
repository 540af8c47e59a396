import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextStyle, View } from 'react-native';

import { ThemedText } from '@src/components/ui/ThemedText';
import type { TimerPhase } from '@src/core/timer/readout';
import { useSettings } from '@src/hooks/useApp';
import { useTimer } from '@src/hooks/useTimer';
import { formatTime } from '@src/i18n/dates';
import { corner, space } from '@src/theme/metrics';
import { skyPalette } from '@src/theme/palette';

import { useClimbSizes } from '../hooks/useClimbSizes';
import { Countdown } from './Countdown';
import { ProgressArc, ProgressBar } from './Progress';

const FLAT_WIDTH = 280;

const PhasePill = ({ phase, fontSize }: { phase: TimerPhase; fontSize: number }) => (
    <View style={[styles.pill, { backgroundColor: skyPalette.phase[phase] }]}>
        <ThemedText
            testID="phase"
            kind="label"
            ink="onAccent"
            maxFontSizeMultiplier={1.2}
            style={[styles.phase, { fontSize }]}
        >
            {useTranslation().t(`climb.phase.${phase}`)}
        </ThemedText>
    </View>
);

const PhaseDetail = ({ phase, style }: { phase: TimerPhase; style: TextStyle }) => {
    const { t } = useTranslation();
    const minutes = useSettings((state) => state.restMinutes);
    const endTime = useTimer(({ timer }) => timer.run?.phaseEndsAt ?? null);
    const time = endTime === null ? '' : formatTime(endTime);
    return (
        <ThemedText
            testID="phase-detail"
            kind="note"
            ink="onSky"
            maxFontSizeMultiplier={1.2}
            style={style}
        >
            {t(`climb.detail.${phase}`, { minutes, time })}
        </ThemedText>
    );
};

export const Dial = ({ phase }: { phase: TimerPhase }) => {
    const { dial } = useClimbSizes();
    return (
        <View style={[styles.dial, { width: dial, minHeight: dial * 0.8 }]}>
            <ProgressArc size={dial} colour={skyPalette.phase[phase]} />
            <View style={[styles.crown, { height: dial * 0.325 }]}>
                <PhasePill phase={phase} fontSize={Math.max(11, Math.round(dial / 21))} />
            </View>
            <Countdown fontSize={Math.round(dial * 0.245)} />
            <PhaseDetail phase={phase} style={{ ...styles.detail, maxWidth: dial * 0.8 }} />
        </View>
    );
};

/** The same readings in a strip, to make room for news or for large text. */
export const FlatDial = ({ phase }: { phase: TimerPhase }) => (
    <View style={styles.flat}>
        <View style={styles.flatRow}>
            <View style={styles.flatWords}>
                <PhasePill phase={phase} fontSize={11} />
                <PhaseDetail phase={phase} style={styles.flatDetail} />
            </View>
            <Countdown fontSize={44} />
        </View>
        <ProgressBar width={FLAT_WIDTH} colour={skyPalette.phase[phase]} />
    </View>
);

const styles = StyleSheet.create({
    dial: { alignSelf: 'center', alignItems: 'center' },
    crown: { justifyContent: 'flex-end' },
    pill: { paddingHorizontal: space.m, paddingVertical: 3, borderRadius: corner.pill },
    phase: { fontWeight: '700', letterSpacing: 1, textTransform: 'uppercase' },
    // Two lines in every phase, so that the screen holds still when the phase changes.
    detail: { minHeight: 38, textAlign: 'center' },
    flat: { alignSelf: 'center', width: FLAT_WIDTH, gap: space.xs, paddingTop: space.xs },
    flatRow: { flexDirection: 'row', alignItems: 'center' },
    flatWords: { flex: 1, alignItems: 'flex-start', gap: 2 },
    flatDetail: { fontSize: 13, lineHeight: 16 },
});
