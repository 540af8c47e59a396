import type { NavigatorScreenParams } from '@react-navigation/native';

/* eslint-disable @typescript-eslint/consistent-type-definitions -- a navigator needs the implicit index signature of a type alias */
export type TabRoutes = {
    Climb: undefined;
};

export type StackRoutes = {
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    Settings: undefined;
};
/* eslint-enable @typescript-eslint/consistent-type-definitions */

// Types `useNavigation()` in every screen without an import from this layer.
declare global {
    // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged with the library's
        interface RootParamList extends StackRoutes {}
    }
}
