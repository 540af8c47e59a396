import type { SignInAnswer } from '@src/core/api';
import { normalizeClimberKey } from '@src/core/climberKey';
import { accountCalls } from '@src/data/account/accountCalls';
import { type Identity, identityOf, tokenOf } from '@src/data/account/accountState';
import { ApiError, type ApiRequest, hasProblem } from '@src/data/api/apiRequest';
import type { Logbook } from '@src/storage/logbook.types';

import type { CurrentAccount } from './currentAccount';

export type SignInQuestion =
    /** Going on overwrites a stored key. It is null if it cannot be read. */
    | { topic: 'dropKey'; key: string | null }
    /** This device's climbs were last synced with another account. */
    | { topic: 'switch'; canKeepApart: boolean };

export type SignInChoice = 'proceed' | 'keepApart' | 'cancel';
export type AskUser = (question: SignInQuestion) => Promise<SignInChoice>;

/** Both give false if the climber cancels. */
export interface WaysIn {
    create: (ask: AskUser) => Promise<boolean>;
    signIn: (typedKey: string, ask: AskUser) => Promise<boolean>;
}

interface WaysInParts {
    current: CurrentAccount;
    logbook: Logbook;
    request: ApiRequest;
}

export const createWaysIn = ({ current, logbook, request }: WaysInParts): WaysIn => {
    /** False if the secure store, read once more, turns out to hold a session. */
    const prepare = async (): Promise<boolean> => {
        // The tab that signs in is the one that should sync.
        await logbook.open();
        if (['loading', 'unreadable'].includes(current.get().status)) await current.load();
        return tokenOf(current.get()) === null;
    };

    const canKeepApart = () => logbook.standing().isAllInAccount && current.get().status !== 'gone';

    /** A new account has no name yet. */
    const consentTo = async (name: string | undefined, ask: AskUser): Promise<SignInChoice> => {
        const state = current.get();
        const isOtherKey = state.status === 'refused' && state.displayName !== name;
        if (isOtherKey || state.status === 'unreadable') {
            const key = identityOf(state)?.key ?? null;
            if ((await ask({ topic: 'dropKey', key })) === 'cancel') return 'cancel';
        }
        const last = logbook.lastAccount();
        if (last === null || last.displayName === name) return 'proceed';
        return ask({ topic: 'switch', canKeepApart: canKeepApart() });
    };

    const enter = async (
        { token, profile: { displayName } }: SignInAnswer,
        key: Omit<Identity, 'displayName'>,
        choose: () => Promise<SignInChoice>,
    ): Promise<boolean> => {
        try {
            const choice = await choose();
            // A climb may have begun while the question was open.
            if (choice === 'cancel' || (choice === 'keepApart' && !canKeepApart())) return false;
            // First, so that no kill can leave these climbs with the other account's token.
            if (choice === 'keepApart') await logbook.erase();
            await current.keep({ status: 'signedIn', displayName, ...key, token });
            return true;
        } finally {
            if (tokenOf(current.get()) !== token) current.endToken(token);
        }
    };

    const openWith = (key: string) =>
        request(accountCalls.signIn({ key })).catch(async (error: unknown) => {
            const kept = identityOf(current.get());
            if (kept?.key === key && hasProblem(error, 'accountGone'))
                await current.learn({ ...kept, status: 'gone' });
            throw error;
        });

    return {
        create: async (ask) => {
            if (!(await prepare())) return false;
            // Asked first, so that a cancel leaves no account behind.
            const choice = await consentTo(undefined, ask);
            if (choice === 'cancel') return false;
            const answer = await request(accountCalls.signIn({ create: true }));
            if (answer.key === undefined) throw new ApiError('serverFault');
            return enter(answer, { key: answer.key, keyState: 'new' }, () =>
                Promise.resolve(choice),
            );
        },
        signIn: async (typedKey, ask) => {
            const key = normalizeClimberKey(typedKey);
            if (key === null) throw new ApiError('unauthorized');
            if (!(await prepare())) return false;
            const answer = await openWith(key);
            return enter(answer, { key, keyState: 'saved' }, () =>
                consentTo(answer.profile.displayName, ask),
            );
        },
    };
};
