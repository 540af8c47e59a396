import Constants from 'expo-constants';

import type { StorePurchase } from '@src/core/purchase';

import { testStore } from './testStore';

/** A store's own billing. A failure rejects with an Error whose message is fit to show. */
export interface Billing {
    store: StorePurchase['store'];
    /** Null if the user cancels. */
    buy: () => Promise<StorePurchase | null>;
    /** Asks the store account, which may prompt for a sign-in. Null if it owns nothing. */
    restore: () => Promise<StorePurchase | null>;
    /** It never prompts. Null ends Premium, so it rejects where the store cannot say. */
    getEntitlement: () => Promise<StorePurchase | null>;
    /** In the buyer's currency, such as "¥480". */
    getPrice?: () => Promise<string>;
}

/** Null in a build with no store. A `Billing` for the real stores takes the place of that null. */
export const billing = Constants.expoConfig?.extra?.isTestStore === true ? testStore : null;
