import { and, eq, gte, lt, ne, or, sql } from 'drizzle-orm';

import type { Day } from '@src/core/calendar';

import type { Orm } from '../database/store';
import { scoreCounts, scores } from '../database/tables';
import { type Board, firstKeptDay } from './boards';
import { countMoves } from './histogram';

export interface Score extends Board {
    meters: number;
}

export const metersOn = (held: Score[], { scope, period }: Board): number =>
    held.find((score) => score.scope === scope && score.period === period)?.meters ?? 0;

/** A climber's scores on every board that is still kept. */
export const readScores = (orm: Orm, profileId: string, today: Day): Promise<Score[]> =>
    orm
        .select({ scope: scores.scope, period: scores.period, meters: scores.meters })
        .from(scores)
        .where(
            and(
                eq(scores.profileId, profileId),
                or(eq(scores.scope, 'cumulative'), gte(scores.period, firstKeptDay(today))),
            ),
        );

/** Sets the scores that differ from those held. Must be the transaction's last write. */
export const writeScores = async (
    orm: Orm,
    profileId: string,
    held: Score[],
    wanted: Score[],
): Promise<void> => {
    const changed = wanted.filter((score) => score.meters !== metersOn(held, score));
    if (changed.length === 0) return;
    await orm
        .insert(scores)
        .values(changed.map((score) => ({ ...score, profileId })))
        .onConflictDoUpdate({
            target: [scores.profileId, scores.scope, scores.period],
            set: { meters: sql`excluded.meters` },
        });
    await countMoves(
        orm,
        profileId,
        changed.map((score) => ({ ...score, from: metersOn(held, score), to: score.meters })),
    );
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
