import { backupAtAltitude } from '../helpers/backupFiles';
import type { AppDriver } from './support/driver';
import { expect, test } from './support/fixtures';
import { minutes, seconds } from './support/time';

// Clear of any milestone, after which no ad shows.
test.beforeEach(({ app }) => app.importBackup(backupAtAltitude(1200)));

const climbInFront = async (app: AppDriver) => {
    await app.tap('start');
    await app.skip(minutes(25));
    await expect(app.get('ad-interstitial')).toBeVisible();
};

const expectBanners = async (app: AppDriver, count: number) => {
    for (const tab of ['tab-guide', 'tab-records']) {
        await app.tap(tab);
        await expect(app.get('ad-banner')).toHaveCount(count);
    }
    await app.tap('tab-climb');
    await expect(app.get('ad-banner')).toHaveCount(0);
};

const expectRestWithoutAd = async (app: AppDriver) => {
    await app.expectReadout({ phase: 'Resting' });
    await app.watch(seconds(2));
    await expect(app.get('ad-interstitial')).toHaveCount(0);
};

test('Guide and Records have a banner, except while climbing or paused', async ({ app }) => {
    await expectBanners(app, 1);
    await app.tap('start');
    await expectBanners(app, 0);
    await app.skip(minutes(1));
    await app.tap('pause');
    await expectBanners(app, 0);
    await app.skip(seconds(1));
    await app.tap('start');
    await app.skip(minutes(24));
    await expectBanners(app, 1);
});

test('the banner opens the purchase sheet', async ({ app }) => {
    await app.tap('tab-records', 'ad-banner');
    await expect(app.get('buy')).toBeVisible();
    await expect(app.get('ad-banner')).toHaveCount(0);
});

test('each rest opens with one interstitial, over a running timer', async ({ app }) => {
    await climbInFront(app);
    await app.watch(seconds(3));
    await app.expectReadout({ altitude: '1,225 m', phase: 'Resting', countdown: '4:57' });
    await app.tap('ad-close');
    await expectRestWithoutAd(app);
    await app.lockFor(seconds(10));
    await expectRestWithoutAd(app);
    await app.reload();
    await expectRestWithoutAd(app);

    await climbInFront(app);
    await app.page.keyboard.press('Escape');
    await expectRestWithoutAd(app);
});

test('the interstitial ends with its rest, and a rest begun while away has none', async ({
    app,
}) => {
    await climbInFront(app);
    await app.skip(minutes(5));
    await app.expectReadout({ phase: 'Idle' });
    await expect(app.get('ad-interstitial')).toHaveCount(0);

    await app.hesitate();
    await app.tap('start');
    await app.lockFor(minutes(26));
    await expectRestWithoutAd(app);

    await app.tap('start');
    await app.killAndReopen(minutes(26));
    await expectRestWithoutAd(app);
});

test('a climb started in another tab removes the interstitial', async ({ app }) => {
    await climbInFront(app);
    const other = await app.openAnotherTab();
    await other.tap('start');
    await app.expectReadout({ phase: 'Climbing' });
    await expect(app.get('ad-interstitial')).toHaveCount(0);
});
