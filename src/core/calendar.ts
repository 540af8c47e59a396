import { getISOWeek } from 'date-fns/getISOWeek';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** A calendar date as days since 1970-01-01, so that date arithmetic meets no daylight saving. */
export type Day = number;

export const dayOf = (time: number, utcOffsetMinutes: number): Day =>
    Math.floor((time + utcOffsetMinutes * MINUTE_MS) / DAY_MS);

export const startOfDay = (day: Day, utcOffsetMinutes: number): number =>
    day * DAY_MS - utcOffsetMinutes * MINUTE_MS;

/** The device's offset from UTC at that moment; `0 -` avoids a negative zero. */
export const localOffsetAt = (time: number): number =>
    0 - Math.round(new Date(time).getTimezoneOffset());

export const localDayOf = (time: number): Day => dayOf(time, localOffsetAt(time));

/** Rankings turn over in Tokyo, which has no daylight saving. */
export const TOKYO_OFFSET_MINUTES = 540;

/** Noon of that date on this device, for date-fns and for formatting. */
export const dateOfDay = (day: Day): Date => new Date(1970, 0, 1 + day, 12);

// Day 0 was a Thursday.
export const mondayOf = (day: Day): Day => Math.floor((day + 3) / 7) * 7 - 3;

/** Reads `2027-01-03`. */
export const dayKeyOf = (day: Day): string => new Date(day * DAY_MS).toISOString().slice(0, 10);

/** The ISO week, as in `2026-W53`. */
export const weekKeyOf = (day: Day): string => {
    const date = dateOfDay(day);
    return `${getISOWeekYear(date)}-W${String(getISOWeek(date)).padStart(2, '0')}`;
};
