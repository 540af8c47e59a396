import { expect, test } from './support/fixtures';

test('Back and Forward retrace the screens, and each survives a reload', async ({ app, page }) => {
    await app.tap('tab-records', 'tab-guide', 'kind-unfound-sika-deer');
    await expect(page).toHaveURL(/\/guide\/\d+$/);
    await page.goBack();
    await expect(app.get('kind-detail')).toHaveCount(0);
    await page.goForward();
    await page.reload();
    await expect(app.get('kind-detail')).toBeVisible();

    for (const tab of ['tab-guide', 'tab-records', 'tab-climb']) {
        await page.goBack();
        await expect(app.get(tab)).toHaveAttribute('aria-selected', 'true');
    }
    await expect(page).toHaveURL('/');
});

test('a screen opened by its address has somewhere to go back to', async ({ app, page }) => {
    await page.goto('/records/share');
    await expect(app.get('share-card')).toBeVisible();
    await page.goBack();
    await expect(app.get('total-week')).toBeVisible();

    await page.goto('/settings/sign-in');
    await expect(app.get('back')).toHaveCount(1);
    await app.tap('back');
    await expect(page).toHaveURL('/settings');
    await app.tap('back', 'start');
    await expect(page).toHaveURL('/');
});

test('an address that names nothing leads to the nearest screen', async ({ app, page }) => {
    for (const [typed, shown, tab] of [
        ['/guide/constructor', '/guide', 'tab-guide'],
        ['/guide/56', '/guide', 'tab-guide'],
        ['/no/such/screen/', '/', 'tab-climb'],
        ['/records?screen=Nowhere', '/records', 'tab-records'],
    ]) {
        await page.goto(typed);
        await expect(app.get(tab)).toHaveAttribute('aria-selected', 'true');
        await expect(page).toHaveURL(shown);
    }
});

test.describe('when the other screens fail to arrive', () => {
    test.use({ allowsFailedRequests: true });

    test('the climb goes on, and they can be fetched again', async ({ app, page }) => {
        await page.route('**/laterScreens-*', (route) => route.abort());
        await app.reload();
        await app.tap('start', 'tab-records');
        await expect(app.get('error')).toContainText('has not loaded');

        await page.unrouteAll();
        await app.tap('try-again');
        await expect(app.get('total-week')).toBeVisible();
        await app.tap('tab-climb');
        await app.expectReadout({ phase: 'Climbing' });
    });
});
