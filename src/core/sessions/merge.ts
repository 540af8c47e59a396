import { type Encounter, MAX_ENCOUNTERS, type Session, SESSION_STATES } from './session';

type SortKey = readonly (number | string)[];

const compareKeys = (left: SortKey, right: SortKey): number => {
    for (const [position, value] of left.entries()) {
        const other = right[position];
        if (other === undefined || value > other) return 1;
        if (value < other) return -1;
    }
    return left.length - right.length;
};

// The earlier start wins a tie because a clock set back moves a running session earlier.
const precedenceOf = (session: Session): SortKey => [
    -session.creditedMinutes,
    -SESSION_STATES.indexOf(session.state),
    session.startedAt,
    session.endedAt ?? Infinity,
    session.utcOffsetMinutes,
    session.plannedMinutes,
    session.backgroundMinutesCredited,
    ...session.stretches.flatMap(({ from, to }) => [from, to]),
];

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
export const mergeCopies = (left: Session, right: Session): Session => ({
    ...(compareKeys(precedenceOf(left), precedenceOf(right)) <= 0 ? left : right),
    deleted: left.deleted || right.deleted,
    encounters: uniteEncounters([...left.encounters, ...right.encounters]),
});

export const isSameCopy = (left: Session, right: Session): boolean =>
    left.deleted === right.deleted &&
    compareKeys(precedenceOf(left), precedenceOf(right)) === 0 &&
    left.encounters.length === right.encounters.length &&
    left.encounters.every((encounter) =>
        right.encounters.some((other) => compareEncounters(encounter, other) === 0),
    );

/** One merged copy per id. A session with no full minute leaves no record. */
export const mergeById = (sessions: readonly Session[]): Map<string, Session> => {
    const byId = new Map<string, Session>();
    for (const session of sessions) {
        if (session.creditedMinutes === 0) continue;
        byId.set(session.id, mergeCopies(byId.get(session.id) ?? session, session));
    }
    return byId;
};
