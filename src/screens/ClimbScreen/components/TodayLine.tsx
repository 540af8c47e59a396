import { useTranslation } from 'react-i18next';

import { ThemedText } from '@src/components/ui/ThemedText';
import { formatCount } from '@src/core/format';
import { useTimer } from '@src/hooks/useTimer';

export const TodayLine = () => {
    const { t } = useTranslation();
    const meters = useTimer(({ today }) => today.meters);
    const climbs = useTimer(({ today }) => today.climbs);
    const gain = t('climb.today', { meters: formatCount(meters) });
    return (
        <ThemedText testID="today" kind="strong" ink="onSky" isCentred>
            {climbs === 0 ? gain : `${gain} · ${t('climb.climbs', { count: climbs })}`}
        </ThemedText>
    );
};
