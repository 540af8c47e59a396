/* eslint-disable @typescript-eslint/no-require-imports -- only `require` defers a module without splitting the bundle */
import type { ComponentType } from 'react';

type ScreenModule<Name extends string> = Record<Name, ComponentType>;

/** Every screen but Climb, loaded when first opened so that launch runs none of their code. */
export const deferredScreens = {
    Gear: () =>
        (require('@src/screens/GearScreen/GearScreen') as ScreenModule<'GearScreen'>).GearScreen,
    Guide: () =>
        (require('@src/screens/GuideScreen/GuideScreen') as ScreenModule<'GuideScreen'>)
            .GuideScreen,
    KindDetail: () =>
        (
            require('@src/screens/KindDetailScreen/KindDetailScreen') as ScreenModule<'KindDetailScreen'>
        ).KindDetailScreen,
    Purchase: () =>
        (require('@src/screens/PurchaseScreen/PurchaseScreen') as ScreenModule<'PurchaseScreen'>)
            .PurchaseScreen,
    Records: () =>
        (require('@src/screens/RecordsScreen/RecordsScreen') as ScreenModule<'RecordsScreen'>)
            .RecordsScreen,
    Ridge: () =>
        (require('@src/screens/RidgeScreen/RidgeScreen') as ScreenModule<'RidgeScreen'>)
            .RidgeScreen,
    Settings: () =>
        (require('@src/screens/SettingsScreen/SettingsScreen') as ScreenModule<'SettingsScreen'>)
            .SettingsScreen,
    Share: () =>
        (require('@src/screens/ShareScreen/ShareScreen') as ScreenModule<'ShareScreen'>)
            .ShareScreen,
    SignIn: () =>
        (require('@src/screens/SignInScreen/SignInScreen') as ScreenModule<'SignInScreen'>)
            .SignInScreen,
};
