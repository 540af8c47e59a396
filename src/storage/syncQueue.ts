import { isSameCopy, mergeCopies } from '@src/core/sessions/merge';
import type { Session } from '@src/core/sessions/session';
import { addTotals, isSameTotals, type Totals, totalsOf } from '@src/core/sessions/totals';
import { unfiledSessionsOf } from '@src/core/timer/readout';

import type { AccountLink, Heard, Mismatch, Side } from './head/accountLink';
import { type Head, timerOf } from './head/head';
import type { HeadChange } from './head/headStore';
import { file, type FilingTools } from './history/filing';
import { queuedSessions } from './history/queries';
import type { Ask } from './history/questions';

export type { Heard, Mismatch, Side };

/** How this device compares with what its server last said. It comes from the head alone. */
export interface Standing extends Pick<AccountLink, 'heard' | 'mismatch'> {
    /** Ended climbs and edits that the server lacks, the climb in its rest included. */
    waitingCount: number;
    /** What the server's totals should be once nothing waits. */
    totals: Totals;
    /** Rises with each version of the app that stores more of a session. */
    format: number;
    /** Taking history off this device would lose nothing. */
    isAllInAccount: boolean;
}

interface Answer extends Omit<Heard, 'run'> {
    /** The cursor that was sent, and the one that came back. */
    from: string | null;
    to: string;
}

/** For sync, which runs only in the tab that writes. */
export interface SyncQueue {
    /** Null if history was never synced. The name is null if it was lost. */
    lastAccount: () => { displayName: string | null } | null;
    /** An account other than the last is offered everything, and downloaded from its start. */
    linkAccount: (displayName: string) => Promise<void>;
    /** The account is gone, and with it all that its server was heard to hold. */
    forgetHeard: () => Promise<void>;
    /** The timer's own sessions, which have no place in the queue yet. */
    unfiled: () => Session[];
    queued: (limit: number) => Promise<Session[]>;
    cursor: () => string | null;
    /**
     * Merges copies that the server holds, sent or downloaded. A session that has changed since
     * stays queued. The cursor moves on unless a repair has reset it meanwhile.
     */
    acknowledge: (sessions: readonly Session[], answer?: Answer) => Promise<void>;
    standing: () => Standing;
    noteMismatch: (mismatch: Mismatch | undefined) => Promise<void>;
    /** Sends that side everything again, by queueing all of history or by resetting the cursor. */
    refill: (side: Side, mismatch: Mismatch) => Promise<void>;
}

const standingOf = (head: Head): Standing => {
    const { history, sync } = head;
    const { run, finished } = timerOf(head);
    const heard = sync?.heard;
    const sent = heard?.run?.id === run?.session.id ? heard?.run : undefined;
    const isRestWaiting =
        run?.session.state === 'resting' &&
        !(sent && isSameCopy(sent, mergeCopies(sent, run.session)));
    const waitingCount = history.queuedCount + finished.length + Number(isRestWaiting);
    const totals = addTotals(history.totals, totalsOf(sent ? [...finished, sent] : finished));
    return {
        heard,
        mismatch: sync?.mismatch,
        waitingCount,
        totals,
        format: head.version,
        isAllInAccount:
            heard !== undefined &&
            run === null &&
            waitingCount === 0 &&
            isSameTotals(totals, heard.totals) &&
            // The metres of a gap are in no session, so no server has them.
            history.meters === totals.meters,
    };
};

const changeLink =
    (changes: Partial<AccountLink>): HeadChange =>
    (head) => ({ ...head, sync: head.sync && { ...head.sync, ...changes } });

const hear =
    (sessions: readonly Session[], { from, to, ...heard }: Answer): HeadChange =>
    (head) => {
        // A download from the start brings the server's copy again, so the last one is not needed.
        const earlier = from === null ? undefined : head.sync?.heard?.run;
        const copies = [...sessions, ...(earlier ? [earlier] : [])].filter(
            ({ id }) => id === head.timer.run?.session.id,
        );
        return changeLink({
            ...(head.sync?.cursor === from && { cursor: to }),
            heard: { ...heard, run: copies.length > 0 ? copies.reduce(mergeCopies) : undefined },
        })(head);
    };

interface SyncQueueParts {
    tools: FilingTools;
    ask: Ask;
    withRepair: (job: () => Promise<unknown>) => Promise<unknown>;
}

export const createSyncQueue = ({ tools, ask, withRepair }: SyncQueueParts): SyncQueue => {
    const { head } = tools;

    const commit = async (change: HeadChange) => {
        await withRepair(() => head.commit(change, () => undefined));
    };

    // The index alone can queue a whole page, so none is copied.
    const queueAll = async (change: HeadChange) => {
        await ask(({ index }) => {
            const pages = index.pages.map((page) => ({ ...page, queued: page.count }));
            return file(tools, { base: { ...index, pages }, change });
        });
    };

    return {
        lastAccount: () => head.get().sync,
        linkAccount: async (displayName) => {
            if (head.get().sync?.displayName === displayName) return;
            await queueAll((current) => ({ ...current, sync: { displayName, cursor: null } }));
        },
        forgetHeard: () => commit(changeLink({ heard: undefined })),
        unfiled: () => unfiledSessionsOf(timerOf(head.get())),
        queued: async (limit) => {
            const { queuedCount, needsRebuild } = head.get().history;
            if (queuedCount === 0 && !needsRebuild) return [];
            return ask((snapshot) => queuedSessions(snapshot, limit));
        },
        cursor: () => head.get().sync?.cursor ?? null,
        acknowledge: async (sessions, answer) => {
            const change = answer && hear(sessions, answer);
            await withRepair(() => file(tools, { sessions, origin: 'server', change }));
        },
        standing: () => standingOf(head.get()),
        noteMismatch: (mismatch) => commit(changeLink({ mismatch })),
        refill: (side, known) => {
            const mismatch = { ...known, refilled: [...known.refilled, side] };
            return side === 'server'
                ? queueAll(changeLink({ mismatch }))
                : commit(changeLink({ mismatch, cursor: null }));
        },
    };
};
