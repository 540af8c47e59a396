import { dateOfDay, type Day, dayOf } from '@src/core/calendar';
import type { DayRange } from '@src/core/records/periods';
import type { Session } from '@src/core/sessions/session';
import { i18n } from '@src/i18n';
import { type DateStyle, formatDay, formatTime } from '@src/i18n/dates';

export const isInYearOf = (day: Day, today: Day): boolean =>
    dateOfDay(day).getFullYear() === dateOfDay(today).getFullYear();

export const spanText = ({ from, to }: DayRange, style: DateStyle = 'date'): string =>
    i18n.t('records.span', { from: formatDay(from, style), to: formatDay(to, style) });

/** On the clock of the place where it was climbed. */
export const startText = ({ startedAt, utcOffsetMinutes }: Session, today: Day): string => {
    const day = dayOf(startedAt, utcOffsetMinutes);
    return i18n.t('records.start', {
        date: formatDay(day, isInYearOf(day, today) ? 'weekdayAndDate' : 'dateWithYear'),
        time: formatTime(startedAt, utcOffsetMinutes),
    });
};
