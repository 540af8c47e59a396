import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';

import { Notice } from '@src/components/ui/Notice';
import { formatCount } from '@src/core/format';
import { dismissAwaySummary } from '@src/state/climbActions';

import { timeOfDay } from '../clockText';
import { useClimbValue } from '../hooks/useClimbValue';

export const AwayNotice = () => {
    const { t, i18n } = useTranslation();
    const summary = useClimbValue((state) => state.awaySummary);
    if (!summary) return null;

    const describeEnd = (at: number) => {
        const time = timeOfDay(at);
        if (isToday(at)) return t('climb.away.endedToday', { time });
        const day = new Date(at).toLocaleDateString(i18n.language, {
            month: 'short',
            day: 'numeric',
        });
        return t('climb.away.endedEarlier', { day, time });
    };

    return (
        <Notice
            testID="away-summary"
            glyph="trending-up"
            title={t('climb.away.gain', { meters: formatCount(summary.meters) })}
            message={
                summary.climbEndedAt === null
                    ? t('climb.away.kept')
                    : describeEnd(summary.climbEndedAt)
            }
            onDismiss={dismissAwaySummary}
        />
    );
};
