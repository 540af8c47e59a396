import { localDayOf } from '@src/core/calendar';
import type { GiveWay, OnProgress } from '@src/core/scheduling';
import { mergeCopies } from '@src/core/sessions/merge';
import { creditedMetersOf, metersOnDay } from '@src/core/sessions/minutes';
import type { Session } from '@src/core/sessions/session';
import { addTotals, NO_TOTALS } from '@src/core/sessions/totals';
import { sumOf } from '@src/core/sumOf';
import type { TimerCommand } from '@src/core/timer/transition';

import { type HistorySummary, timerOf } from '../head/head';
import type { HeadChange, HeadStore } from '../head/headStore';
import { keysOfKind, nextRecordNumber, recordKey } from '../keys';
import type { KeyValueStore } from '../keyValueStore';
import { type HistoryIndex, metersOf, pagesOnDays } from './historyIndex';
import { type Arrival, mergeRows, type Origin, type Outcome, outcomeOf } from './mergeRows';
import type { PageReader } from './pageReader';

export interface FilingTools {
    store: KeyValueStore;
    historyStore: KeyValueStore;
    head: HeadStore;
    reader: PageReader;
    clock: () => number;
    giveWay: GiveWay;
    /** Only the timer's engine changes the timer. It has saved the result by the time this returns. */
    tellTimer: (command: TimerCommand) => void;
    report: (error: unknown, place: string) => void;
}

export interface Filing {
    /** The index to start from. Left out, it is the one in use. */
    base?: HistoryIndex;
    sessions?: readonly Session[];
    origin?: Origin;
    /** The last word on the index, after the sessions are in it. */
    finishIndex?: (index: HistoryIndex, filedMeters: number) => HistoryIndex;
    /** What else the same commit changes. */
    change?: HeadChange;
    onProgress?: OnProgress;
}

interface FilingResult {
    /** Of the sessions from elsewhere. */
    outcomes: Outcome[];
    addedMeters: number;
}

/** Removes every record that the stored head does not lead to, except those set aside. */
export const sweep = async ({ store, historyStore, head, reader }: FilingTools): Promise<void> => {
    await head.save();
    const { history, setAside } = head.get();
    if (history.needsRebuild) return;
    const { pages } = await reader.readIndex(history.indexKey);
    const inUse = new Set([...pages, ...setAside].map(({ key }) => key));
    const isUnused = (key: string) =>
        !inUse.has(key) && key !== history.indexKey && key !== head.getKey();
    const records = keysOfKind(await historyStore.getAllKeys(), 'index', 'page').filter(isUnused);
    if (records.length > 0) await historyStore.multiRemove(records);
    const heads = keysOfKind(await store.getAllKeys(), 'head').filter(isUnused);
    if (heads.length > 0) await store.multiRemove(heads);
};

export const recordWriter = async ({ historyStore, head }: FilingTools) => {
    // The index in use counts even if it has vanished, so that no key ever names two values.
    const keys = [...(await historyStore.getAllKeys()), head.get().history.indexKey ?? ''];
    let number = nextRecordNumber(keys);
    return async (kind: 'page' | 'index', text: string): Promise<string> => {
        const key = recordKey(kind, number++);
        await historyStore.setItem(key, text);
        return key;
    };
};

export const todayOf = async (
    { reader, clock }: FilingTools,
    index: HistoryIndex,
): Promise<HistorySummary['today']> => {
    const day = localDayOf(clock());
    return {
        day,
        meters: metersOnDay(await reader.readSessions(pagesOnDays(index, day, day)), day),
    };
};

/** Hands the timer any copies of its running session, and gives what is left for history. */
const withoutCopiesOfRun = ({ head, tellTimer }: FilingTools, sessions: readonly Session[]) => {
    // A session with no full minute leaves no record.
    const climbed = sessions.filter(({ creditedMinutes }) => creditedMinutes > 0);
    const running = head.get().timer.run?.session;
    const copies = climbed.filter(({ id }) => id === running?.id);
    if (copies.length > 0) tellTimer({ type: 'adoptCopy', copy: copies.reduce(mergeCopies) });

    // If the run has ended by now, its copies are history like any other.
    if (head.get().timer.run === null) return { others: climbed, outcomes: [] };
    return {
        others: climbed.filter(({ id }) => id !== running?.id),
        outcomes: copies.map((copy) => outcomeOf(running, copy)),
    };
};

/**
 * Moves the timer's finished sessions, and any from elsewhere, into history. It takes effect whole
 * or not at all: pages and index go under new keys, and one write of the head commits them.
 */
export const file = async (tools: FilingTools, filing: Filing = {}): Promise<FilingResult> => {
    const { head, reader, giveWay } = tools;
    const { origin = 'device', onProgress } = filing;
    const change: HeadChange = filing.change ?? ((same) => same);
    const { others, outcomes: runOutcomes } = withoutCopiesOfRun(tools, filing.sessions ?? []);
    const { finished } = timerOf(head.get());
    const arrivals = [
        ...finished.map((session): Arrival => ({ session, origin: 'timer' })),
        ...others.map((session) => ({ session, origin })),
    ];
    if (arrivals.length === 0 && !filing.base) {
        await head.commit(change, () => undefined);
        return { outcomes: runOutcomes, addedMeters: 0 };
    }

    const before = head.get().history;
    const filedMeters = before.meters + creditedMetersOf(finished);
    const base = filing.base ?? (await reader.readIndex(before.indexKey));
    try {
        const writeRecord = await recordWriter(tools);
        const writePage = (text: string) => writeRecord('page', text);
        const merged = await mergeRows(arrivals, base, { reader, writePage, giveWay, onProgress });
        const index = filing.finishIndex?.(merged.index, filedMeters) ?? merged.index;
        const isNewIndex = index !== base || filing.base !== undefined;
        const history: HistorySummary = {
            indexKey: isNewIndex
                ? await writeRecord('index', JSON.stringify(index))
                : before.indexKey,
            needsRebuild: false,
            meters: metersOf(index),
            totals: index.pages.reduce((sum, page) => addTotals(sum, page), NO_TOTALS),
            filedIds: finished.map(({ id }) => id),
            queuedCount: sumOf(index.pages, ({ queued }) => queued),
            lastDay:
                index.pages.length > 0
                    ? Math.max(...index.pages.map((page) => page.lastDay))
                    : null,
            today: await todayOf(tools, index),
        };
        await head.commit(
            (current) => change({ ...current, history }),
            () => tools.tellTimer({ type: 'filed', filed: history }),
        );
        return {
            outcomes: [...runOutcomes, ...merged.outcomes.slice(finished.length)],
            addedMeters: history.meters - filedMeters,
        };
    } finally {
        // Leftovers only take space, and the next sweep gets them.
        await sweep(tools).catch(() => undefined);
    }
};
