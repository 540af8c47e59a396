import { useTranslation } from 'react-i18next';

import { useClimbValue } from '@src/components/hooks/useClimbValue';
import { ThemedText } from '@src/components/ui/ThemedText';
import { formatCount } from '@src/core/format';

export const TodayLine = () => {
    const { t } = useTranslation();
    const meters = useClimbValue(({ today }) => today.meters);
    const climbs = useClimbValue(({ today }) => today.climbs);
    const gain = t('climb.today', { meters: formatCount(meters) });
    return (
        <ThemedText testID="today" kind="strong" ink="onSky" isCentred>
            {climbs === 0 ? gain : `${gain} · ${t('climb.climbs', { count: climbs })}`}
        </ThemedText>
    );
};
