// Stands in for expo-localization where Jest runs without React Native.
export const getLocales = () => [{ languageCode: 'en', languageTag: 'en-US' }];
export const getCalendars = () => [{ uses24hourClock: false, timeZone: null }];
