import { and, eq, lt, ne, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Day } from '@src/core/calendar';

import type { Orm } from '../database/store';
import { scoreCounts, scores } from '../database/tables';
import { type Board, boardOn, firstKeptDay } from './boards';
import { type Cover, coverWith, type Marks } from './cover';

export interface Score extends Board {
    meters: number;
    /** What a day's metres are counted from. Null on the other boards. */
    cover: Cover | null;
}

const scoreOn = (held: Score[], { scope, period }: Board): Score | undefined =>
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

/** A climber's scores at a new height, with these marks. A score that stays is the same object. */
export const scoresWith = (held: Score[], height: number, marks: Marks, today: Day): Score[] => {
    let all = held;
    const put = (score: Score) => {
        const old = scoreOn(all, score);
        all = [...all.filter((other) => other !== old), score];
    };
    const setMeters = (board: Board, meters: number) => {
        if (meters !== metersOn(all, board)) put({ ...board, meters, cover: null });
    };
    setMeters(boardOn('cumulative', today), height);
    for (const [date, steps] of marks) {
        if (date < firstKeptDay(today) || steps.size === 0) continue;
        const [day, week] = [boardOn('day', date), boardOn('week', date)];
        const covered = coverWith(scoreOn(all, day)?.cover ?? {}, steps);
        setMeters(week, metersOn(all, week) + covered.meters - metersOn(all, day));
        put({ ...day, ...covered });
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
