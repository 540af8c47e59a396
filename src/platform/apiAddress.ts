/** Empty in a phone build made without a backend. */
export const apiAddress = process.env.EXPO_PUBLIC_API_URL ?? '';
