import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { isUnderWay } from '@src/core/timer/readout';
import { askToTrack } from '@src/platform/ads/tracking';

import { useApp, useEntitlement, useNews, usePresence } from './useApp';

/** Ads are for the free tier, and never for a climb, running or paused. */
export const useAreAdsAllowed = (): boolean => {
    const isFree = useEntitlement(({ isLoaded, isPremium }) => isLoaded && !isPremium);
    const isBetweenClimbs = useStore(useApp().engine.view, ({ timer }) => !isUnderWay(timer));
    return isFree && isBetweenClimbs;
};

/** True from a rest's start in front until its ad is closed or that rest is over. */
export const useIsAdBreak = (): boolean => {
    const sessionId = useNews((news) => news.adBreakSessionId);
    return useStore(useApp().engine.view, ({ timer }) => timer.run?.session.id === sessionId);
};

/** Asks for the tracking permission once an ad is due. Null until there is an answer. */
export const useTrackingAnswer = (isAdDue: boolean): boolean | null => {
    const [answer, setAnswer] = useState<boolean | null>(null);
    // iOS shows its prompt only to an active app, and otherwise answers without asking.
    const canAsk = usePresence(({ isActive }) => isActive) && isAdDue;
    useEffect(() => {
        if (canAsk) void askToTrack().then(setAnswer);
    }, [canAsk]);
    return answer;
};
