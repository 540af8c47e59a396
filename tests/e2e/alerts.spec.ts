import { type AppDriver, TAP_GUARD_MS } from './support/driver';
import type { NotificationStandIn } from './support/notifications';
import { expect, test } from './support/fixtures';
import { hours, minutes, seconds, START_TIME } from './support/time';

const minutesOf = ({ shown }: NotificationStandIn) =>
    shown.map(({ at }) => (at - START_TIME) / minutes(1));

test('onboarding asks for permission once, after naming both alerts', async ({
    unopenedApp: app,
    notifications,
}) => {
    await app.page.goto('/');
    await app.tap('onboarding-next', 'onboarding-next');
    await expect(app.page.getByText(/climb ends.*rest/i)).toBeVisible();
    expect(notifications.promptCount).toBe(0);

    await app.tap('onboarding-next', 'start');
    expect(notifications.promptCount).toBe(1);
    await expect(app.get('turn-on-alerts')).toHaveCount(0);
});

test('away: one alert when the climb ends and one when the rest ends', async ({
    app,
    notifications,
}) => {
    await app.tap('start');
    await app.hide();
    await app.skip(minutes(25) - seconds(5));
    await app.watch(seconds(10));
    await app.skip(minutes(5) - seconds(10));
    await app.watch(seconds(10));
    await app.skip(hours(1));

    expect(minutesOf(notifications)).toEqual([25, 30]);
    const [climbEnd, restEnd] = notifications.shown;
    expect(`${climbEnd.title} ${climbEnd.body}`).toContain('25 m');
    expect(restEnd.title).toMatch(/rest/i);
});

/** Counts the sounds that the page starts. */
const countPlays = async ({ page }: AppDriver, { isRefused = false } = {}) => {
    const plays = await page.evaluateHandle((refuses) => {
        const started: number[] = [];
        const { play } = HTMLMediaElement.prototype;
        HTMLMediaElement.prototype.play = function () {
            if (refuses) return Promise.reject(new DOMException('No gesture', 'NotAllowedError'));
            return play.call(this).then(() => void (this.muted || started.push(Date.now())));
        };
        return started;
    }, isRefused);
    return async () => (await plays.jsonValue()).map((at) => (at - START_TIME) / minutes(1));
};

test('in front: a chime at each end, and no alert', async ({ app, notifications }) => {
    const chimes = await countPlays(app);
    await app.tap('start');
    await app.skip(minutes(25));
    await expect.poll(chimes).toEqual([25]);
    await app.skip(minutes(5));
    await expect.poll(chimes).toEqual([25, 30]);
    expect(notifications.shown).toEqual([]);
});

test('in front with the chime refused: the alert after all', async ({ app, notifications }) => {
    await countPlays(app, { isRefused: true });
    await app.tap('start');
    await app.skip(minutes(25));
    await expect.poll(() => minutesOf(notifications)).toEqual([25]);
});

test('the title counts down through the climb and the rest of a hidden tab', async ({ app }) => {
    await app.tap('start');
    await app.hide();
    await app.skip(minutes(3));
    await expect(app.page).toHaveTitle('22:00 · Climbing');
    await app.skip(minutes(23));
    await expect(app.page).toHaveTitle('4:00 · Resting');
    await app.skip(minutes(4));
    await expect(app.page).toHaveTitle('Study Timer Climbing');
});

test('Settings sends a test alert, and says that the tab must stay open', async ({
    app,
    notifications,
}) => {
    await app.tap('open-settings', 'test-alert');
    await expect(app.get('alerts-limits')).toContainText('tab to stay open');
    await app.watch(seconds(5));
    await expect.poll(() => notifications.shown.map(({ title }) => title)).toEqual(['Test alert']);
});

test('paused at 10:00 for 30 minutes: alerts 15 and 20 minutes after Resume', async ({
    app,
    notifications,
}) => {
    await app.tap('start');
    await app.skip(minutes(10));
    await app.tap('pause');
    await app.hide();
    // Stepping to each old deadline, where a forgotten alert would still count as fresh.
    for (const step of [15, 5, 10]) await app.skip(minutes(step));
    expect(notifications.shown).toEqual([]);

    await app.show();
    await app.tap('start');
    await app.hide();
    await app.skip(minutes(15));
    await app.skip(minutes(5));
    expect(minutesOf(notifications)).toEqual([55, 60]);
});

test('Stop cancels both alerts', async ({ app, notifications }) => {
    await app.tap('start');
    await app.skip(minutes(10));
    await app.tap('stop', 'confirm');
    await app.hide();
    await app.skip(minutes(15));
    await app.skip(minutes(5));
    expect(notifications.shown).toEqual([]);
});

test('a climb started during the rest cancels the rest alert', async ({ app, notifications }) => {
    await app.tap('start');
    await app.skip(minutes(28) - TAP_GUARD_MS);
    await app.hesitate();
    await app.tap('start');
    await app.hide();
    for (const step of [2, 23, 5]) await app.skip(minutes(step));
    expect(minutesOf(notifications)).toEqual([53, 58]);
});

test('a launch restores the pending alerts', async ({ app, notifications }) => {
    await app.tap('start');
    await app.killAndReopen(minutes(10));
    await app.expectReadout({ countdown: '15:00' });
    await app.hide();
    await app.skip(minutes(15));
    await app.skip(minutes(5));
    expect(minutesOf(notifications)).toEqual([25, 30]);
});

test('a launch after the rest replays no alert', async ({ app, notifications }) => {
    await app.tap('start');
    await app.killAndReopen(minutes(31));
    await app.expectReadout({ phase: 'Idle' });
    await app.watch(seconds(5));
    expect(notifications.shown).toEqual([]);
});

test('a pause in one tab cancels the alerts of the other', async ({ app, notifications }) => {
    await app.tap('start');
    await app.hide();
    const second = await app.openAnotherTab();
    await second.skip(minutes(10));
    await second.tap('pause');
    await app.expectReadout({ phase: 'Paused' });
    await second.skip(minutes(15));
    await second.skip(minutes(5));
    await app.settle();
    expect(notifications.shown).toEqual([]);
});

test('two hidden tabs alert once between them', async ({ app, notifications }) => {
    await app.tap('start');
    await app.hide();
    const second = await app.openAnotherTab();
    await second.hide();
    await second.skip(minutes(25));
    await second.skip(minutes(5));
    await app.settle();
    expect(minutesOf(notifications)).toEqual([25, 30]);
});

test.describe('permission refused', () => {
    test.use({ permissionAnswer: 'denied' });

    test('the timer works, and Climb offers a link to turn alerts on', async ({ app }) => {
        await expect(app.get('turn-on-alerts')).toBeVisible();
        await app.tap('start');
        await app.lockFor(minutes(30));
        await app.expectReadout({ altitude: '25 m', phase: 'Idle' });
    });
});

test.describe('permission prompt closed', () => {
    test.use({ permissionAnswer: 'default' });

    test('the link asks again, and the running climb gets its alerts', async ({
        app,
        notifications,
    }) => {
        await app.tap('start');
        notifications.answer = 'granted';
        await app.tap('turn-on-alerts');
        await expect(app.get('turn-on-alerts')).toHaveCount(0);

        await app.hide();
        await app.skip(minutes(25));
        await app.skip(minutes(5));
        expect(minutesOf(notifications)).toEqual([25, 30]);
    });
});
