import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AltitudeText } from '@src/components/ui/AltitudeText';
import { Card } from '@src/components/ui/Card';
import { ThemedText } from '@src/components/ui/ThemedText';
import type { Day } from '@src/core/calendar';
import { formatAltitude } from '@src/core/format';
import { historyQueries } from '@src/data/history/historyQueries';
import { useHistory } from '@src/hooks/useHistory';
import { formatDay, formatStudyTime } from '@src/i18n/dates';
import { space } from '@src/theme/metrics';

import { AltitudeLine } from './AltitudeLine';
import { ChartStandIn } from './ChartStandIn';

const Trend = ({ today }: { today: Day }) => {
    const { t } = useTranslation();
    const query = useHistory(historyQueries.trend(today));
    const points = query.data ?? [];
    const [first, last] = [points[0], points.at(-1)];
    if (!first || !last) return <ChartStandIn query={query} />;

    // Level days are left out, so that the rises are not lost among them.
    const spokenPoints = points.filter(
        (point, index) => point === last || point.altitudeM !== points[index - 1]?.altitudeM,
    );
    const spoken = spokenPoints.map(({ day, altitudeM }) =>
        t('records.chartValue', { when: formatDay(day, 'date'), value: formatAltitude(altitudeM) }),
    );
    return (
        <Card style={styles.card}>
            <View style={styles.headlines}>
                <View>
                    <ThemedText kind="label" ink="accent" role="heading" aria-level={2}>
                        {t('records.trend.title')}
                    </ThemedText>
                    <AltitudeText kind="heading">{formatAltitude(last.altitudeM)}</AltitudeText>
                </View>
                <View accessible testID="total-lifetime">
                    <ThemedText kind="label" ink="accent">
                        {t('records.lifetime')}
                    </ThemedText>
                    {/* A metre is a minute. */}
                    <ThemedText kind="heading">{formatStudyTime(last.altitudeM)}</ThemedText>
                </View>
            </View>
            <View
                accessible
                role="img"
                aria-label={[t('records.trend.unit'), ...spoken].join('\n')}
                testID="chart-trend"
            >
                <AltitudeLine points={points} first={first} last={last} />
            </View>
        </Card>
    );
};

export const TrendCard = memo(Trend);

const styles = StyleSheet.create({
    card: { gap: space.s, paddingVertical: space.m },
    headlines: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        gap: space.s,
    },
});
