import { historyOf, MINUTE, SECOND, sessionOf } from '../../helpers/sessions';
import { createPhone } from '../../helpers/phone';
import { createMemoryStore } from '../../helpers/memoryStore';
import { accountOf, offline, online, restart, shown, useServer, waiting, yes } from './support';

const { server, newClimber, secondPhoneOf, serverMeters } = useServer();

const statusOf = (phone) => accountOf(phone).status;
const answering = (choice) => jest.fn(async () => choice);

const syncedClimber = async (sessions = [sessionOf(1)]) => {
    const phone = await newClimber(sessions);
    await phone.sync.run();
    return phone;
};

const refuseToken = async (phone) => {
    phone.network.decide = () => new Response('', { status: 401 });
    await phone.sync.run();
    phone.network.decide = online;
};

describe('a refused token', () => {
    test('leaves the key, the climb and the queue alone', async () => {
        const phone = await newClimber([sessionOf(1)]);
        const { key } = accountOf(phone);
        phone.network.decide = () => new Response('', { status: 401 });
        await phone.start();
        await phone.sync.whenDone();
        const next = await restart(phone);
        expect(accountOf(next)).toMatchObject({ status: 'refused', key });
        expect([next.shows(), waiting(next)]).toEqual([[25, 'climbing', '25:00'], 1]);
    });

    test('has its key shown before a new account takes its place', async () => {
        const phone = await syncedClimber();
        await refuseToken(phone);
        const [stored, ask] = [phone.system.keychain, answering('cancel')];
        expect(await phone.account.create(ask)).toBe(false);
        expect(ask.mock.calls).toEqual([[{ topic: 'dropKey', key: accountOf(phone).key }]]);
        expect(phone.system.keychain).toBe(stored);

        // Its own key asks nothing.
        expect(await phone.account.signIn(accountOf(phone).key, ask)).toBe(true);
        await phone.sync.whenDone();
    });
});

describe('another account', () => {
    const signInTo = async (phone, key, choice) => {
        const ask = answering(choice);
        await phone.account.signOut();
        await phone.account.signIn(key, ask);
        await phone.sync.whenDone();
        return ask.mock.calls.flat();
    };

    test("gets this device's climbs only with consent, and the two can stay apart", async () => {
        const friend = await syncedClimber([sessionOf(2, { creditedMinutes: 7 })]);
        const phone = await syncedClimber();
        await phone.settings.adopt({ climbMinutes: 40 });
        const [mine, theirs] = [accountOf(phone).key, accountOf(friend).key];
        const heights = async () => [phone.altitude(), await serverMeters(friend)];

        expect(await signInTo(phone, theirs, 'cancel')).toEqual([
            { topic: 'switch', canKeepApart: true },
        ]);
        expect([statusOf(phone), await heights()]).toEqual(['signedOut', [25, 7]]);
        await signInTo(phone, theirs, 'keepApart');
        expect(await heights()).toEqual([7, 7]);
        await signInTo(phone, mine, 'keepApart');
        expect([await heights(), await serverMeters(phone)]).toEqual([[25, 7], 25]);
        expect(phone.settings.view.getState().climbMinutes).toBe(40);
        await signInTo(phone, theirs, 'proceed');
        expect(await heights()).toEqual([32, 32]);
    });

    test.each([
        ['a climb is waiting', (phone) => phone.logbook.merge([sessionOf(3)])],
        ['a climb is running', (phone) => phone.start()],
        [
            'the earlier account is gone',
            async (phone) => {
                await (await secondPhoneOf(phone)).account.remove();
                phone.network.decide = online;
                await phone.sync.run();
            },
        ],
    ])('cannot take climbs off the device when %s', async (_when, prepare) => {
        const friend = await syncedClimber([]);
        const phone = await syncedClimber();
        phone.network.decide = offline;
        await prepare(phone);
        await phone.sync.whenDone();
        phone.network.decide = online;
        const altitude = phone.altitude();
        expect(await signInTo(phone, accountOf(friend).key, 'keepApart')).toEqual([
            { topic: 'switch', canKeepApart: false },
        ]);
        expect([statusOf(phone), phone.altitude()]).toEqual(['signedOut', altitude]);
    });
});

describe('replacing the key', () => {
    test('ends the old one, and signs the other devices out', async () => {
        const phone = await syncedClimber();
        const other = await secondPhoneOf(phone);
        await phone.account.replaceKey();
        await Promise.all([phone.sync.run(), other.sync.run()]);
        expect([statusOf(phone), statusOf(other)]).toEqual(['signedIn', 'refused']);
        await expect(other.account.signIn(accountOf(other).key, yes)).rejects.toThrow(
            'unauthorized',
        );

        const ask = answering('cancel');
        expect(await other.account.signIn(accountOf(await restart(phone)).key, ask)).toBe(true);
        await other.sync.whenDone();
    });

    test('with its answer lost casts doubt on the stored key, until it is done again', async () => {
        let phone = await syncedClimber();
        phone.network.decide = () => 'replyLost';
        await expect(phone.account.replaceKey()).rejects.toThrow('unreachable');
        phone = await restart(phone);
        expect(accountOf(phone).keyState).toBe('inDoubt');
        await phone.account.replaceKey();
        expect(accountOf(phone).keyState).toBe('new');
        expect((await secondPhoneOf(phone)).altitude()).toBe(25);
    });
});

describe('a deletion', () => {
    const failToDelete = async (outcome) => {
        const phone = await syncedClimber(historyOf(3));
        phone.network.decide = () => outcome;
        await expect(phone.account.remove()).rejects.toThrow('unreachable');
        expect([statusOf(phone), shown(phone).state, phone.altitude()]).toEqual([
            'deleting',
            'off',
            75,
        ]);
        phone.network.decide = online;
        return phone;
    };
    const expectWiped = async (phone) => {
        expect([phone.altitude(), await phone.sessions(), phone.system.keychain]).toEqual([
            0,
            [],
            null,
        ]);
        expect([...phone.store.values.values()].join()).not.toContain('sika-deer');
    };

    test('whose answer was lost is finished by a restart', async () => {
        const phone = await restart(await failToDelete('replyLost'));
        await phone.sync.whenDone();
        await expectWiped(phone);
    });

    test('that never arrived is let go by a restart', async () => {
        const phone = await restart(await failToDelete('requestLost'));
        await phone.sync.whenDone();
        expect([statusOf(phone), shown(phone).state, phone.altitude()]).toEqual([
            'signedIn',
            'synced',
            75,
        ]);
    });

    test.each(['requestLost', 'replyLost'])(
        'with its %s is finished by a retry',
        async (outcome) => {
            const phone = await failToDelete(outcome);
            const { key } = accountOf(phone);
            await phone.account.remove();
            await expectWiped(phone);
            await expect(phone.account.signIn(key, yes)).rejects.toThrow('accountGone');
        },
    );

    test('works with a refused token, and shows on another device, which keeps its climbs', async () => {
        const phone = await syncedClimber(historyOf(3));
        const other = await secondPhoneOf(phone);
        await refuseToken(phone);
        await phone.account.remove();
        await expectWiped(phone);
        await other.sync.run();
        const next = await restart(other);
        expect([statusOf(next), next.altitude()]).toEqual(['gone', 75]);
    });
});

describe.each([
    ['refuses', () => Promise.reject(new Error('User interaction is not allowed'))],
    ['hangs', () => new Promise<never>(() => undefined)],
])('a secure store that %s', (_how, fault) => {
    /** Lets the secure store's time run out, once the call has got that far. */
    const outlast = async (phone, call: Promise<unknown>, reached: Promise<unknown>) => {
        const outcome = call.catch((error) => error);
        await reached;
        await phone.wait(6 * SECOND);
        return outcome;
    };
    /** Gives the moment when it is first called. */
    const breakCall = (phone, name: 'read' | 'write', soundCalls = 0) =>
        new Promise<void>((reached) => {
            const sound = phone.secrets[name];
            const spy = jest.spyOn(phone.secrets, name).mockImplementation((...args) => {
                if (spy.mock.calls.length <= soundCalls) return sound(...args);
                reached();
                return fault();
            });
        });

    test('to read holds up no climb, keeps the key, and is read again on return', async () => {
        const { system, store } = await syncedClimber();
        const stored = system.keychain;
        const phone = createPhone(createMemoryStore(new Map(store.values)), {
            system,
            serverUrl: server.url,
        });
        const reading = breakCall(phone, 'read');
        const launch = phone.app.start();
        await reading;
        await phone.start();
        await outlast(phone, launch, reading);
        expect([statusOf(phone), phone.shows()]).toEqual(['unreadable', [25, 'climbing', '24:54']]);

        const ask = answering('cancel');
        expect(await outlast(phone, phone.account.create(ask), reading)).toBe(false);
        expect([ask.mock.calls, system.keychain]).toEqual([
            [[{ topic: 'dropKey', key: null }]],
            stored,
        ]);

        jest.mocked(phone.secrets.read).mockRestore();
        await phone.leave();
        await phone.comeBack();
        await phone.sync.whenDone();
        expect([statusOf(phone), shown(phone).state]).toEqual(['signedIn', 'synced']);
    });

    test.each(['signOut', 'remove', 'replaceKey'])(
        'to write stops %s before it begins',
        async (call) => {
            const phone = await syncedClimber();
            const before = accountOf(phone);
            phone.network.calls = [];
            const writing = breakCall(phone, 'write');
            expect(await outlast(phone, phone.account[call](), writing)).toBeInstanceOf(Error);
            expect([accountOf(phone), phone.network.calls, phone.altitude()]).toEqual([
                before,
                [],
                25,
            ]);
        },
    );

    test('to store a replaced key still shows that key', async () => {
        const phone = await syncedClimber();
        const writing = breakCall(phone, 'write', 1);
        await outlast(phone, phone.account.replaceKey(), writing);
        expect((await secondPhoneOf(phone)).altitude()).toBe(25);
        expect(JSON.parse(phone.system.keychain).isKeyInDoubt).toBe(true);
    });

    test('to forget a deleted account costs no climb made since', async () => {
        let phone = await syncedClimber();
        const writing = breakCall(phone, 'write', 1);
        expect(await outlast(phone, phone.account.remove(), writing)).toBeInstanceOf(Error);
        await phone.start();
        phone.sleep(7 * MINUTE);
        await phone.stop();
        await phone.wait(20 * SECOND);
        jest.mocked(phone.secrets.write).mockRestore();
        phone = await phone.reopen();
        await phone.sync.whenDone();
        expect([statusOf(phone), phone.altitude()]).toEqual(['signedOut', 7]);
    });
});

test('credentials that make no sense are not taken for none', async () => {
    const phone = await syncedClimber();
    phone.system.keychain = phone.system.keychain.slice(0, -9);
    expect(statusOf(await restart(phone))).toBe('unreadable');
});
