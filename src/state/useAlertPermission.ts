import { Linking, Platform } from 'react-native';
import { useStore } from 'zustand';

import { reportError } from '@src/platform/crashReports';
import { notifier } from '@src/platform/notifier';

import { type AlertStanding, createAlertPermission } from './alerts/alertPermission';
import { engine, signals } from './engine';

export const alertPermission = createAlertPermission({
    notifier,
    register: signals.register,
    // iOS drops an alert that was scheduled before permission was given.
    onGranted: () => signals.match(engine.view.getState().timer),
    report: reportError,
});

export const useAlertPermission = <Value>(select: (standing: AlertStanding) => Value): Value =>
    useStore(alertPermission.view, select);

export const askForAlerts = (): Promise<void> =>
    alertPermission.view.getState().permission === 'blocked' && Platform.OS !== 'web'
        ? Linking.openSettings()
        : alertPermission.request();
