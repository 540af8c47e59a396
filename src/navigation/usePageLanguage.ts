import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

/** A browser picks its screen-reader voice and its kanji shapes by the page's language. */
export const usePageLanguage = (): void => {
    const { language } = useTranslation().i18n;
    useEffect(() => {
        if (Platform.OS === 'web') document.documentElement.lang = language;
    }, [language]);
};
