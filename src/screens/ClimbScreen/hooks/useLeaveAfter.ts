import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const subscribe = (onChange: () => void) => {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
};

const isAppInFront = () => AppState.currentState !== 'background';

/** Calls `leave` once the screen has been in sight for this long at a stretch. */
export const useLeaveAfter = (seconds: number, leave: () => void): void => {
    const isFocused = useIsFocused();
    const isInSight = useSyncExternalStore(subscribe, isAppInFront) && isFocused;
    useEffect(() => {
        if (!isInSight) return;
        const timer = setTimeout(leave, seconds * 1000);
        return () => clearTimeout(timer);
    }, [isInSight, seconds, leave]);
};
