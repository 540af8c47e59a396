import { DEFAULT_SETTINGS } from '@src/core/settings';
import { keysOfKind } from '@src/storage/keys';
import { readSettings } from '@src/storage/settingsStorage';

import { createMemoryStore } from '../../helpers/memoryStore';
import { openPhone } from '../../helpers/phone';
import { historyOf, HOUR, MINUTE, T0 } from '../../helpers/sessions';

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
    await phone.send({ type: 'tick' });
};

const reopenUnableToRead = async (badKey: string) => {
    const store = createMemoryStore(phone.store.values);
    store.faults.canRead = (key) => key !== badKey;
    phone = await openPhone(store);
};

test('a failed write is shown, keeps the minutes and is retried within a minute', async () => {
    phone.store.faults.canWrite = () => false;
    await climbOnce();
    expect([phone.altitude(), phone.view().isSaveFailing]).toEqual([METERS + 25, true]);
    expect(await phone.sessions()).toHaveLength(401);

    phone.store.faults.canWrite = () => true;
    await phone.wait(MINUTE);
    expect(phone.view().isSaveFailing).toBe(false);
    expect((await phone.reopen()).altitude()).toBe(METERS + 25);
});

test('an import that does not fit changes nothing and frees what it wrote', async () => {
    const before = new Map(phone.store.values);
    phone = await openPhone(createMemoryStore(phone.store.values, { totalChars: 300_000 }));
    await expect(phone.logbook.merge(historyOf(2000))).rejects.toThrow('write failed');
    expect(phone.store.values).toEqual(before);
    expect(phone.altitude()).toBe(METERS);
});

describe.each(['head', 'index', 'page'])('a damaged %s', (kind) => {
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

            phone = await phone.reopen();
            expect(phone.altitude()).toBe(METERS);
            await climbOnce();
            phone = await phone.reopen();
            expect(phone.view()).toMatchObject({ hasDamageNotice: true, isSaveFailing: false });
            expect(phone.altitude()).toBe(METERS + 25);
            expect((await phone.sessions()).length).toBeGreaterThan(kind === 'page' ? 250 : 400);

            await phone.logbook.merge(backup);
            await phone.engine.dismissDamageNotice();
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
        phone = await phone.reopen();
        await climbOnce();
        expect((await phone.reopen()).altitude()).toBe(METERS + 25);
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
    await phone.send({ type: 'return' });
    expect([phone.altitude(), (await phone.sessions()).length]).toEqual([METERS + 25, 401]);
});

test('data from a newer version is left untouched', async () => {
    phone.store.values.set(newestKey('head'), '{"version":2,"anything":"else"}');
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
    await phone.engine.open();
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
