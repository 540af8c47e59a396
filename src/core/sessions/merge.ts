import {
    type Encounter,
    MAX_ENCOUNTERS,
    type NoOtherField,
    type Session,
    SESSION_STATES,
    type Subject,
} from './session';

type SortKey = readonly (number | string)[];

const compareKeys = (left: SortKey, right: SortKey): number => {
    for (const [position, value] of left.entries()) {
        const other = right[position];
        if (other === undefined || value > other) return 1;
        if (value < other) return -1;
    }
    return left.length - right.length;
};

/** A session's fields by how they merge. Those of the climb itself come whole from one copy. */
const partsOf = (session: Session) => {
    const { id, creditedMinutes, state, startedAt, endedAt, utcOffsetMinutes, ...more } = session;
    const { plannedMinutes, backgroundMinutesCredited, stretches, ...rest } = more;
    const { deleted, subject, encounters, ...unhandled } = rest;
    // The earlier start wins a tie because a clock set back moves a running session earlier.
    const precedence: SortKey = [
        -creditedMinutes,
        -SESSION_STATES.indexOf(state),
        startedAt,
        endedAt ?? Infinity,
        utcOffsetMinutes,
        plannedMinutes,
        backgroundMinutesCredited,
        ...stretches.flatMap(({ from, to }) => [from, to]),
        // Ends the times, so that the shorter list of them sorts first.
        -Infinity,
        // Version 1.0.0 drops a stretch's offset, so a copy that has it wins.
        ...stretches.map((stretch) => stretch.utcOffsetMinutes ?? Infinity),
    ];
    return { id, precedence, deleted, subject, encounters, ...(unhandled satisfies NoOtherField) };
};

/** The later edit sorts last, and a copy with no subject first. */
const compareSubjects = (left?: Subject, right?: Subject): number =>
    compareKeys(
        left ? [left.setAt, left.name ?? ''] : [],
        right ? [right.setAt, right.name ?? ''] : [],
    );

/** An edit. It wins over the subject that it replaces, even if the clock has gone back since. */
export const withSubject = (session: Session, name: string | null, now: number): Session => ({
    ...session,
    subject: { name, setAt: Math.max(now, (session.subject?.setAt ?? -Infinity) + 1) },
});

const compareEncounters = (left: Encounter, right: Encounter): number =>
    compareKeys(
        [left.metAt, left.id, left.kindId, left.altitudeM],
        [right.metAt, right.id, right.kindId, right.altitudeM],
    );

const uniteEncounters = (encounters: Encounter[]): Encounter[] => {
    const byId = new Map<string, Encounter>();
    for (const encounter of encounters.sort(compareEncounters)) {
        if (!byId.has(encounter.id)) byId.set(encounter.id, encounter);
    }
    return [...byId.values()].slice(0, MAX_ENCOUNTERS);
};

/** Joins two copies of one session. Repeating it, or doing it in another order, changes nothing. */
export const mergeCopies = (left: Session, right: Session): Session => {
    const [one, other] = [partsOf(left), partsOf(right)];
    const subject = compareSubjects(one.subject, other.subject) >= 0 ? one.subject : other.subject;
    return {
        ...(compareKeys(one.precedence, other.precedence) <= 0 ? left : right),
        deleted: one.deleted || other.deleted,
        ...(subject && { subject }),
        encounters: uniteEncounters([...one.encounters, ...other.encounters]),
    };
};

export const isSameCopy = (left: Session, right: Session): boolean => {
    const [one, other] = [partsOf(left), partsOf(right)];
    return (
        one.id === other.id &&
        one.deleted === other.deleted &&
        compareKeys(one.precedence, other.precedence) === 0 &&
        compareSubjects(one.subject, other.subject) === 0 &&
        one.encounters.length === other.encounters.length &&
        one.encounters.every((encounter) =>
            other.encounters.some((met) => compareEncounters(encounter, met) === 0),
        )
    );
};
