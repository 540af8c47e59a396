import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

let holdCount = 0;

/** Returns the release. A refusal (no Wake Lock, battery saver) only lets the screen sleep. */
const holdScreen = (): (() => void) => {
    // With a tag of its own, a late release cannot end a newer hold.
    const tag = `timer-${++holdCount}`;
    const request = activateKeepAwakeAsync(tag);
    request.catch(() => undefined);
    return () => {
        // A browser cannot release a lock that it has not granted yet.
        request.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    };
};

export const useScreenAwake = (isActive: boolean): void => {
    useEffect(() => {
        if (!isActive) return;
        let release = holdScreen();
        // A browser drops the lock whenever the page is hidden.
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState !== 'active') return;
            release();
            release = holdScreen();
        });
        return () => {
            subscription.remove();
            release();
        };
    }, [isActive]);
};
