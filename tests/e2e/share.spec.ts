import { readFile } from 'node:fs/promises';

import { backupAtAltitude } from '../helpers/backupFiles';
import type { AppDriver } from './support/driver';
import { expect, test } from './support/fixtures';

const backupWithDeer = () => {
    const backup = backupAtAltitude(1200);
    ['tanuki', 'sika-deer', 'sika-deer', 'tanuki', 'sika-deer', 'sika-deer'].forEach(
        (kindId, nth) => {
            const { id, endedAt, encounters } = backup.sessions[nth];
            encounters.push({ id, kindId, metAt: endedAt, altitudeM: 25 * (nth + 1) });
        },
    );
    return backup;
};

/** Stands in for the system's sheet, which ends with this error if one is named. */
const offerSheet = ({ page }: AppDriver, errorName?: string) =>
    page.evaluateHandle((name) => {
        const shared: File[] = [];
        navigator.canShare = () => true;
        navigator.share = async ({ files }) => {
            shared.push(...files);
            if (name) throw new DOMException('The sheet closed.', name);
        };
        return shared;
    }, errorName);

/** Runs in the page: the share of a coarse grid on which two pictures differ in colour. */
const shareThatDiffers = async (pictures: string[]) => {
    const [left, right] = await Promise.all(
        pictures.map(async (base64) => {
            const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
            const size = { resizeWidth: 40, resizeHeight: 50, resizeQuality: 'high' } as const;
            const canvas = new OffscreenCanvas(40, 50).getContext('2d');
            canvas.drawImage(await createImageBitmap(new Blob([bytes]), size), 0, 0);
            // Without the rim, where the screen rounds the corners.
            return canvas.getImageData(2, 2, 36, 46).data;
        }),
    );
    return left.filter((value, index) => Math.abs(value - right[index]) > 32).length / left.length;
};

test('acceptance check 12: the card shows 1,200 m and deer, and the sheet opens', async ({
    app,
}) => {
    await app.importBackup(backupWithDeer());
    const shared = await offerSheet(app);
    await app.tap('tab-records', 'open-share');
    await expect(app.get('share-card')).toHaveText(/1,200 m20 h of focus.*Sanbe.*Sika Deer4 times/);

    await app.tap('share');
    await expect
        .poll(() => shared.evaluate((files) => files.map(({ name, type }) => [name, type])))
        .toEqual([['altitude-1200m.png', 'image/png']]);
});

for (const [view, locale, backup] of [
    ['the forest', 'en-US', backupWithDeer()],
    ['space', 'ja-JP', backupAtAltitude(120_000)],
] as const) {
    test.describe(locale, () => {
        // About the picture's own resolution, at which text is placed the same.
        test.use({ locale, deviceScaleFactor: 3 });

        test(`with no sheet, the card of ${view} downloads as it looks`, async ({ app }) => {
            await app.importBackup(backup);
            await app.tap('tab-records', 'open-share');
            const download = app.page.waitForEvent('download');
            await app.tap('share');
            const png = await readFile(await (await download).path());

            expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1350]);
            const pictures = [png, await app.get('share-card').screenshot()];
            const encoded = pictures.map((picture) => picture.toString('base64'));
            expect(await app.page.evaluate(shareThatDiffers, encoded)).toBeLessThan(0.002);
        });
    });
}

test('a new climber has a card too, and cancelling its sheet is no error', async ({ app }) => {
    const shared = await offerSheet(app, 'AbortError');
    const downloads = [];
    app.page.on('download', (download) => downloads.push(download));
    await app.tap('tab-records', 'open-share');
    await expect(app.get('share-card')).toHaveText(
        /^My altitude0 m0 min of focusJanuary 6, 2027.*1 minute = 1 m/,
    );

    await app.tap('share');
    await expect.poll(() => shared.evaluate(({ length }) => length)).toBe(1);
    await expect(app.get('share')).toBeEnabled();
    await expect(app.get('error')).toHaveCount(0);
    expect(downloads).toEqual([]);
});

test('a sheet that the browser refuses gives a download instead', async ({ app }) => {
    await offerSheet(app, 'NotAllowedError');
    const download = app.page.waitForEvent('download');
    await app.tap('tab-records', 'open-share', 'share');
    expect((await download).suggestedFilename()).toBe('altitude-0m.png');
});
