import { MINUTE_MS } from '../calendar';
import type { TimerState } from './timerState';

export const ALERT_KINDS = ['climb-end', 'rest-end'] as const;

export type AlertKind = (typeof ALERT_KINDS)[number];

export interface PlannedAlert {
    kind: AlertKind;
    at: number;
    climbMinutes: number;
    restMinutes: number;
}

/** The alerts that should be pending in this state, and no others. */
export const plannedAlerts = ({ run }: TimerState): PlannedAlert[] => {
    if (typeof run?.phaseEndsAt !== 'number') return [];
    const { session, restMinutes, phaseEndsAt } = run;
    const lengths = { climbMinutes: session.plannedMinutes, restMinutes };
    if (session.state === 'resting') return [{ kind: 'rest-end', at: phaseEndsAt, ...lengths }];
    return [
        { kind: 'climb-end', at: phaseEndsAt, ...lengths },
        { kind: 'rest-end', at: phaseEndsAt + restMinutes * MINUTE_MS, ...lengths },
    ];
};
