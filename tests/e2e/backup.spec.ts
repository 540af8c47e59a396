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
    expect(exported).toMatchObject({ format: 'study-timer-climbing', version: 2 });
    expect(exported.sessions).toHaveLength(5);
    expect(exported.sessions).toEqual(expect.arrayContaining(good.sessions));

    await app.clearStorage();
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
    expect((await app.exportBackup()).sessions).toEqual(good.sessions);
});

test('an import says which climbs are new, already here and deleted', async ({ app }) => {
    await app.importBackup({ ...good, sessions: good.sessions.slice(1) });
    await app.tap('open-settings');
    const deleted = good.sessions.with(3, { ...good.sessions[3], deleted: true });
    await app.offerFile({ ...good, sessions: deleted });
    await expect(app.get('import-done')).toContainText(
        /Imported 1 new climb.*2 climbs were already here.*1 climb is deleted in the file.*25 m/s,
    );

    await app.offerFile(good);
    await expect(app.get('import-done')).toContainText(/No new climbs.*1 deleted climb stays/s);
});

const BAD_FILES: [name: string, text: string, cause: RegExp][] = [
    ['empty', '', /empty/i],
    ['cut-off', goodText.slice(0, -200), /cut off|incomplete/i],
    ['non-JSON', 'date,minutes\n2027-01-05,25\n', /JSON/],
    ['foreign', '{"name":"a shopping list"}', /not a.*backup/i],
    ['newer', JSON.stringify({ ...good, version: 3 }), /newer/i],
    [
        'tampered',
        JSON.stringify({
            ...good,
            sessions: good.sessions.with(3, { ...good.sessions[3], creditedMinutes: 51 }),
        }),
        /Climb 4 .* minutes climbed/,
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

test('a browser imports, merges and exports 70,000 climbs, and climbs on', async ({
    app,
}, testInfo) => {
    test.slow();
    const [tenYears, scattered] = [backupOfSessions(70_000), backupOfSessions(70_000, { seed: 2 })];
    scattered.sessions = scattered.sessions.filter((_, position) => position % 400 === 0);
    const path = testInfo.outputPath('ten-years.json');
    await writeFile(path, JSON.stringify(tenYears));
    await app.tap('open-settings');
    await app.pickFile(path);
    await expect(app.get('import-progress')).toContainText(/[1-9]\d?%/, { timeout: 60_000 });
    await expect(app.get('import-done')).toContainText('70,000 new', { timeout: 120_000 });
    await app.tap('back');
    await app.importBackup(scattered);
    await app.killAndReopen();
    await app.expectReadout({ altitude: '1,754.375 km' });

    const history = { ...tenYears, sessions: [...tenYears.sessions, ...scattered.sessions] };
    // As text, because a structural comparison of this size takes most of a minute.
    const asLines = ({ sessions }: typeof history) =>
        sessions.map(({ id, startedAt, encounters }) => {
            const finds = encounters.map((met) => [met.id, met.kindId, met.metAt, met.altitudeM]);
            return [id, startedAt, finds].join();
        });
    const exported = asLines(await app.exportBackup()).sort();
    expect(exported).toHaveLength(70_175);
    expect(exported.join() === asLines(history).sort().join()).toBe(true);

    await app.tap('start');
    await app.skip(minutes(30));
    await app.killAndReopen();
    await app.expectReadout({ altitude: '1,754.400 km', phase: 'Idle' });
    await expect(app.get('error')).toHaveCount(0);
});
