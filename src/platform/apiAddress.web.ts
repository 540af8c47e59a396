const configured = process.env.EXPO_PUBLIC_API_URL ?? '';

export const apiAddress = configured === '' ? window.location.origin : configured;
