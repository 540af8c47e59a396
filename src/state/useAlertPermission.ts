import { Linking, Platform } from 'react-native';
import { create } from 'zustand';

import { notifier } from '@src/platform/notifier';
import type { AlertPermission } from '@src/platform/notifier.types';

export const useAlertPermission = create<{ permission: AlertPermission | null }>(() => ({
    permission: null,
}));

const learnPermission = async (answer: Promise<AlertPermission>): Promise<void> => {
    useAlertPermission.setState({ permission: await answer.catch(() => 'unavailable' as const) });
};

export const refreshAlertPermission = (): Promise<void> =>
    learnPermission(notifier.getPermission());

export const askForAlerts = (): Promise<void> =>
    useAlertPermission.getState().permission === 'blocked' && Platform.OS !== 'web'
        ? Linking.openSettings()
        : learnPermission(notifier.requestPermission());
