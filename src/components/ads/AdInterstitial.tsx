import { useAdBreak } from '@src/state/adBreak';
import { useAreAdsAllowed, useTrackingAnswer } from '@src/state/adsAllowed';

import { adSlot } from './adSlot';

export const AdInterstitial = ({ onOpenPurchase }: { onOpenPurchase: () => void }) => {
    const { isOpen, close } = useAdBreak();
    const isDue = useAreAdsAllowed() && isOpen;
    const isPersonalised = useTrackingAnswer(isDue);

    if (!isDue || isPersonalised === null) return null;
    return (
        <adSlot.Interstitial
            isPersonalised={isPersonalised}
            onClose={close}
            onOpenPurchase={onOpenPurchase}
        />
    );
};
