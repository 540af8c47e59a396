import { and, eq, inArray, sql } from 'drizzle-orm';

import { MAX_CLIMBING_SECONDS, type SyncAnswer } from '@src/core/api';
import { SECOND_MS } from '@src/core/calendar';
import { totalsOf } from '@src/core/sessions/totals';

import { describeProfile, lockProfile } from '../accounts/profile';
import { rankingDayOf, type ServiceContext } from '../context';
import type { Orm } from '../database/store';
import { type ProfileRow, profiles, sessions } from '../database/tables';
import { boardOn } from '../ridge/boards';
import { readScores, writeScores } from '../ridge/scores';
import { shiftDayTotals } from './dayTotals';
import { type Entry, postBatch, type Posting } from './ledger';
import { readSubmission, type Submission } from './submissions';

interface Upload {
    sessions: unknown[];
    climbingSecondsLeft?: number;
}

const readEntries = async (orm: Orm, profileId: string, batch: Submission[]): Promise<Entry[]> => {
    const ids = batch.flatMap((item) => ('session' in item ? item.session.id : []));
    if (ids.length === 0) return [];
    return orm
        .select({ copy: sessions.copy, arrivalDays: sessions.arrivalDays })
        .from(sessions)
        .where(and(eq(sessions.profileId, profileId), inArray(sessions.id, ids)));
};

const writeEntries = async (orm: Orm, profile: ProfileRow, entries: Entry[]) => {
    if (entries.length === 0) return;
    const rows = entries.map((entry, position) => ({
        ...entry,
        profileId: profile.id,
        id: entry.copy.id,
        change: profile.lastChange + position + 1,
    }));
    await orm
        .insert(sessions)
        .values(rows)
        .onConflictDoUpdate({
            target: [sessions.profileId, sessions.id],
            set: {
                change: sql`excluded.change`,
                copy: sql`excluded.copy`,
                arrivalDays: sql`excluded.arrival_days`,
            },
        });
};

const glowEndOf = (secondsLeft: number, time: number) =>
    secondsLeft > 0
        ? new Date(time + Math.min(secondsLeft, MAX_CLIMBING_SECONDS) * SECOND_MS)
        : null;

const progressOf = (profile: ProfileRow, posting: Posting, time: number, secondsLeft?: number) => {
    const climbedAt = secondsLeft ? time : posting.lastClimbedAt;
    const isMoreRecent = climbedAt > (profile.lastActiveAt?.getTime() ?? 0);
    return {
        cumulativeMeters: profile.cumulativeMeters + posting.addedMeters,
        lastChange: profile.lastChange + posting.entries.length,
        lastActiveAt: isMoreRecent ? new Date(climbedAt) : profile.lastActiveAt,
        climbingUntil:
            secondsLeft === undefined ? profile.climbingUntil : glowEndOf(secondsLeft, time),
    };
};

export const acceptUpload = (
    { store, now }: ServiceContext,
    profileId: string,
    upload: Upload,
): Promise<SyncAnswer> => {
    const batch = upload.sessions.map(readSubmission);
    return store.transact(async (orm) => {
        const profile = await lockProfile(orm, profileId);
        const time = now();
        const today = rankingDayOf(time);

        const posting = postBatch(await readEntries(orm, profileId, batch), batch, time);
        await writeEntries(orm, profile, posting.entries);
        const progress = progressOf(profile, posting, time, upload.climbingSecondsLeft);
        await orm.update(profiles).set(progress).where(eq(profiles.id, profileId));

        const held = await readScores(orm, profileId, today);
        const fresh = [
            { ...boardOn('cumulative', today), meters: progress.cumulativeMeters },
            ...(await shiftDayTotals(orm, profileId, posting.dayChanges, today)),
        ];
        await writeScores(orm, profileId, held, fresh);
        const all = await orm.select().from(sessions).where(eq(sessions.profileId, profileId));
        return {
            profile: describeProfile({ ...profile, ...progress }, [...fresh, ...held], today),
            results: posting.results,
            totals: totalsOf(all.map(({ copy }) => copy)),
            climbingElsewhereSeconds: 0,
        };
    });
};
