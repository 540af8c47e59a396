import type { AlertKind } from '@src/core/timer/alerts';

export interface AlertText {
    /** Doubles as the alert's id, so scheduling a kind again replaces the pending one. */
    kind: AlertKind;
    title: string;
    body: string;
}

/** `unavailable`: this browser has no notifications. `blocked`: only system settings can allow them. */
export type AlertPermission = 'granted' | 'askable' | 'blocked' | 'unavailable';

export interface Notifier {
    schedule: (at: number, text: AlertText) => Promise<AlertKind>;
    /** Withdraws the alert, whether it is pending or already shown. */
    cancel: (id: AlertKind) => Promise<void>;
    getPermission: () => Promise<AlertPermission>;
    requestPermission: () => Promise<AlertPermission>;
    /** Reports each "Start next climb" press, the one that launched the app included, with a key unique to its alert. */
    onStartNextClimb: (listener: (alertKey: string) => void) => () => void;
}
