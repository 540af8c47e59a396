import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { type Day, localDayOf } from '@src/core/calendar';
import { useClimbStore } from '@src/state/useClimbStore';

const notListening = () => () => undefined;
const readToday = () => localDayOf(Date.now());

/** The timer wakes at midnight and on each return to the app, so this needs no timer of its own. */
export const useToday = (): Day =>
    useSyncExternalStore(useIsFocused() ? useClimbStore.subscribe : notListening, readToday);
