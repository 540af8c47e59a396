import { MINUTE_MS } from '../calendar';
import { type MilestoneId, milestonesCrossed } from '../catalogue/milestones';
import { catchUp } from './catchUp';
import { altitudeOf } from './readout';
import type { TimerState } from './timerState';

export const ALERT_KINDS = ['climb-end', 'rest-end'] as const;

export type AlertKind = (typeof ALERT_KINDS)[number];

/** A throttled tab may run a minute behind. Later than this, an end is no longer worth a signal. */
export const SIGNAL_WITHIN_MS = 2 * MINUTE_MS;

interface ClimbEndAlert {
    kind: 'climb-end';
    at: number;
    meters: number;
    altitudeM: number;
    kindIds: string[];
    milestoneIds: MilestoneId[];
    restEndsAt: number;
}

export type PlannedAlert = ClimbEndAlert | { kind: 'rest-end'; at: number };

/** The alerts that should be pending in this state, and no others. */
export const plannedAlerts = (timer: TimerState): PlannedAlert[] => {
    const { run } = timer;
    if (typeof run?.phaseEndsAt !== 'number') return [];
    const at = run.phaseEndsAt;
    if (run.session.state === 'resting') return [{ kind: 'rest-end', at }];

    // Draws are seeded, so what the climb will bring is known before it ends.
    const atTop = catchUp(timer, at);
    const altitudeM = altitudeOf(atTop);
    const meters = run.session.plannedMinutes;
    const restEndsAt = at + run.restMinutes * MINUTE_MS;
    const kindIds = atTop.run?.session.encounters.map(({ kindId }) => kindId) ?? [];
    const milestoneIds = milestonesCrossed(altitudeM - meters, altitudeM).map(({ id }) => id);
    return [
        { kind: 'climb-end', at, meters, altitudeM, kindIds, milestoneIds, restEndsAt },
        { kind: 'rest-end', at: restEndsAt },
    ];
};
