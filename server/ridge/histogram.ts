// A rank is one more than the number of higher scores. Counting those rows would slow down as
// climbers join, so each board also counts its scores in buckets 1, 16, 256, ... metres wide.
// Everything above a height is then at most 15 buckets of each width.
import { and, between, eq, gt, or, sql, sum } from 'drizzle-orm';

import type { Orm } from '../database/store';
import { scoreCounts } from '../database/tables';
import { type Board, isOnBoard } from './boards';

const FAN_OUT = 16;
const LEVELS = [0, 1, 2, 3, 4];
const TOP_LEVEL = LEVELS.length - 1;
// A class that finishes its first 25 minutes together would otherwise queue for one row.
const SHARDS = 4;

/** A climber's score changing on one board, where 0 m means not listed. */
export interface Move extends Board {
    from: number;
    to: number;
}

type CountRow = typeof scoreCounts.$inferInsert;

const bucketOf = (meters: number, level: number) => Math.floor(meters / FAN_OUT ** level);

const countChangesOf = ({ scope, period, from, to }: Move, shard: number): CountRow[] =>
    LEVELS.flatMap((level) => {
        const [left, entered] = [from, to].map((meters) =>
            meters > 0 ? bucketOf(meters, level) : undefined,
        );
        if (left === entered) return [];
        const place = { scope, period, level, shard };
        return [
            ...(left === undefined ? [] : [{ ...place, bucket: left, climbers: -1 }]),
            ...(entered === undefined ? [] : [{ ...place, bucket: entered, climbers: 1 }]),
        ];
    });

const inLockOrder = (left: CountRow, right: CountRow) =>
    left.scope.localeCompare(right.scope, 'en') ||
    left.period - right.period ||
    left.level - right.level ||
    left.bucket - right.bucket;

/**
 * The only rows that climbers share. Call it once, last in the transaction: the locks are then
 * brief, and taken in one order by everyone, which rules out a deadlock.
 */
export const countMoves = async (orm: Orm, profileId: string, moves: Move[]): Promise<void> => {
    const shard = parseInt(profileId.slice(-2), 16) % SHARDS;
    const changes = moves.flatMap((move) => countChangesOf(move, shard)).sort(inLockOrder);
    if (changes.length === 0) return;
    const { scope, period, level, bucket, climbers } = scoreCounts;
    await orm
        .insert(scoreCounts)
        .values(changes)
        .onConflictDoUpdate({
            target: [scope, period, level, bucket, scoreCounts.shard],
            set: { climbers: sql`${climbers} + excluded.climbers` },
        });
};

const isHigherAt = (level: number, meters: number) => {
    const own = bucketOf(meters, level);
    if (level === TOP_LEVEL) return gt(scoreCounts.bucket, own);
    const lastSibling = (bucketOf(meters, level + 1) + 1) * FAN_OUT - 1;
    return between(scoreCounts.bucket, own + 1, lastSibling);
};

export const rankOf = async (orm: Orm, board: Board, meters: number): Promise<number> => {
    const higherBuckets = LEVELS.map((level) =>
        and(isOnBoard(scoreCounts, board), eq(scoreCounts.level, level), isHigherAt(level, meters)),
    );
    const [higher] = await orm
        .select({ climbers: sum(scoreCounts.climbers) })
        .from(scoreCounts)
        .where(or(...higherBuckets));
    return Number(higher?.climbers ?? 0) + 1;
};
