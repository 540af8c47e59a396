import fc from 'fast-check';

import { phaseOf } from '@src/core/timer/readout';
import { stageAt } from '@src/core/timer/status';
import { formatTime } from '@src/i18n/dates';

import { openPhone } from '../../helpers/phone';
import { historyOf, HOUR, MINUTE, SECOND, sessionOf, T0 } from '../../helpers/sessions';
import { createSystem } from '../../helpers/system';

beforeEach(() => jest.useFakeTimers({ now: T0 }));

const ACTIONS = ['start', 'start', 'pause', 'stop', 'leave', 'comeBack', 'kill', 'import'];
const stepsArbitrary = fc.array(
    fc.record({
        action: fc.constantFrom(...ACTIONS),
        gap: fc.oneof(
            fc.integer({ min: 0, max: 12 * MINUTE }),
            fc.constantFrom(25 * MINUTE, 5 * MINUTE, 25 * MINUTE - 1),
            fc.integer({ min: -3 * HOUR, max: 3 * HOUR }),
        ),
    }),
    { minLength: 1, maxLength: 10, size: 'max' },
);

/** Worked out from the run itself, without the code under test. */
const expectedOf = (phone) => {
    const { timer } = phone.view();
    const { run } = timer;
    const phase = phaseOf(timer);
    if (phase === 'idle') return { alerts: {}, stage: undefined };
    const endsAt = run.phaseEndsAt;
    const toGo = phase === 'climbing' ? 25 - run.session.creditedMinutes : 0;
    const alerts = {
        climbing: { 'climb-end': endsAt, 'rest-end': endsAt + 5 * MINUTE },
        resting: { 'rest-end': endsAt },
        paused: {},
    }[phase];
    return { alerts, stage: { phase, endsAt, altitudeM: phone.altitude() + toGo } };
};

const shownOf = ({ system }) => {
    // What has rung or run out stays so, even if the clock is then set back.
    const stage = stageAt(system.stages, Date.now());
    if (!stage) system.stages = [];
    for (const [id, { at }] of system.alerts) if (at <= Date.now()) system.alerts.delete(id);
    return {
        alerts: system.pendingAlerts(),
        stage: stage && { phase: stage.phase, endsAt: stage.endsAt, altitudeM: stage.altitudeM },
    };
};

/** Gives the number of platform calls made. */
const play = async (steps, fails, pick = (all) => all) => {
    jest.setSystemTime(T0);
    const system = Object.assign(createSystem(), { fails });
    let phone = await openPhone(undefined, { system });
    for (const [position, { action, gap }] of [{ action: 'start', gap: 0 }, ...steps].entries()) {
        phone.sleep(gap);
        if (action === 'kill') phone = await phone.reopen();
        else if (action === 'import') await phone.logbook.merge([sessionOf(position)]);
        else await phone[action]();
        await phone.tick();
        expect(pick(shownOf(phone))).toEqual(pick(expectedOf(phone)));
    }
    return system.calls.length;
};

describe('over random commands, kills and clock jumps', () => {
    const holds = (numRuns: number, check) =>
        fc.assert(fc.asyncProperty(stepsArbitrary, check), { seed: 2250, numRuns });

    test('the lock screen and the pending alerts match the timer', () =>
        holds(200, async (steps) => void (await play(steps, () => false))));

    test('they still match with each platform call failing in turn', () =>
        holds(15, async (steps) => {
            const callCount = await play(steps, () => false);
            for (let failing = 0; failing < callCount; failing++) {
                await play(steps, (_name, position) => position === failing);
            }
        }));

    test.each([
        ['register', (all) => all],
        ['show', ({ alerts }) => alerts],
        ['schedule', ({ stage }) => stage],
        ['cancel', ({ stage }) => stage],
    ])('with %s always failing, the rest goes on', (broken, pick) =>
        holds(30, async (steps) => void (await play(steps, (name) => name === broken, pick))),
    );
});

test('a call that keeps failing is reported once, and shown until one works', async () => {
    const phone = await openPhone();
    phone.system.fails = (name) => name === 'schedule';
    await phone.start();
    await phone.pause();
    await phone.start();
    expect(phone.report.mock.calls).toEqual([[new Error('schedule failed'), 'alerts']]);
    expect(phone.signals.view.getState().hasFailed).toBe(true);

    phone.system.fails = () => false;
    await phone.leave();
    await phone.comeBack();
    expect(phone.signals.view.getState().hasFailed).toBe(false);
});

test('a lock screen that hangs holds up no alert', async () => {
    const phone = await openPhone();
    phone.system.lockScreen.show = () => new Promise(() => undefined);
    await phone.start();
    await phone.pause();
    expect(phone.system.pendingAlerts()).toEqual({});
});

test('the lock screen names the goal as a goal, and as reached only from the deadline', async () => {
    const phone = await openPhone();
    await phone.logbook.merge(historyOf(60));
    await phone.start();
    const wordsAt = (time: number) => {
        const { headline, detail } = stageAt(phone.system.stages, time);
        return `${headline}. ${detail}`;
    };
    const top = T0 + 25 * MINUTE;
    expect(wordsAt(top - 1)).toBe(`Climbing to 1,525 m. Until ${formatTime(top)}`);
    expect(wordsAt(top)).toBe(`Reached 1,525 m. Rest until ${formatTime(top + 5 * MINUTE)}`);

    await phone.wait(3 * MINUTE + 20 * SECOND);
    await phone.pause();
    expect(wordsAt(top)).toBe('Paused at 1,503 m. 21:40 left');
});

test("the climb's alert tells in advance just what the climb then brings", async () => {
    const phone = await openPhone();
    await phone.logbook.merge([...historyOf(150), sessionOf(1, { creditedMinutes: 10 })]);
    await phone.start();
    const { title, body } = phone.system.alerts.get('climb-end');
    await phone.wait(25 * MINUTE);

    const { kinds } = require('@src/i18n/resources/en/kinds');
    const met = phone.view().timer.run.session.encounters.map(({ kindId }) => kinds[kindId].name);
    expect(met.length).toBeGreaterThan(0);
    expect([title, ...body.split('\n')]).toEqual([
        'Climb complete: +25 m',
        `You reached 3,785 m. Rest until ${formatTime(T0 + 30 * MINUTE)}.`,
        'Milestone: Mount Fuji',
        `Met on the way: ${[...new Set(met)].join(', ')}`,
    ]);
});

describe('each end gives one signal', () => {
    const signalsOf = (phone) => ({
        chimes: phone.audio.playChime.mock.calls.flat(),
        buzzes: phone.haptics.buzz.mock.calls.length,
        alerts: [...phone.system.alerts].filter(([, { at }]) => at <= Date.now()).map(([id]) => id),
    });

    test('in front, a chime with a buzz, and its alert is withdrawn', async () => {
        const phone = await openPhone();
        await phone.start();
        await phone.wait(25 * MINUTE);
        expect(signalsOf(phone)).toEqual({ chimes: ['climb-end'], buzzes: 1, alerts: [] });
        await phone.wait(5 * MINUTE);
        expect(signalsOf(phone)).toEqual({
            chimes: ['climb-end', 'rest-end'],
            buzzes: 2,
            alerts: [],
        });
    });

    test('away, the alert, and the return replays nothing', async () => {
        const phone = await openPhone();
        await phone.start();
        await phone.leave();
        await phone.wait(30 * MINUTE);
        expect(signalsOf(phone)).toEqual({
            chimes: [],
            buzzes: 0,
            alerts: ['climb-end', 'rest-end'],
        });
        await phone.comeBack();
        expect(signalsOf(phone)).toEqual({ chimes: [], buzzes: 0, alerts: [] });
    });

    test('in front with nothing heard or felt, the alert after all', async () => {
        const phone = await openPhone();
        phone.audio.playChime.mockResolvedValue(false);
        phone.haptics.buzz.mockReturnValue(false);
        await phone.start();
        await phone.wait(25 * MINUTE);
        expect(phone.system.alerts.get('climb-end')).toMatchObject({ isShownInFront: true });
    });

    test('Stop and End rest are no ends, and an end slept through is no longer news', async () => {
        const phone = await openPhone();
        await phone.start();
        await phone.stop();
        await phone.start();
        phone.sleep(28 * MINUTE);
        await phone.wait(SECOND);
        await phone.stop();
        expect(signalsOf(phone)).toEqual({ chimes: [], buzzes: 0, alerts: [] });
    });
});
