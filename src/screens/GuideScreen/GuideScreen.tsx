import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type ParamListBase, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdBanner } from '@src/components/ads/AdBanner';
import { ReadProblem } from '@src/components/layout/ReadProblem';
import { ScreenFrame } from '@src/components/layout/ScreenFrame';
import { type Kind, KINDS } from '@src/core/catalogue/kinds';
import type { Milestone } from '@src/core/catalogue/milestones';
import { passesFilter } from '@src/core/guide/listing';
import { altitudeOf } from '@src/core/timer/readout';
import { historyQueries } from '@src/data/history/historyQueries';
import { useApp, useNews } from '@src/hooks/useApp';
import { useHistory } from '@src/hooks/useHistory';
import { useAltitude } from '@src/hooks/useTimer';
import { corner, space } from '@src/theme/metrics';

import { FilterRow } from './components/FilterRow';
import { MilestoneNote } from './components/MilestoneNote';
import { Standing } from './components/Standing';
import { type GuideView, ViewTabs } from './components/ViewTabs';
import { useGuideRoom } from './hooks/useGuideRoom';
import { KindList } from './lists/KindList';
import { MilestoneList } from './lists/MilestoneList';
import { CrossSection, type Sight } from './section/CrossSection';

export const GuideScreen = () => {
    const { t } = useTranslation();
    const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
    const { engine } = useApp();
    const altitudeM = useAltitude();
    const finds = useHistory(historyQueries.finds());
    const unopenedIds = useNews((news) => news.unopenedKindIds);
    const room = useGuideRoom();
    const [view, setView] = useState<GuideView>('section');
    const [sight, setSight] = useState<Sight>({ filter: 'all', nearM: altitudeM });
    const [milestone, setMilestone] = useState<Milestone>();

    // The tab opens at the user's height, while coming back from a kind keeps the place.
    useEffect(
        () =>
            navigation.addListener('tabPress', () => {
                const nearM = altitudeOf(engine.view.getState().timer);
                setView('section');
                setSight(({ filter }) => ({ filter, nearM }));
            }),
        [navigation, engine],
    );

    const sightingOf = (kind: Kind) => {
        const count = finds.data?.get(kind.id)?.count ?? 0;
        return { count, isUnopened: count > 0 && unopenedIds.includes(kind.id) };
    };
    const shown = KINDS.filter((kind) => passesFilter(kind, sight.filter)).map(sightingOf);
    const found = shown.filter(({ count }) => count > 0).length;
    // A wide window always shows the cross-section, with one of the lists beside it.
    const shownView = room.isWide && view === 'section' ? 'kinds' : view;

    const tabs = (
        <ViewTabs
            views={room.isWide ? ['kinds', 'milestones'] : ['section', 'kinds', 'milestones']}
            chosen={shownView}
            unopenedCount={shown.filter(({ isUnopened }) => isUnopened).length}
            onChoose={setView}
        />
    );
    const filters = (
        <View style={styles.filters}>
            <FilterRow
                chosen={sight.filter}
                onChoose={(filter) => setSight({ filter, nearM: altitudeM })}
            />
            <ReadProblem query={finds} />
        </View>
    );
    const section = (
        <>
            <View style={[styles.window, room.isWide ? styles.framed : styles.toTheEdges]}>
                <CrossSection
                    {...room.section}
                    sight={sight}
                    altitudeM={altitudeM}
                    sightingOf={sightingOf}
                    onChooseMilestone={setMilestone}
                />
            </View>
            {milestone && (
                <MilestoneNote
                    key={milestone.id}
                    milestone={milestone}
                    altitudeM={altitudeM}
                    onDismiss={() => setMilestone(undefined)}
                />
            )}
        </>
    );

    return (
        <ScreenFrame
            title={t('guide.tab')}
            isScrolling={false}
            isWide={room.isWide}
            action={
                <Standing
                    progress={
                        finds.data ? t('guide.progress', { found, total: shown.length }) : ' '
                    }
                    altitudeM={altitudeM}
                    onPress={() => {
                        if (!room.isWide) setView('section');
                        setSight({ filter: 'all', nearM: altitudeM });
                    }}
                />
            }
        >
            <View style={styles.panes}>
                {room.isWide && (
                    <View style={[styles.sidePane, { width: room.section.width }]}>
                        {filters}
                        {section}
                    </View>
                )}
                <View style={styles.pane}>
                    {tabs}
                    {!room.isWide && shownView !== 'milestones' && filters}
                    <View style={styles.pane}>
                        {shownView === 'section' && section}
                        {shownView === 'kinds' && finds.data && (
                            <KindList
                                key={sight.filter}
                                filter={sight.filter}
                                sightingOf={sightingOf}
                            />
                        )}
                        {shownView === 'milestones' && <MilestoneList altitudeM={altitudeM} />}
                    </View>
                    <AdBanner />
                </View>
            </View>
        </ScreenFrame>
    );
};

const styles = StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row', gap: space.xl, marginTop: -space.m },
    pane: { flex: 1 },
    sidePane: { paddingBottom: space.s },
    filters: { gap: space.s, paddingVertical: space.s },
    window: { flex: 1, overflow: 'hidden' },
    framed: { borderRadius: corner.card },
    toTheEdges: { marginHorizontal: -space.l },
});
