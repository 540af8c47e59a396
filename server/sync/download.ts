import { and, eq, gt } from 'drizzle-orm';

import { toWireSession, type WireSession } from '@src/core/sessions/wire';

import type { ServiceContext } from '../context';
import { type ProfileRow, sessions } from '../database/tables';
import { Refusal } from '../refusal';

const PAGE_SIZE = 500;

interface ChangesPage {
    sessions: WireSession[];
    cursor: string;
    hasMore: boolean;
}

const changeAt = (cursor: string | undefined, profile: ProfileRow): number => {
    if (!cursor) return 0;
    const [, profileId, change] = /^([\da-f-]{36})\.(\d{1,15})$/.exec(cursor) ?? [];
    if (!change) throw new Refusal(400, 'invalid_cursor', 'Send a cursor as it came, or none.');
    // Another account's cursor, or one from before a restore of the database, would skip sessions.
    const isUsable = profileId === profile.id && Number(change) <= profile.lastChange;
    return isUsable ? Number(change) : 0;
};

/** Changes are numbered under the profile's lock, so none can commit behind a cursor. */
export const readChanges = async (
    { store }: ServiceContext,
    profile: ProfileRow,
    cursor?: string,
): Promise<ChangesPage> => {
    const after = changeAt(cursor, profile);
    const rows = await store.orm
        .select({ copy: sessions.copy, change: sessions.change })
        .from(sessions)
        .where(and(eq(sessions.profileId, profile.id), gt(sessions.change, after)))
        .orderBy(sessions.change)
        .limit(PAGE_SIZE + 1);
    const page = rows.slice(0, PAGE_SIZE);
    return {
        sessions: page.map(({ copy }) => toWireSession(copy)),
        cursor: `${profile.id}.${page.at(-1)?.change ?? after}`,
        hasMore: rows.length > PAGE_SIZE,
    };
};
