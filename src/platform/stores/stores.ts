import AsyncStorage from '@react-native-async-storage/async-storage';
import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** The part of AsyncStorage in use. Only a single `setItem` is assumed to be atomic. */
export interface KeyValueStore {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    getAllKeys: () => Promise<readonly string[]>;
    multiRemove: (keys: readonly string[]) => Promise<void>;
}

/** One text that only this app may read. */
export interface SecretStore {
    read: () => Promise<string | null>;
    /** Null removes it. */
    write: (text: string | null) => Promise<void>;
}

export interface Stores {
    main: KeyValueStore;
    /** Has room for years of climbs. */
    history: KeyValueStore;
    secretUnder: (key: string) => SecretStore;
}

// A sync that started in front may still need the secret after the phone is locked.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const stores: Stores = {
    main: AsyncStorage,
    history: AsyncStorage,
    secretUnder: (key) => ({
        read: () => getItemAsync(key, options),
        write: (text) =>
            text === null ? deleteItemAsync(key, options) : setItemAsync(key, text, options),
    }),
};
