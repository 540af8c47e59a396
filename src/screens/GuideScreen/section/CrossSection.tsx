import { useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';

import type { Kind } from '@src/core/catalogue/kinds';
import type { Milestone } from '@src/core/catalogue/milestones';
import { layOutSection, middleOf } from '@src/core/guide/layout';
import { type GuideFilter, passesFilter } from '@src/core/guide/listing';
import { SECTION_HEIGHT, yOfHeight } from '@src/core/guide/scale';
import { sectionTints } from '@src/theme/guideTints';
import { corner } from '@src/theme/metrics';

import type { Sighting } from '../hooks/useKindEntry';
import { SectionScenery } from '../scenery/SectionScenery';
import { Starfield } from '../scenery/Starfield';
import { Axis } from './Axis';
import { ChartText, LetterScale } from './ChartText';
import { KindTile } from './KindTile';
import { MilestoneSign } from './MilestoneSign';

/** Each new one scrolls: to `nearM`, or with a filter to the kinds that it leaves. */
export interface Sight {
    filter: GuideFilter;
    nearM: number;
}

interface CrossSectionProps {
    width: number;
    viewHeight: number;
    fontScale: number;
    sight: Sight;
    altitudeM: number;
    sightingOf: (kind: Kind) => Sighting;
    onChooseMilestone: (milestone: Milestone) => void;
}

export const CrossSection = ({
    width,
    viewHeight,
    fontScale,
    sight,
    altitudeM,
    sightingOf,
    onChooseMilestone,
}: CrossSectionProps) => {
    const { t } = useTranslation();
    const layout = useMemo(() => layOutSection(width, fontScale), [width, fontScale]);
    const kinds = layout.kinds.filter(({ kind }) => passesFilter(kind, sight.filter));

    const median = sight.filter === 'all' ? undefined : kinds[Math.floor(kinds.length / 2)];
    const centre = median ? middleOf(median.box) : yOfHeight(sight.nearM);
    const y = Math.max(0, centre - viewHeight / 2);
    const scroller = useRef<ScrollViewInstance>(null);
    const scrollToSight = () => scroller.current?.scrollTo({ y, animated: false });
    useLayoutEffect(() => scroller.current?.scrollTo({ y, animated: false }), [sight, y]);

    return (
        <LetterScale value={layout.letterScale}>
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
                        <ChartText mostScale={1.2} style={styles.zoneName}>
                            {t(`guide.zones.${zoneId}`)}
                        </ChartText>
                    </View>
                ))}
                {kinds.map(({ kind, box }) => (
                    <KindTile key={kind.id} kind={kind} box={box} {...sightingOf(kind)} />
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
        </LetterScale>
    );
};

const styles = StyleSheet.create({
    section: { height: SECTION_HEIGHT, overflow: 'hidden' },
    zone: { position: 'absolute', alignItems: 'flex-end', justifyContent: 'center' },
    zoneName: {
        paddingHorizontal: 6,
        paddingVertical: 2,
        borderRadius: corner.pill,
        overflow: 'hidden',
        backgroundColor: sectionTints.plate,
    },
});
