import { sql } from 'drizzle-orm';
import {
    bigint,
    index,
    integer,
    jsonb,
    pgEnum,
    pgTable,
    primaryKey,
    smallint,
    text,
    timestamp,
    uniqueIndex,
    uuid,
} from 'drizzle-orm/pg-core';

import { RANKING_SCOPES } from '@src/core/api';
import type { Session } from '@src/core/sessions/session';

const instant = (name: string) => timestamp(name, { withTimezone: true });
const wideInteger = (name: string) => bigint(name, { mode: 'number' });

export const profiles = pgTable(
    'profiles',
    {
        id: uuid('id').primaryKey().defaultRandom(),
        displayName: text('display_name').notNull().unique(),
        keyHash: text('key_hash').notNull().unique(),
        cumulativeMeters: wideInteger('cumulative_meters').notNull().default(0),
        /** The number of the latest change to any of this climber's sessions. */
        lastChange: wideInteger('last_change').notNull().default(0),
        climbingUntil: instant('climbing_until'),
        lastActiveAt: instant('last_active_at'),
        createdAt: instant('created_at').notNull(),
    },
    (table) => [
        index('profiles_nearby').on(
            sql`((${table.lastActiveAt} at time zone 'UTC')::date)`,
            table.cumulativeMeters,
            table.lastActiveAt,
        ),
    ],
);

export type ProfileRow = typeof profiles.$inferSelect;

const owner = () =>
    uuid('profile_id')
        .notNull()
        .references(() => profiles.id, { onDelete: 'cascade' });

export const tokens = pgTable(
    'tokens',
    {
        hash: text('hash').primaryKey(),
        profileId: owner(),
        createdAt: instant('created_at').notNull(),
    },
    (table) => [index('tokens_owner').on(table.profileId)],
);

export const sessions = pgTable(
    'sessions',
    {
        profileId: owner(),
        id: uuid('id').notNull(),
        change: wideInteger('change').notNull(),
        copy: jsonb('copy').$type<Session>().notNull(),
        /** For each credited minute, the Tokyo day on which the server first heard of it. */
        arrivalDays: integer('arrival_days').array().notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.profileId, table.id] }),
        uniqueIndex('sessions_changes').on(table.profileId, table.change),
    ],
);

/** Metres per Tokyo day before the daily cap, so that a deletion above the cap stays exact. */
export const dayTotals = pgTable(
    'day_totals',
    {
        profileId: owner(),
        day: integer('day').notNull(),
        meters: integer('meters').notNull(),
    },
    (table) => [primaryKey({ columns: [table.profileId, table.day] })],
);

export const rankingScope = pgEnum('ranking_scope', RANKING_SCOPES);

const boardColumns = () => ({
    scope: rankingScope('scope').notNull(),
    /** The day, the week's Monday, or 0 for the cumulative ranking. */
    period: integer('period').notNull(),
});

export const scores = pgTable(
    'scores',
    { profileId: owner(), ...boardColumns(), meters: wideInteger('meters').notNull() },
    (table) => [
        primaryKey({ columns: [table.profileId, table.scope, table.period] }),
        index('scores_ranked').on(
            table.scope,
            table.period,
            table.meters.desc().nullsFirst(),
            table.profileId,
        ),
    ],
);

/** How many scores lie in each range of heights; see ridge/histogram.ts. */
export const scoreCounts = pgTable(
    'score_counts',
    {
        ...boardColumns(),
        level: smallint('level').notNull(),
        bucket: integer('bucket').notNull(),
        shard: smallint('shard').notNull(),
        climbers: integer('climbers').notNull(),
    },
    (table) => [
        primaryKey({
            name: 'score_counts_pk',
            columns: [table.scope, table.period, table.level, table.bucket, table.shard],
        }),
    ],
);
