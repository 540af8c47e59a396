import { openPhone } from '../../helpers/phone';
import { HOUR, MINUTE, SECOND, T0 } from '../../helpers/sessions';

let phone: Awaited<ReturnType<typeof openPhone>>;

beforeEach(async () => {
    jest.useFakeTimers({ now: T0 });
    phone = await openPhone();
    await phone.start();
});

const lockFor = async (ms: number) => {
    await phone.leave();
    phone.sleep(ms);
    await phone.comeBack();
};

const minutesToAlerts = () =>
    Object.fromEntries(
        Object.entries(phone.system.pendingAlerts()).map(([kind, at]) => [
            kind,
            (at - Date.now()) / MINUTE,
        ]),
    );

describe('a 25-minute climb with a 5-minute rest', () => {
    test('ends by itself into a rest where the altitude holds', async () => {
        await phone.wait(25 * MINUTE - 1);
        expect(phone.shows()).toEqual([24, 'climbing', '0:01']);
        await phone.wait(1);
        expect(phone.shows()).toEqual([25, 'resting', '5:00']);
        await phone.wait(5 * MINUTE);
        expect(phone.shows()).toEqual([25, 'idle', '0:00']);
        expect(phone.view().arrival).toMatchObject({ meters: 25, toM: 25 });
    });

    test('locked at 2:00 and unlocked at 12:00 is at 12 m with 13:00 left', async () => {
        await phone.wait(2 * MINUTE);
        await lockFor(10 * MINUTE);
        expect(phone.shows()).toEqual([12, 'climbing', '13:00']);
        expect(phone.view()).toMatchObject({ underWay: { meters: 12 }, arrival: null });
        expect(await phone.sessions()).toMatchObject([{ backgroundMinutesCredited: 10 }]);
    });

    test('back at 27:00 is at 25 m, resting, with 3:00 left and no cue replayed', async () => {
        await lockFor(27 * MINUTE);
        expect(phone.shows()).toEqual([25, 'resting', '3:00']);
        expect(phone.view().arrival).toMatchObject({
            meters: 25,
            endedAt: T0 + 25 * MINUTE,
        });
        expect(phone.haptics.tick).toHaveBeenCalledTimes(1);
    });

    test.each(['locked', 'killed'])(
        'back after 9 hours %s is idle with one session',
        async (how) => {
            if (how === 'locked') await lockFor(9 * HOUR);
            else {
                phone.sleep(9 * HOUR);
                phone = await phone.reopen();
            }
            expect(phone.shows()).toEqual([25, 'idle', '0:00']);
            expect(await phone.sessions()).toMatchObject([
                { state: 'done', endedAt: T0 + 25 * MINUTE, backgroundMinutesCredited: 25 },
            ]);
            expect((await phone.reopen()).view().arrival).toMatchObject({ meters: 25 });
        },
    );

    test('a tick and a return together at 25:00 credit 25 m once', async () => {
        await phone.leave();
        phone.sleep(25 * MINUTE);
        await Promise.all([phone.tick(), phone.comeBack()]);
        expect(phone.shows()).toEqual([25, 'resting', '5:00']);
        expect((await phone.reopen()).altitude()).toBe(25);
    });

    test('seconds carry across a pause and a kill, and are dropped at Stop', async () => {
        await phone.wait(40 * SECOND);
        await phone.pause();
        phone = await phone.reopen();
        await phone.start();
        await phone.wait(79 * SECOND);
        await phone.stop();
        expect(await phone.sessions()).toMatchObject([{ state: 'stopped', creditedMinutes: 1 }]);
    });

    test('stopped within its first minute leaves no record', async () => {
        await phone.wait(59 * SECOND);
        await phone.stop();
        expect(await phone.sessions()).toEqual([]);
    });

    test('Next climb during the rest finishes the session and starts another', async () => {
        await phone.wait(26 * MINUTE);
        await phone.start();
        await phone.wait(MINUTE);
        expect(phone.shows()).toEqual([26, 'climbing', '24:00']);
        expect((await phone.sessions()).map(({ state }) => state)).toEqual(['done', 'climbing']);
    });
});

describe('alerts', () => {
    test('paused at 10:00 for 30 minutes: none meanwhile, new ones 15 and 20 minutes after Resume', async () => {
        await phone.wait(10 * MINUTE);
        await phone.pause();
        expect(minutesToAlerts()).toEqual({});
        await phone.wait(30 * MINUTE);
        expect(phone.shows()).toEqual([10, 'paused', '15:00']);
        await phone.start();
        expect(minutesToAlerts()).toEqual({ 'climb-end': 15, 'rest-end': 20 });
    });

    test('a scheduling call that finishes after Stop leaves nothing pending', async () => {
        await phone.pause();
        const { schedule } = phone.system.notifier;
        phone.system.notifier.schedule = async (at, text) => {
            await new Promise((resolve) => setTimeout(resolve, 3 * SECOND));
            return schedule(at, text);
        };
        await phone.start();
        await phone.stop();
        await phone.wait(10 * SECOND);
        expect(minutesToAlerts()).toEqual({});
    });

    test('a launch schedules them again', async () => {
        phone.sleep(26 * MINUTE);
        phone = await phone.reopen();
        expect(minutesToAlerts()).toEqual({ 'rest-end': 4 });
    });

    test('"Start next climb" works once, even if a later launch delivers it again', async () => {
        const press = async () => {
            phone.system.notifier.onStartNextClimb.mock.lastCall[0]('a');
            await phone.wait(0);
        };
        phone.sleep(HOUR);
        phone = await phone.reopen();
        await press();
        expect(phone.shows()).toEqual([25, 'climbing', '25:00']);
        phone.sleep(HOUR);
        phone = await phone.reopen();
        await press();
        expect(phone.shows()).toEqual([50, 'idle', '0:00']);
    });
});

describe('the clock changed at 10:00', () => {
    const changeClock = {
        'in front': async (ms: number) => {
            phone.sleep(ms);
            await phone.tick();
        },
        away: lockFor,
        dead: async (ms: number) => {
            phone.sleep(ms);
            phone = await phone.reopen();
        },
    };

    beforeEach(() => phone.wait(10 * MINUTE));

    test.each(Object.keys(changeClock))(
        'back an hour, app %s: 10 m, 15:00 left, alerts moved',
        async (where) => {
            await changeClock[where](-HOUR);
            expect(phone.shows()).toEqual([10, 'climbing', '15:00']);
            expect(minutesToAlerts()).toEqual({ 'climb-end': 15, 'rest-end': 20 });
            await phone.wait(15 * MINUTE);
            expect(phone.shows()).toEqual([25, 'resting', '5:00']);
        },
    );

    test.each(Object.keys(changeClock))(
        'forward a year, app %s: only the rest of this climb',
        async (where) => {
            await changeClock[where](365 * 24 * HOUR);
            expect(phone.shows()).toEqual([25, 'idle', '0:00']);
        },
    );
});

test("today's figures empty when the date changes, and return if the clock does", async () => {
    await phone.wait(31 * MINUTE);
    phone.sleep(-Date.now() + Date.parse('2027-01-06T12:00:00'));
    await phone.tick();
    expect(phone.view().todayMeters).toBe(25);

    await phone.wait(12 * HOUR);
    expect(phone.view().todayMeters).toBe(0);

    await phone.wait(48 * HOUR);
    await phone.start();
    await phone.wait(31 * MINUTE);
    jest.setSystemTime(Date.parse('2027-01-06T12:00:00'));
    expect((await phone.reopen()).view().todayMeters).toBe(25);
});

test("today's figures empty within a minute of waking from a sleep that stopped the timers", async () => {
    await phone.wait(31 * MINUTE);
    phone.sleep(24 * HOUR);
    await phone.wait(MINUTE);
    expect(phone.view().todayMeters).toBe(0);
});

test('paused in Tokyo and resumed two days later in Los Angeles, the minutes are that day’s there', async () => {
    const offset = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-540);
    await phone.stop();
    await phone.start();
    await phone.wait(5 * MINUTE);
    await phone.pause();
    offset.mockReturnValue(480);
    phone.sleep(48 * HOUR);
    await phone.start();
    await phone.wait(10 * MINUTE);
    expect(phone.view().todayMeters).toBe(10);
    await phone.stop();
    expect((await phone.reopen()).view().todayMeters).toBe(10);
    offset.mockRestore();
});
