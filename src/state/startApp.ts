import { AppState } from 'react-native';

import { plannedAlerts } from '@src/core/timer/alerts';
import { i18n } from '@src/i18n';
import { notifier } from '@src/platform/notifier';
import { tabTurn } from '@src/platform/tabTurn';
import { isSettingKey } from '@src/storage/keys';

import { startClimbFromAlert } from './climbActions';
import { engine, isInFront, matchAlerts } from './engine';
import { followTimerInPageTitle } from './pageTitle';
import { startPurchases } from './purchases';
import { startSound } from './sound';
import { startSync, syncSoon } from './startSync';
import { refreshAlertPermission, useAlertPermission } from './useAlertPermission';
import { loadSettings } from './usePreferences';

const rescheduleAlerts = (): void => {
    if (tabTurn.isMine()) matchAlerts(plannedAlerts(engine.view.getState().timer));
};

const followAppState = (): void => {
    let wasInFront = isInFront();
    AppState.addEventListener('change', () => {
        if (isInFront() === wasInFront) return;
        wasInFront = isInFront();
        if (wasInFront) {
            void engine.send({ type: 'return' }).then(syncSoon);
            void refreshAlertPermission();
        } else void engine.send({ type: 'leave' });
    });
};

const connect = (): void => {
    followAppState();
    followTimerInPageTitle();
    startSync();
    startSound();
    startPurchases();
    notifier.onStartNextClimb(startClimbFromAlert);
    i18n.on('languageChanged', rescheduleAlerts);
    // iOS drops an alert that was scheduled before permission was given.
    useAlertPermission.subscribe(({ permission }, before) => {
        const wasRefused = before.permission !== null && before.permission !== 'granted';
        if (permission === 'granted' && wasRefused) rescheduleAlerts();
    });
    tabTurn.onOtherTabWrite((key) => {
        if (isSettingKey(key)) void loadSettings();
    });
    void refreshAlertPermission();
};

const stopWaiting = engine.view.subscribe(({ status }) => {
    if (status !== 'ready') return;
    stopWaiting();
    connect();
});

let starting: Promise<void> | undefined;

/** Opens the stored state and starts the timer. Call it again to retry after a failure. */
export const startApp = (): Promise<void> => {
    if (engine.view.getState().status === 'ready') return Promise.resolve();
    starting ??= loadSettings()
        .then(engine.open)
        .finally(() => (starting = undefined));
    return starting;
};
