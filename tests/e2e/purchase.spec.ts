import { backupAtAltitude } from '../helpers/backupFiles';
import type { AppDriver } from './support/driver';
import { expect, test } from './support/fixtures';
import { minutes } from './support/time';

const VERIFY = '**/purchase/verify';
const OPEN_SHEET = ['open-settings', 'open-purchase'];
const LEAVE_SHEET = ['back', 'back'];

const verifiedAt = async (app: AppDriver) =>
    JSON.parse((await app.readStorage())['purchase.entitlement'] ?? '{}').verifiedAt;

const buy = async (app: AppDriver) => {
    await app.tap(...OPEN_SHEET, 'buy');
    await expect(app.get('purchase-done')).toBeVisible();
    await app.tap(...LEAVE_SHEET);
};

/** From Climb, and back to it. */
const expectTier = async (app: AppDriver, tier: 'free' | 'premium') => {
    for (const tab of ['tab-guide', 'tab-records']) {
        await app.tap(tab);
        await expect(app.get('ad-banner')).toHaveCount(tier === 'free' ? 1 : 0);
    }
    await app.tap('tab-climb', 'open-settings');
    await expect(app.get('open-purchase')).toContainText(tier === 'free' ? 'Buy' : 'View');
    await app.tap('back');
};

const answerVerifyWith = (app: AppDriver, status: number) =>
    app.page.route(VERIFY, (route) =>
        route.fulfill({ status, json: { error: { code: 'some_code', message: 'No.' } } }),
    );

test('acceptance check 9: the purchase unlocks gear above 4,000 m and ends the ads', async ({
    app,
}) => {
    await app.importBackup(backupAtAltitude(4500));
    await expectTier(app, 'free');
    await app.tap('open-gear');
    await expect(app.get('gear-unlocked-ice-axe')).toBeVisible();
    await expect(app.get('gear-premium-crampons')).toBeVisible();
    await app.tap('back');

    await buy(app);
    await expect.poll(() => verifiedAt(app)).toEqual(expect.any(String));
    await app.tap('open-gear');
    await expect(app.get('gear-unlocked-crampons')).toBeVisible();
    await expect(app.get('gear-locked-down-suit')).toBeVisible();
    await app.tap('back');

    await app.reload();
    await expectTier(app, 'premium');
    await app.tap('start');
    await app.skip(minutes(25));
    await app.expectReadout({ phase: 'Resting' });
    await expect(app.get('ad-interstitial')).toHaveCount(0);
});

test('acceptance check 10: Restore brings premium back after a reinstall', async ({ app }) => {
    await buy(app);
    await expect.poll(() => verifiedAt(app)).toEqual(expect.any(String));
    await app.page.goto('/health');
    await app.clearStorage();
    await app.open();
    await expectTier(app, 'free');

    await app.tap(...OPEN_SHEET, 'restore');
    await expect(app.get('purchase-done')).toContainText('restored');
    await app.tap(...LEAVE_SHEET);
    await expectTier(app, 'premium');
});

test('a declined, a cancelled and an empty restore all keep the free tier', async ({ app }) => {
    await app.tap(...OPEN_SHEET, 'test-store-decline', 'buy');
    await expect(app.get('error')).toContainText('The test store declined the payment.');

    await app.tap('test-store-cancel', 'buy');
    await expect(app.get('buy')).toBeEnabled();
    await expect(app.get('error')).toHaveCount(0);

    await app.tap('restore');
    await expect(app.page.getByText('has not bought Premium')).toBeVisible();
    await app.tap(...LEAVE_SHEET);
    await expectTier(app, 'free');
});

test('a purchase that cannot be saved says so, holds, and is saved later', async ({ app }) => {
    await app.page.evaluate(() => {
        Object.assign(window, { setItem: Storage.prototype.setItem });
        Storage.prototype.setItem = (key, value) => {
            if (key.startsWith('purchase.')) throw new Error('full');
            (window as any).setItem.call(localStorage, key, value);
        };
    });
    await app.tap(...OPEN_SHEET, 'buy');
    await expect(app.get('error')).toContainText('could not be saved');
    await expect(app.get('buy')).toHaveCount(0);

    await app.page.evaluate(() => void (Storage.prototype.setItem = (window as any).setItem));
    await app.skip(minutes(1));
    await expect(app.get('error')).toHaveCount(0);
    await app.reload();
    await expectTier(app, 'premium');
});

test('a refund ends Premium at the next launch', async ({ app, context }) => {
    await buy(app);
    await context.clearCookies();
    await app.reload();
    await expectTier(app, 'free');
});

test('a purchase in one tab ends the ads in another', async ({ app }) => {
    const other = await app.openAnotherTab();
    await other.tap('tab-records');
    await expect(other.get('ad-banner')).toBeVisible();
    await buy(app);
    await expect(other.get('ad-banner')).toHaveCount(0);
});

test.describe('when the server does not confirm', () => {
    test.use({ allowsFailedRequests: true });

    test('the purchase holds, and is verified on a later return', async ({ app }) => {
        await app.page.route(VERIFY, (route) => route.abort());
        await buy(app);

        await answerVerifyWith(app, 503);
        const answered = app.page.waitForResponse(VERIFY);
        await app.reload();
        await answered;
        await expectTier(app, 'premium');
        expect(await verifiedAt(app)).toBeNull();

        await app.page.unrouteAll();
        await app.lockFor(minutes(1));
        await expect.poll(() => verifiedAt(app)).toEqual(expect.any(String));
    });

    test('a receipt found invalid removes premium, also after a relaunch', async ({ app }) => {
        await answerVerifyWith(app, 422);
        await app.tap(...OPEN_SHEET, 'buy');
        await expect(app.get('error')).toContainText('invalid');

        await app.page.route(VERIFY, (route) => route.abort());
        await app.reload();
        await expectTier(app, 'free');
    });
});

test('a paid piece is marked, and leads to the purchase, before its height', async ({ app }) => {
    await app.tap('open-gear');
    await expect(app.get('gear-locked-ice-axe')).not.toContainText('purchase');
    await expect(app.get('gear-locked-crampons')).toContainText('Needs the purchase');
    await app.tap('gear-locked-crampons');
    await expect(app.get('offer')).toHaveText('Pay ¥0 once, keep it for good');
    await expect(app.get('buy')).toBeVisible();
});
