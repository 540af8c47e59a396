import AsyncStorage from '@react-native-async-storage/async-storage';

import { SECRET_KEY, type SecretStore } from './secrets.types';

// A browser has no keychain; its storage is private to the origin.
export const secrets: SecretStore = {
    read: () => AsyncStorage.getItem(SECRET_KEY),
    write: (text) =>
        text === null
            ? AsyncStorage.removeItem(SECRET_KEY)
            : AsyncStorage.setItem(SECRET_KEY, text),
};
