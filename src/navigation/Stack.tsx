import {
    DefaultTheme,
    NavigationContainer,
    type Theme,
    useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { AdInterstitial } from '@src/components/ads/AdInterstitial';
import { GearScreen } from '@src/screens/GearScreen/GearScreen';
import { KindDetailScreen } from '@src/screens/KindDetailScreen/KindDetailScreen';
import { PurchaseScreen } from '@src/screens/PurchaseScreen/PurchaseScreen';
import { SettingsScreen } from '@src/screens/SettingsScreen/SettingsScreen';
import { ShareScreen } from '@src/screens/ShareScreen/ShareScreen';
import { SignInScreen } from '@src/screens/SignInScreen/SignInScreen';
import type { Palette } from '@src/theme/palette';
import { usePalette } from '@src/theme/PaletteProvider';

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
                <Screen name="Settings" getComponent={() => SettingsScreen} />
                <Screen name="KindDetail" getComponent={() => KindDetailScreen} />
                <Screen name="Gear" getComponent={() => GearScreen} />
                <Screen name="Share" getComponent={() => ShareScreen} />
                <Screen name="Purchase" getComponent={() => PurchaseScreen} />
                <Screen name="SignIn" getComponent={() => SignInScreen} />
            </Navigator>
            <AdInterstitial onOpenPurchase={() => navigation.navigate('Purchase')} />
        </NavigationContainer>
    );
};
