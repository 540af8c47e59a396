import { type Day, DAY_MS, localDayOf, localOffsetAt, MINUTE_MS } from '@src/core/calendar';
import { formatCount } from '@src/core/format';
import type { DayRange } from '@src/core/records/periods';

import { has24HourClock } from './deviceClock';
import { i18n } from './index';

const STYLES = {
    weekday: { weekday: 'short' },
    date: { month: 'short', day: 'numeric' },
    dateWithYear: { year: 'numeric', month: 'short', day: 'numeric' },
    fullDate: { year: 'numeric', month: 'long', day: 'numeric' },
    weekdayAndDate: { weekday: 'short', month: 'short', day: 'numeric' },
    weekdayAndYear: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
    shortMonth: { month: 'short' },
    month: { year: 'numeric', month: 'long' },
    year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof STYLES;

// Making a formatter costs far more than using one, and a screenful needs about a hundred dates.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** In UTC, because a kept formatter would stay in the zone that the device has since left. */
export const formatDay = (day: Day, style: DateStyle): string => {
    const key = `${i18n.language} ${style}`;
    const formatter =
        formatters.get(key) ??
        new Intl.DateTimeFormat(i18n.language, { ...STYLES[style], timeZone: 'UTC' });
    formatters.set(key, formatter);
    return formatter.format(day * DAY_MS);
};

/** `Jan 4 – Jan 10`. The year is said once where both ends share it. */
export const formatSpan = ({ from, to }: DayRange, { hasYear }: { hasYear: boolean }): string => {
    const ends = { from: formatDay(from, 'date'), to: formatDay(to, 'date') };
    if (!hasYear) return i18n.t('records.span', ends);
    const year = formatDay(from, 'year');
    return year === formatDay(to, 'year')
        ? i18n.t('records.spanInYear', { ...ends, year })
        : i18n.t('records.span', {
              from: formatDay(from, 'dateWithYear'),
              to: formatDay(to, 'dateWithYear'),
          });
};

/** The date of that moment in the device's zone. */
export const formatDate = (at: number, style: DateStyle): string =>
    formatDay(localDayOf(at), style);

/**
 * `2:25 PM` or `14:25`, as the device is set, in its zone unless an offset is given.
 * Not left to Intl, whose choice of hours on Hermes differs between iOS and Android.
 */
export const formatTime = (at: number, utcOffsetMinutes = localOffsetAt(at)): string => {
    const clock = new Date(at + utcOffsetMinutes * MINUTE_MS);
    const hour = clock.getUTCHours();
    const minute = String(clock.getUTCMinutes()).padStart(2, '0');
    if (has24HourClock()) return `${hour}:${minute}`;
    return i18n.t(hour < 12 ? 'ui.morningTime' : 'ui.afternoonTime', {
        hourFromZero: hour % 12,
        hour: hour % 12 || 12,
        minute,
    });
};

/** "12 h 55 min" */
export const formatStudyTime = (totalMinutes: number): string => {
    const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
    const shape = hours === 0 ? 'minutes' : minutes === 0 ? 'hours' : 'hoursAndMinutes';
    return i18n.t(`ui.duration.${shape}`, { hours: formatCount(hours), minutes });
};
