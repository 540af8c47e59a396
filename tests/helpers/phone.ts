import { formatCountdown } from '@src/core/format';
import { altitudeOf, phaseOf, secondsLeft } from '@src/core/timer/readout';
import { createAlertMatcher } from '@src/state/alertMatcher';
import { createClimbEngine } from '@src/state/climbEngine';
import { readAllSessions } from '@src/storage/history/historyView';
import { createLogbook } from '@src/storage/logbook';

import { createMemoryStore } from './memoryStore';
import { idOf } from './sessions';

const onlyTab = {
    isMine: () => true,
    take: () => undefined,
    onOtherTabWrite: () => undefined,
    onOtherTabClose: () => undefined,
};

let climbsStarted = 0;

/** The app's engine on a memory store and Jest's fake clock. Opening one kills those before it. */
export const openPhone = async (store = createMemoryStore()) => {
    jest.useFakeTimers({ now: Date.now() });
    const pendingAlerts = new Map<string, number>();
    const notifier = {
        schedule: async (at, { kind }) => {
            pendingAlerts.set(kind, at);
            return kind;
        },
        cancel: async (kind) => void pendingAlerts.delete(kind),
    };
    const clock = () => Date.now();
    const logbook = createLogbook({ store, clock, turn: onlyTab });
    const cuePhaseChange = jest.fn();
    const announce = jest.fn();
    const engine = createClimbEngine({
        logbook,
        clock,
        turn: onlyTab,
        isInFront: () => true,
        cuePhaseChange,
        announce,
        matchAlerts: createAlertMatcher(notifier, ({ kind }) => ({ kind, title: '', body: '' })),
    });
    const wait = (ms: number) => jest.advanceTimersByTimeAsync(ms);
    const send = async (command) => {
        await engine.send(command);
        await wait(0);
    };
    await engine.open();
    await wait(0);

    const view = () => engine.view.getState();
    const newClimb = () => ({
        id: idOf(9_000_000 + ++climbsStarted),
        climbMinutes: 25,
        restMinutes: 5,
        utcOffsetMinutes: 540,
    });
    return {
        store,
        logbook,
        engine,
        notifier,
        pendingAlerts,
        cuePhaseChange,
        announce,
        view,
        wait,
        send,
        newClimb,
        start: () => send({ type: 'start', climb: newClimb() }),
        /** Locked: the clock moves and no timer fires. */
        sleep: (ms: number) => jest.setSystemTime(Date.now() + ms),
        altitude: () => altitudeOf(view().timer),
        shows: () => [
            altitudeOf(view().timer),
            phaseOf(view().timer),
            formatCountdown(secondsLeft(view().timer)),
        ],
        sessions: () => logbook.read(readAllSessions),
        reopen: () => openPhone(createMemoryStore(store.values)),
    };
};
