import { getLocales } from 'expo-localization';

/** Language codes such as `ja`, the most wanted first. */
export const deviceLanguages = (): string[] =>
    getLocales().flatMap(({ languageCode }) => languageCode ?? []);
