import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, delMany, get, keys, promisifyRequest, type UseStore } from 'idb-keyval';

import type { KeyValueStore, Stores } from './stores';

const OBJECT_STORE = 'history';

const database: UseStore = createStore('study-timer-climbing', OBJECT_STORE);

/** `storage` is absent outside a secure context, such as a home network without HTTPS. */
const browser: Partial<Pick<Navigator, 'storage'>> = navigator;
let hasAskedToPersist = false;

// localStorage ends at 5 MB, which is about 30,000 climbs.
const history: KeyValueStore = {
    getItem: async (key) => (await get<string>(key, database)) ?? null,
    getAllKeys: () => keys<string>(database),
    multiRemove: (unused) => delMany([...unused], database),
    setItem: async (key, value) => {
        // The head will point here, so the value has to be on the disk and not just on its way.
        await database('readonly', ({ transaction: { db } }) => {
            const write = db.transaction(OBJECT_STORE, 'readwrite', { durability: 'strict' });
            write.objectStore(OBJECT_STORE).put(value, key);
            return promisifyRequest(write);
        });
        // Firefox prompts, so this waits until there is something to keep.
        if (!hasAskedToPersist) browser.storage?.persist().catch(() => undefined);
        hasAskedToPersist = true;
    },
};

export const stores: Stores = {
    main: AsyncStorage,
    history,
    // A browser has no keychain; its storage is private to the origin.
    secretUnder: (key) => ({
        read: () => AsyncStorage.getItem(key),
        write: (text) =>
            text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text),
    }),
};
