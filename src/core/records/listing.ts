import type { Day } from '../calendar';
import { type KindId, kindById } from '../catalogue/kinds';
import { dayOfMinute, dayOfMinuteEndingAt, metersByDay } from '../sessions/minutes';
import type { Session } from '../sessions/session';
import { type DayRange, holdsDay } from './periods';

/** `unfinished` was last seen under way, on another device or in a backup. */
export type Outcome = 'underWay' | 'completed' | 'stopped' | 'unfinished';

export interface ListedClimb {
    session: Session;
    outcome: Outcome;
    /** The timer's own session, until its rest is over. It cannot be deleted. */
    isRunning: boolean;
    /** Fewer than its minutes if it ran over midnight. */
    minutesOnDay: number;
}

export interface ListedDay {
    day: Day;
    /** As in the day's bar. */
    minutes: number;
    /** The part of them that belongs to climbs which are listed under another day. */
    carriedMinutes: number;
    finds: { kindId: KindId; count: number }[];
    climbs: ListedClimb[];
}

const outcomeOf = (session: Session, isRunning: boolean): Outcome => {
    if (session.creditedMinutes === session.plannedMinutes) return 'completed';
    if (isRunning) return 'underWay';
    return session.state === 'climbing' || session.state === 'paused' ? 'unfinished' : 'stopped';
};

/** A session is listed from its first full minute until it is deleted. */
export const isListed = ({ deleted, creditedMinutes }: Session): boolean =>
    !deleted && creditedMinutes > 0;

const addFinds = (days: Map<Day, ListedDay>, session: Session): void => {
    for (const { kindId, metAt } of session.encounters) {
        const finds = days.get(dayOfMinuteEndingAt(session, metAt))?.finds;
        const kind = kindById(kindId);
        const find = finds?.find((known) => known.kindId === kindId);
        if (find) find.count++;
        else if (kind) finds?.push({ kindId: kind.id, count: 1 });
    }
};

/** The days of the range that have minutes, newest first. A climb is under its first minute's. */
export const listDays = (
    sessions: readonly Session[],
    range: DayRange,
    runningId: string | null,
): ListedDay[] => {
    const days = new Map<Day, ListedDay>();
    const newestFirst = [...sessions].sort((left, right) => right.startedAt - left.startedAt);
    for (const session of newestFirst.filter(isListed)) {
        const isRunning = session.id === runningId;
        for (const [day, minutes] of metersByDay(session)) {
            if (!holdsDay(range, day)) continue;
            const listed = days.get(day) ?? {
                day,
                minutes: 0,
                carriedMinutes: 0,
                finds: [],
                climbs: [],
            };
            days.set(day, listed);
            listed.minutes += minutes;
            if (day === dayOfMinute(session, 1)) {
                const outcome = outcomeOf(session, isRunning);
                listed.climbs.push({ session, isRunning, outcome, minutesOnDay: minutes });
            } else listed.carriedMinutes += minutes;
        }
    }
    // Deleting a climb keeps its finds.
    for (const session of newestFirst) addFinds(days, session);
    return [...days.values()].sort((left, right) => right.day - left.day);
};
