import {
    MAX_SYNC_SESSIONS,
    sessionsPageSchema,
    syncAnswerSchema,
    type SyncRequest,
} from '@src/core/api';
import { isSameCopy } from '@src/core/sessions/merge';
import type { Session } from '@src/core/sessions/session';
import { toWireSession } from '@src/core/sessions/wire';
import { phaseOf, secondsLeft } from '@src/core/timer/readout';
import { type HistoryView, readAllSessions } from '@src/storage/history/historyView';
import type { Logbook } from '@src/storage/logbook';

import { ApiError, type ApiRequest } from '../api/apiRequest';

export interface Exchange {
    logbook: Logbook;
    request: ApiRequest;
    displayName: string;
    /** Throws once the account has changed, so that nothing of the old one is stored after that. */
    ensureCurrent: () => void;
    logRefusal: (sessionId: string, code: string) => void;
}

/** A device new to this account offers it everything and downloads everything. */
const linkToAccount = async ({ logbook, displayName, ensureCurrent }: Exchange): Promise<void> => {
    if (logbook.get().sync?.displayName === displayName) return;
    const sessions = await logbook.read(async (view) =>
        view.index.pages.every(({ queued, count }) => queued === count)
            ? []
            : readAllSessions(view),
    );
    ensureCurrent();
    await logbook.merge(sessions, 'resend');
    ensureCurrent();
    logbook.change((head) => ({ ...head, sync: { displayName, cursor: null } }));
    await logbook.save();
};

/** Newest first, so that today's rankings are right before years of history have gone up. */
const readQueued = async (view: HistoryView, limit: number): Promise<Session[]> => {
    const sessions: Session[] = [];
    for (const page of view.index.pages.filter(({ queued }) => queued > 0).reverse()) {
        if (sessions.length >= limit) break;
        const rows = await view.readRows(page);
        sessions.push(...rows.filter(({ isQueued }) => isQueued).map(({ session }) => session));
    }
    return sessions.slice(0, limit);
};

const upload = async ({ logbook, request, ensureCurrent, logRefusal }: Exchange): Promise<void> => {
    // Unfiled sessions have no place in the queue yet, so each sync sends them once.
    const sent: Session[] = [];
    for (let isFirstBatch = true; ; isFirstBatch = false) {
        const { unfiled, queued } = await logbook.read(async (view) => {
            const unsent = view.unfiled
                .filter((session) => !sent.some((other) => isSameCopy(other, session)))
                .slice(0, MAX_SYNC_SESSIONS);
            return {
                unfiled: unsent,
                queued: await readQueued(view, MAX_SYNC_SESSIONS - unsent.length),
            };
        });
        const batch = [...unfiled, ...queued];
        // Even an empty first batch goes out, to say how long the climb has left.
        if (batch.length === 0 && !isFirstBatch) return;

        const { timer } = logbook.get();
        const body: SyncRequest = {
            sessions: batch.map(toWireSession),
            climbingSecondsLeft: phaseOf(timer) === 'climbing' ? secondsLeft(timer) : 0,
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
        // A row that changed since it was sent differs from this copy, and so stays queued.
        if (queued.length > 0) await logbook.merge(queued, 'server');
    }
};

const download = async ({
    logbook,
    request,
    displayName,
    ensureCurrent,
}: Exchange): Promise<void> => {
    const cursorNow = () => logbook.get().sync?.cursor ?? null;
    for (let hasMore = true; hasMore;) {
        const after = cursorNow();
        const path = after === null ? '/sessions' : `/sessions?after=${encodeURIComponent(after)}`;
        const page = await request({ method: 'GET', path, answer: sessionsPageSchema });
        ensureCurrent();
        if (page.sessions.length > 0) await logbook.merge(page.sessions, 'server');
        ensureCurrent();

        // A repair meanwhile has reset the cursor, to download what was lost.
        if (cursorNow() !== after) continue;
        if (page.cursor !== after) {
            logbook.change((head) => ({ ...head, sync: { displayName, cursor: page.cursor } }));
            await logbook.save();
        }
        hasMore = page.hasMore && page.cursor !== after;
    }
};

/** One full sync. Every step can be repeated, so after any failure it simply runs again. */
export const exchangeSessions = async (exchange: Exchange): Promise<void> => {
    await linkToAccount(exchange);
    await upload(exchange);
    await download(exchange);
};
