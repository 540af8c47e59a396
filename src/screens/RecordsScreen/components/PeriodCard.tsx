import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@src/components/ui/Card';
import { ThemedText } from '@src/components/ui/ThemedText';
import { dailyAverageOf } from '@src/core/records/periodFigures';
import { holdsDay, PERIOD_KINDS } from '@src/core/records/periods';
import { sumOf } from '@src/core/sumOf';
import { historyQueries } from '@src/data/history/historyQueries';
import { useHistory } from '@src/hooks/useHistory';
import { formatStudyTime } from '@src/i18n/dates';
import { space } from '@src/theme/metrics';

import { BAR_LABELS, PERIOD_TITLES } from '../dayText';
import type { Browsing } from '../hooks/useBrowsing';
import { ChartStandIn } from './ChartStandIn';
import { PagingButton } from './PagingButton';
import { StackedBars } from './StackedBars';
import { SubjectTotals } from './SubjectTotals';

const Fact = ({ name, minutes, testID }: { name: string; minutes: number; testID: string }) => (
    <View accessible testID={testID}>
        <ThemedText kind="note" ink="muted">
            {name}
        </ThemedText>
        <ThemedText kind="label">{formatStudyTime(minutes)}</ThemedText>
    </View>
);

/** The period on show: its total, its bars and its subjects, with buttons to page through history. */
export const PeriodCard = ({ browsing }: { browsing: Browsing }) => {
    const { t } = useTranslation();
    const { today, turnTo } = browsing;
    const query = useHistory(historyQueries.period(browsing.kind, browsing.day));
    if (!query.data) return <ChartStandIn query={query} />;

    // The last figures stay up while the next are read, so only the buttons go by `browsing`.
    const { kind, period, bars, totalMinutes, subjects, minutesBefore, climbedDays } = query.data;
    const { barKind } = PERIOD_KINDS[kind];
    const lastDay = Math.max(today, climbedDays?.to ?? today);
    const firstDay = Math.min(today, climbedDays?.from ?? today);
    // A year that was joined in October is not averaged from January.
    const counted =
        kind !== 'week' && holdsDay(period, firstDay) ? { ...period, from: firstDay } : period;

    return (
        <Card style={styles.card}>
            <View style={styles.titleRow}>
                <ThemedText
                    kind="label"
                    ink="accent"
                    role="heading"
                    aria-level={2}
                    testID="period-title"
                    style={styles.title}
                >
                    {holdsDay(period, today)
                        ? t(`records.${kind}.current`)
                        : PERIOD_TITLES[kind](period, today)}
                </ThemedText>
                <PagingButton
                    testID={`${kind}-earlier`}
                    glyph="chevron-back"
                    label={t(`records.${kind}.earlier`)}
                    isDisabled={browsing.period.from <= firstDay}
                    onPress={() => turnTo(browsing.kind, browsing.period.from - 1)}
                />
                <PagingButton
                    testID={`${kind}-later`}
                    glyph="chevron-forward"
                    label={t(`records.${kind}.later`)}
                    isDisabled={browsing.period.to >= lastDay}
                    onPress={() => turnTo(browsing.kind, browsing.period.to + 1)}
                />
            </View>
            <ThemedText
                kind="title"
                role="heading"
                aria-level={3}
                aria-label={t('records.minutes', { minutes: totalMinutes })}
                maxFontSizeMultiplier={1.4}
                testID={`total-${kind}`}
            >
                {formatStudyTime(totalMinutes)}
            </ThemedText>
            <View style={styles.facts}>
                {kind === 'day' ? (
                    <Fact
                        testID="whole-week"
                        name={t('records.wholeWeek')}
                        minutes={sumOf(bars, ({ minutes }) => minutes)}
                    />
                ) : (
                    <Fact
                        testID="daily-average"
                        name={t('records.average')}
                        minutes={dailyAverageOf(totalMinutes, counted, today)}
                    />
                )}
                {minutesBefore !== null && (
                    <Fact
                        testID="week-before"
                        name={t('records.weekBefore')}
                        minutes={minutesBefore}
                    />
                )}
            </View>
            <View
                role="group"
                aria-label={t(`records.${kind}.chart`)}
                testID={`chart-${kind}`}
                style={styles.chart}
            >
                <StackedBars
                    bars={bars.map((bar, position) => ({
                        ...bar,
                        testID: `bar-${position + 1}`,
                        label: BAR_LABELS[kind](bar),
                        name: t('records.chartValue', {
                            when: PERIOD_TITLES[barKind](bar, today),
                            value: formatStudyTime(bar.minutes),
                        }),
                        isNow: holdsDay(bar, today),
                        isChosen: kind === 'day' && holdsDay(bar, period.from),
                        isDisabled: bar.from > lastDay,
                    }))}
                    onPress={({ from, isChosen }) => turnTo(isChosen ? 'week' : barKind, from)}
                />
            </View>
            <SubjectTotals subjects={subjects} />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: 0, paddingTop: space.xs, paddingBottom: space.s },
    titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -space.m },
    title: { flex: 1 },
    facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, paddingTop: space.xs },
    // Out to the card's edges, which makes each bar's target wider.
    chart: { marginHorizontal: -space.l, marginTop: space.s },
});
