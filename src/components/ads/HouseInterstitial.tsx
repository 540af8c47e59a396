import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Card } from '@src/components/ui/Card';
import { GlyphButton } from '@src/components/ui/GlyphButton';
import { PillButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { space } from '@src/theme/metrics';
import { themedSheet } from '@src/theme/themedSheet';

import { AdMark } from './AdMark';
import type { InterstitialProps } from './adSlot';
import { Overlay } from './Overlay';
import { PremiumBenefits } from './PremiumBenefits';
import { PremiumVista } from './PremiumVista';

export const HouseInterstitial = ({
    canBuyPremium,
    onClose,
    onOpenPurchase,
}: InterstitialProps) => {
    const { t } = useTranslation();
    const styles = useSheet();
    return (
        <Overlay label={t('ads.mark')} onClose={onClose}>
            <SafeAreaView testID="ad-interstitial" style={styles.backdrop}>
                <Card style={styles.card}>
                    <View style={styles.head}>
                        <AdMark />
                        <ThemedText kind="note" ink="muted" style={styles.status}>
                            {t('ads.restHasBegun')}
                        </ThemedText>
                        <GlyphButton
                            testID="ad-close"
                            glyph="close"
                            label={t('ads.close')}
                            onPress={onClose}
                        />
                    </View>
                    <ScrollView contentContainerStyle={styles.body}>
                        <PremiumVista style={styles.picture} />
                        <ThemedText kind="heading" role="heading">
                            {t(canBuyPremium ? 'ads.headline' : 'ads.neutral.headline')}
                        </ThemedText>
                        {canBuyPremium ? (
                            <>
                                <PremiumBenefits />
                                <PillButton
                                    testID="ad-open"
                                    label={t('ads.open')}
                                    appearsByItself
                                    onPress={() => {
                                        onClose();
                                        onOpenPurchase();
                                    }}
                                />
                            </>
                        ) : (
                            <ThemedText ink="muted">{t('ads.neutral.detail')}</ThemedText>
                        )}
                    </ScrollView>
                </Card>
            </SafeAreaView>
        </Overlay>
    );
};

const useSheet = themedSheet(({ scrim }) => ({
    backdrop: { flex: 1, justifyContent: 'center', padding: space.l, backgroundColor: scrim },
    card: {
        alignSelf: 'center',
        width: '100%',
        maxWidth: 400,
        flexShrink: 1,
        gap: space.s,
        paddingTop: space.s,
    },
    head: { flexDirection: 'row', alignItems: 'center', gap: space.s, marginRight: -space.s },
    status: { flex: 1 },
    body: { gap: space.l },
    picture: { aspectRatio: 2 },
}));
