import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@src/components/ui/Card';
import { Glyph, type GlyphName } from '@src/components/ui/Glyph';
import { GlyphButton } from '@src/components/ui/GlyphButton';
import { Tappable } from '@src/components/ui/Tappable';
import { ThemedText } from '@src/components/ui/ThemedText';
import type { Day } from '@src/core/calendar';
import type { ListedClimb, Outcome } from '@src/core/records/listing';
import { subjectNameOf } from '@src/core/records/subjects';
import type { Session } from '@src/core/sessions/session';
import { formatTime } from '@src/i18n/dates';
import { space, TOUCH_TARGET } from '@src/theme/metrics';
import type { Ink } from '@src/theme/palette';
import { usePalette } from '@src/theme/PaletteProvider';

import { startText } from '../dayText';

export interface ClimbActions {
    onChangeSubject: (session: Session) => void;
    onDelete: (session: Session) => void;
}

interface ClimbRowProps extends ListedClimb, ClimbActions {
    today: Day;
}

const MARKS: Record<Outcome, { glyph: GlyphName; ink: Ink }> = {
    underWay: { glyph: 'time-outline', ink: 'accent' },
    completed: { glyph: 'checkmark-circle', ink: 'success' },
    stopped: { glyph: 'stop-circle-outline', ink: 'muted' },
    unfinished: { glyph: 'ellipsis-horizontal-circle-outline', ink: 'muted' },
};

const Row = ({
    session,
    outcome,
    isRunning,
    minutesOnDay,
    today,
    onChangeSubject,
    onDelete,
}: ClimbRowProps) => {
    const { t } = useTranslation();
    const { text } = usePalette();
    const { glyph, ink } = MARKS[outcome];
    const { startedAt, utcOffsetMinutes, creditedMinutes } = session;
    const when = startText(session, today);
    const subject = subjectNameOf(session);
    const ending = t(`records.outcome.${outcome}`);
    const length = t('records.minutes', { minutes: creditedMinutes });
    return (
        <Card testID="session-row" style={styles.row}>
            <Tappable
                testID="session-subject"
                label={[when, subject ?? t('subjects.none'), ending, length].join(
                    t('records.separator'),
                )}
                accessibilityHint={t('records.changeSubject')}
                onPress={() => onChangeSubject(session)}
                style={styles.facts}
            >
                <View style={styles.words}>
                    <View style={styles.line}>
                        <ThemedText kind="label">
                            {formatTime(startedAt, utcOffsetMinutes)}
                        </ThemedText>
                        <View style={styles.tag}>
                            <Glyph
                                name={subject === null ? 'pricetag-outline' : 'pricetag'}
                                size={13}
                                colour={text.muted}
                            />
                        </View>
                        {subject !== null && (
                            <ThemedText kind="label" numberOfLines={1} style={styles.subject}>
                                {subject}
                            </ThemedText>
                        )}
                    </View>
                    <View style={styles.line}>
                        <Glyph name={glyph} size={16} colour={text[ink]} />
                        <ThemedText kind="note" ink={ink}>
                            {ending}
                        </ThemedText>
                    </View>
                    {minutesOnDay < creditedMinutes && (
                        <ThemedText kind="note" ink="muted">
                            {t('records.onThisDay', { minutes: minutesOnDay })}
                        </ThemedText>
                    )}
                </View>
                <ThemedText kind="strong" maxFontSizeMultiplier={1.4}>
                    {length}
                </ThemedText>
            </Tappable>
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
        paddingVertical: space.s,
        paddingRight: space.xs,
        marginBottom: space.s,
    },
    facts: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.s },
    words: { flex: 1, gap: 2 },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    tag: { marginLeft: space.xs },
    subject: { flex: 1 },
    action: { width: TOUCH_TARGET },
});
