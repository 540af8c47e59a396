import { backupAtAltitude, backupOfSessions } from '../helpers/backupFiles';
import {
    addClimber,
    bearer,
    createAccount,
    rankingOf,
    signInByApi,
    submitKey,
} from './support/climbers';
import type { AppDriver } from './support/driver';
import { expect, test } from './support/fixtures';
import { watchRequests } from './support/requests';
import { minutes } from './support/time';

const UNKNOWN_KEY = '2345-6789-ABCD-EFGH-JKMN-PQRS-TVWX';

const toFullWidth = (text: string) =>
    text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));

/** Signs the device out on the server behind the app's back. */
const revokeToken = async (app: AppDriver) => {
    const { token } = JSON.parse((await app.readStorage())['climb.credentials']);
    await expect(await app.page.request.post('/auth/sign-out', bearer({ token }))).toBeOK();
};

/** Signed in, and on Climb with no call under way. */
const signUp = async (app: AppDriver) => {
    const requests = watchRequests(app);
    const key = await createAccount(app);
    await app.tap('tab-climb');
    await requests.settle();
    return key;
};

const readHistory = async (app: AppDriver) => {
    await app.tap('tab-guide');
    const found = app.page.getByTestId(/^kind-found-/);
    await expect(found.first()).toBeAttached();
    const labels = await found.evaluateAll((kinds) => kinds.map((kind) => kind.ariaLabel));
    // A find is new only on the device that met it.
    const guide = labels.map((label) => label.replace(', New', ''));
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

test('Replace key shows a new key, which alone signs in', async ({ app, request }) => {
    const old = await signUp(app);
    await app.tap('open-settings', 'replace-key');
    await app.hesitate();
    await app.tap('confirm');
    await expect(app.get('climber-key')).not.toHaveText(old);
    await signInByApi(request, { key: await app.get('climber-key').innerText() });
    expect((await request.post('/auth/sign-in', { data: { key: old } })).status()).toBe(401);
});

test('Start asks about a climb on another device: first if it is known, else at once', async ({
    app,
    request,
}) => {
    const other = await signInByApi(request, { key: await signUp(app) });
    const data = { sessions: [], climbingSecondsLeft: 1500 };
    await request.post('/sessions/sync', { data, ...bearer(other) });

    const answer = async (testId: string, phaseWhileAsked: string, phase: string) => {
        await app.tap('start');
        await expect(app.page.getByRole('dialog')).toContainText('another device');
        await app.expectReadout({ phase: phaseWhileAsked });
        await app.hesitate();
        await app.tap(testId);
        await expect(app.page.getByRole('dialog')).toHaveCount(0);
        await app.expectReadout({ phase });
    };
    await answer('cancel', 'Climbing', 'Idle');
    await answer('cancel', 'Idle', 'Idle');
    await answer('confirm', 'Idle', 'Climbing');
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
        await expect(app.get('sync-detail')).toContainText('cannot be reached');
        await app.tap('sign-out');
        await expect(app.page.getByRole('dialog')).toContainText('not in your account');
        await app.tap('cancel');
        await app.page.context().setOffline(false);
        await expect(app.get('sync-state')).toHaveText('All synced');
        await app.tap('back', 'tab-ridge');
        await expect(app.get('own-rank')).toContainText('75 m');
    });

    test('a 401 during a climb does not interrupt it, and one tap signs in again', async ({
        app,
    }) => {
        const key = await signUp(app);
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

    test('a 401 at Start leads to sign-in once the climb is over', async ({ app }) => {
        const key = await signUp(app);
        await revokeToken(app);
        await app.tap('start', 'open-settings');
        await expect(app.get('sync-state')).toHaveText('Sync has stopped');
        await app.tap('back');
        await app.lockFor(minutes(31));
        await expect(app.get('key-input')).toHaveValue(key);
    });

    test('a key replaced elsewhere, or an account deleted there, is said to be so', async ({
        app,
        request,
    }) => {
        const other = await signInByApi(request, { key: await signUp(app) });
        const { key } = await (await request.post('/auth/replace-key', bearer(other))).json();
        await app.lockFor(minutes(1));
        await app.tap('sign-in');
        await expect(app.get('error')).toContainText('This key no longer works');
        await submitKey(app, key);
        await app.tap('open-settings');
        await expect(app.get('sync-state')).toHaveText('All synced');

        await request.delete('/account', bearer(other));
        await app.lockFor(minutes(1));
        await expect(app.get('account-notice')).toHaveText('This account no longer exists');
        await app.hesitate();
        await app.tap('account-way-on');
        await expect(app.get('sync-state')).toHaveText('Only on this phone');
    });

    test('a 401 while idle opens sign-in, which closes when it is done', async ({ app }) => {
        await signUp(app);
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
