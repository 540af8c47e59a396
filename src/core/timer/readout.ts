import { MINUTE_MS, SECOND_MS } from '../calendar';
import { creditedMetersOf } from '../sessions/minutes';
import type { Session } from '../sessions/session';
import { sumOf } from '../sumOf';
import type { Run, TimerState } from './timerState';

export type TimerPhase = 'idle' | 'climbing' | 'paused' | 'resting';

export const phaseOf = ({ run }: TimerState): TimerPhase => {
    if (run === null) return 'idle';
    if (run.phaseEndsAt === null) return 'paused';
    return run.session.state === 'resting' ? 'resting' : 'climbing';
};

/** A climb has started and not ended. */
export const isUnderWay = ({ run }: TimerState): boolean =>
    run !== null && run.session.state !== 'resting';

export const deadlineOf = ({ run }: TimerState): number | null => run?.phaseEndsAt ?? null;

export const subjectOf = ({ run }: TimerState): string | null => run?.session.subject?.name ?? null;

export const isRunning = (timer: TimerState): boolean => deadlineOf(timer) !== null;

/** The sessions that the timer holds and history does not. */
export const unfiledSessionsOf = ({ finished, run }: TimerState): Session[] =>
    run === null || run.session.creditedMinutes === 0 ? finished : [...finished, run.session];

export const altitudeOf = (timer: TimerState): number =>
    timer.historyMeters + creditedMetersOf(unfiledSessionsOf(timer));

const phaseLengthOf = ({ session, restMinutes }: Run): number =>
    (session.state === 'resting' ? restMinutes : session.plannedMinutes) * MINUTE_MS;

export const msLeftOf = (run: Run): number =>
    run.phaseEndsAt === null
        ? phaseLengthOf(run) - sumOf(run.session.stretches, ({ from, to }) => to - from)
        : run.phaseEndsAt - run.seenAt;

export const secondsLeft = ({ run }: TimerState): number =>
    run === null ? 0 : Math.ceil(msLeftOf(run) / SECOND_MS);

export const phaseProgress = (timer: TimerState): number =>
    timer.run === null ? 0 : 1 - (secondsLeft(timer) * SECOND_MS) / phaseLengthOf(timer.run);

/** How long until the countdown next changes; null when it stands still. */
export const msUntilNextSecond = (timer: TimerState): number | null =>
    timer.run !== null && isRunning(timer) ? msLeftOf(timer.run) % SECOND_MS || SECOND_MS : null;
