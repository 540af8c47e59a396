import { useEffect } from 'react';

import { useIsWatched } from '@src/hooks/useTimer';

/** Calls `leave` once the screen has been in sight for this long at a stretch. */
export const useLeaveAfter = (seconds: number, leave: () => void): void => {
    const isInSight = useIsWatched();
    useEffect(() => {
        if (!isInSight) return;
        const timer = setTimeout(leave, seconds * 1000);
        return () => clearTimeout(timer);
    }, [isInSight, seconds, leave]);
};
