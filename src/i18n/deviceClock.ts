import { getCalendars } from 'expo-localization';

/** Asked each time, because the setting can change while the app lives. */
export const has24HourClock = (): boolean => getCalendars()[0].uses24hourClock !== false;
