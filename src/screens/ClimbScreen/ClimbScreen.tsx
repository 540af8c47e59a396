import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StorageProblem } from '@src/components/layout/StorageProblem';
import { Sky } from '@src/components/scenery/Sky';
import { arrivalOnShow, waitingStories } from '@src/core/news/stories';
import { isRunning, phaseOf } from '@src/core/timer/readout';
import { useEntitlement, useSettings } from '@src/hooks/useApp';
import { useIsWatched, useTimer } from '@src/hooks/useTimer';
import { useScreenAwake } from '@src/platform/device/keepAwake';
import { centredColumn, corner, space } from '@src/theme/metrics';
import { vistaAt } from '@src/theme/vista';

import { Controls } from './components/Controls';
import { Readings } from './components/Readings';
import { useSceneryMeters } from './ground';
import { useClimbSizes } from './hooks/useClimbSizes';
import { ArrivalCard } from './news/ArrivalCard';
import { NEWS_WIDTH } from './news/NewsCard';
import { PassingNews } from './news/PassingNews';
import { ClimbScene, LEAST_SCENE_HEIGHT } from './scene/ClimbScene';

/**
 * Three bands: sky, scene and ground. Text sits only on the first and last, which are dark at every
 * height, and news only over the scene, so it covers no control.
 */
export const ClimbScreen = () => {
    const isFocused = useIsFocused();
    const isWatched = useIsWatched();
    const { top, left, right } = useSafeAreaInsets();
    const { gap, room, isSideBySide } = useClimbSizes();
    const phase = useTimer(({ timer }) => phaseOf(timer));
    const isTicking = useTimer(({ timer }) => isRunning(timer));
    const shouldKeepAwake = useSettings((state) => state.shouldKeepAwake);
    const isPremium = useEntitlement((state) => state.isPremium);
    const arrival = useTimer(({ timer }) => arrivalOnShow(timer.news));
    const hasStory = useTimer(({ timer }) => waitingStories(timer.news, isPremium).length > 0);

    useScreenAwake(isTicking && isWatched && shouldKeepAwake);

    const sceneryMeters = useSceneryMeters();
    const { tints } = vistaAt(sceneryMeters);
    const needsRoom = !isSideBySide && (arrival !== null || (hasStory && room !== 'roomy'));
    const isFlat = needsRoom || room === 'cramped';
    const screen = { backgroundColor: tints.sky, paddingLeft: left, paddingRight: right };

    return (
        <View style={[styles.screen, screen, isSideBySide && styles.row]}>
            {isFocused && <StatusBar style="light" />}
            <View
                style={[
                    isSideBySide ? styles.screen : isFlat ? styles.flatSky : styles.sky,
                    { paddingTop: top },
                ]}
            >
                {!isSideBySide && <Sky meters={sceneryMeters} />}
                <Readings phase={phase} isFlat={isFlat} />
            </View>
            <View style={isSideBySide ? [styles.panel, { marginTop: top + space.s }] : styles.land}>
                <View style={[styles.scene, needsRoom && styles.sceneWithNews]}>
                    <View style={styles.fromTheGround}>
                        <View style={styles.leftOver}>
                            <ClimbScene />
                        </View>
                        <View style={arrival ? styles.aboveScene : styles.overScene}>
                            <View style={styles.news}>
                                <StorageProblem />
                                {arrival ? <ArrivalCard arrival={arrival} /> : <PassingNews />}
                            </View>
                        </View>
                    </View>
                </View>
                <View style={{ backgroundColor: tints.ground, paddingBottom: gap + space.xs }}>
                    <Controls phase={phase} />
                </View>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1 },
    row: { flexDirection: 'row' },
    sky: { flexGrow: 1, flexShrink: 1 },
    flatSky: { flexShrink: 1 },
    // The overlaps hide the seams where two bands meet between two pixels.
    land: { flexGrow: 4, marginTop: -1 },
    panel: { flex: 1, margin: space.s, borderRadius: corner.card, overflow: 'hidden' },
    scene: { flexGrow: 1, minHeight: LEAST_SCENE_HEIGHT, marginBottom: -1 },
    sceneWithNews: { minHeight: 168 },
    fromTheGround: { position: 'absolute', inset: 0, flexDirection: 'column-reverse' },
    leftOver: { flexGrow: 1 },
    // The arrival stays, so the trail moves out from under it. Passing news moves nothing.
    aboveScene: { flexShrink: 1 },
    overScene: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
    news: {
        ...centredColumn,
        flexShrink: 1,
        maxWidth: NEWS_WIDTH,
        gap: space.xs,
        paddingHorizontal: space.m,
        paddingVertical: space.s,
    },
});
