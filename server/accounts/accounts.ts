import { and, eq, ne, sql } from 'drizzle-orm';

import type { SignInAnswer } from '@src/core/api';
import { normalizeClimberKey } from '@src/core/climberKey';

import { rankingDayOf, type ServiceContext } from '../context';
import type { Orm } from '../database/store';
import { deletedSecrets, type ProfileRow, profiles, tokens } from '../database/tables';
import { Refusal } from '../refusal';
import { glowColumnsOf, glowsWhere } from '../ridge/glows';
import { addCounts, countsOf } from '../ridge/histogram';
import { readScores } from '../ridge/scores';
import { type Caller, lockAccount, refusalOfSecret } from './access';
import { drawName } from './names';
import { describeProfile } from './profile';
import { drawKey, drawToken, hashOfSecret } from './secrets';

const NAME_ATTEMPTS = 50;

const unknownKey = () => new Refusal(401, 'unknown_key', 'No account has this key.');

const admit = async (orm: Orm, profile: ProfileRow, time: number): Promise<SignInAnswer> => {
    const token = drawToken();
    await orm
        .insert(tokens)
        .values({ hash: hashOfSecret(token), profileId: profile.id, createdAt: new Date(time) });
    const today = rankingDayOf(time);
    const held = await readScores(orm, profile.id, today);
    return { token, profile: describeProfile(profile, held, today) };
};

export const openAccount = (
    { store, now }: ServiceContext,
    proposeName = drawName,
): Promise<SignInAnswer> =>
    store.transact(async (orm) => {
        const key = drawKey();
        const fields = { keyHash: hashOfSecret(key), createdAt: new Date(now()) };
        for (let attempt = 0; attempt < NAME_ATTEMPTS; attempt++) {
            const [profile] = await orm
                .insert(profiles)
                .values({ ...fields, displayName: proposeName() })
                .onConflictDoNothing({ target: profiles.displayName })
                .returning();
            if (profile) return { ...(await admit(orm, profile, now())), key };
        }
        throw new Refusal(503, 'no_free_name', 'No free name was found. Try again.');
    });

export const enterAccount = async (
    { store, now }: ServiceContext,
    typedKey: string,
): Promise<SignInAnswer> => {
    const key = normalizeClimberKey(typedKey);
    if (!key) throw unknownKey();
    return store.transact(async (orm) => {
        const [profile] = await orm
            .select()
            .from(profiles)
            .where(eq(profiles.keyHash, hashOfSecret(key)))
            .for('share');
        if (!profile) throw await refusalOfSecret(orm, hashOfSecret(key), unknownKey());
        return admit(orm, profile, now());
    });
};

export const signOut = ({ store }: ServiceContext, caller: Caller): Promise<void> =>
    store.transact(async (orm) => {
        const { glows } = await lockAccount(orm, caller);
        await orm.delete(tokens).where(eq(tokens.hash, caller.tokenHash));
        await orm
            .update(profiles)
            .set(glowColumnsOf(glowsWhere(glows, (hash) => hash !== caller.tokenHash)))
            .where(eq(profiles.id, caller.id));
    });

/** Signs every other device out, since whoever had the old key may be one of them. */
export const replaceKey = ({ store }: ServiceContext, caller: Caller): Promise<{ key: string }> =>
    store.transact(async (orm) => {
        const { glows } = await lockAccount(orm, caller);
        const key = drawKey();
        await orm
            .delete(tokens)
            .where(and(eq(tokens.profileId, caller.id), ne(tokens.hash, caller.tokenHash)));
        const ownGlow = glowsWhere(glows, (hash) => hash === caller.tokenHash);
        await orm
            .update(profiles)
            .set({ keyHash: hashOfSecret(key), ...glowColumnsOf(ownGlow) })
            .where(eq(profiles.id, caller.id));
        return { key };
    });

export const eraseAccount = ({ store, now }: ServiceContext, caller: Caller): Promise<void> =>
    store.transact(async (orm) => {
        const { id, keyHash } = await lockAccount(orm, caller);
        const deletedAt = new Date(now());
        await orm.insert(deletedSecrets).values({ hash: keyHash, deletedAt });
        await orm
            .insert(deletedSecrets)
            .select(sql`select hash, ${deletedAt} from tokens where profile_id = ${id}`);

        const held = await readScores(orm, id, rankingDayOf(now()));
        await orm.delete(profiles).where(eq(profiles.id, id));
        const moves = held.map((score) => ({ board: score, from: score.meters, to: 0 }));
        const counts = countsOf(id, moves);
        await orm.execute(addCounts((column) => counts[column]));
    });
