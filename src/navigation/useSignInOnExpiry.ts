import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAccount } from '@src/state/useAccount';
import { useClimbStore } from '@src/state/useClimbStore';

import type { StackRoutes } from './routes';

/** A refused token leads to sign-in, but never during a climb: Ridge and Settings then ask instead. */
export const useSignInOnExpiry = (navigation: NavigationContainerRef<StackRoutes>): void => {
    useEffect(
        () =>
            useAccount.subscribe(({ hasExpired }, before) => {
                if (!hasExpired || before.status !== 'signedIn') return;
                const isPromptInSight = navigation.getCurrentRoute()?.name === 'Ridge';
                if (useClimbStore.getState().timer.run === null && !isPromptInSight) {
                    navigation.navigate('SignIn');
                }
            }),
        [navigation],
    );
};
