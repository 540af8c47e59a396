import type { Session } from '../sessions/session';

/** `unfinished` was last seen under way, on another device or in a backup. */
export type Outcome = 'underWay' | 'completed' | 'stopped' | 'unfinished';

export interface ListedClimb {
    session: Session;
    outcome: Outcome;
    /** The timer's own session, until its rest is over. It cannot be deleted. */
    isRunning: boolean;
}

const outcomeOf = (session: Session, isRunning: boolean): Outcome => {
    if (session.creditedMinutes === session.plannedMinutes) return 'completed';
    if (isRunning) return 'underWay';
    return session.state === 'climbing' || session.state === 'paused' ? 'unfinished' : 'stopped';
};

/** Newest first. A session is listed from its first full minute until it is deleted. */
export const listClimbs = (sessions: readonly Session[], runningId: string | null): ListedClimb[] =>
    sessions
        .filter(({ deleted, creditedMinutes }) => !deleted && creditedMinutes > 0)
        .sort((left, right) => right.startedAt - left.startedAt)
        .map((session) => {
            const isRunning = session.id === runningId;
            return { session, isRunning, outcome: outcomeOf(session, isRunning) };
        });
