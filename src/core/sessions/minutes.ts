import { type Day, dayOf, MINUTE_MS } from '../calendar';
import { sumOf } from '../sumOf';
import type { Session } from './session';

export const creditedMetersOf = (sessions: readonly Session[]): number =>
    sumOf(sessions, (session) => session.creditedMinutes);

/** When the session's nth minute was completed, counting from 1 and skipping pauses. */
export const timeOfMinute = (session: Session, minute: number): number => {
    let msToGo = minute * MINUTE_MS;
    let time = session.startedAt;
    for (const { from, to } of session.stretches) {
        if (msToGo <= to - from) return from + msToGo;
        msToGo -= to - from;
        time = to;
    }
    return time + msToGo;
};

/** A minute that ends on the stroke of midnight was climbed the day before. */
export const dayOfMinute = (
    session: Session,
    minute: number,
    utcOffsetMinutes = session.utcOffsetMinutes,
): Day => dayOf(timeOfMinute(session, minute) - 1, utcOffsetMinutes);

/** Splits a session's metres over the days they were climbed in: its own by default, or a zone's. */
export const metersByDay = (
    session: Session,
    utcOffsetMinutes = session.utcOffsetMinutes,
): Map<Day, number> => {
    const { creditedMinutes } = session;
    const days = new Map<Day, number>();
    const lastDay = dayOfMinute(session, creditedMinutes, utcOffsetMinutes);
    for (let minute = 1; minute <= creditedMinutes; minute++) {
        const day = dayOfMinute(session, minute, utcOffsetMinutes);
        if (day === lastDay) return days.set(day, creditedMinutes - minute + 1);
        days.set(day, (days.get(day) ?? 0) + 1);
    }
    return days;
};

export interface DayTotal {
    meters: number;
    climbs: number;
}

export const totalOnDay = (sessions: readonly Session[], day: Day): DayTotal => {
    const shares = sessions
        .filter((session) => !session.deleted)
        .flatMap((session) => metersByDay(session).get(day) ?? []);
    return { meters: sumOf(shares, (meters) => meters), climbs: shares.length };
};
