import type { StoreApi } from 'zustand/vanilla';

import { accountCalls } from '@src/data/account/accountCalls';
import { type AccountState, tokenOf } from '@src/data/account/accountState';
import { ApiError, type ApiRequest, problemOf } from '@src/data/api/apiRequest';

import { createCurrentAccount, type CurrentAccountParts } from './currentAccount';
import { createDeletion, type Deletion, type DeletionParts } from './deletion';
import { createWaysIn, type WaysIn } from './signIn';

export interface Account extends WaysIn, Deletion {
    view: StoreApi<AccountState>;
    /** Reads the secure store. A failure shows as the status. */
    load: () => Promise<void>;
    /** A call to the API as this climber. A 401 changes the status and keeps all local data. */
    request: ApiRequest;
    confirmKeySaved: () => void;
    /** The old key stops working, and every other device is signed out. */
    replaceKey: () => Promise<void>;
    signOut: () => Promise<void>;
}

export const createAccount = (parts: CurrentAccountParts & DeletionParts): Account => {
    const { logbook } = parts;
    const current = createCurrentAccount(parts);

    const signedIn = () => {
        const state = current.get();
        if (state.status !== 'signedIn') throw new ApiError('unauthorized');
        return state;
    };

    const request: ApiRequest = async (call) => {
        const used = signedIn().token;
        try {
            return await parts.request({ ...call, token: used });
        } catch (error) {
            const [state, problem] = [current.get(), problemOf(error)];
            if (state.status === 'signedIn' && state.token === used) {
                const { token, ...rest } = state;
                if (problem === 'unauthorized') await current.learn({ ...rest, status: 'refused' });
                if (problem === 'accountGone') await current.learn({ ...rest, status: 'gone' });
            }
            throw error;
        }
    };

    return {
        ...createWaysIn({ ...parts, current }),
        ...createDeletion(current, parts),
        view: current.view,
        load: current.load,
        request,
        confirmKeySaved: () => {
            const state = current.get();
            if ('key' in state && state.keyState === 'new')
                current.show({ ...state, keyState: 'saved' });
        },
        replaceKey: async () => {
            // If the answer is lost, the stored key is dead and nothing else would say so.
            await current.keep({ ...signedIn(), keyState: 'inDoubt' });
            const { key } = await request(accountCalls.replaceKey);
            await current.learn({ ...signedIn(), key, keyState: 'new' });
        },
        signOut: async () => {
            const state = current.get();
            if (state.status === 'gone') {
                await logbook.open();
                await logbook.forgetHeard();
            }
            await current.keep({ status: 'signedOut' });
            const token = tokenOf(state);
            if (token !== null) current.endToken(token);
        },
    };
};
