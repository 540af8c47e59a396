import {
    type BottomTabNavigationOptions,
    createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Glyph, type GlyphName } from '@src/components/ui/Glyph';
import { useNews } from '@src/hooks/useApp';
import { ClimbScreen } from '@src/screens/ClimbScreen/ClimbScreen';
import { GroundBackdrop } from '@src/screens/ClimbScreen/ground';
import { darkPalette } from '@src/theme/palette';
import { usePalette } from '@src/theme/PaletteProvider';

import { laterDownload } from './downloads';
import type { TabRoutes } from './routes';
import { detachedLayout, keptLayout } from './screenLayouts';

const Tab = createBottomTabNavigator<TabRoutes>();

const Guide = laterDownload.screen(({ screens }) => screens.Guide());
const Ridge = laterDownload.screen(({ screens }) => screens.Ridge());
const Records = laterDownload.screen(({ screens }) => screens.Records());

const BAR_HEIGHT = 56;

const tabOptions = (
    testID: string,
    title: string,
    glyph: GlyphName,
): BottomTabNavigationOptions => ({
    title,
    tabBarAccessibilityLabel: title,
    tabBarButtonTestID: testID,
    tabBarIcon: ({ color }) => <Glyph name={glyph} colour={color} />,
});

const onTheGround: BottomTabNavigationOptions = {
    tabBarBackground: () => <GroundBackdrop />,
    tabBarActiveTintColor: darkPalette.text.accent,
    tabBarInactiveTintColor: darkPalette.text.muted,
};

export const Tabs = () => {
    const { t } = useTranslation();
    const { text, accent } = usePalette();
    const { bottom } = useSafeAreaInsets();
    const unopenedCount = useNews((news) => news.unopenedKindIds.length);
    return (
        <Tab.Navigator
            // A browser's Back retraces every step; Android's goes to the first tab.
            backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
            screenLayout={keptLayout}
            screenOptions={{
                headerShown: false,
                tabBarActiveTintColor: text.accent,
                tabBarInactiveTintColor: text.muted,
                tabBarAllowFontScaling: false,
                tabBarLabelPosition: 'below-icon',
                tabBarLabelStyle: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
                tabBarStyle: { height: BAR_HEIGHT + bottom, borderTopWidth: 0 },
            }}
        >
            <Tab.Screen
                name="Climb"
                component={ClimbScreen}
                options={{
                    ...tabOptions('tab-climb', t('climb.tab'), 'trail-sign'),
                    ...onTheGround,
                }}
            />
            <Tab.Screen
                name="Guide"
                component={Guide}
                options={{
                    ...tabOptions('tab-guide', t('guide.tab'), 'book'),
                    ...(unopenedCount > 0 && {
                        tabBarBadge: unopenedCount,
                        tabBarBadgeStyle: { backgroundColor: accent, color: text.onAccent },
                        tabBarAccessibilityLabel: t('news.guideTab', { count: unopenedCount }),
                    }),
                }}
            />
            <Tab.Screen
                name="Ridge"
                component={Ridge}
                layout={detachedLayout}
                options={tabOptions('tab-ridge', t('ridge.tab'), 'people')}
            />
            <Tab.Screen
                name="Records"
                component={Records}
                options={tabOptions('tab-records', t('records.tab'), 'stats-chart')}
            />
        </Tab.Navigator>
    );
};
