import { formatCountdown } from '@src/core/format';
import { altitudeOf, phaseOf, secondsLeft } from '@src/core/timer/readout';
import { createSignals } from '@src/state/alerts/signals';
import { createClimbEngine } from '@src/state/climbEngine';
import { readAllSessions } from '@src/storage/history/historyView';
import { createLogbook } from '@src/storage/logbook';

import { createMemoryStore } from './memoryStore';
import { idOf } from './sessions';
import { createSystem } from './system';

const onlyTab = {
    isMine: () => true,
    take: () => undefined,
    onOtherTabWrite: () => undefined,
    onOtherTabClose: () => undefined,
};

let climbsStarted = 0;

/** The app's engine on a memory store and Jest's fake clock. Opening one kills those before it. */
export const openPhone = async (store = createMemoryStore(), { system = createSystem() } = {}) => {
    jest.useFakeTimers({ now: Date.now() });
    const clock = () => Date.now();
    const logbook = createLogbook({ store, clock, turn: onlyTab });
    const cuePhaseChange = jest.fn();
    const announce = jest.fn();
    const report = jest.fn();
    const playChime = jest.fn(async () => true);
    const haptics = { buzz: jest.fn(() => true) };
    const { notifier, lockScreen } = system;
    const signals = createSignals({
        notifier,
        lockScreen,
        haptics,
        playChime,
        clock,
        report,
        canAlert: () => true,
    });
    void signals.register();
    const engine = createClimbEngine({
        logbook,
        clock,
        turn: onlyTab,
        isInFront: () => true,
        cuePhaseChange,
        announce,
        matchSignals: signals.match,
        signalEnd: signals.signalEnd,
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
        system,
        signals,
        report,
        playChime,
        haptics,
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
        reopen: () => openPhone(createMemoryStore(store.values), { system }),
    };
};
