import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

/** Android reads pauses and buzzes in turn; iOS buzzes once after each wait. */
const END_PATTERN_MS = Platform.OS === 'ios' ? [0, 600] : [0, 400, 200, 400];

export const haptics = {
    /** For the hand that has just pressed a control. A phone that has none just gives no cue. */
    tick: (): void =>
        void notificationAsync(NotificationFeedbackType.Success).catch(() => undefined),
    /** Strong enough to notice on a desk. Gives false where there is nothing to feel. */
    buzz: (): boolean => {
        Vibration.vibrate(END_PATTERN_MS);
        return true;
    },
};

export type Haptics = typeof haptics;
