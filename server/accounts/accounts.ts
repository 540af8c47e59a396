import { eq, getTableColumns } from 'drizzle-orm';

import type { SignInAnswer } from '@src/core/api';
import { normalizeClimberKey } from '@src/core/climberKey';

import { rankingDayOf, type ServiceContext } from '../context';
import type { Orm } from '../database/store';
import { type ProfileRow, profiles, tokens } from '../database/tables';
import { notSignedIn, Refusal } from '../refusal';
import { countMoves } from '../ridge/histogram';
import { readScores } from '../ridge/scores';
import { drawName } from './names';
import { describeProfile, lockProfile } from './profile';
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
        if (!profile) throw unknownKey();
        return admit(orm, profile, now());
    });
};

export const profileOfToken = async (
    { store }: ServiceContext,
    token: string,
): Promise<ProfileRow> => {
    const [profile] = await store.orm
        .select(getTableColumns(profiles))
        .from(tokens)
        .innerJoin(profiles, eq(profiles.id, tokens.profileId))
        .where(eq(tokens.hash, hashOfSecret(token)));
    if (!profile) throw notSignedIn();
    return profile;
};

export const revokeToken = async ({ store }: ServiceContext, token: string): Promise<void> => {
    await store.orm.delete(tokens).where(eq(tokens.hash, hashOfSecret(token)));
};

export const eraseAccount = ({ store, now }: ServiceContext, profileId: string): Promise<void> =>
    store.transact(async (orm) => {
        await lockProfile(orm, profileId);
        const held = await readScores(orm, profileId, rankingDayOf(now()));
        await orm.delete(profiles).where(eq(profiles.id, profileId));
        await countMoves(
            orm,
            profileId,
            held.map(({ scope, period, meters }) => ({ scope, period, from: meters, to: 0 })),
        );
    });
