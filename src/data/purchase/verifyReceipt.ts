import { type Entitlement, entitlementSchema, type StoreReceipt } from '@src/core/purchase';
import { ApiError, requestApi } from '@src/data/api/client';

type Verdict = Pick<Entitlement, 'premium' | 'verifiedAt'>;

/** Null when the server gave no verdict: it is out of reach, or cannot check this store. */
export const verifyReceipt = async ({ store, receipt }: StoreReceipt): Promise<Verdict | null> => {
    try {
        const { premium, verifiedAt } = await requestApi({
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
