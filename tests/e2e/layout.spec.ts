import { findCutTexts } from './support/cutTexts';
import { expect, test } from './support/fixtures';
import { findFaults } from './support/reach';
import { WALKS } from './support/screens';

for (const locale of ['en-US', 'ja-JP']) {
    for (const { name, walk, goesOffline } of WALKS) {
        test.describe(`${locale}, ${name} screens`, () => {
            // A refusal adds the alerts link, so Climb is at its fullest.
            test.use({
                locale,
                viewport: { width: 320, height: 568 },
                permissionAnswer: 'denied',
                allowsFailedRequests: goesOffline,
            });

            test('at 320x568 every control is within a thumb’s reach, and no text is cut', async ({
                unopenedApp: app,
            }) => {
                await walk(app, async (screen, controlIds) => {
                    for (const id of controlIds) {
                        const faults = await app.get(id).evaluate(findFaults);
                        expect.soft(faults, `${id} on ${screen}`).toEqual([]);
                    }
                    expect.soft(await app.page.evaluate(findCutTexts), screen).toEqual([]);
                    const pageWidth = await app.page.evaluate(() => document.body.scrollWidth);
                    expect.soft(pageWidth, `width of ${screen}`).toBeLessThanOrEqual(320);
                });
            });
        });
    }
}
