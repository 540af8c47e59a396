export interface Identity {
    displayName: string;
    key: string;
    /** `new`: its owner has yet to say that it is saved. `inDoubt`: a replacement got no answer. */
    keyState: 'saved' | 'new' | 'inDoubt';
}

export type AccountState =
    | { status: 'loading' }
    | { status: 'signedOut' }
    /** The secure store did not answer, or not sensibly. It may still hold a key. */
    | { status: 'unreadable' }
    | (Identity & { status: 'signedIn'; token: string })
    /** The server refused the token. The key is still here, to sign in again. */
    | (Identity & { status: 'refused' })
    /** Asked for and not finished. The token is null once only the device is left to wipe. */
    | (Identity & { status: 'deleting'; token: string | null })
    /** Deleted from another device. */
    | (Identity & { status: 'gone' });

export const tokenOf = (state: AccountState): string | null =>
    'token' in state ? state.token : null;

export const identityOf = (state: AccountState): Identity | null =>
    'key' in state
        ? { displayName: state.displayName, key: state.key, keyState: state.keyState }
        : null;

export const canSignIn = ({ status }: AccountState): boolean =>
    status !== 'loading' && status !== 'signedIn' && status !== 'deleting';
