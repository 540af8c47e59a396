import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StorageProblem } from '@src/components/layout/StorageProblem';
import { Sky } from '@src/components/scenery/Sky';
import { SubjectChip } from '@src/components/subjects/SubjectChip';
import { Notice } from '@src/components/ui/Notice';
import { isRunning, phaseOf } from '@src/core/timer/readout';
import { useAlerts } from '@src/hooks/useAlerts';
import { useSettings } from '@src/hooks/useApp';
import { useIsWatched, useTimer } from '@src/hooks/useTimer';
import { useScreenAwake } from '@src/platform/device/keepAwake';
import { centredColumn, space } from '@src/theme/metrics';
import { vistaAt } from '@src/theme/vista';

import { AlertsLink } from './components/AlertsLink';
import { AltitudeHeader } from './components/AltitudeHeader';
import { AwayNotice } from './components/AwayNotice';
import { Controls } from './components/Controls';
import { Dial } from './components/Dial';
import { EncounterCard } from './components/EncounterCard';
import { MilestoneBanner } from './components/MilestoneBanner';
import { NextMilestoneLine } from './components/NextMilestoneLine';
import { NoticeSlot } from './components/NoticeSlot';
import { TodayLine } from './components/TodayLine';
import { useSceneryMeters } from './ground';
import { useClimbSizes } from './hooks/useClimbSizes';
import { ClimbScene } from './scene/ClimbScene';

/**
 * Three bands: sky, scenery and ground. Text sits only on the first and last, which are dark at
 * every height, and notices only in the middle one, so they cover no control.
 */
export const ClimbScreen = () => {
    const { t } = useTranslation();
    const isFocused = useIsFocused();
    const isWatched = useIsWatched();
    const { top } = useSafeAreaInsets();
    const { gap } = useClimbSizes();
    const phase = useTimer(({ timer }) => phaseOf(timer));
    const isTicking = useTimer(({ timer }) => isRunning(timer));
    const shouldKeepAwake = useSettings((state) => state.shouldKeepAwake);
    const { standing: alerts, ask } = useAlerts();
    const [hasAskedForHelp, setHasAskedForHelp] = useState(false);

    useScreenAwake(isTicking && isWatched && shouldKeepAwake);

    const sceneryMeters = useSceneryMeters();
    const { tints } = vistaAt(sceneryMeters);

    return (
        <View style={[styles.screen, { backgroundColor: tints.ground, paddingBottom: gap + 4 }]}>
            {isFocused && <StatusBar style="light" />}
            <View style={[styles.sky, { paddingTop: top, backgroundColor: tints.sky }]}>
                <Sky meters={sceneryMeters} />
                <ScrollView
                    alwaysBounceVertical={false}
                    contentContainerStyle={[styles.readings, { paddingTop: gap + space.xs }]}
                >
                    <AltitudeHeader />
                    <NextMilestoneLine />
                    <View style={[styles.timer, { paddingTop: gap }]}>
                        <Dial phase={phase} />
                        <SubjectChip />
                        <TodayLine />
                        {(alerts === 'askable' || alerts === 'blocked') && (
                            <AlertsLink onPress={ask} />
                        )}
                        {alerts === 'blockedInBrowser' && (
                            <AlertsLink onPress={() => setHasAskedForHelp(true)} />
                        )}
                    </View>
                </ScrollView>
            </View>
            <View style={styles.scenery}>
                <ClimbScene />
                <NoticeSlot>
                    <StorageProblem />
                    {hasAskedForHelp && alerts === 'blockedInBrowser' && (
                        <Notice
                            testID="alerts-help"
                            glyph="notifications-off-outline"
                            message={t('permission.blockedInBrowser')}
                            onDismiss={() => setHasAskedForHelp(false)}
                        />
                    )}
                    <AwayNotice />
                    <MilestoneBanner />
                    <EncounterCard />
                </NoticeSlot>
            </View>
            <Controls phase={phase} />
        </View>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1 },
    sky: { flexGrow: 1, flexShrink: 1 },
    readings: { ...centredColumn, flexGrow: 1 },
    timer: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.l },
    // The overlap hides a seam where the bands meet between two pixels.
    scenery: { flexGrow: 3, minHeight: 48, marginTop: -1, justifyContent: 'flex-end' },
});
