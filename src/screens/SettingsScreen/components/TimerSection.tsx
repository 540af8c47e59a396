import { useTranslation } from 'react-i18next';

import { TitledSection } from '@src/components/layout/TitledSection';
import { ChoicePills } from '@src/components/ui/ChoicePills';
import { ThemedText } from '@src/components/ui/ThemedText';
import { CLIMB_LENGTHS, REST_LENGTHS } from '@src/core/settings';
import { useClimbStore } from '@src/state/useClimbStore';
import { changeSetting, usePreferences } from '@src/state/usePreferences';

export const TimerSection = () => {
    const { t } = useTranslation();
    const { climbMinutes, restMinutes } = usePreferences((state) => state.settings);
    const hasRun = useClimbStore((state) => state.timer.run !== null);
    const nameOf = (minutes: number) => t('settings.timer.minutes', { minutes });
    return (
        <TitledSection title={t('settings.timer.title')}>
            <ChoicePills
                testIDPrefix="climb"
                label={t('settings.timer.climb')}
                choices={CLIMB_LENGTHS}
                chosen={climbMinutes}
                nameOf={nameOf}
                onChoose={(minutes) => changeSetting('climbMinutes', minutes)}
            />
            <ChoicePills
                testIDPrefix="rest"
                label={t('settings.timer.rest')}
                choices={REST_LENGTHS}
                chosen={restMinutes}
                nameOf={nameOf}
                onChoose={(minutes) => changeSetting('restMinutes', minutes)}
            />
            {hasRun && (
                <ThemedText testID="next-climb-note" kind="note" ink="muted">
                    {t('settings.timer.appliesNext')}
                </ThemedText>
            )}
        </TitledSection>
    );
};
