import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. Browsers offer `randomUUID` only over HTTPS, which a home network lacks. */
export const randomId = (): string => {
    const bytes = getRandomValues(new Uint8Array(32));
    let position = 0;
    return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot) => {
        const digit = (bytes[position++] ?? 0) % 16;
        return (slot === 'y' ? 8 + (digit % 4) : digit).toString(16);
    });
};
