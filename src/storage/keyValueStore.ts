import type { z } from 'zod';

import type { KeyValueStore } from '@src/platform/stores/stores';

export type { KeyValueStore };

/** The same store, refusing every write while another browser tab is the one that writes. */
export const guardWrites = (store: KeyValueStore, canWrite: () => boolean): KeyValueStore => {
    const ifAllowed = (write: () => Promise<void>) =>
        canWrite() ? write() : Promise.reject(new Error('Another tab is in use'));
    return {
        getItem: (key) => store.getItem(key),
        getAllKeys: () => store.getAllKeys(),
        setItem: (key, value) => ifAllowed(() => store.setItem(key, value)),
        multiRemove: (keys) => ifAllowed(() => store.multiRemove(keys)),
    };
};

const READ_ATTEMPTS = 3;

/** Gives null for an absent key and undefined for a value that cannot be read. */
export const tryRead = async (
    store: KeyValueStore,
    key: string,
): Promise<string | null | undefined> => {
    for (let attempt = 0; attempt < READ_ATTEMPTS; attempt++) {
        try {
            return await store.getItem(key);
        } catch {
            // A busy database often answers the next time.
        }
    }
    return undefined;
};

/** Gives undefined unless the text is JSON that fits the schema. */
export const parseStored = <Value>(
    text: string | null | undefined,
    schema: z.ZodType<Value>,
): Value | undefined => {
    try {
        return schema.parse(JSON.parse(text ?? ''));
    } catch {
        return undefined;
    }
};
