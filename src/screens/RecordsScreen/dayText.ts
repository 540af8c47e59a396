import { dateOfDay, type Day, DAY_MS } from '@src/core/calendar';
import { startOnItsClock } from '@src/core/records/listing';
import type { DayRange } from '@src/core/records/periods';
import type { Session } from '@src/core/sessions/session';
import { i18n } from '@src/i18n';

const STYLES = {
    weekday: { weekday: 'short' },
    date: { month: 'short', day: 'numeric' },
    dateWithYear: { year: 'numeric', month: 'short', day: 'numeric' },
    weekdayAndDate: { weekday: 'short', month: 'short', day: 'numeric' },
    month: { year: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DayStyle = keyof typeof STYLES;

// Making a formatter costs far more than using one, and a screenful needs about a hundred dates.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** In UTC, because a kept formatter would stay in the zone that the device has since left. */
export const dayText = (day: Day, style: DayStyle): string => {
    const key = `${i18n.language} ${style}`;
    const formatter =
        formatters.get(key) ??
        new Intl.DateTimeFormat(i18n.language, { ...STYLES[style], timeZone: 'UTC' });
    formatters.set(key, formatter);
    return formatter.format(day * DAY_MS);
};

export const isInYearOf = (day: Day, today: Day): boolean =>
    dateOfDay(day).getFullYear() === dateOfDay(today).getFullYear();

export const spanText = ({ from, to }: DayRange, style: DayStyle = 'date'): string =>
    i18n.t('records.span', { from: dayText(from, style), to: dayText(to, style) });

export const startText = (session: Session, today: Day): string => {
    const { day, time } = startOnItsClock(session);
    const date = dayText(day, isInYearOf(day, today) ? 'weekdayAndDate' : 'dateWithYear');
    return i18n.t('records.start', { date, time });
};
