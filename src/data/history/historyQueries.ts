import type { Day } from '@src/core/calendar';
import { listDays } from '@src/core/records/listing';
import {
    chartRangeOf,
    minutesIn,
    type NamedShares,
    periodFiguresOf,
    subjectTotalsIn,
} from '@src/core/records/periodFigures';
import {
    ALL_DAYS,
    type DayRange,
    PERIOD_KINDS,
    type PeriodKind,
    trendEndingOn,
} from '@src/core/records/periods';
import { sharesOf, subjectsIn } from '@src/core/records/subjects';
import { trendOf } from '@src/core/records/trend';
import type { HistoryQuestions } from '@src/storage/logbook.types';

export interface HistoryQuery<Result> {
    key: readonly unknown[];
    read: (history: HistoryQuestions) => Promise<Result>;
}

const query = <Result>(
    key: HistoryQuery<Result>['key'],
    read: HistoryQuery<Result>['read'],
): HistoryQuery<Result> => ({ key, read });

const readShares = async (
    history: HistoryQuestions,
    { from, to }: DayRange,
): Promise<NamedShares> => {
    const { sessions } = await history.sessionsBetween(from, to);
    return { shares: sharesOf(sessions), names: subjectsIn(sessions) };
};

const readPeriod = async (history: HistoryQuestions, kind: PeriodKind, day: Day) => {
    const chart = chartRangeOf(kind, day);
    const before = kind === 'week' ? PERIOD_KINDS.week.around(chart.from - 1) : null;
    const source =
        kind === 'year'
            ? await history.monthShares(chart.from, chart.to)
            : await readShares(history, { from: (before ?? chart).from, to: chart.to });
    return {
        ...periodFiguresOf(kind, day, source, await history.subjectOrder()),
        minutesBefore: before && minutesIn(source.shares, before),
        climbedDays: await history.climbedDays(),
    };
};

export const historyQueries = {
    finds: () => query(['finds'], (history) => history.finds()),

    /** The most recently climbed first. */
    subjects: () =>
        query(['subjects'], async (history) => [...(await history.subjectNames()).values()]),

    /** Likewise, without those last used thousands of climbs ago. */
    recentSubjects: () =>
        query(['recentSubjects'], async (history) => [
            ...(await history.recentSubjectNames()).values(),
        ]),

    /** The figures of the day, week, month or year that holds this day. */
    period: (kind: PeriodKind, day: Day) =>
        query([kind, PERIOD_KINDS[kind].around(day).from], (history) =>
            readPeriod(history, kind, day),
        ),

    subjectTotals: (span: 'day' | 'week' | 'all', today: Day) =>
        query(['subjectTotals', span, today], async (history) => {
            const days = span === 'all' ? ALL_DAYS : PERIOD_KINDS[span].around(today);
            const source =
                span === 'all'
                    ? await history.monthShares(days.from, days.to)
                    : await readShares(history, days);
            return { span, subjects: subjectTotalsIn(source, days) };
        }),

    trend: (today: Day) =>
        query(['trend', today], async (history) => {
            const range = trendEndingOn(today);
            const { sessions, ...outside } = await history.sessionsBetween(range.from, range.to);
            return trendOf(sessions, range, outside);
        }),

    /** The newest days of the period: whole ones, with at least this many climbs if it has them. */
    days: (period: DayRange, count: number) =>
        query(['days', period, count], async (history) => {
            const { sessions, wholeFrom, runningId } = await history.newestSessions(period, count);
            const days = listDays(sessions, { from: wholeFrom, to: period.to }, runningId);
            return { days, hasMore: wholeFrom > period.from };
        }),
};
