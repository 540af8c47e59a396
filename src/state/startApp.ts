import { AppState } from 'react-native';

import { i18n } from '@src/i18n';
import { notifier } from '@src/platform/notifier';
import { tabTurn } from '@src/platform/tabTurn';
import { isSettingKey } from '@src/storage/keys';

import { startClimbFromAlert } from './climbActions';
import { engine, isInFront, signals } from './engine';
import { startPurchases } from './purchases';
import { startSound } from './sound';
import { startSync, syncSoon } from './startSync';
import { alertPermission } from './useAlertPermission';
import { loadSettings } from './usePreferences';

const rescheduleAlerts = (): void => signals.match(engine.view.getState().timer);

const followAppState = (): void => {
    let wasInFront = isInFront();
    AppState.addEventListener('change', () => {
        if (isInFront() === wasInFront) return;
        wasInFront = isInFront();
        if (wasInFront) {
            void engine.send({ type: 'return' }).then(syncSoon);
            void alertPermission.refresh();
        } else void engine.send({ type: 'leave' });
    });
};

const connect = (): void => {
    followAppState();
    startSync();
    startSound();
    startPurchases();
    notifier.onStartNextClimb(startClimbFromAlert);
    i18n.on('languageChanged', () => {
        void signals.register();
        rescheduleAlerts();
    });
    tabTurn.onOtherTabWrite((key) => {
        if (isSettingKey(key)) void loadSettings();
    });
    void alertPermission.refresh();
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
        .then(() => {
            void signals.register();
            return engine.open();
        })
        .finally(() => (starting = undefined));
    return starting;
};
