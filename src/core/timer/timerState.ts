import { z } from 'zod';

import { sessionSchema, timeSchema } from '../sessions/session';

const runSchema = z
    .object({
        session: sessionSchema,
        restMinutes: z.int().min(1),
        /** The deadline of the climb or the rest; null while paused. */
        phaseEndsAt: timeSchema.nullable(),
        /** The latest clock reading. An earlier one means that the clock was set back. */
        seenAt: timeSchema,
    })
    .refine(({ session: { state }, phaseEndsAt }) =>
        phaseEndsAt === null ? state === 'paused' : state === 'climbing' || state === 'resting',
    );

const awaySummarySchema = z.object({
    meters: z.int().min(0),
    climbEndedAt: timeSchema.nullable(),
});

export const timerStateSchema = z.object({
    run: runSchema.nullable(),
    /** Ended sessions that history has not taken over yet. */
    finished: z.array(sessionSchema),
    /** The metres of every session but those above. */
    historyMeters: z.int().min(0),
    /** What has happened since the app left the front; null while it is in front. */
    away: awaySummarySchema.nullable(),
    /** The alert whose "Start next climb" was last obeyed, because a phone may deliver it again. */
    answeredAlertKey: z.string().nullable(),
});

export type Run = z.infer<typeof runSchema>;
export type AwaySummary = z.infer<typeof awaySummarySchema>;
export type TimerState = z.infer<typeof timerStateSchema>;

export const TRAILHEAD: TimerState = {
    run: null,
    finished: [],
    historyMeters: 0,
    away: null,
    answeredAlertKey: null,
};
