import { backupAtAltitude, backupOfSessions } from '../helpers/backupFiles';
import { addClimber, createAccount, rankingOf, signInByApi, submitKey } from './support/climbers';
import type { AppDriver } from './support/driver';
import { expect, test } from './support/fixtures';
import { minutes } from './support/time';

const UNKNOWN_KEY = '2345-6789-ABCD-EFGH-JKMN-PQRS-TVWX';

const toFullWidth = (text: string) =>
    text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));

/** Signs the device out on the server behind the app's back, with the token that the app sends. */
const revokeToken = async (app: AppDriver) => {
    await app.tap('tab-climb');
    const call = app.page.waitForRequest(/ridge\/nearby/);
    await app.tap('tab-ridge');
    const { authorization } = await (await call).allHeaders();
    await app.tap('tab-climb');
    await app.page.waitForTimeout(1000);
    await expect(
        await app.page.request.post('/auth/sign-out', { headers: { authorization } }),
    ).toBeOK();
};

const readHistory = async (app: AppDriver) => {
    await app.tap('tab-guide');
    const found = app.page.getByTestId(/^kind-found-/);
    await expect(found.first()).toBeAttached();
    const guide = await found.evaluateAll((kinds) => kinds.map((kind) => kind.ariaLabel));
    await app.tap('tab-records');
    await expect(app.get('session-row').first()).toBeAttached();
    const sessions = await app.get('session-row').allInnerTexts();
    return { guide, sessions, week: await app.get('total-week').innerText() };
};

test('the new key is shown until it is dismissed, and can be copied', async ({ app, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    const key = await createAccount(app);
    expect(key).toMatch(/^\w{4}(-\w{4}){6}$/);
    await app.tap('copy-key');
    await expect(app.get('copy-key')).toContainText('Copied');
    expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe(key);

    await app.tap('tab-climb', 'open-settings');
    await expect(app.get('climber-key')).toHaveText(key);
    await app.tap('back', 'tab-ridge', 'dismiss-key');
    await expect(app.get('climber-key')).toHaveCount(0);
});

test('an account can be created from Settings, with the Ridge prompt mounted behind', async ({
    app,
}) => {
    await app.tap('tab-ridge', 'tab-climb', 'open-settings');
    await expect(app.get('sync-state')).toHaveText('Only on this phone');
    await app.tap('open-sign-in');
    for (const id of ['key-input', 'sign-in']) await expect(app.get(id)).toHaveCount(1);
    await app.tap('create-account');
    await expect(app.get('dismiss-key')).toBeVisible();
    const key = await app.get('climber-key').innerText();
    await app.tap('dismiss-key');
    await expect(app.get('sync-state')).toHaveText('All synced');
    await expect(app.get('climber-key')).toHaveText(key);
});

test('an empty device that signs in shows the same altitude, Guide and Records', async ({
    app,
    secondDevice,
    request,
}) => {
    await app.importBackup(backupOfSessions(6));
    const me = await signInByApi(request, { key: await createAccount(app) });
    await app.tap('tab-climb', 'start');
    await app.lockFor(minutes(31));
    await expect.poll(async () => (await rankingOf(request, me)).own.meters).toBe(175);
    await app.tap('open-settings');
    await expect(app.get('sync-state')).toHaveText('All synced');
    await app.tap('back');

    await secondDevice.open();
    await secondDevice.tap('tab-ridge');
    await submitKey(secondDevice, toFullWidth(me.key.toLowerCase()));
    await expect(secondDevice.get('own-place')).toHaveText(`${me.name}You · 175 m`);
    await expect(secondDevice.get('climber-key')).toHaveCount(0);
    await secondDevice.tap('tab-climb');
    await secondDevice.expectReadout({ altitude: '175 m', phase: 'Idle' });
    expect(await readHistory(secondDevice)).toEqual(await readHistory(app));
});

test('signing out shows the key, and keeps the history and a running climb', async ({ app }) => {
    await app.importBackup(backupAtAltitude(50));
    const key = await createAccount(app);
    await app.tap('tab-climb', 'start');
    await app.skip(minutes(3));
    await app.tap('open-settings', 'sign-out');
    await expect(app.page.getByRole('dialog')).toContainText(key);
    await app.tap('cancel');
    await expect(app.get('display-name')).toBeVisible();

    await app.tap('sign-out', 'confirm');
    await expect(app.get('sync-state')).toHaveText('Only on this phone');
    await expect(app.get('climber-key')).toHaveCount(0);
    await app.tap('back');
    await app.skip(minutes(2));
    // Each question and each answer above took a moment.
    await app.expectReadout({ altitude: '55 m', phase: 'Climbing', countdown: '19:59' });

    // The same account again asks no question.
    await app.tap('tab-ridge');
    await submitKey(app, key);
    await expect(app.get('own-rank')).toContainText('55 m');
});

test('a different account takes these climbs only after a yes', async ({ app, request }) => {
    const other = await addClimber(request, 70);
    await app.importBackup(backupAtAltitude(20));
    await createAccount(app);
    await expect(app.get('own-rank')).toContainText('20 m');
    await app.tap('tab-climb', 'open-settings', 'sign-out', 'confirm', 'open-sign-in');

    await app.tap('create-account', 'cancel');
    await submitKey(app, other.key);
    await app.tap('cancel');
    await expect(app.get('sign-in')).toBeEnabled();
    await expect(app.get('key-input')).toHaveValue(other.key);
    expect((await rankingOf(request, other)).own.meters).toBe(70);

    await app.tap('sign-in', 'confirm');
    await expect(app.get('display-name')).toHaveText(other.name);
    await app.tap('back');
    await app.expectReadout({ altitude: '90 m' });
    await expect.poll(async () => (await rankingOf(request, other)).own.meters).toBe(90);
});

test('deleting the account empties the server and the device', async ({ app, request }) => {
    await app.importBackup(backupAtAltitude(60));
    const key = await createAccount(app);
    const [name] = (await app.get('own-place').innerText()).split('\n');
    await app.tap('tab-climb', 'start', 'open-settings', 'delete-account', 'confirm');

    await expect(app.get('onboarding-next')).toBeVisible();
    expect((await request.post('/auth/sign-in', { data: { key } })).status()).toBe(401);
    const stored = JSON.stringify(await app.readStorage());
    for (const trace of [key, name, 'climb.ridge.']) expect(stored).not.toContain(trace);
    await app.open();
    await app.expectReadout({ altitude: '0 m', phase: 'Idle' });
});

test.describe('when a request fails', () => {
    test.use({ allowsFailedRequests: true });

    test('each sign-in fault is named beside the field, and the typing stays', async ({ app }) => {
        const expectRefusal = async (key: string, reason: RegExp) => {
            await submitKey(app, key);
            await expect(app.get('error')).toContainText(reason);
            await expect(app.get('key-input')).toHaveValue(key);
        };
        await app.tap('tab-ridge');
        await expectRefusal('', /Type or paste/);
        await expectRefusal('ABCD-0000', /28 letters and digits/);
        await expectRefusal(UNKNOWN_KEY, /No account has this key/);
        await expect(app.get('key-input')).toHaveAttribute('aria-invalid', 'true');

        for (const [status, reason] of [
            [429, /Wait a minute/],
            [503, /server has a problem/],
        ] as const) {
            await app.page.route('/auth/sign-in', (route) => route.fulfill({ status }), {
                times: 1,
            });
            await expectRefusal(UNKNOWN_KEY, reason);
        }
        await app.page.context().setOffline(true);
        await expectRefusal(UNKNOWN_KEY, /cannot be reached/);
        await app.tap('create-account');
        await expect(app.get('error')).toContainText(/cannot be reached/);
    });

    test('climbs made offline are counted as waiting, and go up on return', async ({ app }) => {
        await createAccount(app);
        await app.page.context().setOffline(true);
        await app.tap('tab-climb');
        for (let climb = 0; climb < 3; climb += 1) {
            await app.tap('start');
            await app.lockFor(minutes(31));
        }
        await app.tap('open-settings');
        await expect(app.get('sync-state')).toHaveText('3 waiting');
        await app.page.context().setOffline(false);
        await expect(app.get('sync-state')).toHaveText('All synced');
        await app.tap('back', 'tab-ridge');
        await expect(app.get('own-rank')).toContainText('75 m');
    });

    test('a 401 during a climb does not interrupt it, and one tap signs in again', async ({
        app,
    }) => {
        const key = await createAccount(app);
        await revokeToken(app);
        const refusal = app.page.waitForResponse((response) => response.status() === 401);
        await app.tap('start');
        await refusal;
        await app.skip(minutes(4));
        await app.expectReadout({ altitude: '4 m', phase: 'Climbing' });
        await expect(app.get('pause')).toBeVisible();

        await app.tap('tab-ridge');
        await expect(app.get('key-input')).toHaveValue(key);
        await app.tap('sign-in');
        await expect(app.get('own-rank')).toContainText('4 m');
        await expect(app.get('own-place')).toHaveAttribute('aria-label', /climbing now/);
    });

    test('a 401 while idle opens sign-in, which closes when it is done', async ({ app }) => {
        await createAccount(app);
        await revokeToken(app);
        await app.lockFor(minutes(1));
        await expect(app.get('back')).toBeVisible();
        await app.tap('sign-in');
        await expect(app.get('back')).toHaveCount(0);
        await app.tap('tab-ridge');
        await expect(app.get('own-rank')).toBeVisible();
    });

    test('deleting offline says so and wipes nothing', async ({ app, request }) => {
        await app.importBackup(backupAtAltitude(60));
        const key = await createAccount(app);
        await app.page.context().setOffline(true);
        await app.tap('tab-climb', 'open-settings', 'delete-account', 'confirm');
        await expect(app.get('error')).toContainText(/did not finish.*cannot be reached/);
        await expect(app.get('error')).toBeInViewport();

        await app.page.context().setOffline(false);
        await app.reload();
        await app.expectReadout({ altitude: '60 m' });
        await app.tap('open-settings');
        await expect(app.get('display-name')).toHaveText(
            (await signInByApi(request, { key })).name,
        );
    });

    test('if the answer to a deletion is lost, a retry finishes the wipe', async ({ app }) => {
        await app.importBackup(backupAtAltitude(60));
        await createAccount(app);
        await app.page.route('/account', (route) => route.fetch().then(() => route.abort()), {
            times: 1,
        });
        await app.tap('tab-climb', 'open-settings', 'delete-account', 'confirm');
        await expect(app.get('error')).toBeVisible();
        await app.tap('delete-account', 'confirm');
        await expect(app.get('onboarding-next')).toBeVisible();
    });
});
