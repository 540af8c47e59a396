import { z } from 'zod';

import type { SyncResult } from '@src/core/api';
import { MAX_ENCOUNTERS, MAX_STRETCHES, type Session } from '@src/core/sessions/session';
import { wireSessionSchema } from '@src/core/sessions/wire';

import { firstProblemOf } from '../refusal';

/** One session of a batch, read or refused. The id is as the client spelled it. */
export type Submission = { id: string; session: Session } | Extract<SyncResult, { error: object }>;

const labelledSchema = z.object({ id: z.string() });

// Lengths come first: finding a fault in each of a million items would stall the server.
const boundedSchema = z.object({
    stretches: z.array(z.unknown()).max(MAX_STRETCHES),
    encounters: z.array(z.unknown()).max(MAX_ENCOUNTERS),
});

export const readSubmission = (sent: unknown): Submission => {
    const id = labelledSchema.safeParse(sent).data?.id;
    const bounded = boundedSchema.safeParse(sent);
    const result = bounded.success ? wireSessionSchema.safeParse(sent) : bounded;
    if (result.success) return { id: id ?? result.data.id, session: result.data };
    const error = { code: 'invalid_session', message: firstProblemOf(result.error) };
    return { id: id ?? null, error };
};
