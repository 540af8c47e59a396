import { MINUTE_MS } from '../calendar';
import { milestonesCrossed } from '../catalogue/milestones';
import { drawKind } from '../encounters/draw';
import { type Encounter, encounterIdFor } from '../sessions/session';
import { altitudeOf } from './readout';
import { endRun, extendLastStretch, shiftRun } from './run';
import { type Gains, NO_GAINS, type Run, type TimerState } from './timerState';

interface CaughtUp {
    timer: TimerState;
    gains: Gains;
}

const addGains = (earlier: Gains, later: Gains): Gains => ({
    meters: earlier.meters + later.meters,
    climbEndedAt: later.climbEndedAt,
    kindIds: [...earlier.kindIds, ...later.kindIds],
    milestoneIds: [...earlier.milestoneIds, ...later.milestoneIds],
});

/** Credits the full minutes climbed by `seenAt`, and turns a completed climb into its rest. */
const climb = (timer: TimerState, run: Run, deadline: number): CaughtUp => {
    const { session } = run;
    const minutesLeft = Math.max(0, Math.ceil((deadline - run.seenAt) / MINUTE_MS));
    const creditedMinutes = session.plannedMinutes - minutesLeft;
    const meters = creditedMinutes - session.creditedMinutes;
    if (meters <= 0) return { timer: { ...timer, run }, gains: NO_GAINS };

    const endOfMinute = (minute: number) =>
        deadline - (session.plannedMinutes - minute) * MINUTE_MS;
    const fromM = altitudeOf(timer);
    const met: Encounter[] = [];
    for (let step = 1; step <= meters; step++) {
        const [minute, altitudeM] = [session.creditedMinutes + step, fromM + step];
        const kindId = drawKind(session.id, minute, altitudeM)?.id;
        if (kindId === undefined) continue;
        met.push({
            id: encounterIdFor(session.id, minute),
            kindId,
            metAt: endOfMinute(minute),
            altitudeM,
        });
    }

    const endedAt = minutesLeft === 0 ? deadline : null;
    const gains = {
        meters,
        climbEndedAt: endedAt,
        kindIds: met.map(({ kindId }) => kindId),
        milestoneIds: milestonesCrossed(fromM, fromM + meters).map(({ id }) => id),
    };
    const climbed: Run = {
        ...run,
        phaseEndsAt: endedAt === null ? deadline : endedAt + run.restMinutes * MINUTE_MS,
        session: {
            ...session,
            state: endedAt === null ? 'climbing' : 'resting',
            endedAt,
            creditedMinutes,
            backgroundMinutesCredited:
                session.backgroundMinutesCredited + (timer.away ? meters : 0),
            stretches: extendLastStretch(session.stretches, endOfMinute(creditedMinutes)),
            encounters: [...session.encounters, ...met],
        },
    };
    const away = timer.away && addGains(timer.away, gains);
    return { timer: { ...timer, run: climbed, away }, gains };
};

/** Brings the timer up to now. One long step gives the same state as many short ones. */
export const catchUp = (before: TimerState, now: number): CaughtUp => {
    if (before.run === null) return { timer: before, gains: NO_GAINS };
    const setBackMs = before.run.seenAt - now;
    const run = setBackMs > 0 ? shiftRun(before.run, -setBackMs) : { ...before.run, seenAt: now };

    const { timer, gains } =
        run.session.state === 'climbing' && run.phaseEndsAt !== null
            ? climb(before, run, run.phaseEndsAt)
            : { timer: { ...before, run }, gains: NO_GAINS };

    const isRestOver = (timer.run?.phaseEndsAt ?? Infinity) <= now;
    return { timer: isRestOver ? endRun(timer) : timer, gains };
};
