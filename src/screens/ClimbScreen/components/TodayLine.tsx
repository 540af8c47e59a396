import { useTranslation } from 'react-i18next';

import { ThemedText } from '@src/components/ui/ThemedText';
import { formatCount } from '@src/core/format';
import { useTimer } from '@src/hooks/useTimer';
import { formatStudyTime } from '@src/i18n/dates';

export const TodayLine = () => {
    const { t } = useTranslation();
    const meters = useTimer(({ todayMeters }) => todayMeters);
    return (
        <ThemedText testID="today" kind="strong" ink="onSky" maxFontSizeMultiplier={1.3} isCentred>
            {t('climb.today', { duration: formatStudyTime(meters), meters: formatCount(meters) })}
        </ThemedText>
    );
};
