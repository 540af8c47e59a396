import { backupAtAltitude } from '../helpers/backupFiles';
import { expect, test } from './support/fixtures';
import { minutes, seconds, START_TIME } from './support/time';

test('acceptance check 1: 25 minutes give 25 m and a rest at that height', async ({ app }) => {
    await app.expectReadout({ altitude: '0 m', phase: 'Idle' });
    await app.tap('start');
    await app.watch(minutes(25) - seconds(1));
    await app.expectReadout({ altitude: '24 m', phase: 'Climbing', countdown: '0:01' });

    await app.watch(seconds(1));
    await app.expectReadout({ altitude: '25 m', phase: 'Resting', countdown: '5:00' });

    for (const countdown of ['4:00', '3:00', '2:00', '1:00']) {
        await app.watch(minutes(1));
        await app.expectReadout({ altitude: '25 m', phase: 'Resting', countdown });
    }
    await app.watch(minutes(1));
    await app.expectReadout({ altitude: '25 m', phase: 'Idle' });
});

test('acceptance check 2: 7 minutes from 30 m give 37 m and a stopped session', async ({ app }) => {
    await app.importBackup(backupAtAltitude(30, { before: START_TIME }));
    await app.expectReadout({ altitude: '30 m' });
    await app.tap('start');
    await app.skip(minutes(7));
    await app.tap('stop', 'confirm');

    await app.expectReadout({ altitude: '37 m', phase: 'Idle' });
    expect((await app.exportBackup()).sessions).toContainEqual(
        expect.objectContaining({ state: 'stopped', creditedMinutes: 7 }),
    );

    await app.tap('tab-records');
    await expect(app.get('session-row')).toHaveCount(3);
    await expect(app.get('session-row').first()).toHaveText(/2:00 PM.*Stopped7 min/);
});

test('acceptance check 3: 60 minutes away give exactly 25 m', async ({ app }) => {
    await app.tap('start');
    await app.hide();
    await app.skip(minutes(60));
    await app.show();

    await app.expectReadout({ altitude: '25 m', phase: 'Idle' });
    expect((await app.exportBackup()).sessions).toMatchObject([
        { creditedMinutes: 25, backgroundMinutesCredited: 25 },
    ]);
});

test('acceptance check 4: 40/10 gives 40 m and a 10-minute rest', async ({ app }) => {
    await app.chooseSettings('climb-40', 'rest-10');
    await app.tap('start');
    await app.expectReadout({ phase: 'Climbing', countdown: '40:00' });
    await app.skip(minutes(40));
    await app.expectReadout({ altitude: '40 m', phase: 'Resting', countdown: '10:00' });
    await app.skip(minutes(10));
    await app.expectReadout({ altitude: '40 m', phase: 'Idle' });
});
