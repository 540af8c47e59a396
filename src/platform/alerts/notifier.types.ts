import type { AlertKind } from '@src/core/timer/alerts';

export type AlertId = AlertKind | 'test';

export interface AlertText {
    /** Scheduling an id again replaces the pending alert. */
    id: AlertId;
    title: string;
    body: string;
    /** Otherwise it shows only while the app is away. */
    isShownInFront: boolean;
}

/** `unavailable`: this browser cannot show one. `blocked`: only system settings can allow them. */
export type AlertPermission = 'granted' | 'askable' | 'blocked' | 'unavailable';

/** System settings that hold back an alert which is allowed. `inexact`: it may come late. */
export const ALERT_HINDRANCES = ['muted', 'doNotDisturb', 'inexact'] as const;

export type AlertHindrance = (typeof ALERT_HINDRANCES)[number];

export interface Notifier {
    /** Sets up channels and actions in today's language. Alerts work without it, only plainer. */
    register: () => Promise<void>;
    /** An alert whose time has come is shown at once. */
    schedule: (at: number, text: AlertText) => Promise<void>;
    /** Withdraws the alert, whether it is pending or already shown. */
    cancel: (id: AlertId) => Promise<void>;
    getPermission: () => Promise<AlertPermission>;
    getHindrances: () => Promise<AlertHindrance[]>;
    requestPermission: () => Promise<AlertPermission>;
    /** Where the permission can change with the app in front. */
    onPermissionChange?: (listener: () => void) => void;
    /** Reports each "Start next climb" press, the one that launched the app included, with a key unique to its alert. */
    onStartNextClimb: (listener: (alertKey: string) => void) => () => void;
}
