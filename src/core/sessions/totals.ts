import { z } from 'zod';

import { seededRandom } from '../seededRandom';
import type { Session } from './session';

const DIGEST_RANGE = 2 ** 32;

/** What a device and the server compare to know that they hold the same sessions. */
export const totalsSchema = z.object({
    count: z.int().min(0),
    meters: z.int().min(0),
    /** A sum of hashes, so that it ignores order and one copy can be taken out again. */
    digest: z.int().min(0),
});

export type Totals = z.infer<typeof totalsSchema>;

export const NO_TOTALS: Totals = { count: 0, meters: 0, digest: 0 };

const hashOf = ({ id, creditedMinutes, state, deleted, subject, encounters }: Session): number => {
    const facts = [id, creditedMinutes, state, deleted, subject?.setAt, subject?.name];
    return Math.floor(seededRandom([...facts, encounters.length].join())() * DIGEST_RANGE);
};

export const addTotals = (left: Totals, right: Totals, sign: 1 | -1 = 1): Totals => ({
    count: left.count + sign * right.count,
    meters: left.meters + sign * right.meters,
    digest: (left.digest + sign * right.digest) >>> 0,
});

/** A session with no full minute leaves no record, so it is in no total. */
export const totalsOf = (sessions: readonly Session[]): Totals =>
    sessions
        .filter(({ creditedMinutes }) => creditedMinutes > 0)
        .map((session) => ({ count: 1, meters: session.creditedMinutes, digest: hashOf(session) }))
        .reduce((sum, totals) => addTotals(sum, totals), NO_TOTALS);

export const isSameTotals = (left: Totals, right: Totals): boolean =>
    left.count === right.count && left.meters === right.meters && left.digest === right.digest;
