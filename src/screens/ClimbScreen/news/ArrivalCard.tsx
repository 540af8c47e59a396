import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AltitudeText } from '@src/components/ui/AltitudeText';
import { PillButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { localDayOf } from '@src/core/calendar';
import { formatAltitude, formatCount } from '@src/core/format';
import type { Gains } from '@src/core/news/news';
import { storiesOf } from '@src/core/news/stories';
import { useApp, useEntitlement } from '@src/hooks/useApp';
import { useToday } from '@src/hooks/useTimer';
import { formatDate, formatTime } from '@src/i18n/dates';
import { useFontScale } from '@src/platform/device/fontScale';
import { corner, space } from '@src/theme/metrics';
import { themedSheet } from '@src/theme/themedSheet';

import { useClimbSizes } from '../hooks/useClimbSizes';
import { ArrivalFinds } from './ArrivalFinds';
import { NEWS_WIDTH, NewsCard } from './NewsCard';
import { SMALL_PICTURE, StoryRow } from './StoryRow';

/** The margins, borders and padding on both sides of the card's content. */
const SIDES = 2 * (2 * space.m + 1);

/** What the last climb brought, with any earlier one's news that was not seen. */
export const ArrivalCard = ({ arrival }: { arrival: Gains }) => {
    const { t } = useTranslation();
    const styles = useSheet();
    const navigation = useNavigation();
    const { closeArrival } = useApp().news;
    const today = useToday();
    const { width: column, isSideBySide } = useClimbSizes();
    const width = Math.min(column - (isSideBySide ? 2 * space.s : 0), NEWS_WIDTH) - SIDES;
    const stories = storiesOf(
        arrival,
        useEntitlement((state) => state.isPremium),
    );

    const { meters, toM, endedAt } = arrival;
    const time = formatTime(endedAt);
    const ending =
        localDayOf(endedAt) === today
            ? t('news.endedToday', { time })
            : t('news.endedEarlier', { day: formatDate(endedAt, 'date'), time });

    // The highest milestone leads, and the finds come before everything lesser.
    const others = stories.filter((story) => story.type !== 'find');
    const lead = others.findLast(({ type }) => type === 'milestone');
    const leadSize = Math.max(SMALL_PICTURE, Math.round((width * 0.36) / useFontScale()));

    return (
        <NewsCard
            testID="arrival"
            closeID="arrival-close"
            meaning="closeArrival"
            onClose={closeArrival}
            heading={
                <ThemedText kind="figure" role="heading" maxFontSizeMultiplier={1.2}>
                    {t('news.gain', { meters: formatCount(meters) })}
                </ThemedText>
            }
        >
            <AltitudeText kind="note" ink="muted" maxFontSizeMultiplier={1.5}>
                {`${formatAltitude(toM - meters)} → ${formatAltitude(toM)} · ${ending}`}
            </AltitudeText>
            {lead && (
                // One that had its banner during the climb is only recalled here.
                <View
                    testID={lead.isSeen ? 'milestone-recap' : 'milestone-banner'}
                    style={styles.lead}
                >
                    <StoryRow story={lead} milestoneSize={leadSize}>
                        <View style={styles.share}>
                            <PillButton
                                testID="share-milestone"
                                label={t('news.share')}
                                glyph="share-outline"
                                appearsByItself
                                onPress={() => navigation.navigate('Share')}
                            />
                        </View>
                    </StoryRow>
                </View>
            )}
            <ArrivalFinds stories={stories} width={width} />
            {others.map((story) => story !== lead && <StoryRow key={story.key} story={story} />)}
        </NewsCard>
    );
};

const useSheet = themedSheet((palette) => ({
    lead: { padding: 10, borderRadius: corner.card, backgroundColor: palette.page },
    share: { alignSelf: 'flex-start', marginTop: space.xs },
}));
