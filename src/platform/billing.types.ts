import type { StorePurchase } from '@src/core/purchase';

/** A store's own billing. A failure rejects with an Error whose message is fit to show. */
export interface Billing {
    store: StorePurchase['store'];
    /** Null if the user cancels. */
    buy: () => Promise<StorePurchase | null>;
    /** Asks the store account, which may prompt for a sign-in. Null if it owns nothing. */
    restore: () => Promise<StorePurchase | null>;
    /** What the store already knows on this device. It never prompts. */
    getEntitlement: () => Promise<StorePurchase | null>;
}

/** The test store's account: one transaction id, kept where a reinstall does not reach. */
export interface TestLedger {
    read: () => Promise<string | null>;
    write: (transactionId: string) => Promise<void>;
}
