import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export const cuePhaseChange = (): void => {
    // A phone that cannot vibrate just gives no cue.
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
};
