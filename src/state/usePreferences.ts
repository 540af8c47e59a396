import { create } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@src/core/settings';
import { applyLanguage } from '@src/i18n';
import { deviceStore } from '@src/storage/deviceStorage';
import { readSettings, writeSetting } from '@src/storage/settingsStorage';

import { createRetryingSave } from './retryingSave';

interface Preferences {
    settings: Settings;
    isSaveFailing: boolean;
}

export const usePreferences = create<Preferences>(() => ({
    settings: DEFAULT_SETTINGS,
    isSaveFailing: false,
}));

const unsaved = new Map<keyof Settings, Settings[keyof Settings]>();

const save = createRetryingSave(
    async () => {
        for (const [name, value] of unsaved) {
            await writeSetting(deviceStore, name, value);
            if (unsaved.get(name) === value) unsaved.delete(name);
        }
    },
    (isSaveFailing) => usePreferences.setState({ isSaveFailing }),
);

const show = (settings: Settings): void => {
    const hasNewLanguage = settings.language !== usePreferences.getState().settings.language;
    usePreferences.setState({ settings });
    if (hasNewLanguage) applyLanguage(settings.language);
};

export const loadSettings = async (): Promise<void> => {
    show({ ...(await readSettings(deviceStore)), ...Object.fromEntries(unsaved) });
};

export const changeSetting = <Name extends keyof Settings>(
    name: Name,
    value: Settings[Name],
): void => {
    show({ ...usePreferences.getState().settings, [name]: value });
    unsaved.set(name, value);
    void save();
};
