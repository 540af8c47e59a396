import type { ComponentType } from 'react';

import type { StorePurchase } from '@src/core/purchase';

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
    /** What the store adds beneath the offer, such as its terms. */
    Footer?: ComponentType;
}
