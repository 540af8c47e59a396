import { and, eq, gte, sql } from 'drizzle-orm';

import { type Day, DAY_MS, MINUTE_MS, mondayOf } from '@src/core/calendar';

import type { Orm } from '../database/store';
import { dayTotals } from '../database/tables';
import { boardOn, firstKeptDay } from '../ridge/boards';
import type { Score } from '../ridge/scores';

const MAX_DAY_METERS = DAY_MS / MINUTE_MS;

/** Applies the changes, and returns the day and week scores that follow from the totals. */
export const shiftDayTotals = async (
    orm: Orm,
    profileId: string,
    dayChanges: Map<Day, number>,
    today: Day,
): Promise<Score[]> => {
    const changes = [...dayChanges]
        .filter(([, meters]) => meters !== 0)
        .map(([day, meters]) => ({ profileId, day, meters }));
    if (changes.length === 0) return [];
    await orm
        .insert(dayTotals)
        .values(changes)
        .onConflictDoUpdate({
            target: [dayTotals.profileId, dayTotals.day],
            set: { meters: sql`${dayTotals.meters} + excluded.meters` },
        });

    const totals = await orm
        .select()
        .from(dayTotals)
        .where(and(eq(dayTotals.profileId, profileId), gte(dayTotals.day, firstKeptDay(today))));
    const days = totals.map(({ day, meters }) => ({
        ...boardOn('day', day),
        meters: Math.min(meters, MAX_DAY_METERS),
    }));
    const weeks = new Map<Day, number>();
    for (const { period, meters } of days) {
        weeks.set(mondayOf(period), (weeks.get(mondayOf(period)) ?? 0) + meters);
    }
    return [...days, ...[...weeks].map(([day, meters]) => ({ ...boardOn('week', day), meters }))];
};
