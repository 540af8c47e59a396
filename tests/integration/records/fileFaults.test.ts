import { csvFormat } from '@src/state/backup/csv';

import { openPhone } from '../../helpers/phone';
import { MINUTE, sessionOf, T0 } from '../../helpers/sessions';

const never = () => new Promise(() => undefined);
const failing = (message: string) => () => Promise.reject(new Error(message));

const climbingPhone = async () => {
    jest.useFakeTimers({ now: T0 });
    const phone = await openPhone();
    await phone.logbook.merge([sessionOf(1, { startedAt: T0 - 60 * MINUTE })]);
    await phone.start();
    return phone;
};

/** The climb ends and is stored, and a second export and import go through. */
const expectUnharmed = async (phone) => {
    await phone.wait(31 * MINUTE);
    phone.files.saveText.mockReset();
    expect((await phone.importText(await phone.exportText())).counts.alreadyHere).toBe(2);
    expect((await phone.reopen()).shows()).toEqual([50, 'idle', '0:00']);
};

const outcomeOf = async (phone, task: Promise<unknown>) => {
    let outcome: unknown = 'pending';
    task.then(
        (result) => (outcome = result),
        (error) => (outcome = error.message),
    );
    await phone.wait(0);
    return outcome;
};

test.each([
    ['is closed', async () => null, null],
    ['is refused', failing('No permission'), 'unreadable'],
    ['gives a file that fails', async () => ({ size: 9, readText: failing('Gone') }), 'unreadable'],
    ['hangs', never, 'pending'],
    ['gives a file that hangs', async () => ({ size: 9, readText: never }), 'pending'],
])('a file picker that %s holds up nothing', async (_, pickText, outcome) => {
    const phone = await climbingPhone();
    phone.files.pickText.mockImplementation(pickText);
    expect(await outcomeOf(phone, phone.backup.importFile())).toBe(outcome);
    await expectUnharmed(phone);
});

test.each([
    ['is refused', failing('No sharing here'), undefined, 'No sharing here'],
    ['fails', failing('Disk full'), csvFormat, 'Disk full'],
    ['hangs', never, csvFormat, 'pending'],
])('a share sheet for a file that %s holds up nothing', async (_, saveText, format, outcome) => {
    const phone = await climbingPhone();
    phone.files.saveText.mockImplementation(saveText);
    expect(await outcomeOf(phone, phone.backup.exportFile(format))).toBe(outcome);
    await expectUnharmed(phone);
});
