import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { isUnderWay } from '@src/core/timer/readout';
import { useApp } from '@src/hooks/useApp';

import type { StackRoutes } from './routes';

/** A token that no longer works leads to sign-in once a launch, but only when no climb is on. */
export const useSignInOnExpiry = (navigation: NavigationContainerRef<StackRoutes>): void => {
    const { account, engine } = useApp();
    useEffect(() => {
        let isTold = false;
        const check = () => {
            const { status } = account.view.getState();
            if (status !== 'refused' && status !== 'gone') {
                isTold = false;
                return;
            }
            if (isTold || isUnderWay(engine.view.getState().timer) || !navigation.isReady()) return;
            isTold = true;
            // The Ridge shows the same prompt.
            if (navigation.getCurrentRoute()?.name !== 'Ridge') navigation.navigate('SignIn');
        };
        check();
        const stops = [
            account.view.subscribe(check),
            engine.view.subscribe(check),
            navigation.addListener('ready', check),
        ];
        return () => stops.forEach((stop) => stop());
    }, [navigation, account, engine]);
};
