import type { ExpoConfig } from 'expo/config';

const VARIANTS = {
    development: { nameSuffix: ' (Dev)', idSuffix: '.dev' },
    preview: { nameSuffix: ' (Preview)', idSuffix: '.preview' },
    production: { nameSuffix: '', idSuffix: '' },
} as const;

const isVariant = (name: string): name is keyof typeof VARIANTS => Object.hasOwn(VARIANTS, name);

const variant = String(process.env.APP_VARIANT ?? 'production');
if (!isVariant(variant)) {
    const choices = Object.keys(VARIANTS).join(', ');
    throw new Error(`APP_VARIANT is "${variant}", but must be one of: ${choices}.`);
}

const { nameSuffix, idSuffix } = VARIANTS[variant];
const japaneseName = `勉強登山タイマー${nameSuffix}`;
const appId = `app.studytimerclimbing${idSuffix}`;

// Native resources are made before the app's theme can load, so they name their own colours.
const DAY_SKY = '#1F5C8F';
const NIGHT_SKY = '#0B1B45';

const androidPermissions = (...names: string[]): string[] =>
    names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
    name: `Study Timer Climbing${nameSuffix}`,
    slug: 'study-timer-climbing',
    description: 'A study timer in which a minute of focus is a metre of altitude.',
    version: '1.1.0',
    platforms: ['ios', 'android', 'web'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icons/icon.png',
    locales: {
        ja: {
            ios: {
                CFBundleDisplayName: japaneseName,
                NSUserTrackingUsageDescription:
                    '許可すると、無料版の広告があなたの興味に合わせたものになります。',
            },
            android: { app_name: japaneseName },
        },
    },
    ios: {
        bundleIdentifier: appId,
        buildNumber: '2',
        supportsTablet: false,
        entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
        infoPlist: { ITSAppUsesNonExemptEncryption: false },
    },
    android: {
        package: appId,
        versionCode: 2,
        adaptiveIcon: {
            foregroundImage: './assets/icons/adaptive-foreground.png',
            backgroundImage: './assets/icons/adaptive-background.png',
            monochromeImage: './assets/icons/adaptive-monochrome.png',
        },
        // Without these, Android 12 and later may deliver an alert up to an hour late.
        permissions: androidPermissions('USE_EXACT_ALARM', 'SCHEDULE_EXACT_ALARM'),
        blockedPermissions: androidPermissions(
            'RECORD_AUDIO',
            'SYSTEM_ALERT_WINDOW',
            'READ_EXTERNAL_STORAGE',
            'WRITE_EXTERNAL_STORAGE',
        ),
    },
    web: { output: 'single', favicon: './assets/icons/favicon.png', themeColor: DAY_SKY },
    // Otherwise what two downloads share is added to the first screen's.
    experiments: { chunking: { mode: 'granular' } },
    plugins: [
        // Plugins edit a file in reverse order, so this one stays above expo-notifications.
        './plugins/withoutPush.ts',
        './plugins/withDatabaseSize.ts',
        './plugins/withDeviceBackup.ts',
        ['expo-notifications', { icon: './assets/icons/notification.png', color: DAY_SKY }],
        [
            'expo-audio',
            {
                microphonePermission: false,
                recordAudioAndroid: false,
                enableBackgroundPlayback: false,
            },
        ],
        // Its own backup rules would leave the history out of the phone's backup.
        ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
        [
            'expo-tracking-transparency',
            {
                userTrackingPermission:
                    'Allowing this lets the ads in the free app be personalised.',
            },
        ],
        // The lock screen's Live Activity. It is updated from the phone, so it needs no push.
        [
            'expo-widgets',
            { bundleIdentifier: `${appId}.LockScreen`, groupIdentifier: `group.${appId}` },
        ],
        ['expo-localization', { supportedLocales: ['en', 'ja'] }],
        [
            'expo-splash-screen',
            {
                image: './assets/icons/splash.png',
                imageWidth: 160,
                backgroundColor: DAY_SKY,
                dark: { backgroundColor: NIGHT_SKY },
            },
        ],
    ],
};

export default config;
