import type { Day } from '@src/core/calendar';
import { type Bar, barsOf, trendOf, type TrendPoint } from '@src/core/records/figures';
import { type ListedClimb, listClimbs } from '@src/core/records/listing';
import {
    type DayRange,
    PERIOD_KINDS,
    type PeriodKind,
    trendEndingOn,
} from '@src/core/records/periods';
import { dayOfMinute } from '@src/core/sessions/minutes';
import type { Session } from '@src/core/sessions/session';
import { sumOf } from '@src/core/sumOf';
import { pagesOnDays } from '@src/storage/history/historyIndex';
import type { HistoryView } from '@src/storage/history/historyView';
import type { PageEntry } from '@src/storage/history/page';

// The charts and the list share pages. An entry lasts as long as its index, so none goes stale.
const decodedPages = new WeakMap<PageEntry, Session[]>();

const readPage = async (view: HistoryView, page: PageEntry): Promise<Session[]> => {
    const sessions = decodedPages.get(page) ?? (await view.readSessions([page]));
    decodedPages.set(page, sessions);
    return sessions;
};

/** Every session with a minute in the range, and others from the same pages. */
const readAround = async (view: HistoryView, { from, to }: DayRange): Promise<Session[]> => {
    const sessions = [...view.unfiled];
    for (const page of pagesOnDays(view.index, from, to)) {
        sessions.push(...(await readPage(view, page)));
    }
    return sessions;
};

export interface PeriodRecord {
    period: DayRange;
    bars: Bar[];
    totalMinutes: number;
    hasEarlier: boolean;
}

export const readPeriod = async (
    view: HistoryView,
    kind: PeriodKind,
    day: Day,
): Promise<PeriodRecord> => {
    const { around, split } = PERIOD_KINDS[kind];
    const period = around(day);
    const bars = barsOf(await readAround(view, period), split(period));
    return {
        period,
        bars,
        totalMinutes: sumOf(bars, ({ minutes }) => minutes),
        hasEarlier:
            view.index.pages.some(({ firstDay }) => firstDay < period.from) ||
            view.unfiled.some((session) => dayOfMinute(session, 1) < period.from),
    };
};

export const readTrend = async (view: HistoryView, today: Day): Promise<TrendPoint[]> => {
    const range = trendEndingOn(today);
    const earlierPages = view.index.pages.filter(({ lastDay }) => lastDay < range.from);
    const earlierMeters = view.unlistedMeters + sumOf(earlierPages, ({ meters }) => meters);
    return trendOf(await readAround(view, range), range, earlierMeters);
};

export interface NewestClimbs {
    climbs: ListedClimb[];
    hasMore: boolean;
    /** True also when every climb has been deleted, since the height is still there. */
    hasHistory: boolean;
}

/** The newest `count` climbs, from as few pages as hold them. */
export const readNewestClimbs = async (view: HistoryView, count: number): Promise<NewestClimbs> => {
    const unread = [...view.index.pages];
    const filed: Session[] = [];
    while (filed.length <= count) {
        const page = unread.pop();
        if (!page) break;
        filed.push(...(await readPage(view, page)).filter(({ deleted }) => !deleted));
    }
    const climbs = listClimbs([...view.unfiled, ...filed], view.runningId);
    return {
        climbs: climbs.slice(0, count),
        hasMore: climbs.length > count,
        hasHistory: climbs.length > 0 || view.index.pages.length > 0,
    };
};
