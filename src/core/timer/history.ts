import { mergeCopies } from '../sessions/merge';
import type { Session } from '../sessions/session';
import type { TimerState } from './timerState';

/** What history holds, as far as the timer needs to know. */
export interface Filed {
    meters: number;
    /** The timer's finished sessions that history took over last. */
    filedIds: string[];
}

/** Lets go of the sessions that history has taken over. Doing it twice changes nothing. */
export const markFiled = (timer: TimerState, { meters, filedIds }: Filed): TimerState => {
    const finished = timer.finished.filter(({ id }) => !filedIds.includes(id));
    const isKnown = meters === timer.historyMeters && finished.length === timer.finished.length;
    return isKnown ? timer : { ...timer, finished, historyMeters: meters };
};

/**
 * Takes in a copy of the running session that came back by backup or sync, which history must not
 * count beside the run. A copy that got further, as on a phone restored mid-climb, ends the run.
 */
export const adoptCopy = (timer: TimerState, copy: Session): TimerState => {
    const { run } = timer;
    if (run?.session.id !== copy.id) return timer;
    const merged = mergeCopies(run.session, copy);
    const isFurther =
        merged.creditedMinutes > run.session.creditedMinutes ||
        merged.state === 'stopped' ||
        merged.state === 'done';
    if (isFurther) return { ...timer, run: null, finished: [...timer.finished, merged] };

    // The run's own times stand, and only the edits made elsewhere are taken.
    const { deleted, subject } = merged;
    const isSame = deleted === run.session.deleted && subject === run.session.subject;
    return isSame
        ? timer
        : { ...timer, run: { ...run, session: { ...run.session, deleted, subject } } };
};
