import { requestTrackingPermissionsAsync } from 'expo-tracking-transparency';
import { Platform } from 'react-native';

let asking: Promise<boolean> | undefined;

/** True only for a real grant. iOS prompts once, and from then on repeats the answer. */
export const askToTrack = (): Promise<boolean> => {
    // Elsewhere the library answers "granted" without asking anyone.
    if (Platform.OS !== 'ios') return Promise.resolve(false);
    asking ??= requestTrackingPermissionsAsync()
        .then(({ granted }) => granted)
        .catch(() => false)
        .finally(() => (asking = undefined));
    return asking;
};
