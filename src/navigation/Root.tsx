import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from '@src/data/queryClient';
import { startCrashReports } from '@src/platform/crashReports';
import { FaultScreen } from '@src/screens/FaultScreen/FaultScreen';
import { OnboardingScreen } from '@src/screens/OnboardingScreen/OnboardingScreen';
import { startApp } from '@src/state/startApp';
import { useClimbStore } from '@src/state/useClimbStore';
import { usePreferences } from '@src/state/usePreferences';
import { PaletteProvider, usePalette } from '@src/theme/PaletteProvider';
import { bundledFonts } from '@src/theme/typeScale';

import { CrashBoundary } from './CrashBoundary';
import { PhaseAnnouncer } from './PhaseAnnouncer';
import { Stack } from './Stack';
import { useDeviceFormats } from './useDeviceFormats';
import { usePageLanguage } from './usePageLanguage';

startCrashReports();
void SplashScreen.preventAutoHideAsync();

const start = () => void startApp();

const ThemedStatusBar = () => <StatusBar style={usePalette().isDark ? 'light' : 'dark'} />;

const CurrentScreen = () => {
    const status = useClimbStore((state) => state.status);
    const hasOnboarded = usePreferences((state) => state.settings.hasOnboarded);

    if (status === 'loading') return null;
    if (status === 'unavailable') return <FaultScreen fault={status} onRetry={start} />;
    if (status === 'newer') return <FaultScreen fault={status} />;
    if (!hasOnboarded) return <OnboardingScreen />;
    return (
        <>
            <Stack />

            <PhaseAnnouncer />
        </>
    );
};

export const Root = () => {
    const theme = usePreferences((state) => state.settings.theme);
    const hasLoaded = useClimbStore((state) => state.status !== 'loading');
    const [hasFonts, fontError] = useFonts(bundledFonts);
    // A browser swaps a font in when it arrives; a phone keeps whichever it first drew with.
    const canDraw = hasLoaded && (Platform.OS === 'web' || hasFonts || fontError !== null);

    usePageLanguage();
    useDeviceFormats();
    useEffect(start, []);
    useEffect(() => {
        if (canDraw) SplashScreen.hide();
    }, [canDraw]);

    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <PaletteProvider choice={theme}>
                <ThemedStatusBar />
                <QueryClientProvider client={queryClient}>
                    <CrashBoundary>{canDraw && <CurrentScreen />}</CrashBoundary>
                </QueryClientProvider>
            </PaletteProvider>
        </SafeAreaProvider>
    );
};
