import { useAreAdsAllowed, useIsAdBreak, useTrackingAnswer } from '@src/hooks/useAds';
import { useApp } from '@src/hooks/useApp';

import { adSlot } from './adSlot';

export const AdInterstitial = ({ onOpenPurchase }: { onOpenPurchase: () => void }) => {
    const { news, purchases } = useApp();
    const isAdBreak = useIsAdBreak();
    const isDue = useAreAdsAllowed() && isAdBreak;
    const isPersonalised = useTrackingAnswer(isDue);

    if (!isDue || isPersonalised === null) return null;
    return (
        <adSlot.Interstitial
            isPersonalised={isPersonalised}
            canBuyPremium={purchases.hasStore}
            onClose={news.closeAdBreak}
            onOpenPurchase={onOpenPurchase}
        />
    );
};
