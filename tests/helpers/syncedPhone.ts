import { createAccountKeeper } from '@src/data/account/account';
import { createApiRequest } from '@src/data/api/apiRequest';
import { createSync } from '@src/data/sync/sync';

import { createMemoryStore } from './memoryStore';
import { openPhone } from './phone';

type Outcome = 'delivered' | 'requestLost' | 'replyLost' | Response;

/** A phone with an account and sync, on a network whose every call a test decides. */
export const openSyncedPhone = async (
    serverUrl: string,
    store = createMemoryStore(),
    keychain = { text: null as string | null },
) => {
    const phone = await openPhone(store);
    const network = {
        calls: [] as { method: string; path: string; body?: any }[],
        decide: (() => 'delivered') as (call) => Outcome | Promise<Outcome>,
    };
    const request = createApiRequest(serverUrl, async (url, init) => {
        const call = {
            method: init.method,
            path: new URL(String(url)).pathname,
            body: init.body && JSON.parse(String(init.body)),
        };
        network.calls.push(call);
        const outcome = store.isDead() ? 'requestLost' : await network.decide(call);
        if (typeof outcome !== 'string') return outcome;
        if (outcome === 'requestLost') throw new TypeError('Network request failed');
        const response = await fetch(url, init);
        if (outcome === 'delivered') return response;
        await response.text();
        throw new TypeError('Network request failed');
    });
    const secrets = {
        read: async () => keychain.text,
        write: async (text) => void (keychain.text = text),
    };
    const { logbook } = phone;
    const account = createAccountKeeper({ request, secrets, logbook });
    await account.load();
    const report = jest.fn();
    const sync = createSync({ account, logbook, report, canSync: () => true, onSynced: jest.fn() });

    return {
        ...phone,
        network,
        account,
        keychain,
        report,
        sync,
        key: () => account.credentials.getState().key,
        waiting: () =>
            logbook.read(({ index }) => index.pages.reduce((sum, page) => sum + page.queued, 0)),
        serverMeters: async (): Promise<number> => {
            const headers = { authorization: `Bearer ${account.credentials.getState().token}` };
            const response = await fetch(`${serverUrl}/rankings?scope=cumulative`, { headers });
            return (await response.json()).own.meters;
        },
        reopen: () => openSyncedPhone(serverUrl, createMemoryStore(store.values), keychain),
    };
};
