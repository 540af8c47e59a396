import { sumOf } from '@src/core/sumOf';

import { type KeyValueStore, parseStored, tryRead } from '../keyValueStore';
import { EMPTY_INDEX, type HistoryIndex, historyIndexSchema } from './historyIndex';
import { decodePage, linesOf, type PageEntry } from './page';
import { type HistoryRow, packedIdOfLine } from './row';

/** A stored value is missing, unreadable or not what the index says. */
export class DamagedRecordError extends Error {
    constructor(key: string) {
        super(`The stored value ${key} is damaged`);
    }
}

export interface PageReader {
    readIndex: (key: string | null) => Promise<HistoryIndex>;
    readRows: (page: PageEntry) => Promise<HistoryRow[]>;
    /** Much cheaper than the rows. */
    readPackedIds: (page: PageEntry) => Promise<string[]>;
}

/** A committed index or page never changes, so what is remembered here cannot go stale. */
export const createPageReader = (store: KeyValueStore): PageReader => {
    let latest: { key: string | null; index: HistoryIndex } = { key: null, index: EMPTY_INDEX };
    const packedIds = new Map<string, string>();

    const readText = async (key: string): Promise<string> => {
        const text = await tryRead(store, key);
        if (typeof text !== 'string') throw new DamagedRecordError(key);
        return text;
    };

    return {
        readIndex: async (key) => {
            if (key === null) return EMPTY_INDEX;
            if (key === latest.key) return latest.index;
            const index = parseStored(await readText(key), historyIndexSchema);
            if (!index) throw new DamagedRecordError(key);
            latest = { key, index };
            const liveKeys = new Set(index.pages.map((page) => page.key));
            for (const known of packedIds.keys()) if (!liveKeys.has(known)) packedIds.delete(known);
            return index;
        },
        readRows: async ({ key, count, meters }) => {
            const { rows, isIntact } = decodePage(await readText(key));
            const readMeters = sumOf(rows, ({ session }) => session.creditedMinutes);
            if (!isIntact || rows.length !== count || readMeters !== meters) {
                throw new DamagedRecordError(key);
            }
            return rows;
        },
        readPackedIds: async ({ key, count }) => {
            // Kept as one string a page: ten years of separate strings would take several MB.
            const joined =
                packedIds.get(key) ??
                linesOf(await readText(key))
                    .map(packedIdOfLine)
                    .join('\n');
            const ids = linesOf(joined);
            if (ids.length !== count) throw new DamagedRecordError(key);
            packedIds.set(key, joined);
            return ids;
        },
    };
};
