import { createStore, type StoreApi } from 'zustand/vanilla';

import {
    DEFAULT_SETTINGS,
    type PortableSettings,
    portableSettingsSchema,
    type Settings,
} from '@src/core/settings';
import type { KeyValueStore } from '@src/storage/keyValueStore';
import { isSettingStored, readSettings, writeSetting } from '@src/storage/settingsStorage';

import { createRetryingSave } from '../retryingSave';

export interface SettingsView extends Settings {
    isSaveFailing: boolean;
}

export interface SettingsService {
    view: StoreApi<SettingsView>;
    load: () => Promise<void>;
    change: <Name extends keyof Settings>(name: Name, value: Settings[Name]) => void;
    /** Takes a backup's settings, except where the user has chosen on this device. */
    adopt: (offered: PortableSettings) => Promise<void>;
}

interface SettingsParts {
    store: KeyValueStore;
    report: (error: unknown, place: string) => void;
}

export const createSettings = ({ store, report }: SettingsParts): SettingsService => {
    const view = createStore<SettingsView>(() => ({ ...DEFAULT_SETTINGS, isSaveFailing: false }));
    const unsaved = new Map<keyof Settings, Settings[keyof Settings]>();

    const save = createRetryingSave({
        save: async () => {
            for (const [name, value] of unsaved) {
                await writeSetting(store, name, value);
                if (unsaved.get(name) === value) unsaved.delete(name);
            }
        },
        showFailing: (isSaveFailing) => view.setState({ isSaveFailing }),
        report,
    });

    const change: SettingsService['change'] = (name, value) => {
        view.setState({ [name]: value });
        unsaved.set(name, value);
        void save();
    };

    return {
        view,
        change,
        load: async () => {
            view.setState({ ...(await readSettings(store)), ...Object.fromEntries(unsaved) });
        },
        adopt: async (offered) => {
            for (const name of portableSettingsSchema.keyof().options) {
                if (offered[name] === view.getState()[name]) continue;
                const isChosen = (await isSettingStored(store, name)) || unsaved.has(name);
                if (!isChosen) change(name, offered[name]);
            }
        },
    };
};
