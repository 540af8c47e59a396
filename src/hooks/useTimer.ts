import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

import type { Day } from '@src/core/calendar';
import { altitudeOf } from '@src/core/timer/readout';
import type { TimerView } from '@src/state/timer/engine';

import { useApp, usePresence } from './useApp';

const ignoreChanges = () => () => undefined;

/** Follows a value only while its screen is in front: behind another one it costs nothing. */
export const useWhileFocused = <View, Value>(
    view: StoreApi<View>,
    select: (view: View) => Value,
): Value =>
    useSyncExternalStore(useIsFocused() ? view.subscribe : ignoreChanges, () =>
        select(view.getState()),
    );

/** For a screen. The timer changes every second, so select only the value that is shown. */
export const useTimer = <Value>(select: (view: TimerView) => Value): Value =>
    useWhileFocused(useApp().engine.view, select);

export const useAltitude = (): number => useTimer(({ timer }) => altitudeOf(timer));

export const useToday = (): Day => useTimer(({ day }) => day);

/** True while this screen is the one in front, in an app that is in front. */
export const useIsWatched = (): boolean => {
    const isFocused = useIsFocused();
    return usePresence(({ isInFront }) => isInFront) && isFocused;
};
