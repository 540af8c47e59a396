import { truncate, writeFile } from 'node:fs/promises';

import { backupAtAltitude, backupOfSessions } from '../helpers/backupFiles';
import { expect, test } from './support/fixtures';
import { minutes } from './support/time';

const good = backupOfSessions(4);
const goodText = JSON.stringify(good);

test('an export restores height and sessions on a new install', async ({ app }) => {
    await app.importBackup(good);
    await app.tap('start');
    await app.skip(minutes(4));
    await app.tap('pause');
    await app.skip(minutes(2));
    await app.tap('start');
    await app.skip(minutes(3));
    await app.tap('stop', 'confirm');
    const exported = await app.exportBackup();
    expect(exported).toMatchObject({ format: 'study-timer-climbing', version: 1 });
    expect(exported.sessions).toHaveLength(5);
    expect(exported.sessions).toEqual(expect.arrayContaining(good.sessions));

    await app.page.evaluate(() => localStorage.clear());
    await app.killAndReopen();
    await app.open();
    await app.expectReadout({ altitude: '0 m' });
    await app.importBackup(exported);
    await app.expectReadout({ altitude: '107 m' });
    await expect(app.get('today')).toContainText(/\b7 m/);
    expect(await app.exportBackup()).toEqual(exported);
});

test('importing a file twice adds it once, and another file adds to it', async ({ app }) => {
    await app.importBackup(good);
    await app.importBackup(good);
    await app.expectReadout({ altitude: '100 m' });
    await app.importBackup(backupAtAltitude(30, { seed: 2 }));
    await app.expectReadout({ altitude: '130 m' });
});

test('an import leaves the running climb running', async ({ app }) => {
    await app.tap('start');
    await app.skip(minutes(3));
    await app.importBackup(good);
    await app.skip(minutes(1));
    await app.expectReadout({ altitude: '104 m', phase: 'Climbing', countdown: '21:00' });
});

test('a file re-saved with a BOM, CRLF and indentation imports the same', async ({ app }) => {
    await app.importBackup(`\uFEFF${JSON.stringify(good, null, 2).replaceAll('\n', '\r\n')}\r\n`);
    await app.expectReadout({ altitude: '100 m' });
    expect(await app.exportBackup()).toEqual(good);
});

const BAD_FILES: [name: string, text: string, cause: RegExp][] = [
    ['empty', '', /empty/i],
    ['cut-off', goodText.slice(0, -200), /cut off|incomplete/i],
    ['non-JSON', 'date,minutes\n2027-01-05,25\n', /JSON/],
    ['foreign', '{"name":"a shopping list"}', /not a.*backup/i],
    ['newer', JSON.stringify({ ...good, version: 2 }), /newer/i],
    [
        'tampered',
        JSON.stringify({
            ...good,
            sessions: good.sessions.with(3, { ...good.sessions[3], creditedMinutes: 51 }),
        }),
        /sessions\[3\]/,
    ],
];

for (const [name, text, cause] of BAD_FILES) {
    test(`${name} file: the cause is named and nothing changes`, async ({ app }) => {
        await app.importBackup(backupAtAltitude(30, { seed: 2 }));
        const before = await app.readStorage();
        await app.tap('open-settings');
        await app.offerFile(text);

        await expect(app.get('error')).toContainText(cause);
        await expect(app.get('import-done')).toHaveCount(0);
        expect(await app.readStorage()).toEqual(before);
    });
}

test('a file over 100 MB is refused, and a good one still imports', async ({ app }, testInfo) => {
    const path = testInfo.outputPath('huge.json');
    await writeFile(path, goodText);
    await truncate(path, 101 * 1024 * 1024);
    await app.tap('open-settings');
    await app.pickFile(path);
    await expect(app.get('error')).toContainText('100 MB');

    await app.offerFile(good);
    await expect(app.get('import-done')).toBeVisible();
    await expect(app.get('error')).toHaveCount(0);
});

test('10,000 sessions fit in the browser, with room for the next climb', async ({ app }) => {
    const history = backupOfSessions(10_000);
    await app.importBackup(history);
    await app.killAndReopen();
    await app.expectReadout({ altitude: '250.000 km' });
    // As text, because a structural comparison of this size takes most of a minute.
    const asLines = ({ sessions }: typeof history) =>
        sessions.map(({ id, startedAt, encounters }) => {
            const finds = encounters.map((met) => [met.id, met.kindId, met.metAt, met.altitudeM]);
            return [id, startedAt, finds].join();
        });
    expect(asLines(await app.exportBackup()).sort()).toEqual(asLines(history).sort());

    await app.tap('start');
    await app.skip(minutes(30));
    await app.killAndReopen();
    await app.expectReadout({ altitude: '250.025 km', phase: 'Idle' });
    await expect(app.get('error')).toHaveCount(0);
});
