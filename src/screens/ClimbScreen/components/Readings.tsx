import { ScrollView, StyleSheet, View } from 'react-native';

import { SubjectChip } from '@src/components/subjects/SubjectChip';
import type { TimerPhase } from '@src/core/timer/readout';
import { centredColumn, space } from '@src/theme/metrics';

import { useClimbSizes } from '../hooks/useClimbSizes';
import { AlertsLink } from './AlertsLink';
import { AltitudeHeader } from './AltitudeHeader';
import { Dial, FlatDial } from './Dial';
import { NextLandmarkLine } from './NextLandmarkLine';
import { TodayLine } from './TodayLine';

/** All that is written on the sky. What matters least comes last, since it may have to scroll. */
export const Readings = ({ phase, isFlat }: { phase: TimerPhase; isFlat: boolean }) => {
    const { gap } = useClimbSizes();
    return (
        <ScrollView
            alwaysBounceVertical={false}
            // The subject picker is a child, and would lose its first tap to the open keyboard.
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.readings, { paddingTop: gap + space.xs }]}
        >
            <AltitudeHeader />
            <NextLandmarkLine />
            <View style={[styles.timer, { paddingTop: isFlat ? gap / 2 : gap }]}>
                {isFlat ? <FlatDial phase={phase} /> : <Dial phase={phase} />}
                <View style={styles.day}>
                    <SubjectChip />
                    <TodayLine />
                </View>
                <AlertsLink />
            </View>
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    readings: { ...centredColumn, flexGrow: 1 },
    timer: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.m },
    day: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'center',
        columnGap: space.m,
        marginTop: space.xs,
    },
});
