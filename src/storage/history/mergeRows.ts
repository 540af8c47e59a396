import { addToFinds, takeFromFinds } from '@src/core/encounters/finds';
import { isSameCopy, mergeCopies } from '@src/core/sessions/merge';
import type { Session } from '@src/core/sessions/session';

import { type HistoryIndex, homePageOf } from './historyIndex';
import { describePage, encodePages, type PageEntry } from './page';
import type { PageReader } from './pageReader';
import { type HistoryRow, packId } from './row';

/**
 * `timer`: just climbed here, so in no page. `device`: a backup or an edit. `server`: the server
 * holds exactly this copy. `resend`: to be queued even if unchanged.
 */
export type Origin = 'timer' | 'device' | 'server' | 'resend';

export interface Arrival {
    session: Session;
    origin: Origin;
}

type OpenPages = Map<PageEntry | undefined, Map<string, HistoryRow>>;

/** Opens the pages where the arrivals belong, and any other that holds a copy of one. */
const openPagesFor = async (
    arrivals: readonly Arrival[],
    index: HistoryIndex,
    reader: PageReader,
): Promise<OpenPages> => {
    const pages: OpenPages = new Map();
    const open = async (page: PageEntry | undefined) => {
        const rows = page ? await reader.readRows(page) : [];
        pages.set(page, new Map(rows.map((row) => [row.session.id, row])));
    };

    const notAtHome = new Set<string>();
    for (const { session, origin } of arrivals) {
        const home = homePageOf(index, session.startedAt);
        if (!pages.has(home)) await open(home);
        if (origin !== 'timer' && !pages.get(home)?.has(session.id))
            notAtHome.add(packId(session.id));
    }

    // Copies of one session differ in their start if the clock was set back between them.
    for (const page of notAtHome.size > 0 ? index.pages : []) {
        if (pages.has(page)) continue;
        if ((await reader.readPackedIds(page)).some((id) => notAtHome.has(id))) await open(page);
    }
    return pages;
};

const mergedRow = (old: HistoryRow | undefined, { session: copy, origin }: Arrival): HistoryRow => {
    const session = old ? mergeCopies(old.session, copy) : copy;
    const isUnchanged = old !== undefined && isSameCopy(old.session, session);
    const wasSettled = isUnchanged && !old.isQueued && origin !== 'resend';
    const isQueued = !wasSettled && !(origin === 'server' && isSameCopy(copy, session));
    return isUnchanged && isQueued === old.isQueued ? old : { session, isQueued };
};

/**
 * Merges sessions into history by id. Changed pages are written under new keys, so nothing in use
 * is touched until the returned index is committed. Returns the same index if nothing changed.
 */
export const mergeRows = async (
    arrivals: readonly Arrival[],
    index: HistoryIndex,
    reader: PageReader,
    writePage: (text: string) => Promise<string>,
): Promise<HistoryIndex> => {
    const pages = await openPagesFor(arrivals, index, reader);
    const stored = new Map<string, { row: HistoryRow; page: PageEntry | undefined }>();
    for (const [page, rows] of pages) for (const [id, row] of rows) stored.set(id, { row, page });

    const finds = new Map(index.finds);
    const changed = new Set<PageEntry | undefined>();
    for (const arrival of arrivals) {
        const old = stored.get(arrival.session.id);
        const row = mergedRow(old?.row, arrival);
        if (row === old?.row) continue;
        const { session } = row;
        addToFinds(finds, session.encounters);
        takeFromFinds(finds, old?.row.session.encounters ?? []);

        const hasStayed = old?.row.session.startedAt === session.startedAt;
        const page = hasStayed ? old.page : homePageOf(index, session.startedAt);
        if (old) {
            pages.get(old.page)?.delete(session.id);
            changed.add(old.page);
        }
        pages.get(page)?.set(session.id, row);
        changed.add(page);
    }
    if (changed.size === 0) return index;

    const entries: PageEntry[] = [];
    for (const page of index.pages.length > 0 ? index.pages : [undefined]) {
        if (page && !changed.has(page)) {
            entries.push(page);
            continue;
        }
        for (const { rows, text } of encodePages([...(pages.get(page)?.values() ?? [])])) {
            entries.push(describePage(await writePage(text), rows));
        }
    }
    return { pages: entries, finds: [...finds] };
};
