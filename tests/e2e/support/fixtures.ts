import { test as base, expect, type BrowserContext } from '@playwright/test';

import { AppDriver } from './driver';
import {
    captureNotifications,
    type NotificationStandIn,
    type PermissionAnswer,
} from './notifications';
import { hours, START_TIME } from './time';

interface Fixtures {
    permissionAnswer: PermissionAnswer;
    notifications: NotificationStandIn;
    /** A new install that has not been launched, with the clock paused at START_TIME. */
    unopenedApp: AppDriver;
    /** The same, past onboarding and on Climb. */
    app: AppDriver;
}

const collectComplaints = (context: BrowserContext) => {
    const complaints: string[] = [];
    context.on('weberror', (failure) => complaints.push(String(failure.error().stack)));
    context.on('console', (message) => {
        if (!['error', 'warning'].includes(message.type())) return;
        complaints.push(`${message.type()}: ${message.text()} (${message.location().url})`);
    });
    return complaints;
};

export const test = base.extend<Fixtures>({
    permissionAnswer: ['granted', { option: true }],

    context: async ({ context }, use) => {
        const complaints = collectComplaints(context);
        // An installed clock runs until it is paused, and can pause only at a later time.
        await context.clock.install({ time: START_TIME - hours(1) });
        await context.clock.pauseAt(START_TIME);
        await use(context);
        expect(complaints, 'console errors, console warnings and uncaught errors').toEqual([]);
    },

    notifications: [
        async ({ context, permissionAnswer }, use) => {
            await use(await captureNotifications(context, permissionAnswer));
        },
        { auto: true },
    ],

    unopenedApp: async ({ page }, use) => {
        await use(new AppDriver(page));
    },

    app: async ({ unopenedApp }, use) => {
        await unopenedApp.open();
        await use(unopenedApp);
    },
});

export { expect };
