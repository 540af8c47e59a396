import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@src/components/ui/Card';
import { ThemedText } from '@src/components/ui/ThemedText';
import { dateOfDay, type Day } from '@src/core/calendar';
import { formatCount } from '@src/core/format';
import { type DayRange, holdsDay, PERIOD_KINDS, type PeriodKind } from '@src/core/records/periods';
import { historyQueries } from '@src/data/history/historyQueries';
import { useHistory } from '@src/hooks/useHistory';
import { formatDay } from '@src/i18n/dates';
import { space } from '@src/theme/metrics';

import { isInYearOf, spanText } from '../dayText';
import { ChartFigure } from './ChartFigure';
import { ChartStandIn } from './ChartStandIn';
import { MinuteBars } from './MinuteBars';
import { PagingButton } from './PagingButton';

interface Wording {
    title: (period: DayRange, today: Day) => string;
    barLabel: (bar: DayRange) => string;
    barName: (bar: DayRange) => string;
}

const WORDINGS: Record<PeriodKind, Wording> = {
    week: {
        title: (week, today) =>
            spanText(week, isInYearOf(week.to, today) ? 'date' : 'dateWithYear'),
        barLabel: ({ from }) => formatDay(from, 'weekday'),
        barName: ({ from }) => formatDay(from, 'weekdayAndDate'),
    },
    month: {
        title: ({ from }) => formatDay(from, 'month'),
        barLabel: ({ from, to }) =>
            [...new Set([from, to])].map((day) => dateOfDay(day).getDate()).join('–'),
        barName: (bar) => spanText(bar),
    },
};

const Period = ({ kind, today }: { kind: PeriodKind; today: Day }) => {
    const { t } = useTranslation();
    // Null follows today, also over midnight.
    const [earlierDay, setEarlierDay] = useState<Day | null>(null);
    const query = useHistory(historyQueries.period(kind, earlierDay ?? today));
    if (!query.data) return <ChartStandIn query={query} />;

    const { period, bars, totalMinutes, hasEarlier } = query.data;
    const { title, barLabel, barName } = WORDINGS[kind];
    const isCurrent = holdsDay(period, today);
    const minutesText = (minutes: number) =>
        t('records.minutes', { minutes: formatCount(minutes) });
    const turnTo = (day: Day) =>
        setEarlierDay(holdsDay(PERIOD_KINDS[kind].around(day), today) ? null : day);

    return (
        <Card style={styles.card}>
            <View style={styles.titleRow}>
                <ThemedText
                    kind="label"
                    ink="accent"
                    role="heading"
                    aria-level={2}
                    style={styles.title}
                >
                    {isCurrent ? t(`records.${kind}.current`) : title(period, today)}
                </ThemedText>
                <PagingButton
                    testID={`${kind}-earlier`}
                    glyph="chevron-back"
                    label={t(`records.${kind}.earlier`)}
                    isDisabled={!hasEarlier}
                    onPress={() => turnTo(period.from - 1)}
                />
                <PagingButton
                    testID={`${kind}-later`}
                    glyph="chevron-forward"
                    label={t(`records.${kind}.later`)}
                    isDisabled={period.to >= today}
                    onPress={() => turnTo(period.to + 1)}
                />
            </View>
            <View style={styles.totalRow}>
                <ThemedText kind="title" maxFontSizeMultiplier={1.4} testID={`total-${kind}`}>
                    {minutesText(totalMinutes)}
                </ThemedText>
                {totalMinutes >= 60 && (
                    <ThemedText ink="muted">
                        {t('records.hours', {
                            hours: Math.floor(totalMinutes / 60),
                            minutes: totalMinutes % 60,
                        })}
                    </ThemedText>
                )}
            </View>
            <ChartFigure
                testID={`chart-${kind}`}
                unit={t(`records.${kind}.unit`)}
                values={bars.map((bar) => ({
                    when: barName(bar),
                    value: minutesText(bar.minutes),
                }))}
            >
                <MinuteBars
                    bars={bars.map((bar) => ({
                        label: barLabel(bar),
                        minutes: bar.minutes,
                        isNow: holdsDay(bar, today),
                    }))}
                />
            </ChartFigure>
        </Card>
    );
};

/** A week by its days or a month by its weeks, with buttons to page through history. */
export const PeriodCard = memo(Period);

const styles = StyleSheet.create({
    card: { gap: 0, paddingTop: space.xs, paddingBottom: space.m },
    titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -space.m },
    title: { flex: 1 },
    totalRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: space.m,
    },
});
