import { MINUTE_MS } from '../calendar';
import { drawKind } from '../encounters/draw';
import { addStep } from '../news/news';
import { encounterIdFor } from '../sessions/session';
import { altitudeOf } from './readout';
import { endRun, extendLastStretch, shiftRun } from './run';
import type { Run, TimerState } from './timerState';

/** Credits the full minutes climbed by `seenAt`, and turns a completed climb into its rest. */
const climb = (timer: TimerState, run: Run, deadline: number): TimerState => {
    const { session } = run;
    const minutesLeft = Math.max(0, Math.ceil((deadline - run.seenAt) / MINUTE_MS));
    const creditedMinutes = session.plannedMinutes - minutesLeft;
    const meters = creditedMinutes - session.creditedMinutes;
    if (meters <= 0) return { ...timer, run };

    const endOfMinute = (minute: number) =>
        deadline - (session.plannedMinutes - minute) * MINUTE_MS;
    const fromM = altitudeOf(timer);
    const encounters = [...session.encounters];
    let { news } = timer;
    for (let step = 1; step <= meters; step++) {
        const [minute, altitudeM] = [session.creditedMinutes + step, fromM + step];
        const kindId = drawKind(session.id, minute, altitudeM)?.id;
        const metAt = endOfMinute(minute);
        const met = kindId && { id: encounterIdFor(session.id, minute), kindId, metAt, altitudeM };
        if (met) encounters.push(met);
        news = addStep(news, { toM: altitudeM, endedAt: metAt, met });
    }

    const endedAt = minutesLeft === 0 ? deadline : null;
    const climbed: Run = {
        ...run,
        phaseEndsAt: endedAt === null ? deadline : endedAt + run.restMinutes * MINUTE_MS,
        session: {
            ...session,
            state: endedAt === null ? 'climbing' : 'resting',
            endedAt,
            creditedMinutes,
            backgroundMinutesCredited:
                session.backgroundMinutesCredited + (timer.isAway ? meters : 0),
            stretches: extendLastStretch(session.stretches, endOfMinute(creditedMinutes)),
            encounters,
        },
    };
    return { ...timer, run: climbed, news };
};

/** Brings the timer up to now. One long step gives the same state as many short ones. */
export const catchUp = (before: TimerState, now: number): TimerState => {
    if (before.run === null) return before;
    const setBackMs = before.run.seenAt - now;
    const run = setBackMs > 0 ? shiftRun(before.run, -setBackMs) : { ...before.run, seenAt: now };

    const timer =
        run.session.state === 'climbing' && run.phaseEndsAt !== null
            ? climb(before, run, run.phaseEndsAt)
            : { ...before, run };

    const isRestOver = (timer.run?.phaseEndsAt ?? Infinity) <= now;
    return isRestOver ? endRun(timer) : timer;
};
