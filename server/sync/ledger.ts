import type { SyncResult } from '@src/core/api';
import { type Day, TOKYO_OFFSET_MINUTES } from '@src/core/calendar';
import { isSameCopy, mergeCopies } from '@src/core/sessions/merge';
import { metersByDay, timeOfMinute } from '@src/core/sessions/minutes';
import type { Session } from '@src/core/sessions/session';

import { rankingDayOf } from '../context';
import type { Submission } from './submissions';

export interface Entry {
    copy: Session;
    arrivalDays: Day[];
}

/** What a batch changes. */
export interface Posting {
    results: SyncResult[];
    entries: Entry[];
    addedMeters: number;
    dayChanges: Map<Day, number>;
    /** When the latest new minute was climbed, or 0 without one. */
    lastClimbedAt: number;
}

/** A minute ranks on the day it was climbed, or on the day it arrived if it claims a later one. */
const rankedDaysOf = (entry: Entry | undefined): Day[] => {
    if (!entry || entry.copy.deleted) return [];
    return [...metersByDay(entry.copy, TOKYO_OFFSET_MINUTES)]
        .flatMap(([day, meters]) => Array<Day>(meters).fill(day))
        .map((day, minute) => Math.min(day, entry.arrivalDays[minute] ?? day));
};

/** Merges a batch into the entries held for its ids. The same batch again changes nothing. */
export const postBatch = (held: Entry[], batch: Submission[], time: number): Posting => {
    const heldById = new Map(held.map((entry) => [entry.copy.id, entry]));
    const changed = new Map<string, Entry>();
    let lastClimbedAt = 0;
    let addedInAll = 0;

    const merge = (sent: Session): number => {
        if (sent.creditedMinutes === 0) return 0;
        const before = changed.get(sent.id) ?? heldById.get(sent.id);
        const copy = mergeCopies(before?.copy ?? sent, sent);
        if (before && isSameCopy(before.copy, copy)) return 0;

        const added = copy.creditedMinutes - (before?.copy.creditedMinutes ?? 0);
        const arrivals = Array<Day>(added).fill(rankingDayOf(time));
        changed.set(copy.id, { copy, arrivalDays: [...(before?.arrivalDays ?? []), ...arrivals] });
        if (added > 0) {
            const climbedAt = Math.min(timeOfMinute(copy, copy.creditedMinutes), time);
            lastClimbedAt = Math.max(lastClimbedAt, climbedAt);
        }
        addedInAll += added;
        return added;
    };
    const results = batch.map((item) =>
        'session' in item ? { id: item.id, addedMeters: merge(item.session) } : item,
    );

    const dayChanges = new Map<Day, number>();
    const shift = (days: Day[], meters: number) =>
        days.forEach((day) => dayChanges.set(day, (dayChanges.get(day) ?? 0) + meters));
    for (const [id, entry] of changed) {
        shift(rankedDaysOf(heldById.get(id)), -1);
        shift(rankedDaysOf(entry), 1);
    }

    const entries = [...changed.values()];
    return { results, entries, addedMeters: addedInAll, dayChanges, lastClimbedAt };
};
