import {
    encounterIdFor,
    MAX_SESSION_MINUTES,
    type NoOtherField,
    type Session,
    SESSION_STATES,
    sessionSchema,
} from '@src/core/sessions/session';

/** A session in history. */
export interface HistoryRow {
    session: Session;
    /** The account's server does not have this revision yet. These rows are the sync queue. */
    isQueued: boolean;
}

const DELETED = 1;
const QUEUED = 2;

const PACKED_ID_LENGTH = 22;

const packId = (id: string): string => {
    const bytes = (id.replaceAll('-', '').match(/../g) ?? []).map((pair) => parseInt(pair, 16));
    return btoa(String.fromCharCode(...bytes)).slice(0, PACKED_ID_LENGTH);
};

const HEX_OF_BYTE = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

const unpackId = (packed: string): string => {
    const bytes = atob(`${packed}==`);
    let id = '';
    for (let position = 0; position < bytes.length; position++) {
        if (position >= 4 && position <= 10 && position % 2 === 0) id += '-';
        id += HEX_OF_BYTE[bytes.charCodeAt(position)] ?? '';
    }
    return id;
};

/** An id that derives from a minute of the session is stored as that minute. */
const packEncounterId = (sessionId: string, id: string): string | number => {
    if (id.endsWith(sessionId.slice(8))) {
        for (let minute = 1; minute <= MAX_SESSION_MINUTES; minute++) {
            if (encounterIdFor(sessionId, minute) === id) return minute;
        }
    }
    return packId(id);
};

type Span = [from: number, to: number, utcOffsetMinutes?: number];

// Times are offsets from the start, and 0 stands for one unbroken stretch. New fields go last and
// are optional, so that no stored page needs rewriting.
type Line = [
    packedId: string,
    state: number,
    startedAt: number,
    length: number | null,
    utcOffsetMinutes: number,
    plannedMinutes: number,
    creditedMinutes: number,
    backgroundMinutesCredited: number,
    flags: number,
    stretches: 0 | Span[],
    encounters: [idOrMinute: string | number, kindId: string, metAt: number, altitudeM: number][],
    subject?: [name: string | null, setAt: number],
];

export const encodeRow = ({ session, isQueued }: HistoryRow): string => {
    const { id, state, startedAt, endedAt, utcOffsetMinutes, deleted, ...more } = session;
    const { plannedMinutes, creditedMinutes, backgroundMinutesCredited, ...rest } = more;
    const { stretches, encounters, subject, ...unhandled } = rest;
    unhandled satisfies NoOtherField;

    const length = endedAt === null ? null : endedAt - startedAt;
    const spans = stretches.map(({ from, to, utcOffsetMinutes: offset }): Span => {
        const times = [from - startedAt, to - startedAt] as const;
        return offset === undefined ? [...times] : [...times, offset];
    });
    const line: Line = [
        packId(id),
        SESSION_STATES.indexOf(state),
        startedAt,
        length,
        utcOffsetMinutes,
        plannedMinutes,
        creditedMinutes,
        backgroundMinutesCredited,
        (deleted ? DELETED : 0) | (isQueued ? QUEUED : 0),
        spans.length === 1 && spans[0]?.join() === [0, length].join() ? 0 : spans,
        encounters.map((met) => [
            packEncounterId(id, met.id),
            met.kindId,
            met.metAt - startedAt,
            met.altitudeM,
        ]),
    ];
    if (subject) line.push([subject.name, subject.setAt - startedAt]);
    return JSON.stringify(line);
};

const rowOfLine = (line: Line): HistoryRow => {
    const [packedId, state, startedAt, length, utcOffsetMinutes, plannedMinutes, ...rest] = line;
    const [creditedMinutes, backgroundMinutesCredited, flags, spans, finds, subject] = rest;
    const id = unpackId(packedId);
    const offsets: Span[] = spans === 0 ? [[0, length ?? NaN]] : spans;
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
        ...(subject && { subject: { name: subject[0], setAt: startedAt + subject[1] } }),
        stretches: offsets.map(([from, to, offset]) => ({
            from: startedAt + from,
            to: startedAt + to,
            ...(offset !== undefined && { utcOffsetMinutes: offset }),
        })),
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
};

/** Gives undefined for a damaged line: one of another shape throws or fails the session's schema. */
export const decodeRow = (text: string): HistoryRow | undefined => {
    try {
        return rowOfLine(JSON.parse(text) as Line);
    } catch {
        return undefined;
    }
};
