// Only the native modules are replaced, so the requests pass through the library's own JavaScript.
import { Platform } from 'react-native';

import { applyLanguage } from '@src/i18n';

const mockListeners = new Map<string, (event: unknown) => unknown>();
const mockNative = {
    __expo_module_name__: 'Notifications',
    addListener: (event: string, listener: (event: unknown) => unknown) => {
        mockListeners.set(event, listener);
        return { remove: () => mockListeners.delete(event) };
    },
    emit: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    setNotificationCategoryAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getNotificationChannelAsync: jest.fn(),
    getExactAlarmPermissionsAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    handleNotificationAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
};
for (const name of [
    'NotificationScheduler',
    'NotificationPresenterModule',
    'NotificationCategoriesModule',
    'NotificationChannelManager',
    'NotificationPermissionsModule',
    'NotificationsHandlerModule',
    'NotificationsEmitterModule',
]) {
    jest.doMock(`expo-notifications/build/${name}`, () => mockNative);
}
for (const name of ['setNotificationChannelAsync', 'getNotificationChannelAsync']) {
    jest.doMock(`expo-notifications/build/${name}`, () =>
        jest.requireActual(`expo-notifications/build/${name}.android`),
    );
}
const { notifier } = require('@src/platform/alerts/notifier');
const { lockScreen } = require('@src/platform/lockScreen/lockScreen.ts');

const NOW = Date.UTC(2027, 0, 6, 9);
const climbEnd = { isShownInFront: false, id: 'climb-end', title: 'Climb done', body: 'Rest now' };
const restEnd = { isShownInFront: false, id: 'rest-end', title: 'Rest over', body: 'Climb on' };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

const notification = (identifier: string, date = NOW, content = {}) => ({
    date,
    request: { identifier, content },
});
const press = (actionIdentifier: string, date = NOW) => ({
    actionIdentifier,
    notification: notification('rest-end', date),
});
const runOn = (os: 'ios' | 'android') => {
    jest.replaceProperty(Platform, 'OS', os);
    jest.replaceProperty(require('expo').Platform, 'OS', os);
    jest.spyOn(require('expo').Platform, 'select').mockImplementation(
        (choices: any) => choices[os] ?? choices.default,
    );
};

beforeEach(async () => {
    applyLanguage('en');
    await new Promise(setImmediate);
    Object.values(mockNative).forEach(
        (member) => jest.isMockFunction(member) && member.mockReset(),
    );
    jest.spyOn(Date, 'now').mockReturnValue(NOW);
    runOn('android');
});

describe('schedule', () => {
    const urgent = {
        data: { isShownInFront: false },
        sound: true,
        interruptionLevel: 'timeSensitive',
        priority: 'high',
    };

    it('asks for a dated, time-sensitive alert under a fixed id, rounded up', async () => {
        await notifier.schedule(NOW + 1_500_001, climbEnd);
        await notifier.schedule(NOW + 1_800_000, restEnd);

        expect(mockNative.scheduleNotificationAsync.mock.calls).toEqual([
            [
                'climb-end',
                { title: 'Climb done', body: 'Rest now', ...urgent },
                {
                    type: 'date',
                    timestamp: NOW + 1_501_000,
                    channelId: 'climb-end',
                    delivery: 'alarmClock',
                },
            ],
            [
                'rest-end',
                { title: 'Rest over', body: 'Climb on', categoryIdentifier: 'restEnd', ...urgent },
                {
                    type: 'date',
                    timestamp: NOW + 1_800_000,
                    channelId: 'rest-end',
                    delivery: 'alarmClock',
                },
            ],
        ]);
    });

    it.each([0, -1])('shows an alert at once at %d ms from now', async (ms) => {
        await notifier.schedule(NOW + ms, restEnd);

        const [, , trigger] = mockNative.scheduleNotificationAsync.mock.lastCall;
        expect(trigger).toEqual({ type: 'channel', channelId: 'rest-end' });
    });

    it('reports a refusal by the system', async () => {
        mockNative.scheduleNotificationAsync.mockRejectedValue(new Error('no alarms'));
        await expect(notifier.schedule(NOW + 1000, restEnd)).rejects.toThrow('no alarms');
    });
});

it('cancels the pending alert and dismisses a shown one', async () => {
    await notifier.cancel('climb-end');

    expect(mockNative.cancelScheduledNotificationAsync.mock.calls).toEqual([['climb-end']]);
    expect(mockNative.dismissNotificationAsync.mock.calls).toEqual([['climb-end']]);
});

describe('channels and the action', () => {
    it('finishes the other registrations before it tells of one that failed', async () => {
        const ready: string[] = [];
        mockNative.setNotificationCategoryAsync.mockRejectedValue(new Error('no category'));
        mockNative.setNotificationChannelAsync.mockImplementation(async (id) => {
            await new Promise(setImmediate);
            ready.push(id);
        });

        await expect(notifier.register()).rejects.toThrow('no category');
        expect(ready).toEqual(['climb-end', 'rest-end']);
    });

    it('makes channels that pop up and vibrate, with the default sound', async () => {
        await notifier.register();

        expect(mockNative.setNotificationChannelAsync).toHaveBeenCalledWith('rest-end', {
            name: 'End of a rest',
            description: 'Tells you when your rest is over.',
            importance: 6,
            lockscreenVisibility: 1,
            enableVibrate: true,
            showBadge: false,
        });
    });

    it('makes the action but no channel on iOS', async () => {
        runOn('ios');
        await notifier.register();

        expect(mockNative.setNotificationChannelAsync).not.toHaveBeenCalled();
        expect(mockNative.setNotificationCategoryAsync.mock.calls[0].slice(0, 2)).toEqual([
            'restEnd',
            [
                {
                    identifier: 'startNextClimb',
                    buttonTitle: 'Start next climb',
                    options: { opensAppToForeground: true },
                },
            ],
        ]);
    });

    it('names them in the app’s language', async () => {
        applyLanguage('ja');
        await notifier.register();

        const { alertChannels } = require('@src/i18n/resources/ja/alertChannels');
        const [, [action]] = mockNative.setNotificationCategoryAsync.mock.lastCall;
        const [, channel] = mockNative.setNotificationChannelAsync.mock.lastCall;
        expect(action.buttonTitle).toBe(alertChannels.startNextClimb);
        expect(channel.name).toBe(alertChannels['rest-end'].name);
    });
});

describe('permission', () => {
    it.each([
        ['granted', true, true, 'granted'],
        ['undetermined', false, true, 'askable'],
        ['denied', false, true, 'askable'],
        ['denied', false, false, 'blocked'],
        ['denied', true, true, 'blocked'],
    ])('%s (held %s, can ask %s) is %s', async (status, granted, canAskAgain, expected) => {
        mockNative.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });
        expect(await notifier.getPermission()).toBe(expected);
    });

    it('asks iOS for alerts and sound, but no badge', async () => {
        runOn('ios');
        mockNative.requestPermissionsAsync.mockResolvedValue(GRANTED);

        expect(await notifier.requestPermission()).toBe('granted');
        expect(mockNative.requestPermissionsAsync.mock.calls).toEqual([
            [{ allowAlert: true, allowSound: true }],
        ]);
    });
});

it.each([
    ['android', { android: { interruptionFilter: 1 } }, 6, true, []],
    ['android', { android: { interruptionFilter: 2 } }, 6, false, ['doNotDisturb', 'inexact']],
    ['android', { android: {} }, 2, true, ['muted']],
    ['ios', { ios: { allowsSound: false } }, 6, true, ['muted']],
    ['ios', { ios: { allowsSound: true } }, 2, false, []],
] as const)(
    'finds what holds alerts back (%s, %#)',
    async (os, answer, importance, granted, found) => {
        runOn(os);
        mockNative.getPermissionsAsync.mockResolvedValue({ ...GRANTED, ...answer });
        mockNative.getNotificationChannelAsync.mockResolvedValue({ importance });
        mockNative.getExactAlarmPermissionsAsync.mockResolvedValue({ granted });
        expect(await notifier.getHindrances()).toEqual(found);
    },
);

const climbing = { phase: 'climbing', headline: 'To 25 m', detail: 'Until 9', endsAt: NOW + 1 };
const resting = { ...climbing, phase: 'resting', endsAt: NOW + 300_000 };

it.each([
    ['an end', () => notifier.schedule(NOW + 1, restEnd), { isListed: false, isLoud: false }],
    [
        'a test',
        () => notifier.schedule(NOW + 1, { ...restEnd, id: 'test', isShownInFront: true }),
        { isListed: true, isLoud: true },
    ],
    ['the status', () => lockScreen.show([climbing]), { isListed: true, isLoud: false }],
])('%s that arrives with the app in front', async (_what, send, { isListed, isLoud }) => {
    await notifier.register();
    await send();
    const [id, content] = mockNative.scheduleNotificationAsync.mock.lastCall;
    await mockListeners.get('onHandleNotification')!({
        id,
        notification: notification(id, NOW, content),
    });

    expect(mockNative.handleNotificationAsync).toHaveBeenCalledWith(id, {
        shouldShowBanner: isLoud,
        shouldShowList: isListed,
        shouldPlaySound: isLoud,
        shouldSetBadge: false,
    });
});

describe("Android's status", () => {
    it.each([
        [[climbing, resting], 'climb-end', 'rest-end'],
        [[resting], 'rest-end', 'climb-end'],
        [[{ ...climbing, endsAt: NOW }, resting], 'rest-end', 'climb-end'],
    ])('is ongoing and silent, under the id of the next alert (%#)', async (stages, id, other) => {
        await lockScreen.show(stages);

        expect(mockNative.scheduleNotificationAsync.mock.calls).toEqual([
            [
                id,
                expect.objectContaining({ title: 'To 25 m', sticky: true, sound: false }),
                { type: 'channel', channelId: 'status' },
            ],
        ]);
        expect(mockNative.dismissNotificationAsync.mock.calls).toEqual([[other]]);
        expect(mockNative.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
    });

    it('is not posted without its silent channel, as in Expo Go', async () => {
        mockNative.setNotificationChannelAsync.mockRejectedValue(new Error('no channels'));
        await expect(lockScreen.show([climbing])).rejects.toThrow('no channels');
        expect(mockNative.scheduleNotificationAsync).not.toHaveBeenCalled();
    });

    it('is cleared when the timer is idle', async () => {
        await lockScreen.show([]);
        expect(mockNative.dismissNotificationAsync.mock.calls).toEqual([
            ['climb-end'],
            ['rest-end'],
        ]);
    });
});

describe('Start next climb', () => {
    const respond = (response: unknown) =>
        mockListeners.get('onDidReceiveNotificationResponse')?.(response);

    it('reports the press that launched the app, then clears it', () => {
        mockNative.getLastNotificationResponse.mockReturnValue(press('startNextClimb'));
        const listener = jest.fn();
        notifier.onStartNextClimb(listener)();

        expect(listener).toHaveBeenCalledTimes(1);
        expect(mockNative.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
    });

    it('gives one alert one key, and the next alert another', () => {
        const keys: string[] = [];
        const unsubscribe = notifier.onStartNextClimb((key: string) => keys.push(key));
        respond(press('startNextClimb'));
        respond(press('startNextClimb'));
        respond(press('startNextClimb', NOW + 1_800_000));
        unsubscribe();
        respond(press('startNextClimb', NOW + 3_600_000));

        expect(keys).toHaveLength(3);
        expect(keys[1]).toBe(keys[0]);
        expect(keys[2]).not.toBe(keys[0]);
    });

    it('starts nothing on a plain tap, at launch or later', () => {
        const tap = press('expo.modules.notifications.actions.DEFAULT');
        mockNative.getLastNotificationResponse.mockReturnValue(tap);
        const listener = jest.fn();
        notifier.onStartNextClimb(listener);
        respond(tap);

        expect(listener).not.toHaveBeenCalled();
    });
});

// Two releases of the library have ended the app there as soon as it was imported.
test("an alert is scheduled in Android's Expo Go, which has no push", async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    await jest.isolateModulesAsync(async () => {
        jest.doMock('expo', () => ({
            ...jest.requireActual('expo'),
            isRunningInExpoGo: () => true,
        }));
        runOn('android');
        await require('@src/platform/alerts/notifier').notifier.schedule(NOW + 60_000, climbEnd);
    });
    expect(console.warn).toHaveBeenCalledWith(expect.stringContaining('Expo Go'));
    expect(mockNative.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});
