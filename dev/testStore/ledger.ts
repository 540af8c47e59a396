import { getItemAsync, setItemAsync } from 'expo-secure-store';

/** The test store's account: one transaction id, kept where a reinstall does not reach. */
export interface TestLedger {
    read: () => Promise<string | null>;
    write: (transactionId: string) => Promise<void>;
}

const KEY = 'testStore.account';

/** The iOS keychain outlives a reinstall. Android removes the value with the app. */
export const testLedger: TestLedger = {
    read: () => getItemAsync(KEY),
    write: (transactionId) => setItemAsync(KEY, transactionId),
};
