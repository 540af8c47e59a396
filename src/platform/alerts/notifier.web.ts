import { SIGNAL_WITHIN_MS } from '@src/core/timer/alerts';

import { onPermissionChange, readPermission, showNotification } from './browserNotifications';
import type { AlertId, AlertText, Notifier } from './notifier.types';

/** Timers stop while a laptop sleeps and ignore clock changes, so the clock is read this often. */
const CHECK_EVERY_MS = 1000;

const pending = new Map<AlertId, { at: number; text: AlertText }>();
let shown: { id: AlertId; close: () => void } | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

const isPageHidden = (): boolean => document.visibilityState === 'hidden';

const show = ({ id, title, body, isShownInFront }: AlertText): void => {
    if (isShownInFront || isPageHidden()) shown = { id, close: showNotification(title, body) };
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
    for (const { text } of due) pending.delete(text.id);
    const [latest] = due;
    if (latest && now - latest.at <= SIGNAL_WITHIN_MS) show(latest.text);
    armTimer();
    if (pending.size > 0 && isPageHidden()) rearmOutsideTimer();
};

export const notifier: Notifier = {
    register: () => Promise.resolve(),

    schedule: (at, text) => {
        pending.set(text.id, { at, text });
        checkClock();
        return Promise.resolve();
    },

    cancel: (id) => {
        pending.delete(id);
        armTimer();
        if (shown?.id === id) {
            shown.close();
            shown = null;
        }
        return Promise.resolve();
    },

    getPermission: () => Promise.resolve(readPermission()),

    getHindrances: () => Promise.resolve([]),

    requestPermission: async () => {
        if (readPermission() === 'askable') await Notification.requestPermission();
        return readPermission();
    },

    onPermissionChange,

    // A page's own notifications cannot carry buttons.
    onStartNextClimb: () => () => undefined,
};
