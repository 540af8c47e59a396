import type { ComponentType } from 'react';

import { HouseBanner } from './HouseBanner';
import { HouseInterstitial } from './HouseInterstitial';

export interface AdProps {
    /** True only when the user has granted the system's tracking permission. */
    isPersonalised: boolean;
    /** False in a build with no store, where nothing may offer Premium. */
    canBuyPremium: boolean;
    onOpenPurchase: () => void;
}

export interface InterstitialProps extends AdProps {
    onClose: () => void;
}

/** A source of ads. The app decides when one may show: each is on screen only while mounted. */
interface AdSlot {
    Banner: ComponentType<AdProps>;
    Interstitial: ComponentType<InterstitialProps>;
}

/** The app's own ads for Premium, or neutral ones, which fetch and track nothing. A network's adapter goes here. */
export const adSlot: AdSlot = { Banner: HouseBanner, Interstitial: HouseInterstitial };
