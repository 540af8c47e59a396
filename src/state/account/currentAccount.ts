import { createStore } from 'zustand/vanilla';

import { accountCalls } from '@src/data/account/accountCalls';
import { type AccountState, identityOf, tokenOf } from '@src/data/account/accountState';
import { createCredentialStore } from '@src/data/account/credentials';

import type { AppParts } from '../appParts';

export type CurrentAccountParts = Pick<AppParts, 'secrets' | 'request' | 'conceal' | 'report'>;

/** Holds the account's state, in memory and in the secure store. */
export const createCurrentAccount = ({
    secrets,
    request,
    conceal,
    report,
}: CurrentAccountParts) => {
    const credentials = createCredentialStore(secrets);
    const view = createStore<AccountState>(() => ({ status: 'loading' }));

    const show = (state: AccountState): void => {
        const identity = identityOf(state);
        const values = [identity?.displayName, identity?.key, tokenOf(state)];
        conceal(...values.flatMap((secret) => secret ?? []));
        view.setState(state, true);
    };

    return {
        view,
        get: view.getState,
        show,
        load: async () => show(await credentials.read()),
        /** For the user's own step, which does not happen unless it is stored. */
        keep: async (state: AccountState) => {
            await credentials.write(state);
            show(state);
        },
        /** For what the server has done, which is true whether or not it can be stored. */
        learn: async (state: AccountState) => {
            show(state);
            await credentials.write(state).catch((error: unknown) => report(error, 'account'));
        },
        /** Offline the token is only forgotten, and then nobody holds it. */
        endToken: (token: string): void =>
            void request({ ...accountCalls.signOut, token }).catch(() => undefined),
    };
};

export type CurrentAccount = ReturnType<typeof createCurrentAccount>;
