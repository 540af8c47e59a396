import { notifyManager, QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { altitudeOf, isRunning } from '@src/core/timer/readout';
import type { TimerState } from '@src/core/timer/timerState';
import { tokenOf } from '@src/data/account/accountState';
import { HELD_PURCHASE_KEY } from '@src/data/purchase/heldPurchase';
import { createRidge } from '@src/data/ridge/ridge';
import { createSync } from '@src/data/sync/sync';
import { applyLanguage } from '@src/i18n';
import { CREDENTIALS_KEY, isBesideLogbookKey } from '@src/storage/keys';
import { createLogbook } from '@src/storage/logbook';
import { isSettingKey } from '@src/storage/settingsStorage';

import { createAccount } from './account/account';
import { createAlertPermission } from './alerts/alertPermission';
import { createSignals } from './alerts/signals';
import type { AppParts } from './appParts';
import { createBackup } from './backup/backup';
import { createNews } from './news/news';
import { createPurchases } from './purchase/purchases';
import { createSettings } from './settings/settings';
import { createSound } from './sound/sound';
import { createEngine, type OutsideEffect } from './timer/engine';

/** Builds every service on the given parts, and connects them. Nothing runs until `start`. */
export const createApp = (parts: AppParts) => {
    const { store, tabs, appState } = parts;

    // The default waits for a timer, which costs every answer a frame.
    notifyManager.setScheduler((notify) => queueMicrotask(notify));
    // History is on the device, and a phone has no browser to say whether it is online.
    const queryClient = new QueryClient({
        defaultOptions: {
            queries: { networkMode: 'always' },
            mutations: { networkMode: 'always' },
        },
    });

    const presence = createStore(appState.read);
    const isInFront = () => presence.getState().isInFront;
    const settings = createSettings(parts);
    const logbook = createLogbook(parts);
    const timer = (): TimerState => engine.view.getState().timer;

    const carryOut = (effect: OutsideEffect, state: TimerState): void => {
        if (effect.type === 'matchSignals') signals.match(state);
        // The other tabs only mirror the one that writes.
        else if (!tabs.isWriter()) return;
        else if (effect.type === 'signalEnd') void signals.signalEnd(effect.alert);
        else if (effect.type === 'cuePhaseChange') parts.haptics.tick();
        else news.beginAdBreak(effect.sessionId);
    };
    const planClimb = () => {
        const { climbMinutes, restMinutes, subject } = settings.view.getState();
        return { id: parts.randomId(), climbMinutes, restMinutes, subject };
    };
    const engine = createEngine({ ...parts, logbook, isInFront, planClimb, carryOut });
    const news = createNews({ engine, logbook });

    const sound = createSound({
        ...parts,
        settings,
        isInFront,
        readTimer: () => ({ isRunning: isRunning(timer()), altitudeM: altitudeOf(timer()) }),
        isWriter: tabs.isWriter,
        becomeWriter: logbook.open,
    });
    const signals = createSignals({
        ...parts,
        playChime: sound.playChime,
        canAlert: tabs.isWriter,
    });
    const matchSignals = () => signals.match(timer());
    const alertPermission = createAlertPermission({
        ...parts,
        register: signals.register,
        // iOS drops an alert that was scheduled before permission was given.
        onGranted: matchSignals,
    });
    const purchases = createPurchases(parts);
    const backup = createBackup({ ...parts, logbook, settings });

    const wipeTheRest = async () => {
        await store.multiRemove((await store.getAllKeys()).filter(isBesideLogbookKey));
        await settings.load();
        queryClient.clear();
    };
    const account = createAccount({ ...parts, logbook, wipeTheRest });
    const onChange = (): void => ridge.refresh();
    const sync = createSync({ ...parts, account, logbook, timer, onChange });
    const ridge = createRidge({ ...parts, account, logbook, sync, queryClient });

    const followOwnState = () => {
        engine.view.subscribe((view, before) => {
            sound.match();
            if (view.isSaveFailing !== before.isSaveFailing)
                tabs.askBeforeClosing(view.isSaveFailing);
        });
        logbook.view.subscribe(sync.followDevice);
        account.view.subscribe((state, before) => {
            sync.followDevice();
            if (tokenOf(state) === tokenOf(before)) return;
            void sync.restart();
            ridge.refresh();
        });
        settings.view.subscribe((view, before) => {
            sound.match();
            if (view.language === before.language) return;
            void signals.register();
            matchSignals();
        });
        presence.subscribe((now, before) => {
            sound.match();
            if (now.isInFront === before.isInFront) return;
            if (!now.isInFront) return void engine.leave();
            void sync.runAfter(engine.comeBack);
            if (account.view.getState().status === 'unreadable') void account.load();
            void alertPermission.refresh();
            void purchases.reconcile();
        });
    };

    const followDevice = () => {
        appState.watch(presence.setState);
        parts.onOnline(() => void sync.run());
        parts.notifier.onStartNextClimb((alertKey) => void engine.start(alertKey));
        tabs.watch({
            onClose: () => void logbook.open(),
            onWrite: (key) => {
                // Another tab may have taken over, and with it the alerts and the sound.
                if (!tabs.isWriter()) matchSignals();
                sound.recheckTab();
                void logbook.followOtherTab(key);
                if (isSettingKey(key)) void settings.load();
                if (key === CREDENTIALS_KEY) void account.load();
                if (key === HELD_PURCHASE_KEY) void purchases.load();
            },
        });
    };

    // First of the listeners, so that the others find the texts in the new language.
    settings.view.subscribe(({ language }, before) => {
        if (language !== before.language) applyLanguage(language);
    });

    const launch = async (): Promise<boolean> => {
        await settings.load();
        void signals.register();
        presence.setState(appState.read());
        await engine.open();
        if (logbook.view.getState().status !== 'ready') return false;
        followOwnState();
        followDevice();
        presence.setState(appState.read());
        sound.match();
        void alertPermission.refresh();
        void purchases.open();
        await account.load();
        return true;
    };

    let launched = Promise.resolve(false);

    /** Opens what is stored and starts the timer. Call it again to retry after a failure. */
    const start = async (): Promise<void> => {
        await (launched = launched.then((hasLaunched) => hasLaunched || launch()));
    };

    const services = { engine, logbook, settings, news, signals, alertPermission, sound };
    const online = { account, sync, ridge };
    return { ...services, ...online, purchases, backup, presence, queryClient, store, start };
};

export type App = ReturnType<typeof createApp>;
