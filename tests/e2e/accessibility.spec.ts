import AxeBuilder from '@axe-core/playwright';

import type { AppDriver } from './support/driver';
import { expect, test } from './support/fixtures';
import { WALKS } from './support/screens';
import { minutes, seconds } from './support/time';

const WCAG_A_AND_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const findViolations = async ({ page }: AppDriver) => {
    // axe-core waits on timers, so the clock runs while it works.
    await page.clock.resume();
    const { violations } = await new AxeBuilder({ page }).withTags(WCAG_A_AND_AA).analyze();
    return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
};

const APPEARANCES = [
    { colorScheme: 'light', locale: 'en-US' },
    { colorScheme: 'dark', locale: 'ja-JP' },
] as const;

for (const appearance of APPEARANCES) {
    for (const { name, walk, goesOffline } of WALKS) {
        test.describe(`${appearance.colorScheme}, ${appearance.locale}`, () => {
            test.use({
                ...appearance,
                permissionAnswer: 'denied',
                allowsFailedRequests: goesOffline,
            });

            test(`axe-core finds no WCAG A or AA violation on the ${name} screens`, async ({
                unopenedApp: app,
            }) => {
                await walk(app, async (screen) => {
                    expect.soft(await findViolations(app), screen).toEqual([]);
                    await app.skip(seconds(1));
                });
            });
        });
    }
}

test('phase changes are announced, and seconds are not', async ({ app }) => {
    const regions = app.page.locator('[aria-live=polite], [aria-live=assertive], [role=status]');
    const announced = async () => (await regions.allTextContents()).join(' ');

    await app.tap('start');
    await expect.poll(announced).toContain('climb is under way');
    const atStart = await announced();
    await app.watch(seconds(5));
    expect(await announced()).toBe(atStart);

    await app.skip(minutes(25));
    await expect.poll(announced).toContain('Time to rest');
});

test('the keyboard alone can start and pause a climb', async ({ app }) => {
    await app.get('start').press('Enter');
    await app.expectReadout({ phase: 'Climbing' });
    await app.skip(minutes(1));
    // The focus must stay on the main button as it turns from Start into Pause.
    await app.page.keyboard.press('Enter');
    await app.expectReadout({ altitude: '1 m', phase: 'Paused' });
});
