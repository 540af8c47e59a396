import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TitledSection } from '@src/components/layout/TitledSection';
import { PillButton } from '@src/components/ui/PillButton';
import { ProblemBanner } from '@src/components/ui/ProblemBanner';
import { ThemedText } from '@src/components/ui/ThemedText';
import { FREE_GEAR_LIMIT_M } from '@src/core/catalogue/gear';
import { formatAltitude } from '@src/core/format';
import { useEntitlement } from '@src/hooks/useApp';

export const PurchaseSection = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const { isPremium, isRefused, isSaveFailing } = useEntitlement((view) => view);
    return (
        <TitledSection title={t('purchase.title')}>
            <ThemedText>
                {isPremium
                    ? t('purchase.ownedSummary')
                    : t('purchase.summary', { limit: formatAltitude(FREE_GEAR_LIMIT_M) })}
            </ThemedText>
            {isRefused && <ThemedText ink="danger">{t('purchase.refused')}</ThemedText>}
            {isFocused && isPremium && isSaveFailing && (
                <ProblemBanner message={t('purchase.saveFailed')} />
            )}
            <PillButton
                testID="open-purchase"
                rank="secondary"
                glyph={isPremium ? 'checkmark-circle-outline' : 'lock-open-outline'}
                label={t(isPremium ? 'purchase.openOwned' : 'purchase.open')}
                onPress={() => navigation.navigate('Purchase')}
            />
        </TitledSection>
    );
};
