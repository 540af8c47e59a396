import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';

import { Card } from '@src/components/ui/Card';
import { GlyphButton } from '@src/components/ui/GlyphButton';
import type { Milestone } from '@src/core/catalogue/milestones';
import { formatDistance } from '@src/core/guide/heightText';
import { space } from '@src/theme/metrics';

import { useDaysReached } from '../hooks/useDaysReached';
import { LandmarkSummary } from './LandmarkSummary';

interface MilestoneNoteProps {
    milestone: Milestone;
    altitudeM: number;
    onDismiss: () => void;
}

/** Opens under the cross-section at a tap on a milestone's sign. */
export const MilestoneNote = ({ milestone, altitudeM, onDismiss }: MilestoneNoteProps) => {
    const { t } = useTranslation();
    const { id, heightM } = milestone;
    const toGoM = Math.max(0, heightM - altitudeM);
    const days = useDaysReached([heightM]);

    // Browsers read the role instead; there this call does nothing.
    const spoken =
        toGoM > 0
            ? t('guide.toGo', { distance: formatDistance(toGoM) })
            : t(`milestones.${id}.message`);
    useEffect(() => AccessibilityInfo.announceForAccessibility(spoken), [spoken]);

    return (
        <Card testID="milestone-note" role="status" style={styles.note}>
            <ScrollView tabIndex={0} contentContainerStyle={styles.words}>
                <LandmarkSummary
                    landmark={{ type: 'milestone', ...milestone }}
                    toGoM={toGoM}
                    reachedOn={days.data?.get(heightM)}
                />
            </ScrollView>
            <GlyphButton
                glyph="close"
                ink="muted"
                label={t('ui.dismiss')}
                testID="dismiss-milestone-note"
                onPress={onDismiss}
            />
        </Card>
    );
};

const styles = StyleSheet.create({
    note: { maxHeight: '65%', flexDirection: 'row', gap: 0, marginTop: space.s, padding: 0 },
    words: { paddingVertical: space.m, paddingLeft: space.m },
});
