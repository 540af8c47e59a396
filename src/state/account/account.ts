import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountClient, ConfirmSwitch } from '@src/data/account/accountClient';
import type { Logbook } from '@src/storage/logbook.types';

export interface AccountView {
    status: 'loading' | 'signedOut' | 'signedIn';
    displayName: string | null;
    key: string | null;
    /** Signed out by the server. The key is still here to sign in again. */
    hasExpired: boolean;
    /** The account was just created, and its owner has yet to say that the key is saved. */
    isKeyNew: boolean;
}

/** `create` and `signIn` give false if the climber cancels. */
export interface Account {
    view: StoreApi<AccountView>;
    create: (confirmSwitch: ConfirmSwitch) => Promise<boolean>;
    signIn: (typedKey: string, confirmSwitch: ConfirmSwitch) => Promise<boolean>;
    confirmKeySaved: () => void;
    signOut: () => Promise<void>;
    /** Deletes the account on the server, then wipes the device. The purchase is the store's and stays. */
    remove: () => Promise<void>;
    /** A call to the API as this climber. */
    request: AccountClient['request'];
}

interface AccountParts {
    client: AccountClient;
    logbook: Pick<Logbook, 'open'>;
    /** Forgets what the device holds outside the logbook. */
    wipeTheRest: () => Promise<void>;
    conceal: (...secrets: string[]) => void;
}

export const createAccount = ({ client, logbook, wipeTheRest, conceal }: AccountParts): Account => {
    const view = createStore<AccountView>(() => ({
        status: 'loading',
        displayName: null,
        key: null,
        hasExpired: false,
        isKeyNew: false,
    }));

    client.credentials.subscribe((credentials) => {
        const { displayName = null, key = null, token } = credentials ?? {};
        conceal(...[displayName, key, token].flatMap((secret) => secret ?? []));
        view.setState((shown) => ({
            status: token ? 'signedIn' : 'signedOut',
            displayName,
            key,
            hasExpired: token === null,
            isKeyNew: shown.isKeyNew && key === shown.key,
        }));
    });

    // The tab that signs in is the one that should sync, so each way in opens the logbook here.
    return {
        view,
        request: client.request,
        create: async (confirmSwitch) => {
            await logbook.open();
            const isCreated = await client.create(confirmSwitch);
            if (isCreated) view.setState({ isKeyNew: true });
            return isCreated;
        },
        signIn: async (typedKey, confirmSwitch) => {
            await logbook.open();
            return client.signIn(typedKey, confirmSwitch);
        },
        confirmKeySaved: () => view.setState({ isKeyNew: false }),
        signOut: client.signOut,
        remove: async () => {
            await client.remove();
            await wipeTheRest();
        },
    };
};
