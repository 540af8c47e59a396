import type { Day } from '../calendar';
import { metersByDay } from '../sessions/minutes';
import type { Session } from '../sessions/session';
import { type DayRange, daysOf } from './periods';

export interface TrendPoint {
    day: Day;
    altitudeM: number;
}

/** The metres of the sessions that are not given, because they lie wholly outside the range. */
export interface OutsideMeters {
    earlierMeters: number;
    laterMeters: number;
}

/**
 * The altitude at the end of each day, deleted sessions included. Metres dated after the range, as
 * by a wrong clock, count on its last day, so that the line ends at the true altitude.
 */
export const trendOf = (
    sessions: readonly Session[],
    range: DayRange,
    { earlierMeters, laterMeters }: OutsideMeters,
): TrendPoint[] => {
    const rises = new Map([[range.to, laterMeters]]);
    for (const session of sessions) {
        for (const [date, meters] of metersByDay(session)) {
            const day = Math.min(range.to, Math.max(range.from, date));
            rises.set(day, (rises.get(day) ?? 0) + meters);
        }
    }
    let altitudeM = earlierMeters;
    return daysOf(range).map((day) => {
        altitudeM += rises.get(day) ?? 0;
        return { day, altitudeM };
    });
};
