const { join } = require('node:path');

const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

const config = process.env.EXPO_PUBLIC_SENTRY_DSN
    ? getSentryExpoConfig(__dirname, { includeWebReplay: false, includeWebFeedback: false })
    : getDefaultConfig(__dirname);

// Babel inlines these settings and the app config, but Metro keys its cache by source text alone.
// Without this, a release build could inherit the backend's address from an earlier run.
const inlinedSettings = Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort();
const { exp: appConfig } = getConfig(__dirname, { isPublicConfig: true });
config.cacheVersion = JSON.stringify([config.cacheVersion, inlinedSettings, appConfig]);

// A screen's code runs when the screen is first opened, so a launch runs only Climb's.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (...args) => {
    const options = await getTransformOptions(...args);
    return { ...options, transform: { ...options.transform, inlineRequires: true } };
};

const { TEST_STORE, APP_VARIANT = 'production' } = process.env;

const withTestStore = (resolve) => (context, name, platform) => {
    // A TEST_STORE left in the shell must not give a store build free purchases.
    const isForStore = APP_VARIANT === 'production' && platform !== 'web' && !context.dev;
    return name === '@src/platform/billing/billing' && TEST_STORE === '1' && !isForStore
        ? { type: 'sourceFile', filePath: join(__dirname, 'dev/testStore/billing.ts') }
        : resolve(context, name, platform);
};

const withFontSubsets = (resolve, subsets) => (context, name, platform) => {
    const found = resolve(context, name, platform);
    const subset = subsets.get(found.filePath ?? found.filePaths?.[0]);
    // Development keeps the whole fonts, so that a new icon needs no restart.
    if (!subset || context.dev) return found;
    return found.filePaths ? { ...found, filePaths: [subset] } : { ...found, filePath: subset };
};

const resolveRequest =
    config.resolver.resolveRequest ??
    ((context, ...request) => context.resolveRequest(context, ...request));

module.exports = async () => {
    const { writeFontSubsets } = await import('./scripts/fontSubsets.mjs');
    const subsets = await writeFontSubsets(join(__dirname, 'src'), join(__dirname, 'build/fonts'));
    config.resolver.resolveRequest = withFontSubsets(withTestStore(resolveRequest), subsets);
    return config;
};
