import type { Day } from '../calendar';
import { metersByDay } from '../sessions/minutes';
import type { Session } from '../sessions/session';
import { sumOf } from '../sumOf';
import { type DayRange, daysOf } from './periods';

export interface Bar extends DayRange {
    minutes: number;
}

export interface TrendPoint {
    day: Day;
    altitudeM: number;
}

const dailyMetersOf = (sessions: readonly Session[]): Map<Day, number> => {
    const totals = new Map<Day, number>();
    for (const session of sessions) {
        for (const [day, meters] of metersByDay(session)) {
            totals.set(day, (totals.get(day) ?? 0) + meters);
        }
    }
    return totals;
};

/** The minutes in each range, without those of deleted sessions. */
export const barsOf = (sessions: readonly Session[], ranges: readonly DayRange[]): Bar[] => {
    const daily = dailyMetersOf(sessions.filter(({ deleted }) => !deleted));
    return ranges.map((range) => ({
        ...range,
        minutes: sumOf(daysOf(range), (day) => daily.get(day) ?? 0),
    }));
};

/**
 * The altitude at the end of each day, deleted sessions included. `earlierMeters` stands for the
 * sessions that are not given because they lie wholly before the range.
 */
export const trendOf = (
    sessions: readonly Session[],
    range: DayRange,
    earlierMeters: number,
): TrendPoint[] => {
    const daily = dailyMetersOf(sessions);
    let altitudeM =
        earlierMeters + sumOf([...daily], ([day, meters]) => (day < range.from ? meters : 0));
    return daysOf(range).map((day) => {
        altitudeM += daily.get(day) ?? 0;
        return { day, altitudeM };
    });
};
