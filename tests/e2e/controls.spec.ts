import { backupAtAltitude } from '../helpers/backupFiles';
import { expect, test } from './support/fixtures';
import { minutes, seconds } from './support/time';

test('onboarding shows three panels, on the first launch only', async ({ unopenedApp: app }) => {
    await app.page.goto('/');
    for (const step of [1, 2, 3]) {
        await expect(app.page.getByRole('img', { name: `${step} of 3` })).toBeVisible();
        await app.tap('onboarding-next');
    }
    await app.expectReadout({ altitude: '0 m', phase: 'Idle' });

    await app.killAndReopen();
    await expect(app.get('start')).toBeVisible();
    await expect(app.get('onboarding-next')).toHaveCount(0);
});

test('paused at 10:00 for 30 minutes: 10 m with 15:00 left', async ({ app }) => {
    await app.tap('start');
    await app.skip(minutes(10));
    await app.tap('pause');
    await app.skip(minutes(30));
    await app.expectReadout({ altitude: '10 m', phase: 'Paused', countdown: '15:00' });

    await app.tap('start');
    await app.skip(minutes(15));
    await app.expectReadout({ altitude: '25 m', phase: 'Resting', countdown: '5:00' });
});

test('seconds carry across a pause and are dropped at Stop', async ({ app }) => {
    await app.tap('start');
    await app.skip(seconds(40));
    await app.tap('pause');
    await app.skip(minutes(3));
    await app.tap('start');
    await app.skip(seconds(20));
    await app.expectReadout({ altitude: '1 m', countdown: '24:00' });

    await app.skip(seconds(50));
    await app.tap('stop', 'confirm');
    await app.skip(seconds(5));
    await app.tap('start');
    await app.skip(seconds(50));
    await app.expectReadout({ altitude: '1 m', countdown: '24:10' });
});

test('a climb with no full minute leaves no record', async ({ app }) => {
    await app.tap('start');
    await app.skip(seconds(59));
    await app.tap('stop', 'confirm');
    await app.expectReadout({ altitude: '0 m', phase: 'Idle' });
    expect((await app.exportBackup()).sessions).toEqual([]);
});

test('Stop asks first, and the clock keeps running meanwhile', async ({ app }) => {
    await app.tap('start');
    await app.skip(minutes(3));
    await app.tap('stop');
    await app.skip(minutes(1));
    await app.tap('cancel');
    await app.expectReadout({ altitude: '4 m', phase: 'Climbing', countdown: '21:00' });

    await app.tap('stop');
    await app.skip(minutes(1));
    await app.tap('confirm');
    await app.expectReadout({ altitude: '5 m', phase: 'Idle' });
});

test('Stop asks while paused too', async ({ app }) => {
    await app.tap('start');
    await app.skip(minutes(3));
    await app.tap('pause', 'stop', 'cancel');
    await app.expectReadout({ phase: 'Paused' });
    await app.tap('stop', 'confirm');
    await app.expectReadout({ altitude: '3 m', phase: 'Idle' });
});

test('a rest ends without a question, or leads straight into the next climb', async ({ app }) => {
    await app.tap('start');
    await app.skip(minutes(26));
    await app.hesitate();
    await app.tap('start');
    await app.expectReadout({ altitude: '25 m', phase: 'Climbing', countdown: '25:00' });

    await app.skip(minutes(26));
    await app.hesitate();
    await app.tap('stop');
    await app.expectReadout({ altitude: '50 m', phase: 'Idle' });
    expect((await app.exportBackup()).sessions).toMatchObject([
        { state: 'done' },
        { state: 'done' },
    ]);
});

test('new lengths apply to the next climb, not the running one', async ({ app }) => {
    await app.tap('start');
    await app.chooseSettings('climb-50', 'rest-3');
    await app.skip(minutes(25));
    await app.expectReadout({ altitude: '25 m', phase: 'Resting', countdown: '5:00' });

    await app.killAndReopen();
    await app.tap('start');
    await app.skip(minutes(50));
    await app.expectReadout({ altitude: '75 m', phase: 'Resting', countdown: '3:00' });
});

test('Climb shows when the climb ends, and the page title counts down', async ({ app }) => {
    const idleTitle = await app.page.title();
    await app.tap('start');
    await expect(app.page.getByText('until 2:25 PM')).toBeVisible();
    await app.watch(seconds(7));
    await expect(app.page).toHaveTitle(/24:53/);

    await app.hide();
    await app.watch(seconds(3));
    await expect(app.page).toHaveTitle(/24:50/);

    await app.show();
    await app.tap('stop', 'confirm');
    await expect(app.page).toHaveTitle(idleTitle);
});

test('altitude turns to kilometres above 10,000 m', async ({ app }) => {
    await app.importBackup(backupAtAltitude(10_000));
    await app.expectReadout({ altitude: '10,000 m' });
    await app.tap('start');
    await app.skip(minutes(1));
    await app.expectReadout({ altitude: '10.001 km' });
});

test('a climb over midnight gives today only the minutes after it', async ({ app }) => {
    await app.skip(minutes(9 * 60 + 50));
    await app.tap('start');
    await app.skip(minutes(9));
    await expect(app.get('today')).toContainText(/\b9 m/);
    await app.skip(minutes(16));
    await app.expectReadout({ altitude: '25 m' });
    await expect(app.get('today')).toContainText(/\b15 m/);
});
