import { z } from 'zod';

import { type Session, sessionSchemaWith, timeSchema } from './session';

/** Reads a session as the backup file and the API spell it. */
export const wireSessionSchema = sessionSchemaWith(
    z
        .string()
        // RFC 3339 allows a space in place of the T, and people type one.
        .overwrite((text) => text.replace(' ', 'T'))
        .check(z.iso.datetime({ offset: true }))
        .transform((text) => Date.parse(text))
        .pipe(timeSchema),
);

export type WireSession = z.input<typeof wireSessionSchema>;

const iso = (time: number): string => new Date(time).toISOString();

export const toWireSession = (session: Session): WireSession => ({
    ...session,
    startedAt: iso(session.startedAt),
    endedAt: session.endedAt === null ? null : iso(session.endedAt),
    subject: session.subject && { ...session.subject, setAt: iso(session.subject.setAt) },
    stretches: session.stretches.map((stretch) => ({
        ...stretch,
        from: iso(stretch.from),
        to: iso(stretch.to),
    })),
    encounters: session.encounters.map((encounter) => ({
        ...encounter,
        metAt: iso(encounter.metAt),
    })),
});
