import { kindById, KINDS } from '../../src/core/catalogue/kinds';
import { yOfHeight } from '../../src/core/guide/scale';
import { backupAtAltitude } from '../helpers/backupFiles';
import type { AppDriver } from './support/driver';
import { expect, test } from './support/fixtures';
import { fixRandomness } from './support/guideScreens';
import { minutes, seconds } from './support/time';

const KIND_TILES = /^kind-(un)?found-/;

const expectInItsBand = async (app: AppDriver, standing: string, kindId: string) => {
    const { habitatMinM, habitatMaxM } = kindById(kindId)!;
    const middle = await app
        .get(`kind-${standing}-${kindId}`)
        .evaluate((tile: HTMLElement) => tile.offsetTop + tile.offsetHeight / 2);
    expect(middle).toBeLessThanOrEqual(yOfHeight(habitatMinM));
    expect(middle).toBeGreaterThanOrEqual(yOfHeight(habitatMaxM));
};

test('acceptance check 5: the highest peak is announced once', async ({ app }) => {
    const banner = app.get('milestone-banner');
    await app.importBackup(backupAtAltitude(3770));
    await app.tap('start');
    await app.skip(minutes(5));
    await app.expectReadout({ 'next-milestone': '1 m to Mount Fuji' });
    await expect(banner, 'imported history announces nothing').toHaveCount(0);
    await app.skip(minutes(1));
    await expect(banner).toContainText('as high as the country’s highest peak, Mount Fuji');
    await app.watch(seconds(46));
    await expect(banner).toHaveCount(0);

    await app.skip(minutes(25));
    await app.reload();
    await app.tap('start');
    await app.skip(minutes(5));
    await app.expectReadout({ altitude: '3,800 m' });
    await expect(banner).toHaveCount(0);
});

test('acceptance check 6: Snowfield leaves its kinds, as nameless silhouettes', async ({ app }) => {
    await app.tap('tab-guide');
    await expect(app.page.getByTestId(KIND_TILES)).toHaveCount(55);
    await app.tap('filter-snowfield');
    const snowfield = KINDS.filter(({ tags }) => tags.includes('snowfield'));
    await expect(app.page.getByTestId(KIND_TILES)).toHaveCount(snowfield.length);
    for (const { id } of snowfield) await expectInItsBand(app, 'unfound', id);
    await expect(app.get('kind-unfound-grandala')).toBeInViewport();

    await expect(app.get('kind-unfound-snow-leopard')).toHaveAccessibleName(
        'Not found yet, Typically 3,000–4,500 m',
    );
    await app.tap('kind-unfound-snow-leopard');
    await expect(app.get('kind-detail')).toContainText('3,000–4,500 m');
    expect(await app.page.locator('body').ariaSnapshot()).not.toMatch(/leopard|uncia/i);
});

test('acceptance check 7: an encounter enters the Guide', async ({ app }) => {
    await fixRandomness(app);
    await app.tap('start');
    await app.skip(minutes(5));
    await app.watch(seconds(13));
    await expect(app.get('encounter-card')).toContainText('New');
    await app.tap('encounter-card');
    await app.expectReadout({ 'first-met': 'First met on January 6, 2027' });
    await app.tap('back', 'stop', 'confirm');

    const [{ kindId }] = (await app.exportBackup()).sessions[0].encounters;
    await app.tap('tab-guide');
    await app.expectReadout({ [`kind-found-${kindId}`]: '×1', 'found-count': '1 of 55 found' });
    await expectInItsBand(app, 'found', kindId);
    await app.tap(`kind-found-${kindId}`);
    await expect(app.get('kind-detail')).toContainText(kindById(kindId)!.scientificName);
    await app.expectReadout({ 'times-met': 'Met 1 time' });
});

test('the Guide opens at the user’s height, and a kind keeps the place', async ({ app }) => {
    await app.tap('tab-guide');
    await expect(app.get('guide-marker')).toBeInViewport();
    await app.tap('tab-climb');
    await app.importBackup(backupAtAltitude(4500));
    await app.tap('tab-guide');
    await expect(app.get('guide-marker')).toBeInViewport();
    await app.tap('kind-unfound-mars', 'back');
    await expect(app.get('kind-unfound-mars')).toBeInViewport();
    await app.tap('milestone-fuji');
    await expect(app.get('milestone-note')).toContainText(/highest peak.+Reached on Dec/s);
});

test('gear is unlocked, too high, or needs the purchase', async ({ app }) => {
    await app.importBackup(backupAtAltitude(4500));
    await app.tap('open-gear');
    await expect(app.get('gear-unlocked-ice-axe')).toBeVisible();
    await expect(app.get('gear-locked-down-suit')).toContainText('At 6,000 m');
    await app.tap('gear-premium-crampons');
    await expect(app.get('buy')).toBeVisible();
});
