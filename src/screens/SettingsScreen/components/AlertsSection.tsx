import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { TitledSection } from '@src/components/layout/TitledSection';
import { PillButton } from '@src/components/ui/PillButton';
import { ProblemBanner } from '@src/components/ui/ProblemBanner';
import { ThemedText } from '@src/components/ui/ThemedText';
import { useAlerts } from '@src/hooks/useAlerts';
import { useAlertPermission, useApp, useSignals } from '@src/hooks/useApp';
import { browser } from '@src/platform/device/browser';
import { TEST_ALERT_SECONDS } from '@src/state/alerts/signals';

const SYSTEM = Platform.select({
    ios: 'ios',
    android: 'android',
    default: browser.isOnPhone ? 'phoneBrowser' : 'web',
} as const);

const Limits = () => (
    <ThemedText testID="alerts-limits" kind="note" ink="muted">
        {useTranslation().t(`permission.limits.${SYSTEM}`)}
    </ThemedText>
);

const AllowedAlerts = () => {
    const { t } = useTranslation();
    const hindrances = useAlertPermission((standing) => standing.hindrances);
    const hasFailed = useSignals((view) => view.hasFailed);
    const test = useMutation({ mutationFn: useApp().signals.sendTest });
    return (
        <>
            {hindrances.map((hindrance) => (
                <ThemedText key={hindrance} ink="danger">
                    {t(`permission.hindrances.${hindrance}`)}
                </ThemedText>
            ))}
            {(hasFailed || test.isError) && <ProblemBanner message={t('permission.failed')} />}
            <Limits />
            <PillButton
                testID="test-alert"
                rank="secondary"
                glyph="notifications-outline"
                label={t('permission.sendTest')}
                isBusy={test.isPending}
                onPress={() => test.mutate()}
            />
            {test.isSuccess && (
                <ThemedText testID="test-alert-sent" kind="note" role="status">
                    {t('permission.testSent', { seconds: TEST_ALERT_SECONDS })}
                </ThemedText>
            )}
            {hindrances.length > 0 && (
                <PillButton
                    rank="secondary"
                    label={t('permission.openSystem')}
                    onPress={() => void Linking.openSettings()}
                />
            )}
        </>
    );
};

export const AlertsSection = () => {
    const { t } = useTranslation();
    const { standing, ask } = useAlerts();
    if (standing === null) return null;
    const isInBrowser = Platform.OS === 'web';
    const state = standing === 'granted' && isInBrowser ? 'grantedInBrowser' : standing;
    return (
        <TitledSection title={t('permission.title')}>
            <ThemedText testID="alerts-state">{t(`permission.${state}`)}</ThemedText>
            {standing === 'askable' && isInBrowser && <Limits />}
            {standing === 'granted' && <AllowedAlerts />}
            {(standing === 'askable' || standing === 'blocked' || standing === 'unknown') && (
                <PillButton
                    testID="allow-alerts"
                    rank="secondary"
                    glyph="notifications-outline"
                    label={t(
                        standing === 'blocked' ? 'permission.openSystem' : 'permission.turnOn',
                    )}
                    onPress={ask}
                />
            )}
        </TitledSection>
    );
};
