import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tappable } from '@src/components/ui/Tappable';
import { ThemedText } from '@src/components/ui/ThemedText';
import { corner, space } from '@src/theme/metrics';
import { themedSheet } from '@src/theme/themedSheet';

import { AdMark } from './AdMark';
import type { AdProps } from './adSlot';
import { PremiumVista } from './PremiumVista';

// The banner stays on screen, so large text must not let it crowd out the content.
const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

export const HouseBanner = ({ canBuyPremium, onOpenPurchase }: AdProps) => {
    const { t } = useTranslation();
    const styles = useSheet();
    const headline = t(canBuyPremium ? 'ads.headline' : 'ads.neutral.headline');
    const detail = t(canBuyPremium ? 'ads.detail' : 'ads.neutral.detail');
    const content = (
        <>
            <PremiumVista style={styles.picture} />
            <View style={styles.words}>
                <View style={styles.headline}>
                    <ThemedText kind="label" {...oneLine} style={styles.words}>
                        {headline}
                    </ThemedText>
                    <AdMark />
                </View>
                <ThemedText kind="note" ink="muted" {...oneLine}>
                    {detail}
                </ThemedText>
            </View>
        </>
    );
    return canBuyPremium ? (
        <Tappable
            testID="ad-banner"
            label={`${headline} ${t('ads.mark')} ${detail}`}
            onPress={onOpenPurchase}
            style={styles.banner}
        >
            {content}
        </Tappable>
    ) : (
        <View testID="ad-banner" style={styles.banner}>
            {content}
        </View>
    );
};

const useSheet = themedSheet((palette) => ({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        padding: 6,
        paddingRight: 10,
        borderRadius: corner.card,
        borderWidth: 1,
        borderColor: palette.hairline,
        backgroundColor: palette.card,
    },
    picture: { width: 42, height: 42, borderRadius: space.s },
    headline: { flexDirection: 'row', alignItems: 'center', gap: space.s },
    words: { flex: 1 },
}));
