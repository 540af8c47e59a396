import { KINDS } from '../../src/core/catalogue/kinds';
import { kinds as texts } from '../../src/i18n/resources/en/kinds';
import { backupAtAltitude, backupOfSessions } from '../helpers/backupFiles';
import { expect, test } from './support/fixtures';
import { fixRandomness } from './support/guideScreens';
import { minutes } from './support/time';

const KIND_ROWS = /^kind-row-/;

test('the list holds all 55 kinds, and names only those found', async ({ app }) => {
    const backup = backupOfSessions(1);
    const metIds = new Set(backup.sessions[0].encounters.map(({ kindId }) => kindId));
    await app.importBackup(backup);
    await app.tap('tab-guide', 'guide-view-kinds');
    await expect(app.page.getByTestId(KIND_ROWS)).toHaveCount(55);
    await expect(app.get('kind-row-snow-leopard')).toContainText('★★★☆☆');
    await expect(app.get('kind-row-jupiter')).toHaveAccessibleName(
        'Not found yet, Visible from 120 km, Rarity 5 of 5',
    );
    const spoken = await app.get('kind-list').ariaSnapshot();
    const named = KINDS.filter(({ id }) => spoken.includes(texts[id].name));
    expect(new Set(named.map(({ id }) => id))).toEqual(metIds);

    await app.tap('filter-snowfield');
    await expect(app.page.getByTestId(KIND_ROWS)).toHaveCount(7);
});

test('a first find is marked until its entry has been opened', async ({ app }) => {
    await fixRandomness(app);
    await app.tap('start');
    await app.skip(minutes(5));
    await app.tap('tab-guide');
    const tile = app.page.getByTestId(/^kind-found-/);
    await expect(tile).toHaveAccessibleName(/, New, Met 1 time/);
    await expect(app.get('guide-view-kinds')).toHaveAccessibleName('Kinds, 1 new find');

    await app.tap('guide-view-kinds');
    const firstRow = app.page.getByTestId(KIND_ROWS).first();
    await expect(firstRow).toContainText('New');
    await firstRow.click();
    await expect(app.get('first-met')).toBeVisible();
    await app.tap('back', 'guide-view-section');
    await expect(tile).toHaveText('×1');
    await expect(app.get('tab-guide')).toHaveAccessibleName('Guide');
});

test.describe('after a flight from Tokyo to California', () => {
    test.use({ timezoneId: 'America/Los_Angeles' });

    test('milestones and finds keep the days where they were climbed', async ({ app }) => {
        // From 08:00 on December 31 in Tokyo, when it is still the 30th in California.
        const backup = backupOfSessions(1);
        await app.importBackup(backup);
        await app.tap('tab-guide', `kind-found-${backup.sessions[0].encounters[0].kindId}`);
        await app.expectReadout({ 'first-met': 'First met on December 31, 2026' });
        await app.tap('back', 'guide-view-milestones');
        await expect(app.page.getByTestId(/^milestone-row-/)).toHaveCount(30);
        await expect(app.get('milestone-row-kamakura-buddha')).toContainText(
            /bronze Buddha.+Reached on Dec 31, 2026/,
        );
        await expect(app.get('milestone-row-atago-hill')).toHaveText(
            /^Atago Hill \(Tokyo\)\s*26 m\s*1 m to go$/,
        );
    });
});

test('a wide window shows a list beside the cross-section, and a narrow one every kind', async ({
    app,
}) => {
    await app.importBackup(backupAtAltitude(30));
    await app.page.setViewportSize({ width: 1440, height: 900 });
    await app.tap('tab-guide');
    for (const id of ['guide-marker', 'kind-unfound-sika-deer', 'kind-row-sika-deer']) {
        await expect(app.get(id)).toBeInViewport();
    }
    await app.page.setViewportSize({ width: 280, height: 653 });
    await expect(app.get('kind-list')).toHaveCount(0);
    await expect(app.page.getByTestId(/^kind-unfound-/)).toHaveCount(55);
});
