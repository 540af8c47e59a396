import { MINUTE_MS } from '../calendar';
import { endRun, extendLastStretch, shiftRun } from './run';
import type { Run, TimerState } from './timerState';

/** Credits the full minutes climbed by `seenAt`, and turns a completed climb into its rest. */
const climb = (timer: TimerState, run: Run, deadline: number): TimerState => {
    const { session } = run;
    const minutesLeft = Math.max(0, Math.ceil((deadline - run.seenAt) / MINUTE_MS));
    const creditedMinutes = session.plannedMinutes - minutesLeft;
    const gained = creditedMinutes - session.creditedMinutes;
    if (gained <= 0) return { ...timer, run };

    const endedAt = minutesLeft === 0 ? deadline : null;
    return {
        ...timer,
        away: timer.away && { meters: timer.away.meters + gained, climbEndedAt: endedAt },
        run: {
            ...run,
            phaseEndsAt: endedAt === null ? deadline : endedAt + run.restMinutes * MINUTE_MS,
            session: {
                ...session,
                state: endedAt === null ? 'climbing' : 'resting',
                endedAt,
                creditedMinutes,
                backgroundMinutesCredited:
                    session.backgroundMinutesCredited + (timer.away ? gained : 0),
                stretches: extendLastStretch(session.stretches, deadline - minutesLeft * MINUTE_MS),
            },
        },
    };
};

/** Brings the timer up to now. One long step gives the same state as many short ones. */
export const catchUp = (timer: TimerState, now: number): TimerState => {
    if (timer.run === null) return timer;
    const setBackMs = timer.run.seenAt - now;
    const run = setBackMs > 0 ? shiftRun(timer.run, -setBackMs) : { ...timer.run, seenAt: now };

    const climbed =
        run.session.state === 'climbing' && run.phaseEndsAt !== null
            ? climb(timer, run, run.phaseEndsAt)
            : { ...timer, run };

    const isRestOver = (climbed.run?.phaseEndsAt ?? Infinity) <= now;
    return isRestOver ? endRun(climbed) : climbed;
};
