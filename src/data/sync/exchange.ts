import {
    MAX_SYNC_SESSIONS,
    sessionsPageSchema,
    syncAnswerSchema,
    type SyncRequest,
} from '@src/core/api';
import { isSameCopy } from '@src/core/sessions/merge';
import type { Session } from '@src/core/sessions/session';
import { toWireSession } from '@src/core/sessions/wire';
import type { Logbook } from '@src/storage/logbook.types';

import { ApiError, type ApiRequest } from '../api/apiRequest';

export interface Exchange {
    logbook: Logbook;
    request: ApiRequest;
    displayName: string;
    climbingSecondsLeft: () => number;
    /** Throws once the account has changed, so that nothing of the old one is stored after that. */
    ensureCurrent: () => void;
    logRefusal: (sessionId: string, code: string) => void;
}

const upload = async (exchange: Exchange): Promise<void> => {
    const { logbook, request, ensureCurrent, logRefusal } = exchange;
    // Unfiled sessions have no place in the queue yet, so each sync sends them once.
    const sent: Session[] = [];
    for (let isFirstBatch = true; ; isFirstBatch = false) {
        const unfiled = logbook
            .unfiled()
            .filter((session) => !sent.some((other) => isSameCopy(other, session)))
            .slice(0, MAX_SYNC_SESSIONS);
        const queued = await logbook.queued(MAX_SYNC_SESSIONS - unfiled.length);
        const batch = [...unfiled, ...queued];
        // Even an empty first batch goes out, to say how long the climb has left.
        if (batch.length === 0 && !isFirstBatch) return;

        const body: SyncRequest = {
            sessions: batch.map(toWireSession),
            climbingSecondsLeft: exchange.climbingSecondsLeft(),
        };
        const { results } = await request({
            method: 'POST',
            path: '/sessions/sync',
            body,
            answer: syncAnswerSchema,
        });
        const answeredIds = new Set(results.map(({ id }) => id));
        if (batch.some(({ id }) => !answeredIds.has(id))) throw new ApiError('serverFault', 200);
        for (const result of results) {
            if ('error' in result) logRefusal(result.id ?? '', result.error.code);
        }

        ensureCurrent();
        sent.push(...unfiled);
        if (queued.length > 0) await logbook.acknowledge(queued);
    }
};

const download = async ({ logbook, request, ensureCurrent }: Exchange): Promise<void> => {
    for (let hasMore = true; hasMore;) {
        const after = logbook.cursor();
        const path = after === null ? '/sessions' : `/sessions?after=${encodeURIComponent(after)}`;
        const page = await request({ method: 'GET', path, answer: sessionsPageSchema });
        ensureCurrent();
        await logbook.receive(page.sessions, { from: after, to: page.cursor });
        // A repair meanwhile has reset the cursor, to download what was lost.
        hasMore = logbook.cursor() !== page.cursor || (page.hasMore && page.cursor !== after);
    }
};

/** One full sync. Every step can be repeated, so after any failure it simply runs again. */
export const exchangeSessions = async (exchange: Exchange): Promise<void> => {
    await exchange.logbook.linkAccount(exchange.displayName);
    await upload(exchange);
    await download(exchange);
};
