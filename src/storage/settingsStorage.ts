import { z } from 'zod';

import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@src/core/settings';

import { type KeyValueStore, parseStored, tryRead } from './keyValueStore';

const settingKey = (name: string): string => `climb.setting.${name}`;

export const isSettingKey = (key: string): boolean => key.startsWith(settingKey(''));

/** A setting is stored only once it has been changed. One that fails to read counts as stored. */
export const isSettingStored = async (
    store: KeyValueStore,
    name: keyof Settings,
): Promise<boolean> => (await tryRead(store, settingKey(name))) !== null;

// Each setting has its own key, so a bad one falls back alone and saving one touches no other.
export const readSettings = async (store: KeyValueStore): Promise<Settings> => {
    const entries = await Promise.all(
        Object.keys(DEFAULT_SETTINGS).map(async (name) => {
            const text = await tryRead(store, settingKey(name));
            // A failed read is no first launch, and onboarding would hide the notice about it.
            if (name === 'hasOnboarded' && text === undefined) return [name, true];
            return [name, parseStored(text, z.unknown())];
        }),
    );
    return settingsSchema.parse(Object.fromEntries(entries));
};

export const writeSetting = <Name extends keyof Settings>(
    store: KeyValueStore,
    name: Name,
    value: Settings[Name],
): Promise<void> => store.setItem(settingKey(name), JSON.stringify(value));
