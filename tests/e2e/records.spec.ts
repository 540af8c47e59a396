import { backupAtAltitude, backupOfSessions } from '../helpers/backupFiles';
import type { AppDriver } from './support/driver';
import { expect, test } from './support/fixtures';
import { minutes, seconds } from './support/time';

const EMPTY = 'Your first climb will appear here.';

const climbAndStop = async (app: AppDriver, length: number) => {
    await app.tap('start');
    await app.skip(minutes(length));
    await app.tap('stop', 'confirm');
    await app.skip(minutes(1));
};

const expectSpoken = (app: AppDriver, chart: string, words: string) =>
    expect(app.get(`chart-${chart}`)).toHaveAccessibleName(new RegExp(words));

test('acceptance check 8: deleting drops the daily minutes and keeps the height', async ({
    app,
}) => {
    await climbAndStop(app, 12);
    await climbAndStop(app, 7);
    await app.tap('tab-records');
    await expect(app.get('total-week')).toHaveText('19 min');
    await expectSpoken(app, 'week', 'Wed, Jan 6: 19 min');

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
        await expect(app.get('total-month')).toHaveText('12 min');
        await expectSpoken(app, 'week', 'Wed, Jan 6: 12 min');
        await expectSpoken(app, 'trend', 'Jan 6: 19 m$');
        await app.tap('tab-climb');
        await app.expectReadout({ altitude: '19 m' });
        await expect(app.get('today')).toContainText('+12 m');
    }
});

test('the empty state leads to the timer, and returns after the last deletion', async ({ app }) => {
    await app.tap('tab-records');
    await expect(app.page.getByText(EMPTY)).toBeInViewport();
    await expect(app.get('total-week')).toHaveText('0 min');
    await app.tap('go-climb');
    await climbAndStop(app, 2);

    await app.tap('tab-records', 'session-delete', 'confirm');
    await expect(app.page.getByText(EMPTY)).toBeVisible();
    await expectSpoken(app, 'trend', 'Jan 6: 2 m$');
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
    const backup = backupAtAltitude(9);
    Object.assign(backup.sessions[0], { state: 'climbing', endedAt: null, utcOffsetMinutes: -480 });
    await app.importBackup(backup);
    await app.tap('start', 'tab-records');
    await app.skip(minutes(3));

    const rows = app.get('session-row');
    await expect(rows).toHaveText([/Under way3 min/, /Dec 30, 2026, 3:00 PM.*Unfinished9 min/]);
    await expect(rows.first().getByTestId('session-delete')).toHaveCount(0);
    await expect(rows.last().getByTestId('session-delete')).toHaveCount(1);
});

test('weeks and months page back to the first climb and no further', async ({ app }) => {
    // Twenty climbs on 29 December, nineteen on the 30th and one on the 31st.
    await app.importBackup(backupOfSessions(40));
    await app.tap('tab-records');
    for (const kind of ['week', 'month']) {
        await expect(app.get(`${kind}-later`)).toBeDisabled();
        await app.tap(`${kind}-earlier`);
        await expect(app.get(`total-${kind}`)).toHaveText('1,000 min');
        await expect(app.get(`${kind}-earlier`)).toBeDisabled();
    }
    await expectSpoken(app, 'week', 'Tue, Dec 29: 500 min Wed, Dec 30: 475 min');
    await expectSpoken(app, 'month', 'Dec 28 – Dec 31: 1,000 min$');
    await expect(app.page.getByRole('heading', { name: 'December 2026' })).toBeVisible();
    await app.tap('week-later');
    await expect(app.get('total-week')).toHaveText('0 min');
});

test('the week turns over while Records is open', async ({ app }) => {
    await climbAndStop(app, 7);
    await app.tap('tab-records');
    await expect(app.get('total-week')).toHaveText('7 min');
    await app.skip(minutes(5 * 24 * 60));
    await expect(app.get('total-week')).toHaveText('0 min');
    await expectSpoken(app, 'trend', 'Jan 11: 7 m$');
});

test('a long list loads on scroll, draws a window and keeps its place', async ({ app }) => {
    await app.importBackup(backupOfSessions(400));
    await app.page.clock.resume();
    await app.tap('tab-records');
    const [list, rows] = [app.get('session-list'), app.get('session-row')];
    const oldest = rows.filter({ hasText: 'Dec 11, 2026, 8:00 AM' });
    await expect(async () => {
        await list.evaluate((element) => element.scrollBy(0, 1500));
        await expect(oldest).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [50] });
    expect(await rows.count()).toBeLessThan(150);

    await list.evaluate((element) => element.scrollBy(0, -300));
    const [neighbour, doomed] = ['12:00 PM', '11:30 AM'].map((time) =>
        rows.filter({ hasText: `Dec 11, 2026, ${time}` }),
    );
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
