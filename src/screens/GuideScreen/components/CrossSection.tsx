import { useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
    Platform,
    ScrollView,
    StyleSheet,
    useWindowDimensions,
    View,
    type ScrollViewInstance,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Milestone } from '@src/core/catalogue/milestones';
import { type GuideFilter, layOutSection, middleOf, passesFilter } from '@src/core/guide/layout';
import { SECTION_HEIGHT, yOfHeight } from '@src/core/guide/scale';
import { sectionTints } from '@src/theme/guideTints';
import { centredColumn, corner, space } from '@src/theme/metrics';

import { SectionScenery } from '../scenery/SectionScenery';
import { Starfield } from '../scenery/Starfield';
import { Axis } from './Axis';
import { ChartText } from './ChartText';
import { KindTile } from './KindTile';
import { MilestoneSign } from './MilestoneSign';

/** Each new one scrolls: to `nearM`, or with a filter to the kinds that it leaves. */
export interface Sight {
    filter: GuideFilter;
    nearM: number;
}

interface CrossSectionProps {
    sight: Sight;
    altitudeM: number;
    countOf: (kindId: string) => number;
    onChooseMilestone: (milestone: Milestone) => void;
}

/** About what the title, filters, advert and tab bar take of the window's height. */
const FRAME_HEIGHT = 240;

export const CrossSection = ({
    sight,
    altitudeM,
    countOf,
    onChooseMilestone,
}: CrossSectionProps) => {
    const { t } = useTranslation();
    const window = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const width = Math.min(window.width - insets.left - insets.right, centredColumn.maxWidth);
    const layout = useMemo(() => layOutSection(width), [width]);
    const kinds = layout.kinds.filter(({ kind }) => passesFilter(kind, sight.filter));

    const median = sight.filter === 'all' ? undefined : kinds[Math.floor(kinds.length / 2)];
    const viewHeight = window.height - insets.top - insets.bottom - FRAME_HEIGHT;
    const centre = median ? middleOf(median.box) : yOfHeight(sight.nearM);
    const y = Math.max(0, centre - viewHeight / 2);
    const scroller = useRef<ScrollViewInstance>(null);
    const scrollToSight = () => scroller.current?.scrollTo({ y, animated: false });
    useLayoutEffect(() => scroller.current?.scrollTo({ y, animated: false }), [sight, y]);

    return (
        <View style={styles.window}>
            <Starfield />
            <ScrollView
                ref={scroller}
                testID="cross-section"
                bounces={false}
                // On a phone there is nothing to scroll until the content has been laid out.
                onContentSizeChange={Platform.OS === 'web' ? undefined : scrollToSight}
                contentContainerStyle={styles.section}
            >
                <SectionScenery width={width} />
                <Axis altitudeM={altitudeM} />
                {layout.zones.map(({ zoneId, box }) => (
                    <View key={zoneId} style={[styles.zone, box]}>
                        <ChartText style={styles.zoneName}>{t(`guide.zones.${zoneId}`)}</ChartText>
                    </View>
                ))}
                {kinds.map(({ kind, box }) => (
                    <KindTile key={kind.id} kind={kind} box={box} count={countOf(kind.id)} />
                ))}
                {layout.milestones.map(({ milestone, box }) => (
                    <MilestoneSign
                        key={milestone.id}
                        milestone={milestone}
                        box={box}
                        isReached={altitudeM >= milestone.heightM}
                        onChoose={onChooseMilestone}
                    />
                ))}
            </ScrollView>
        </View>
    );
};

const styles = StyleSheet.create({
    window: { flex: 1, marginHorizontal: -space.l, overflow: 'hidden' },
    section: { height: SECTION_HEIGHT, overflow: 'hidden' },
    zone: { position: 'absolute', alignItems: 'flex-end', justifyContent: 'center' },
    zoneName: {
        paddingHorizontal: space.s,
        paddingVertical: 3,
        borderRadius: corner.pill,
        overflow: 'hidden',
        fontSize: 10,
        letterSpacing: 0.4,
        textTransform: 'uppercase',
        backgroundColor: sectionTints.plate,
    },
});
