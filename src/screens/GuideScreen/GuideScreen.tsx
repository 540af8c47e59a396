import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type ParamListBase, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdBanner } from '@src/components/ads/AdBanner';
import { ReadProblem } from '@src/components/layout/ReadProblem';
import { ScreenFrame } from '@src/components/layout/ScreenFrame';
import { ChoicePills } from '@src/components/ui/ChoicePills';
import { KINDS } from '@src/core/catalogue/kinds';
import type { Milestone } from '@src/core/catalogue/milestones';
import { GUIDE_FILTERS, passesFilter } from '@src/core/guide/layout';
import { altitudeOf } from '@src/core/timer/readout';
import { historyQueries } from '@src/data/history/historyQueries';
import { useApp } from '@src/hooks/useApp';
import { useHistory } from '@src/hooks/useHistory';
import { useAltitude } from '@src/hooks/useTimer';
import { space } from '@src/theme/metrics';

import { CrossSection, type Sight } from './components/CrossSection';
import { MilestoneNote } from './components/MilestoneNote';
import { Standing } from './components/Standing';

export const GuideScreen = () => {
    const { t } = useTranslation();
    const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
    const { engine } = useApp();
    const altitudeM = useAltitude();
    const finds = useHistory(historyQueries.finds());
    const [sight, setSight] = useState<Sight>({ filter: 'all', nearM: altitudeM });
    const [milestone, setMilestone] = useState<Milestone>();

    // The tab opens at the user's height, while coming back from a kind keeps the place.
    useEffect(
        () =>
            navigation.addListener('tabPress', () => {
                const nearM = altitudeOf(engine.view.getState().timer);
                setSight(({ filter }) => ({ filter, nearM }));
            }),
        [navigation, engine],
    );

    const countOf = (kindId: string) => finds.data?.get(kindId)?.count ?? 0;
    const shown = KINDS.filter((kind) => passesFilter(kind, sight.filter));
    const found = shown.filter(({ id }) => countOf(id) > 0).length;

    return (
        <ScreenFrame
            title={t('guide.tab')}
            isScrolling={false}
            action={
                <Standing
                    progress={
                        finds.data ? t('guide.progress', { found, total: shown.length }) : ' '
                    }
                    altitudeM={altitudeM}
                    onPress={() => setSight({ filter: 'all', nearM: altitudeM })}
                />
            }
        >
            <View style={styles.body}>
                <View style={styles.filters}>
                    <ChoicePills
                        label={t('guide.filter')}
                        isLabelHidden
                        testIDPrefix="filter"
                        choices={GUIDE_FILTERS}
                        chosen={sight.filter}
                        nameOf={(filter) => t(`guide.filters.${filter}`)}
                        onChoose={(filter) => setSight({ filter, nearM: altitudeM })}
                    />
                    <ReadProblem query={finds} />
                </View>
                <CrossSection
                    sight={sight}
                    altitudeM={altitudeM}
                    countOf={countOf}
                    onChooseMilestone={setMilestone}
                />
                {milestone && (
                    <View style={styles.note}>
                        <MilestoneNote
                            key={milestone.id}
                            milestone={milestone}
                            altitudeM={altitudeM}
                            onDismiss={() => setMilestone(undefined)}
                        />
                    </View>
                )}
                <AdBanner />
            </View>
        </ScreenFrame>
    );
};

const styles = StyleSheet.create({
    body: { flex: 1, marginTop: -space.xs },
    filters: { gap: space.s, paddingBottom: space.m },
    note: { paddingVertical: space.s },
});
