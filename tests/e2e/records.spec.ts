import { backupAtAltitude, backupOfSessions } from '../helpers/backupFiles';
import { findCutTexts } from './support/cutTexts';
import type { AppDriver } from './support/driver';
import { expect, test } from './support/fixtures';
import { minutes, seconds, START_TIME } from './support/time';

const EMPTY = 'Your first climb will appear here.';

const climbAndStop = async (app: AppDriver, length: number) => {
    await app.tap('start');
    await app.skip(minutes(length));
    await app.tap('stop', 'confirm');
    await app.skip(minutes(1));
};

const expectTrend = (app: AppDriver, words: string) =>
    expect(app.get('chart-trend')).toHaveAccessibleName(new RegExp(words));

test('acceptance check 8: deleting drops the daily minutes and keeps the height', async ({
    app,
}) => {
    await climbAndStop(app, 12);
    await climbAndStop(app, 7);
    await app.tap('tab-records');
    await expect(app.get('total-week')).toHaveText('19 min');
    await expect(app.get('bar-3')).toHaveAccessibleName('Wed, Jan 6: 19 min');

    await app.get('session-delete').first().click();
    await expect(app.page.getByRole('dialog')).toContainText('Your height stays');
    await app.tap('cancel');
    await expect(app.get('session-row')).toHaveCount(2);

    await app.get('session-delete').first().click();
    await app.tap('confirm');
    for (const isRelaunched of [false, true]) {
        if (isRelaunched) await app.reload();
        await app.tap('tab-records');
        await expect(app.get('session-row')).toHaveText([/12 min/]);
        await expect(app.get('total-week')).toHaveText('12 min');
        await expect(app.get('bar-3')).toHaveAccessibleName('Wed, Jan 6: 12 min');
        await expectTrend(app, 'Jan 6: 19 m$');
        await app.tap('period-month');
        await expect(app.get('total-month')).toHaveText('12 min');
        await app.tap('tab-climb');
        await app.expectReadout({ altitude: '19 m' });
        await expect(app.get('today')).toContainText('+12 m');
    }
});

test('the empty state leads to the timer, and stays away after the last deletion', async ({
    app,
}) => {
    await app.tap('tab-records');
    await expect(app.page.getByText(EMPTY)).toBeInViewport();
    await expect(app.get('total-week')).toHaveText('0 min');
    await app.tap('go-climb');
    await climbAndStop(app, 2);

    await app.tap('tab-records', 'session-delete', 'confirm');
    await expect(app.get('period-empty')).toHaveText('No climbs in this week.');
    await expect(app.page.getByText(EMPTY)).toHaveCount(0);
    await expectTrend(app, 'Jan 6: 2 m$');
});

test('a deletion that cannot be saved is shown, and the climb stays', async ({ app }) => {
    await climbAndStop(app, 7);
    await app.tap('tab-records', 'session-delete');
    await app.page.evaluate(() => {
        Storage.prototype.setItem = () => {
            throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
        };
    });
    await app.tap('confirm');
    await expect(app.get('error')).toContainText('still there');
    await expect(app.get('session-row')).toHaveCount(1);
    await expect(app.get('total-week')).toHaveText('7 min');
});

test("the running climb has no delete, and another device's unfinished one has", async ({
    app,
}) => {
    const backup = backupAtAltitude(9, { before: START_TIME });
    Object.assign(backup.sessions[0], { state: 'climbing', endedAt: null, utcOffsetMinutes: -480 });
    await app.importBackup(backup);
    await app.tap('start', 'tab-records');
    await app.skip(minutes(3));

    const rows = app.get('session-row');
    await expect(rows).toHaveText([/Under way3 min/, /5:00 AM.*Unfinished9 min/]);
    await expect(rows.first().getByTestId('session-delete')).toHaveCount(0);
    await expect(rows.last().getByTestId('session-delete')).toHaveCount(1);
});

test('each period pages back to the first climb and no further', async ({ app }) => {
    // Twenty climbs on 29 December, nineteen on the 30th and one on the 31st.
    await app.importBackup(backupOfSessions(40));
    await app.tap('tab-records');
    await expect(app.get('week-before')).toContainText('16 h 40 min');
    for (const [kind, title] of [
        ['week', 'Dec 28 – Jan 3'],
        ['month', 'December 2026'],
        ['year', '2026'],
    ]) {
        await app.tap(`period-${kind}`);
        await expect(app.get(`${kind}-later`)).toBeDisabled();
        await app.tap(`${kind}-earlier`);
        await expect(app.get('period-title')).toHaveText(title);
        await expect(app.get(`total-${kind}`)).toHaveText('16 h 40 min');
        await expect(app.get(`total-${kind}`)).toHaveAccessibleName('1000 min');
        await expect(app.get(`${kind}-earlier`)).toBeDisabled();
        await app.tap('go-today');
        await expect(app.get('total-week')).toHaveText('0 min');
    }
});

test('a day of two years ago is seven taps from Climb, and today one tap from it', async ({
    app,
}) => {
    await app.importBackup(backupOfSessions(40, { before: Date.parse('2025-01-09T00:00+09:00') }));
    await app.tap('tab-records', 'period-year', 'year-earlier', 'year-earlier');
    for (const [kind, bar] of [
        ['year', 'January 2025'],
        ['month', 'Jan 6 – Jan 12, 2025'],
        ['week', 'Tue, Jan 7, 2025'],
    ]) {
        await app.get(`chart-${kind}`).getByLabel(bar).click();
    }
    await expect(app.get('total-day')).toHaveText('7 h 55 min');
    await expect(app.get('day-heading')).toHaveText([/^Tue, Jan 7, 20257 h 55 min/]);
    await expect(app.get('day-finds')).toHaveAccessibleName(/^Met: .*Sika Deer ×\d+/);
    await app.tap('go-today');
    await expect(app.get('period-title')).toHaveText('This week');
});

test("the question before deleting does not follow the user through the rest's ad", async ({
    app,
}) => {
    // High enough that the next climb passes no milestone, after which there is no ad.
    await app.importBackup(backupAtAltitude(1200, { before: START_TIME }));
    await app.tap('start', 'tab-records');
    await app.get('session-delete').first().click();
    await app.skip(minutes(25));
    await app.hesitate();
    await app.tap('ad-open');
    await expect(app.get('buy')).toBeVisible();
    await expect(app.get('confirm')).toHaveCount(0);
    await app.tap('back');
    await expect(app.get('total-week')).toBeVisible();
    await expect(app.get('confirm')).toHaveCount(0);
});

test('in a wide window the charts and the list stand side by side', async ({ app }) => {
    await climbAndStop(app, 7);
    await app.page.setViewportSize({ width: 1440, height: 900 });
    await app.tap('tab-records');
    for (const id of ['chart-week', 'chart-trend', 'session-row'])
        await expect(app.get(id)).toBeInViewport({ ratio: 1 });
    const [chart, row] = [
        await app.get('chart-week').boundingBox(),
        await app.get('session-row').boundingBox(),
    ];
    expect(row.x).toBeGreaterThan(chart.x + chart.width);
});

test('the week turns over while Records is open', async ({ app }) => {
    await climbAndStop(app, 7);
    await app.tap('tab-records');
    await expect(app.get('total-week')).toHaveText('7 min');
    await app.skip(minutes(5 * 24 * 60));
    await expect(app.get('total-week')).toHaveText('0 min');
    await expectTrend(app, 'Jan 11: 7 m$');
});

test('a long list loads on scroll, draws a window and keeps its place', async ({ app }) => {
    await app.importBackup(backupOfSessions(400));
    await app.page.clock.resume();
    await app.tap('tab-records', 'period-year', 'year-earlier');
    const [list, rows] = [app.get('session-list'), app.get('session-row')];
    const rowAt = (time: string) =>
        rows.filter({ has: app.page.getByLabel(`Dec 11, 2026, ${time}`) });
    const oldest = rowAt('8:00 AM');
    await expect(async () => {
        await list.evaluate((element) => element.scrollBy(0, 1500));
        await expect(oldest).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [50] });
    expect(await rows.count()).toBeLessThan(150);

    await list.evaluate((element) => element.scrollBy(0, -300));
    const [neighbour, doomed] = ['12:00 PM', '11:30 AM'].map(rowAt);
    await doomed.getByTestId('session-delete').click();
    const before = await neighbour.boundingBox();
    await app.tap('confirm');
    await expect(doomed).toHaveCount(0);
    expect(await neighbour.boundingBox()).toEqual(before);
});

test('Records redraws by the minute, and not at all behind another tab', async ({ app }) => {
    await app.importBackup(backupOfSessions(5));
    await app.tap('start', 'tab-records');
    await expect(app.get('chart-trend')).toBeVisible();
    await app.watch(seconds(2));
    const changes = await app.get('session-list').evaluateHandle((list) => {
        const seen: MutationRecord[] = [];
        const everything = {
            subtree: true,
            childList: true,
            attributes: true,
            characterData: true,
        };
        new MutationObserver((records) => seen.push(...records)).observe(list, everything);
        return seen;
    });
    const takeChangeCount = () => changes.evaluate((seen) => seen.splice(0).length);

    await app.watch(seconds(50));
    expect(await takeChangeCount()).toBe(0);
    await app.watch(seconds(10));
    await expect(app.get('total-week')).toHaveText('1 min');
    expect(await takeChangeCount()).toBeGreaterThan(0);

    await app.tap('tab-climb');
    await app.watch(seconds(2));
    await takeChangeCount();
    await app.watch(minutes(3));
    expect(await takeChangeCount()).toBe(0);
    await app.tap('tab-records');
    await expect(app.get('total-week')).toHaveText('4 min');
});

test('no figure of a full year is cut off, in a narrow window or a wide one', async ({ app }) => {
    await app.importBackup(backupOfSessions(7100));
    await app.tap('tab-records');
    await expect(app.get('chart-trend')).toBeVisible();
    expect(await app.page.evaluate(findCutTexts)).toEqual([]);

    await app.tap('period-year', 'year-earlier');
    for (const width of [320, 390, 1440]) {
        await app.page.setViewportSize({ width, height: 844 });
        await expect(app.page.getByText(/^2\d\d:\d\d$/)).toHaveCount(12);
        await expect.poll(() => app.page.evaluate(findCutTexts), `at ${width}`).toEqual([]);
    }
});
