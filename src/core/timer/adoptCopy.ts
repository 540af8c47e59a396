import { mergeCopies } from '../sessions/merge';
import type { Session } from '../sessions/session';
import type { TimerState } from './timerState';

/**
 * Takes in a copy of the running session that came back by backup or sync, which history must not
 * count beside the run. A copy that got further, as on a phone restored mid-climb, ends the run.
 */
export const adoptCopy = (timer: TimerState, copy: Session): TimerState => {
    const { run } = timer;
    if (run === null) return timer;
    const merged = mergeCopies(run.session, copy);
    const isFurther =
        merged.creditedMinutes > run.session.creditedMinutes ||
        merged.state === 'stopped' ||
        merged.state === 'done';
    if (isFurther) return { ...timer, run: null, finished: [...timer.finished, merged] };
    if (merged.deleted === run.session.deleted) return timer;
    return { ...timer, run: { ...run, session: { ...run.session, deleted: true } } };
};
