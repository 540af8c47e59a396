import { dateOfDay, type Day, dayOf } from '@src/core/calendar';
import type { DayRange, PeriodKind } from '@src/core/records/periods';
import type { Session } from '@src/core/sessions/session';
import { i18n } from '@src/i18n';
import { formatDay, formatSpan, formatTime } from '@src/i18n/dates';

const isInYearOf = (day: Day, today: Day): boolean =>
    dateOfDay(day).getFullYear() === dateOfDay(today).getFullYear();

export const dayText = (day: Day, today: Day): string =>
    formatDay(day, isInYearOf(day, today) ? 'weekdayAndDate' : 'weekdayAndYear');

/** On the clock of the place where it was climbed. */
export const startText = ({ startedAt, utcOffsetMinutes }: Session, today: Day): string =>
    i18n.t('records.start', {
        date: dayText(dayOf(startedAt, utcOffsetMinutes), today),
        time: formatTime(startedAt, utcOffsetMinutes),
    });

export const PERIOD_TITLES: Record<PeriodKind, (period: DayRange, today: Day) => string> = {
    day: ({ from }, today) => dayText(from, today),
    week: (week, today) => formatSpan(week, { hasYear: !isInYearOf(week.to, today) }),
    month: ({ from }) => formatDay(from, 'month'),
    year: ({ from }) => formatDay(from, 'year'),
};

const weekdayOf = ({ from }: DayRange) => formatDay(from, 'weekday');

/** What stands under each bar of a period. */
export const BAR_LABELS: Record<PeriodKind, (bar: DayRange) => string> = {
    day: weekdayOf,
    week: weekdayOf,
    month: ({ from, to }) =>
        [...new Set([from, to])].map((day) => dateOfDay(day).getDate()).join('–'),
    year: ({ from }) => formatDay(from, 'shortMonth'),
};
