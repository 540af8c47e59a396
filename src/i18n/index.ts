import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Settings } from '@src/core/settings';

import { deviceLanguages } from './deviceLanguages';
import { english } from './resources/en';
import { japanese } from './resources/ja';

const resources = { en: { translation: english }, ja: { translation: japanese } };

const systemLanguage = (): string => deviceLanguages().find((code) => code in resources) ?? 'en';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
    resources,
    lng: systemLanguage(),
    fallbackLng: 'en',
    initAsync: false,
    showSupportNotice: false,
    // React escapes what it renders.
    interpolation: { escapeValue: false },
});

export const applyLanguage = (choice: Settings['language']): void => {
    void i18n.changeLanguage(choice === 'system' ? systemLanguage() : choice);
};
