import fc from 'fast-check';

import { sessionSchema } from '@src/core/sessions/session';
import { altitudeOf, phaseOf, secondsLeft, unfiledSessionsOf } from '@src/core/timer/readout';
import { timerStateSchema, TRAILHEAD } from '@src/core/timer/timerState';
import { transition } from '@src/core/timer/transition';

import { HOUR, idOf, MINUTE, SECOND, T0 } from '../../helpers/sessions';

const SEEDED = { seed: 3776, numRuns: 300 };

const wait = fc.oneof(
    fc.integer({ min: 0, max: 12 * MINUTE }),
    fc.constantFrom(MINUTE, MINUTE - 1, 5 * MINUTE, 25 * MINUTE, 31 * MINUTE),
);
const action = fc.constantFrom('start', 'start', 'pause', 'stop', 'leave', 'return', 'kill');
const stepsWith = (gap) =>
    fc.array(
        fc.record({
            gap,
            action,
            climbMinutes: fc.constantFrom(25, 40, 50),
            restMinutes: fc.constantFrom(3, 5, 10),
        }),
        { maxLength: 25, size: 'max' },
    );
const steadySteps = stepsWith(wait);
const jumpySteps = stepsWith(fc.oneof(wait, wait, fc.integer({ min: -30 * HOUR, max: 30 * HOUR })));

/** Plays steps as the app does: a kill goes back to what the last `save` effect stored. */
const play = (steps, { tickEvery = Infinity, watch = (..._step) => void _step } = {}) => {
    let [timer, saved, now] = [TRAILHEAD, JSON.stringify(TRAILHEAD), T0];
    const send = (command) => {
        const step = transition(timer, command, now);
        watch(timer, step, command, now);
        timer = step.timer;
        if (step.effects.some(({ type }) => type === 'save')) saved = JSON.stringify(timer);
    };
    steps.forEach(({ gap, action, ...lengths }, position) => {
        const until = now + gap;
        while (now + tickEvery < until) {
            now += tickEvery;
            send({ type: 'tick' });
        }
        now = until;
        if (action === 'kill') {
            timer = timerStateSchema.parse(JSON.parse(saved));
            send({ type: 'launch' });
            send({ type: 'return' });
        } else {
            send({
                type: action,
                climb: { id: idOf(position), utcOffsetMinutes: 540, ...lengths },
            });
        }
    });
    return timer;
};

test('altitude never falls, whatever the clock does', () => {
    fc.assert(
        fc.property(jumpySteps, (steps) => {
            let highest = 0;
            play(steps, {
                watch: (_before, { timer }) => {
                    expect(altitudeOf(timer)).toBeGreaterThanOrEqual(highest);
                    highest = altitudeOf(timer);
                },
            });
        }),
        SEEDED,
    );
});

test('rest, pause and idle earn nothing, and no climb starts by itself', () => {
    fc.assert(
        fc.property(jumpySteps, (steps) => {
            play(steps, {
                watch: (before, { timer }, command) => {
                    if (phaseOf(before) === 'climbing') return;
                    expect(altitudeOf(timer)).toBe(altitudeOf(before));
                    if (command.type !== 'start') expect(phaseOf(timer)).not.toBe('climbing');
                },
            });
        }),
        SEEDED,
    );
});

test('a session never earns more than its length, and its times stay in order', () => {
    fc.assert(
        fc.property(jumpySteps, (steps) => {
            for (const session of unfiledSessionsOf(play(steps))) {
                const climbedMs = session.stretches.reduce(
                    (sum, { from, to }) => sum + to - from,
                    0,
                );
                expect(session.creditedMinutes).toBeLessThanOrEqual(session.plannedMinutes);
                expect(session.creditedMinutes).toBe(Math.floor(climbedMs / MINUTE));
                expect(sessionSchema.parse(session)).toEqual(session);
            }
        }),
        SEEDED,
    );
});

test('a clock set back leaves the height and the time left as they were', () => {
    fc.assert(
        fc.property(jumpySteps, fc.integer({ min: 1, max: 900 * HOUR }), (steps, setBack) => {
            const before = play(steps);
            const { timer } = transition(
                before,
                { type: 'tick' },
                (before.run?.seenAt ?? T0) - setBack,
            );
            expect([altitudeOf(timer), phaseOf(timer), secondsLeft(timer)]).toEqual([
                altitudeOf(before),
                phaseOf(before),
                secondsLeft(before),
            ]);
        }),
        SEEDED,
    );
});

test('without clock jumps, waking once equals ticking every second', () => {
    // Only a kill's share of background minutes depends on when the last save was.
    const outcome = (timer) =>
        JSON.stringify([timer.run, timer.finished, timer.news.underWay], (key, value) =>
            key === 'backgroundMinutesCredited' ? undefined : value,
        );
    fc.assert(
        fc.property(steadySteps, (steps) => {
            expect(outcome(play(steps, { tickEvery: SECOND }))).toBe(outcome(play(steps)));
        }),
        { ...SEEDED, numRuns: 60 },
    );
});

test('a thousand pauses lose no second', () => {
    const lengths = { climbMinutes: 25, restMinutes: 5 };
    const pauses = Array.from({ length: 1000 }, () => [
        { gap: 7 * SECOND, action: 'start', ...lengths },
        { gap: 1200, action: 'pause' },
    ]);
    const timer = play([...pauses.flat(), { gap: HOUR, action: 'kill' }]);
    expect([altitudeOf(timer), secondsLeft(timer)]).toEqual([20, 300]);
});
