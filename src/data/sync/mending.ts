import { DAY_MS } from '@src/core/calendar';
import { addTotals, isSameTotals } from '@src/core/sessions/totals';
import type { Mismatch, Side, Standing } from '@src/storage/syncQueue';

export type Cause = NonNullable<Mismatch['cause']>;

/** The mismatch after an answer, in which one side may have turned a session down for `cause`. */
export const mismatchOf = (standing: Standing, cause: Cause | undefined): Mismatch | undefined => {
    const { totals, heard, mismatch, format } = standing;
    if (!heard || isSameTotals(totals, heard.totals)) return undefined;
    const difference = addTotals(totals, heard.totals, -1);
    const fresh: Mismatch = { difference, since: heard.at, format, refilled: [] };
    // An update may read what this version could not, and a server may be put right in a day.
    const isKnown = mismatch?.format === format && Math.abs(heard.at - mismatch.since) < DAY_MS;
    const known = isKnown ? mismatch : fresh;
    if (cause === undefined) return isSameTotals(known.difference, difference) ? known : fresh;

    // A side that has just turned a session down would only do so again.
    const side: Side = cause === 'newerSession' ? 'device' : 'server';
    return { ...known, difference, cause, refilled: [...new Set([...known.refilled, side])] };
};

/** The side that looks short goes first. Both can be short, so the other follows if need be. */
export const sideToRefill = ({ difference, refilled }: Mismatch): Side | undefined => {
    const isServerShort = difference.count > 0 || difference.meters > 0;
    const order: Side[] = isServerShort ? ['server', 'device'] : ['device', 'server'];
    return order.find((side) => !refilled.includes(side));
};
