import { readFile } from 'node:fs/promises';

import { backupOfSessions, withSubjects } from '../helpers/backupFiles';
import type { AppDriver } from './support/driver';
import { expect, test } from './support/fixtures';
import { minutes, START_TIME } from './support/time';

const saveName = async (app: AppDriver, name: string) => {
    await app.get('subject-input').fill(name);
    await app.tap('subject-save');
};

const climbOn = async (app: AppDriver, name: string, length: number) => {
    await app.tap('subject-pick');
    await saveName(app, name);
    await app.tap('start');
    await app.skip(minutes(length));
    await app.tap('stop', 'confirm');
    await app.skip(minutes(1));
};

const expectTotals = (app: AppDriver, labels: string[]) =>
    expect
        .poll(() =>
            app.get('subject-total').evaluateAll((rows) => rows.map((row) => row.ariaLabel)),
        )
        .toEqual(labels);

test('subjects are picked, added up, changed, joined and exported', async ({ app }) => {
    await climbOn(app, 'Maths', 12);
    await climbOn(app, ' ｍａｔｈｓ ', 7);
    await climbOn(app, '   ', 3);
    await climbOn(app, '=1+2', 5);
    await app.reload();
    await expect(app.get('subject-pick')).toContainText('=1+2');
    await app.tap('tab-records');
    await expectTotals(app, ['Maths, 19 min', '=1+2, 5 min', 'No subject, 3 min']);

    await app.get('session-subject').nth(1).click();
    await saveName(app, '<b>Art</b>');
    await expectTotals(app, ['Maths, 19 min', '=1+2, 5 min', '<b>Art</b>, 3 min']);

    await app.get('subject-total').last().click();
    await saveName(app, '');
    await expect(app.get('error')).toContainText('Type a name');
    await app.get('subject-choice').filter({ hasText: 'Maths' }).click();
    await expect(app.get('subject-joining')).toContainText('cannot be split');
    await app.tap('subject-save');
    await expectTotals(app, ['Maths, 22 min', '=1+2, 5 min']);

    const download = app.page.waitForEvent('download');
    await app.tap('tab-climb', 'open-settings', 'export-csv');
    const bytes = await readFile(await (await download).path());
    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(bytes.toString()).toMatch(/,12,Maths\r\n.*,7,Maths\r\n.*,3,Maths\r\n.*,5,"'=1\+2"\r\n$/);
});

test('an IME may pass the limit while it converts, and its Enter saves nothing', async ({
    app,
}) => {
    await app.tap('start', 'subject-pick');
    const input = app.get('subject-input');
    await input.focus();
    const ime = await app.page.context().newCDPSession(app.page);
    const reading = 'せかいし'.repeat(10);
    await ime.send('Input.imeSetComposition', {
        text: reading,
        selectionStart: 40,
        selectionEnd: 40,
    });
    await ime.send('Input.dispatchKeyEvent', {
        type: 'rawKeyDown',
        key: 'Enter',
        windowsVirtualKeyCode: 229,
    });
    await expect(input).toHaveValue(reading);
    await expect(app.get('error')).toHaveCount(0);

    const name = '世界史'.repeat(10);
    await ime.send('Input.insertText', { text: `${name}Ｂ` });
    await input.press('Enter');
    await expect(app.get('error')).toContainText('at most 30 characters');
    await input.press('End');
    await input.press('Backspace');
    await input.press('Enter');
    await expect(app.page).toHaveTitle(new RegExp(`Climbing · ${name}$`));
    await expect(app.get('subject-pick')).toBeInViewport({ ratio: 1 });
});

test.describe('on a small phone', () => {
    test.use({ viewport: { width: 320, height: 568 } });

    test('50 subjects and the longest names stay inside the list and the card', async ({ app }) => {
        const longest = ['W', '語', '📐'].map((letter) => letter.repeat(30));
        const names = [
            ...longest,
            ...longest,
            ...Array.from({ length: 47 }, (_, nth) => `No. ${nth}`),
        ];
        const backup = backupOfSessions(53, { before: START_TIME + minutes(600) });
        await app.importBackup(withSubjects(backup, names));
        await app.tap('tab-records');
        await expect(app.get('subject-total')).toHaveCount(6);
        await app.tap('subject-totals-more');
        await expect(app.get('subject-total')).toHaveCount(50);

        /** The texts that are wider than their box, or reach past the sides of this one. */
        const overflowIn = (testId: string) =>
            app
                .get(testId)
                .evaluateAll((boxes) =>
                    boxes.flatMap((box) =>
                        [...box.querySelectorAll('[dir]')]
                            .filter(
                                (text) =>
                                    text.getBoundingClientRect().right >
                                        box.getBoundingClientRect().right + 1 ||
                                    text.scrollWidth > text.clientWidth + 1,
                            )
                            .map((text) => text.textContent),
                    ),
                );
        expect(await overflowIn('subject-total')).toEqual([]);

        await app.tap('open-share', 'share-span-week');
        await expect(app.get('share-card')).toContainText('This week 22 h 5 min · +1,325 m');
        await expect(app.get('share-card')).not.toContainText(longest[1]);
        await app.tap('share-subjects');
        await expect(app.get('share-card')).toContainText(longest[1]);
        expect(await overflowIn('share-card')).toEqual([]);
    });
});
