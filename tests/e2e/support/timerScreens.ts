import { backupAtAltitude } from '../../helpers/backupFiles';
import type { AppDriver } from './driver';
import { expect } from './fixtures';
import type { Inspect } from './screens';
import { minutes } from './time';

/** Walks a new install through onboarding, every phase, Settings and the purchase. */
export const visitTimerScreens = async (app: AppDriver, inspect: Inspect) => {
    const inspectClimb = (screen: string, ...controlIds: string[]) =>
        inspect(screen, [...controlIds, 'sound-toggle', 'open-gear', 'open-settings', 'tab-climb']);

    await app.page.goto('/');
    for (const panel of [1, 2, 3]) {
        await expect(app.get('onboarding-next')).toBeVisible();
        await inspect(`onboarding ${panel}`, ['onboarding-next']);
        await app.tap('onboarding-next');
    }
    await expect(app.get('start')).toBeVisible();
    await inspectClimb('idle', 'start');

    await app.tap('start');
    await app.skip(minutes(3));
    await inspectClimb('climbing', 'pause', 'stop');
    await app.tap('pause');
    await inspectClimb('paused', 'start', 'stop');
    await app.tap('stop');
    await inspect('stop confirmation', ['confirm', 'cancel']);
    await app.tap('cancel');
    await app.skip(minutes(1));
    await app.tap('start');

    await app.lockFor(minutes(23));
    await expect(app.get('arrival')).toBeVisible();
    await inspectClimb('resting, with the arrival', 'start', 'stop', 'arrival-close');

    await app.tap('open-settings');
    await inspect('settings', ['back', 'climb-25']);
    await app.offerFile('not a backup');
    await expect(app.get('error')).toBeVisible();
    await inspect('settings, import refused', ['back']);
    await app.offerFile(backupAtAltitude(123_456));
    await expect(app.get('import-done')).toBeVisible();
    await inspect('settings, import done', ['back']);
    await app.tap('open-privacy');
    await expect(app.get('privacy-deleting')).toContainText('90');
    await inspect('privacy', ['back']);
    await app.tap('back', 'back');
    await inspectClimb('resting in space', 'start', 'stop');

    await app.tap('start');
    await app.skip(minutes(25));
    await expect(app.get('ad-interstitial')).toBeVisible();
    await inspect('interstitial', ['ad-close']);
    await app.tap('tab-records');
    await inspect('records, with the banner', ['ad-banner']);
    await app.tap('ad-banner');
    await inspect('purchase', ['back', 'buy', 'restore']);
    await app.tap('buy');
    await expect(app.get('purchase-done')).toBeVisible();
    await inspect('purchase, bought', ['back']);
    await app.tap('back', 'tab-climb');
};
