import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@src/components/ui/Glyph';
import { GlyphButton } from '@src/components/ui/GlyphButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { problemOf } from '@src/data/api/apiRequest';
import type { RidgeLists } from '@src/data/ridge/ridgeLists';
import { formatMoment } from '@src/i18n/moments';
import { space } from '@src/theme/metrics';
import { usePalette } from '@src/theme/PaletteProvider';

interface FreshnessProps {
    lists: RidgeLists;
    isCurrent: boolean;
    error: Error | null;
    onRetry: () => void;
}

/** The caption over the lights: what they are, or how old they are when they are not current. */
export const Freshness = ({ lists, isCurrent, error, onRetry }: FreshnessProps) => {
    const { t } = useTranslation();
    const { text } = usePalette();
    if (isCurrent) {
        const count = lists.lights.filter(({ isClimbing }) => isClimbing).length;
        return (
            <ThemedText testID="climbing-now" kind="note" ink="muted">
                {count === 0 ? t('ridge.noneClimbing') : t('ridge.climbing', { count })}
            </ThemedText>
        );
    }

    const isOffline = problemOf(error) === 'unreachable';
    return (
        <View role="status" style={styles.row}>
            {error && <Glyph name="cloud-offline-outline" colour={text.muted} />}
            <View style={styles.words}>
                {error && (
                    <ThemedText kind="label">
                        {t(isOffline ? 'ridge.updated.offline' : 'ridge.updated.failed')}
                    </ThemedText>
                )}
                <ThemedText testID="last-updated" kind="note" ink="muted">
                    {t('ridge.updated.at', { moment: formatMoment(lists.fetchedAt) })}
                </ThemedText>
            </View>
            {error && (
                <GlyphButton
                    testID="refresh-ridge"
                    glyph="refresh"
                    label={t('ui.tryAgain')}
                    onPress={onRetry}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
    words: { flex: 1 },
});
