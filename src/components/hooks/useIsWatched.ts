import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { isInFront } from '@src/state/engine';

const onAppStateChange = (listener: () => void) => {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
};

/** True while this screen is the one in front, in an app that is in front. */
export const useIsWatched = (): boolean => {
    const isFocused = useIsFocused();
    return useSyncExternalStore(onAppStateChange, isInFront) && isFocused;
};
