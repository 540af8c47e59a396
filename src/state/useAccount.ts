import { create } from 'zustand';

import { account } from '@src/data/account/deviceAccount';
import { concealFromReports } from '@src/platform/crashReports';

interface AccountView {
    status: 'loading' | 'signedOut' | 'signedIn';
    displayName: string | null;
    key: string | null;
    /** Ended sessions that the server does not have yet. */
    waitingCount: number;
    /** Signed out by the server. The key is still here to sign in again. */
    hasExpired: boolean;
}

export const useAccount = create<AccountView>(() => ({
    status: 'loading',
    displayName: null,
    key: null,
    waitingCount: 0,
    hasExpired: false,
}));

account.credentials.subscribe((credentials) => {
    const { displayName = null, key = null, token } = credentials ?? {};
    concealFromReports(...[displayName, key, token].flatMap((secret) => secret ?? []));
    useAccount.setState({
        status: token ? 'signedIn' : 'signedOut',
        displayName,
        key,
        hasExpired: token === null,
    });
});
