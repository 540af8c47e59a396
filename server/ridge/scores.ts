import { and, eq, lt, ne, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Day } from '@src/core/calendar';

import type { Orm } from '../database/store';
import { scoreCounts, scores } from '../database/tables';
import { type Board, boardOn, firstKeptDay } from './boards';
import { type Cover, settleCover } from './cover';

export interface Score extends Board {
    meters: number;
    /** What a day's metres are counted from. Null on the other boards. */
    cover: Cover | null;
}

export const scoreOn = (held: Score[], { scope, period }: Board): Score | undefined =>
    held.find((score) => score.scope === scope && score.period === period);

export const metersOn = (held: Score[], board: Board): number => scoreOn(held, board)?.meters ?? 0;

export const isKeptScore = (firstDay: Day | SQLWrapper): SQL =>
    sql`(scope = 'cumulative' or period >= ${firstDay})`;

/** A climber's scores on every board that is still kept. */
export const readScores = (orm: Orm, profileId: string, today: Day): Promise<Score[]> =>
    orm
        .select()
        .from(scores)
        .where(and(eq(scores.profileId, profileId), isKeptScore(firstKeptDay(today))));

/** A copy of each day's cover, to mark minutes in. */
export const coversOf = (held: Score[]): Map<Day, Cover> =>
    new Map(
        held.filter(({ scope }) => scope === 'day').map((day) => [day.period, { ...day.cover }]),
    );

/** Every kept score of a climber at that height whose days are covered so. */
export const scoresFrom = (height: number, covers: Map<Day, Cover>, today: Day): Score[] => {
    const scoreOf = ({ scope, period }: Board, meters: number, cover: Cover | null = null) => ({
        scope,
        period,
        meters,
        cover,
    });
    const all = [scoreOf(boardOn('cumulative', today), height)];
    for (const [day, marked] of covers) {
        if (day < firstKeptDay(today)) continue;
        const { meters, cover } = settleCover(marked);
        all.push(scoreOf(boardOn('day', day), meters, cover));
        const week = scoreOn(all, boardOn('week', day));
        if (week) week.meters += meters;
        else all.push(scoreOf(boardOn('week', day), meters));
    }
    return all;
};

/** Any instance may do this at any time: it waits for no lock, and a week's margin covers clocks. */
export const dropOldBoards = async (orm: Orm, today: Day): Promise<void> => {
    for (const table of [scores, scoreCounts]) {
        const old = orm
            .select({ row: sql`ctid` })
            .from(table)
            .where(and(ne(table.scope, 'cumulative'), lt(table.period, firstKeptDay(today) - 7)))
            .for('update', { skipLocked: true });
        await orm.delete(table).where(sql`ctid = any(array${old})`);
    }
};
