import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { RankingScope } from '@src/core/api';
import { type Day, mondayOf } from '@src/core/calendar';

/** One ranking. Each day and each week has a board of its own, so nothing is ever reset. */
export interface Board {
    scope: RankingScope;
    period: number;
}

export const boardOn = (scope: RankingScope, day: Day): Board => ({
    scope,
    period: { cumulative: 0, week: mondayOf(day), day }[scope],
});

export const isOnBoard = (scope: RankingScope | SQLWrapper, period: number | SQLWrapper): SQL =>
    sql`scope = ${scope} and period = ${period}`;

/** Last week's boards stay exact too, for an instance whose clock has not reached Monday. */
export const firstKeptDay = (today: Day): Day => mondayOf(today) - 7;
