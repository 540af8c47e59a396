import { createMemoryStore } from '../../helpers/memoryStore';
import { openPhone } from '../../helpers/phone';
import { historyOf, MINUTE, T0 } from '../../helpers/sessions';

const backup = historyOf(400);
const earlier = backup.filter((_, position) => position % 2 === 0);
const EARLIER_METERS = 200 * 25;

const listedMeters = async (phone) =>
    (await phone.sessions()).reduce((sum, session) => sum + session.creditedMinutes, 0);

test('killed at every single write of a climb, a rest and an import, no minute is lost or doubled', async () => {
    jest.useFakeTimers({ now: T0 });
    const seeded = await openPhone();
    await seeded.logbook.merge(earlier);
    let kills = 0;

    for (let write = 0; ; write++) {
        jest.setSystemTime(T0);
        const store = createMemoryStore(new Map(seeded.store.values));
        const dying = await openPhone(store);
        store.faults.killAtWrite = store.log.writes.length + write;

        await dying.start();
        const wasStartSaved = !store.isDead();
        let minutes = 0;
        for (; minutes < 30 && !store.isDead(); minutes++) {
            dying.sleep(MINUTE);
            await dying.tick();
        }
        const wasImported =
            !store.isDead() &&
            (await dying.logbook.merge(backup).then(
                () => true,
                () => false,
            ));
        if (!store.isDead()) break;
        kills++;

        const phone = await dying.reopen();
        const expected = EARLIER_METERS * (wasImported ? 2 : 1) + Math.min(minutes, 25);
        expect([write, phone.altitude(), await listedMeters(phone)]).toEqual([
            write,
            expected,
            expected,
        ]);
        expect(phone.view()).toMatchObject({ hasDamageNotice: false, isSaveFailing: false });

        phone.sleep(30 * MINUTE);
        await phone.tick();
        await phone.logbook.merge(backup);
        const total = 2 * EARLIER_METERS + (wasStartSaved ? 25 : 0);
        const last = await phone.reopen();
        expect([write, last.altitude(), await listedMeters(last)]).toEqual([write, total, total]);
    }
    // Start, 25 minutes, the end of the rest, its filing, and the pages of the import.
    expect(kills).toBeGreaterThan(38);
});
