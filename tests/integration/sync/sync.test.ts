import { historyOf, HOUR, MINUTE, sessionOf } from '../../helpers/sessions';
import { isUpload, offline, online, restart, shown, useServer, waiting } from './support';

const { server, newClimber, secondPhoneOf, serverMeters } = useServer();

const EMPTY_ANSWER = {
    profile: {
        id: '',
        displayName: '',
        cumulativeMeters: 0,
        weekMeters: 0,
        dayMeters: 0,
        weekKey: '',
        dayKey: '',
    },
    results: [],
    totals: { count: 0, meters: 0, digest: 0 },
    climbingElsewhereSeconds: 0,
    changes: { sessions: [], cursor: 'start', hasMore: false },
};

const sentBy = (phone) => phone.network.calls.flatMap(({ body }) => body?.sessions ?? []);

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
    await phone.sync.run();
});

test('a launch reads no history while signed in, in mid-climb too', async () => {
    let phone = await newClimber(historyOf(300));
    await phone.start();
    await phone.sync.run();
    phone.sleep(5 * MINUTE);
    phone = await restart(phone);
    await phone.sync.run();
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
    await first.sync.run();
    expect(await (await secondPhoneOf(first)).sessions()).toEqual([session]);
});

test.each([
    [
        'watched',
        3,
        async (phone) => {
            for (let minute = 0; minute < 31; minute++) {
                await phone.wait(MINUTE);
                await phone.sync.whenDone();
            }
        },
    ],
    [
        'locked until the rest, and again until after it',
        3,
        async (phone) => {
            for (const minutes of [26, 10]) {
                await phone.leave();
                phone.sleep(minutes * MINUTE);
                await phone.comeBack();
                await phone.sync.whenDone();
            }
        },
    ],
])('a climb with its rest, %s, takes %i requests and has no echo', async (_how, count, pass) => {
    const phone = await newClimber(historyOf(3));
    await phone.sync.run();
    const downloaded = [];
    phone.network.calls = [];
    phone.network.onAnswer = (answer) => (downloaded.push(...answer.changes.sessions), answer);
    await phone.start();
    await phone.sync.whenDone();
    await pass(phone);
    expect(phone.network.calls).toHaveLength(count);
    expect([downloaded, shown(phone).state, await serverMeters(phone)]).toEqual([
        [],
        'synced',
        100,
    ]);
});

describe('the state', () => {
    test('counts a climb in its rest as waiting until the server has it, over a restart too', async () => {
        let phone = await newClimber();
        await phone.start();
        await phone.sync.run();
        phone.network.decide = offline;
        phone.sleep(26 * MINUTE);
        await phone.tick();
        await phone.sync.whenDone();
        expect(shown(phone)).toMatchObject({
            state: 'uploading',
            waitingCount: 1,
            problem: 'unreachable',
        });

        phone.network.decide = online;
        await phone.sync.run();
        expect(shown(phone)).toMatchObject({ state: 'synced', heardAt: Date.now() });
        phone = await restart(phone, { decide: offline });
        await phone.sync.whenDone();
        expect(shown(phone)).toMatchObject({ state: 'failed', waitingCount: 0 });
    });

    test('stays synced through a pause and a resume, with nothing sent again', async () => {
        const phone = await newClimber(historyOf(3));
        await phone.start();
        await phone.sync.run();
        phone.network.calls = [];
        phone.sleep(10 * MINUTE);
        for (const step of [phone.pause, phone.start]) {
            await step();
            await phone.sync.whenDone();
            expect(shown(phone).state).toBe('synced');
        }
        expect(sentBy(phone).map(({ state }) => state)).toEqual(['paused', 'climbing']);
    });

    test('says how far a cut download came, over a restart too', async () => {
        const first = await newClimber(historyOf(520));
        await first.sync.run();
        const decide = ({ body }) => (body.after ? offline() : online());
        const second = await restart(await secondPhoneOf(first, { decide }), { decide });
        await second.sync.whenDone();
        expect(shown(second)).toMatchObject({
            state: 'downloading',
            deviceCount: 500,
            accountCount: 520,
            accountHasMore: 'yes',
        });

        second.network.decide = online;
        await second.sync.run();
        expect(shown(second)).toMatchObject({ state: 'synced', accountHasMore: 'no' });
    });

    test("tells of another device's climb, and an idle device leaves its glow alone", async () => {
        const first = await newClimber();
        await first.start();
        await first.sync.whenDone();
        const second = await secondPhoneOf(first);
        await second.sync.run();
        expect(shown(second).elsewhereUntil).toBeGreaterThan(Date.now() + 20 * MINUTE);

        await first.pause();
        await first.sync.whenDone();
        await second.sync.runIfQuietFor(MINUTE);
        expect(shown(second).elsewhereUntil).not.toBeNull();
        second.sleep(MINUTE);
        await second.sync.runIfQuietFor(MINUTE);
        expect(shown(second).elsewhereUntil).toBeNull();
    });
});

describe('a mismatch', () => {
    test('with a server restored from an older copy is mended', async () => {
        const phone = await newClimber([sessionOf(1)]);
        await phone.sync.run();
        await server.copyDatabase();
        await phone.logbook.merge([sessionOf(2), sessionOf(3)]);
        await phone.sync.run();
        await server.restoreDatabase();
        expect(await serverMeters(phone)).toBe(25);
        await phone.sync.run();
        expect([await serverMeters(phone), shown(phone).state]).toEqual([75, 'synced']);
    });

    test('from a session of a later version lets the others in, and ends with an update', async () => {
        const first = await newClimber([sessionOf(1), sessionOf(2), sessionOf(3)]);
        await first.sync.run();
        let second = await secondPhoneOf(first, {
            onAnswer: (answer) => {
                const later = answer.changes?.sessions.find(({ id }) => id === sessionOf(2).id);
                if (later) later.state = 'gliding';
                return answer;
            },
        });
        expect(second.altitude()).toBe(50);
        expect(shown(second)).toMatchObject({ state: 'newerSession', accountHasMore: 'yes' });

        second = await restart(second);
        await second.sync.whenDone();
        expect([second.network.calls.length, shown(second).state]).toEqual([1, 'newerSession']);

        // What the updated app finds: a mismatch that an earlier format met.
        for (const [key, text] of second.store.values)
            second.store.values.set(key, text.replace(/"format":\d+/, '"format":1'));
        second = await restart(second);
        await second.sync.whenDone();
        expect([second.altitude(), shown(second).state]).toEqual([75, 'synced']);
    });

    test('that nothing mends is said, and tried again only when asked or a day later', async () => {
        const phone = await newClimber([sessionOf(1)]);
        phone.network.onAnswer = (answer) => ({
            ...answer,
            totals: { ...answer.totals, digest: 7 },
        });
        const requestsOf = async (step) => {
            phone.network.calls = [];
            await step();
            expect(shown(phone).state).toBe('differs');
            return phone.network.calls.length;
        };
        expect(await requestsOf(phone.sync.run)).toBe(3);
        expect(await requestsOf(phone.sync.run)).toBe(1);
        expect(await requestsOf(phone.sync.retry)).toBe(3);
        phone.sleep(24 * HOUR);
        expect(await requestsOf(phone.sync.run)).toBe(3);
    });

    test.each([
        ['quota_exceeded', 'overQuota'],
        ['invalid_session', 'refusedSession'],
    ])('from a refusal (%s) is logged and said, and sends nothing twice', async (code, state) => {
        const phone = await newClimber([sessionOf(1)]);
        phone.network.decide = ({ body }) => {
            const results = body.sessions.map(({ id }) => ({ id, error: { code, message: '' } }));
            return Response.json({ ...EMPTY_ANSWER, results }, { status: 422 });
        };
        await phone.sync.run();
        await phone.logbook.merge([sessionOf(2)]);
        await phone.sync.run();
        expect(shown(phone)).toMatchObject({ state, waitingCount: 0, deviceHasMore: true });
        expect([phone.altitude(), sentBy(phone).length]).toEqual([50, 2]);
        expect(phone.report.mock.calls[0][0].message).toContain(code);
    });
});

describe('the queue', () => {
    test('uploads a first sign-in in batches, and resumes where it was cut off', async () => {
        let phone = await newClimber(historyOf(450));
        phone.network.decide = () =>
            phone.network.calls.filter(isUpload).length > 1 ? 'requestLost' : 'delivered';
        await phone.sync.run();
        expect(waiting(phone)).toBe(250);

        phone = await restart(phone);
        await phone.sync.run();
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
        await phone.sync.run();
        expect([await serverMeters(phone), waiting(phone)]).toEqual([25, 1]);
    });

    test.each(['<html>Log in to the Wi-Fi</html>', '{}', JSON.stringify(EMPTY_ANSWER)])(
        'drops nothing for a 200 that is no answer, and reports it once (%#)',
        async (body) => {
            const phone = await newClimber([sessionOf(1)]);
            phone.network.decide = () => new Response(body);
            await phone.sync.run();
            await phone.sync.run();
            expect(waiting(phone)).toBe(1);
            expect(phone.report).toHaveBeenCalledTimes(1);
        },
    );

    test('is retried ever more slowly while offline, without a report', async () => {
        const phone = await newClimber([sessionOf(1)]);
        await phone.sync.run();
        const times: number[] = [];
        phone.network.decide = () => {
            times.push(Date.now());
            return 'requestLost';
        };
        await phone.sync.run();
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
    await phone.sync.run();
    const key = [...phone.store.values.keys()].find((name) => name.includes('page'));
    phone.store.values.set(key, 'rubbish');
    phone = await restart(phone);
    await phone.sync.whenDone();
    expect(await phone.sessions()).toEqual([]);
    await phone.sync.whenDone();
    expect([phone.altitude(), (await phone.sessions()).length]).toEqual([500, 20]);
});
