import { eq, lt, sql } from 'drizzle-orm';

import { ACCOUNT_DELETED } from '@src/core/api';
import { DAY_MS } from '@src/core/calendar';

import { statement } from '../database/statement';
import type { Orm, Store } from '../database/store';
import { deletedSecrets, type ProfileRow, profiles, tokens } from '../database/tables';
import { notSignedIn, Refusal } from '../refusal';

/** How long a deleted account's key and tokens are still told apart from unknown ones. */
const DELETED_SECRETS_MS = 90 * DAY_MS;

/** Whoever sent a request, and with which of the account's tokens. */
export interface Caller extends Pick<ProfileRow, 'id' | 'cumulativeMeters' | 'lastChange'> {
    tokenHash: string;
}

/** The refusal for a key or token that opens no account. */
export const refusalOfSecret = async (orm: Orm, hash: string, unknown = notSignedIn()) =>
    (await orm.$count(deletedSecrets, eq(deletedSecrets.hash, hash))) > 0
        ? new Refusal(401, ACCOUNT_DELETED, 'This account has been deleted.')
        : unknown;

export const dropOldSecrets = async (orm: Orm, time: number): Promise<void> => {
    const oldest = new Date(time - DELETED_SECRETS_MS);
    await orm.delete(deletedSecrets).where(lt(deletedSecrets.deletedAt, oldest));
};

const findCaller = statement<{ tokenHash: string }, Caller>(
    'find_caller',
    (given) => sql`
        select id, hash as "tokenHash", cumulative_meters::float8 as "cumulativeMeters",
            last_change::float8 as "lastChange"
        from tokens join profiles on id = profile_id
        where hash = ${given('tokenHash')}`,
);

export const callerOf = async (store: Store, tokenHash: string): Promise<Caller> => {
    const [caller] = await findCaller(store, { tokenHash });
    if (!caller) throw await refusalOfSecret(store.orm, tokenHash);
    return caller;
};

/** Holds off the account's other writes until the transaction ends, and makes a sync read again. */
export const lockAccount = async (orm: Orm, { id, tokenHash }: Caller): Promise<ProfileRow> => {
    const [profile] = await orm
        .update(profiles)
        .set({ revision: sql`${profiles.revision} + 1` })
        .where(eq(profiles.id, id))
        .returning();
    // The token may have died while this waited for the lock.
    if (profile && (await orm.$count(tokens, eq(tokens.hash, tokenHash))) > 0) return profile;
    throw await refusalOfSecret(orm, tokenHash);
};
