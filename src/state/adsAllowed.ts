import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { phaseOf } from '@src/core/timer/readout';
import { askToTrack } from '@src/platform/tracking';

import { useClimbStore } from './useClimbStore';
import { useEntitlement } from './useEntitlement';

/** Ads are for the free tier, and never for a climb, running or paused. */
export const useAreAdsAllowed = (): boolean => {
    const isFree = useEntitlement(({ isLoaded, isPremium }) => isLoaded && !isPremium);
    const isBetweenClimbs = useClimbStore(({ timer }) =>
        ['idle', 'resting'].includes(phaseOf(timer)),
    );
    return isFree && isBetweenClimbs;
};

/** Asks for the tracking permission once an ad is due. Null until there is an answer. */
export const useTrackingAnswer = (isAdDue: boolean): boolean | null => {
    const [answer, setAnswer] = useState<boolean | null>(null);

    useEffect(() => {
        if (!isAdDue) return;
        // iOS shows its prompt only to an active app, and otherwise answers without asking.
        const ask = () => {
            if (AppState.currentState === 'active') void askToTrack().then(setAnswer);
        };
        ask();
        const subscription = AppState.addEventListener('change', ask);
        return () => subscription.remove();
    }, [isAdDue]);

    return answer;
};
