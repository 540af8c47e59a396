import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@src/components/ui/Card';
import { ThemedText } from '@src/components/ui/ThemedText';
import type { Day } from '@src/core/calendar';
import { formatAltitude } from '@src/core/format';
import { historyQueries } from '@src/data/history/historyQueries';
import { useHistory } from '@src/hooks/useHistory';
import { formatDay } from '@src/i18n/dates';
import { space } from '@src/theme/metrics';

import { AltitudeLine } from './AltitudeLine';
import { ChartFigure } from './ChartFigure';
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
    return (
        <Card style={styles.card}>
            <ThemedText
                kind="label"
                ink="accent"
                role="heading"
                aria-level={2}
                style={styles.title}
            >
                {t('records.trend.title')}
            </ThemedText>
            <ThemedText kind="title" maxFontSizeMultiplier={1.4}>
                {formatAltitude(last.altitudeM)}
            </ThemedText>
            <ChartFigure
                testID="chart-trend"
                unit={t('records.trend.unit')}
                values={spokenPoints.map(({ day, altitudeM }) => ({
                    when: formatDay(day, 'date'),
                    value: formatAltitude(altitudeM),
                }))}
            >
                <AltitudeLine points={points} first={first} last={last} />
            </ChartFigure>
        </Card>
    );
};

export const TrendCard = memo(Trend);

const styles = StyleSheet.create({
    card: { gap: 0, paddingBottom: space.m },
    title: { marginBottom: space.m },
});
