import { useTranslation } from 'react-i18next';

import { TitledSection } from '@src/components/layout/TitledSection';
import { ChoicePills } from '@src/components/ui/ChoicePills';
import { ThemedText } from '@src/components/ui/ThemedText';
import { CLIMB_LENGTHS, REST_LENGTHS } from '@src/core/settings';
import { useApp, useSettings } from '@src/hooks/useApp';
import { useTimer } from '@src/hooks/useTimer';

export const TimerSection = () => {
    const { t } = useTranslation();
    const { settings } = useApp();
    const { climbMinutes, restMinutes } = useSettings((view) => view);
    const hasRun = useTimer((state) => state.timer.run !== null);
    const nameOf = (minutes: number) => t('settings.timer.minutes', { minutes });
    return (
        <TitledSection title={t('settings.timer.title')}>
            <ChoicePills
                testIDPrefix="climb"
                label={t('settings.timer.climb')}
                choices={CLIMB_LENGTHS}
                chosen={climbMinutes}
                nameOf={nameOf}
                onChoose={(minutes) => settings.change('climbMinutes', minutes)}
            />
            <ChoicePills
                testIDPrefix="rest"
                label={t('settings.timer.rest')}
                choices={REST_LENGTHS}
                chosen={restMinutes}
                nameOf={nameOf}
                onChoose={(minutes) => settings.change('restMinutes', minutes)}
            />
            {hasRun && (
                <ThemedText testID="next-climb-note" kind="note" ink="muted">
                    {t('settings.timer.appliesNext')}
                </ThemedText>
            )}
        </TitledSection>
    );
};
