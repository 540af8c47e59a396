import { createMemoryStore } from '../../helpers/memoryStore';
import { openPhone } from '../../helpers/phone';
import { fixtureValues } from '../../helpers/fixtures';

const NOW = Date.parse('2027-01-06T01:00:00+09:00');

const stateOf = async (phone) => ({
    sessions: await phone.sessions(),
    shows: phone.shows(),
    today: phone.view().todayMeters,
    queued: await phone.logbook.queued(1000),
    account: phone.logbook.lastAccount(),
    finds: await phone.logbook.finds(),
    hasDamageNotice: phone.view().hasDamageNotice,
});

/** One process with two stores: a write to either counts towards the same kill. */
const openBrowser = (store, history = new Map()) => {
    const historyStore = createMemoryStore(history, {}, store);
    return openPhone(store, { historyStore });
};

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe.each([
    ['a phone', (store) => openPhone(store)],
    ['a browser', openBrowser],
])('%s, upgraded in mid-climb with a sync queue', (_name, open) => {
    test('loses nothing to a kill at any write of the migration', async () => {
        const expected = await stateOf(
            await open(createMemoryStore(fixtureValues('device-v1-long.json'))),
        );
        expect(expected).toMatchObject({
            shows: [7513, 'climbing', '12:00'],
            hasDamageNotice: false,
        });
        expect([expected.sessions.length, expected.queued.length]).toEqual([301, 20]);

        let kills = 0;
        for (; ; kills++) {
            const store = createMemoryStore(fixtureValues('device-v1-long.json'));
            store.faults.killAtWrite = kills;
            const dying = await open(store);
            if (!store.isDead()) break;
            expect(await stateOf(await dying.reopen())).toEqual(expected);
        }
        expect(kills).toBeGreaterThanOrEqual(6);
    });
});

test("a browser's history leaves localStorage, even if that is too full for the new head", async () => {
    const values = fixtureValues('device-v1-long.json');
    const totalChars = createMemoryStore(values).size();
    const history = new Map();
    const browser = await openBrowser(createMemoryStore(values, { totalChars }), history);

    expect(browser.view().isSaveFailing).toBe(false);
    expect([...values.keys()].filter((key) => /index|page/.test(key))).toEqual([]);
    expect(JSON.parse(values.get('climb.head.1')).version).toBe(2);
    expect(await (await browser.reopen()).sessions()).toHaveLength(301);
});

test('while the history store refuses, the timer runs and the old pages stay', async () => {
    const values = fixtureValues('device-v1-long.json');
    const historyStore = createMemoryStore();
    historyStore.faults.canWrite = () => false;
    const browser = await openPhone(createMemoryStore(values), { historyStore });
    expect([browser.shows(), browser.view().isSaveFailing]).toEqual([
        [7513, 'climbing', '12:00'],
        true,
    ]);

    expect(await (await browser.reopen()).sessions()).toHaveLength(301);
});

test('metres that 1.0.0 had lost the sessions of stay, and are not added again', async () => {
    const values = fixtureValues('device-v1-long.json');
    const backup = await (await openPhone(createMemoryStore(new Map(values)))).exportText();
    values.set(
        [...values.keys()].find((key) => key.includes('page')),
        'torn',
    );

    const phone = await openPhone(createMemoryStore(values));
    expect([phone.altitude(), phone.view().hasDamageNotice]).toEqual([7513, true]);
    await phone.importText(backup);
    expect([phone.altitude(), (await phone.sessions()).length]).toEqual([7513, 301]);
});
