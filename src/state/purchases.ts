import { AppState } from 'react-native';

import type { StorePurchase } from '@src/core/purchase';
import {
    HELD_PURCHASE_KEY,
    type HeldPurchase,
    readHeldPurchase,
    writeHeldPurchase,
} from '@src/data/purchase/heldPurchase';
import { verifyReceipt } from '@src/data/purchase/verifyReceipt';
import { billing } from '@src/platform/billing';
import { tabTurn } from '@src/platform/tabTurn';

import { createRetryingSave } from './retryingSave';
import { useEntitlement } from './useEntitlement';

let held: HeldPurchase | undefined;

const save = createRetryingSave(
    async () => {
        if (held) await writeHeldPurchase(held);
    },
    (isSaveFailing) => useEntitlement.setState({ isSaveFailing }),
);

const hold = (purchase: HeldPurchase): void => {
    held = purchase;
    useEntitlement.setState({ isPremium: purchase.premium, isRefused: !purchase.premium });
};

const load = async (): Promise<void> => {
    const stored = await readHeldPurchase();
    // A test purchase left by another build is worth nothing here.
    if (stored && stored.store === billing?.store) hold(stored);
};

const verify = async (): Promise<void> => {
    const asked = held;
    if (!asked?.premium || asked.verifiedAt !== null) return;
    const verdict = await verifyReceipt(asked);
    // A newer receipt may have arrived meanwhile, and this verdict is not about it.
    if (!verdict || held?.receipt !== asked.receipt) return;
    hold({ ...asked, ...verdict });
    await save();
};

/** The store's word unlocks at once; the server's follows when it can be reached. */
const accept = async (purchase: StorePurchase): Promise<void> => {
    hold({ ...purchase, premium: true, verifiedAt: null });
    await save();
    void verify();
};

/** Picks up a purchase that was paid for but never saved, or approved while the app was away. */
const reconcile = async (): Promise<void> => {
    const owned = held?.premium ? null : await billing?.getEntitlement().catch(() => null);
    if (owned && owned.transactionId !== held?.transactionId) await accept(owned);
    else void verify();
};

export type StoreRequest = 'buy' | 'restore';

/** False if the user cancelled or there was nothing to restore. Rejects with the store's error. */
export const askStore = async (request: StoreRequest): Promise<boolean> => {
    const purchase = await billing?.[request]();
    if (purchase) await accept(purchase);
    return Boolean(purchase);
};

export const startPurchases = (): void => {
    void load()
        .then(reconcile)
        .then(() => useEntitlement.setState({ isLoaded: true }));
    AppState.addEventListener('change', (state) => {
        if (state === 'active') void reconcile();
    });
    tabTurn.onOtherTabWrite((key) => {
        if (key === HELD_PURCHASE_KEY) void load();
    });
};
