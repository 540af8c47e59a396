import { z } from 'zod';

/** The id under which both stores sell the one-time unlock. */
export const UNLOCK_PRODUCT_ID = 'premium_unlock';

/** A store's proof of purchase, and the body of `POST /purchase/verify`. */
export const storeReceiptSchema = z.object({
    store: z.enum(['apple', 'google', 'test']),
    receipt: z.string().min(1).max(20_000),
});

export const storePurchaseSchema = storeReceiptSchema.extend({ transactionId: z.string() });

export const entitlementSchema = z.object({
    premium: z.boolean(),
    transactionId: z.string().nullable(),
    verifiedAt: z.iso.datetime().nullable(),
});

export type StoreReceipt = z.infer<typeof storeReceiptSchema>;
export type StorePurchase = z.infer<typeof storePurchaseSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
