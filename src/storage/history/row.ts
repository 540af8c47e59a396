import { z } from 'zod';

import {
    encounterIdFor,
    MAX_SESSION_MINUTES,
    type Session,
    SESSION_STATES,
    sessionSchema,
} from '@src/core/sessions/session';

import { parseStored } from '../keyValueStore';

/** A session in history. */
export interface HistoryRow {
    session: Session;
    /** The account's server does not have this revision yet. These rows are the sync queue. */
    isQueued: boolean;
}

const DELETED = 1;
const QUEUED = 2;

const PACKED_ID_LENGTH = 22;

export const packId = (id: string): string => {
    const bytes = (id.replaceAll('-', '').match(/../g) ?? []).map((pair) => parseInt(pair, 16));
    return btoa(String.fromCharCode(...bytes)).slice(0, PACKED_ID_LENGTH);
};

const unpackId = (packed: string): string =>
    Array.from(atob(`${packed}==`), (byte) => byte.charCodeAt(0).toString(16).padStart(2, '0'))
        .join('')
        .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

export const packedIdOfLine = (line: string): string => line.slice(2, 2 + PACKED_ID_LENGTH);

/** An id that derives from a minute of the session is stored as that minute. */
const packEncounterId = (sessionId: string, id: string): string | number => {
    if (id.endsWith(sessionId.slice(8))) {
        for (let minute = 1; minute <= MAX_SESSION_MINUTES; minute++) {
            if (encounterIdFor(sessionId, minute) === id) return minute;
        }
    }
    return packId(id);
};

// Times are offsets from the start, and 0 stands for one unbroken stretch.
const lineSchema = z.tuple([
    z.string(),
    z.number(),
    z.number(),
    z.number().nullable(),
    z.number(),
    z.number(),
    z.number(),
    z.number(),
    z
        .int()
        .min(0)
        .max(DELETED | QUEUED),
    z.literal(0).or(z.array(z.tuple([z.number(), z.number()]))),
    z.array(z.tuple([z.string().or(z.number()), z.string(), z.number(), z.number()])),
]);

export const encodeRow = ({ session, isQueued }: HistoryRow): string => {
    const { id, startedAt, endedAt, stretches } = session;
    const isUnbroken =
        stretches.length === 1 && stretches[0]?.from === startedAt && stretches[0].to === endedAt;
    return JSON.stringify([
        packId(id),
        SESSION_STATES.indexOf(session.state),
        startedAt,
        endedAt === null ? null : endedAt - startedAt,
        session.utcOffsetMinutes,
        session.plannedMinutes,
        session.creditedMinutes,
        session.backgroundMinutesCredited,
        (session.deleted ? DELETED : 0) | (isQueued ? QUEUED : 0),
        isUnbroken ? 0 : stretches.map(({ from, to }) => [from - startedAt, to - startedAt]),
        session.encounters.map((met) => [
            packEncounterId(id, met.id),
            met.kindId,
            met.metAt - startedAt,
            met.altitudeM,
        ]),
    ] satisfies z.infer<typeof lineSchema>);
};

const rowSchema = lineSchema.transform((line): HistoryRow => {
    const [packedId, state, startedAt, length, utcOffsetMinutes, ...rest] = line;
    const [plannedMinutes, creditedMinutes, backgroundMinutesCredited, flags, spans, finds] = rest;
    const id = unpackId(packedId);
    const offsets: [number, number][] = spans === 0 ? [[0, length ?? NaN]] : spans;
    const session = sessionSchema.parse({
        id,
        state: SESSION_STATES[state],
        startedAt,
        endedAt: length === null ? null : startedAt + length,
        utcOffsetMinutes,
        plannedMinutes,
        creditedMinutes,
        backgroundMinutesCredited,
        deleted: (flags & DELETED) !== 0,
        stretches: offsets.map(([from, to]) => ({ from: startedAt + from, to: startedAt + to })),
        encounters: finds.map(([idOrMinute, kindId, offset, altitudeM]) => ({
            id:
                typeof idOrMinute === 'number'
                    ? encounterIdFor(id, idOrMinute)
                    : unpackId(idOrMinute),
            kindId,
            metAt: startedAt + offset,
            altitudeM,
        })),
    });
    return { session, isQueued: (flags & QUEUED) !== 0 };
});

export const decodeRow = (line: string): HistoryRow | undefined => parseStored(line, rowSchema);
