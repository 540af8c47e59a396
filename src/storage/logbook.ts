import { createStore } from 'zustand/vanilla';

import { localDayOf } from '@src/core/calendar';
import { createSerialQueue, type GiveWay } from '@src/core/scheduling';
import type { Session } from '@src/core/sessions/session';
import { unfiledSessionsOf } from '@src/core/timer/readout';
import { NewerVersionError } from '@src/core/versions';
import type { Tabs } from '@src/platform/tabs/tabs';

import { FIRST_HEAD, timerOf } from './head/head';
import { createHeadStore } from './head/headStore';
import { file, type FilingTools, recordWriter, sweep, todayOf } from './history/filing';
import { EMPTY_INDEX } from './history/historyIndex';
import { createPageReader, DamagedRecordError } from './history/pageReader';
import { type Ask, historyQuestions } from './history/questions';
import { rebuild, recoverUnread } from './history/repair';
import { isOfKind, keysOfKind } from './keys';
import { guardWrites, type KeyValueStore } from './keyValueStore';
import type { Logbook, LogbookView, TimerListener } from './logbook.types';
import { createSyncQueue } from './syncQueue';

interface LogbookParts {
    /** For the head. */
    store: KeyValueStore;
    /** For the index and its pages. On a phone it is the same store. */
    historyStore: KeyValueStore;
    tabs: Pick<Tabs, 'isWriter' | 'becomeWriter'>;
    clock: () => number;
    giveWay: GiveWay;
    report: (error: unknown, place: string) => void;
}

export const createLogbook = (parts: LogbookParts): Logbook => {
    const { tabs, clock, giveWay, report } = parts;
    const store = guardWrites(parts.store, tabs.isWriter);
    const historyStore =
        parts.historyStore === parts.store ? store : guardWrites(parts.historyStore, tabs.isWriter);
    const hasPages = async () => {
        const keys = [...(await store.getAllKeys()), ...(await historyStore.getAllKeys())];
        return keysOfKind(keys, 'page').length > 0;
    };
    const head = createHeadStore({ store, clock, hasPages, report });
    const reader = createPageReader(historyStore);
    // Apart from the head's own queue, so that a long import never delays saving the timer.
    const inOrder = createSerialQueue();
    const view = createStore<LogbookView>(() => ({
        status: 'loading',
        revision: 0,
        queuedCount: 0,
        hasDamageNotice: false,
    }));
    let timerListener: TimerListener | undefined;
    /** Sessions that could not be saved before another tab's head replaced this one's. */
    let unsaved: Session[] = [];
    let hasLoaded = false;
    let published = head.get();

    const publish = () => {
        const { timer, history, hasDamageNotice } = head.get();
        const hasChanged =
            history.indexKey !== published.history.indexKey ||
            timer.finished !== published.timer.finished ||
            timer.run?.session !== published.timer.run?.session;
        published = head.get();
        const revision = view.getState().revision + (hasChanged ? 1 : 0);
        view.setState({ revision, queuedCount: history.queuedCount, hasDamageNotice });
    };

    const tellTimer: FilingTools['tellTimer'] = (command) => timerListener?.onCommand(command);
    const tools = { store, historyStore, head, reader, clock, giveWay, tellTimer, report };

    /** Runs a job on a sound history, and once more after a rebuild if it meets damage. */
    const withRepair = <Result>(job: () => Result | Promise<Result>): Promise<Result> =>
        inOrder(async () => {
            try {
                if (head.get().history.needsRebuild) await rebuild(tools);
                return await job();
            } catch (error) {
                if (!(error instanceof DamagedRecordError) || !tabs.isWriter()) throw error;
                await rebuild(tools);
                return await job();
            } finally {
                publish();
            }
        });

    const ask: Ask = (question) =>
        withRepair(async () => {
            const index = await reader.readIndex(head.get().history.indexKey);
            const timer = timerOf(head.get());
            const runningId = timer.run?.session.id ?? null;
            return question({ index, reader, unfiled: unfiledSessionsOf(timer), runningId });
        });

    // Once this tab writes, what it has in memory is never behind what is stored.
    const isCurrent = () => hasLoaded && tabs.isWriter();

    const load = async (afterLoad?: () => void) => {
        try {
            await inOrder(async () => {
                if (isCurrent()) return;
                const wasFailing = head.isSaveFailing();
                await head.load((replaced) => {
                    if (wasFailing) unsaved.push(...timerOf(replaced).finished);
                    hasLoaded = true;
                    afterLoad?.();
                    timerListener?.onLoad(timerOf(head.get()));
                    publish();
                });
            });
        } catch (error) {
            view.setState({ status: error instanceof NewerVersionError ? 'newer' : 'unavailable' });
            if (!(error instanceof NewerVersionError)) report(error, 'open');
            return;
        }
        // Without its head, history knows no height until it is rebuilt. The save reports a failure.
        const { needsRebuild, indexKey } = head.get().history;
        if (needsRebuild && indexKey === null)
            await withRepair(() => undefined).catch(() => undefined);
        view.setState({ status: 'ready' });
    };

    const open = async () => {
        if (!isCurrent()) await load(tabs.becomeWriter);
    };

    const edit = async <Result>(job: () => Promise<Result>): Promise<Result> => {
        await open();
        if (view.getState().status !== 'ready') throw new Error('The logbook is not open');
        return job();
    };

    const hasUnfiled = () => timerOf(head.get()).finished.length > 0 || unsaved.length > 0;

    const fileUnfiled = async () => {
        if (hasUnfiled()) await file(tools, { sessions: unsaved });
        unsaved = [];
    };

    return {
        view,
        connectTimer: (listener) => {
            timerListener = listener;
        },
        open,
        isWriter: tabs.isWriter,
        followOtherTab: async (key) => {
            if (isOfKind(key, 'head') && !tabs.isWriter()) await load();
        },
        saveTimer: async (timer, options) => {
            head.change((current) => ({ ...current, timer }), options);
            publish();
            if (!tabs.isWriter()) return;
            if (hasUnfiled() || head.get().history.needsRebuild) {
                // If the head does not fit, filing may be what makes room for it.
                await head.save().catch(() => undefined);
                await withRepair(fileUnfiled);
            }
            await head.save();
        },
        filedOn: (day) => {
            const { today } = head.get().history;
            return today.day === day ? today.meters : 0;
        },
        refreshToday: async () => {
            const { today, lastDay } = head.get().history;
            const day = localDayOf(clock());
            // Only travel or a changed clock makes today an earlier day with climbs on it.
            if (today.day === day || day > (lastDay ?? -Infinity)) return;
            await ask(async ({ index }) => {
                const fresh = await todayOf(tools, index);
                head.change((current) => ({
                    ...current,
                    history: { ...current.history, today: fresh },
                }));
            });
        },
        recoverUnread: async (sessionsLeftIn) => {
            if (head.get().setAside.every(({ unreadAt }) => unreadAt === undefined)) return;
            await withRepair(() => recoverUnread(tools, sessionsLeftIn));
        },

        ...historyQuestions(ask),

        merge: (sessions, onProgress) =>
            edit(async () => {
                const filed = await withRepair(() => file(tools, { sessions, onProgress }));
                const counts = { added: 0, alreadyHere: 0, staysDeleted: 0, deletedNow: 0 };
                for (const outcome of filed.outcomes) counts[outcome]++;
                return { counts, addedMeters: filed.addedMeters };
            }),
        erase: () =>
            edit(() =>
                withRepair(async () => {
                    unsaved = [];
                    // An empty index keeps the numbering going, so no key is ever used for two values.
                    const indexKey = await (
                        await recordWriter(tools)
                    )('index', JSON.stringify(EMPTY_INDEX));
                    await head.commit(
                        () => ({ ...FIRST_HEAD, history: { ...FIRST_HEAD.history, indexKey } }),
                        () => timerListener?.onLoad(FIRST_HEAD.timer),
                    );
                    await sweep(tools);
                }),
            ),
        dismissDamageNotice: () =>
            edit(() => {
                head.change((current) => ({ ...current, hasDamageNotice: false }));
                publish();
                return head.save();
            }),

        ...createSyncQueue({ tools, ask, withRepair }),
    };
};
