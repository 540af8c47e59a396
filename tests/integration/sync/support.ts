import { wireSessionSchema } from '@src/core/sessions/wire';

import { startApiServer } from '../../helpers/apiServer';
import { openPhone } from '../../helpers/phone';
import { T0 } from '../../helpers/sessions';

export const yes = async () => 'proceed' as const;
export const offline = () => 'requestLost' as const;
export const online = () => 'delivered' as const;
export const isUpload = ({ path }) => path === '/sessions/sync';

export const accountOf = (phone) => phone.account.view.getState();
export const shown = (phone) => phone.sync.view.getState();
export const waiting = (phone) => shown(phone).waitingCount;

/** The old process stops writing and sending first, as a killed one does. */
export const restart = async (phone, changes?) => {
    phone.store.faults.killAtWrite = -1;
    await phone.sync.whenDone();
    return phone.reopen(changes);
};

/** Starts the real server for a file's tests, and gives phones that talk to it. */
export const useServer = () => {
    const server = {} as Awaited<ReturnType<typeof startApiServer>>;
    beforeAll(async () => void Object.assign(server, await startApiServer()), 120_000);
    beforeEach(() => jest.useFakeTimers({ now: T0 }));
    afterAll(async () => {
        jest.useRealTimers();
        await server.stop();
    });

    const get = async (phone, path: string) => {
        const headers = { authorization: `Bearer ${accountOf(phone).token}` };
        return (await fetch(server.url + path, { headers })).json();
    };

    return {
        server,
        serverMeters: async (phone): Promise<number> =>
            (await get(phone, '/rankings?scope=cumulative')).own.meters,
        /** The first page of them. */
        serverSessions: async (phone) =>
            (await get(phone, '/sessions')).sessions.map((sent) => wireSessionSchema.parse(sent)),

        /** Signed in, with nothing uploaded yet and no sync under way. */
        newClimber: async (sessions = [], options = {}) => {
            const decide = ({ path }) => (path === '/auth/sign-in' ? online() : offline());
            const phone = await openPhone(undefined, { serverUrl: server.url, decide, ...options });
            await phone.logbook.merge(sessions);
            await phone.account.create(yes);
            await phone.sync.whenDone();
            Object.assign(phone.network, { decide: online, calls: [] });
            return phone;
        },
        secondPhoneOf: async (first, network = {}) => {
            const phone = await openPhone(undefined, { serverUrl: server.url });
            Object.assign(phone.network, network);
            await phone.account.signIn(accountOf(first).key.toLowerCase(), yes);
            await phone.sync.whenDone();
            return phone;
        },
    };
};
