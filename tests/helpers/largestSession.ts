import { MAX_ENCOUNTERS, MAX_STRETCHES, type Session } from '@src/core/sessions/session';

import { HOUR, idOf, SECOND, sessionOf, T0 } from './sessions';

/** As many stretches and encounters as a session may have, with the longest values. */
export const largestSessionOf = (number: number): Session => {
    const startedAt = T0 - (number + 1) * HOUR;
    return sessionOf(number, {
        startedAt,
        creditedMinutes: 50,
        stretches: Array.from({ length: MAX_STRETCHES }, (_, nth) => ({
            from: startedAt + nth * 15 * SECOND,
            to: startedAt + (nth + 1) * 15 * SECOND,
            utcOffsetMinutes: -1080,
        })),
        encounters: Array.from({ length: MAX_ENCOUNTERS }, (_, nth) => ({
            id: idOf(nth),
            kindId: 'k'.repeat(64),
            metAt: startedAt + nth,
            altitudeM: Number.MAX_SAFE_INTEGER,
        })),
    });
};
