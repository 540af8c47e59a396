interface Limits {
    valueChars?: number;
    totalChars?: number;
}

/**
 * AsyncStorage in memory, with a phone's limits and the faults that a test switches on. A
 * second store of the same process, given as `beside`, dies with it.
 */
export const createMemoryStore = (
    values = new Map<string, string>(),
    limits: Limits = {},
    beside?,
) => {
    const size = () => [...values].reduce((sum, [key, text]) => sum + key.length + text.length, 0);
    const faults = {
        /** The process dies at this write, counting from 0: it and all after it never land. */
        killAtWrite: Infinity,
        canWrite: (_key: string) => Boolean(_key),
        canRead: (_key: string) => Boolean(_key),
    };
    const log = { reads: [] as string[], writes: [] as { key: string; chars: number }[] };
    const process = beside ?? { log, faults };
    const isDead = () => process.log.writes.length > process.faults.killAtWrite;
    const survive = async (key: string, chars: number) => {
        process.log.writes.push({ key, chars });
        if (isDead()) throw new Error('killed');
    };

    return {
        values,
        faults,
        log,
        size,
        isDead,
        getAllKeys: async () => [...values.keys()],
        getItem: async (key: string) => {
            log.reads.push(key);
            const text = values.get(key) ?? null;
            // Android stores an oversized value and then cannot read it.
            const isTooBig = (text?.length ?? 0) > (limits.valueChars ?? Infinity);
            if (isTooBig || !faults.canRead(key)) throw new Error('read failed');
            return text;
        },
        setItem: async (key: string, text: string) => {
            await survive(key, text.length);
            const growth = text.length - (values.get(key)?.length ?? -key.length);
            const isFull = limits.totalChars !== undefined && size() + growth > limits.totalChars;
            if (isFull || !faults.canWrite(key)) throw new Error('write failed');
            values.set(key, text);
        },
        multiRemove: async (keys: readonly string[]) => {
            for (const key of keys) {
                await survive(key, 0);
                values.delete(key);
            }
        },
    };
};

export type MemoryStore = ReturnType<typeof createMemoryStore>;
