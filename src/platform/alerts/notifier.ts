import { PermissionStatus } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { SECOND_MS } from '@src/core/calendar';
import { ALERT_KINDS, type AlertKind } from '@src/core/timer/alerts';
import { i18n } from '@src/i18n';

import {
    ALERT_HINDRANCES,
    type AlertHindrance,
    type AlertPermission,
    type Notifier,
} from './notifier.types';

const REST_END_CATEGORY = 'restEnd';
const START_ACTION = 'startNextClimb';
/** Android's INTERRUPTION_FILTER_ALL. Each higher value is a kind of Do Not Disturb. */
const NOTHING_FILTERED = 1;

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

const createCategory = () =>
    Notifications.setNotificationCategoryAsync(REST_END_CATEGORY, [
        {
            identifier: START_ACTION,
            buttonTitle: i18n.t('alertChannels.startNextClimb'),
            options: { opensAppToForeground: true },
        },
    ]);

// The library asks only while the app is in front, where the chime tells of an end instead.
const handleInFront = () =>
    Notifications.setNotificationHandler({
        handleNotification: ({ request: { content } }) => {
            const isShown = content.data?.isShownInFront === true;
            return Promise.resolve({
                shouldShowBanner: isShown,
                shouldShowList: isShown || content.data?.isStatus === true,
                shouldPlaySound: isShown,
                shouldSetBadge: false,
            });
        },
    });

const androidHindrances = async (): Promise<Partial<Record<AlertHindrance, boolean>>> => {
    const channels = await Promise.all(
        ALERT_KINDS.map((kind) => Notifications.getNotificationChannelAsync(kind)),
    );
    return {
        inexact: !(await Notifications.getExactAlarmPermissionsAsync()).granted,
        muted: channels.some(
            (channel) =>
                channel !== null && channel.importance < Notifications.AndroidImportance.DEFAULT,
        ),
    };
};

const toPermission = (answer: Notifications.NotificationPermissionsStatus): AlertPermission => {
    if (answer.status === PermissionStatus.GRANTED) return 'granted';
    // Android 13 can hold the permission while alerts are switched off; asking then does nothing.
    return answer.canAskAgain && !answer.granted ? 'askable' : 'blocked';
};

export const notifier: Notifier = {
    register: async () => {
        handleInFront();
        const channels = Platform.OS === 'android' ? ALERT_KINDS.map(createChannel) : [];
        const calls = [...channels, createCategory()];
        // One failure must not let the caller go on before the others are ready.
        await Promise.allSettled(calls);
        await Promise.all(calls);
    },

    schedule: async (at, { id, title, body, isShownInFront }) => {
        // A test goes the way that a climb's alert does.
        const channelId = id === 'test' ? 'climb-end' : id;
        await Notifications.scheduleNotificationAsync({
            identifier: id,
            content: {
                title,
                body,
                data: { isShownInFront },
                sound: true,
                interruptionLevel: 'timeSensitive',
                priority: Notifications.AndroidNotificationPriority.HIGH,
                ...(id === 'rest-end' && { categoryIdentifier: REST_END_CATEGORY }),
            },
            // Android would drop a date in the past, and iOS refuse it.
            trigger:
                at <= Date.now()
                    ? { channelId }
                    : {
                          type: Notifications.SchedulableTriggerInputTypes.DATE,
                          // iOS drops the milliseconds, which would alert before the phase has ended.
                          date: Math.ceil(at / SECOND_MS) * SECOND_MS,
                          channelId,
                          delivery: 'alarmClock',
                      },
        });
    },

    cancel: async (id) => {
        await Notifications.cancelScheduledNotificationAsync(id);
        await Notifications.dismissNotificationAsync(id);
    },

    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    getHindrances: async () => {
        const { ios, android } = await Notifications.getPermissionsAsync();
        const found = {
            muted: ios?.allowsSound === false,
            doNotDisturb: (android?.interruptionFilter ?? 0) > NOTHING_FILTERED,
            ...(Platform.OS === 'android' && (await androidHindrances())),
        };
        return ALERT_HINDRANCES.filter((hindrance) => found[hindrance]);
    },

    requestPermission: async () =>
        toPermission(
            await Notifications.requestPermissionsAsync({
                ios: { allowAlert: true, allowSound: true },
                android: {},
            }),
        ),

    onStartNextClimb: (listener) => {
        const report = (response: Notifications.NotificationResponse | null): void => {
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
