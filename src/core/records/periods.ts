import { type Day, DAY_MS, mondayOf } from '../calendar';

/** Both ends count. */
export interface DayRange {
    from: Day;
    to: Day;
}

export const daysOf = ({ from, to }: DayRange): Day[] =>
    Array.from({ length: to - from + 1 }, (_, index) => from + index);

export const holdsDay = ({ from, to }: DayRange, day: Day): boolean => from <= day && day <= to;

const dayAround = (day: Day): DayRange => ({ from: day, to: day });

const weekAround = (day: Day): DayRange => ({ from: mondayOf(day), to: mondayOf(day) + 6 });

const monthAround = (day: Day): DayRange => {
    const date = new Date(day * DAY_MS);
    const [year, month] = [date.getUTCFullYear(), date.getUTCMonth()];
    return { from: Date.UTC(year, month, 1) / DAY_MS, to: Date.UTC(year, month + 1, 0) / DAY_MS };
};

const yearAround = (day: Day): DayRange => {
    const year = new Date(day * DAY_MS).getUTCFullYear();
    return { from: Date.UTC(year, 0, 1) / DAY_MS, to: Date.UTC(year + 1, 0, 0) / DAY_MS };
};

const monthsOf = (range: DayRange): DayRange[] =>
    daysOf(range)
        .map(monthAround)
        .filter(({ from }, position) => from === range.from + position);

/** The first and last are cut to the range, so that their minutes add up to its total. */
const weeksOf = ({ from, to }: DayRange): DayRange[] =>
    daysOf({ from, to })
        .filter((day) => day === from || day === mondayOf(day))
        .map((day) => ({ from: day, to: Math.min(to, weekAround(day).to) }));

const singleDaysOf = (range: DayRange): DayRange[] => daysOf(range).map(dayAround);

/** Each finds the period around a day, and splits its chart into bars that lead to a finer kind. */
export const PERIOD_KINDS = {
    day: { around: dayAround, split: singleDaysOf, barKind: 'day' },
    week: { around: weekAround, split: singleDaysOf, barKind: 'day' },
    month: { around: monthAround, split: weeksOf, barKind: 'week' },
    year: { around: yearAround, split: monthsOf, barKind: 'month' },
} as const;

export const ALL_DAYS: DayRange = { from: -Infinity, to: Infinity };

export type PeriodKind = keyof typeof PERIOD_KINDS;

const TREND_DAYS = 30;

export const trendEndingOn = (day: Day): DayRange => ({ from: day - TREND_DAYS + 1, to: day });
