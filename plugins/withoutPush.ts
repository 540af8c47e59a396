import { AndroidConfig, type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** expo-notifications always asks for push, but every alert here is scheduled on the phone. */
const withoutPush: ConfigPlugin = (config) =>
    withEntitlementsPlist(
        AndroidConfig.Permissions.withBlockedPermissions(config, [
            'com.google.android.c2dm.permission.RECEIVE',
        ]),
        (entitlements) => {
            delete entitlements.modResults['aps-environment'];
            return entitlements;
        },
    );

export default withoutPush;
