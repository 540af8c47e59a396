import { z } from 'zod';

import {
    type Entitlement,
    entitlementSchema,
    storePurchaseSchema,
    type StoreReceipt,
} from '@src/core/purchase';
import { type KeyValueStore, parseStored, tryRead } from '@src/storage/keyValueStore';

import { ApiError, type ApiRequest } from '../api/apiRequest';

/** Not under `climb.`: it belongs to the store account, so deleting the app's account keeps it. */
export const HELD_PURCHASE_KEY = 'purchase.entitlement';

/** The entitlement with its receipt. `premium` is false once the server has refused that. */
const heldPurchaseSchema = z.object({ ...entitlementSchema.shape, ...storePurchaseSchema.shape });

export type HeldPurchase = z.infer<typeof heldPurchaseSchema>;

export const readHeldPurchase = async (store: KeyValueStore): Promise<HeldPurchase | undefined> =>
    parseStored(await tryRead(store, HELD_PURCHASE_KEY), heldPurchaseSchema);

export const writeHeldPurchase = (
    store: KeyValueStore,
    held: HeldPurchase | undefined,
): Promise<void> =>
    held
        ? store.setItem(HELD_PURCHASE_KEY, JSON.stringify(held))
        : store.multiRemove([HELD_PURCHASE_KEY]);

type Verdict = Pick<Entitlement, 'premium' | 'verifiedAt'>;

/** Null when the server gave no verdict: it is out of reach, or cannot check this store. */
export const verifyReceipt = async (
    request: ApiRequest,
    { store, receipt }: StoreReceipt,
): Promise<Verdict | null> => {
    try {
        const { premium, verifiedAt } = await request({
            method: 'POST',
            path: '/purchase/verify',
            body: { store, receipt },
            answer: entitlementSchema,
        });
        return premium ? { premium, verifiedAt } : null;
    } catch (error) {
        const isInvalid = error instanceof ApiError && error.status === 422;
        return isInvalid ? { premium: false, verifiedAt: null } : null;
    }
};
