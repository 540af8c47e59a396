import { test as base, expect, type BrowserContext } from '@playwright/test';

import { AppDriver, ONBOARDING_MS } from './driver';
import {
    captureNotifications,
    type NotificationStandIn,
    type PermissionAnswer,
} from './notifications';
import { hours, START_TIME } from './time';

interface Fixtures {
    permissionAnswer: PermissionAnswer;
    /** Chromium logs every request that fails or is refused; set this where a test causes one. */
    allowsFailedRequests: boolean;
    notifications: NotificationStandIn;
    /** A new install that has not been launched, with the clock paused at START_TIME. */
    unopenedApp: AppDriver;
    /** The same, past onboarding and on Climb. */
    app: AppDriver;
    /** Another new install with its own storage and clock, not yet launched. */
    secondDevice: AppDriver;
}

const FAILED_REQUEST = /^Failed to load resource: /;
const WORKER_BLOCKED = 'Service Worker registration blocked by Playwright';

const collectComplaints = (context: BrowserContext, allowsFailedRequests: boolean) => {
    const complaints: string[] = [];
    context.on('weberror', (failure) => complaints.push(String(failure.error().stack)));
    context.on('console', (message) => {
        if (!['error', 'warning'].includes(message.type())) return;
        if (message.text() === WORKER_BLOCKED) return;
        if (allowsFailedRequests && FAILED_REQUEST.test(message.text())) return;
        complaints.push(`${message.type()}: ${message.text()} (${message.location().url})`);
    });
    return complaints;
};

/** Pauses the profile's clock, and returns the check to make when its test is over. */
const prepareProfile = async (context: BrowserContext, allowsFailedRequests: boolean) => {
    const complaints = collectComplaints(context, allowsFailedRequests);
    // An installed clock runs until it is paused, and can pause only at a later time.
    await context.clock.install({ time: START_TIME - hours(1) });
    await context.clock.pauseAt(START_TIME);
    return () =>
        expect(complaints, 'console errors, console warnings and uncaught errors').toEqual([]);
};

export const test = base.extend<Fixtures>({
    permissionAnswer: ['granted', { option: true }],
    allowsFailedRequests: [false, { option: true }],

    context: async ({ context, allowsFailedRequests }, use) => {
        const expectNoComplaints = await prepareProfile(context, allowsFailedRequests);
        await use(context);
        expectNoComplaints();
    },

    secondDevice: async ({ browser, allowsFailedRequests, permissionAnswer }, use) => {
        const context = await browser.newContext();
        const expectNoComplaints = await prepareProfile(context, allowsFailedRequests);
        await captureNotifications(context, permissionAnswer);
        await use(new AppDriver(await context.newPage()));
        await context.close();
        expectNoComplaints();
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
        // So that the test itself begins at START_TIME.
        await unopenedApp.page.clock.setSystemTime(START_TIME - ONBOARDING_MS);
        await unopenedApp.open();
        await use(unopenedApp);
    },
});

export { expect };
