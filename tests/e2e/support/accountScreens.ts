import { backupAtAltitude } from '../../helpers/backupFiles';
import { addCrowd, createAccount, RIDGE_CALLS, submitKey } from './climbers';
import type { AppDriver } from './driver';
import { expect } from './fixtures';
import type { Inspect } from './screens';

/** Walks from Climb through the Ridge and account screens, naming the controls that must be in view. */
export const visitAccountScreens = async (app: AppDriver, inspect: Inspect) => {
    await addCrowd(app.page.request, 300, 15);
    await app.importBackup(backupAtAltitude(300));
    await app.tap('tab-ridge');
    await inspect('ridge, signed out', ['create-account']);
    await submitKey(app, 'not a key');
    await inspect('ridge, key refused', ['key-input']);

    await createAccount(app);
    await inspect('ridge, new key', ['copy-key', 'dismiss-key', 'show-rankings']);
    await app.tap('dismiss-key');
    await expect(app.get('own-rank')).toContainText('300 m');
    await inspect('ridge, lights', ['show-rankings']);
    await app.tap('show-rankings');
    await expect(app.get('own-rank')).toBeInViewport({ ratio: 1 });
    await inspect('ridge, rankings', ['scope-cumulative', 'scope-week', 'scope-day']);

    await app.page.route(RIDGE_CALLS, (route) => route.abort());
    await app.tap('tab-climb', 'tab-ridge');
    await app.get('refresh-ridge').scrollIntoViewIfNeeded();
    await inspect('ridge, offline', ['refresh-ridge']);

    await app.tap('tab-climb', 'open-settings');
    await app.get('sign-out').scrollIntoViewIfNeeded();
    await inspect('settings, signed in', ['sign-out']);
    await app.tap('delete-account');
    await inspect('delete confirmation', ['confirm', 'cancel']);
    await app.tap('cancel', 'sign-out');
    await inspect('sign-out confirmation', ['confirm', 'cancel']);
    await app.tap('confirm', 'open-sign-in');
    await inspect('sign in', ['back', 'create-account']);
    await app.tap('create-account');
    await inspect('question about another account', ['confirm', 'keep-apart', 'cancel']);
    await app.tap('confirm');
    await expect(app.get('dismiss-key')).toBeVisible();
    await inspect('sign in, new key', ['copy-key', 'dismiss-key']);
    await app.tap('dismiss-key', 'back', 'tab-ridge');
    await expect(app.get('ridge-unavailable')).toBeVisible();
    await inspect('ridge, offline with no lists', ['refresh-ridge']);
};
