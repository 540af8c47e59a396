import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KindPicture } from '@src/components/pictures/KindPicture';
import { ThemedText } from '@src/components/ui/ThemedText';
import type { Day } from '@src/core/calendar';
import type { ListedDay } from '@src/core/records/listing';
import { formatStudyTime } from '@src/i18n/dates';
import { space } from '@src/theme/metrics';

import { dayText } from '../dayText';

const Heading = ({ listed, today }: { listed: ListedDay; today: Day }) => {
    const { t } = useTranslation();
    const { day, minutes, carriedMinutes, finds } = listed;
    return (
        <View testID="day-heading" style={styles.heading}>
            <View style={styles.titleRow}>
                <ThemedText kind="strong" role="heading" aria-level={3} style={styles.date}>
                    {dayText(day, today)}
                </ThemedText>
                <ThemedText kind="strong" ink="accent">
                    {formatStudyTime(minutes)}
                </ThemedText>
            </View>
            {carriedMinutes > 0 && (
                <ThemedText kind="note" ink="muted">
                    {t('records.carried', { minutes: carriedMinutes })}
                </ThemedText>
            )}
            {finds.length > 0 && (
                <View
                    accessible
                    role="img"
                    testID="day-finds"
                    aria-label={t('records.finds', {
                        names: finds
                            .map(({ kindId, count }) => `${t(`kinds.${kindId}.name`)} ×${count}`)
                            .join(t('records.separator')),
                    })}
                    style={styles.finds}
                >
                    {finds.map(({ kindId, count }) => (
                        <View key={kindId} style={styles.find}>
                            <KindPicture kindId={kindId} size={28} />
                            {count > 1 && (
                                <ThemedText kind="note" ink="muted">
                                    ×{count}
                                </ThemedText>
                            )}
                        </View>
                    ))}
                </View>
            )}
        </View>
    );
};

export const DayHeading = memo(Heading);

const styles = StyleSheet.create({
    heading: { gap: 6, paddingTop: space.l, paddingBottom: space.s, paddingHorizontal: space.xs },
    titleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
    date: { flexGrow: 1 },
    finds: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    find: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
