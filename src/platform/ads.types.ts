import type { ComponentType } from 'react';

export interface AdProps {
    /** True only when the user has granted the system's tracking permission. */
    isPersonalised: boolean;
    onOpenPurchase: () => void;
}

export interface InterstitialProps extends AdProps {
    onClose: () => void;
}

/** A source of ads. The app decides when one may show: each is on screen only while mounted. */
export interface AdSlot {
    Banner: ComponentType<AdProps>;
    Interstitial: ComponentType<InterstitialProps>;
}
