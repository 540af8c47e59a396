import type { Locator } from '@playwright/test';

import { backupAtAltitude } from '../helpers/backupFiles';
import type { AppDriver } from './support/driver';
import { expect, test } from './support/fixtures';
import { fixRandomness } from './support/guideScreens';
import { findFaults } from './support/reach';
import { minutes, seconds } from './support/time';

const startAt = async (app: AppDriver, meters: number) => {
    if (meters > 0) await app.importBackup(backupAtAltitude(meters));
    await fixRandomness(app);
    await app.tap('start');
};

test('Fuji ends its climb with no ad, and stays with its finds until the next Start', async ({
    app,
}) => {
    await startAt(app, 3751);
    await app.skip(minutes(25));
    await app.watch(seconds(50));
    await expect(app.get('ad-interstitial')).toHaveCount(0);
    await expect(app.get('arrival').getByTestId('milestone-banner')).toContainText('Mount Fuji');

    const first = app.page.getByTestId(/^arrival-find-/).first();
    await expect(first).toHaveAccessibleName(/, New,/);
    await expect(app.get('tab-guide')).toHaveAccessibleName(/new find/);
    await first.click();
    await expect(app.get('kind-detail')).toBeVisible();
    await app.tap('back', 'share-milestone');
    await expect(app.get('share-card')).toBeVisible();
    await app.tap('back', 'start');
    await expect(app.get('arrival')).toHaveCount(0);
});

test('a milestone passed on another tab is told after a kill', async ({ app }) => {
    await startAt(app, 3770);
    await app.tap('tab-records');
    await app.skip(minutes(7));
    await app.killAndReopen();
    await expect(app.get('milestone-banner')).toContainText('Mount Fuji');
});

test("a card's time runs only while it is in view and uncovered", async ({ app }) => {
    const card = app.get('encounter-card');
    await startAt(app, 1200);
    await app.skip(minutes(5));
    await expect(card).toContainText('New');
    await app.hide();
    await app.watch(seconds(70));
    await app.show();
    await app.tap('open-gear');
    await app.watch(seconds(30));
    await app.tap('back', 'stop');
    await app.watch(seconds(30));
    await app.tap('cancel');
    await app.watch(seconds(19));
    await expect(card).toContainText('New');
    await app.watch(seconds(2));
    await expect(card).toHaveCount(0);
});

test('a kind met above its band is seen far below', async ({ app }) => {
    await startAt(app, 9100);
    await app.skip(minutes(5));
    await expect(app.get('encounter-card')).toContainText(/far below/i);
});

test('milestones passed while away come in turn, and a double tap closes one', async ({ app }) => {
    const banner = app.get('milestone-banner');
    await startAt(app, 0);
    await app.lockFor(minutes(14));
    await expect(banner).toContainText('Mount Hiyori');
    await app.get('dismiss-milestone-banner').dblclick();
    await expect(banner).toContainText('Great Buddha');
    await app.watch(seconds(13));
    await expect(banner).toHaveCount(0);
    await expect(app.get('encounter-card')).toBeVisible();
});

const SCREENS = [
    { width: 320, height: 568 },
    { width: 375, height: 667 },
    { width: 390, height: 844 },
    { width: 844, height: 390 },
];

/** Inspects the screen at each size and font size. */
const inspectAtEachSize = async (app: AppDriver, ids: string[], lastOfCard: Locator) => {
    const fontSizes = [];
    for (const percent of [200, 150, 100]) {
        await app.page.addStyleTag({ content: `html { font-size: ${percent}% }` });
        for (const size of SCREENS) {
            await app.page.setViewportSize(size);
            const where = `at ${size.width}x${size.height}, ${percent}%`;
            for (const id of ['countdown', 'start', 'stop', 'sound-toggle', ...ids]) {
                await expect
                    .poll(() => app.get(id).evaluate(findFaults), `${id} ${where}`)
                    .toEqual([]);
            }
            await lastOfCard.scrollIntoViewIfNeeded();
            await expect(lastOfCard, `the card's end ${where}`).toBeInViewport({ ratio: 0.5 });
        }
        const message = app.page.getByText(/highest peak|最高峰/);
        fontSizes.push(await message.evaluate((text) => getComputedStyle(text).fontSize));
    }
    expect(fontSizes).toEqual(['28px', '21px', '14px']);
};

for (const locale of ['en-US', 'ja-JP']) {
    test.describe(locale, () => {
        test.use({ locale, permissionAnswer: 'denied' });

        test('news leaves the timer whole on every screen, at every font size', async ({ app }) => {
            await startAt(app, 3770);
            await app.lockFor(minutes(15));
            await app.tap('pause');
            await inspectAtEachSize(
                app,
                ['dismiss-milestone-banner', 'share-milestone'],
                app.get('milestone-banner').getByText(/18/),
            );
            await app.hesitate();
            await app.tap('start');
            await app.lockFor(minutes(11));
            await inspectAtEachSize(
                app,
                ['arrival-close'],
                app.page.getByTestId(/^arrival-find-/).last(),
            );
        });
    });
}
