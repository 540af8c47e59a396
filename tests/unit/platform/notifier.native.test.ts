// Only the native modules are replaced, so the requests pass through the library's own JavaScript.
import { AppState, Platform } from 'react-native';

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
jest.doMock('expo-notifications/build/setNotificationChannelAsync', () =>
    jest.requireActual('expo-notifications/build/setNotificationChannelAsync.android'),
);
jest.doMock('expo-notifications/build/PushTokenManager', () => {
    throw new Error('The push half of the library was loaded.');
});
const { notifier } = require('@src/platform/notifier');

const NOW = Date.UTC(2027, 0, 6, 9);
const climbEnd = { kind: 'climb-end', title: 'Climb done', body: 'Rest now' };
const restEnd = { kind: 'rest-end', title: 'Rest over', body: 'Climb on' };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

const notification = (identifier: string, date = NOW) => ({
    date,
    request: { identifier, content: {} },
});
const press = (actionIdentifier: string, date = NOW) => ({
    actionIdentifier,
    notification: notification('rest-end', date),
});
const runOn = (os: 'ios' | 'android') => jest.replaceProperty(Platform, 'OS', os);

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
    const urgent = { sound: true, interruptionLevel: 'timeSensitive', priority: 'high' };

    it('asks for a dated, time-sensitive alert under a fixed id, rounded up', async () => {
        expect(await notifier.schedule(NOW + 1_500_001, climbEnd)).toBe('climb-end');
        expect(await notifier.schedule(NOW + 1_800_000, restEnd)).toBe('rest-end');

        expect(mockNative.scheduleNotificationAsync.mock.calls).toEqual([
            [
                'climb-end',
                { title: 'Climb done', body: 'Rest now', ...urgent },
                { type: 'date', timestamp: NOW + 1_501_000, channelId: 'climb-end' },
            ],
            [
                'rest-end',
                { title: 'Rest over', body: 'Climb on', categoryIdentifier: 'restEnd', ...urgent },
                { type: 'date', timestamp: NOW + 1_800_000, channelId: 'rest-end' },
            ],
        ]);
    });

    it.each([0, -1, -3_600_000])('only withdraws the old alert at %d ms from now', async (ms) => {
        await notifier.schedule(NOW + ms, restEnd);

        expect(mockNative.scheduleNotificationAsync).not.toHaveBeenCalled();
        expect(mockNative.cancelScheduledNotificationAsync.mock.calls).toEqual([['rest-end']]);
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
    it.each([
        ['scheduleNotificationAsync', () => notifier.schedule(NOW + 1000, restEnd)],
        ['requestPermissionsAsync', () => notifier.requestPermission()],
    ])('has both channels ready before %s', async (call, act) => {
        const ready: string[] = [];
        let readyAtCall: string[] = [];
        mockNative.setNotificationChannelAsync.mockImplementation(async (id) => {
            await new Promise(setImmediate);
            ready.push(id);
        });
        mockNative[call].mockImplementation(() => {
            readyAtCall = [...ready];
            return GRANTED;
        });

        await act();

        expect(readyAtCall).toEqual(['climb-end', 'rest-end']);
    });

    it('makes channels that pop up and vibrate, with the default sound', async () => {
        await notifier.schedule(NOW + 1000, restEnd);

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
        await notifier.schedule(NOW + 1000, restEnd);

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

    it('renames them when the language changes', async () => {
        applyLanguage('ja');
        await new Promise(setImmediate);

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
    ['climb-end', 'active', false],
    ['climb-end', 'inactive', true],
    ['rest-end', 'active', true],
])('%s arriving while %s is shown: %s', async (kind, appState, isShown) => {
    Object.assign(AppState, { currentState: appState });
    await mockListeners.get('onHandleNotification')!({
        id: kind,
        notification: notification(kind),
    });

    expect(mockNative.handleNotificationAsync).toHaveBeenCalledWith(kind, {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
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
