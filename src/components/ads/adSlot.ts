import type { AdSlot } from '@src/platform/ads.types';

import { HouseBanner } from './HouseBanner';
import { HouseInterstitial } from './HouseInterstitial';

/** The app's own ads for Premium, which fetch and track nothing. A network's adapter goes here. */
export const adSlot: AdSlot = { Banner: HouseBanner, Interstitial: HouseInterstitial };
