import { expect, test } from './support/fixtures';
import { WALKS } from './support/screens';

const THUMB_SIZE = 44;

// Runs in the page. The sample points stay inside a round button.
const findFaults = (control: Element, thumbSize: number) => {
    const { left, top, right, bottom, width, height } = control.getBoundingClientRect();
    const isCovered = [0.25, 0.5, 0.75].some((across) =>
        [0.25, 0.5, 0.75].some(
            (down) =>
                !control.contains(
                    document.elementFromPoint(left + width * across, top + height * down),
                ),
        ),
    );
    return [
        (left < 0 || top < 0 || right > innerWidth || bottom > innerHeight) && 'off the screen',
        Math.min(width, height) < thumbSize && `only ${width} x ${height}`,
        isCovered && 'covered',
    ].filter(Boolean);
};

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

            test('at 320x568 every control is in view, uncovered and thumb-sized', async ({
                unopenedApp: app,
            }) => {
                await walk(app, async (screen, controlIds) => {
                    for (const id of controlIds) {
                        const faults = await app.get(id).evaluate(findFaults, THUMB_SIZE);
                        expect.soft(faults, `${id} on ${screen}`).toEqual([]);
                    }
                    const pageWidth = await app.page.evaluate(() => document.body.scrollWidth);
                    expect.soft(pageWidth, `width of ${screen}`).toBeLessThanOrEqual(320);
                });
            });
        });
    }
}
