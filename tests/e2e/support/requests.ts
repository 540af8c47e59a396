import { expect, type Request } from '@playwright/test';

import type { AppDriver } from './driver';
import { seconds } from './time';

const STEP = seconds(20);

/** Follows the app's calls to the API from now on. */
export const watchRequests = (app: AppDriver) => {
    const open = new Set<Request>();
    let count = 0;
    app.page.on('request', (request) => {
        if (!/^\/(auth|sessions|ridge|rankings)/.test(new URL(request.url()).pathname)) return;
        open.add(request);
        count += 1;
    });
    app.page.on('requestfinished', (request) => open.delete(request));
    app.page.on('requestfailed', (request) => open.delete(request));

    /** Until every call is answered, and what the answers stored has led to no other. */
    const settle = async () => {
        for (let before = -1; before !== count;) {
            before = count;
            await expect.poll(() => open.size, { intervals: [10] }).toBe(0);
            await app.settle();
            await app.readStorage();
            await app.settle();
        }
    };

    return {
        settle,
        /** In steps, so that each timer fires near its moment and no call runs out of time. */
        pass: async (duration: number) => {
            for (let passed = 0; passed < duration; passed += STEP) {
                await settle();
                await app.skip(Math.min(STEP, duration - passed));
            }
        },
        countDuring: async (act: () => Promise<void>) => {
            await settle();
            const before = count;
            await act();
            await settle();
            return count - before;
        },
    };
};

export type Requests = ReturnType<typeof watchRequests>;

/** From Start to the end of the rest, with this tab in sight. */
export const requestsOfAClimb = async (app: AppDriver, requests: Requests, tab: string) => {
    await app.tap('tab-climb');
    await app.hesitate();
    return requests.countDuring(async () => {
        await app.tap('start', tab);
        await requests.pass(seconds(30 * 60 + 1));
    });
};
