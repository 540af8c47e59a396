import {
    findFocusedRoute,
    getStateFromPath,
    type LinkingOptions,
    type NavigationState,
    type PartialState,
} from '@react-navigation/native';
import { Platform } from 'react-native';

import { kindById, KINDS } from '@src/core/catalogue/kinds';

import { STACKED_ADDRESSES, type StackRoutes, TAB_ADDRESSES } from './routes';

type Routes = PartialState<NavigationState>['routes'];

// By its number, since its id would give away a silhouette's name.
const KindDetail = {
    path: STACKED_ADDRESSES.KindDetail,
    parse: { kindId: (number: string) => KINDS[Number(number) - 1]?.id ?? '' },
    stringify: {
        kindId: (kindId: string) => String(KINDS.findIndex(({ id }) => id === kindId) + 1),
    },
};

const config = { screens: { Tabs: { screens: TAB_ADDRESSES }, ...STACKED_ADDRESSES, KindDetail } };

/** The screen that has exactly this address, if one does. */
const routeAt = (address: string): Routes[number] | undefined => {
    const state = getStateFromPath<StackRoutes>(address, config);
    const params = (state && findFocusedRoute(state)?.params) ?? {};
    return 'kindId' in params && !kindById(String(params.kindId)) ? undefined : state?.routes[0];
};

/** From the tab at the bottom to the screen on top. A step that names nothing is left out. */
const layersAt = (address: string): { address: string; route: Routes[number] }[] => {
    const route = routeAt(address);
    const parent = address.replace(/\/?[^/]*\/*$/, '') || '/';
    const beneath = route?.name === 'Tabs' || address === '/' ? [] : layersAt(parent);
    return route ? [...beneath, { address, route }] : beneath;
};

export const addressesLeadingTo = (address: string): string[] =>
    layersAt(address).map((layer) => layer.address);

export const linking: LinkingOptions<StackRoutes> = {
    enabled: Platform.OS === 'web',
    prefixes: [],
    config,
    // No screen takes anything from a query.
    getStateFromPath: (path) => ({
        routes: layersAt(path.replace(/\?.*/, '')).map(({ route }) => route),
    }),
};
