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
    Privacy: undefined;
    SignIn: undefined;
};
/* eslint-enable @typescript-eslint/consistent-type-definitions */

/** Each screen's address in a browser. None may be a route of the API, which shares the origin. */
export const TAB_ADDRESSES: Record<keyof TabRoutes, string> = {
    Climb: '',
    Guide: 'guide',
    Ridge: 'climbers',
    Records: 'records',
};

/** Opened by its address, a screen lies on the one whose address is a step shorter. */
export const STACKED_ADDRESSES: Record<Exclude<keyof StackRoutes, 'Tabs'>, string> = {
    Settings: 'settings',
    KindDetail: 'guide/:kindId',
    Gear: 'gear',
    Share: 'records/share',
    Purchase: 'premium',
    Privacy: 'settings/privacy',
    SignIn: 'settings/sign-in',
};

// Types `useNavigation()` in every screen without an import from this layer.
declare global {
    // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged with the library's
        interface RootParamList extends StackRoutes {}
    }
}
