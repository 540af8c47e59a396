import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

const ignoreChanges = () => () => undefined;

/** Follows a value only while its screen is in front: behind another one it costs nothing. */
export const useWhileFocused = <Value>(
    subscribe: (onChange: () => void) => () => void,
    read: () => Value,
): Value => useSyncExternalStore(useIsFocused() ? subscribe : ignoreChanges, read);
