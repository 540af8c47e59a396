import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { signInAnswerSchema, type SignInRequest } from '@src/core/api';
import { normalizeClimberKey } from '@src/core/climberKey';
import type { SecretStore } from '@src/platform/stores/stores';
import { parseStored } from '@src/storage/keyValueStore';
import type { Logbook } from '@src/storage/logbook.types';

import { ApiError, type ApiRequest, hasProblem } from '../api/apiRequest';

const credentialsSchema = z.object({
    displayName: z.string(),
    key: z.string(),
    /** Null after the server refused it. The key stays, to sign in again. */
    token: z.string().nullable(),
    /** A deletion was asked for and not answered, so a 401 may mean that it went through. */
    isDeleting: z.boolean(),
});

type Credentials = z.infer<typeof credentialsSchema>;

/** Asks whether this device's climbs may be added to a different account. */
export type ConfirmSwitch = () => Promise<boolean>;

export interface AccountClient {
    /** Undefined until loaded, null when signed out. */
    credentials: StoreApi<Credentials | null | undefined>;
    load: () => Promise<void>;
    /** Adds the token. A 401 signs the climber out and keeps all local data. */
    request: ApiRequest;
    create: (confirmSwitch: ConfirmSwitch) => Promise<boolean>;
    signIn: (typedKey: string, confirmSwitch: ConfirmSwitch) => Promise<boolean>;
    signOut: () => Promise<void>;
    /** Deletes the account on the server, and only then erases the logbook. */
    remove: () => Promise<void>;
}

interface AccountClientParts {
    request: ApiRequest;
    secrets: SecretStore;
    logbook: Logbook;
}

export const createAccountClient = ({
    request,
    secrets,
    logbook,
}: AccountClientParts): AccountClient => {
    const credentials = createStore<Credentials | null | undefined>(() => undefined);
    const show = (next: Credentials | null) => credentials.setState(next, true);

    let isRemoving = false;

    const keep = async (next: Credentials | null) => {
        await secrets.write(next && JSON.stringify(next));
        show(next);
    };

    const openSession = (body: SignInRequest) =>
        request({ method: 'POST', path: '/auth/sign-in', body, answer: signInAnswerSchema });

    // Offline the token is only forgotten, and then nobody holds it.
    const closeSession = (token: string) =>
        void request({
            method: 'POST',
            path: '/auth/sign-out',
            token,
            answer: z.undefined(),
        }).catch(() => undefined);

    const deleteWith = (token: string) =>
        request({ method: 'DELETE', path: '/account', token, answer: z.undefined() });

    const deleteOnServer = async ({ token, key }: Credentials) => {
        try {
            await deleteWith(token ?? '');
        } catch (error) {
            if (!hasProblem(error, 'unauthorized')) throw error;
            // The key tells a dead token from an account that an earlier try already deleted.
            const session = await openSession({ key }).catch((refusal: unknown) => {
                if (!hasProblem(refusal, 'unauthorized') || refusal.code === undefined)
                    throw refusal;
            });
            if (session) await deleteWith(session.token);
        }
    };

    return {
        credentials,
        load: async () => {
            const text = await secrets.read().catch(() => null);
            show(parseStored(text, credentialsSchema) ?? null);
        },
        request: async (call) => {
            const used = credentials.getState();
            if (!used?.token) throw new ApiError('unauthorized');
            const hasDeletionFailed = used.isDeleting && !isRemoving;
            try {
                const answer = await request({ ...call, token: used.token });
                // The account still answers, so that deletion never arrived.
                if (hasDeletionFailed && credentials.getState() === used)
                    await keep({ ...used, isDeleting: false });
                return answer;
            } catch (error) {
                const isExpired = hasProblem(error, 'unauthorized') && !used.isDeleting;
                if (isExpired && credentials.getState() === used)
                    await keep({ ...used, token: null });
                throw error;
            }
        },
        create: async (confirmSwitch) => {
            if (logbook.lastAccount() !== null && !(await confirmSwitch())) return false;
            const { token, profile, key } = await openSession({ create: true });
            if (key === undefined) throw new ApiError('serverFault');
            await keep({ displayName: profile.displayName, key, token, isDeleting: false });
            return true;
        },
        signIn: async (typedKey, confirmSwitch) => {
            const key = normalizeClimberKey(typedKey);
            if (key === null) throw new ApiError('unauthorized');
            const { token, profile } = await openSession({ key });
            const { displayName } = profile;
            const lastUsed = logbook.lastAccount() ?? { displayName };
            if (lastUsed.displayName !== displayName && !(await confirmSwitch())) {
                closeSession(token);
                return false;
            }
            await keep({ displayName, key, token, isDeleting: false });
            return true;
        },
        signOut: async () => {
            const token = credentials.getState()?.token;
            await keep(null);
            if (token) closeSession(token);
        },
        remove: async () => {
            const used = credentials.getState();
            if (!used) throw new ApiError('unauthorized');
            const deleting = { ...used, isDeleting: true };
            isRemoving = true;
            try {
                await keep(deleting);
                await deleteOnServer(used);
            } finally {
                isRemoving = false;
            }
            // Ends a sync under way, which could otherwise store old sessions after the erasure.
            show(null);
            try {
                await logbook.erase();
                await keep(null);
            } catch (error) {
                show(deleting);
                throw error;
            }
        },
    };
};

export type AccountProblem = ApiError['problem'] | 'device';

/** What is not the server's doing is the device's: its storage or its keychain. */
export const accountProblemOf = (error: unknown): AccountProblem =>
    error instanceof ApiError ? error.problem : 'device';
