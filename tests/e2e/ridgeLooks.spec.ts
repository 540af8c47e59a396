import AxeBuilder from '@axe-core/playwright';

import { visitAccountScreens } from './support/accountScreens';
import { createAccount } from './support/climbers';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 568 }, allowsFailedRequests: true });

for (const look of [
    { colorScheme: 'dark', locale: 'en-US' },
    { colorScheme: 'light', locale: 'ja-JP' },
] as const) {
    test.describe(`${look.colorScheme}, ${look.locale}`, () => {
        test.use(look);

        test('the Ridge and account screens fit 320x568 and pass axe-core', async ({ app }) => {
            // axe-core waits on timers.
            await app.page.clock.resume();
            const axe = new AxeBuilder({ page: app.page });
            axe.withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']);

            await visitAccountScreens(app, async (screen, controlIds) => {
                for (const id of controlIds) {
                    const control = app.get(id);
                    await expect
                        .soft(control, `${id} on ${screen}`)
                        .toBeInViewport({ ratio: 0.99 });
                    expect.soft((await control.boundingBox())?.height).toBeGreaterThanOrEqual(44);
                }
                const { violations } = await axe.analyze();
                const faults = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
                expect.soft(faults, screen).toEqual([]);
            });
        });
    });
}

test('30 lights at one height, with the longest names, neither overlap nor leave the screen', async ({
    app,
}) => {
    const lights = Array.from({ length: 30 }, (_, index) => ({
        displayName: `${index % 3 === 0 ? 'Shy Owl' : 'Gleaming Chipmunk'} ${200 + index}`,
        cumulativeMeters: 384_400_000,
        isClimbing: index % 2 === 0,
    }));
    await app.page.route(/ridge\/nearby/, (route) => route.fulfill({ json: { lights } }));
    await createAccount(app);

    const boxes = await app
        .get('light')
        .or(app.get('own-place'))
        .locator('[dir]')
        .evaluateAll((texts) => texts.map((text) => text.getBoundingClientRect().toJSON()));
    expect(boxes).toHaveLength(62);
    const misplaced = boxes.filter(
        (a) =>
            a.left < 0 ||
            a.right > 320 ||
            boxes.some(
                (b) =>
                    a !== b &&
                    a.left < b.right &&
                    b.left < a.right &&
                    a.top < b.bottom &&
                    b.top < a.bottom,
            ),
    );
    expect(misplaced).toEqual([]);
});
