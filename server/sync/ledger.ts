import { QUOTA_EXCEEDED, type SyncResult } from '@src/core/api';
import { type Day, MINUTE_MS } from '@src/core/calendar';
import { isSameCopy, mergeCopies } from '@src/core/sessions/merge';
import { timeOfMinute } from '@src/core/sessions/minutes';
import { MAX_SESSION_MINUTES, type Session } from '@src/core/sessions/session';
import { addTotals, type Totals, totalsOf } from '@src/core/sessions/totals';

import { rankingDayOf } from '../context';
import { markMinute, type Marks } from '../ridge/cover';
import type { Glows } from '../ridge/glows';
import { type Score, scoresWith } from '../ridge/scores';
import type { Submission } from './submissions';

/** Thirty years of eight hours a day take about 150 MB. */
export const QUOTA_BYTES = 250_000_000;
const CLOCK_TOLERANCE_MS = 10 * MINUTE_MS;
const CHANGES_PER_MS = 1000;

const NO_ROOM = { code: QUOTA_EXCEEDED, message: 'The account has no room for more sessions.' };

/** A stored session. */
export interface Entry {
    copy: Session;
    change: number;
    bytes: number;
    /** The minutes, counted from 1, that were dated in the future when they arrived. */
    earlyMinutes: number[];
}

/** What the server keeps about an account beside its sessions. */
export interface Account {
    totals: Totals;
    storedBytes: number;
    scores: Score[];
    lastChange: number;
    /** When the climber last climbed, or 0. */
    lastActiveAt: number;
    glows: Glows;
}

const MINUTES = Array.from({ length: MAX_SESSION_MINUTES }, (_, position) => position + 1);

const minutesOf = ({ creditedMinutes }: Session) => MINUTES.slice(0, creditedMinutes);

/** The account's totals and scores once some entries have gone and others have come. */
export const withEntries = (
    account: Account,
    gone: Entry[],
    come: Entry[],
    today: Day,
): Account => {
    let { totals, storedBytes } = account;
    const marks: Marks = new Map();
    const count = ({ copy, bytes, earlyMinutes }: Entry, sign: 1 | -1) => {
        totals = addTotals(totals, totalsOf([copy]), sign);
        storedBytes += sign * bytes;
        for (const minute of copy.deleted ? [] : minutesOf(copy)) {
            if (!earlyMinutes.includes(minute)) markMinute(marks, timeOfMinute(copy, minute), sign);
        }
    };
    for (const entry of gone) count(entry, -1);
    for (const entry of come) count(entry, 1);
    const scores = scoresWith(account.scores, totals.meters, marks, today);
    return { ...account, totals, storedBytes, scores };
};

/** Merges a batch into the entries held for its ids. The same batch again changes nothing. */
export const postBatch = (account: Account, held: Entry[], batch: Submission[], time: number) => {
    const heldById = new Map(held.map((entry) => [entry.copy.id, entry]));
    const changed = new Map<string, Entry>();
    let { lastChange, lastActiveAt, storedBytes } = account;

    const merge = (id: string, sent: Session): SyncResult => {
        if (sent.creditedMinutes === 0) return { id, addedMeters: 0 };
        const before = changed.get(sent.id) ?? heldById.get(sent.id);
        const copy = mergeCopies(before?.copy ?? sent, sent);
        if (before && isSameCopy(before.copy, copy)) return { id, addedMeters: 0 };

        const bytes = Buffer.byteLength(JSON.stringify(copy));
        const growth = bytes - (before?.bytes ?? 0);
        if (growth > 0 && storedBytes + growth > QUOTA_BYTES) return { id, error: NO_ROOM };
        storedBytes += growth;

        // Numbers follow the clock, so a restored database does not hand out the lost ones again.
        lastChange = Math.max(lastChange + 1, time * CHANGES_PER_MS);
        const earlyMinutes = minutesOf(copy).filter(
            (minute) =>
                (before?.earlyMinutes ?? []).includes(minute) ||
                timeOfMinute(copy, minute) > time + CLOCK_TOLERANCE_MS,
        );
        changed.set(copy.id, { copy, change: lastChange, bytes, earlyMinutes });

        const addedMeters = copy.creditedMinutes - (before?.copy.creditedMinutes ?? 0);
        if (addedMeters > 0) {
            const climbedAt = Math.min(timeOfMinute(copy, copy.creditedMinutes), time);
            lastActiveAt = Math.max(lastActiveAt, climbedAt);
        }
        return { id, addedMeters };
    };
    const results = batch.map((item) => ('session' in item ? merge(item.id, item.session) : item));

    const entries = [...changed.values()];
    const replaced = held.filter(({ copy }) => changed.has(copy.id));
    const posted = withEntries(account, replaced, entries, rankingDayOf(time));
    return { results, entries, account: { ...posted, lastChange, lastActiveAt } };
};
