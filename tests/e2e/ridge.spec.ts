import { type SeededClimber, startApiServer } from '../helpers/apiServer';
import { backupAtAltitude } from '../helpers/backupFiles';
import { addClimber, answerRidge, createAccount, RIDGE_CALLS, submitKey } from './support/climbers';
import type { AppDriver } from './support/driver';
import { expect, test } from './support/fixtures';
import { requestsOfAClimb, watchRequests } from './support/requests';
import { hours, minutes, seconds } from './support/time';

const SCOPES = ['cumulative', 'week', 'day'];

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

// A server of its own, since no other test's climbers may move a rank.
const testAmong = (climbers: SeededClimber[]) =>
    test.extend<{ ownServer: string }>({
        ownServer: [
            async ({ context }, use) => {
                const server = await startApiServer({ climbers });
                await context.route(/\/(auth\/|sessions\/|ridge\?)/, async (route) => {
                    const { pathname, search } = new URL(route.request().url());
                    await route.fulfill({
                        response: await route.fetch({ url: server.url + pathname + search }),
                    });
                });
                await use(server.url);
                await context.unrouteAll({ behavior: 'ignoreErrors' });
                await server.stop();
            },
            { auto: true },
        ],
    });

/** From 642 m down to 608 m but for 625 m, all climbed today. Every third is climbing. */
const CROWD = Array.from({ length: 35 }, (_, step) => 642 - step)
    .filter((meters) => meters !== 625)
    .map((meters) => ({
        displayName: `Calm Pika ${meters}`,
        meters,
        isClimbing: meters % 3 === 0,
    }));

testAmong(CROWD)(
    'acceptance check 11: a fixed name, 30 lights and an own rank in each ranking',
    async ({ app }) => {
        // Rankings go by the server's clock, which is the real one. These metres are in no week of it.
        await app.importBackup(backupAtAltitude(625, { before: Date.now() - hours(30 * 24) }));
        await createAccount(app);
        await expect(app.get('own-place')).toContainText('You · 625 m');
        const [name] = (await app.get('own-place').innerText()).split('\n');

        const nearest = CROWD.slice(2, -2);
        await expect
            .poll(() => spokenLights(app))
            .toEqual(
                nearest.map(
                    ({ displayName, meters, isClimbing }) =>
                        `${displayName}, ${meters} m${isClimbing ? ', climbing now' : ''}`,
                ),
            );
        await expect(app.get('light')).toContainText(
            nearest.map((one) => `${one.displayName}${one.meters} m`),
        );
        await expect(
            app.get('light').filter({ has: app.page.locator('radialGradient') }),
        ).toHaveCount(10);
        await expect(app.get('climbing-now')).toContainText('10 people near you are climbing');

        for (const [scope, rank, gap] of [
            ['cumulative', '#18Altitude625 m', '1 m to reach Calm Pika 626'],
            ['week', '#35Climbed this week0 m', '608 m to reach Calm Pika 608'],
            ['day', '#35Climbed today0 m', '608 m to reach Calm Pika 608'],
        ]) {
            await app.tap(`scope-${scope}`);
            await expect(app.get('own-rank')).toHaveText(`Your rank${rank}`);
            await expect(app.get('gap-above')).toHaveText(gap);
        }
        await expect(app.page.getByText(/midnight Tokyo time/)).toBeVisible();
        await expect(app.get('last-updated')).toBeHidden();

        await app.tap('tab-climb', 'open-settings');
        await expect(app.get('display-name')).toHaveText(name);
        await expect(app.get('display-name')).toHaveText(/^\D+\d{3}$/);
        await app.tap('display-name');
        await expect(app.page.getByRole('textbox')).toHaveCount(0);
    },
);

test('during a climb the light, the rank and the list show one height', async ({ app }) => {
    await app.importBackup(backupAtAltitude(20));
    const requests = watchRequests(app);
    await createAccount(app);
    await app.tap('tab-climb', 'start');
    await requests.settle();
    await app.skip(minutes(15));
    await app.tap('tab-ridge');
    for (const meters of [35, 36]) {
        await requests.settle();
        await expect(app.get('own-place')).toContainText(`You · ${meters} m`);
        await expect(app.get('own-rank')).toContainText(`Altitude${meters} m`);
        await app.skip(minutes(1));
    }
});

test('the list shows ties and marks the user, who also has a rank outside it', async ({ app }) => {
    await createAccount(app);
    const [displayName] = (await app.get('own-place').innerText()).split('\n');
    const top = [
        { rank: 1, displayName: 'Bold Ibex 101', meters: 12_500 },
        { rank: 2, displayName, meters: 40 },
        { rank: 2, displayName: 'Calm Pika 202', meters: 40 },
    ];
    await answerRidge(app, (scope) => ({
        ranking:
            scope === 'day'
                ? { top: top.slice(0, 1), own: { rank: 1234, meters: 0 } }
                : { top, own: { rank: 2, meters: 40 } },
    }));
    await app.tap('scope-day');
    await expect(app.get('own-rank')).toHaveText('Your rank#1,234Climbed today0 m');
    await app.tap('scope-cumulative');
    await expect(app.get('rank-row')).toHaveText([
        '1Bold Ibex 10112.500 km',
        `2${displayName} (you)40 m`,
        '2Calm Pika 20240 m',
    ]);
});

test('alone on a server, the Ridge says so and invents no one', async ({ app }) => {
    await answerRidge(app, () => ({}));
    await createAccount(app);
    await expect(app.get('no-lights')).toBeVisible();
    await expect(app.get('own-place')).toBeVisible();
    await expect(app.get('light')).toHaveCount(0);
    await expect(app.page.getByText(/No one has climbed yet/)).toBeVisible();
    await expect(app.get('own-rank')).toHaveText('Your rankNot yetAltitude0 m');
});

test('it asks once a minute while it is watched, and a climb takes at most 45 requests', async ({
    app,
}) => {
    const requests = watchRequests(app);
    await createAccount(app);
    expect(await requests.countDuring(() => app.skip(seconds(59)))).toBe(0);
    expect(await requests.countDuring(() => app.skip(seconds(2)))).toBe(1);
    await app.hide();
    expect(await requests.countDuring(() => app.skip(minutes(3)))).toBe(0);
    expect(await requests.countDuring(() => app.show())).toBe(2);
    await app.tap('tab-climb');
    expect(await requests.countDuring(() => app.skip(minutes(3)))).toBe(0);

    const count = await requestsOfAClimb(app, requests, 'tab-ridge');
    expect(count).toBeGreaterThan(30);
    expect(count).toBeLessThanOrEqual(45);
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
        const requests = watchRequests(app);
        await createAccount(app);
        await expect(app.get('own-rank')).toContainText('40 m');
        await requests.settle();

        await app.page.route(RIDGE_CALLS, (route) => route.abort());
        await app.tap('tab-climb', 'tab-ridge');
        await expect(app.get('last-updated')).toBeVisible();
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
        const requests = watchRequests(app);
        await createAccount(app);
        await app.tap('tab-climb', 'open-settings', 'sign-out', 'confirm', 'back', 'tab-ridge');
        await app.page.route(RIDGE_CALLS, (route) => route.abort());
        await submitKey(app, other.key);
        await app.tap('confirm');
        // The end of the first sync refreshes the Ridge by itself, which must happen while offline.
        await requests.settle();
        await expect(app.get('refresh-ridge')).toBeEnabled();

        await expect(app.get('ridge-unavailable')).toContainText('Check your connection');
        await expect(app.get('light').or(app.get('own-rank'))).toHaveCount(0);
        await app.page.unroute(RIDGE_CALLS);
        await app.tap('refresh-ridge');
        await expect(app.get('own-rank')).toContainText('5 m');
    });
});
