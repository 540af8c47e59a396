import Constants from 'expo-constants';

import { testStore } from './billing.testStore';

/** Null in a build with no store. A `Billing` for the real stores takes the place of that null. */
export const billing = Constants.expoConfig?.extra?.isTestStore === true ? testStore : null;
