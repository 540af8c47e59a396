import type { Day } from '@src/core/calendar';
import { PERIOD_KINDS, type PeriodKind } from '@src/core/records/periods';

import { useHistoryQuery } from '../history/useHistoryQuery';
import { readNewestClimbs, readPeriod, readTrend } from './recordQueries';

/** The week or month that holds this day. */
export const usePeriodRecord = (kind: PeriodKind, day: Day) =>
    useHistoryQuery([kind, PERIOD_KINDS[kind].around(day).from], (view) =>
        readPeriod(view, kind, day),
    );

export const useTrend = (today: Day) =>
    useHistoryQuery(['trend', today], (view) => readTrend(view, today));

export const useNewestClimbs = (count: number) =>
    useHistoryQuery(['climbs', count], (view) => readNewestClimbs(view, count));
