import { z } from 'zod';

import { type Session, sessionSchemaWith, timeSchema } from './session';

/** Reads a session as the backup file and the API spell it. */
export const wireSessionSchema = sessionSchemaWith(
    z.iso
        .datetime({ offset: true })
        .transform((text) => Date.parse(text))
        .pipe(timeSchema),
);

export type WireSession = z.input<typeof wireSessionSchema>;

const iso = (time: number): string => new Date(time).toISOString();

export const toWireSession = (session: Session): WireSession => ({
    ...session,
    startedAt: iso(session.startedAt),
    endedAt: session.endedAt === null ? null : iso(session.endedAt),
    stretches: session.stretches.map(({ from, to }) => ({ from: iso(from), to: iso(to) })),
    encounters: session.encounters.map((encounter) => ({
        ...encounter,
        metAt: iso(encounter.metAt),
    })),
});
