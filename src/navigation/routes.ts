import type { NavigatorScreenParams } from '@react-navigation/native';

import type { KindId } from '@src/core/catalogue/kinds';

/* eslint-disable @typescript-eslint/consistent-type-definitions -- a navigator needs the implicit index signature of a type alias */
export type TabRoutes = {
    Climb: undefined;
    Guide: undefined;
    Ridge: undefined;
    Records: undefined;
};

export type StackRoutes = {
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    Settings: undefined;
    KindDetail: { kindId: KindId };
    Gear: undefined;
    Share: undefined;
    Purchase: undefined;
    SignIn: undefined;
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
