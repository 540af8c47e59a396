import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PremiumBenefits } from '@src/components/ads/PremiumBenefits';
import { PremiumVista } from '@src/components/ads/PremiumVista';
import { ScreenFrame } from '@src/components/layout/ScreenFrame';
import { Card } from '@src/components/ui/Card';
import { PillButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { useApp, useEntitlement } from '@src/hooks/useApp';
import { space } from '@src/theme/metrics';

import { OutcomeNotice } from './components/OutcomeNotice';
import { TestStorePanel } from './components/TestStorePanel';
import { useStoreRequest } from './hooks/useStoreRequest';

/** On a shorter screen the picture would push the buttons out of sight. */
const HEIGHT_FOR_PICTURE = 700;

export const PurchaseScreen = () => {
    const { t } = useTranslation();
    const { storeName } = useApp().purchases;
    const navigation = useNavigation();
    const { height, fontScale } = useWindowDimensions();
    const isPremium = useEntitlement((state) => state.isPremium);
    const { pending, outcome, send } = useStoreRequest();
    const isTestStore = storeName === 'test';
    const isDisabled = storeName === null || pending !== undefined;

    return (
        <ScreenFrame title={t('purchase.title')} onBack={() => navigation.goBack()}>
            <View style={styles.offer}>
                <Card>
                    {height / fontScale >= HEIGHT_FOR_PICTURE && (
                        <PremiumVista style={styles.picture} />
                    )}
                    <ThemedText kind="heading" role="heading" aria-level={2}>
                        {t(isPremium ? 'purchase.owned' : 'purchase.pitch')}
                    </ThemedText>
                    <PremiumBenefits />
                </Card>
                <OutcomeNotice outcome={outcome} />
                {!isPremium && (
                    <PillButton
                        testID="buy"
                        label={t(isTestStore ? 'purchase.buyInTestStore' : 'purchase.buy')}
                        isBusy={pending === 'buy'}
                        isDisabled={isDisabled}
                        onPress={() => send('buy')}
                    />
                )}
                <PillButton
                    testID="restore"
                    rank="secondary"
                    label={t('purchase.restore')}
                    isBusy={pending === 'restore'}
                    isDisabled={isDisabled}
                    onPress={() => send('restore')}
                />
                <ThemedText kind="note" ink="muted" isCentred>
                    {t('purchase.alwaysFree')}
                </ThemedText>
            </View>
            {isTestStore && <TestStorePanel canBuy={!isPremium} />}
        </ScreenFrame>
    );
};

const styles = StyleSheet.create({ offer: { gap: space.m }, picture: { aspectRatio: 2 } });
