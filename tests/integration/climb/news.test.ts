import { storiesOf, tallyFinds } from '@src/core/news/stories';

import { fixtureValues } from '../../helpers/fixtures';
import { createMemoryStore } from '../../helpers/memoryStore';
import { openPhone } from '../../helpers/phone';
import { historyOf, HOUR, idOf, MINUTE, sessionOf, T0 } from '../../helpers/sessions';

const openAt = async (meters: number, options = {}) => {
    jest.useFakeTimers({ now: T0 });
    const phone = await openPhone(undefined, options);
    const rest = sessionOf(-1000, { creditedMinutes: meters % 25, id: idOf(7) });
    await phone.logbook.merge([...historyOf(Math.floor(meters / 25)), rest]);
    return phone;
};

/** At 3,750 m, 26 minutes below Mount Fuji. */
const startBelowFuji = async () => {
    const phone = await openAt(3750, { randomId: () => idOf(1) });
    phone.settings.change('climbMinutes', 50);
    await phone.start();
    return phone;
};

const climbInFront = async (phone) => {
    await phone.start();
    phone.sleep(25 * MINUTE);
    await phone.tick();
};

const landmarksIn = (gains, isPremium = false) =>
    storiesOf(gains, isPremium).flatMap((story: any) =>
        story.type === 'find' ? [] : (story.id ?? story.heightM),
    );

test('in front, away or dead, a climb brings the same news, which outlives a kill', async () => {
    const outcomes = [];
    for (const where of ['in front', 'away', 'dead']) {
        let phone = await startBelowFuji();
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
        const { arrival, unopenedKindIds } = (await phone.reopen()).view();
        expect(arrival).toMatchObject({ meters: 50, toM: 3800, endedAt: T0 + 50 * MINUTE });
        expect(landmarksIn(arrival)).toEqual(['fuji']);

        const metBefore = historyOf(1)[0].encounters.map(({ kindId }) => kindId);
        const kindIds = [...new Set<string>(encounters.map(({ kindId }) => kindId))];
        const firsts = kindIds.filter((id) => !metBefore.includes(id));
        expect(unopenedKindIds).toEqual(firsts);
        expect(
            tallyFinds(storiesOf(arrival, false)).map(({ kind, isNew }) => [kind.id, isNew]),
        ).toEqual([
            ...firsts.map((id) => [id, true]),
            ...kindIds.filter((id) => metBefore.includes(id)).map((id) => [id, false]),
        ]);
        expect(await phone.logbook.timeAtHeight(3776)).toMatchObject({ time: T0 + 26 * MINUTE });
        outcomes.push([encounters, arrival, await phone.logbook.finds()]);
    }
    expect(outcomes[1]).toEqual(outcomes[0]);
    expect(outcomes[2]).toEqual(outcomes[0]);
});

test('history that arrives during a climb announces no milestone', async () => {
    const phone = await startBelowFuji();
    await phone.logbook.merge(historyOf(160));
    await phone.wait(HOUR);
    expect([phone.altitude(), landmarksIn(phone.view().arrival)]).toEqual([4050, []]);
    expect(await phone.logbook.timeAtHeight(4478)).toBeNull();
});

test("Start closes the arrival, but an alert's button keeps it for the next to join", async () => {
    const phone = await openAt(3760);
    await climbInFront(phone);
    await phone.start('an alert');
    expect(phone.view().arrival).toMatchObject({ meters: 25 });
    await phone.wait(3 * MINUTE);
    await phone.stop();
    expect(phone.view().arrival).toMatchObject({ meters: 28, toM: 3788 });
    expect(landmarksIn(phone.view().arrival)).toEqual(['fuji']);

    await phone.start();
    expect((await phone.reopen()).view().arrival).toBeNull();
});

test.each([
    [3990, false, ['ice-axe']],
    [4290, false, []],
    [4290, true, ['crampons']],
    [8990, false, [9000]],
    [11_270, false, ['highest-bird']],
    [18_990, true, ['armstrong-limit', 'pressure-suit']],
    [59_990, false, ['kappa-6']],
])('a climb from %i m, premium %s, announces %j', async (meters, isPremium, expected) => {
    const phone = await openAt(meters);
    await climbInFront(phone);
    expect(landmarksIn(phone.view().arrival, isPremium)).toEqual(expected);
});

test('three rests a day open with an ad, across launches, and none after a milestone', async () => {
    let phone = await openAt(3760);
    const hasAd = async () => {
        phone = await phone.reopen();
        await climbInFront(phone);
        return phone.view().adBreakSessionId !== null;
    };
    const ads = [];
    for (let climb = 0; climb < 5; climb++) ads.push(await hasAd());
    expect(ads).toEqual([false, true, true, true, false]);
    phone.sleep(24 * HOUR);
    expect(await hasAd()).toBe(true);
});

test('what release 1.0.0 had yet to tell is told after the update', async () => {
    jest.useFakeTimers({ now: Date.parse('2027-01-06T01:00:00+09:00') });
    const values = new Map<string, string>(fixtureValues('device-v1.json'));
    const head = JSON.parse(values.get('climb.head.1'));
    head.timer.away = { meters: 9, climbEndedAt: null, kindIds: [], milestoneIds: ['atago-hill'] };
    values.set('climb.head.1', JSON.stringify(head));
    const phone = await openPhone(createMemoryStore(values));
    expect(landmarksIn(phone.view().underWay)).toEqual(['atago-hill']);
});
