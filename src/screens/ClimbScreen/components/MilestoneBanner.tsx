import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@src/components/ui/Card';
import { FadeIn } from '@src/components/ui/FadeIn';
import { Glyph } from '@src/components/ui/Glyph';
import { GlyphButton } from '@src/components/ui/GlyphButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import type { MilestoneId } from '@src/core/catalogue/milestones';
import { useApp, useNews } from '@src/hooks/useApp';
import { space } from '@src/theme/metrics';
import { usePalette } from '@src/theme/PaletteProvider';

import { useLeaveAfter } from '../hooks/useLeaveAfter';

const SECONDS_ALONE = 45;
const SECONDS_WITH_MORE_WAITING = 12;

const Banner = ({ id, hasMoreWaiting }: { id: MilestoneId; hasMoreWaiting: boolean }) => {
    const { t } = useTranslation();
    const { dismissMilestone } = useApp().news;
    const navigation = useNavigation();
    const { text } = usePalette();
    useLeaveAfter(hasMoreWaiting ? SECONDS_WITH_MORE_WAITING : SECONDS_ALONE, dismissMilestone);

    return (
        <FadeIn>
            <Card testID="milestone-banner" role="status" style={styles.banner}>
                <View style={styles.titleRow}>
                    <Glyph name="flag" size={18} colour={text.accent} />
                    <ThemedText kind="label" style={styles.title}>
                        {t(`milestones.${id}.name`)}
                    </ThemedText>
                    <GlyphButton
                        testID="share-milestone"
                        glyph="share-outline"
                        ink="accent"
                        label={t('news.share')}
                        onPress={() => navigation.navigate('Share')}
                    />
                    <GlyphButton
                        testID="dismiss-milestone-banner"
                        glyph="close"
                        ink="muted"
                        label={t('ui.dismiss')}
                        onPress={dismissMilestone}
                    />
                </View>
                <ThemedText kind="note" style={styles.message}>
                    {t(`milestones.${id}.message`)}
                </ThemedText>
            </Card>
        </FadeIn>
    );
};

/** The oldest milestone that has not been shown yet. */
export const MilestoneBanner = () => {
    const [id, ...waiting] = useNews((news) => news.milestoneIds);
    return id && <Banner key={id} id={id} hasMoreWaiting={waiting.length > 0} />;
};

const styles = StyleSheet.create({
    banner: { gap: 0, padding: 0, paddingLeft: space.m, paddingBottom: space.s },
    titleRow: { flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1, paddingLeft: space.s },
    message: { marginTop: -space.xs, paddingRight: space.m, pointerEvents: 'none' },
});
