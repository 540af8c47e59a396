import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StorePurchase } from '@src/core/purchase';
import type { ApiRequest } from '@src/data/api/apiRequest';
import {
    type HeldPurchase,
    readHeldPurchase,
    verifyReceipt,
    writeHeldPurchase,
} from '@src/data/purchase/heldPurchase';
import type { Billing } from '@src/platform/billing/billing';
import type { KeyValueStore } from '@src/storage/keyValueStore';

import { createRetryingSave } from '../retryingSave';

export interface EntitlementView {
    /** No ad shows before this, so a buyer never sees one flash by. */
    isLoaded: boolean;
    isPremium: boolean;
    /** The server found the last receipt invalid. */
    isRefused: boolean;
    isSaveFailing: boolean;
}

export type StoreRequest = 'buy' | 'restore';

export interface Purchases {
    view: StoreApi<EntitlementView>;
    /** Null in a build with no store. */
    storeName: Billing['store'] | null;
    open: () => Promise<void>;
    /** Reads the stored purchase, which another tab may have changed. */
    load: () => Promise<void>;
    /** Picks up a purchase that was paid for but never saved, or approved while the app was away. */
    reconcile: () => Promise<void>;
    /** False if the user cancelled or there was nothing to restore. Rejects with the store's error. */
    askStore: (request: StoreRequest) => Promise<boolean>;
}

interface PurchaseParts {
    store: KeyValueStore;
    billing: Billing | null;
    request: ApiRequest;
    report: (error: unknown, place: string) => void;
}

export const createPurchases = ({ store, billing, request, report }: PurchaseParts): Purchases => {
    const view = createStore<EntitlementView>(() => ({
        isLoaded: false,
        isPremium: false,
        isRefused: false,
        isSaveFailing: false,
    }));
    let held: HeldPurchase | undefined;

    const save = createRetryingSave({
        save: async () => {
            if (held) await writeHeldPurchase(store, held);
        },
        showFailing: (isSaveFailing) => view.setState({ isSaveFailing }),
        report,
    });

    const hold = (purchase: HeldPurchase): void => {
        held = purchase;
        view.setState({ isPremium: purchase.premium, isRefused: !purchase.premium });
    };

    const load = async (): Promise<void> => {
        const stored = await readHeldPurchase(store);
        // A test purchase left by another build is worth nothing here.
        if (stored && stored.store === billing?.store) hold(stored);
    };

    const verify = async (): Promise<void> => {
        const asked = held;
        if (!asked?.premium || asked.verifiedAt !== null) return;
        const verdict = await verifyReceipt(request, asked);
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

    const reconcile = async (): Promise<void> => {
        const owned = held?.premium ? null : await billing?.getEntitlement().catch(() => null);
        if (owned && owned.transactionId !== held?.transactionId) await accept(owned);
        else void verify();
    };

    return {
        view,
        storeName: billing?.store ?? null,
        load,
        reconcile,
        open: async () => {
            await load();
            await reconcile();
            view.setState({ isLoaded: true });
        },
        askStore: async (storeRequest) => {
            const purchase = await billing?.[storeRequest]();
            if (purchase) await accept(purchase);
            return Boolean(purchase);
        },
    };
};
