import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StorePurchase } from '@src/core/purchase';
import type { ApiRequest } from '@src/data/api/apiRequest';
import {
    type HeldPurchase,
    readHeldPurchase,
    verifyReceipt,
    writeHeldPurchase,
} from '@src/data/purchase/heldPurchase';
import type { Billing } from '@src/platform/billing/billing.types';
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
    hasStore: boolean;
    StoreFooter: Billing['Footer'];
    /** As the store writes it. Null if it does not say. */
    readPrice: () => Promise<string | null>;
    open: () => Promise<void>;
    /** Reads the stored purchase, which another tab may have changed. */
    load: () => Promise<void>;
    /** Asks the store: it may hold a purchase that was never saved here, or have refunded one. */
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
        save: () => writeHeldPurchase(store, held),
        showFailing: (isSaveFailing) => view.setState({ isSaveFailing }),
        report,
    });

    const hold = (purchase: HeldPurchase | undefined): void => {
        held = purchase;
        view.setState({ isPremium: held?.premium === true, isRefused: held?.premium === false });
    };

    const load = async (): Promise<void> => {
        const stored = await readHeldPurchase(store);
        // A test purchase left by another build is worth nothing here.
        hold(stored?.store === billing?.store ? stored : undefined);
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
        const asked = held;
        void verify();
        // Undefined is no answer, which changes nothing. Null is the store's word that nothing is owned.
        const owned = await billing?.getEntitlement().catch(() => undefined);
        if (owned === undefined || held?.transactionId !== asked?.transactionId) return;
        if (owned === null && held?.premium) {
            hold(undefined);
            await save();
        } else if (owned && !held?.premium && owned.transactionId !== held?.transactionId) {
            await accept(owned);
        }
    };

    return {
        view,
        hasStore: billing !== null,
        StoreFooter: billing?.Footer,
        readPrice: async () => (await billing?.getPrice?.()) ?? null,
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
