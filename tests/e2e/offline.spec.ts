import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startApiServer } from '../helpers/apiServer';
import type { ServerProcess } from '../helpers/serverProcess';
import type { AppDriver } from './support/driver';
import { test as base, expect } from './support/fixtures';
import { minutes } from './support/time';

/** A server of the test's own, which it may stop or give another build. */
const test = base.extend<{ site: ServerProcess & { folder: string } }>({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
    site: async ({}, use) => {
        const folder = mkdtempSync(join(tmpdir(), 'climb-site-'));
        const filter = (path: string) => !/\.(br|gz|map)$/.test(path);
        cpSync(process.env.E2E_DIST!, folder, { recursive: true, filter });
        const server = await startApiServer({ env: { WEB_DIR: folder } });
        await use({ ...server, folder });
        await server.stop();
        rmSync(folder, { recursive: true });
    },
    baseURL: ({ site }, use) => use(site.url),
});

test.use({ serviceWorkers: 'allow', allowsFailedRequests: true });

/** As a release does: every script and picture gets a new name, and the old ones are gone. */
const deployNextBuild = (folder: string) => {
    const renamed = (text: string) => text.replace(/[\da-f]{4}(?=[\da-f]{28}\.\w)/g, 'beef');
    for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
        if (!/\.(js|html|svg|ttf|png)$/.test(name)) continue;
        const content = renamed(readFileSync(join(folder, name), 'latin1'))
            .replaceAll('revision:"', 'revision:"next')
            .replace('<html ', '<html data-build="next" ');
        rmSync(join(folder, name));
        writeFileSync(join(folder, renamed(name)), content, 'latin1');
    }
};

const untilKeptOffline = async ({ page }: AppDriver) => {
    await expect
        .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), {
            timeout: 60_000,
        })
        .toBe('activated');
    // So that nothing comes from the browser's ordinary cache.
    await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
};

/** Deploys while the tab is out of sight for three minutes, and waits for the new worker. */
const updateBehind = async (app: AppDriver, folder: string) => {
    const takeOver = await app.page.evaluateHandle(() => ({
        done: new Promise(
            (resolve) => (navigator.serviceWorker.oncontrollerchange = () => resolve(true)),
        ),
    }));
    deployNextBuild(folder);
    await app.lockFor(minutes(3));
    // A reload would have ended this handle.
    await takeOver.evaluate(({ done }) => done);
    await untilKeptOffline(app);
};

const keptAddresses = ({ page }: AppDriver) =>
    page.evaluate(async () => {
        const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
        const requests = await Promise.all(stores.map((store) => store.keys()));
        return requests.flat().map(({ url }) => new URL(url).pathname);
    });

const expectGuideWithPictures = async (app: AppDriver) => {
    await app.tap('tab-guide', 'kind-unfound-sika-deer');
    await expect(app.get('kind-detail').locator('img').first()).not.toHaveJSProperty(
        'naturalWidth',
        0,
    );
    await app.tap('back', 'tab-climb');
};

test('a reload with no network gives the running climb and every screen', async ({ app, site }) => {
    await app.tap('tab-ridge', 'create-account', 'tab-climb', 'start');
    await untilKeptOffline(app);
    const { installabilityErrors } = await (
        await app.page.context().newCDPSession(app.page)
    ).send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
    await app.skip(minutes(3));
    await site.stop();
    await app.page.reload();

    await app.expectReadout({ phase: 'Climbing', altitude: '3 m', countdown: '22:00' });
    await expectGuideWithPictures(app);
    for (const [address, testId] of Object.entries({
        '/climbers': 'tab-ridge',
        '/records': 'total-week',
        '/records/share': 'share-card',
        '/gear': 'back',
        '/premium': 'buy',
        '/settings': 'backup-export',
    })) {
        await app.page.goto(address);
        await expect(app.get(testId)).toBeVisible();
    }
    await expect(app.page.evaluate(() => fetch('/health'))).rejects.toThrow('Failed to fetch');
    expect((await keptAddresses(app)).filter((address) => !address.includes('.'))).toEqual([]);
});

test('a new build waits for the next launch, and the open tab goes on whole', async ({
    app,
    site,
}) => {
    await app.tap('start');
    await untilKeptOffline(app);
    const fileCount = (await keptAddresses(app)).length;
    await updateBehind(app, site.folder);

    const next = await app.openAnotherTab();
    await expect(next.page.locator('html')).toHaveAttribute('data-build', 'next');
    await next.expectReadout({ phase: 'Climbing', altitude: '3 m' });
    await next.page.close();
    await expect(app.page.locator('html')).not.toHaveAttribute('data-build');
    await expectGuideWithPictures(app);
    await app.expectReadout({ phase: 'Climbing', altitude: '3 m' });

    await app.killAndReopen();
    await expect.poll(async () => (await keptAddresses(app)).length).toBe(fileCount);
});

test('a tab whose storage a newer build has taken over offers to load that build', async ({
    app,
    site,
}) => {
    await app.tap('start');
    await untilKeptOffline(app);
    await updateBehind(app, site.folder);
    const next = await app.openAnotherTab();
    await next.tap('pause');
    await next.page.evaluate(() => {
        for (const [key, text] of Object.entries(localStorage)) {
            if (key.startsWith('climb.head'))
                localStorage.setItem(key, JSON.stringify({ ...JSON.parse(text), version: 99 }));
        }
    });

    await expect(app.get('error')).toContainText('newer version');
    await app.get('try-again').click();
    await expect(app.page.locator('html')).toHaveAttribute('data-build', 'next');
});

test('on Android an alert comes through the worker, and Settings says what can stop it', async ({
    unopenedApp: app,
    context,
    notifications,
}) => {
    await context.addInitScript(() => {
        const page = window as any;
        Object.defineProperty(navigator, 'userAgent', { value: 'Linux; Android 16' });
        page.Notification = new Proxy(page.Notification, {
            construct: () => {
                throw new TypeError('Illegal constructor');
            },
        });
    });
    await app.open();
    await untilKeptOffline(app);
    await app.tap('open-settings');
    await expect(app.get('alerts-state')).toContainText('Alerts are on');
    await expect(app.get('alerts-limits')).toContainText('A closed tab cannot alert');
    await app.tap('back', 'start');
    await app.hide();
    await app.skip(minutes(25));

    await expect.poll(() => notifications.shown.length).toBe(1);
});
