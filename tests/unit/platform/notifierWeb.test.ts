import type { Notifier } from '@src/platform/alerts/notifier.types';

jest.mock('@src/platform/device/browser', () => require('@src/platform/device/browser.web'));

const MINUTE = 60_000;
const START = Date.UTC(2027, 0, 6, 9);
const climbEnd = {
    isShownInFront: false,
    id: 'climb-end',
    title: 'Climb done',
    body: 'Rest now',
} as const;
const restEnd = {
    isShownInFront: false,
    id: 'rest-end',
    title: 'Rest over',
    body: 'Climb on',
} as const;

let notifier: Notifier;
let shown: FakeNotification[];
let messages: (() => void)[];

class FakeNotification {
    static permission: string;
    static requestPermission = jest.fn();
    at = Date.now() - START;
    close = jest.fn();
    onclick?: () => void;
    constructor(
        public title: string,
        public options: object,
    ) {
        shown.push(this);
    }
}

class FakeMessageChannel {
    port1 = { onmessage: () => undefined, close: () => undefined };
    port2 = { postMessage: () => messages.push(this.port1.onmessage) };
}

const setGlobals = (globals: object) => Object.assign(globalThis, globals);
const setPage = (visibilityState: string) => setGlobals({ document: { visibilityState } });
const timeline = () => shown.map(({ title, at }) => [title, at]);
const launchIn = (browser: object) => {
    const value = { userAgent: 'Linux', ...browser };
    Object.defineProperty(globalThis, 'navigator', { value, configurable: true });
    jest.resetModules();
    ({ notifier } = require('@src/platform/alerts/notifier.web'));
};
const startClimb = async () => {
    await notifier.schedule(START + 25 * MINUTE, climbEnd);
    await notifier.schedule(START + 30 * MINUTE, restEnd);
};

beforeEach(() => {
    jest.useFakeTimers({ now: START });
    shown = [];
    messages = [];
    FakeNotification.permission = 'granted';
    setGlobals({ Notification: FakeNotification, MessageChannel: FakeMessageChannel });
    setPage('hidden');
    launchIn({});
});
afterEach(() => jest.useRealTimers());

describe('showing', () => {
    it('shows each alert at its millisecond, under one tag, from one timer', async () => {
        await notifier.schedule(START + 2345, climbEnd);
        await notifier.schedule(START + 5678, restEnd);
        expect(jest.getTimerCount()).toBe(1);
        jest.advanceTimersByTime(MINUTE);

        expect(timeline()).toEqual([
            ['Climb done', 2345],
            ['Rest over', 5678],
        ]);
        expect(shown.map(({ options }) => options)).toMatchObject([
            { body: 'Rest now', tag: 'study-timer-climbing', renotify: true },
            { body: 'Climb on', tag: 'study-timer-climbing', renotify: true },
        ]);
        expect(jest.getTimerCount()).toBe(0);
    });

    it('shows on a visible page only what is meant for the front', async () => {
        setPage('visible');
        await startClimb();
        await notifier.schedule(START + MINUTE, { ...restEnd, id: 'test', isShownInFront: true });
        jest.advanceTimersByTime(60 * MINUTE);

        expect(timeline()).toEqual([['Rest over', MINUTE]]);
    });

    it('needs permission when the alert is due, not when it is scheduled', async () => {
        FakeNotification.permission = 'default';
        await startClimb();
        jest.advanceTimersByTime(26 * MINUTE);
        FakeNotification.permission = 'granted';
        jest.advanceTimersByTime(10 * MINUTE);

        expect(timeline()).toEqual([['Rest over', 30 * MINUTE]]);
    });

    it('replaces a pending alert of the same kind, and shows it at once if its time has come', async () => {
        await startClimb();
        await notifier.schedule(START + 40 * MINUTE, restEnd);
        await notifier.schedule(START - 1, climbEnd);
        jest.advanceTimersByTime(60 * MINUTE);

        expect(timeline()).toEqual([
            ['Climb done', 0],
            ['Rest over', 40 * MINUTE],
        ]);
    });

    it('brings the page forward on a click', async () => {
        const focus = jest.fn();
        setGlobals({ window: { focus } });
        await startClimb();
        jest.advanceTimersByTime(25 * MINUTE);
        shown[0].onclick!();

        expect(focus).toHaveBeenCalled();
        expect(shown[0].close).toHaveBeenCalled();
    });

    it('re-arms its one timer from a message while hidden, to escape throttling', async () => {
        await notifier.schedule(START + 2500, restEnd);
        messages.length = 0;
        jest.advanceTimersByTime(1200);
        expect(messages).toHaveLength(1);
        messages[0]();
        expect(jest.getTimerCount()).toBe(1);
        jest.advanceTimersByTime(MINUTE);

        expect(timeline()).toEqual([['Rest over', 2500]]);
    });
});

describe('the wall clock', () => {
    it('is not early when the clock falls behind the timers', async () => {
        await notifier.schedule(START + 500, restEnd);
        jest.setSystemTime(START - 10 * MINUTE);
        jest.advanceTimersByTime(20 * MINUTE);

        expect(timeline()).toEqual([['Rest over', 500]]);
    });

    it('is on time after a sleep that stopped the timers', async () => {
        await startClimb();
        jest.setSystemTime(START + 20 * MINUTE);
        jest.advanceTimersByTime(6 * MINUTE);

        expect(timeline()).toEqual([['Climb done', 25 * MINUTE]]);
    });

    it('shows only the latest alert on waking just after both', async () => {
        await startClimb();
        jest.setSystemTime(START + 30 * MINUTE);
        jest.advanceTimersByTime(MINUTE);

        expect(timeline()).toEqual([['Rest over', 30 * MINUTE + 1000]]);
    });

    it('shows nothing on waking long after', async () => {
        await startClimb();
        jest.setSystemTime(START + 33 * MINUTE);
        jest.advanceTimersByTime(MINUTE);

        expect(shown).toEqual([]);
        expect(jest.getTimerCount()).toBe(0);
    });
});

describe('cancel', () => {
    it('drops pending alerts and their timer', async () => {
        await startClimb();
        await notifier.cancel('climb-end');
        await notifier.cancel('rest-end');

        expect(jest.getTimerCount()).toBe(0);
    });

    it('closes a shown alert of that kind only', async () => {
        await startClimb();
        jest.advanceTimersByTime(25 * MINUTE);
        await notifier.cancel('rest-end');
        expect(shown[0].close).not.toHaveBeenCalled();
        await notifier.cancel('climb-end');
        expect(shown[0].close).toHaveBeenCalledTimes(1);
    });
});

describe('permission', () => {
    it.each([
        ['granted', 'granted'],
        ['default', 'askable'],
        ['denied', 'blocked'],
    ])('reads %s as %s', async (answer, expected) => {
        FakeNotification.permission = answer;
        expect(await notifier.getPermission()).toBe(expected);

        FakeNotification.permission = 'default';
        FakeNotification.requestPermission.mockImplementation(
            async () => (FakeNotification.permission = answer),
        );
        expect(await notifier.requestPermission()).toBe(expected);
    });

    it('is unavailable without the Notification API, and alerts pass quietly', async () => {
        setGlobals({ Notification: undefined });
        await startClimb();
        jest.advanceTimersByTime(60 * MINUTE);

        expect(await notifier.getPermission()).toBe('unavailable');
        expect(await notifier.requestPermission()).toBe('unavailable');
    });
});

describe('where a page may not make its own alerts', () => {
    const close = jest.fn();
    const worker = { showNotification: jest.fn(), getNotifications: async () => [{ close }] };
    const withWorker = async () => {
        launchIn({ serviceWorker: { ready: Promise.resolve(worker) } });
        await startClimb();
    };

    beforeEach(() => {
        close.mockClear();
        worker.showNotification.mockReset().mockResolvedValue(undefined);
        const refuse = jest.fn(() => {
            throw new TypeError('Illegal constructor');
        });
        setGlobals({ Notification: Object.assign(refuse, { permission: 'granted' }) });
    });

    it('shows them through the service worker, and takes them away again', async () => {
        await withWorker();
        jest.advanceTimersByTime(25 * MINUTE);
        expect(worker.showNotification.mock.calls).toMatchObject([
            ['Climb done', { body: 'Rest now' }],
        ]);

        await notifier.cancel('climb-end');
        await jest.advanceTimersByTimeAsync(0);
        expect(close).toHaveBeenCalledTimes(1);
        expect(await notifier.getPermission()).toBe('granted');
    });

    it('no longer says that they are on once the worker has refused one too', async () => {
        await withWorker();
        worker.showNotification.mockRejectedValue(new TypeError('No active registration'));
        const answers: string[] = [];
        notifier.onPermissionChange!(async () => answers.push(await notifier.getPermission()));
        await jest.advanceTimersByTimeAsync(25 * MINUTE);

        expect(answers.at(-1)).toBe('unavailable');
    });

    it('says so beforehand on a phone that has no worker', async () => {
        launchIn({ userAgent: 'Linux; Android 16' });

        expect(await notifier.getPermission()).toBe('unavailable');
    });
});
