import { getItemAsync, setItemAsync } from 'expo-secure-store';

import type { TestLedger } from './billing.types';

const KEY = 'testStore.account';

/** The iOS keychain outlives a reinstall. Android removes the value with the app. */
export const testLedger: TestLedger = {
    read: () => getItemAsync(KEY),
    write: (transactionId) => setItemAsync(KEY, transactionId),
};
