import { backupAtAltitude } from '../helpers/backupFiles';
import type { AppDriver } from './support/driver';
import { expect, test } from './support/fixtures';
import { minutes } from './support/time';

const MOST_STOPS = 40;

const press = async (app: AppDriver, key: string) => {
    await app.page.keyboard.press(key);
    await app.hesitate();
};

const focusedId = (app: AppDriver) =>
    app.page.evaluate(() => document.activeElement?.getAttribute('data-testid'));

/** Gives the test ids that the focus passed on its way. */
const tabTo = async (app: AppDriver, testId: string) => {
    await expect(app.get(testId)).toBeVisible();
    const passed = [];
    while ((await focusedId(app)) !== testId && passed.length < MOST_STOPS) {
        await app.page.keyboard.press('Tab');
        passed.push(await focusedId(app));
    }
    await expect(app.get(testId)).toBeFocused();
    await expect(app.get(testId)).toHaveCSS('outline-style', 'solid');
    return passed;
};

test('the keyboard alone goes from a first launch through a whole climb', async ({
    unopenedApp: app,
}) => {
    await app.page.goto('/');
    await tabTo(app, 'onboarding-next');
    for (let panel = 0; panel < 3; panel += 1) await press(app, 'Enter');
    await app.expectReadout({ phase: 'Idle' });

    // The second of two quick presses was not aimed at Pause.
    await app.page.keyboard.press('Space');
    await app.expectReadout({ phase: 'Climbing' });
    await press(app, 'Space');
    await app.expectReadout({ phase: 'Climbing' });
    await press(app, 'Space');
    await app.expectReadout({ phase: 'Paused' });
    await press(app, 'Space');

    await tabTo(app, 'stop');
    await press(app, 'Space');
    await expect(app.get('confirm')).toBeVisible();
    await press(app, 'Escape');
    await expect(app.get('stop')).toBeFocused();
    await app.expectReadout({ phase: 'Climbing' });

    await app.skip(minutes(25));
    await app.hesitate();
    await app.expectReadout({ phase: 'Resting', altitude: '25 m' });
    await tabTo(app, 'start');
    await press(app, 'Space');
    await app.expectReadout({ phase: 'Climbing' });
});

test('Space starts nothing beneath the ad, which Escape closes', async ({ app }) => {
    // Clear of any milestone, after which no ad shows.
    await app.importBackup(backupAtAltitude(1200));
    await app.tap('start');
    await app.skip(minutes(25));
    await expect(app.get('ad-interstitial')).toBeVisible();
    await app.hesitate();
    await app.page.evaluate(() => (document.activeElement as HTMLElement).blur());
    await press(app, 'Space');
    await press(app, 'Escape');

    await expect(app.get('ad-interstitial')).toHaveCount(0);
    await app.expectReadout({ phase: 'Resting' });
});

test('Escape closes one thing at a time, and the focus returns to where it was', async ({
    app,
}) => {
    await tabTo(app, 'open-settings');
    await press(app, 'Enter');
    await expect(app.get('back')).toBeVisible();
    await press(app, 'Space');
    await tabTo(app, 'open-purchase');
    await press(app, 'Enter');
    await expect(app.get('buy')).toBeVisible();
    await expect(app.get('back')).toHaveCount(1);

    await press(app, 'Escape');
    await expect(app.get('open-purchase')).toBeFocused();
    await expect(app.get('open-purchase')).toBeInViewport();
    await press(app, 'Escape');
    await expect(app.get('open-settings')).toBeFocused();
    await app.expectReadout({ phase: 'Idle' });
});

test('a tab that is out of sight takes no keys, and typing is left alone', async ({ app }) => {
    await app.tap('tab-ridge');
    expect(await tabTo(app, 'tab-ridge')).not.toContain('start');
    expect(await tabTo(app, 'key-input')).not.toContain('start');
    await app.page.keyboard.type('AB CD');
    await expect(app.get('key-input')).toHaveValue(/AB.CD/);

    await app.tap('tab-climb');
    await app.expectReadout({ phase: 'Idle' });
    await press(app, 'Space');
    await app.expectReadout({ phase: 'Climbing' });
});
