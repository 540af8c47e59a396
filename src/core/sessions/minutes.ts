import { type Day, dayOf, MINUTE_MS } from '../calendar';
import { sumOf } from '../sumOf';
import type { Session } from './session';

export const creditedMetersOf = (sessions: readonly Session[]): number =>
    sumOf(sessions, (session) => session.creditedMinutes);

/** When and where the session's nth minute was completed, counting from 1 and skipping pauses. */
const endOfMinute = (session: Session, minute: number) => {
    let msToGo = minute * MINUTE_MS;
    let time = session.startedAt;
    let { utcOffsetMinutes } = session;
    for (const stretch of session.stretches) {
        const { from, to } = stretch;
        utcOffsetMinutes = stretch.utcOffsetMinutes ?? session.utcOffsetMinutes;
        if (msToGo <= to - from) return { time: from + msToGo, utcOffsetMinutes };
        msToGo -= to - from;
        time = to;
    }
    return { time: time + msToGo, utcOffsetMinutes };
};

export const timeOfMinute = (session: Session, minute: number): number =>
    endOfMinute(session, minute).time;

/** A minute that ends on the stroke of midnight was climbed the day before. */
export const dayOfMinute = (session: Session, minute: number, zoneOffsetMinutes?: number): Day => {
    const { time, utcOffsetMinutes } = endOfMinute(session, minute);
    return dayOf(time - 1, zoneOffsetMinutes ?? utcOffsetMinutes);
};

/** The same day, for an encounter, which keeps its minute's end and not its number. */
export const dayOfMinuteEndingAt = (session: Session, time: number): Day => {
    const stretch = session.stretches.find(({ to }) => time <= to) ?? session.stretches.at(-1);
    return dayOf(time - 1, stretch?.utcOffsetMinutes ?? session.utcOffsetMinutes);
};

/** Splits a session's metres over the days they were climbed in: its own by default, or a zone's. */
export const metersByDay = (session: Session, zoneOffsetMinutes?: number): Map<Day, number> => {
    const { creditedMinutes, stretches } = session;
    const days = new Map<Day, number>();
    const dayOfNth = (minute: number) => dayOfMinute(session, minute, zoneOffsetMinutes);
    // Across zones a date can come round twice, so only one stretch is known by its two ends.
    if (creditedMinutes > 0 && stretches.length <= 1 && dayOfNth(1) === dayOfNth(creditedMinutes)) {
        return days.set(dayOfNth(1), creditedMinutes);
    }
    for (let minute = 1; minute <= creditedMinutes; minute++) {
        const day = dayOfNth(minute);
        days.set(day, (days.get(day) ?? 0) + 1);
    }
    return days;
};

export const metersOnDay = (sessions: readonly Session[], day: Day): number =>
    sumOf(sessions, (session) => (session.deleted ? 0 : (metersByDay(session).get(day) ?? 0)));
