import { openPhone } from '../../helpers/phone';
import { historyOf, MINUTE, SECOND, sessionOf, T0 } from '../../helpers/sessions';

const NONE = { added: 0, alreadyHere: 0, staysDeleted: 0, deletedNow: 0 };
const three = [1, 2, 3].map((number) => sessionOf(number));
const asDeleted = (session) => ({ ...session, deleted: true });

const phoneWith = async (sessions, options = {}) => {
    const phone = await openPhone(undefined, options);
    await phone.logbook.merge(sessions);
    return phone;
};

beforeEach(() => jest.useFakeTimers({ now: T0 }));

describe('an import tells apart', () => {
    test('new climbs and those already here', async () => {
        const file = await (await phoneWith(three)).exportText();
        const phone = await phoneWith(three.slice(0, 1));
        expect(await phone.importText(file)).toEqual({
            counts: { ...NONE, added: 2, alreadyHere: 1 },
            addedMeters: 50,
        });
    });

    test('climbs that were deleted here and stay so', async () => {
        const phone = await phoneWith(three);
        const file = await phone.exportText();
        await phone.logbook.merge(three.map(asDeleted));
        expect(await phone.importText(file)).toEqual({
            counts: { ...NONE, staysDeleted: 3 },
            addedMeters: 0,
        });
    });

    test('climbs that the file deletes', async () => {
        const file = await (await phoneWith(three.map(asDeleted))).exportText();
        const phone = await phoneWith(three);
        expect(await phone.importText(file)).toEqual({
            counts: { ...NONE, deletedNow: 3 },
            addedMeters: 0,
        });
    });
});

test("a backup's settings are taken only where the user has not chosen", async () => {
    const old = await phoneWith(three);
    old.settings.change('climbMinutes', 50);
    old.settings.change('restMinutes', 10);
    old.settings.change('theme', 'dark');
    old.settings.change('hasOnboarded', true);
    const file = await old.exportText();

    let phone = await openPhone();
    phone.settings.change('restMinutes', 5);
    phone.settings.change('volume', 0.2);
    await phone.importText(file);
    await phone.wait(0);
    phone = await phone.reopen();
    expect(phone.settings.view.getState()).toMatchObject({
        climbMinutes: 50,
        theme: 'dark',
        restMinutes: 5,
        volume: 0.2,
        hasOnboarded: false,
    });
});

test('a long import reports its progress, and the climb goes on and is saved meanwhile', async () => {
    const file = await (await phoneWith(historyOf(3000))).exportText();
    const giveWay = () => new Promise((resolve) => setTimeout(resolve, 3 * SECOND));
    const phone = await openPhone(undefined, { giveWay });
    await phone.start();
    const shares: number[] = [];
    const imported = phone.importText(file, (share) => shares.push(share));

    await phone.wait(2 * MINUTE);
    expect(phone.shows()).toEqual([2, 'climbing', '23:00']);
    expect(phone.store.values.get('climb.head.1')).toContain('"creditedMinutes":2');
    await phone.wait(2 * MINUTE);
    expect((await imported).addedMeters).toBe(75_000);
    expect(phone.shows()).toEqual([75_004, 'climbing', '21:00']);
    expect(shares).toEqual([...shares].sort((left, right) => left - right));
    expect([shares[0], shares.at(-1), shares.length > 20]).toEqual([0, 1, true]);
});

test('a climb that ends during an import is kept beside it', async () => {
    const giveWay = () => new Promise((resolve) => setTimeout(resolve, 10 * MINUTE));
    const phone = await openPhone(undefined, { giveWay });
    await phone.start();
    const merged = phone.logbook.merge(historyOf(500));
    await phone.wait(90 * MINUTE);
    await merged;
    const reopened = await phone.reopen();
    expect([reopened.altitude(), (await reopened.sessions()).length]).toEqual([12_525, 501]);
});
