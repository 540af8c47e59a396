import {
    DefaultTheme,
    NavigationContainer,
    type Theme,
    useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useLayoutEffect, useMemo } from 'react';

import { AdInterstitial } from '@src/components/ads/AdInterstitial';
import { page } from '@src/platform/page/page';
import type { Palette } from '@src/theme/palette';
import { usePalette } from '@src/theme/PaletteProvider';

import { addressesLeadingTo, linking } from './addresses';
import { laterDownload } from './downloads';
import type { StackRoutes } from './routes';
import { detachedLayout } from './screenLayouts';
import { Tabs } from './Tabs';
import { useDeviceFormats } from './useDeviceFormats';
import { useSignInOnExpiry } from './useSignInOnExpiry';

const { Navigator, Group, Screen } = createNativeStackNavigator<StackRoutes>();

const Settings = laterDownload.screen(({ screens }) => screens.Settings());
const KindDetail = laterDownload.screen(({ screens }) => screens.KindDetail());
const Gear = laterDownload.screen(({ screens }) => screens.Gear());
const Share = laterDownload.screen(({ screens }) => screens.Share());
const Purchase = laterDownload.screen(({ screens }) => screens.Purchase());
const Privacy = laterDownload.screen(({ screens }) => screens.Privacy());
const SignIn = laterDownload.screen(({ screens }) => screens.SignIn());

const navigationTheme = (palette: Palette): Theme => ({
    ...DefaultTheme,
    dark: palette.isDark,
    colors: {
        primary: palette.text.accent,
        background: palette.page,
        card: palette.card,
        text: palette.text.main,
        border: palette.hairline,
        notification: palette.text.danger,
    },
});

// The page title shows the countdown, not the route.
const documentTitle = { enabled: false };

export const Stack = () => {
    const palette = usePalette();
    const theme = useMemo(() => navigationTheme(palette), [palette]);
    const navigation = useNavigationContainerRef<StackRoutes>();
    useSignInOnExpiry(navigation);
    useLayoutEffect(() => page.layTrailTo(addressesLeadingTo), []);
    useEffect(() => void laterDownload.load(), []);
    useDeviceFormats();
    return (
        <NavigationContainer
            ref={navigation}
            theme={theme}
            linking={linking}
            documentTitle={documentTitle}
        >
            <Navigator screenOptions={{ headerShown: false }}>
                <Screen name="Tabs" component={Tabs} />
                <Group screenLayout={detachedLayout}>
                    <Screen name="Settings" component={Settings} />
                    <Screen name="KindDetail" component={KindDetail} />
                    <Screen name="Gear" component={Gear} />
                    <Screen name="Share" component={Share} />
                    <Screen name="Purchase" component={Purchase} />
                    <Screen name="Privacy" component={Privacy} />
                    <Screen name="SignIn" component={SignIn} />
                </Group>
            </Navigator>
            <AdInterstitial onOpenPurchase={() => navigation.navigate('Purchase')} />
        </NavigationContainer>
    );
};
