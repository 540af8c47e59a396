import { PermissionStatus } from 'expo';
import type { NotificationPermissionsStatus, NotificationResponse } from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import type { AlertKind } from '@src/core/timer/alerts';
import { i18n } from '@src/i18n';

import * as Notifications from './notifier.library';
import type { AlertPermission, Notifier } from './notifier.types';

const REST_END_CATEGORY = 'restEnd';
const START_ACTION = 'startNextClimb';

// A channel each, so that either alert can be silenced alone in Android's settings.
const createChannel = (kind: AlertKind) =>
    Notifications.setNotificationChannelAsync(kind, {
        name: i18n.t(`alertChannels.${kind}.name`),
        description: i18n.t(`alertChannels.${kind}.description`),
        importance: Notifications.AndroidImportance.HIGH,
        lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
        enableVibrate: true,
        showBadge: false,
    });

/** Registers the channels and the action in today's language. Repeating it only renames them. */
const registerAlerts = async (): Promise<void> => {
    if (Platform.OS === 'android') {
        await Promise.all([createChannel('climb-end'), createChannel('rest-end')]);
    }
    await Notifications.setNotificationCategoryAsync(REST_END_CATEGORY, [
        {
            identifier: START_ACTION,
            buttonTitle: i18n.t('alertChannels.startNextClimb'),
            options: { opensAppToForeground: true },
        },
    ]);
};

i18n.on('languageChanged', () => {
    // The next alert registers again, and reports a failure.
    registerAlerts().catch(() => undefined);
});

Notifications.setNotificationHandler({
    handleNotification: ({ request }) => {
        // iOS also asks while the app is only inactive, as under Control Centre.
        const isShown = request.identifier !== 'climb-end' || AppState.currentState !== 'active';
        return Promise.resolve({
            shouldShowBanner: isShown,
            shouldShowList: isShown,
            shouldPlaySound: isShown,
            shouldSetBadge: false,
        });
    },
});

const toPermission = (answer: NotificationPermissionsStatus): AlertPermission => {
    if (answer.status === PermissionStatus.GRANTED) return 'granted';
    // Android 13 can hold the permission while alerts are switched off; asking then does nothing.
    return answer.canAskAgain && !answer.granted ? 'askable' : 'blocked';
};

export const notifier: Notifier = {
    schedule: async (at, { kind, title, body }) => {
        await registerAlerts();
        if (at <= Date.now()) {
            // Too late to alert, but it still replaces the pending one.
            await Notifications.cancelScheduledNotificationAsync(kind);
            return kind;
        }
        await Notifications.scheduleNotificationAsync({
            identifier: kind,
            content: {
                title,
                body,
                sound: true,
                interruptionLevel: 'timeSensitive',
                priority: Notifications.AndroidNotificationPriority.HIGH,
                ...(kind === 'rest-end' && { categoryIdentifier: REST_END_CATEGORY }),
            },
            trigger: {
                type: Notifications.SchedulableTriggerInputTypes.DATE,
                // iOS drops the milliseconds, which would alert before the phase has ended.
                date: Math.ceil(at / 1000) * 1000,
                channelId: kind,
            },
        });
        return kind;
    },

    cancel: async (id) => {
        await Notifications.cancelScheduledNotificationAsync(id);
        await Notifications.dismissNotificationAsync(id);
    },

    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    requestPermission: async () => {
        // Android 13 shows its prompt only once a channel exists.
        await registerAlerts();
        return toPermission(
            await Notifications.requestPermissionsAsync({
                ios: { allowAlert: true, allowSound: true },
                android: {},
            }),
        );
    },

    onStartNextClimb: (listener) => {
        const report = (response: NotificationResponse | null): void => {
            if (response?.actionIdentifier !== START_ACTION) return;
            // Identifiers are fixed, so the time of delivery tells one alert from the next.
            const { request, date } = response.notification;
            listener(`${request.identifier}@${date}`);
            Notifications.clearLastNotificationResponse();
        };
        const subscription = Notifications.addNotificationResponseReceivedListener(report);
        // The press that launched the app came before anything listened.
        report(Notifications.getLastNotificationResponse());
        return () => subscription.remove();
    },
};
