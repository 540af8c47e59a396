import { useEffect } from 'react';

import { MINUTE_MS } from '@src/core/calendar';

import { useApp } from './useApp';
import { useIsWatched } from './useTimer';

/** Syncs when this screen comes into sight after a quiet minute, to show other devices' climbs. */
export const useFreshSync = (): void => {
    const { sync } = useApp();
    const isWatched = useIsWatched();
    useEffect(() => {
        if (isWatched) void sync.runIfQuietFor(MINUTE_MS);
    }, [sync, isWatched]);
};
