import { addToFinds, takeFromFinds } from '@src/core/encounters/finds';
import { type GiveWay, mapInSlices, type OnProgress } from '@src/core/scheduling';
import { isSameCopy, mergeCopies } from '@src/core/sessions/merge';
import type { Session } from '@src/core/sessions/session';

import { fillGaps, FINGERPRINT_LENGTH, fingerprintOf } from './gaps';
import { type HistoryIndex, homePageOf } from './historyIndex';
import { describePage, encodePages, type PageEntry } from './page';
import type { PageReader } from './pageReader';
import type { HistoryRow } from './row';

/**
 * `timer`: just climbed here, so in no page. `device`: a backup, an edit or a repair. `server`: the
 * server holds exactly this copy.
 */
export type Origin = 'timer' | 'device' | 'server';

export interface Arrival {
    session: Session;
    origin: Origin;
}

/** What a copy did to the list of climbs. `deletedNow`: it was listed here, and the copy deleted it. */
export type Outcome = 'added' | 'alreadyHere' | 'staysDeleted' | 'deletedNow';

export const outcomeOf = (held: Session | undefined, copy: Session): Outcome => {
    if (held && !held.deleted) return copy.deleted ? 'deletedNow' : 'alreadyHere';
    return held || copy.deleted ? 'staysDeleted' : 'added';
};

interface MergeTools {
    reader: PageReader;
    writePage: (text: string) => Promise<string>;
    giveWay: GiveWay;
    onProgress?: OnProgress;
}

/** By page and then by id. A history with no pages has its rows under undefined. */
type OpenPages = Map<PageEntry | undefined, Map<string, HistoryRow>>;

const hasAnyOf = ({ fingerprints }: PageEntry, wanted: ReadonlySet<string>): boolean => {
    for (let start = 0; start < fingerprints.length; start += FINGERPRINT_LENGTH) {
        if (wanted.has(fingerprints.slice(start, start + FINGERPRINT_LENGTH))) return true;
    }
    return false;
};

/** Opens the pages where the arrivals belong, and any other that holds a copy of one. */
const openPagesFor = async (
    arrivals: readonly Arrival[],
    index: HistoryIndex,
    { reader, giveWay }: MergeTools,
): Promise<OpenPages> => {
    const needed = new Set<PageEntry | undefined>();
    const wanted = new Set<string>();
    const note = ({ session, origin }: Arrival) => {
        needed.add(homePageOf(index, session.startedAt));
        if (origin !== 'timer') wanted.add(fingerprintOf(session.id));
    };
    await mapInSlices(arrivals, note, giveWay);
    // Copies of one session differ in their start if the clock was set back between them.
    for (const page of wanted.size > 0 ? index.pages : []) {
        if (hasAnyOf(page, wanted)) needed.add(page);
    }

    const pages: OpenPages = new Map();
    for (const page of needed) {
        const rows = page ? await reader.readRows(page) : [];
        pages.set(page, new Map(rows.map((row) => [row.session.id, row])));
    }
    return pages;
};

const mergedRow = (old: HistoryRow | undefined, { session: copy, origin }: Arrival): HistoryRow => {
    const session = mergeCopies(old?.session ?? copy, copy);
    const isUnchanged = old !== undefined && isSameCopy(old.session, session);
    const wasSettled = isUnchanged && !old.isQueued;
    const isQueued = !wasSettled && !(origin === 'server' && isSameCopy(copy, session));
    return isUnchanged && isQueued === old.isQueued ? old : { session, isQueued };
};

/**
 * Merges sessions into history by id. Changed pages are written under new keys, so nothing in use
 * is touched until the returned index is committed. It is the same index if nothing changed.
 */
export const mergeRows = async (
    arrivals: readonly Arrival[],
    index: HistoryIndex,
    tools: MergeTools,
): Promise<{ index: HistoryIndex; outcomes: Outcome[] }> => {
    const pages = await openPagesFor(arrivals, index, tools);
    const pageById = new Map<string, PageEntry | undefined>();
    for (const [page, rows] of pages) for (const id of rows.keys()) pageById.set(id, page);

    const finds = new Map(index.finds);
    let { gaps } = index;
    const changed = new Set<PageEntry | undefined>();
    const place = (arrival: Arrival): Outcome => {
        const { id } = arrival.session;
        const oldPage = pageById.get(id);
        const old = pages.get(oldPage)?.get(id);
        const row = mergedRow(old, arrival);
        if (row !== old) {
            const { session } = row;
            addToFinds(finds, session);
            takeFromFinds(finds, old?.session.encounters ?? []);
            const addedMeters = session.creditedMinutes - (old?.session.creditedMinutes ?? 0);
            if (arrival.origin !== 'timer') gaps = fillGaps(gaps, session, addedMeters);

            const hasStayed = old?.session.startedAt === session.startedAt;
            const page = hasStayed ? oldPage : homePageOf(index, session.startedAt);
            if (pages.get(oldPage)?.delete(id)) changed.add(oldPage);
            pages.get(page)?.set(id, row);
            pageById.set(id, page);
            changed.add(page);
        }
        return outcomeOf(old?.session, arrival.session);
    };
    const outcomes = await mapInSlices(arrivals, place, tools.giveWay);
    if (changed.size === 0) return { index, outcomes };

    const entries: PageEntry[] = [];
    let rowsPassed = 0;
    const rowCount = [...changed].reduce((sum, page) => sum + (pages.get(page)?.size ?? 0), 0);
    for (const page of index.pages.length > 0 ? index.pages : [undefined]) {
        if (page && !changed.has(page)) {
            entries.push(page);
            continue;
        }
        const encoded = await encodePages([...(pages.get(page)?.values() ?? [])], tools.giveWay);
        for (const { rows, text } of encoded) {
            entries.push(describePage(await tools.writePage(text), rows));
            tools.onProgress?.((rowsPassed += rows.length) / rowCount);
        }
    }
    return { index: { pages: entries, finds: [...finds], gaps }, outcomes };
};
