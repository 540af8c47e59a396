import { z } from 'zod';

import { DAY_MS } from '@src/core/calendar';
import { addToFinds, type Finds } from '@src/core/encounters/finds';
import { creditedMetersOf } from '@src/core/sessions/minutes';
import type { Session } from '@src/core/sessions/session';

import { type Head, type SetAsideValue, timerOf } from '../head/head';
import { keysOfKind } from '../keys';
import { type KeyValueStore, parseStored, tryRead } from '../keyValueStore';
import { type Gap, gapSchema } from './gaps';
import type { HistoryIndex } from './historyIndex';
import { decodePage, describePage, type PageEntry, pageEntrySchema, withQueueOf } from './page';

/** What an index says that its pages cannot. Every version of the index has this much. */
const listingSchema = z.object({
    pages: z.array(
        pageEntrySchema
            .pick({
                key: true,
                firstStart: true,
                lastDay: true,
                count: true,
                meters: true,
                queued: true,
            })
            .extend({ fingerprints: z.string().optional() }),
    ),
    gaps: z.array(gapSchema).default([]),
});

type ListedPage = z.infer<typeof listingSchema>['pages'][number];

const gapOf = (lost: ListedPage, next: ListedPage | undefined): Gap => ({
    meters: lost.meters,
    from: lost.firstStart,
    // In any zone, a day is over within two days of its start in UTC.
    to: Math.min(next?.firstStart ?? Infinity, (lost.lastDay + 2) * DAY_MS),
    fingerprints: lost.fingerprints,
});

export interface Salvage {
    /** The intact pages, which stay where they are. */
    index: HistoryIndex;
    /** Readable sessions from everywhere else, still to be merged. */
    looseSessions: Session[];
    setAside: SetAsideValue[];
    isDamaged: boolean;
}

/** Makes the index again from all that can be read of the pages. */
export const salvageHistory = async (
    store: KeyValueStore,
    head: Head,
    now: number,
): Promise<Salvage> => {
    const keys = await store.getAllKeys();
    const setAside = new Map(head.setAside.map((value) => [value.key, value]));
    const putAside = (key: string, text: string | null | undefined) => {
        if (text === null) return;
        const unreadAt = text === undefined ? (setAside.get(key)?.unreadAt ?? now) : undefined;
        setAside.set(key, { key, unreadAt });
    };

    // Without the head, the newest index is the best guess: an index is written after its pages.
    const indexKey = head.history.indexKey ?? keysOfKind(keys, 'index')[0];
    const indexText = indexKey === undefined ? null : await tryRead(store, indexKey);
    const listing = parseStored(indexText, listingSchema);
    if (indexKey !== undefined && !listing) putAside(indexKey, indexText);

    const gaps = [...(listing?.gaps ?? [])];
    const looseSessions: Session[] = [];
    const finds: Finds = new Map();
    const kept: { entry: PageEntry; lastStart: number }[] = [];
    // The timer's own sessions must not be counted in a page as well.
    const { run, finished } = timerOf(head);
    const keptIds = new Set([run?.session.id, ...finished.map(({ id }) => id)]);
    const pageKeys = listing?.pages.map(({ key }) => key) ?? keysOfKind(keys, 'page');
    let isDamaged = !listing && (indexKey !== undefined || pageKeys.length > 0);

    for (const [position, key] of pageKeys.entries()) {
        const listed = listing?.pages[position];
        const text = await tryRead(store, key);
        const page = decodePage(text ?? '');
        const sessions = page.rows.map(({ session }) => session);
        if (!page.isIntact || (listed && listed.meters !== creditedMetersOf(sessions))) {
            putAside(key, text);
            if (listed) gaps.push(gapOf(listed, listing.pages[position + 1]));
            looseSessions.push(...sessions);
            isDamaged = true;
            continue;
        }
        setAside.delete(key);

        // Without the index nothing says what the server holds, so all of it is queued.
        const entry = describePage(key, withQueueOf(page.rows, listed ?? { queued: 0, count: 0 }));
        const lastStart = Math.max(...sessions.map(({ startedAt }) => startedAt));
        // A kill can leave an older or an uncommitted version of a page beside the one in use.
        const canStay =
            sessions.every(({ id }) => !keptIds.has(id)) &&
            kept.every(
                (other) =>
                    other.lastStart <= entry.firstStart || lastStart <= other.entry.firstStart,
            );
        if (canStay) {
            kept.push({ entry, lastStart });
            for (const session of sessions) {
                keptIds.add(session.id);
                addToFinds(finds, session);
            }
        } else looseSessions.push(...sessions);
    }

    kept.sort((a, b) => a.entry.firstStart - b.entry.firstStart || a.lastStart - b.lastStart);
    return {
        index: { pages: kept.map(({ entry }) => entry), finds: [...finds], gaps },
        looseSessions,
        setAside: [...setAside.values()],
        isDamaged,
    };
};
