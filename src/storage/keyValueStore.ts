import type { z } from 'zod';

/** The part of AsyncStorage in use. Only a single `setItem` is assumed to be atomic. */
export interface KeyValueStore {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    getAllKeys: () => Promise<readonly string[]>;
    multiRemove: (keys: readonly string[]) => Promise<void>;
}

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
