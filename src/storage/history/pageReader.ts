import { creditedMetersOf } from '@src/core/sessions/minutes';
import type { Session } from '@src/core/sessions/session';

import { type KeyValueStore, parseStored, tryRead } from '../keyValueStore';
import { EMPTY_INDEX, type HistoryIndex, historyIndexSchema } from './historyIndex';
import { decodePage, type PageEntry, withQueueOf } from './page';
import type { HistoryRow } from './row';

/** A stored value is missing, unreadable or not what the index says. */
export class DamagedRecordError extends Error {
    constructor(key: string) {
        super(`The stored value ${key} is damaged`);
    }
}

export interface PageReader {
    readIndex: (key: string | null) => Promise<HistoryIndex>;
    readRows: (page: PageEntry) => Promise<HistoryRow[]>;
    /** Remembered while the index lasts, because a screen's charts and lists share pages. */
    readSessions: (pages: readonly PageEntry[]) => Promise<Session[]>;
}

/** A committed index or page never changes, so what is remembered here cannot go stale. */
export const createPageReader = (store: KeyValueStore): PageReader => {
    let latest: { key: string | null; index: HistoryIndex } = { key: null, index: EMPTY_INDEX };
    const decodedPages = new WeakMap<PageEntry, Session[]>();

    const readRows: PageReader['readRows'] = async (page) => {
        const { rows, isIntact } = decodePage((await tryRead(store, page.key)) ?? '');
        if (!isIntact || creditedMetersOf(rows.map(({ session }) => session)) !== page.meters) {
            throw new DamagedRecordError(page.key);
        }
        return withQueueOf(rows, page);
    };

    return {
        readRows,
        readIndex: async (key) => {
            if (key === null) return EMPTY_INDEX;
            if (key === latest.key) return latest.index;
            const index = parseStored(await tryRead(store, key), historyIndexSchema);
            if (!index) throw new DamagedRecordError(key);
            latest = { key, index };
            return index;
        },
        readSessions: async (pages) => {
            const all: Session[] = [];
            for (const page of pages) {
                const sessions =
                    decodedPages.get(page) ?? (await readRows(page)).map(({ session }) => session);
                decodedPages.set(page, sessions);
                all.push(...sessions);
            }
            return all;
        },
    };
};
