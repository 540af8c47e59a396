import { seededRandom } from '@src/core/seededRandom';

import { startApiServer } from '../../helpers/apiServer';
import { historyOf, HOUR, MINUTE, sessionOf, T0 } from '../../helpers/sessions';
import { openSyncedPhone } from '../../helpers/syncedPhone';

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

const newClimber = async (sessions = []) => {
    const phone = await openSyncedPhone(server.url);
    await phone.logbook.merge(sessions);
    await phone.account.create(yes);
    return phone;
};

const secondPhoneOf = async (first) => {
    const phone = await openSyncedPhone(server.url);
    await phone.account.signIn(first.key().toLowerCase(), yes);
    await phone.sync();
    return phone;
};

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
            if (isKilled) phones[which] = await phones[which].reopen();
        };

        for (let round = 0; round < 15; round++) {
            const which = below(2);
            await phones[which].start();
            const minutes = [below(20), below(20)];
            for (const span of minutes) {
                phones[which].sleep(span * MINUTE);
                await phones[which].send({ type: 'tick' });
                await shakySync(which);
                await shakySync(1 - which);
            }
            await phones[which].send({ type: 'stop' });
            trueMeters += Math.min(25, minutes[0] + minutes[1]);

            const doomed = (await phones[1 - which].sessions()).at(-1 - below(3));
            if (doomed && random() < 0.3) {
                await phones[1 - which].logbook.merge([{ ...doomed, deleted: true }]);
                deletedIds.add(doomed.id);
            }
            await shakySync(which);
        }

        const [one, other] = [await phones[0].reopen(), await phones[1].reopen()];
        for (const phone of [one, other, one]) await phone.sync();
        expect([one.altitude(), other.altitude(), await one.serverMeters()]).toEqual(
            Array(3).fill(trueMeters),
        );
        const sessions = await one.sessions();
        expect(await other.sessions()).toEqual(sessions);
        expect(new Set(sessions.filter(({ deleted }) => deleted).map(({ id }) => id))).toEqual(
            deletedIds,
        );
        expect([await one.waiting(), await other.waiting()]).toEqual([0, 0]);
    },
    180_000,
);

describe('the queue', () => {
    test('uploads a first sign-in in batches, and resumes where it was cut off', async () => {
        let phone = await newClimber(historyOf(450));
        phone.network.decide = () =>
            phone.network.calls.filter(isUpload).length > 1 ? 'requestLost' : 'delivered';
        await phone.sync();
        expect(await phone.waiting()).toBe(250);

        phone = await phone.reopen();
        await phone.sync();
        expect(
            phone.network.calls.filter(isUpload).map(({ body }) => body.sessions.length),
        ).toEqual([200, 50]);
        expect([await phone.serverMeters(), await phone.waiting()]).toEqual([450 * 25, 0]);
    });

    test('keeps a revision made while the last one was on its way', async () => {
        const phone = await newClimber([sessionOf(1)]);
        phone.network.decide = async () => {
            phone.network.decide = () => 'requestLost';
            await phone.logbook.merge([sessionOf(1, { deleted: true })]);
            return 'delivered' as const;
        };
        await phone.sync();
        expect([await phone.serverMeters(), await phone.waiting()]).toEqual([25, 1]);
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
            expect(await phone.waiting()).toBe(1);
            expect(phone.report).toHaveBeenCalledTimes(1);
        },
    );

    test('drops and logs a refused session, which stays in history', async () => {
        const phone = await newClimber([sessionOf(1)]);
        const results = [{ id: sessionOf(1).id, error: { code: 'too_long', message: '' } }];
        phone.network.decide = (call) =>
            isUpload(call) ? Response.json({ profile, results }, { status: 422 }) : 'delivered';
        await phone.sync();
        expect([await phone.waiting(), phone.altitude()]).toEqual([0, 25]);
        expect(phone.report.mock.calls[0][0].message).toContain('too_long');
    });

    test('is retried ever more slowly while offline, without a report', async () => {
        const phone = await newClimber([sessionOf(1)]);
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
    phone = await phone.reopen();
    expect(await phone.sessions()).toEqual([]);
    await phone.sync();
    expect([phone.altitude(), (await phone.sessions()).length]).toEqual([500, 20]);
});

describe('the account', () => {
    test('a 401 signs out and leaves the climb and the queue alone', async () => {
        const phone = await newClimber([sessionOf(1)]);
        await phone.start();
        phone.network.decide = () => new Response('', { status: 401 });
        await phone.sync();
        expect(phone.account.credentials.getState()).toMatchObject({
            token: null,
            key: expect.any(String),
        });
        expect([phone.shows(), await phone.waiting()]).toEqual([[25, 'climbing', '25:00'], 1]);
    });

    test("another account gets this device's climbs only with consent", async () => {
        const other = await newClimber([sessionOf(2, { creditedMinutes: 7 })]);
        await other.sync();
        const phone = await newClimber([sessionOf(1)]);
        await phone.sync();
        await phone.account.signOut();

        expect(await phone.account.signIn(other.key(), async () => false)).toBe(false);
        await phone.sync();
        expect([phone.altitude(), await other.serverMeters()]).toEqual([25, 7]);

        await phone.account.signIn(other.key(), yes);
        await phone.sync();
        expect([phone.altitude(), await other.serverMeters()]).toEqual([32, 32]);
    });

    test('after a deletion that never arrived, a later 401 still signs out', async () => {
        const phone = await newClimber();
        phone.network.decide = () => 'requestLost';
        await expect(phone.account.remove()).rejects.toThrow('unreachable');
        phone.network.decide = () => 'delivered';
        await phone.sync();
        phone.network.decide = () => new Response('', { status: 401 });
        await phone.sync();
        expect(phone.account.credentials.getState().token).toBeNull();
    });

    test.each(['requestLost', 'replyLost'] as const)(
        'a deletion with its %s wipes nothing, and a retry finishes it',
        async (outcome) => {
            let phone = await newClimber(historyOf(3));
            await phone.sync();
            const key = phone.key();
            phone.network.decide = () => outcome;
            await expect(phone.account.remove()).rejects.toThrow('unreachable');

            phone = await phone.reopen();
            await phone.sync();
            expect(phone.altitude()).toBe(75);
            await phone.account.remove();

            phone = await phone.reopen();
            expect([phone.altitude(), await phone.sessions(), phone.keychain.text]).toEqual([
                0,
                [],
                null,
            ]);
            expect([...phone.store.values.values()].join()).not.toContain('sika-deer');
            await expect(phone.account.signIn(key, yes)).rejects.toThrow('unauthorized');
        },
    );
});
