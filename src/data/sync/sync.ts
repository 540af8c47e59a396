import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { SECOND_MS } from '@src/core/calendar';
import type { GiveWay } from '@src/core/scheduling';
import { deadlineOf, phaseOf, secondsLeft } from '@src/core/timer/readout';
import type { TimerState } from '@src/core/timer/timerState';
import type { Logbook } from '@src/storage/logbook.types';

import type { AccountState } from '../account/accountState';
import { type ApiRequest, type Problem, problemOf } from '../api/apiRequest';
import { createBackoffRunner } from './backoffRunner';
import { exchangeSessions } from './exchange';
import { type Attempts, type SyncView, syncViewOf } from './syncState';

const EXPECTED_PROBLEMS: Problem[] = ['unreachable', 'unauthorized', 'rateLimited'];
const NO_ATTEMPTS: Attempts = { problem: null, isChecking: true, elsewhereUntil: null };

/** No promise here rejects, and nothing needs to wait for one. */
export interface Sync {
    view: StoreApi<SyncView>;
    run: () => Promise<void>;
    /** Runs unless a sync is under way or was tried within this time. */
    runIfQuietFor: (ms: number) => Promise<void>;
    /** Runs after a step, unless the step itself has caused a sync. */
    runAfter: (step: () => Promise<void>) => Promise<void>;
    /** The user's own try, which also refills once more where the two sides still differ. */
    retry: () => Promise<void>;
    /** For a new token: forgets the attempts made with the old one, and runs. */
    restart: () => Promise<void>;
    /** Brings the view up to date, and runs if the server has something new to hear. */
    followDevice: () => void;
    /** Settles when the sync under way has ended, well or not. */
    whenDone: () => Promise<void>;
}

interface SyncParts {
    account: {
        view: StoreApi<AccountState>;
        request: ApiRequest;
        settleDeletion: () => Promise<void>;
    };
    logbook: Logbook;
    timer: () => TimerState;
    clock: () => number;
    giveWay: GiveWay;
    /** The account's sessions are not what they were before this sync. */
    onChange: () => void;
    report: (error: unknown, place: string) => void;
}

export const createSync = (parts: SyncParts): Sync => {
    const { account, logbook, timer, clock, report } = parts;
    const glowEnd = () => (phaseOf(timer()) === 'climbing' ? deadlineOf(timer()) : null);
    const view = createStore(() => syncViewOf(logbook.standing(), NO_ATTEMPTS, false));
    let attempts = NO_ATTEMPTS;
    /** A sync is wanted even if this device has nothing to tell. */
    let isAsked = false;
    let triedAt = -Infinity;
    let seenGlowEnd: number | null = null;
    let toldGlowEnd: number | null = null;

    const show = (changes: Partial<Attempts> = {}) => {
        attempts = { ...attempts, ...changes };
        const isOn = account.view.getState().status === 'signedIn';
        const next = syncViewOf(logbook.standing(), attempts, isOn);
        // Each minute of a climb comes through here, and should redraw nothing.
        if (!shallow(next, view.getState())) view.setState(next);
    };

    const exchangeAs = async (displayName: string, ensureCurrent: () => void) => {
        await logbook.linkAccount(displayName);
        const digestBefore = logbook.standing().heard?.totals.digest;
        await exchangeSessions({
            ...parts,
            request: account.request,
            ensureCurrent,
            climbingSecondsLeft: () => {
                toldGlowEnd = glowEnd();
                return toldGlowEnd === null ? 0 : secondsLeft(timer());
            },
            onAnswer: ({ climbingElsewhereSeconds: seconds }) =>
                show({
                    isChecking: true,
                    elsewhereUntil: seconds > 0 ? clock() + seconds * SECOND_MS : null,
                }),
        });
        ensureCurrent();
        show({ problem: null, isChecking: false });
        if (logbook.standing().heard?.totals.digest !== digestBefore) parts.onChange();
    };

    const job = async () => {
        // A tab that only mirrors shows what the one that writes has stored.
        if (!logbook.isWriter()) {
            show({ problem: null, isChecking: false });
            return;
        }
        await account.settleDeletion();
        const used = account.view.getState();
        const hasNews = logbook.standing().waitingCount > 0 || glowEnd() !== toldGlowEnd;
        if (used.status !== 'signedIn' || !(isAsked || hasNews)) return;

        isAsked = false;
        triedAt = clock();
        const isCurrent = () => {
            const state = account.view.getState();
            return state.status === 'signedIn' && state.token === used.token;
        };
        try {
            await exchangeAs(used.displayName, () => {
                if (!isCurrent()) throw new Error('The account changed during a sync');
            });
        } catch (error) {
            if (isCurrent()) throw error;
        }
    };

    const runner = createBackoffRunner(job, (error) => {
        const problem = problemOf(error);
        const isNew = problem !== attempts.problem;
        if (isNew && !EXPECTED_PROBLEMS.includes(problem)) report(error, 'sync');
        isAsked = true;
        show({ problem });
    });

    const run = () => {
        isAsked = true;
        return runner.run();
    };

    return {
        view,
        run,
        whenDone: runner.whenDone,
        runIfQuietFor: async (ms) => {
            // The distance counts either way, since the clock can be set back.
            if (!runner.isRunning() && Math.abs(clock() - triedAt) >= ms) await run();
        },
        runAfter: async (step) => {
            isAsked = true;
            await step();
            await runner.run();
        },
        retry: async () => {
            await logbook.open();
            // If storage fails here, it fails in the sync too, which shows it.
            if (logbook.standing().mismatch)
                await logbook.noteMismatch(undefined).catch(() => undefined);
            await run();
        },
        restart: () => {
            show(NO_ATTEMPTS);
            return run();
        },
        followDevice: () => {
            const [before, glowEndBefore] = [view.getState(), seenGlowEnd];
            seenGlowEnd = glowEnd();
            show();
            const { state, waitingCount } = view.getState();
            // A repair has found sessions lost.
            if (before.state === 'synced' && state === 'checking') void run();
            else if (waitingCount > before.waitingCount || seenGlowEnd !== glowEndBefore)
                void runner.run();
        },
    };
};
