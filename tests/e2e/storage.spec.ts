import { backupAtAltitude } from '../helpers/backupFiles';
import { fixtureValues } from '../helpers/fixtures';
import type { AppDriver } from './support/driver';
import { expect, test } from './support/fixtures';
import { minutes } from './support/time';

const GARBAGE = '{"torn": "in the midd';

/** Makes every write fail as a full disk does. Returns the repair. */
const breakWrites = async ({ page }: AppDriver) => {
    const setItem = await page.evaluateHandle(() => Storage.prototype.setItem);
    await page.evaluate(() => {
        Storage.prototype.setItem = () => {
            throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
        };
    });
    return () => setItem.evaluate((working) => void (Storage.prototype.setItem = working));
};

/** Changes every stored value whose key has the prefix, and launches the app on the result. */
const reopenWith = async (app: AppDriver, prefix: string, change: (value: string) => string) => {
    const changed = Object.entries(await app.readStorage())
        .filter(([key]) => key.startsWith(prefix))
        .map(([key, value]) => [key, change(value)]);
    expect(changed, `values stored under ${prefix}`).not.toEqual([]);
    await app.readStorage(Object.fromEntries(changed));
    await app.killAndReopen();
};

const climbAndStop = async (app: AppDriver, length: number) => {
    await app.tap('start');
    await app.skip(minutes(length));
    await app.tap('stop', 'confirm');
};

const expectKeptSomewhere = async (app: AppDriver, value: string) =>
    expect(Object.values(await app.readStorage()).join('\n')).toContain(value);

test('a failed write is shown, keeps the minutes and is retried within a minute', async ({
    app,
}) => {
    await app.tap('start');
    await app.skip(minutes(2));
    const repair = await breakWrites(app);
    await app.skip(minutes(5));
    await expect(app.get('error')).toBeVisible();
    await app.expectReadout({ altitude: '7 m', phase: 'Climbing' });

    // Idle from here on, so only the retry can save the climb.
    await app.tap('stop', 'confirm');
    await repair();
    await app.watch(minutes(1));
    await expect(app.get('error')).toHaveCount(0);

    await app.killAndReopen();
    await app.expectReadout({ altitude: '7 m', phase: 'Idle' });
});

test('with minutes unsaved, the browser asks before the tab closes', async ({ app }) => {
    const wouldAsk = () =>
        app.page.evaluate(() => !dispatchEvent(new Event('beforeunload', { cancelable: true })));
    await app.tap('start');
    expect(await wouldAsk()).toBe(false);
    const repair = await breakWrites(app);
    await app.skip(minutes(5));
    await expect.poll(wouldAsk).toBe(true);
    await repair();
    await app.skip(minutes(1));
    await expect.poll(wouldAsk).toBe(false);
});

test('a head cut short in mid-climb loses nothing', async ({ app }) => {
    await app.importBackup(backupAtAltitude(500));
    await app.tap('start');
    await app.skip(minutes(12));
    await reopenWith(app, 'climb.head.1', (text) => text.slice(0, 100));
    await app.expectReadout({ altitude: '512 m', phase: 'Climbing', countdown: '13:00' });
});

test('what 1.0.0 stored opens whole in mid-climb, and its history moves to IndexedDB', async ({
    unopenedApp: app,
}) => {
    await app.page.goto('/health');
    await app.readStorage(Object.fromEntries(fixtureValues('device-v1-long.json')));
    await app.page.addInitScript(() => {
        navigator.storage.persist = async () => ((window as any).hasAskedToPersist = true);
    });
    await app.page.clock.setSystemTime('2027-01-06T01:00:00+09:00');
    await app.page.goto('/');
    await app.expectReadout({ altitude: '7,513 m', phase: 'Climbing', countdown: '12:00' });

    expect((await app.exportBackup()).sessions).toHaveLength(301);
    expect(await app.page.evaluate(() => Object.keys(localStorage).join())).not.toMatch(
        /index|page/,
    );
    expect(await app.page.evaluate(() => (window as any).hasAskedToPersist)).toBe(true);
    await expect(app.get('error')).toHaveCount(0);
});

test('an import that cannot be saved says so, and works when tried again', async ({ app }) => {
    await app.tap('open-settings');
    const repair = await breakWrites(app);
    await app.offerFile(backupAtAltitude(100));
    await expect(app.get('error')).toBeVisible();
    await expect(app.get('import-done')).toHaveCount(0);

    await repair();
    await app.offerFile(backupAtAltitude(100));
    await expect(app.get('import-done')).toBeVisible();
    await app.killAndReopen();
    await app.expectReadout({ altitude: '100 m' });
});

test('an unreadable timer record is set aside and told, and new climbs are saved', async ({
    app,
}) => {
    await app.importBackup(backupAtAltitude(100));
    await reopenWith(app, 'climb.head.', () => GARBAGE);
    await expect(app.get('error')).toBeVisible();
    await app.expectReadout({ altitude: '100 m', phase: 'Idle' });

    await climbAndStop(app, 7);
    await app.killAndReopen();
    await app.expectReadout({ altitude: '107 m' });
    await expectKeptSomewhere(app, GARBAGE);
});

for (const prefix of ['climb.index.', 'climb.page.']) {
    test(`an unreadable ${prefix}* costs no height, and a backup restores the records`, async ({
        app,
    }) => {
        const history = backupAtAltitude(5000);
        await app.importBackup(history);
        await reopenWith(app, prefix, () => GARBAGE);
        await app.expectReadout({ altitude: '5,000 m' });

        await climbAndStop(app, 7);
        await app.importBackup(history);
        await expect(app.get('error')).toBeVisible();
        await app.killAndReopen();
        await app.expectReadout({ altitude: '5,007 m' });
        expect((await app.exportBackup()).sessions).toHaveLength(history.sessions.length + 1);
        await expectKeptSomewhere(app, GARBAGE);
    });
}

test('one bad setting falls back alone', async ({ app }) => {
    await app.chooseSettings('climb-40', 'rest-10');
    await reopenWith(app, 'climb.setting.climbMinutes', () => GARBAGE);
    await app.tap('start');
    await app.skip(minutes(25));
    await app.expectReadout({ altitude: '25 m', phase: 'Resting', countdown: '10:00' });
});

test('data from a newer version is left untouched, with a message', async ({ app }) => {
    await climbAndStop(app, 7);
    await reopenWith(app, 'climb.head.', (text) =>
        JSON.stringify({ ...JSON.parse(text), version: 99 }),
    );
    const before = await app.readStorage();
    expect(Object.values(before).join()).toContain('"version":99');

    await expect(app.get('error')).toContainText(/newer/i);
    await expect(app.get('start')).toHaveCount(0);
    await app.lockFor(minutes(5));
    await app.watch(minutes(2));
    expect(await app.readStorage()).toEqual(before);
});

test('a launch whose reads fail is not taken for a first launch', async ({ app }) => {
    await climbAndStop(app, 7);
    await app.page.addInitScript(() => {
        Storage.prototype.getItem = () => {
            throw new DOMException('The disk did not answer.', 'UnknownError');
        };
    });
    await app.reload();
    await expect(app.get('error')).toBeVisible();
    await expect(app.get('onboarding-next')).toHaveCount(0);

    await app.killAndReopen();
    await app.expectReadout({ altitude: '7 m' });
});

test('a browser that denies storage gets a message and a way to try again', async ({ app }) => {
    await climbAndStop(app, 7);
    await app.page.addInitScript(() => {
        const allowed = Object.getOwnPropertyDescriptor(window, 'localStorage')!;
        (window as any).allowStorage = () => Object.defineProperty(window, 'localStorage', allowed);
        Object.defineProperty(window, 'localStorage', {
            get: () => {
                throw new DOMException('Access is denied.', 'SecurityError');
            },
        });
    });
    await app.reload();
    await expect(app.get('error')).toBeVisible();
    await expect(app.get('start')).toHaveCount(0);

    await app.page.evaluate(() => void (window as any).allowStorage());
    await app.tap('try-again');
    await app.expectReadout({ altitude: '7 m', phase: 'Idle' });
});
