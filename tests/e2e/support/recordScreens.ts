import { backupAtAltitude, withSubjects } from '../../helpers/backupFiles';
import type { AppDriver } from './driver';
import { expect } from './fixtures';
import type { Inspect } from './screens';
import { START_TIME } from './time';

/** Walks a new install from Climb through Records and Share, naming the controls that must be in view. */
export const visitRecordScreens = async (app: AppDriver, inspect: Inspect) => {
    await app.tap('tab-records');
    await expect(app.get('records-empty')).toBeVisible();
    await inspect('records, empty', ['open-share', 'go-climb']);

    await app.tap('tab-climb');
    await app.importBackup(
        withSubjects(backupAtAltitude(130, { before: START_TIME }), ['Maths', '世界史']),
    );
    await app.tap('subject-pick');
    await inspect('subject picker', ['cancel', 'subject-input', 'subject-save']);
    await app.tap('cancel', 'tab-records');
    await expect(app.get('chart-trend')).toBeVisible();
    await inspect('records', ['open-share', 'period-month']);
    await app.tap('period-year');
    await inspect('records, year', ['period-week', 'bar-1']);
    await app.get('subject-total').first().click();
    await inspect('records, rename', ['cancel', 'subject-save']);
    await app.tap('cancel', 'period-week');
    await app.get('session-delete').first().click();
    await inspect('records, delete confirmation', ['confirm', 'cancel']);

    await app.tap('cancel', 'open-share');
    await inspect('share', ['back', 'share']);
    await app.tap('back', 'tab-climb');
};
