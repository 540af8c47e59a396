// With TEST_STORE=1, metro.config.js puts this in place of src/platform/billing/billing.ts.
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StorePurchase } from '@src/core/purchase';
import type { Billing } from '@src/platform/billing/billing.types';
import { randomId } from '@src/platform/device/device';

import { testLedger } from './ledger';
import { TestStorePanel, useTestOutcome } from './TestStorePanel';
import { testStoreTexts } from './texts';

/** Stands for a store's cache on the device, which a reinstall empties. */
const CACHE_KEY = 'purchase.testStore';

const purchaseOf = (transactionId: string | null): StorePurchase | null =>
    transactionId === null ? null : { store: 'test', receipt: transactionId, transactionId };

const deliver = async (transactionId: string | null): Promise<StorePurchase | null> => {
    // The account has the purchase by now, so a full device must not turn it into a failure.
    if (transactionId) await AsyncStorage.setItem(CACHE_KEY, transactionId).catch(() => undefined);
    return purchaseOf(transactionId);
};

export const billing: Billing = {
    store: 'test',
    Footer: TestStorePanel,
    buy: async () => {
        const { outcome } = useTestOutcome.getState();
        if (outcome === 'cancel') return null;
        if (outcome === 'decline') throw new Error(testStoreTexts().declined);
        const transactionId = (await testLedger.read()) ?? `test-${randomId()}`;
        await testLedger.write(transactionId);
        return deliver(transactionId);
    },
    restore: async () => deliver(await testLedger.read()),
    getPrice: () => Promise.resolve('¥0'),
    getEntitlement: async () => {
        const owned = await testLedger.read();
        if (owned !== null && owned !== (await AsyncStorage.getItem(CACHE_KEY)))
            throw new Error('The store knows nothing on this device until Restore');
        return purchaseOf(owned);
    },
};
