import { z } from 'zod';

import { newsSchema, NO_NEWS } from '../news/news';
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

export const timerStateSchema = z.object({
    run: runSchema.nullable(),
    /** Ended sessions that history has not taken over yet. */
    finished: z.array(sessionSchema),
    /** The metres of every session but those above. */
    historyMeters: z.int().min(0),
    isAway: z.boolean(),
    news: newsSchema,
    /** How many rests have opened with an ad on the latest day that had one. */
    adBreaks: z.object({ day: z.int(), count: z.int().min(0) }),
    /** The alert whose "Start next climb" was last carried out, because a phone may deliver it again. */
    answeredAlertKey: z.string().nullable(),
});

export type Run = z.infer<typeof runSchema>;
export type TimerState = z.infer<typeof timerStateSchema>;

export const TRAILHEAD: TimerState = {
    run: null,
    finished: [],
    historyMeters: 0,
    isAway: false,
    news: NO_NEWS,
    adBreaks: { day: 0, count: 0 },
    answeredAlertKey: null,
};
