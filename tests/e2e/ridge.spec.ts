import { formatAltitude } from '../../src/core/format';
import { backupAtAltitude } from '../helpers/backupFiles';
import {
    addClimber,
    addCrowd,
    createAccount,
    rankingOf,
    signInByApi,
    submitKey,
} from './support/climbers';
import type { AppDriver } from './support/driver';
import { expect, test } from './support/fixtures';
import { hours, minutes, seconds } from './support/time';

const SCOPES = ['cumulative', 'week', 'day'];
const RIDGE_CALLS = /\/(ridge\/nearby|rankings)/;

const spokenLights = (app: AppDriver) =>
    app.get('light').evaluateAll((lights) => lights.map((light) => light.ariaLabel));

const readRankings = async (app: AppDriver) => {
    const texts = [];
    for (const scope of SCOPES) {
        await app.tap(`scope-${scope}`);
        texts.push(
            await app.get('own-rank').innerText(),
            await app.get('rank-row').allInnerTexts(),
        );
    }
    return texts;
};

test('acceptance check 11: a fixed name, 30 lights and an own rank in each ranking', async ({
    app,
    request,
}) => {
    const crowd = await addCrowd(request, 625, 17);
    await app.importBackup(backupAtAltitude(600));
    // Rankings go by the server's clock, so this climb is made at the real time.
    await app.page.clock.setSystemTime(Date.now());
    await app.tap('start');
    await app.lockFor(minutes(31));
    const me = await signInByApi(request, { key: await createAccount(app) });

    const nearest = crowd.slice(2, -2);
    await expect
        .poll(() => spokenLights(app))
        .toEqual(
            nearest.map(
                ({ name, meters, isClimbing }) =>
                    `${name}, ${meters} m${isClimbing ? ', climbing now' : ''}`,
            ),
        );
    await expect(app.get('light')).toContainText(
        nearest.map((one) => `${one.name}${one.meters} m`),
    );
    await expect(app.get('light').filter({ has: app.page.locator('radialGradient') })).toHaveCount(
        nearest.filter(({ isClimbing }) => isClimbing).length,
    );
    await expect(app.get('own-place')).toHaveText(`${me.name}You · 625 m`);

    for (const scope of SCOPES) {
        await app.tap(`scope-${scope}`);
        const { own } = await rankingOf(request, me, scope);
        expect(own.meters).toBeGreaterThan(0);
        await expect(app.get('own-rank')).toContainText(formatAltitude(own.meters));
        await expect(app.get('own-rank')).toContainText(/#[1-9]\d*/);
    }
    await expect(app.page.getByText(/midnight Tokyo time/)).toBeVisible();
    await expect(app.get('last-updated')).toBeHidden();

    await app.tap('tab-climb', 'open-settings');
    await expect(app.get('display-name')).toHaveText(me.name);
    await expect(app.get('display-name')).toHaveText(/^\D+\d{3}$/);
    await app.tap('display-name');
    await expect(app.page.getByRole('textbox')).toHaveCount(0);
});

test('the list shows ties and marks the user, who also has a rank outside it', async ({ app }) => {
    const nameOnDevice = async () => (await app.get('own-place').innerText()).split('\n')[0];
    await createAccount(app);
    const displayName = await nameOnDevice();
    const top = [
        { rank: 1, displayName: 'Bold Ibex 101', meters: 12_500 },
        { rank: 2, displayName, meters: 40 },
        { rank: 2, displayName: 'Calm Pika 202', meters: 40 },
    ];
    await app.page.route(/scope=cumulative/, (route) =>
        route.fulfill({ json: { top, own: { rank: 2, meters: 40 } } }),
    );
    await app.page.route(/scope=day/, (route) =>
        route.fulfill({ json: { top: top.slice(0, 1), own: { rank: 1234, meters: 0 } } }),
    );
    await app.tap('tab-climb', 'tab-ridge');
    await expect(app.get('rank-row')).toHaveText([
        '1Bold Ibex 10112.500 km',
        `2${displayName} (you)40 m`,
        '2Calm Pika 20240 m',
    ]);
    await app.tap('scope-day');
    await expect(app.get('own-rank')).toHaveText('Your rank#1,234Climbed today0 m');
});

test('alone on a server, the Ridge says so and invents no one', async ({ app }) => {
    await app.page.route(/ridge\/nearby/, (route) => route.fulfill({ json: { lights: [] } }));
    await app.page.route(/rankings/, (route) =>
        route.fulfill({ json: { top: [], own: { rank: 1, meters: 0 } } }),
    );
    await createAccount(app);
    await expect(app.get('no-lights')).toBeVisible();
    await expect(app.get('own-place')).toBeVisible();
    await expect(app.get('light')).toHaveCount(0);
    await expect(app.page.getByText(/No one has climbed yet/)).toBeVisible();
});

test('it asks the server only while it is watched', async ({ app }) => {
    let asked = 0;
    app.page.on('request', (request) => (asked += Number(request.url().includes('/ridge/'))));
    const askedDuring = async (act: () => Promise<void>) => {
        await app.page.waitForTimeout(1000);
        const before = asked;
        await act();
        await app.page.waitForTimeout(1000);
        return asked - before;
    };
    await createAccount(app);

    expect(await askedDuring(() => app.skip(seconds(59)))).toBe(0);
    expect(await askedDuring(() => app.skip(seconds(2)))).toBe(1);
    await app.hide();
    expect(await askedDuring(() => app.skip(minutes(3)))).toBe(0);
    expect(await askedDuring(() => app.show())).toBeGreaterThan(0);
    await app.tap('tab-climb', 'start');
    expect(await askedDuring(() => app.skip(minutes(31)))).toBe(0);
    expect(await askedDuring(() => app.tap('tab-ridge'))).toBeGreaterThan(0);
});

test('a sync that ends during the first fetch still reaches the rankings', async ({ app }) => {
    await app.importBackup(backupAtAltitude(30));
    let releaseSync = () => {};
    const firstAsked = new Promise<void>((resolve) => (releaseSync = resolve));
    await app.page.route('/sessions/sync', (route) => firstAsked.then(() => route.continue()));
    // The first fetch is never answered, so only one that starts after the sync can show a rank.
    await app.page.route(/scope=cumulative/, () => releaseSync(), { times: 1 });
    await createAccount(app);
    await expect(app.get('own-rank')).toContainText('30 m');
});

test.describe('without a connection', () => {
    test.use({ allowsFailedRequests: true });

    test('the last lists stay, with their time, also after a restart', async ({ app, request }) => {
        await addClimber(request, 12);
        await app.importBackup(backupAtAltitude(40));
        await createAccount(app);
        await expect(app.get('own-rank')).toContainText('40 m');

        await app.page.route(RIDGE_CALLS, (route) => route.abort());
        // A fetch that was already under way can still succeed, so ask until one has failed.
        await expect(async () => {
            await app.tap('tab-climb', 'tab-ridge');
            await expect(app.get('last-updated')).toBeVisible({ timeout: 2000 });
        }).toPass();
        await app.skip(minutes(5));
        await expect(app.get('last-updated')).toHaveText('Last updated at 2:00 PM');
        const [lights, rankings] = [await spokenLights(app), await readRankings(app)];
        expect(lights.length).toBeGreaterThan(0);

        await app.shiftClock(hours(24));
        await app.reload();
        await app.tap('tab-ridge');
        await expect(app.get('last-updated')).toHaveText('Last updated on Jan 6, 2027 at 2:00 PM');
        await expect(app.page.getByText('No connection')).toBeVisible();
        expect(await spokenLights(app)).toEqual(lights);
        expect(await readRankings(app)).toEqual(rankings);

        await app.page.unroute(RIDGE_CALLS);
        await app.tap('refresh-ridge');
        await expect(app.get('last-updated')).toBeHidden();
    });

    test('another account never sees the kept lists, and is told what to do', async ({
        app,
        request,
    }) => {
        const other = await addClimber(request, 5);
        await createAccount(app);
        await app.tap('tab-climb', 'open-settings', 'sign-out', 'confirm', 'back', 'tab-ridge');
        await app.page.route(RIDGE_CALLS, (route) => route.abort());
        await submitKey(app, other.key);
        await app.tap('confirm');
        // The end of the first sync refreshes the Ridge by itself, which must happen while offline.
        await expect
            .poll(async () => Object.values(await app.readStorage()).join())
            .toContain(`"displayName":"${other.name}","cursor":"`);
        await app.settle();
        await expect(app.get('refresh-ridge')).toBeEnabled();

        await expect(app.get('ridge-unavailable')).toContainText('Check your connection');
        await expect(app.get('light').or(app.get('own-rank'))).toHaveCount(0);
        await app.page.unroute(RIDGE_CALLS);
        await app.tap('refresh-ridge');
        await expect(app.get('own-rank')).toContainText('5 m');
    });
});
