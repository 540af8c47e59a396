import { localDayOf } from '@src/core/calendar';
import { mergeById } from '@src/core/sessions/merge';
import { creditedMetersOf, totalOnDay } from '@src/core/sessions/minutes';
import type { Session } from '@src/core/sessions/session';
import { adoptCopy } from '@src/core/timer/adoptCopy';

import { FIRST_HEAD, type Head } from '../head';
import type { HeadKeeper } from '../headKeeper';
import { isRecordKey, nextRecordNumber, recordKey } from '../keys';
import type { KeyValueStore } from '../keyValueStore';
import { EMPTY_INDEX, type HistoryIndex, listedMetersOf, pagesOnDays } from './historyIndex';
import { readPagedSessions } from './historyView';
import { mergeRows, type Origin } from './mergeRows';
import type { PageReader } from './pageReader';
import { type Salvage, salvageHistory } from './salvage';

export interface FilingTools {
    store: KeyValueStore;
    keeper: HeadKeeper;
    reader: PageReader;
    clock: () => number;
}

/** Removes every record that the stored head does not lead to, except those set aside. */
const sweep = async ({ store, keeper, reader }: FilingTools): Promise<void> => {
    await keeper.save();
    const { history, setAside } = keeper.get();
    if (history === null) return;
    const { pages } = await reader.readIndex(history.indexKey);
    const keptKeys = [...pages, ...setAside].map(({ key }) => key);
    const inUse = new Set([keeper.getKey(), history.indexKey, ...keptKeys]);
    const unused = (await store.getAllKeys()).filter((key) => isRecordKey(key) && !inUse.has(key));
    if (unused.length > 0) await store.multiRemove(unused);
};

const recordWriter = async ({ store, keeper }: FilingTools) => {
    let number = nextRecordNumber([...(await store.getAllKeys()), keeper.getKey()]);
    return async (kind: 'page' | 'index', text: string): Promise<string> => {
        const key = recordKey(kind, number++);
        await store.setItem(key, text);
        return key;
    };
};

export const summarize = async (
    { reader, clock }: FilingTools,
    index: HistoryIndex,
    indexKey: string | null,
): Promise<Head['history']> => {
    const day = localDayOf(clock());
    const sessions = await readPagedSessions(reader, pagesOnDays(index, day, day));
    const lastDays = index.pages.map(({ lastDay }) => lastDay);
    return {
        indexKey,
        lastDay: lastDays.length > 0 ? Math.max(...lastDays) : null,
        today: { day, ...totalOnDay(sessions, day) },
    };
};

const salvageAndTell = async ({ store, keeper, clock }: FilingTools): Promise<Salvage> => {
    const salvage = await salvageHistory(store, keeper.get(), keeper.getKey(), clock());
    keeper.change((head) => ({
        ...head,
        setAside: salvage.setAside,
        // Downloading the account afresh brings back what was lost.
        sync: head.sync && { ...head.sync, cursor: null },
        hasDamageNotice:
            head.hasDamageNotice ||
            salvage.setAside.some(({ key }) => !head.setAside.some((known) => known.key === key)),
    }));
    return salvage;
};

/**
 * Moves the timer's finished sessions, and any from elsewhere, into history. It takes effect whole
 * or not at all: pages and index go under new keys, and one write of the head commits them.
 * Gives the metres that the sessions from elsewhere added.
 */
export const fileSessions = async (
    tools: FilingTools,
    incoming: readonly Session[],
    origin: Origin = 'device',
): Promise<number> => {
    const { keeper, reader } = tools;
    const { history } = keeper.get();
    const salvage = history ? null : await salvageAndTell(tools);
    const oldIndex = salvage?.index ?? (await reader.readIndex(history?.indexKey ?? null));

    const arriving = mergeById([...incoming, ...(salvage?.looseSessions ?? [])]);
    const copyOfRun = arriving.get(keeper.get().timer.run?.session.id ?? '');
    if (copyOfRun) {
        keeper.change((head) => ({ ...head, timer: adoptCopy(head.timer, copyOfRun) }));
        arriving.delete(copyOfRun.id);
    }
    const { finished } = keeper.get().timer;
    // A copy joined with one from this device is no longer what the server holds.
    const localIds = new Set([...finished, ...(salvage?.looseSessions ?? [])].map(({ id }) => id));
    const originOf = (id: string): Origin => {
        if (!arriving.has(id)) return 'timer';
        return localIds.has(id) ? 'resend' : origin;
    };
    const arrivals = [...mergeById([...arriving.values(), ...finished]).values()].map(
        (session) => ({ session, origin: originOf(session.id) }),
    );

    try {
        const writeRecord = await recordWriter(tools);
        const index = await mergeRows(arrivals, oldIndex, reader, (text) =>
            writeRecord('page', text),
        );
        if (index === oldIndex && !salvage && finished.length === 0) return 0;

        const indexKey = await writeRecord('index', JSON.stringify(index));
        const summary = await summarize(tools, index, indexKey);
        const knownMeters = keeper.get().timer.historyMeters + creditedMetersOf(finished);
        // Metres of unreadable sessions stay counted, and are not added again if they come back.
        const historyMeters = Math.max(knownMeters, listedMetersOf(index));
        const hasLostRows = salvage !== null && listedMetersOf(index) < knownMeters;
        await keeper.commit((head) => ({
            ...head,
            history: summary,
            hasDamageNotice: head.hasDamageNotice || hasLostRows,
            timer: {
                ...head.timer,
                finished: head.timer.finished.slice(finished.length),
                historyMeters,
            },
        }));
        return historyMeters - knownMeters;
    } finally {
        // Leftovers only take space, and the next sweep gets them.
        await sweep(tools).catch(() => undefined);
    }
};

/** Forgets everything, set-aside values included, in one commit. */
export const eraseHistory = async (tools: FilingTools): Promise<void> => {
    // An empty index keeps the numbering going, so no key is ever used for two values.
    const indexKey = await (await recordWriter(tools))('index', JSON.stringify(EMPTY_INDEX));
    const history = await summarize(tools, EMPTY_INDEX, indexKey);
    await tools.keeper.commit(() => ({ ...FIRST_HEAD, history }));
    await sweep(tools);
};
