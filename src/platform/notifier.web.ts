import type { AlertKind } from '@src/core/timer/alerts';

import type { AlertPermission, AlertText, Notifier } from './notifier.types';

/** Timers stop while a laptop sleeps and ignore clock changes, so the clock is read this often. */
const CHECK_EVERY_MS = 1000;
/** A throttled tab may run a minute behind. Later than this, the alert is no longer news. */
const STALE_AFTER_MS = 120_000;

const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'blocked' } as const;

const pending = new Map<AlertKind, { at: number; text: AlertText }>();
let shown: { kind: AlertKind; notification: Notification } | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

const readPermission = (): AlertPermission =>
    typeof Notification === 'undefined' ? 'unavailable' : PERMISSIONS[Notification.permission];

const isPageHidden = (): boolean => document.visibilityState === 'hidden';

const show = ({ kind, title, body }: AlertText): void => {
    if (readPermission() !== 'granted' || (kind === 'climb-end' && !isPageHidden())) return;
    // One tag keeps only the latest alert on screen; renotify makes the replacement sound too.
    const options = { body, tag: 'study-timer-climbing', renotify: true };
    try {
        const notification = new Notification(title, options);
        notification.onclick = () => {
            window.focus();
            notification.close();
        };
        shown = { kind, notification };
    } catch {
        // Chrome on Android shows notifications only from a service worker.
    }
};

const armTimer = (): void => {
    clearTimeout(timer);
    if (pending.size === 0) return;
    const nextAt = Math.min(...[...pending.values()].map(({ at }) => at));
    timer = setTimeout(checkClock, Math.max(0, Math.min(nextAt - Date.now(), CHECK_EVERY_MS)));
};

/** In a hidden page Chrome runs timers set by timers once a minute. A message breaks that chain. */
const rearmOutsideTimer = (): void => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
        port1.close();
        armTimer();
    };
    port2.postMessage(null);
};

const checkClock = (): void => {
    const now = Date.now();
    const due = [...pending.values()].filter(({ at }) => at <= now).sort((a, b) => b.at - a.at);
    for (const { text } of due) pending.delete(text.kind);
    const [latest] = due;
    if (latest && now - latest.at <= STALE_AFTER_MS) show(latest.text);
    armTimer();
    if (pending.size > 0 && isPageHidden()) rearmOutsideTimer();
};

export const notifier: Notifier = {
    schedule: (at, text) => {
        if (at > Date.now()) pending.set(text.kind, { at, text });
        else pending.delete(text.kind);
        armTimer();
        return Promise.resolve(text.kind);
    },

    cancel: (id) => {
        pending.delete(id);
        armTimer();
        if (shown?.kind === id) {
            shown.notification.close();
            shown = null;
        }
        return Promise.resolve();
    },

    getPermission: () => Promise.resolve(readPermission()),

    requestPermission: async () => {
        if (readPermission() !== 'askable') return readPermission();
        return PERMISSIONS[await Notification.requestPermission()];
    },

    // A page's own notifications cannot carry buttons.
    onStartNextClimb: () => () => undefined,
};
