import { backupAtAltitude } from '../helpers/backupFiles';
import type { AppDriver } from './support/driver';
import { expect, test } from './support/fixtures';
import { minutes, seconds } from './support/time';

const placeOf = async (app: AppDriver) => {
    const { x, y } = (await app.get('climber').boundingBox())!;
    return { x, y };
};

test('the climber takes a step a minute, and nothing on the trail changes between two', async ({
    app,
}) => {
    const climber = app.get('climber');
    await expect(climber).toHaveAccessibleName(/waits at the foot/);
    await expect(app.get('trail-landmark')).toContainText('Hiyori');

    await app.tap('start');
    await app.skip(minutes(1));
    await expect(climber).toHaveAccessibleName('Your climber is 1 m up a trail of 25 m');
    const first = await placeOf(app);
    const scene = climber.locator('..');
    const drawn = await scene.innerHTML();
    await app.skip(seconds(59));
    expect(await scene.innerHTML()).toBe(drawn);

    await app.skip(seconds(1));
    const second = await placeOf(app);
    expect(second.x).toBeGreaterThan(first.x);
    expect(second.y).toBeLessThan(first.y);

    await app.skip(minutes(1));
    await expect(app.get('trail-landmark')).toContainText('Kamakura');
    await app.tap('pause');
    await expect(climber).toHaveAccessibleName(/paused 3 m up/);
});

test('the climber rests in sight below an arrival card that leaves room', async ({ app }) => {
    // Tall enough for a card with the most finds that one climb can bring.
    await app.page.setViewportSize({ width: 430, height: 932 });
    await app.importBackup(backupAtAltitude(90_100));
    await app.tap('start');
    await app.lockFor(minutes(26));
    await app.watch(seconds(1));

    const card = (await app.get('arrival').boundingBox())!;
    expect((await placeOf(app)).y).toBeGreaterThanOrEqual(card.y + card.height);
});

test.describe('on a small screen', () => {
    test.use({ viewport: { width: 320, height: 568 } });

    test('the climber is at the tent as soon as the arrival card closes', async ({ app }) => {
        await app.tap('start');
        await app.lockFor(minutes(26));
        await app.hesitate();
        await app.tap('arrival-close');
        const feet = async () => {
            const { y, height } = (await app.get('climber').boundingBox())!;
            return y + height;
        };
        // A browser reports the scene's new size from a timer, which has not fired yet.
        const atOnce = await feet();
        await app.watch(seconds(1));
        expect(Math.abs(atOnce - (await feet()))).toBeLessThan(8);
    });
});
