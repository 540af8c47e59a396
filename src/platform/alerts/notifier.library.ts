// The local half of expo-notifications. Its index also loads the push half, which starts a
// push-token listener and warns at every launch in Expo Go.
export { cancelScheduledNotificationAsync } from 'expo-notifications/build/cancelScheduledNotificationAsync';
export { dismissNotificationAsync } from 'expo-notifications/build/dismissNotificationAsync';
export { getNotificationChannelAsync } from 'expo-notifications/build/getNotificationChannelAsync';
export {
    AndroidImportance,
    AndroidNotificationVisibility,
} from 'expo-notifications/build/NotificationChannelManager.types';
export {
    getExactAlarmPermissionsAsync,
    getPermissionsAsync,
    requestPermissionsAsync,
} from 'expo-notifications/build/NotificationPermissions';
export {
    AndroidNotificationPriority,
    SchedulableTriggerInputTypes,
} from 'expo-notifications/build/Notifications.types';
export {
    addNotificationResponseReceivedListener,
    clearLastNotificationResponse,
    getLastNotificationResponse,
} from 'expo-notifications/build/NotificationsEmitter';
export { setNotificationHandler } from 'expo-notifications/build/NotificationsHandler';
export { scheduleNotificationAsync } from 'expo-notifications/build/scheduleNotificationAsync';
export { setNotificationCategoryAsync } from 'expo-notifications/build/setNotificationCategoryAsync';
export { setNotificationChannelAsync } from 'expo-notifications/build/setNotificationChannelAsync';
