import { localDayOf } from '@src/core/calendar';
import { createSerialQueue } from '@src/core/serialQueue';
import type { Session } from '@src/core/sessions/session';
import { unfiledSessionsOf } from '@src/core/timer/readout';
import type { TabTurn } from '@src/platform/tabTurn.types';

import { createHeadKeeper, type HeadKeeper } from './headKeeper';
import { eraseHistory, fileSessions, summarize } from './history/fileSessions';
import { listedMetersOf } from './history/historyIndex';
import { type HistoryView, readPagedSessions } from './history/historyView';
import type { Origin } from './history/mergeRows';
import { createPageReader, DamagedRecordError } from './history/pageReader';
import { type KeyValueStore, tryRead } from './keyValueStore';

/** Everything climbed on this device: the timer, the totals and the history. */
export interface Logbook extends Pick<HeadKeeper, 'get' | 'change' | 'subscribe'> {
    /** Reads the head as stored, which another tab may have changed, and nothing else. */
    load: () => Promise<void>;
    /** Loads, then makes this the tab that writes. */
    takeTurn: () => Promise<void>;
    /** Stores the head, then files its finished sessions. Safe to repeat after a failure. */
    save: () => Promise<void>;
    /** Merges sessions from a backup or another device, all or none, and gives the metres added. */
    merge: (sessions: readonly Session[], origin?: Origin) => Promise<number>;
    erase: () => Promise<void>;
    read: <Result>(query: (view: HistoryView) => Result | Promise<Result>) => Promise<Result>;
    /** Makes the head's figures for today those of the clock's day. */
    refreshToday: () => Promise<void>;
    /** Takes back values that an earlier launch could not read, if they can be read now. */
    recoverUnread: () => Promise<void>;
}

interface LogbookParts {
    store: KeyValueStore;
    clock: () => number;
    turn: Pick<TabTurn, 'isMine' | 'take'>;
}

const writingOnlyInTurn = ({ store, turn }: LogbookParts): KeyValueStore => {
    const inTurn = (write: () => Promise<void>) =>
        turn.isMine() ? write() : Promise.reject(new Error('Another tab is in use'));
    return {
        getItem: (key) => store.getItem(key),
        getAllKeys: () => store.getAllKeys(),
        setItem: (key, value) => inTurn(() => store.setItem(key, value)),
        multiRemove: (keys) => inTurn(() => store.multiRemove(keys)),
    };
};

export const createLogbook = (parts: LogbookParts): Logbook => {
    const { clock, turn } = parts;
    const store = writingOnlyInTurn(parts);
    const keeper = createHeadKeeper(store, clock);
    const reader = createPageReader(store);
    const tools = { store, keeper, reader, clock };
    // Apart from the head's own queue, so that a long import never delays saving the timer.
    const inOrder = createSerialQueue();
    /** Sessions that could not be saved before another tab's head replaced this one's. */
    let strays: Session[] = [];

    const rebuild = async () => {
        keeper.change((head) => ({ ...head, history: null }));
        await fileSessions(tools, []);
    };

    const withRepair = <Result>(job: () => Promise<Result>): Promise<Result> =>
        inOrder(async () => {
            try {
                return await job();
            } catch (error) {
                if (!(error instanceof DamagedRecordError) || !turn.isMine()) throw error;
                await rebuild();
                return job();
            }
        });

    const readIndex = async () => {
        if (keeper.get().history === null) await rebuild();
        const indexKey = keeper.get().history?.indexKey ?? null;
        return { indexKey, index: await reader.readIndex(indexKey) };
    };

    const load = async () => {
        if (keeper.isSaveFailing()) strays.push(...keeper.get().timer.finished);
        await keeper.load();
    };

    const hasUnfiled = () => {
        const { timer, history } = keeper.get();
        return timer.finished.length > 0 || strays.length > 0 || history === null;
    };

    return {
        get: keeper.get,
        change: keeper.change,
        subscribe: keeper.subscribe,
        load: () => inOrder(load),
        takeTurn: () =>
            inOrder(async () => {
                await load();
                turn.take();
            }),
        save: async () => {
            await keeper.save();
            if (!hasUnfiled()) return;
            await withRepair(async () => {
                if (hasUnfiled()) await fileSessions(tools, strays);
                strays = [];
            });
        },
        merge: (sessions, origin) => withRepair(() => fileSessions(tools, sessions, origin)),
        erase: () =>
            inOrder(() => {
                strays = [];
                return eraseHistory(tools);
            }),
        read: (query) =>
            withRepair(async () => {
                const { index } = await readIndex();
                const { timer } = keeper.get();
                return query({
                    index,
                    unfiled: unfiledSessionsOf(timer),
                    runningId: timer.run?.session.id ?? null,
                    unlistedMeters: timer.historyMeters - listedMetersOf(index),
                    readRows: reader.readRows,
                    readSessions: (pages) => readPagedSessions(reader, pages),
                });
            }),
        refreshToday: () =>
            withRepair(async () => {
                const known = keeper.get().history;
                const day = localDayOf(clock());
                // Only travel or a changed clock makes today an earlier day with climbs on it.
                if (!known || known.today.day === day || day > (known.lastDay ?? -Infinity)) return;
                const { index, indexKey } = await readIndex();
                const history = await summarize(tools, index, indexKey);
                keeper.change((head) => ({ ...head, history }));
            }),
        recoverUnread: () =>
            inOrder(async () => {
                for (const { key, unreadAt } of keeper.get().setAside) {
                    if (unreadAt !== undefined && (await tryRead(store, key)) !== undefined) {
                        return rebuild();
                    }
                }
            }),
    };
};
