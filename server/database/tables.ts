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

import type { Cover } from '../ridge/cover';
import type { Glows } from '../ridge/glows';

const instant = (name: string) => timestamp(name, { withTimezone: true });
const wideInteger = (name: string) => bigint(name, { mode: 'number' });

/** In the future for whoever is climbing, so its order is: climbing, then most recently active. */
export const ACTIVE_UNTIL = sql`greatest(last_active_at, climbing_until)`;
export const ACTIVE_DATE = sql`((${ACTIVE_UNTIL} at time zone 'UTC')::date)`;

export const profiles = pgTable(
    'profiles',
    {
        id: uuid('id').primaryKey().defaultRandom(),
        displayName: text('display_name').notNull().unique(),
        keyHash: text('key_hash').notNull().unique(),
        cumulativeMeters: wideInteger('cumulative_meters').notNull().default(0),
        /** The number of the latest change to any of this climber's sessions. */
        lastChange: wideInteger('last_change').notNull().default(0),
        /** Rises with every write to the account; see sync/storedAccount.ts. */
        revision: wideInteger('revision').notNull().default(0),
        sessionCount: integer('session_count').notNull().default(0),
        /** Null from the migration of the first format until the account's next sync. */
        digest: wideInteger('digest').default(0),
        storedBytes: wideInteger('stored_bytes').notNull().default(0),
        glows: jsonb('glows').$type<Glows>().notNull().default({}),
        /** The end of the last glow. */
        climbingUntil: instant('climbing_until'),
        lastActiveAt: instant('last_active_at'),
        createdAt: instant('created_at').notNull(),
    },
    (table) => [
        index('profiles_above').on(ACTIVE_DATE, table.cumulativeMeters, sql`${ACTIVE_UNTIL} desc`),
        index('profiles_below').on(ACTIVE_DATE, table.cumulativeMeters, ACTIVE_UNTIL),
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

/** The hashes of deleted accounts' keys and tokens, tied to nothing else. */
export const deletedSecrets = pgTable('deleted_secrets', {
    hash: text('hash').primaryKey(),
    deletedAt: instant('deleted_at').notNull(),
});

export const sessions = pgTable(
    'sessions',
    {
        profileId: owner(),
        id: uuid('id').notNull(),
        change: wideInteger('change').notNull(),
        copy: jsonb('copy').$type<Session>().notNull(),
        /** The copy's size as JSON, which the quota counts. */
        bytes: integer('bytes').notNull(),
        earlyMinutes: smallint('early_minutes').array().notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.profileId, table.id] }),
        // Always true. It keeps the planner from looking for an id here, through a whole history.
        uniqueIndex('sessions_changes')
            .on(table.profileId, table.change)
            .where(sql`change > 0`),
    ],
);

export const rankingScope = pgEnum('ranking_scope', RANKING_SCOPES);

const boardColumns = () => ({
    scope: rankingScope('scope').notNull(),
    /** The day, the week's Monday, or 0 for the cumulative ranking. */
    period: integer('period').notNull(),
});

export const scores = pgTable(
    'scores',
    {
        profileId: owner(),
        ...boardColumns(),
        meters: wideInteger('meters').notNull(),
        cover: jsonb('cover').$type<Cover>(),
    },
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
