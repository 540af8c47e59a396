import { addToFinds, type Finds } from '@src/core/encounters/finds';
import type { Session } from '@src/core/sessions/session';
import { transition } from '@src/core/timer/transition';

import { type Head, parseHead, type SetAsideValue } from '../head';
import { keysOfKind } from '../keys';
import { type KeyValueStore, parseStored, tryRead } from '../keyValueStore';
import { type HistoryIndex, historyIndexSchema } from './historyIndex';
import { decodePage, describePage, type PageEntry } from './page';

export interface Salvage {
    /** The intact pages, which stay where they are. */
    index: HistoryIndex;
    /** Readable sessions from everywhere else, still to be merged. */
    looseSessions: Session[];
    setAside: SetAsideValue[];
}

/** Gathers all that can be read of a history whose head, index or pages are damaged. */
export const salvageHistory = async (
    store: KeyValueStore,
    head: Head,
    headKey: string,
    now: number,
): Promise<Salvage> => {
    const keys = await store.getAllKeys();
    const setAside: SetAsideValue[] = [];
    const looseSessions: Session[] = [];
    const unreadSince = (key: string) => head.setAside.find((value) => value.key === key)?.unreadAt;

    const read = async (key: string): Promise<string | undefined> => {
        const text = await tryRead(store, key);
        if (text === undefined) setAside.push({ key, unreadAt: unreadSince(key) ?? now });
        return text ?? undefined;
    };

    for (const key of keysOfKind(keys, 'head').filter((other) => other !== headKey)) {
        const text = await read(key);
        const timer = parseHead(text)?.timer;
        if (timer) {
            // Its climb went on until the app gave up on it.
            const endedAt = unreadSince(key) ?? timer.run?.seenAt ?? now;
            looseSessions.push(...transition(timer, { type: 'stop' }, endedAt).timer.finished);
        } else if (text !== undefined) setAside.push({ key });
    }

    for (const key of keysOfKind(keys, 'index')) {
        const text = await read(key);
        if (text !== undefined && !parseStored(text, historyIndexSchema)) setAside.push({ key });
    }

    const finds: Finds = new Map();
    const kept: { entry: PageEntry; lastStart: number }[] = [];
    // The timer's own sessions must not be counted in a page as well.
    const { run, finished } = head.timer;
    const keptIds = new Set([run?.session.id, ...finished.map(({ id }) => id)]);
    for (const key of keysOfKind(keys, 'page')) {
        const text = await read(key);
        if (text === undefined) continue;
        const { rows, isIntact } = decodePage(text);
        const sessions = rows.map(({ session }) => session);
        if (!isIntact) setAside.push({ key });

        const entry = describePage(key, rows);
        const lastStart = Math.max(...sessions.map(({ startedAt }) => startedAt));
        // A kill can leave an older or an uncommitted version of a page beside the one in use.
        const canStay =
            isIntact &&
            sessions.every(({ id }) => !keptIds.has(id)) &&
            kept.every(
                (page) => page.lastStart <= entry.firstStart || lastStart <= page.entry.firstStart,
            );
        if (canStay) {
            kept.push({ entry, lastStart });
            for (const { id, encounters } of sessions) {
                keptIds.add(id);
                addToFinds(finds, encounters);
            }
        } else looseSessions.push(...sessions);
    }

    kept.sort((a, b) => a.entry.firstStart - b.entry.firstStart || a.lastStart - b.lastStart);
    return {
        index: { pages: kept.map(({ entry }) => entry), finds: [...finds] },
        looseSessions,
        setAside,
    };
};
