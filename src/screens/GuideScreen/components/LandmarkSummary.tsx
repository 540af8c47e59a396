import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MilestonePicture } from '@src/components/pictures/MilestonePicture';
import { Glyph } from '@src/components/ui/Glyph';
import { ThemedText } from '@src/components/ui/ThemedText';
import type { Day } from '@src/core/calendar';
import type { NamedLandmark } from '@src/core/catalogue/waymarks';
import { formatDistance, formatHeight } from '@src/core/guide/heightText';
import { formatDay } from '@src/i18n/dates';
import { landmarkName } from '@src/i18n/names';
import { space } from '@src/theme/metrics';
import { usePalette } from '@src/theme/PaletteProvider';

interface LandmarkSummaryProps {
    landmark: NamedLandmark;
    /** Zero once it has been reached. */
    toGoM: number;
    reachedOn: Day | undefined;
}

const PICTURE = 56;

/** Its picture and message are the reward, so one still ahead shows only the way to go. */
export const LandmarkSummary = ({ landmark, toGoM, reachedOn }: LandmarkSummaryProps) => {
    const { t } = useTranslation();
    const { text } = usePalette();
    const isReached = toGoM === 0;
    const isMilestone = landmark.type === 'milestone';
    const message = isMilestone
        ? t(`milestones.${landmark.id}.message`)
        : t(`waymarks.${landmark.id}.message`);
    const reached =
        reachedOn === undefined
            ? t('guide.reached')
            : t('guide.reachedOn', { date: formatDay(reachedOn, 'dateWithYear') });

    return (
        <View accessible style={styles.summary}>
            <View style={styles.figure}>
                {isMilestone ? (
                    <MilestonePicture
                        milestoneId={landmark.id}
                        size={PICTURE}
                        isSilhouette={!isReached}
                    />
                ) : (
                    <Glyph
                        name={isReached ? 'flag' : 'flag-outline'}
                        size={18}
                        colour={isReached ? text.accent : text.muted}
                    />
                )}
            </View>
            <View style={styles.words}>
                <ThemedText kind={isMilestone ? 'strong' : 'label'}>
                    {landmarkName(landmark)}
                </ThemedText>
                {isReached && <ThemedText kind="note">{message}</ThemedText>}
                <View style={styles.facts}>
                    <ThemedText kind="label" ink={isReached ? 'accent' : 'muted'}>
                        {formatHeight(landmark.heightM)}
                    </ThemedText>
                    <ThemedText kind="note" ink="muted" style={styles.standing}>
                        {isReached ? reached : t('guide.toGo', { distance: formatDistance(toGoM) })}
                    </ThemedText>
                </View>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', gap: space.m },
    figure: { width: PICTURE, alignItems: 'center' },
    words: { flex: 1, justifyContent: 'center', gap: 2 },
    facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
    standing: { flexShrink: 1 },
});
