import { backupAtAltitude } from '../helpers/backupFiles';
import { expect, test } from './support/fixtures';
import { minutes } from './support/time';

test('two browser tabs show one live timer, and either can control it', async ({ app }) => {
    await app.tap('start');
    await app.skip(minutes(3));
    const second = await app.openAnotherTab();
    await app.skip(minutes(2));
    for (const tab of [app, second]) {
        await tab.expectReadout({ altitude: '5 m', phase: 'Climbing', countdown: '20:00' });
    }

    await second.tap('pause');
    await app.expectReadout({ phase: 'Paused' });
    await app.skip(minutes(10));
    await app.tap('start');
    await second.expectReadout({ altitude: '5 m', phase: 'Climbing', countdown: '20:00' });

    await app.skip(minutes(2));
    await second.tap('stop', 'confirm');
    for (const tab of [app, second]) await tab.expectReadout({ altitude: '7 m', phase: 'Idle' });
});

test('a climb that ends in two tabs counts once', async ({ app }) => {
    const second = await app.openAnotherTab();
    await app.tap('start');
    await second.expectReadout({ phase: 'Climbing' });
    await app.skip(minutes(25));
    await app.skip(minutes(5));

    for (const tab of [app, second]) await tab.expectReadout({ altitude: '25 m', phase: 'Idle' });
    await app.killAndReopen();
    await app.expectReadout({ altitude: '25 m' });
    expect((await app.exportBackup()).sessions).toMatchObject([{ creditedMinutes: 25 }]);
});

test('a tab left in the background overwrites nothing', async ({ app }) => {
    await app.hide();
    const second = await app.openAnotherTab();
    await second.importBackup(backupAtAltitude(100));
    await second.chooseSettings('rest-10');
    await second.tap('start');
    await second.skip(minutes(7));
    await second.tap('stop', 'confirm');
    await second.page.close();

    await app.show();
    await app.chooseSettings('climb-40');
    await app.tap('start');
    await app.skip(minutes(40));
    await app.killAndReopen();
    await app.expectReadout({ altitude: '147 m', phase: 'Resting', countdown: '10:00' });
});

test('the climb goes on when the tab that started it closes', async ({ app }) => {
    const second = await app.openAnotherTab();
    await app.tap('start');
    await second.expectReadout({ phase: 'Climbing' });
    await app.page.close();
    await second.skip(minutes(26));
    await second.expectReadout({ altitude: '25 m', phase: 'Resting', countdown: '4:00' });
});

test('a tab in sight takes over from one that is hidden', async ({ app }) => {
    await app.tap('start');
    const other = await app.openAnotherTab();
    await other.hide();
    await expect
        .poll(async () => Object.values(await app.readStorage()).join())
        .toContain('"isAway":false');
    await app.skip(minutes(7));
    const { sessions } = await app.exportBackup();
    expect(sessions).toMatchObject([{ creditedMinutes: 7, backgroundMinutesCredited: 0 }]);
});
