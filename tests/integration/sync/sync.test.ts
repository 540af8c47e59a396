import { seededRandom } from '@src/core/seededRandom';

import { startApiServer } from '../../helpers/apiServer';
import { openPhone } from '../../helpers/phone';
import { historyOf, HOUR, MINUTE, sessionOf, T0 } from '../../helpers/sessions';

let server: Awaited<ReturnType<typeof startApiServer>>;

beforeAll(async () => {
    server = await startApiServer();
}, 120_000);
beforeEach(() => jest.useFakeTimers({ now: T0 }));
afterAll(async () => {
    jest.useRealTimers();
    await server.stop();
});

const yes = async () => true;
const isUpload = ({ path }) => path === '/sessions/sync';

const offline = () => 'requestLost' as const;
const online = () => 'delivered' as const;
const keyOf = (phone) => phone.account.view.getState().key;
const waiting = (phone) => phone.view().queuedCount;

const serverMeters = async (phone): Promise<number> => {
    const headers = { authorization: `Bearer ${JSON.parse(phone.system.keychain).token}` };
    const response = await fetch(`${server.url}/rankings?scope=cumulative`, { headers });
    return (await response.json()).own.meters;
};

/** Signed in, with nothing uploaded yet and no sync under way. */
const newClimber = async (sessions = []) => {
    const decide = ({ path }) => (path === '/auth/sign-in' ? online() : offline());
    const phone = await openPhone(undefined, { serverUrl: server.url, decide });
    await phone.logbook.merge(sessions);
    await phone.account.create(yes);
    await phone.sync();
    Object.assign(phone.network, { decide: online, calls: [] });
    return phone;
};

const secondPhoneOf = async (first) => {
    const phone = await openPhone(undefined, { serverUrl: server.url });
    await phone.account.signIn(keyOf(first).toLowerCase(), yes);
    await phone.sync();
    return phone;
};

/** The old process stops writing and sending first, as a killed one does. */
const restart = async (phone, changes?) => {
    phone.store.faults.killAtWrite = -1;
    await phone.sync();
    return phone.reopen(changes);
};

test('a climb reaches the server with nobody asking for a sync', async () => {
    const phone = await newClimber();
    const uploaded = new Promise((resolve) => {
        phone.network.decide = ({ body }) => {
            if (body?.sessions?.[0]?.creditedMinutes === 25) resolve(body.climbingSecondsLeft);
            return 'delivered';
        };
    });
    await phone.start();
    phone.sleep(25 * MINUTE);
    await phone.tick();
    expect(await uploaded).toBe(0);
    await phone.sync();
});

test('a launch reads no history while signed in, in mid-climb too', async () => {
    let phone = await newClimber(historyOf(300));
    await phone.start();
    await phone.sync();
    phone.sleep(5 * MINUTE);
    phone = await restart(phone);
    await phone.sync();
    expect(await serverMeters(phone)).toBe(7505);
    expect(phone.store.log.reads.filter((key) => /index|page/.test(key))).toEqual([]);
});

test("a subject and a stretch's offset reach the other device", async () => {
    const { stretches, startedAt } = sessionOf(1);
    const session = sessionOf(1, {
        subject: { name: '<b>数学</b> 📐', setAt: startedAt },
        stretches: [{ ...stretches[0], utcOffsetMinutes: -480 }],
    });
    const first = await newClimber([session]);
    await first.sync();
    expect(await (await secondPhoneOf(first)).sessions()).toEqual([session]);
});

test.each(['a', 'b', 'c'])(
    'two devices with lost requests, lost replies and kills end at the true sum (seed %s)',
    async (seed) => {
        const random = seededRandom(seed);
        const below = (limit: number) => Math.floor(random() * limit);
        const first = await newClimber(historyOf(210));
        const phones = [first, await secondPhoneOf(first)];
        const deletedIds = new Set<string>();
        let trueMeters = 210 * 25;

        const shakySync = async (which: number) => {
            const { network, store, sync } = phones[which];
            network.decide = () => (['requestLost', 'replyLost'] as const)[below(6)] ?? 'delivered';
            const isKilled = random() < 0.4;
            if (isKilled) store.faults.killAtWrite = store.log.writes.length + below(6);
            await sync();
            if (isKilled) phones[which] = await restart(phones[which]);
        };

        for (let round = 0; round < 15; round++) {
            const which = below(2);
            await phones[which].start();
            const minutes = [below(20), below(20)];
            for (const span of minutes) {
                phones[which].sleep(span * MINUTE);
                await phones[which].tick();
                await shakySync(which);
                await shakySync(1 - which);
            }
            await phones[which].stop();
            trueMeters += Math.min(25, minutes[0] + minutes[1]);

            const doomed = (await phones[1 - which].sessions()).at(-1 - below(3));
            if (doomed && random() < 0.3) {
                await phones[1 - which].logbook.merge([{ ...doomed, deleted: true }]);
                deletedIds.add(doomed.id);
            }
            await shakySync(which);
        }

        const [one, other] = [await restart(phones[0]), await restart(phones[1])];
        for (const phone of [one, other, one]) await phone.sync();
        expect([one.altitude(), other.altitude(), await serverMeters(one)]).toEqual(
            Array(3).fill(trueMeters),
        );
        const sessions = await one.sessions();
        expect(await other.sessions()).toEqual(sessions);
        expect(new Set(sessions.filter(({ deleted }) => deleted).map(({ id }) => id))).toEqual(
            deletedIds,
        );
        expect([waiting(one), waiting(other)]).toEqual([0, 0]);
    },
    180_000,
);

describe('the queue', () => {
    test('uploads a first sign-in in batches, and resumes where it was cut off', async () => {
        let phone = await newClimber(historyOf(450));
        phone.network.decide = () =>
            phone.network.calls.filter(isUpload).length > 1 ? 'requestLost' : 'delivered';
        await phone.sync();
        expect(waiting(phone)).toBe(250);

        phone = await restart(phone);
        await phone.sync();
        const batchSizes = phone.network.calls
            .filter(isUpload)
            .map(({ body }) => body.sessions.length);
        expect(batchSizes.filter(Boolean)).toEqual([200, 50]);
        expect([await serverMeters(phone), waiting(phone)]).toEqual([450 * 25, 0]);
    });

    test('keeps a revision made while the last one was on its way', async () => {
        const phone = await newClimber([sessionOf(1)]);
        phone.network.decide = async () => {
            phone.network.decide = () => 'requestLost';
            await phone.logbook.merge([sessionOf(1, { deleted: true })]);
            return 'delivered' as const;
        };
        await phone.sync();
        expect([await serverMeters(phone), waiting(phone)]).toEqual([25, 1]);
    });

    const profile = {
        id: '',
        displayName: '',
        cumulativeMeters: 0,
        weekMeters: 0,
        dayMeters: 0,
        weekKey: '',
        dayKey: '',
    };

    test.each(['<html>Log in to the Wi-Fi</html>', '{}', JSON.stringify({ profile, results: [] })])(
        'drops nothing for a 200 that is no answer, and reports it once (%#)',
        async (body) => {
            const phone = await newClimber([sessionOf(1)]);
            phone.network.decide = () => new Response(body);
            await phone.sync();
            await phone.sync();
            expect(waiting(phone)).toBe(1);
            expect(phone.report).toHaveBeenCalledTimes(1);
        },
    );

    test('drops and logs a refused session, which stays in history', async () => {
        const phone = await newClimber([sessionOf(1)]);
        const results = [{ id: sessionOf(1).id, error: { code: 'too_long', message: '' } }];
        phone.network.decide = (call) =>
            isUpload(call) ? Response.json({ profile, results }, { status: 422 }) : 'delivered';
        await phone.sync();
        expect([waiting(phone), phone.altitude()]).toEqual([0, 25]);
        expect(phone.report.mock.calls[0][0].message).toContain('too_long');
    });

    test('is retried ever more slowly while offline, without a report', async () => {
        const phone = await newClimber([sessionOf(1)]);
        await phone.sync();
        const times: number[] = [];
        phone.network.decide = () => {
            times.push(Date.now());
            return 'requestLost';
        };
        await phone.sync();
        await phone.wait(HOUR);
        const gaps = times.slice(1).map((time, position) => time - times[position]);
        expect(gaps[0]).toBeLessThanOrEqual(2000);
        expect(Math.min(...gaps.slice(8))).toBeGreaterThanOrEqual(2.5 * MINUTE - 1);
        expect(Math.max(...gaps)).toBeLessThanOrEqual(5 * MINUTE);
        expect(new Set(gaps.slice(8)).size).toBeGreaterThan(1);
        expect(phone.report).not.toHaveBeenCalled();
    });
});

test('sync brings back the sessions of a damaged page, and counts them once', async () => {
    let phone = await newClimber(historyOf(20));
    await phone.sync();
    const key = [...phone.store.values.keys()].find((name) => name.includes('page'));
    phone.store.values.set(key, 'rubbish');
    phone = await restart(phone);
    expect(await phone.sessions()).toEqual([]);
    await phone.sync();
    expect([phone.altitude(), (await phone.sessions()).length]).toEqual([500, 20]);
});

describe('the account', () => {
    test('a 401 signs out and leaves the climb and the queue alone', async () => {
        const phone = await newClimber([sessionOf(1)]);
        phone.network.decide = () => new Response('', { status: 401 });
        await phone.start();
        await phone.sync();
        expect(JSON.parse(phone.system.keychain)).toMatchObject({
            token: null,
            key: expect.any(String),
        });
        expect([phone.shows(), waiting(phone)]).toEqual([[25, 'climbing', '25:00'], 1]);
    });

    test("another account gets this device's climbs only with consent", async () => {
        const other = await newClimber([sessionOf(2, { creditedMinutes: 7 })]);
        await other.sync();
        const phone = await newClimber([sessionOf(1)]);
        await phone.sync();
        await phone.account.signOut();

        expect(await phone.account.signIn(keyOf(other), async () => false)).toBe(false);
        await phone.sync();
        expect([phone.altitude(), await serverMeters(other)]).toEqual([25, 7]);

        await phone.account.signIn(keyOf(other), yes);
        await phone.sync();
        expect([phone.altitude(), await serverMeters(other)]).toEqual([32, 32]);
    });

    test('after a deletion that never arrived, a later 401 still signs out', async () => {
        const phone = await newClimber();
        phone.network.decide = () => 'requestLost';
        await expect(phone.account.remove()).rejects.toThrow('unreachable');
        phone.network.decide = () => 'delivered';
        await phone.sync();
        phone.network.decide = () => new Response('', { status: 401 });
        await phone.sync();
        expect(JSON.parse(phone.system.keychain).token).toBeNull();
    });

    test.each(['requestLost', 'replyLost'] as const)(
        'a deletion with its %s wipes nothing, and a retry finishes it',
        async (outcome) => {
            let phone = await newClimber(historyOf(3));
            await phone.sync();
            const key = keyOf(phone);
            phone.network.decide = () => outcome;
            await expect(phone.account.remove()).rejects.toThrow('unreachable');

            phone = await restart(phone);
            await phone.sync();
            expect(phone.altitude()).toBe(75);
            await phone.account.remove();

            phone = await restart(phone);
            expect([phone.altitude(), await phone.sessions(), phone.system.keychain]).toEqual([
                0,
                [],
                null,
            ]);
            expect([...phone.store.values.values()].join()).not.toContain('sika-deer');
            await expect(phone.account.signIn(key, yes)).rejects.toThrow('unauthorized');
        },
    );
});
