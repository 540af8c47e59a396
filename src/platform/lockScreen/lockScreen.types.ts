import type { StatusStage } from '@src/core/timer/status';

export interface WordedStage extends StatusStage {
    /** "Climbing" */
    phaseName: string;
    /** "Climbing to 1,596 m" */
    headline: string;
    /** "Until 2:25 PM · Maths" */
    detail: string;
}

/** Where the timer shows outside the app: a phone's lock screen, or a browser's tab. */
export interface LockScreen {
    /** Shows these stages in place of any before, silently. None clears it. */
    show: (stages: readonly WordedStage[]) => Promise<void>;
}
