import type { AppDriver } from './support/driver';
import { expect, test } from './support/fixtures';
import { hours, minutes, seconds } from './support/time';

const WAYS_TO_LEAVE: Record<string, (app: AppDriver, duration: number) => Promise<void>> = {
    locked: (app, duration) => app.lockFor(duration),
    killed: (app, duration) => app.killAndReopen(duration),
};

for (const [way, leaveFor] of Object.entries(WAYS_TO_LEAVE)) {
    test.describe(`${way} at 2:00`, () => {
        test.beforeEach(async ({ app }) => {
            await app.tap('start');
            await app.skip(minutes(2));
        });

        test('back at 12:00: 12 m with 13:00 left', async ({ app }) => {
            await leaveFor(app, minutes(10));
            await app.expectReadout({ altitude: '12 m', phase: 'Climbing', countdown: '13:00' });
            await app.watch(seconds(2));
            await app.expectReadout({ countdown: '12:58' });
        });

        test('back at 27:00: 25 m, resting with 3:00 left', async ({ app }) => {
            await leaveFor(app, minutes(25));
            await app.expectReadout({ altitude: '25 m', phase: 'Resting', countdown: '3:00' });
        });

        test('back after 9 hours: 25 m, idle, one session', async ({ app }) => {
            await leaveFor(app, hours(9));
            await app.expectReadout({ altitude: '25 m', phase: 'Idle' });
            expect((await app.exportBackup()).sessions).toMatchObject([
                { state: 'done', creditedMinutes: 25, endedAt: '2027-01-06T05:25:00.000Z' },
            ]);
        });

        test('one card gives the climb and its end, until it is closed', async ({ app }) => {
            await leaveFor(app, hours(1));
            await expect(app.get('arrival')).toContainText(/\+25 m0 m → 25 m · ended 2:25\sPM/);

            await app.killAndReopen();
            await app.tap('arrival-close');
            await app.killAndReopen();
            await app.expectReadout({ altitude: '25 m' });
            await expect(app.get('arrival')).toHaveCount(0);
        });
    });
}

test('a tick and a return together at 25:00 credit 25 m once', async ({ app }) => {
    await app.tap('start');
    await app.hide();
    await app.skip(minutes(25) - seconds(1));
    await Promise.all([app.watch(seconds(1)), app.show()]);
    await app.expectReadout({ altitude: '25 m', phase: 'Resting', countdown: '5:00' });

    await app.skip(minutes(5));
    expect((await app.exportBackup()).sessions).toMatchObject([{ creditedMinutes: 25 }]);
});

test('a gap between ticks while in front is not time away', async ({ app }) => {
    await app.tap('start');
    await app.skip(minutes(30));
    await app.expectReadout({ altitude: '25 m', phase: 'Idle' });
    expect((await app.exportBackup()).sessions).toMatchObject([{ backgroundMinutesCredited: 0 }]);
});

test('a reload changes nothing, in any phase', async ({ app }) => {
    const expectAfterReload = async (altitude: string, phase: string, countdown: string) => {
        await app.reload();
        await app.expectReadout({ altitude, phase, countdown });
    };
    await app.tap('start');
    await app.skip(minutes(7) + seconds(30));
    await expectAfterReload('7 m', 'Climbing', '17:30');
    await app.tap('pause');
    await app.skip(hours(1));
    await expectAfterReload('7 m', 'Paused', '17:30');
    await app.tap('start');
    await app.skip(minutes(18));
    await expectAfterReload('25 m', 'Resting', '4:30');
    await app.skip(minutes(5));
    await expectAfterReload('25 m', 'Idle', '25:00');
});
