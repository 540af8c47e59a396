import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const DATABASE_MEGABYTES = 64;

/** AsyncStorage stops at 6 MB on Android, which years of history outgrow. */
const withDatabaseSize: ConfigPlugin = (config) =>
    withGradleProperties(config, (gradle) => {
        gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            gradle.modResults,
            'AsyncStorage_db_size_in_MB',
            String(DATABASE_MEGABYTES),
        );
        return gradle;
    });

export default withDatabaseSize;
