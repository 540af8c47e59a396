import { formatCountdown } from '@src/core/format';
import { altitudeOf, phaseOf, secondsLeft } from '@src/core/timer/readout';
import { createApiRequest } from '@src/data/api/apiRequest';
import { createApp } from '@src/state/createApp';

import { createMemoryStore } from './memoryStore';
import { idOf } from './sessions';
import { createSystem } from './system';

type Outcome = 'delivered' | 'requestLost' | 'replyLost' | Response;

/** A network whose every call a test decides. With no server, nothing is delivered. */
const createNetwork = (serverUrl: string, isDead: () => boolean, decide) => {
    const network = {
        calls: [] as { method: string; path: string; body?: any }[],
        /** May change each answer that arrives, or only look at it. */
        onAnswer: ((answer) => answer) as (answer: any, call) => any,
        decide: decide as (call) => Outcome | Promise<Outcome>,
        request: createApiRequest(serverUrl, async (url, init) => {
            const body = init.body && JSON.parse(String(init.body));
            const call = { method: init.method, path: new URL(String(url)).pathname, body };
            network.calls.push(call);
            const outcome = isDead() ? 'requestLost' : await network.decide(call);
            if (typeof outcome !== 'string') return outcome;
            if (outcome === 'requestLost') throw new TypeError('Network request failed');
            const response = await fetch(url, init);
            const text = await response.text();
            if (outcome === 'replyLost') throw new TypeError('Network request failed');
            if (text === '') return new Response(null, { status: response.status });
            return Response.json(await network.onAnswer(JSON.parse(text), call), {
                status: response.status,
            });
        }),
    };
    return network;
};

let climbsStarted = 0;

/** The whole app, built as Root builds it, on stand-ins. It has not been started. */
export const createPhone = (store = createMemoryStore(), options: any = {}) => {
    const { system = createSystem(), serverUrl = '', historyStore = store, ...more } = options;
    const { decide = () => 'delivered', ...overrides } = more;
    const network = createNetwork(serverUrl, store.isDead, decide);
    let presence = { isInFront: true, isActive: true };
    let onPresence = (_presence) => void _presence;
    const parts = {
        store,
        historyStore,
        secrets: {
            read: async () => system.keychain,
            write: async (text) => void (system.keychain = text),
        },
        tabs: { isWriter: () => true, becomeWriter() {}, watch() {}, askBeforeClosing: jest.fn() },
        appState: { read: () => presence, watch: (listener) => (onPresence = listener) },
        clock: () => Date.now(),
        giveWay: async () => undefined,
        randomId: () => idOf(9_000_000 + ++climbsStarted),
        request: network.request,
        onOnline() {},
        notifier: system.notifier,
        lockScreen: system.lockScreen,
        haptics: { tick: jest.fn(), buzz: jest.fn(() => true) },
        audio: {
            canPlayAway: false,
            playLoop: jest.fn(async () => () => undefined),
            prepareChimes: async () => undefined,
            playChime: jest.fn(async () => true),
        },
        billing: null,
        files: { pickText: jest.fn(), saveText: jest.fn() },
        report: jest.fn(),
        conceal() {},
        ...overrides,
    };
    const app = createApp(parts);

    const wait = (ms: number) => jest.advanceTimersByTimeAsync(ms);
    const settled =
        (action) =>
        async (...args) => {
            await action(...args);
            await wait(0);
        };
    const setPresence = (isInFront: boolean, isActive = isInFront) =>
        onPresence((presence = { isInFront, isActive }));
    const view = () => ({
        ...app.engine.view.getState(),
        ...app.logbook.view.getState(),
        ...app.news.view.getState(),
    });

    return {
        ...parts,
        ...app,
        app,
        system,
        network,
        view,
        wait,
        setPresence,
        launch: settled(app.start),
        start: settled(app.engine.start),
        pause: settled(app.engine.pause),
        stop: settled(app.engine.stop),
        tick: settled(app.engine.tick),
        leave: settled(() => setPresence(false)),
        comeBack: settled(() => setPresence(true)),
        /** Locked: the clock moves and no timer fires. */
        sleep: (ms: number) => jest.setSystemTime(Date.now() + ms),
        altitude: () => altitudeOf(view().timer),
        shows: () => [
            altitudeOf(view().timer),
            phaseOf(view().timer),
            formatCountdown(secondsLeft(view().timer)),
        ],
        sessions: app.logbook.allSessions,
        importText: (text: string, onProgress?) => {
            parts.files.pickText.mockResolvedValue({
                size: text.length,
                readText: async () => text,
            });
            return app.backup.importFile(onProgress);
        },
        exportText: async (): Promise<string> => {
            await app.backup.exportFile();
            return parts.files.saveText.mock.lastCall[1];
        },
        reopen: (changes = {}) =>
            openPhone(createMemoryStore(store.values), {
                ...overrides,
                system,
                serverUrl,
                ...(historyStore !== store && {
                    historyStore: createMemoryStore(historyStore.values),
                }),
                ...changes,
            }),
    };
};

/** A launch, on Jest's fake clock. It ends the timers of every phone opened before it. */
export const openPhone = async (store = createMemoryStore(), options = {}) => {
    jest.useFakeTimers({ now: Date.now() });
    const phone = createPhone(store, options);
    await phone.launch();
    return phone;
};
