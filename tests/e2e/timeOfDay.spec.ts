import { expect, test } from './support/fixtures';
import { minutes } from './support/time';

for (const [locale, end, start] of [
    ['en-US', 'until 2:25 PM', /^2:00 PM/],
    ['en-GB', 'until 14:25', /^14:00/],
    ['ja-JP', '14:25まで', /^14:00/],
]) {
    test.describe(locale, () => {
        test.use({ locale });

        test(`a climb from 2 PM reads “${end}”, and Records agrees`, async ({ app }) => {
            await app.tap('start');
            await expect(app.get('phase-detail')).toHaveText(end);
            await app.skip(minutes(1));
            await app.tap('tab-records');
            await expect(app.get('session-row')).toContainText(start);
        });
    });
}

test("the end time follows a change of the browser's locale", async ({ app }) => {
    await app.tap('start');
    await app.hide();
    await app.page.evaluate(() => Object.defineProperty(navigator, 'language', { value: 'en-GB' }));
    await app.show();
    await expect(app.get('phase-detail')).toHaveText('until 14:25');
});
