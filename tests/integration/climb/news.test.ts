import { timeAtHeight } from '@src/data/history/timeAtHeight';
import { findsOf } from '@src/storage/history/historyView';

import { openPhone } from '../../helpers/phone';
import { historyOf, HOUR, idOf, MINUTE, T0 } from '../../helpers/sessions';

const climb = { id: idOf(1), climbMinutes: 50, restMinutes: 5, utcOffsetMinutes: 540 };

/** At 3,750 m, 26 minutes below Mount Fuji. */
const startBelowFuji = async () => {
    jest.useFakeTimers({ now: T0 });
    const phone = await openPhone();
    await phone.logbook.merge(historyOf(150));
    await phone.send({ type: 'start', climb });
    return phone;
};

const announced = (phone, field) => phone.announce.mock.calls.flatMap(([gains]) => gains[field]);

test('in front, away or dead, a climb meets the same kinds and passes Fuji once', async () => {
    const outcomes = [];
    for (const where of ['in front', 'away', 'dead']) {
        let phone = await startBelowFuji();
        if (where === 'in front') await phone.wait(HOUR);
        else {
            await phone.send({ type: 'leave' });
            phone.sleep(HOUR);
            if (where === 'dead') phone = await phone.reopen();
            await phone.send({ type: 'return' });
        }
        const { encounters } = (await phone.sessions()).at(-1);
        expect(encounters.length).toBeGreaterThan(1);
        for (const { metAt, altitudeM } of encounters) {
            expect(metAt).toBe(T0 + (altitudeM - 3750) * MINUTE);
        }
        expect(announced(phone, 'kindIds')).toEqual(encounters.map(({ kindId }) => kindId));
        expect(announced(phone, 'milestoneIds')).toEqual(['fuji']);
        expect(await phone.logbook.read((view) => timeAtHeight(view, 3776))).toBe(T0 + 26 * MINUTE);
        outcomes.push([encounters, await phone.logbook.read(findsOf)]);
        expect(announced(await phone.reopen(), 'milestoneIds')).toEqual([]);
    }
    expect(outcomes[1]).toEqual(outcomes[0]);
    expect(outcomes[2]).toEqual(outcomes[0]);
});

test('history that arrives during a climb announces no milestone', async () => {
    const phone = await startBelowFuji();
    await phone.logbook.merge(historyOf(160));
    await phone.wait(HOUR);
    expect([phone.altitude(), announced(phone, 'milestoneIds')]).toEqual([4050, []]);
    expect(await phone.logbook.read((view) => timeAtHeight(view, 4478))).toBeNull();
});
