import type { TestLedger } from './ledger';

const COOKIE = 'testStoreAccount';
// The longest that browsers allow.
const LIFETIME_SECONDS = 400 * 24 * 60 * 60;

/** A cookie, because the app's own data is in localStorage. */
export const testLedger: TestLedger = {
    read: () =>
        Promise.resolve(new RegExp(`(?:^|; )${COOKIE}=([^;]+)`).exec(document.cookie)?.[1] ?? null),
    write: (transactionId) => {
        document.cookie = `${COOKIE}=${transactionId}; max-age=${LIFETIME_SECONDS}; path=/; samesite=strict`;
        return Promise.resolve();
    },
};
