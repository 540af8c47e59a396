import { type Kind, kindById } from '../catalogue/kinds';
import { encounterIdFor } from '../sessions/session';
import { altitudeOf, phaseOf, type TimerPhase } from '../timer/readout';
import type { TimerState } from '../timer/timerState';

/** One climb as a path, with a step for each minute. */
export interface Trail {
    phase: TimerPhase;
    /** The altitude at its foot. */
    fromM: number;
    steps: number;
    stepsTaken: number;
}

/** The running climb, or the one that Start would begin. */
export const trailOf = (timer: TimerState, nextClimbMinutes: number): Trail => {
    const session = timer.run?.session;
    const stepsTaken = session?.creditedMinutes ?? 0;
    return {
        phase: phaseOf(timer),
        fromM: altitudeOf(timer) - stepsTaken,
        steps: session?.plannedMinutes ?? nextClimbMinutes,
        stepsTaken,
    };
};

/**
 * What was met at each step so far, from step 0. A find's id tells its minute; its altitude would
 * not, once a sync has moved the foot of the trail.
 */
export const findsByStep = ({ run }: TimerState): (Kind | undefined)[] => {
    if (run === null) return [];
    const { id, creditedMinutes, encounters } = run.session;
    return Array.from({ length: creditedMinutes + 1 }, (_, step) => {
        const met = encounters.find((encounter) => encounter.id === encounterIdFor(id, step));
        return met && kindById(met.kindId);
    });
};

export type Pose = 'waiting' | 'leftStep' | 'rightStep' | 'paused' | 'sitting';

export const poseOf = ({ phase, stepsTaken }: Trail): Pose => {
    if (phase === 'climbing') return stepsTaken % 2 ? 'leftStep' : 'rightStep';
    return ({ idle: 'waiting', paused: 'paused', resting: 'sitting' } as const)[phase];
};

export type Land = 'forest' | 'rock' | 'snow';
export type Terrain = Land | 'cloud' | 'stars';

export const isLand = (terrain: Terrain): terrain is Land =>
    terrain !== 'cloud' && terrain !== 'stars';

const EVEREST_M = 8849;

/** What is underfoot. Land ends at the highest summit. */
export const terrainAt = (altitudeM: number): Terrain => {
    if (altitudeM < 2500) return 'forest';
    if (altitudeM < 5000) return 'rock';
    if (altitudeM <= EVEREST_M) return 'snow';
    return altitudeM < 40_000 ? 'cloud' : 'stars';
};
