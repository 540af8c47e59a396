import fc from 'fast-check';

import { mergeCopies } from '@src/core/sessions/merge';
import { encounterIdFor, type Session, SESSION_STATES } from '@src/core/sessions/session';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
/** Midday in Tokyo, and clear of midnight in the zones that tests run in. */
export const T0 = Date.parse('2027-01-06T03:00:00Z');

export const idOf = (number: number) =>
    `${(Math.imul(number, 2654435761) >>> 0).toString(16).padStart(8, '0')}-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const sessionOf = (number: number, changes: Partial<Session> = {}): Session => {
    const { startedAt = T0 + number * HOUR, creditedMinutes = 25 } = changes;
    const endedAt = startedAt + creditedMinutes * MINUTE;
    return {
        id: idOf(number),
        state: 'done',
        startedAt,
        endedAt,
        utcOffsetMinutes: 540,
        plannedMinutes: Math.max(25, creditedMinutes),
        creditedMinutes,
        backgroundMinutesCredited: 0,
        deleted: false,
        stretches: [{ from: startedAt, to: endedAt }],
        encounters: [],
        ...changes,
    };
};

/** Eight hours a day up to T0, with three encounters a session whose ids cannot be derived. */
export const historyOf = (count: number): Session[] =>
    Array.from({ length: count }, (_, position) => {
        const back = count - position;
        const startedAt = T0 - Math.ceil(back / 19) * 24 * HOUR - (back % 19) * 30 * MINUTE;
        return sessionOf(1_000_000 + position, {
            startedAt,
            encounters: ['sika-deer', 'japanese-bush-warbler', 'aleutian-avens'].map(
                (kindId, nth) => ({
                    id: idOf(5_000_000 + position * 3 + nth),
                    kindId,
                    metAt: startedAt + (nth + 1) * 5 * MINUTE,
                    altitudeM: position * 25 + (nth + 1) * 5,
                }),
            ),
        });
    });

/** What any store should hold after these copies: one merged session per id. */
export const mergeById = (sessions: readonly Session[]): Map<string, Session> => {
    const byId = new Map<string, Session>();
    for (const session of sessions.filter(({ creditedMinutes }) => creditedMinutes > 0)) {
        byId.set(session.id, mergeCopies(byId.get(session.id) ?? session, session));
    }
    return byId;
};

/** Copies of a few sessions that disagree in every way two devices can. */
export const copyArbitrary = (sessionCount: number) =>
    fc
        .record({
            number: fc.integer({ min: 1, max: sessionCount }),
            creditedMinutes: fc.integer({ min: 1, max: 25 }),
            state: fc.constantFrom(...SESSION_STATES),
            deleted: fc.boolean(),
            daysBack: fc.constantFrom(0, 0, 1, 20, 400),
            minutesMet: fc.subarray([5, 10, 15]),
            kindId: fc.constantFrom('tanuki', 'kind-of-a-newer-version'),
            subject: fc.option(
                fc.record({
                    name: fc.constantFrom(null, 'Maths', '数学 📐', '"\\</b>'),
                    setAt: fc.constantFrom(T0 - HOUR, T0),
                }),
            ),
            ownOffset: fc.constantFrom(null, null, -480, 0),
        })
        .map(({ number, daysBack, minutesMet, kindId, subject, ownOffset, ...fields }) => {
            const startedAt = T0 - number * HOUR - daysBack * 24 * HOUR;
            return sessionOf(number, {
                ...fields,
                ...(subject && { subject: { ...subject } }),
                startedAt,
                stretches: [
                    {
                        from: startedAt,
                        to: startedAt + fields.creditedMinutes * MINUTE,
                        ...(ownOffset !== null && { utcOffsetMinutes: ownOffset }),
                    },
                ],
                encounters: minutesMet.map((minute) => ({
                    id: encounterIdFor(idOf(number), minute),
                    kindId,
                    metAt: startedAt + minute * MINUTE,
                    altitudeM: minute,
                })),
            });
        });
