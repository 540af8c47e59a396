import { z } from 'zod';

import { createSerialQueue } from '@src/core/scheduling';
import type { SecretStore } from '@src/platform/stores/stores';
import { parseStored } from '@src/storage/keyValueStore';

import { type AccountState, type Identity, tokenOf } from './accountState';

const TIMEOUT_MS = 5000;

const credentialsSchema = z.object({
    displayName: z.string(),
    key: z.string(),
    token: z.string().nullable(),
    isDeleting: z.boolean(),
    isGone: z.boolean().default(false),
    isKeyInDoubt: z.boolean().default(false),
});

type Credentials = z.infer<typeof credentialsSchema>;

const stateOf = ({ displayName, key, token, ...flags }: Credentials): AccountState => {
    const keyState = flags.isKeyInDoubt ? 'inDoubt' : 'saved';
    const identity: Identity = { displayName, key, keyState };
    if (token === null) return { ...identity, status: flags.isGone ? 'gone' : 'refused' };
    return { ...identity, status: flags.isDeleting ? 'deleting' : 'signedIn', token };
};

const textOf = (state: AccountState): string | null =>
    'key' in state
        ? JSON.stringify({
              displayName: state.displayName,
              key: state.key,
              token: tokenOf(state),
              isDeleting: state.status === 'deleting',
              isGone: state.status === 'gone',
              isKeyInDoubt: state.keyState === 'inDoubt',
          } satisfies Credentials)
        : null;

const inTime = <Result>(call: Promise<Result>): Promise<Result> =>
    new Promise((resolve, reject) => {
        const timeout = setTimeout(() => reject(new Error('The secure store hangs')), TIMEOUT_MS);
        void call.then(resolve, reject).finally(() => clearTimeout(timeout));
    });

/** The account's state in the secure store. A call that hangs counts as one that failed. */
export const createCredentialStore = (secrets: SecretStore) => {
    const inOrder = createSerialQueue();
    return {
        read: async (): Promise<AccountState> => {
            const text = await inOrder(() => inTime(secrets.read())).catch(() => undefined);
            if (text === null) return { status: 'signedOut' };
            const credentials = parseStored(text, credentialsSchema);
            return credentials ? stateOf(credentials) : { status: 'unreadable' };
        },
        write: (state: AccountState) => inOrder(() => inTime(secrets.write(textOf(state)))),
    };
};
