import { browser } from '../device/browser';
import type { AlertPermission } from './notifier.types';

const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'blocked' } as const;

// One tag keeps only the latest alert on screen; renotify makes the replacement sound too.
const LOOK = { tag: 'study-timer-climbing', renotify: true, icon: '/icons/192.png' };

/** A browser holds some back outside a secure context, such as a home network without HTTPS. */
const features: Partial<Navigator> = navigator;

let needsWorker = browser.isOnPhone;
let worker: ServiceWorkerRegistration | undefined;
let noteChange: (() => void) | undefined;

const setWorker = (registration: ServiceWorkerRegistration | undefined): void => {
    worker = registration;
    noteChange?.();
};

void features.serviceWorker?.ready.then(setWorker);

/** A permission that nothing can make use of does not count as granted. */
export const readPermission = (): AlertPermission => {
    if (typeof Notification === 'undefined') return 'unavailable';
    const permission = PERMISSIONS[Notification.permission];
    return permission === 'granted' && needsWorker && !worker ? 'unavailable' : permission;
};

export const onPermissionChange = (listener: () => void): void => {
    noteChange = listener;
    // The site's settings open over the page, which never leaves the front.
    features.permissions?.query({ name: 'notifications' }).then(
        (status) => (status.onchange = listener),
        () => undefined,
    );
};

const showFromPage = (title: string, options: NotificationOptions) => {
    const notification = new Notification(title, options);
    notification.onclick = () => {
        window.focus();
        notification.close();
    };
    return () => notification.close();
};

const showFromWorker = (title: string, options: NotificationOptions) => {
    const shown = worker?.showNotification(title, options).catch(() => setWorker(undefined));
    return () =>
        void shown
            ?.then(() => worker?.getNotifications({ tag: LOOK.tag }))
            .then((notifications) => notifications?.forEach((each) => each.close()));
};

/** Shows it now if it is allowed, and returns how to take it away. */
export const showNotification = (title: string, body: string): (() => void) => {
    if (readPermission() !== 'granted') return () => undefined;
    const options = { ...LOOK, body };
    try {
        return showFromPage(title, options);
    } catch {
        needsWorker = true;
        noteChange?.();
        return showFromWorker(title, options);
    }
};
