import {
    DefaultTheme,
    NavigationContainer,
    type Theme,
    useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { AdInterstitial } from '@src/components/ads/AdInterstitial';
import type { Palette } from '@src/theme/palette';
import { usePalette } from '@src/theme/PaletteProvider';

import { deferredScreens } from './deferredScreens';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';
import { useSignInOnExpiry } from './useSignInOnExpiry';

const { Navigator, Screen } = createNativeStackNavigator<StackRoutes>();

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
    return (
        <NavigationContainer ref={navigation} theme={theme} documentTitle={documentTitle}>
            <Navigator screenOptions={{ headerShown: false }}>
                <Screen name="Tabs" component={Tabs} />
                <Screen name="Settings" getComponent={deferredScreens.Settings} />
                <Screen name="KindDetail" getComponent={deferredScreens.KindDetail} />
                <Screen name="Gear" getComponent={deferredScreens.Gear} />
                <Screen name="Share" getComponent={deferredScreens.Share} />
                <Screen name="Purchase" getComponent={deferredScreens.Purchase} />
                <Screen name="SignIn" getComponent={deferredScreens.SignIn} />
            </Navigator>
            <AdInterstitial onOpenPurchase={() => navigation.navigate('Purchase')} />
        </NavigationContainer>
    );
};
