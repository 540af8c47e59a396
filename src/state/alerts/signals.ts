import { createStore, type StoreApi } from 'zustand/vanilla';

import { SECOND_MS } from '@src/core/calendar';
import { createSerialQueue } from '@src/core/scheduling';
import {
    ALERT_KINDS,
    type AlertKind,
    type PlannedAlert,
    plannedAlerts,
} from '@src/core/timer/alerts';
import { statusOf } from '@src/core/timer/status';
import type { TimerState } from '@src/core/timer/timerState';
import type { Haptics } from '@src/platform/alerts/haptics';
import type { Notifier } from '@src/platform/alerts/notifier.types';
import type { LockScreen } from '@src/platform/lockScreen/lockScreen.types';

import { wordAlert, wordStage, wordTestAlert } from './wording';

/** Long enough to lock the phone, which is how a real alert finds it. */
export const TEST_ALERT_SECONDS = 5;

/** Timers stop once the phone is locked, so a call that fails is repeated at once. */
const ATTEMPTS = 3;

interface SignalParts {
    notifier: Pick<Notifier, 'register' | 'schedule' | 'cancel'>;
    lockScreen: LockScreen;
    haptics: Pick<Haptics, 'buzz'>;
    /** Gives true if it was heard. */
    playChime: (kind: AlertKind) => Promise<boolean>;
    clock: () => number;
    /** False in a browser tab that only mirrors another. */
    canAlert: () => boolean;
    report: (error: unknown, place: string) => void;
}

/** Everything that reaches a student who is not looking at the app. */
export interface Signals {
    /** `hasFailed`: the system refused the alerts that it was last asked for. */
    view: StoreApi<{ hasFailed: boolean }>;
    /** Never rejects. Repeat it when the language changes. */
    register: () => Promise<void>;
    /** Makes the pending alerts and the lock screen match the timer. */
    match: (timer: TimerState) => void;
    /** The one signal for an end with the app in front. */
    signalEnd: (alert: PlannedAlert) => Promise<void>;
    /** Rejects if the system refuses it. */
    sendTest: () => Promise<void>;
}

export const createSignals = (parts: SignalParts): Signals => {
    const { notifier, lockScreen, clock } = parts;
    const view = createStore(() => ({ hasFailed: false }));
    // One call at a time, so that a slow one cannot land after the Stop that should have undone it.
    const inAlertOrder = createSerialQueue();
    // Its own queue, so that a lock screen that hangs holds up no alert.
    const inStatusOrder = createSerialQueue();
    const reportedPlaces = new Set<string>();
    let latest: TimerState | undefined;

    /** Gives false if it failed every time. No failure here may stop the timer or another call. */
    const attempt = async (place: string, call: () => Promise<void>): Promise<boolean> => {
        for (let count = 1; ; count++) {
            try {
                await call();
                return true;
            } catch (error) {
                if (count < ATTEMPTS) continue;
                if (!reportedPlaces.has(place)) parts.report(error, place);
                reportedPlaces.add(place);
                return false;
            }
        }
    };

    const matchAlerts = async (timer: TimerState) => {
        // Cancelling every kind also clears an alert of the last climb that is still on screen.
        const calls = [
            ...ALERT_KINDS.map((kind) => () => notifier.cancel(kind)),
            ...(parts.canAlert() ? plannedAlerts(timer) : []).map(
                (alert) => () => notifier.schedule(alert.at, wordAlert(alert)),
            ),
        ];
        let hasFailed = false;
        for (const call of calls) {
            if (timer !== latest) return;
            if (!(await attempt('alerts', call))) hasFailed = true;
        }
        view.setState({ hasFailed });
    };

    return {
        view,
        register: async () => {
            await inAlertOrder(() => attempt('channels', notifier.register));
        },
        match: (timer) => {
            latest = timer;
            const alertsMatched = inAlertOrder(() => matchAlerts(timer));
            void inStatusOrder(async () => {
                // On Android the status shares an alert's id, so cancelling that removes it too.
                await alertsMatched;
                if (timer !== latest) return;
                await attempt('lockScreen', () => lockScreen.show(statusOf(timer).map(wordStage)));
            });
        },
        signalEnd: async (alert) => {
            const isFelt = parts.haptics.buzz();
            const isHeard = await parts.playChime(alert.kind);
            if (isFelt || isHeard) return;
            const text = { ...wordAlert(alert), isShownInFront: true };
            await inAlertOrder(() => attempt('alerts', () => notifier.schedule(alert.at, text)));
        },
        sendTest: () =>
            inAlertOrder(() =>
                notifier.schedule(clock() + TEST_ALERT_SECONDS * SECOND_MS, wordTestAlert()),
            ),
    };
};
