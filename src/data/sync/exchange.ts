import {
    MAX_SYNC_SESSIONS,
    QUOTA_EXCEEDED,
    type SyncAnswer,
    syncAnswerSchema,
    type SyncRequest,
} from '@src/core/api';
import { type GiveWay, mapInSlices } from '@src/core/scheduling';
import type { Session } from '@src/core/sessions/session';
import { toWireSession, wireSessionSchema } from '@src/core/sessions/wire';
import type { SyncQueue } from '@src/storage/syncQueue';

import { ApiError, type ApiRequest } from '../api/apiRequest';
import { type Cause, mismatchOf, sideToRefill } from './mending';

/** Each side needs one, and one more if the other's changed the picture. */
const MOST_REFILLS = 4;

export interface Exchange {
    logbook: SyncQueue;
    request: ApiRequest;
    clock: () => number;
    giveWay: GiveWay;
    /** Called as each request leaves. */
    climbingSecondsLeft: () => number;
    /** Called before the answer is stored. */
    onAnswer: (answer: SyncAnswer) => void;
    /** Throws once the account has changed, so that nothing of the old one is stored after that. */
    ensureCurrent: () => void;
    report: (error: unknown, place: string) => void;
}

const nextBatch = async (logbook: SyncQueue): Promise<Session[]> => {
    const unfiled = logbook.unfiled().slice(0, MAX_SYNC_SESSIONS);
    return [...unfiled, ...(await logbook.queued(MAX_SYNC_SESSIONS - unfiled.length))];
};

/** Logs each refusal, and gives their cause. */
const checkResults = ({ report }: Exchange, batch: Session[], { results }: SyncAnswer) => {
    const answeredIds = new Set(results.map(({ id }) => id));
    if (batch.some(({ id }) => !answeredIds.has(id))) throw new ApiError('serverFault', 200);
    let cause: Cause | undefined;
    for (const result of results) {
        if (!('error' in result)) continue;
        const { code } = result.error;
        report(new Error(`Session ${result.id ?? ''} was refused: ${code}`), 'sync');
        cause = code === QUOTA_EXCEEDED ? 'overQuota' : 'refusedSession';
    }
    return cause;
};

/** One request: a batch goes up and a page comes down. Gives true if there is more to download. */
const exchangeOnce = async (exchange: Exchange): Promise<boolean> => {
    const { logbook, ensureCurrent } = exchange;
    const batch = await nextBatch(logbook);
    const from = logbook.cursor();
    ensureCurrent();
    const body: SyncRequest = {
        sessions: batch.map(toWireSession),
        climbingSecondsLeft: exchange.climbingSecondsLeft(),
        after: from,
    };
    const answer = await exchange.request({
        method: 'POST',
        path: '/sessions/sync',
        body,
        answer: syncAnswerSchema,
    });
    const { changes, totals } = answer;
    if (changes === undefined) throw new ApiError('serverFault', 200);
    const refusal = checkResults(exchange, batch, answer);
    ensureCurrent();
    exchange.onAnswer(answer);

    const read = (sent: unknown) => wireSessionSchema.safeParse(sent).data ?? [];
    const downloaded = (await mapInSlices(changes.sessions, read, exchange.giveWay)).flat();
    const hasMore = changes.hasMore && changes.cursor !== from;
    ensureCurrent();
    const heard = { at: exchange.clock(), totals, hasMore, from, to: changes.cursor };
    await logbook.acknowledge([...batch, ...downloaded], heard);

    const standing = logbook.standing();
    const cause = downloaded.length < changes.sessions.length ? 'newerSession' : refusal;
    const mismatch = mismatchOf(standing, cause);
    if (mismatch !== standing.mismatch) await logbook.noteMismatch(mismatch);
    // A repair meanwhile has reset the cursor, to download what was lost.
    return hasMore || logbook.cursor() !== changes.cursor;
};

/** One full sync. Every step can be repeated, so after any failure it simply runs again. */
export const exchangeSessions = async (exchange: Exchange): Promise<void> => {
    const { logbook } = exchange;
    let refills = 0;
    for (;;) {
        const hasMore = await exchangeOnce(exchange);
        const { waitingCount, mismatch } = logbook.standing();
        if (hasMore || waitingCount > 0) continue;

        const side = mismatch && sideToRefill(mismatch);
        if (!side) return;
        if (++refills > MOST_REFILLS) throw new ApiError('serverFault', 200);
        exchange.ensureCurrent();
        await logbook.refill(side, mismatch);
    }
};
