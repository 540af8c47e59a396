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
