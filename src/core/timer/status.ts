import { MINUTE_MS } from '../calendar';
import { altitudeOf, msLeftOf, phaseOf, subjectOf, type TimerPhase } from './readout';
import type { TimerState } from './timerState';

export interface StatusStage {
    phase: TimerPhase;
    /** While climbing, the height being climbed to. In every other phase, the height earned. */
    altitudeM: number;
    /** Null if only the user can end it. */
    endsAt: number | null;
    /** What its countdown starts from, or stands at while paused. */
    lengthMs: number;
    /** Only while climbing or paused. */
    subject?: string;
}

/**
 * What the lock screen says: the present stage, then those that follow with nobody touching the
 * app, so that it can move on with no code running. Empty when there is nothing to show.
 */
export const statusOf = (timer: TimerState): StatusStage[] => {
    const { run } = timer;
    if (run === null) return [];
    const earnedM = altitudeOf(timer);
    const { session, phaseEndsAt } = run;
    const subject = subjectOf(timer) ?? undefined;
    if (phaseEndsAt === null) {
        return [
            { phase: 'paused', altitudeM: earnedM, endsAt: null, lengthMs: msLeftOf(run), subject },
        ];
    }

    const altitudeM = earnedM + session.plannedMinutes - session.creditedMinutes;
    const restMs = run.restMinutes * MINUTE_MS;
    const restUntil = (endsAt: number): StatusStage[] => [
        { phase: 'resting', altitudeM, endsAt, lengthMs: restMs },
        { phase: 'idle', altitudeM, endsAt: null, lengthMs: 0 },
    ];
    if (phaseOf(timer) === 'resting') return restUntil(phaseEndsAt);
    const lengthMs = session.plannedMinutes * MINUTE_MS;
    return [
        { phase: 'climbing', altitudeM, endsAt: phaseEndsAt, lengthMs, subject },
        ...restUntil(phaseEndsAt + restMs),
    ];
};

/** The stage that holds at this time; undefined once the rest is over. */
export const stageAt = <Stage extends StatusStage>(
    stages: readonly Stage[],
    now: number,
): Stage | undefined =>
    stages.find(({ phase, endsAt }) => phase !== 'idle' && (endsAt === null || endsAt > now));
