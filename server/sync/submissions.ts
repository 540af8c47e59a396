import { z } from 'zod';

import type { SyncResult } from '@src/core/api';
import { MAX_ENCOUNTERS, MAX_STRETCHES, type Session } from '@src/core/sessions/session';
import { wireSessionSchema } from '@src/core/sessions/wire';

import { firstProblemOf } from '../refusal';

/** One session of a batch, read or refused. The id is as the client spelled it. */
export type Submission = { id: string; session: Session } | Extract<SyncResult, { error: object }>;

// Work grows with a session's stretches and encounters. A slice holds about 50 usual sessions.
const SLICE_PARTS = 500;
const PARTS_PER_SESSION = 5;

const labelledSchema = z.object({ id: z.string() });

// Lengths come first: finding a fault in each of a million items would stall the server.
const boundedSchema = z.object({
    stretches: z.array(z.unknown()).max(MAX_STRETCHES),
    encounters: z.array(z.unknown()).max(MAX_ENCOUNTERS),
});

const readSubmission = (sent: unknown): Submission => {
    const id = labelledSchema.safeParse(sent).data?.id;
    const bounded = boundedSchema.safeParse(sent);
    const result = bounded.success ? wireSessionSchema.safeParse(sent) : bounded;
    if (result.success) return { id: id ?? result.data.id, session: result.data };
    const error = { code: 'invalid_session', message: firstProblemOf(result.error) };
    return { id: id ?? null, error };
};

export const sessionsIn = (batch: Submission[]): Session[] =>
    batch.flatMap((item) => ('session' in item ? item.session : []));

/** Takes from the front of a batch so little that no other request waits long for it. */
export const takeSlice = (batch: unknown[]): Submission[] => {
    const slice: Submission[] = [];
    for (let parts = 0; parts < SLICE_PARTS && batch.length > 0;) {
        const sent = batch.shift();
        const { stretches = [], encounters = [] } = boundedSchema.safeParse(sent).data ?? {};
        parts += PARTS_PER_SESSION + stretches.length + encounters.length;
        slice.push(readSubmission(sent));
    }
    return slice;
};
