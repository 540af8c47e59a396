import { createSerialQueue } from '@src/core/scheduling';
import { accountCalls } from '@src/data/account/accountCalls';
import { type Identity, identityOf, tokenOf } from '@src/data/account/accountState';
import { ApiError, type ApiRequest, hasProblem } from '@src/data/api/apiRequest';
import type { Logbook } from '@src/storage/logbook.types';

import type { CurrentAccount } from './currentAccount';

export interface Deletion {
    /** Deletes the account on the server, then wipes the device. The purchase is the store's and stays. */
    remove: () => Promise<void>;
    /** Finds out what became of a deletion that got no answer, and finishes it or lets it go. */
    settleDeletion: () => Promise<void>;
}

export interface DeletionParts {
    logbook: Logbook;
    request: ApiRequest;
    /** Forgets what the device holds outside the logbook. */
    wipeTheRest: () => Promise<void>;
}

export const createDeletion = (current: CurrentAccount, parts: DeletionParts): Deletion => {
    const { logbook, request, wipeTheRest } = parts;
    const inOrder = createSerialQueue();

    const wipe = async (identity: Identity, { shouldErase }: { shouldErase: boolean }) => {
        // Ends a sync under way, which could otherwise store old sessions after the erasure.
        current.show({ ...identity, status: 'deleting', token: null });
        if (shouldErase) await logbook.erase();
        await current.keep({ status: 'signedOut' });
        await wipeTheRest();
    };

    const deleteWith = async (identity: Identity, token: string) => {
        await current.keep({ ...identity, status: 'deleting', token });
        await request({ ...accountCalls.remove, token });
    };

    const deleteOnServer = async (identity: Identity) => {
        const state = current.get();
        const token = tokenOf(state);
        if (token === null && state.status !== 'refused') return;
        try {
            if (token !== null) {
                await deleteWith(identity, token);
                return;
            }
        } catch (error) {
            if (!hasProblem(error, 'unauthorized')) throw error;
            await current.learn({ ...identity, status: 'refused' });
        }
        const session = await request(accountCalls.signIn({ key: identity.key }));
        await deleteWith(identity, session.token);
    };

    const remove = async () => {
        // No other tab may sync, and take this deletion for one that never arrived.
        await logbook.open();
        const identity = identityOf(current.get());
        if (identity === null) return;
        await deleteOnServer(identity).catch((error: unknown) => {
            if (!hasProblem(error, 'accountGone')) throw error;
        });
        await wipe(identity, { shouldErase: true });
    };

    const settle = async () => {
        const state = current.get();
        if (state.status !== 'deleting') return;
        const { status, token, ...identity } = state;
        try {
            if (token === null) throw new ApiError('accountGone');
            await request({ ...accountCalls.probe, token });
            if (current.get() === state)
                await current.learn({ ...state, status: 'signedIn', token });
        } catch (error) {
            if (current.get() !== state) return;
            if (hasProblem(error, 'unauthorized'))
                return current.learn({ ...identity, status: 'refused' });
            if (!hasProblem(error, 'accountGone')) throw error;
            // With no link, the erasure was done already, and these climbs came after it.
            await wipe(identity, { shouldErase: logbook.lastAccount() !== null });
        }
    };

    return { remove: () => inOrder(remove), settleDeletion: () => inOrder(settle) };
};
