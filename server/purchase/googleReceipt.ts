import { type KeyObject, verify } from 'node:crypto';
import { z } from 'zod';

import { insist, orRefuse, type ReceiptCheck } from './receiptCheck';

const PURCHASED = 0;

export interface GoogleSettings {
    licenseKey: KeyObject;
    packageName: string;
    productId: string;
}

const envelopeSchema = z.object({ originalJson: z.string(), signature: z.base64() });

const purchaseSchema = z.object({
    packageName: z.string(),
    productId: z.string(),
    purchaseState: z.number(),
    purchaseToken: z.string().min(1),
    orderId: z.string().min(1).optional().catch(undefined),
});

/** Checks Play's purchase JSON, byte for byte, against its RSA signature. */
export const googleReceiptCheck =
    (settings: GoogleSettings): ReceiptCheck =>
    async (receipt) => {
        const malformed = 'It is not a signed Google Play purchase.';
        const { originalJson, signature } = await orRefuse(malformed, () =>
            envelopeSchema.parse(JSON.parse(receipt)),
        );
        const signatureBytes = Buffer.from(signature, 'base64');
        insist(
            verify('sha1', Buffer.from(originalJson), settings.licenseKey, signatureBytes),
            'Its signature does not match.',
        );

        const purchase = await orRefuse(malformed, () =>
            purchaseSchema.parse(JSON.parse(originalJson)),
        );
        insist(purchase.packageName === settings.packageName, 'It is for another app.');
        insist(purchase.productId === settings.productId, 'It is for another product.');
        insist(purchase.purchaseState === PURCHASED, 'It is not paid for, or was refunded.');
        // A purchase made with a promo code has no order.
        return purchase.orderId ?? purchase.purchaseToken;
    };
