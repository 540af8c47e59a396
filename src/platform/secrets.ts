import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { SECRET_KEY, type SecretStore } from './secrets.types';

// A sync that started in front may still need it after the phone is locked.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secrets: SecretStore = {
    read: () => getItemAsync(SECRET_KEY, options),
    write: (text) =>
        text === null
            ? deleteItemAsync(SECRET_KEY, options)
            : setItemAsync(SECRET_KEY, text, options),
};
