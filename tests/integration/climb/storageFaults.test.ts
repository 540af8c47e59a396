import { DEFAULT_SETTINGS } from '@src/core/settings';
import { keysOfKind, SPARE_HEAD_KEY } from '@src/storage/keys';
import { readSettings } from '@src/storage/settingsStorage';

import { createMemoryStore } from '../../helpers/memoryStore';
import { openPhone } from '../../helpers/phone';
import { historyOf, HOUR, MINUTE, sessionOf, T0 } from '../../helpers/sessions';

const backup = historyOf(400);
const METERS = 400 * 25;

let phone: Awaited<ReturnType<typeof openPhone>>;

beforeEach(async () => {
    jest.useFakeTimers({ now: T0 });
    phone = await openPhone();
    await phone.logbook.merge(backup);
});

const newestKey = (kind) => keysOfKind([...phone.store.values.keys()], kind)[0];

const climbOnce = async () => {
    await phone.start();
    phone.sleep(HOUR);
    await phone.tick();
};

const reopenUnableToRead = async (badKey: string) => {
    const store = createMemoryStore(phone.store.values);
    store.faults.canRead = (key) => key !== badKey && key !== SPARE_HEAD_KEY;
    phone = await openPhone(store);
};

test('a failed write is shown, keeps the minutes and is retried within a minute', async () => {
    phone.store.faults.canWrite = () => false;
    await climbOnce();
    expect([phone.altitude(), phone.view().isSaveFailing]).toEqual([METERS + 25, true]);
    expect(await phone.sessions()).toHaveLength(401);
    expect(phone.report.mock.calls).toEqual([[new Error('write failed'), 'save']]);
    expect(phone.tabs.askBeforeClosing).toHaveBeenLastCalledWith(true);

    phone.store.faults.canWrite = () => true;
    await phone.wait(MINUTE);
    expect(phone.view().isSaveFailing).toBe(false);
    expect(phone.tabs.askBeforeClosing).toHaveBeenLastCalledWith(false);
    expect((await phone.reopen()).altitude()).toBe(METERS + 25);
});

test('an import that does not fit changes nothing and frees what it wrote', async () => {
    const before = new Map(phone.store.values);
    phone = await openPhone(createMemoryStore(phone.store.values, { totalChars: 300_000 }));
    await expect(phone.logbook.merge(historyOf(2000))).rejects.toThrow('write failed');
    expect(phone.store.values).toEqual(before);
    expect(phone.altitude()).toBe(METERS);
});

describe.each(['head', 'index', 'page'])('with no spare head, a damaged %s', (kind) => {
    test.each([
        ['cut short', (text: string) => text.slice(0, text.length / 2)],
        ['overwritten', () => '{"version":1,"timer":7'],
        ['emptied', () => ''],
    ])(
        '%s is kept, the height holds, climbs are saved and a backup restores all',
        async (_how, damage) => {
            const key = newestKey(kind);
            const damaged = damage(phone.store.values.get(key));
            phone.store.values.set(key, damaged);
            phone.store.values.set(SPARE_HEAD_KEY, damaged);

            phone = await phone.reopen();
            expect(phone.altitude()).toBe(METERS);
            await climbOnce();
            phone = await phone.reopen();
            expect(phone.view()).toMatchObject({ hasDamageNotice: true, isSaveFailing: false });
            expect(phone.altitude()).toBe(METERS + 25);
            expect((await phone.sessions()).length).toBeGreaterThan(kind === 'page' ? 250 : 400);

            await phone.logbook.merge(backup);
            await phone.logbook.dismissDamageNotice();
            phone = await phone.reopen();
            expect([phone.altitude(), (await phone.sessions()).length]).toEqual([METERS + 25, 401]);
            expect(phone.view().hasDamageNotice).toBe(false);
            expect(phone.store.values.get(key)).toBe(damaged);
        },
    );

    test('that fails to read is left in place, and taken back once it reads again', async () => {
        const key = newestKey(kind);
        const text = phone.store.values.get(key);
        await reopenUnableToRead(key);
        await climbOnce();
        expect([phone.altitude(), phone.view().hasDamageNotice]).toEqual([METERS + 25, true]);
        expect(phone.store.values.get(key)).toBe(text);

        phone = await phone.reopen();
        expect([phone.altitude(), (await phone.sessions()).length]).toEqual([METERS + 25, 401]);
    });

    test('that has vanished costs no height', async () => {
        phone.store.values.delete(newestKey(kind));
        phone.store.values.delete(SPARE_HEAD_KEY);
        phone = await phone.reopen();
        await climbOnce();
        expect((await phone.reopen()).altitude()).toBe(METERS + 25);
    });
});

describe('the head cut short', () => {
    const tearHead = async () => {
        const key = newestKey('head');
        phone.store.values.set(key, phone.store.values.get(key).slice(0, 200));
        phone = await phone.reopen();
    };

    test('in mid-climb loses neither the climb nor the account', async () => {
        await phone.logbook.linkAccount('Mossy Fennec 618');
        await phone.start();
        await phone.wait(12 * MINUTE);
        await tearHead();
        expect(phone.shows()).toEqual([METERS + 12, 'climbing', '13:00']);
        expect(phone.logbook.lastAccount().displayName).toBe('Mossy Fennec 618');
        expect(phone.view().hasDamageNotice).toBe(false);
        expect(phone.report).toHaveBeenCalledWith(expect.any(Error), 'repair');
    });

    test.each([
        ['pause', [METERS + 3, 'paused', '22:00']],
        ['stop', [METERS + 3, 'idle', '0:00']],
    ])('after a %s invents no minute', async (command, shown) => {
        await phone.start();
        await phone.wait(3 * MINUTE);
        await phone[command]();
        phone.sleep(HOUR);
        await tearHead();
        expect(phone.shows()).toEqual(shown);
    });

    test('invents none either if the spare could not be written at the pause', async () => {
        await phone.start();
        await phone.wait(3 * MINUTE);
        phone.store.faults.canWrite = (key) => key !== SPARE_HEAD_KEY;
        await phone.pause();
        phone.sleep(HOUR);
        await tearHead();
        expect([phone.altitude(), phone.view().hasDamageNotice]).toEqual([METERS, true]);
    });

    test('with its spare gone too, any account counts as another one', async () => {
        phone.store.values.delete(SPARE_HEAD_KEY);
        await tearHead();
        expect(phone.logbook.lastAccount()).toMatchObject({ displayName: null });
    });
});

describe('with a page lost', () => {
    const inOrder = [...backup].sort((left, right) => left.startedAt - right.startedAt);
    let lost: typeof backup;

    beforeEach(async () => {
        const [, secondOldest] = keysOfKind([...phone.store.values.keys()], 'page').reverse();
        phone.store.values.set(secondOldest, 'torn');
        phone = await phone.reopen();
        const keptIds = new Set((await phone.sessions()).map(({ id }) => id));
        lost = inOrder.filter(({ id }) => !keptIds.has(id));
    });

    test('other climbs add their metres, even from the same days, and the lost ones add none', async () => {
        const others = [1, 2, 3, 4].map((nth) =>
            sessionOf(nth, { startedAt: lost[nth].startedAt + 1 }),
        );
        expect((await phone.logbook.merge(others)).addedMeters).toBe(100);
        expect((await phone.logbook.merge(lost.slice(0, 5))).addedMeters).toBe(0);
        expect((await (await phone.reopen()).logbook.merge(backup)).addedMeters).toBe(0);
        phone = await phone.reopen();
        expect([phone.altitude(), (await phone.sessions()).length]).toEqual([METERS + 100, 404]);
    });

    test('each height keeps its time, or has none if its climb is lost', async () => {
        expect(lost.length).toBeGreaterThan(50);
        for (const [position, session] of inOrder.entries()) {
            const expected = lost.includes(session) ? null : session.startedAt + 10 * MINUTE;
            const reached = await phone.logbook.timeAtHeight(position * 25 + 10);
            expect(reached && reached.time).toBe(expected);
        }
    });
});

test('one damaged line costs only its own session', async () => {
    const key = newestKey('page');
    phone.store.values.set(key, phone.store.values.get(key).replace('\n[', '\n?'));
    phone = await phone.reopen();
    expect(await phone.sessions()).toHaveLength(399);
});

test('a climb under way in a head that fails to read is credited once it reads again', async () => {
    await phone.start();
    phone.sleep(12 * MINUTE);
    await reopenUnableToRead(newestKey('head'));
    phone.sleep(HOUR);
    expect((await phone.reopen()).altitude()).toBe(METERS + 12);
});

test('after a launch at which nothing could be read, a return to the front brings all back', async () => {
    const store = createMemoryStore(phone.store.values);
    store.faults.canRead = () => false;
    phone = await openPhone(store);
    expect(phone.view().hasDamageNotice).toBe(true);
    await climbOnce();

    store.faults.canRead = () => true;
    await phone.leave();
    await phone.comeBack();
    expect([phone.altitude(), (await phone.sessions()).length]).toEqual([METERS + 25, 401]);
});

test('data from a newer version is left untouched', async () => {
    phone.store.values.set(newestKey('head'), '{"version":3,"anything":"else"}');
    phone = await phone.reopen();
    await phone.start();
    await phone.wait(2 * MINUTE);
    expect(phone.view().status).toBe('newer');
    expect(phone.store.log.writes).toEqual([]);
});

test('storage that does not answer is not taken for empty, and can be tried again', async () => {
    const store = createMemoryStore(phone.store.values);
    jest.spyOn(store, 'getAllKeys').mockRejectedValueOnce(new Error('locked'));
    phone = await openPhone(store);
    await phone.start();
    expect([phone.view().status, store.log.writes]).toEqual(['unavailable', []]);
    await phone.launch();
    expect(phone.shows()).toEqual([METERS, 'idle', '0:00']);
});

test('one bad setting falls back alone', async () => {
    const stored = { climbMinutes: '41', restMinutes: '10', theme: '{"', language: '"ja"' };
    const store = createMemoryStore(
        new Map(Object.entries(stored).map(([name, text]) => [`climb.setting.${name}`, text])),
    );
    expect(await readSettings(store)).toEqual({
        ...DEFAULT_SETTINGS,
        restMinutes: 10,
        language: 'ja',
    });
});
