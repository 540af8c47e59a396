import { isSameTotals } from '@src/core/sessions/totals';
import type { Standing } from '@src/storage/syncQueue';

import type { Problem } from '../api/apiRequest';
import { type Cause, sideToRefill } from './mending';

/** `differs` and each `Cause`: both sides have had everything again, and are still not the same. */
export type SyncState =
    'off' | 'uploading' | 'downloading' | 'failed' | 'checking' | 'differs' | Cause | 'synced';

/** What only the running app knows. */
export interface Attempts {
    /** Why the last one failed. */
    problem: Problem | null;
    /** No answer has come since launch or sign-in, or one is still being stored. */
    isChecking: boolean;
    /** When the climb that another device was last heard to run will end. */
    elsewhereUntil: number | null;
}

export interface SyncView extends Attempts {
    state: SyncState;
    waitingCount: number;
    deviceCount: number;
    accountCount: number;
    heardAt: number | null;
    /** Whether the account holds climbs that this device does not. */
    accountHasMore: 'yes' | 'no' | 'unknown';
    /** The device holds climbs that the account does not. */
    deviceHasMore: boolean;
}

const stateOf = (standing: Standing, { problem, isChecking }: Attempts): SyncState => {
    const { waitingCount, heard, totals, mismatch } = standing;
    if (waitingCount > 0) return 'uploading';
    if (heard?.hasMore) return 'downloading';
    if (problem !== null) return 'failed';
    if (!heard || isChecking) return 'checking';
    if (isSameTotals(totals, heard.totals)) return 'synced';
    return !mismatch || sideToRefill(mismatch) ? 'checking' : (mismatch.cause ?? 'differs');
};

/** Everything that a screen may say about sync, worked out anew from the facts at each change. */
export const syncViewOf = (standing: Standing, attempts: Attempts, isOn: boolean): SyncView => {
    const { waitingCount, totals, heard, mismatch } = standing;
    const theirs = heard?.totals ?? totals;
    const isBehind =
        heard?.hasMore === true ||
        mismatch?.cause === 'newerSession' ||
        theirs.count > totals.count;
    return {
        ...attempts,
        state: isOn ? stateOf(standing, attempts) : 'off',
        waitingCount,
        deviceCount: totals.count,
        accountCount: theirs.count,
        heardAt: heard?.at ?? null,
        accountHasMore: isBehind ? 'yes' : heard ? 'no' : 'unknown',
        deviceHasMore: waitingCount > 0 || totals.count > theirs.count,
    };
};
