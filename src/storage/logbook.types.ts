import type { StoreApi } from 'zustand/vanilla';

import type { Day } from '@src/core/calendar';
import type { OnProgress } from '@src/core/scheduling';
import type { Session } from '@src/core/sessions/session';
import type { TimerState } from '@src/core/timer/timerState';
import type { TimerCommand } from '@src/core/timer/transition';

import type { Outcome } from './history/mergeRows';
import type { historyQuestions } from './history/questions';
import type { SessionsLeftIn } from './history/repair';
import type { SyncQueue } from './syncQueue';

export interface LogbookView {
    /** `unavailable`: storage did not answer. `newer`: its data is from a newer version. */
    status: 'loading' | 'ready' | 'unavailable' | 'newer';
    /** Rises whenever a question about history may get a new answer. */
    revision: number;
    /** Ended sessions that the account's server does not have yet. */
    queuedCount: number;
    hasDamageNotice: boolean;
}

export interface MergeReport {
    counts: Record<Outcome, number>;
    addedMeters: number;
}

/** How the logbook reaches the engine, which alone changes the timer. */
export interface TimerListener {
    /** The stored timer takes the place of the one in memory. */
    onLoad: (timer: TimerState) => void;
    onCommand: (command: TimerCommand) => void;
}

/** For the timer's engine. */
interface TimerStorage {
    connectTimer: (listener: TimerListener) => void;
    /** Loads what is stored and makes this the tab that writes. A failure shows as the status. */
    open: () => Promise<void>;
    /** False in a browser tab that only mirrors another. */
    isWriter: () => boolean;
    /** Loads again if this key, which another tab has changed, is the timer's. */
    followOtherTab: (key: string) => Promise<void>;
    /** Stores the timer, then files its finished sessions. Safe to repeat after a failure. */
    saveTimer: (timer: TimerState, options?: { isProgressOnly: boolean }) => Promise<void>;
    /** The metres that history holds for this day, which is expected to be today. */
    filedOn: (day: Day) => number;
    /** Makes `filedOn` right for the clock's day. */
    refreshToday: () => Promise<void>;
    recoverUnread: (sessionsLeftIn: SessionsLeftIn) => Promise<void>;
}

/** For screens. Every answer includes the timer's own sessions. */
export type HistoryQuestions = ReturnType<typeof historyQuestions>;

/** For what the user asks for. Each makes this the tab that writes. */
interface HistoryEdits {
    /** Merges a backup or an edit, all or none. */
    merge: (sessions: readonly Session[], onProgress?: OnProgress) => Promise<MergeReport>;
    /** Forgets everything, damaged values included. */
    erase: () => Promise<void>;
    dismissDamageNotice: () => Promise<void>;
}

/** Everything climbed on this device. */
export interface Logbook extends TimerStorage, HistoryQuestions, HistoryEdits, SyncQueue {
    view: StoreApi<LogbookView>;
}
