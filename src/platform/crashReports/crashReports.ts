import type * as SentryLibrary from '@sentry/react-native';

import { scrubReport } from './scrub';

const secrets = new Set<string>();

let sentry: typeof SentryLibrary | undefined;

export const startCrashReports = (): void => {
    // The setting is inlined, so without a DSN the bundler drops this block and the library.
    if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
        // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would always be bundled
        sentry = require('@sentry/react-native') as typeof SentryLibrary;
        sentry.init({
            dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
            // The native half keeps undelivered events on disk, and sends some of them unscrubbed.
            enableNative: false,
            enableNativeNagger: false,
            sendClientReports: false,
            enableAutoSessionTracking: false,
            enableAutoPerformanceTracing: false,
            // Taps and console lines quote the screen, where other climbers' names are.
            beforeBreadcrumb: (crumb) => (crumb.type === 'http' ? crumb : null),
            beforeSend: ({ sdkProcessingMetadata, ...event }) => scrubReport(event, secrets),
        });
    }
};

/** For a failure that the app caught. `place` says where, and becomes a tag. */
export const reportError = (error: unknown, place: string): void => {
    sentry?.captureException(error, { tags: { place } });
};

/** Masks these values in every later report, also after a sign-out. */
export const concealFromReports = (...values: string[]): void => {
    for (const value of values) if (value !== '') secrets.add(value);
};
