import { getLocales } from 'expo-localization';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { localOffsetAt } from '@src/core/calendar';
import { applyLanguage } from '@src/i18n';
import { has24HourClock } from '@src/i18n/deviceClock';
import { usePreferences } from '@src/state/usePreferences';

const readFormats = (): string =>
    [getLocales()[0].languageTag, has24HourClock(), localOffsetAt(Date.now())].join();

/** Rewrites all text on a return that finds the device's language, clock setting or zone changed. */
export const useDeviceFormats = (): void => {
    useEffect(() => {
        let shown = readFormats();
        const subscription = AppState.addEventListener('change', () => {
            const formats = readFormats();
            // Applying the same language again also redraws whatever is translated.
            if (formats !== shown) applyLanguage(usePreferences.getState().settings.language);
            shown = formats;
        });
        return () => subscription.remove();
    }, []);
};
