import { z } from 'zod';

import { sessionSchema } from '@src/core/sessions/session';
import { totalsSchema } from '@src/core/sessions/totals';

const heardSchema = z.object({
    at: z.int(),
    totals: totalsSchema,
    /** The download has further pages. */
    hasMore: z.boolean(),
    /** The server's copy of the running session, which is in its totals and in no page. */
    run: sessionSchema.optional(),
});

const mismatchSchema = z.object({
    /** The device's totals less the server's. Climbs that reach both leave it as it is. */
    difference: z.object({ count: z.int(), meters: z.int(), digest: z.int() }),
    since: z.int(),
    /** The session format of the app that met it. */
    format: z.int(),
    /** Who has had everything again. */
    refilled: z.array(z.enum(['server', 'device'])),
    cause: z.enum(['newerSession', 'overQuota', 'refusedSession']).optional(),
});

/** The account last synced with. */
export const accountLinkSchema = z.object({
    /** Null if it was lost. */
    displayName: z.string().nullable(),
    /** How far the account is downloaded. */
    cursor: z.string().nullable(),
    /** What the server's last answer said. */
    heard: heardSchema.optional(),
    mismatch: mismatchSchema.optional(),
});

export type AccountLink = z.infer<typeof accountLinkSchema>;
export type Heard = z.infer<typeof heardSchema>;
export type Mismatch = z.infer<typeof mismatchSchema>;
export type Side = Mismatch['refilled'][number];
