import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const root = path.resolve(__dirname, '../../..');

const runNode = (args: string[], settings: Record<string, string>) => {
    const inherited = { ...process.env, APP_VARIANT: undefined, TEST_STORE: undefined };
    const env = { ...inherited, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...settings };
    return execFileSync(process.execPath, args, { cwd: root, env, stdio: 'pipe' }).toString();
};

const readConfig = (type: string, settings = {}) =>
    JSON.parse(
        runNode([require.resolve('expo/bin/cli'), 'config', '--type', type, '--json'], settings),
    );

test("the app's name and the tracking prompt have a Japanese version", () => {
    const { ios, android } = readConfig('prebuild', { APP_VARIANT: 'preview' }).locales.ja;
    expect([ios.CFBundleDisplayName, android.app_name]).toEqual(
        Array(2).fill('勉強登山タイマー (Preview)'),
    );
    expect(ios.NSUserTrackingUsageDescription).toMatch(/広告/);
});

describe('the native projects', () => {
    let android: any;
    let ios: any;
    beforeAll(() => {
        ({ android, ios } = readConfig('introspect')._internal.modResults);
    });

    const permissions = ({ isRemoved }: { isRemoved: boolean }) =>
        android.manifest.manifest['uses-permission']
            .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
            .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
            .sort();

    it('ask Android for exact alarms and little else', () => {
        expect(permissions({ isRemoved: false })).toEqual([
            'INTERNET',
            'MODIFY_AUDIO_SETTINGS',
            'SCHEDULE_EXACT_ALARM',
            'USE_EXACT_ALARM',
            'VIBRATE',
            'com.google.android.gms.permission.AD_ID',
        ]);
    });

    it('strip the microphone, overlay, external storage and push that libraries add', () => {
        expect(permissions({ isRemoved: true })).toEqual([
            'READ_EXTERNAL_STORAGE',
            'RECORD_AUDIO',
            'SYSTEM_ALERT_WINDOW',
            'WRITE_EXTERNAL_STORAGE',
            'com.google.android.c2dm.permission.RECEIVE',
        ]);
        expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
    });

    it('use the scene life cycle, without which the iOS 27 SDK ends an app at launch', () => {
        const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
        expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
            { UISceneDelegateClassName: expect.stringContaining('SceneDelegate') },
        ]);
    });

    it('allow Live Activities and time-sensitive alerts, and no push', () => {
        expect(ios.infoPlist).toMatchObject({
            NSSupportsLiveActivities: true,
            ExpoWidgets_EnablePushNotifications: false,
        });
        expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
        expect(ios.entitlements).toEqual({
            'com.apple.security.application-groups': ['group.app.studytimerclimbing'],
            'com.apple.developer.usernotifications.time-sensitive': true,
        });
    });

    it('give the Android database 64 MB', () => {
        const sizes = android.gradleProperties.filter(
            ({ key }) => key === 'AsyncStorage_db_size_in_MB',
        );
        expect(sizes.map(({ value }) => value)).toEqual(['64']);
    });

    it('keep the data in the iOS backup', () => {
        expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
    });

    it.each([
        ['android:fullBackupContent', 'full-backup-content'],
        ['android:dataExtractionRules', 'cloud-backup'],
        ['android:dataExtractionRules', 'device-transfer'],
    ])('keep the database in the Android backup: %s, %s', (attribute, section) => {
        const application = android.manifest.manifest.application[0].$;
        const file = `${application[attribute].replace('@xml', 'plugins/backupRules')}.xml`;

        expect(application['android:allowBackup']).toBe('true');
        expect(readFileSync(path.join(root, file), 'utf8')).toMatch(
            new RegExp(`<${section}>\\s*<include domain="database" path="\\." />\\s*</${section}>`),
        );
    });

    it('declare English and Japanese', () => {
        expect(ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'ja']);
    });
});

/** The file that Metro bundles as the app's store. */
const resolveBilling = (settings: Record<string, string>, platform: string, dev = false) => {
    const script = `require('./metro.config.js')().then(({ resolver }) => {
        const context = { dev: ${dev}, resolveRequest: (_, filePath) => ({ filePath }) };
        const found = resolver.resolveRequest(context, '@src/platform/billing/billing', '${platform}');
        console.log(found.filePath);
    })`;
    return runNode(['--eval', script], settings);
};

test.each([
    [{ TEST_STORE: '1' }, 'web', false, true],
    [{ TEST_STORE: '1' }, 'ios', true, true],
    [{ TEST_STORE: '1', APP_VARIANT: 'preview' }, 'android', false, true],
    [{ TEST_STORE: '1', APP_VARIANT: 'production' }, 'android', false, false],
    [{ TEST_STORE: '1' }, 'ios', false, false],
    [{ TEST_STORE: '0' }, 'web', true, false],
    [{ APP_VARIANT: 'development' }, 'ios', true, false],
])('with %j, on %s, in development %s: test store %s', (settings, platform, dev, isTestStore) => {
    expect(resolveBilling(settings, platform, dev).includes('testStore')).toBe(isTestStore);
});

describe('variants', () => {
    it.each([
        ['development', 'app.studytimerclimbing.dev'],
        ['preview', 'app.studytimerclimbing.preview'],
        ['production', 'app.studytimerclimbing'],
        [undefined, 'app.studytimerclimbing'],
    ])('a %s phone build is %s', (variant, id) => {
        expect(readConfig('public', { APP_VARIANT: variant })).toMatchObject({
            ios: { bundleIdentifier: id },
            android: { package: id },
        });
    });

    it('refuses an unknown variant by name', () => {
        expect(() => readConfig('public', { APP_VARIANT: 'prod' })).toThrow(
            /APP_VARIANT is "prod"/,
        );
    });
});
