import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@src/components/ui/ThemedText';
import type { TimerPhase } from '@src/core/timer/readout';
import { useSettings } from '@src/hooks/useApp';
import { useTimer } from '@src/hooks/useTimer';
import { formatTime } from '@src/i18n/dates';
import { corner, space } from '@src/theme/metrics';
import { skyPalette } from '@src/theme/palette';

import { useClimbSizes } from '../hooks/useClimbSizes';
import { Countdown } from './Countdown';
import { ProgressArc } from './ProgressArc';

export const Dial = ({ phase }: { phase: TimerPhase }) => {
    const { t } = useTranslation();
    const { dial } = useClimbSizes();
    const restMinutes = useSettings((state) => state.restMinutes);
    const endTime = useTimer(({ timer }) => timer.run?.phaseEndsAt ?? null);
    const colour = skyPalette.phase[phase];

    return (
        <View style={[styles.dial, { width: dial, minHeight: dial * 0.8 }]}>
            <ProgressArc size={dial} colour={colour} />
            <View style={[styles.crown, { height: dial * 0.325 }]}>
                <View style={[styles.pill, { backgroundColor: colour }]}>
                    <ThemedText
                        testID="phase"
                        kind="label"
                        ink="onAccent"
                        maxFontSizeMultiplier={1.2}
                        style={[styles.phase, { fontSize: Math.max(11, Math.round(dial / 21)) }]}
                    >
                        {t(`climb.phase.${phase}`)}
                    </ThemedText>
                </View>
            </View>
            <Countdown width={dial} />
            <ThemedText
                testID="phase-detail"
                kind="note"
                ink="onSky"
                maxFontSizeMultiplier={1.4}
                isCentred
                style={[styles.detail, { maxWidth: dial * 0.76 }]}
            >
                {t(`climb.detail.${phase}`, {
                    minutes: restMinutes,
                    time: endTime === null ? '' : formatTime(endTime),
                })}
            </ThemedText>
        </View>
    );
};

const styles = StyleSheet.create({
    dial: { alignSelf: 'center', alignItems: 'center', marginBottom: 6 },
    crown: { justifyContent: 'flex-end' },
    pill: { paddingHorizontal: space.m, paddingVertical: 3, borderRadius: corner.pill },
    phase: { fontWeight: '700', letterSpacing: 1, textTransform: 'uppercase' },
    // Two lines in every phase, so that the screen holds still when the phase changes.
    detail: { minHeight: 38 },
});
