import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useClimbStore } from '@src/state/useClimbStore';

type ClimbSnapshot = ReturnType<typeof useClimbStore.getState>;

const ignoreChanges = () => () => undefined;

/** Follows a value only while its screen is in front: behind another one it costs nothing. */
export const useClimbValue = <Value>(select: (state: ClimbSnapshot) => Value): Value =>
    useSyncExternalStore(useIsFocused() ? useClimbStore.subscribe : ignoreChanges, () =>
        select(useClimbStore.getState()),
    );
