import { openPhone } from '../../helpers/phone';
import { historyOf, HOUR, idOf, MINUTE, T0 } from '../../helpers/sessions';

/** At 3,750 m, 26 minutes below Mount Fuji. */
const startBelowFuji = async () => {
    jest.useFakeTimers({ now: T0 });
    const phone = await openPhone(undefined, { randomId: () => idOf(1) });
    await phone.logbook.merge(historyOf(150));
    phone.settings.change('climbMinutes', 50);
    await phone.start();
    return phone;
};

test('in front, away or dead, a climb meets the same kinds and passes Fuji once', async () => {
    const outcomes = [];
    for (const where of ['in front', 'away', 'dead']) {
        let phone = await startBelowFuji();
        const cards = new Set<any>();
        phone.news.view.subscribe(({ encounter }) => encounter && cards.add(encounter));
        if (where === 'in front') await phone.wait(HOUR);
        else {
            await phone.leave();
            phone.sleep(HOUR);
            if (where === 'dead') phone = await phone.reopen();
            await phone.comeBack();
        }
        const { encounters } = (await phone.sessions()).at(-1);
        expect(encounters.length).toBeGreaterThan(1);
        for (const { metAt, altitudeM } of encounters) {
            expect(metAt).toBe(T0 + (altitudeM - 3750) * MINUTE);
        }
        const told = phone.view().awaySummary?.kindIds ?? [...cards].map(({ kindId }) => kindId);
        expect(told).toEqual(encounters.map(({ kindId }) => kindId));
        expect(phone.view().milestoneIds).toEqual(['fuji']);
        expect((await phone.logbook.timeAtHeight(3776))?.time).toBe(T0 + 26 * MINUTE);
        outcomes.push([encounters, await phone.logbook.finds()]);
        expect((await phone.reopen()).view().milestoneIds).toEqual([]);
    }
    expect(outcomes[1]).toEqual(outcomes[0]);
    expect(outcomes[2]).toEqual(outcomes[0]);
});

test('history that arrives during a climb announces no milestone', async () => {
    const phone = await startBelowFuji();
    await phone.logbook.merge(historyOf(160));
    await phone.wait(HOUR);
    expect([phone.altitude(), phone.view().milestoneIds]).toEqual([4050, []]);
    expect(await phone.logbook.timeAtHeight(4478)).toBeNull();
});
