import { z } from 'zod';

import { entitlementSchema, storePurchaseSchema } from '@src/core/purchase';
import { deviceStore } from '@src/storage/deviceStorage';
import { parseStored, tryRead } from '@src/storage/keyValueStore';

/** Not under `climb.`: it belongs to the store account, so deleting the app's account keeps it. */
export const HELD_PURCHASE_KEY = 'purchase.entitlement';

/** The entitlement with its receipt. `premium` is false once the server has refused that. */
const heldPurchaseSchema = z.object({ ...entitlementSchema.shape, ...storePurchaseSchema.shape });

export type HeldPurchase = z.infer<typeof heldPurchaseSchema>;

export const readHeldPurchase = async (): Promise<HeldPurchase | undefined> =>
    parseStored(await tryRead(deviceStore, HELD_PURCHASE_KEY), heldPurchaseSchema);

export const writeHeldPurchase = (held: HeldPurchase): Promise<void> =>
    deviceStore.setItem(HELD_PURCHASE_KEY, JSON.stringify(held));
