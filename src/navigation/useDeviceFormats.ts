import { getLocales } from 'expo-localization';
import { useEffect } from 'react';

import { localOffsetAt } from '@src/core/calendar';
import { useApp } from '@src/hooks/useApp';
import { applyLanguage } from '@src/i18n';
import { has24HourClock } from '@src/i18n/deviceClock';

const readFormats = (): string =>
    [getLocales()[0].languageTag, has24HourClock(), localOffsetAt(Date.now())].join();

/** Keeps the app's text and the device in step about language, clock setting and zone. */
export const useDeviceFormats = (): void => {
    const { presence, settings } = useApp();
    useEffect(() => {
        let shown = readFormats();
        return presence.subscribe(() => {
            const formats = readFormats();
            // Applying the same language again also redraws whatever is translated.
            if (formats !== shown) applyLanguage(settings.view.getState().language);
            shown = formats;
        });
    }, [presence, settings]);
};
