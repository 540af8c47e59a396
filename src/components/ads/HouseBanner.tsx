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

export const HouseBanner = ({ onOpenPurchase }: AdProps) => {
    const { t } = useTranslation();
    const styles = useSheet();
    return (
        <Tappable
            testID="ad-banner"
            label={`${t('ads.headline')} ${t('ads.mark')} ${t('ads.detail')}`}
            onPress={onOpenPurchase}
            style={styles.banner}
        >
            <PremiumVista style={styles.picture} />
            <View style={styles.words}>
                <View style={styles.headline}>
                    <ThemedText kind="label" {...oneLine} style={styles.words}>
                        {t('ads.headline')}
                    </ThemedText>
                    <AdMark />
                </View>
                <ThemedText kind="note" ink="muted" {...oneLine}>
                    {t('ads.detail')}
                </ThemedText>
            </View>
        </Tappable>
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
