import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@src/components/ui/Glyph';
import { GlyphButton } from '@src/components/ui/GlyphButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { accountProblemOf } from '@src/data/account/accountClient';
import { formatDate, formatTime } from '@src/i18n/dates';
import { space } from '@src/theme/metrics';
import { usePalette } from '@src/theme/PaletteProvider';

interface FreshnessProps {
    fetchedAt: number;
    isCurrent: boolean;
    error: Error | null;
    onRetry: () => void;
}

/** The caption over the lights: what they are, or how old they are when they are not current. */
export const Freshness = ({ fetchedAt, isCurrent, error, onRetry }: FreshnessProps) => {
    const { t } = useTranslation();
    const { text } = usePalette();
    if (isCurrent) {
        return (
            <ThemedText kind="note" ink="muted">
                {t('ridge.caption')}
            </ThemedText>
        );
    }

    const isOffline = accountProblemOf(error) === 'unreachable';
    const updated = t(isToday(fetchedAt) ? 'ridge.updated.today' : 'ridge.updated.earlier', {
        time: formatTime(fetchedAt),
        day: formatDate(fetchedAt, 'dateWithYear'),
    });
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
                    {updated}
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
