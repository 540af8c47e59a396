import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { SettingsScreen } from '@src/screens/SettingsScreen/SettingsScreen';
import type { Palette } from '@src/theme/palette';
import { usePalette } from '@src/theme/PaletteProvider';

import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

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
    return (
        <NavigationContainer theme={theme} documentTitle={documentTitle}>
            <Navigator screenOptions={{ headerShown: false }}>
                <Screen name="Tabs" component={Tabs} />
                <Screen name="Settings" component={SettingsScreen} />
            </Navigator>
        </NavigationContainer>
    );
};
