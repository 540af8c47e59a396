import { z } from 'zod';

import { MAX_SESSION_MINUTES } from './sessions/session';
import { totalsSchema } from './sessions/totals';
import type { WireSession } from './sessions/wire';

export const MAX_SYNC_SESSIONS = 200;
export const MAX_CLIMBING_SECONDS = MAX_SESSION_MINUTES * 60;
export const RANKING_SCOPES = ['cumulative', 'week', 'day'] as const;

/** The `error.code` of a 401 for the token or key of an account that has been deleted. */
export const ACCOUNT_DELETED = 'account_deleted';
/** The `error.code` of a session that the account has no room for. */
export const QUOTA_EXCEEDED = 'quota_exceeded';

export type RankingScope = (typeof RANKING_SCOPES)[number];

const metersSchema = z.int().min(0);
const rankSchema = z.int().min(1);
const problemSchema = z.object({ code: z.string(), message: z.string() });

export const errorAnswerSchema = z.object({ error: problemSchema });

const profileSchema = z.object({
    id: z.string(),
    displayName: z.string(),
    cumulativeMeters: metersSchema,
    weekMeters: metersSchema,
    dayMeters: metersSchema,
    weekKey: z.string(),
    dayKey: z.string(),
});

export const signInRequestSchema = z.xor(
    [z.object({ create: z.literal(true) }), z.object({ key: z.string() })],
    'Send either { "create": true } or { "key": "..." }',
);

export const signInAnswerSchema = z.object({
    token: z.string().min(1),
    profile: profileSchema,
    /** Only on creation: the server cannot tell it again. */
    key: z.string().optional(),
});

export const replaceKeyAnswerSchema = z.object({ key: z.string() });

export const syncRequestSchema = z.object({
    /** Checked one by one, so that a bad session does not sink the others. */
    sessions: z.array(z.unknown()).max(MAX_SYNC_SESSIONS),
    climbingSecondsLeft: z.number().min(0).optional(),
    /** Asks for the changes after this cursor too, or for all of them if it is null. */
    after: z.string().nullable().optional(),
});

const syncResultSchema = z.union([
    z.object({ id: z.string(), addedMeters: metersSchema }),
    z.object({ id: z.string().nullable(), error: problemSchema }),
]);

export const changesSchema = z.object({
    /** Read one by one, so that a session of a later version does not hold up the others. */
    sessions: z.array(z.unknown()),
    cursor: z.string(),
    hasMore: z.boolean(),
});

/** The body of both 200 and 422: one result per session sent, in order. */
export const syncAnswerSchema = z.object({
    profile: profileSchema,
    results: z.array(syncResultSchema),
    /** Of all the account's sessions, after this upload. */
    totals: totalsSchema,
    /** How long a climb that another of the account's tokens lit has left, or 0. */
    climbingElsewhereSeconds: z.int().min(0),
    /** Only if the request had `after`. Leaves out the copies that the request itself held. */
    changes: changesSchema.optional(),
});

export const nearbyAnswerSchema = z.object({
    lights: z.array(
        z.object({
            displayName: z.string(),
            cumulativeMeters: metersSchema,
            isClimbing: z.boolean(),
        }),
    ),
});

export const rankingsAnswerSchema = z.object({
    top: z.array(z.object({ rank: rankSchema, displayName: z.string(), meters: metersSchema })),
    own: z.object({ rank: rankSchema, meters: metersSchema }),
});

export const ridgeAnswerSchema = nearbyAnswerSchema.extend({
    ranking: rankingsAnswerSchema,
    /** The nearest climber with more metres in this ranking. */
    above: z.object({ displayName: z.string(), meters: metersSchema }).nullable(),
});

export interface SyncRequest {
    sessions: WireSession[];
    climbingSecondsLeft?: number;
    after?: string | null;
}

export type ErrorAnswer = z.infer<typeof errorAnswerSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type SignInAnswer = z.infer<typeof signInAnswerSchema>;
export type SyncResult = z.infer<typeof syncResultSchema>;
export type SyncAnswer = z.infer<typeof syncAnswerSchema>;
export type Changes = z.infer<typeof changesSchema>;
export type RidgeAnswer = z.infer<typeof ridgeAnswerSchema>;
export type NearbyAnswer = z.infer<typeof nearbyAnswerSchema>;
export type RidgeLight = NearbyAnswer['lights'][number];
export type RankingsAnswer = z.infer<typeof rankingsAnswerSchema>;
export type RankedClimber = RankingsAnswer['top'][number];
