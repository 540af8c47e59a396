// The screens that a launch does not need. In a browser they are one download, made after the first
// screen is up. Each one's code runs only when it is first opened.
import { GearScreen } from '@src/screens/GearScreen/GearScreen';
import { GuideScreen } from '@src/screens/GuideScreen/GuideScreen';
import { KindDetailScreen } from '@src/screens/KindDetailScreen/KindDetailScreen';
import { PrivacyScreen } from '@src/screens/PrivacyScreen/PrivacyScreen';
import { PurchaseScreen } from '@src/screens/PurchaseScreen/PurchaseScreen';
import { RecordsScreen } from '@src/screens/RecordsScreen/RecordsScreen';
import { RidgeScreen } from '@src/screens/RidgeScreen/RidgeScreen';
import { SettingsScreen } from '@src/screens/SettingsScreen/SettingsScreen';
import { ShareScreen } from '@src/screens/ShareScreen/ShareScreen';
import { SignInScreen } from '@src/screens/SignInScreen/SignInScreen';

export const screens = {
    Gear: () => GearScreen,
    Guide: () => GuideScreen,
    KindDetail: () => KindDetailScreen,
    Privacy: () => PrivacyScreen,
    Purchase: () => PurchaseScreen,
    Records: () => RecordsScreen,
    Ridge: () => RidgeScreen,
    Settings: () => SettingsScreen,
    Share: () => ShareScreen,
    SignIn: () => SignInScreen,
};
