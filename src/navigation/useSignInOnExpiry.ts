import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useApp } from '@src/hooks/useApp';

import type { StackRoutes } from './routes';

/** A refused token leads to sign-in, but never during a climb: Ridge and Settings then ask instead. */
export const useSignInOnExpiry = (navigation: NavigationContainerRef<StackRoutes>): void => {
    const { account, engine } = useApp();
    useEffect(
        () =>
            account.view.subscribe(({ hasExpired }, before) => {
                if (!hasExpired || before.status !== 'signedIn') return;
                const isPromptInSight = navigation.getCurrentRoute()?.name === 'Ridge';
                if (engine.view.getState().timer.run === null && !isPromptInSight) {
                    navigation.navigate('SignIn');
                }
            }),
        [navigation, account, engine],
    );
};
