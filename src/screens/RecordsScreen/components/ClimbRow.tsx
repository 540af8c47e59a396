import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@src/components/ui/Card';
import { Glyph, type GlyphName } from '@src/components/ui/Glyph';
import { GlyphButton } from '@src/components/ui/GlyphButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import type { Day } from '@src/core/calendar';
import type { ListedClimb, Outcome } from '@src/core/records/listing';
import type { Session } from '@src/core/sessions/session';
import { space, TOUCH_TARGET } from '@src/theme/metrics';
import type { Ink } from '@src/theme/palette';
import { usePalette } from '@src/theme/PaletteProvider';

import { startText } from '../dayText';

interface ClimbRowProps extends ListedClimb {
    today: Day;
    onDelete: (session: Session) => void;
}

const MARKS: Record<Outcome, { glyph: GlyphName; ink: Ink }> = {
    underWay: { glyph: 'time-outline', ink: 'accent' },
    completed: { glyph: 'checkmark-circle', ink: 'success' },
    stopped: { glyph: 'stop-circle-outline', ink: 'muted' },
    unfinished: { glyph: 'ellipsis-horizontal-circle-outline', ink: 'muted' },
};

const Row = ({ session, outcome, isRunning, today, onDelete }: ClimbRowProps) => {
    const { t } = useTranslation();
    const { text } = usePalette();
    const { glyph, ink } = MARKS[outcome];
    const when = startText(session, today);
    return (
        <Card testID="session-row" style={styles.row}>
            <View accessible style={styles.facts}>
                <View style={styles.words}>
                    <ThemedText kind="label">{when}</ThemedText>
                    <View style={styles.outcome}>
                        <Glyph name={glyph} size={16} colour={text[ink]} />
                        <ThemedText kind="note" ink={ink}>
                            {t(`records.outcome.${outcome}`)}
                        </ThemedText>
                    </View>
                </View>
                <ThemedText kind="heading" maxFontSizeMultiplier={1.4}>
                    {t('records.minutes', { minutes: session.creditedMinutes })}
                </ThemedText>
            </View>
            <View style={styles.action}>
                {!isRunning && (
                    <GlyphButton
                        testID="session-delete"
                        glyph="trash-outline"
                        ink="muted"
                        label={t('records.delete.label', { when })}
                        onPress={() => onDelete(session)}
                    />
                )}
            </View>
        </Card>
    );
};

export const ClimbRow = memo(Row);

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingVertical: 10,
        paddingRight: space.xs,
        marginBottom: space.s,
    },
    facts: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.s },
    words: { flex: 1, gap: 2 },
    outcome: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    action: { width: TOUCH_TARGET },
});
