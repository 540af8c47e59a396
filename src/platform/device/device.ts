import { getRandomValues } from 'expo-crypto';
import { AppState } from 'react-native';

export interface Presence {
    isInFront: boolean;
    /** False also under iOS's own overlays, such as Control Centre, with the app still in sight. */
    isActive: boolean;
}

export interface AppStateSource {
    read: () => Presence;
    watch: (listener: (presence: Presence) => void) => void;
}

const readPresence = (): Presence => ({
    isInFront: AppState.currentState !== 'background',
    isActive: AppState.currentState === 'active',
});

export const appState: AppStateSource = {
    read: readPresence,
    watch: (listener) => void AppState.addEventListener('change', () => listener(readPresence())),
};

/** A version 4 UUID. Browsers offer `randomUUID` only over HTTPS, which a home network lacks. */
export const randomId = (): string => {
    const bytes = getRandomValues(new Uint8Array(32));
    let position = 0;
    return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot) => {
        const digit = (bytes[position++] ?? 0) % 16;
        return (slot === 'y' ? 8 + (digit % 4) : digit).toString(16);
    });
};
