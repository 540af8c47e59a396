import type { Day } from '@src/core/calendar';
import { type Bar, barsOf, trendOf } from '@src/core/records/figures';
import { listClimbs } from '@src/core/records/listing';
import {
    type DayRange,
    PERIOD_KINDS,
    type PeriodKind,
    trendEndingOn,
} from '@src/core/records/periods';
import { sumOf } from '@src/core/sumOf';
import type { HistoryQuestions } from '@src/storage/logbook.types';

export interface HistoryQuery<Result> {
    key: readonly unknown[];
    read: (history: HistoryQuestions) => Promise<Result>;
}

export interface PeriodRecord {
    period: DayRange;
    bars: Bar[];
    totalMinutes: number;
    hasEarlier: boolean;
}

const query = <Result>(
    key: HistoryQuery<Result>['key'],
    read: HistoryQuery<Result>['read'],
): HistoryQuery<Result> => ({ key, read });

export const historyQueries = {
    finds: () => query(['finds'], (history) => history.finds()),

    reachedAt: (heightM: number) =>
        query(['reachedAt', heightM], (history) => history.timeAtHeight(heightM)),

    /** The most recently climbed first. */
    subjects: () =>
        query(['subjects'], async (history) => [...(await history.subjectNames()).values()]),

    /** The week or month that holds this day. */
    period: (kind: PeriodKind, day: Day) => {
        const period = PERIOD_KINDS[kind].around(day);
        return query([kind, period.from], async (history): Promise<PeriodRecord> => {
            const { sessions, hasEarlier } = await history.sessionsBetween(period.from, period.to);
            const bars = barsOf(sessions, PERIOD_KINDS[kind].split(period));
            return {
                period,
                bars,
                totalMinutes: sumOf(bars, ({ minutes }) => minutes),
                hasEarlier,
            };
        });
    },

    trend: (today: Day) =>
        query(['trend', today], async (history) => {
            const range = trendEndingOn(today);
            const { sessions, earlierMeters } = await history.sessionsBetween(range.from, range.to);
            return trendOf(sessions, range, earlierMeters);
        }),

    newestClimbs: (count: number) =>
        query(['climbs', count], async (history) => {
            const { sessions, runningId, hasHistory } = await history.newestSessions(count);
            const climbs = listClimbs(sessions, runningId);
            return { climbs: climbs.slice(0, count), hasMore: climbs.length > count, hasHistory };
        }),
};
