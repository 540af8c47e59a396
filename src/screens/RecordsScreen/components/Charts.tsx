import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoicePills } from '@src/components/ui/ChoicePills';
import { holdsDay } from '@src/core/records/periods';
import { space } from '@src/theme/metrics';

import type { Browsing } from '../hooks/useBrowsing';
import { useColumns } from '../hooks/useColumns';
import { PeriodCard } from './PeriodCard';
import { TrendCard } from './TrendCard';

const KINDS = ['week', 'month', 'year'] as const;

export const Charts = ({ browsing, hasHistory }: { browsing: Browsing; hasHistory: boolean }) => {
    const { t } = useTranslation();
    const { isWide } = useColumns();
    const { kind, day, period, today, show } = browsing;
    // On a phone it would stand between a chosen period and its climbs.
    const hasTrend = hasHistory && (isWide || (kind !== 'day' && holdsDay(period, today)));

    return (
        <View style={styles.stack}>
            {hasHistory && (
                <ChoicePills
                    label={t('records.period')}
                    isLabelHidden
                    choices={KINDS}
                    chosen={kind === 'day' ? 'week' : kind}
                    nameOf={(choice) => t(`records.${choice}.name`)}
                    onChoose={(choice) => show(choice, day)}
                    testIDPrefix="period"
                />
            )}
            <PeriodCard browsing={browsing} />
            {hasTrend && <TrendCard today={today} />}
        </View>
    );
};

const styles = StyleSheet.create({ stack: { gap: space.m } });
