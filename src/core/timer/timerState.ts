import { z } from 'zod';

import { MILESTONES } from '../catalogue/milestones';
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

const gainsSchema = z.object({
    meters: z.int().min(0),
    climbEndedAt: timeSchema.nullable(),
    kindIds: z.array(z.string()),
    milestoneIds: z.array(z.enum(MILESTONES.map(({ id }) => id))),
});

export const timerStateSchema = z.object({
    run: runSchema.nullable(),
    /** Ended sessions that history has not taken over yet. */
    finished: z.array(sessionSchema),
    /** The metres of every session but those above. */
    historyMeters: z.int().min(0),
    /** What has happened since the app left the front; null while it is in front. */
    away: gainsSchema.nullable(),
    /** Gains that the student has yet to see. */
    news: z.array(gainsSchema),
    /** The alert whose "Start next climb" was last carried out, because a phone may deliver it again. */
    answeredAlertKey: z.string().nullable(),
});

export type Run = z.infer<typeof runSchema>;
/** What a span of climbing brought. */
export type Gains = z.infer<typeof gainsSchema>;
export type TimerState = z.infer<typeof timerStateSchema>;

export const NO_GAINS: Gains = { meters: 0, climbEndedAt: null, kindIds: [], milestoneIds: [] };

export const TRAILHEAD: TimerState = {
    run: null,
    finished: [],
    historyMeters: 0,
    away: null,
    news: [],
    answeredAlertKey: null,
};
