import { backupAtAltitude } from '../../helpers/backupFiles';
import type { AppDriver } from './driver';
import { expect } from './fixtures';
import type { Inspect } from './screens';

/** Walks a new install from Climb through Records and Share, naming the controls that must be in view. */
export const visitRecordScreens = async (app: AppDriver, inspect: Inspect) => {
    await app.tap('tab-records');
    await expect(app.get('records-empty')).toBeVisible();
    await inspect('records, empty', ['open-share', 'go-climb']);

    await app.tap('tab-climb');
    await app.importBackup(backupAtAltitude(130));
    await app.tap('tab-records');
    await expect(app.get('chart-trend')).toBeVisible();
    await inspect('records', ['open-share', 'week-earlier']);
    await app.get('session-delete').first().click();
    await inspect('records, delete confirmation', ['confirm', 'cancel']);

    await app.tap('cancel', 'open-share');
    await inspect('share', ['back', 'share']);
    await app.tap('back', 'tab-climb');
};
