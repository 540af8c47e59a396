import type { Session } from '@src/core/sessions/session';
import type { TimerState } from '@src/core/timer/timerState';

import { parseHead, timerOf } from '../head/head';
import { isOfKind, keysOfKind } from '../keys';
import { tryRead } from '../keyValueStore';
import { file, type FilingTools } from './filing';
import { type HistoryIndex, metersOf } from './historyIndex';
import { decodePage } from './page';
import { salvageHistory } from './salvage';

/** Version 1 kept a browser's history beside the head. Nothing is removed until all is copied. */
const moveToHistoryStore = async ({ store, historyStore }: FilingTools): Promise<void> => {
    if (historyStore === store) return;
    const keys = keysOfKind(await store.getAllKeys(), 'index', 'page');
    for (const key of keys) {
        const text = await store.getItem(key);
        if (text !== null) await historyStore.setItem(key, text);
    }
    if (keys.length > 0) await store.multiRemove(keys);
};

/** Makes the index again from the pages, after damage or for an index of an older shape. */
export const rebuild = async (tools: FilingTools): Promise<void> => {
    const { head, historyStore, clock } = tools;
    head.change((current) => ({ ...current, history: { ...current.history, needsRebuild: true } }));
    await moveToHistoryStore(tools);
    const before = head.get();
    const { index, looseSessions, setAside, isDamaged } = await salvageHistory(
        historyStore,
        before,
        clock(),
    );
    let hasLoss = setAside.some(({ key }) => !before.setAside.some((known) => known.key === key));

    // Height never falls, so what no page or gap accounts for becomes a gap of its own.
    const finishIndex = (found: HistoryIndex, filedMeters: number): HistoryIndex => {
        const meters = filedMeters - metersOf(found);
        const gaps = meters > 0 ? [...found.gaps, { meters, from: 0, to: clock() }] : found.gaps;
        hasLoss ||= isDamaged && gaps.length > 0;
        return { ...found, gaps };
    };
    await file(tools, {
        base: index,
        sessions: looseSessions,
        finishIndex,
        change: (current) => ({
            ...current,
            setAside,
            hasDamageNotice: current.hasDamageNotice || hasLoss,
            // Downloading the account afresh brings back what was lost.
            sync: current.sync && isDamaged ? { ...current.sync, cursor: null } : current.sync,
        }),
    });
    if (isDamaged) tools.report(new Error('History was damaged, and has been rebuilt'), 'repair');
};

export type SessionsLeftIn = (timer: TimerState, endedAt: number) => Session[];

/** Takes back values that an earlier launch could not read, if they can be read now. */
export const recoverUnread = async (
    tools: FilingTools,
    sessionsLeftIn: SessionsLeftIn,
): Promise<void> => {
    for (const { key, unreadAt } of tools.head.get().setAside) {
        if (unreadAt === undefined) continue;
        const isHead = isOfKind(key, 'head');
        const text = await tryRead(isHead ? tools.store : tools.historyStore, key);
        if (text === undefined) continue;

        const oldHead = isHead ? parseHead(text) : undefined;
        const page = isOfKind(key, 'page') ? decodePage(text ?? '') : undefined;
        const isDamaged = isHead ? !oldHead : page?.isIntact === false;
        await file(tools, {
            sessions: oldHead
                ? sessionsLeftIn(timerOf(oldHead), unreadAt)
                : page?.rows.map(({ session }) => session),
            change: (head) => ({
                ...head,
                setAside: head.setAside.flatMap((value) => {
                    if (value.key !== key) return value;
                    return isDamaged ? { key } : [];
                }),
            }),
        });
    }
};
