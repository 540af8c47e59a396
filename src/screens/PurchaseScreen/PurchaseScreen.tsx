import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PremiumBenefits } from '@src/components/ads/PremiumBenefits';
import { Portrait } from '@src/components/climber/Portrait';
import { ScreenFrame } from '@src/components/layout/ScreenFrame';
import { Card } from '@src/components/ui/Card';
import { PillButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { GEAR, gearWorn, isPaid } from '@src/core/catalogue/gear';
import { useApp, useEntitlement } from '@src/hooks/useApp';
import { useFontScale } from '@src/platform/device/fontScale';
import { space } from '@src/theme/metrics';

import { OutcomeNotice } from './components/OutcomeNotice';
import { useStoreRequest } from './hooks/useStoreRequest';

/** On a shorter screen the full picture would push the buttons out of sight. */
const HEIGHT_FOR_PICTURE = 700;
const SNOWFIELD_M = 6000;
/** The climber as each paid piece is added. */
const PAID_OUTFITS = GEAR.filter(isPaid).map(({ unlockAtM }) => gearWorn(unlockAtM, true));

export const PurchaseScreen = () => {
    const { t } = useTranslation();
    const { hasStore, readPrice, StoreFooter } = useApp().purchases;
    const { data: price } = useQuery({ queryKey: ['price'], queryFn: readPrice });
    const navigation = useNavigation();
    const { height } = useWindowDimensions();
    const fontScale = useFontScale();
    const isPremium = useEntitlement((state) => state.isPremium);
    const { pending, outcome, send } = useStoreRequest();
    const offer = price ? t('purchase.pricedPitch', { price }) : t('purchase.pitch');
    const isDisabled = !hasStore || pending !== undefined;

    return (
        <ScreenFrame title={t('purchase.title')} onBack={() => navigation.goBack()}>
            <View style={styles.offer}>
                <Card>
                    <Portrait
                        meters={SNOWFIELD_M}
                        outfits={PAID_OUTFITS}
                        label={t('purchase.portrait')}
                        isLow={height / fontScale < HEIGHT_FOR_PICTURE}
                    />
                    <ThemedText testID="offer" kind="heading" role="heading" aria-level={2}>
                        {isPremium ? t('purchase.owned') : offer}
                    </ThemedText>
                    <PremiumBenefits />
                </Card>
                <OutcomeNotice outcome={outcome} />
                {!isPremium && (
                    <PillButton
                        testID="buy"
                        label={t('purchase.buy')}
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
            {StoreFooter && <StoreFooter />}
        </ScreenFrame>
    );
};

const styles = StyleSheet.create({ offer: { gap: space.m } });
