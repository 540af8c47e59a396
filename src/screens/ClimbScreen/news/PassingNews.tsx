import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KindPicture } from '@src/components/pictures/KindPicture';
import { GlyphButton } from '@src/components/ui/GlyphButton';
import { Tappable } from '@src/components/ui/Tappable';
import { ThemedText } from '@src/components/ui/ThemedText';
import { type FindStory, type Story, waitingStories } from '@src/core/news/stories';
import { useApp, useEntitlement } from '@src/hooks/useApp';
import { useBandText } from '@src/hooks/useBandText';
import { useTimer } from '@src/hooks/useTimer';
import { space } from '@src/theme/metrics';

import { NewBadge } from './NewBadge';
import { NewsCard } from './NewsCard';
import { SMALL_PICTURE, StoryRow } from './StoryRow';

const SECONDS_WITH_MORE_WAITING = 12;

const CARDS = {
    milestone: { testID: 'milestone-banner', seconds: 45 },
    waymark: { testID: 'waymark-card', seconds: 30 },
    kilometre: { testID: 'waymark-card', seconds: 20 },
    gear: { testID: 'gear-card', seconds: 20 },
    find: { testID: 'find-card', seconds: 20 },
} satisfies Record<Story['type'], { testID: string; seconds: number }>;

const Encounter = ({ story, onOpen }: { story: FindStory; onOpen: () => void }) => {
    const { kind, isNew, heightM } = story;
    const { t } = useTranslation();
    const navigation = useNavigation();
    const name = t(`kinds.${kind.id}.name`);
    const band = useBandText(kind, heightM);
    const words = [name, isNew && t('news.isNew'), kind.scientificName, band, t('news.openEntry')];
    const openEntry = () => {
        navigation.navigate('KindDetail', { kindId: kind.id });
        onOpen();
    };

    return (
        <Tappable
            testID="encounter-card"
            label={words.filter(Boolean).join(t('guide.separator'))}
            onPress={openEntry}
            style={styles.encounter}
        >
            <KindPicture kindId={kind.id} size={SMALL_PICTURE} />
            <View style={styles.words}>
                <View style={styles.nameRow}>
                    <ThemedText kind="strong" style={styles.name}>
                        {name}
                    </ThemedText>
                    {isNew && <NewBadge />}
                </View>
                <ThemedText kind="note" ink="muted" style={[styles.small, styles.scientific]}>
                    {kind.scientificName}
                </ThemedText>
                <ThemedText kind="note" ink="muted" style={styles.small}>
                    {band}
                </ThemedText>
            </View>
        </Tappable>
    );
};

const ShareButton = () => {
    const navigation = useNavigation();
    return (
        <GlyphButton
            testID="share-milestone"
            glyph="share-outline"
            ink="accent"
            label={useTranslation().t('news.share')}
            onPress={() => navigation.navigate('Share')}
        />
    );
};

/** The news of the climb under way, one piece at a time. */
export const PassingNews = () => {
    const { markSeen } = useApp().news;
    const isPremium = useEntitlement((state) => state.isPremium);
    const news = useTimer(({ timer }) => timer.news);
    const [story, ...waiting] = waitingStories(news, isPremium);
    if (!story) return null;

    const { testID, seconds } = CARDS[story.type];
    const close = () => markSeen(story.key);
    return (
        <NewsCard
            key={story.key}
            testID={testID}
            closeID={`dismiss-${testID}`}
            meaning={story.key}
            seconds={waiting.length > 0 ? SECONDS_WITH_MORE_WAITING : seconds}
            action={story.type === 'milestone' ? <ShareButton /> : undefined}
            onClose={close}
        >
            {story.type === 'find' ? (
                <Encounter story={story} onOpen={close} />
            ) : (
                <StoryRow story={story} />
            )}
        </NewsCard>
    );
};

const styles = StyleSheet.create({
    encounter: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    words: { flex: 1 },
    nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
    name: { flexShrink: 1 },
    small: { fontSize: 13, lineHeight: 17 },
    scientific: { fontStyle: 'italic' },
});
