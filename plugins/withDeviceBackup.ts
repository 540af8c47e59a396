import { cp } from 'node:fs/promises';
import path from 'node:path';

import {
    AndroidConfig,
    type ConfigPlugin,
    withAndroidManifest,
    withDangerousMod,
    withInfoPlist,
} from 'expo/config-plugins';

const withIosBackup: ConfigPlugin = (config) =>
    withInfoPlist(config, (plist) => {
        plist.modResults.RCTAsyncStorageExcludeFromBackup = false;
        return plist;
    });

// With no rules of our own, expo-secure-store would install rules that leave the database out.
const withAndroidBackup: ConfigPlugin = (config) =>
    withAndroidManifest(config, (manifest) => {
        Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$, {
            'android:fullBackupContent': '@xml/backup_rules',
            'android:dataExtractionRules': '@xml/data_extraction_rules',
        });
        return manifest;
    });

const withAndroidRuleFiles: ConfigPlugin = (config) =>
    withDangerousMod(config, [
        'android',
        async (project) => {
            const { projectRoot, platformProjectRoot } = project.modRequest;
            await cp(
                path.join(projectRoot, 'plugins/backupRules'),
                path.join(platformProjectRoot, 'app/src/main/res/xml'),
                { recursive: true },
            );
            return project;
        },
    ]);

/** Puts the climbing history into the phone's own backup and its transfer to a new phone. */
const withDeviceBackup: ConfigPlugin = (config) =>
    withAndroidRuleFiles(withAndroidBackup(withIosBackup(config)));

export default withDeviceBackup;
