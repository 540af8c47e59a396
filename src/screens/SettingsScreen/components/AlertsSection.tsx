import { useTranslation } from 'react-i18next';

import { useAlertStanding } from '@src/components/hooks/useAlertStanding';
import { TitledSection } from '@src/components/layout/TitledSection';
import { PillButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { askForAlerts } from '@src/state/useAlertPermission';

export const AlertsSection = () => {
    const { t } = useTranslation();
    const standing = useAlertStanding();
    if (standing === null) return null;
    return (
        <TitledSection title={t('permission.title')}>
            <ThemedText testID="alerts-state">{t(`permission.${standing}`)}</ThemedText>
            {(standing === 'askable' || standing === 'blocked') && (
                <PillButton
                    testID="allow-alerts"
                    rank="secondary"
                    glyph="notifications-outline"
                    label={t(
                        standing === 'askable' ? 'permission.turnOn' : 'permission.openSystem',
                    )}
                    onPress={() => void askForAlerts()}
                />
            )}
        </TitledSection>
    );
};
