import type { BrowserContext } from '@playwright/test';

export type PermissionAnswer = 'granted' | 'denied' | 'default';

export interface ShownAlert {
    at: number;
    title: string;
    body: string;
}

export interface NotificationStandIn {
    shown: ShownAlert[];
    promptCount: number;
    /** What the user will choose at the prompt; 'default' closes it without choosing. */
    answer: PermissionAnswer;
}

// Runs in the page. A cookie holds the permission: like the real one, it outlives a tab.
const replaceNotification = () => {
    const page = window as any;
    page.Notification = class extends EventTarget {
        static get permission() {
            return /notifications=(\w+)/.exec(document.cookie)?.[1] ?? 'default';
        }

        static async requestPermission() {
            // A browser prompts only until the user has chosen.
            if (page.Notification.permission === 'default') {
                document.cookie = `notifications=${await page.answerPrompt()}; path=/`;
            }
            return page.Notification.permission;
        }

        constructor(title: string, options?: NotificationOptions) {
            super();
            if (page.Notification.permission !== 'granted') return;
            page.reportAlert({ at: Date.now(), title, body: options?.body ?? '' });
        }

        close() {}
    };
    // A page that is not served over HTTP, such as a blank one, has no workers.
    if (!page.ServiceWorkerRegistration) return;
    page.ServiceWorkerRegistration.prototype.showNotification = (
        title: string,
        options?: NotificationOptions,
    ) => page.reportAlert({ at: Date.now(), title, body: options?.body ?? '' });
};

/** Replaces the Notification API in every tab with one that records what it would show. */
export const captureNotifications = async (context: BrowserContext, answer: PermissionAnswer) => {
    const standIn: NotificationStandIn = { shown: [], promptCount: 0, answer };
    await context.exposeFunction('reportAlert', (alert: ShownAlert) => standIn.shown.push(alert));
    await context.exposeFunction('answerPrompt', () => {
        standIn.promptCount += 1;
        return standIn.answer;
    });
    await context.addInitScript(replaceNotification);
    return standIn;
};
