import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { noteReturnToFront } from '@src/components/ui/tapGuard';
import { AppContext, useApp, useLogbook, useSettings } from '@src/hooks/useApp';
import { i18n } from '@src/i18n';
import { page } from '@src/platform/page/page';
import { FaultScreen } from '@src/screens/FaultScreen/FaultScreen';
import { OnboardingScreen } from '@src/screens/OnboardingScreen/OnboardingScreen';
import type { App } from '@src/state/createApp';
import { PaletteProvider, usePalette } from '@src/theme/PaletteProvider';
import { bundledFonts } from '@src/theme/typeScale';

import { CrashBoundary } from './CrashBoundary';
import { laterDownload, firstDownload } from './downloads';
import { PhaseAnnouncer } from './PhaseAnnouncer';

const Stack = firstDownload.screen(({ screens }) => screens.Stack());

const ThemedStatusBar = () => <StatusBar style={usePalette().isDark ? 'light' : 'dark'} />;

const CurrentScreen = () => {
    const { start, settings } = useApp();
    const status = useLogbook((state) => state.status);
    const hasOnboarded = useSettings((state) => state.hasOnboarded);

    // After the account is deleted, onboarding leads to Climb and not back to Settings.
    useEffect(
        () =>
            settings.view.subscribe((now, before) => {
                if (before.hasOnboarded && !now.hasOnboarded) page.resetAddress();
            }),
        [settings],
    );

    if (status === 'loading') return null;
    if (status === 'unavailable')
        return <FaultScreen fault={status} onRetry={() => void start()} />;
    if (status === 'newer') return <FaultScreen fault={status} onRetry={page.loadNewest} />;
    if (!hasOnboarded) return <OnboardingScreen />;
    return (
        <>
            <Stack />
            <PhaseAnnouncer />
        </>
    );
};

const Shell = () => {
    const { language } = useTranslation().i18n;
    const theme = useSettings((state) => state.theme);
    const hasLoaded = useLogbook((state) => state.status !== 'loading');
    const [hasFonts, fontError] = useFonts(bundledFonts);
    // A browser swaps a font in when it arrives; a phone keeps whichever it first drew with.
    const canDraw = hasLoaded && (Platform.OS === 'web' || hasFonts || fontError !== null);

    // A browser picks its screen-reader voice and its kanji shapes by the page's language.
    useEffect(() => {
        if (Platform.OS === 'web') document.documentElement.lang = language;
    }, [language]);
    useEffect(() => {
        if (!canDraw) return;
        SplashScreen.hide();
        // Not sooner, so that nothing shares a slow link with the first screen.
        void firstDownload.load().then(page.keepForOffline);
        page.onFirstInput(() => void laterDownload.load());
    }, [canDraw]);

    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <PaletteProvider choice={theme}>
                <ThemedStatusBar />
                <CrashBoundary>{canDraw && <CurrentScreen />}</CrashBoundary>
            </PaletteProvider>
        </SafeAreaProvider>
    );
};

export const Root = ({ app }: { app: App }) => {
    useEffect(() => {
        void app.start();
        return app.presence.subscribe(({ isActive }) => isActive && noteReturnToFront());
    }, [app]);

    return (
        <AppContext value={app}>
            <QueryClientProvider client={app.queryClient}>
                <I18nextProvider i18n={i18n}>
                    <Shell />
                </I18nextProvider>
            </QueryClientProvider>
        </AppContext>
    );
};
