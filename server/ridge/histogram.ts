// A rank is one more than the number of higher scores. Counting those rows would slow down as
// climbers join, so each board also counts its scores in buckets 1, 16, 256, ... metres wide.
// Everything above a height is then at most 15 buckets of each width.
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { RANKING_SCOPES } from '@src/core/api';

import { constant } from '../database/statement';
import type { scoreCounts } from '../database/tables';
import type { Board } from './boards';

const FAN_OUT = 16;
const LEVELS = [0, 1, 2, 3, 4];
const TOP_LEVEL = LEVELS.length - 1;
// A class that finishes its first 25 minutes together would otherwise queue for one row.
const SHARDS = 4;

/** A climber's score changing on one board, where 0 m means not listed. */
export interface Move {
    board: Board;
    from: number;
    to: number;
}

type CountRow = typeof scoreCounts.$inferInsert;
type Counts = Record<keyof CountRow, string>;

const widthAt = (level: number) => FAN_OUT ** level;

const bucketOf = (meters: number, level: number) =>
    meters > 0 ? Math.floor(meters / widthAt(level)) : undefined;

const inLockOrder = (left: CountRow, right: CountRow) =>
    RANKING_SCOPES.indexOf(left.scope) - RANKING_SCOPES.indexOf(right.scope) ||
    left.period - right.period ||
    left.level - right.level ||
    left.bucket - right.bucket;

/** What `addCounts` takes: an array literal for each column, which costs less to read than JSON. */
export const countsOf = (profileId: string, moves: Move[]): Counts => {
    const shard = parseInt(profileId.slice(-2), 16) % SHARDS;
    const rows: CountRow[] = [];
    for (const {
        board: { scope, period },
        from,
        to,
    } of moves) {
        for (const level of LEVELS) {
            const [left, entered] = [bucketOf(from, level), bucketOf(to, level)];
            if (left === entered) continue;
            if (left !== undefined)
                rows.push({ scope, period, level, bucket: left, shard, climbers: -1 });
            if (entered !== undefined)
                rows.push({ scope, period, level, bucket: entered, shard, climbers: 1 });
        }
    }
    rows.sort(inLockOrder);
    const column = (name: keyof CountRow) => `{${rows.map((row) => row[name]).join()}}`;
    return {
        scope: column('scope'),
        period: column('period'),
        level: column('level'),
        bucket: column('bucket'),
        shard: column('shard'),
        climbers: column('climbers'),
    };
};

/**
 * The only rows that climbers share. Run it once per transaction, after the profile is locked:
 * everyone then takes their locks in one order, which rules out a deadlock.
 */
export const addCounts = (
    given: (column: keyof Counts) => string | SQLWrapper,
    condition = sql`true`,
): SQL => sql`
    insert into score_counts (scope, period, level, bucket, shard, climbers)
    select * from unnest(
        ${given('scope')}::text::ranking_scope[], ${given('period')}::text::int[],
        ${given('level')}::text::smallint[], ${given('bucket')}::text::int[],
        ${given('shard')}::text::smallint[], ${given('climbers')}::text::int[])
    where ${condition}
    on conflict (scope, period, level, bucket, shard)
        do update set climbers = score_counts.climbers + excluded.climbers`;

/** The rank that so many metres have on a board. */
export const rankOf = (onBoard: SQL, meters: SQL): SQL => {
    const higherAt = (level: number) => {
        const own = sql`(${meters} / ${constant(widthAt(level))})`;
        const nextGroup = sql`(${own} / ${constant(FAN_OUT)} + 1) * ${constant(FAN_OUT)}`;
        return sql`(
            select coalesce(sum(climbers), 0) from score_counts
            where ${onBoard} and level = ${constant(level)} and bucket > ${own}
                ${level < TOP_LEVEL ? sql`and bucket < ${nextGroup}` : undefined})`;
    };
    return sql`(1 + ${sql.join(LEVELS.map(higherAt), sql` + `)})::int`;
};
