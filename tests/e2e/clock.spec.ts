import { expect, test } from './support/fixtures';
import { hours, minutes, seconds, START_TIME } from './support/time';

test.beforeEach(async ({ app }) => {
    await app.tap('start');
    await app.skip(minutes(10));
});

test('set back an hour at 10:00: 10 m, 15:00 left, alerts moved', async ({
    app,
    notifications,
}) => {
    await app.shiftClock(-hours(1));
    await app.watch(seconds(1));
    await app.expectReadout({ altitude: '10 m', phase: 'Climbing', countdown: '15:00' });

    await app.hide();
    await app.skip(minutes(15));
    await app.skip(minutes(5));
    const noticedAt = START_TIME + minutes(10) - hours(1) + seconds(1);
    expect(notifications.shown.map(({ at }) => at - noticedAt)).toEqual([minutes(15), minutes(20)]);

    await app.skip(hours(2));
    expect(notifications.shown).toHaveLength(2);
});

test('set back while locked: progress and time left stay', async ({ app }) => {
    await app.lockFor(-hours(1));
    await app.expectReadout({ altitude: '10 m', phase: 'Climbing', countdown: '15:00' });
});

test("set back while not running: progress stays, and the session's times stay in order", async ({
    app,
}) => {
    await app.killAndReopen(-hours(1));
    await app.expectReadout({ altitude: '10 m', phase: 'Climbing', countdown: '15:00' });

    await app.skip(minutes(20));
    await app.expectReadout({ altitude: '25 m', phase: 'Idle' });
    const [{ startedAt, stretches, endedAt }] = (await app.exportBackup()).sessions;
    const times = [startedAt, ...stretches.flatMap(({ from, to }) => [from, to]), endedAt];
    expect(times).toEqual(times.toSorted());
});

test('set forward a year: at most the rest of this climb', async ({ app }) => {
    await app.shiftClock(hours(365 * 24));
    await app.watch(seconds(1));
    await app.expectReadout({ altitude: '25 m', phase: 'Idle' });
});

test('after a night asleep with the page never hidden, Today empties within a minute', async ({
    app,
}) => {
    await app.skip(minutes(20));
    await expect(app.get('today')).toContainText('+25 m');
    await app.shiftClock(hours(14));
    await app.watch(minutes(1));
    await expect(app.get('today')).toContainText('+0 m');
});
