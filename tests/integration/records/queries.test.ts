import { dayOf } from '@src/core/calendar';
import { barsOf, trendOf } from '@src/core/records/figures';
import { trendEndingOn } from '@src/core/records/periods';
import { readNewestClimbs, readPeriod, readTrend } from '@src/data/records/recordQueries';

import { openPhone } from '../../helpers/phone';
import { historyOf, HOUR, MINUTE, sessionOf, T0 } from '../../helpers/sessions';

const TODAY = dayOf(T0, 540);

const phoneWith = async (sessions) => {
    jest.useFakeTimers({ now: T0 });
    const phone = await openPhone();
    await phone.logbook.merge(sessions);
    return phone.reopen();
};

const pagesReadBy = async (phone, query) => {
    phone.store.log.reads.length = 0;
    await phone.logbook.read(query);
    return phone.store.log.reads.filter((key: string) => key.includes('page')).length;
};

afterEach(() => jest.useRealTimers());

test('figures from a few pages equal those from the whole history, on any day', async () => {
    const sessions = historyOf(2000).map((session, nth) => ({
        ...session,
        deleted: nth % 7 === 0,
    }));
    const { logbook } = await phoneWith(sessions);
    for (let day = TODAY - 120; day <= TODAY + 35; day += 5) {
        expect(await logbook.read((view) => readTrend(view, day))).toEqual(
            trendOf(sessions, trendEndingOn(day), 0),
        );
        const { bars } = await logbook.read((view) => readPeriod(view, 'month', day));
        expect(bars).toEqual(barsOf(sessions, bars));
    }
});

test('opening reads a handful of pages, each once, however long the history is', async () => {
    const open = async (view) => {
        await readNewestClimbs(view, 80);
        await readPeriod(view, 'week', TODAY);
        await readPeriod(view, 'month', TODAY);
        await readTrend(view, TODAY);
    };
    const phone = await phoneWith(historyOf(6000));
    expect(await phone.logbook.read(({ index }) => index.pages.length)).toBeGreaterThan(20);

    const pagesRead = await pagesReadBy(phone, open);
    expect(pagesRead).toBeGreaterThan(0);
    expect(pagesRead).toBeLessThanOrEqual(6);
    expect(await pagesReadBy(phone, open)).toBe(0);
});

test('the list reaches past whole pages of deleted climbs, to the very first', async () => {
    const sessions = historyOf(1000)
        .sort((left, right) => right.startedAt - left.startedAt)
        .map((session, nth) => ({ ...session, deleted: nth >= 10 && nth < 900 }));
    const keptIds = sessions.filter(({ deleted }) => !deleted).map(({ id }) => id);
    const { logbook } = await phoneWith(sessions);

    for (const count of [10, 80, 109, 110, 160]) {
        const { climbs, hasMore } = await logbook.read((view) => readNewestClimbs(view, count));
        expect(climbs.map(({ session }) => session.id)).toEqual(keptIds.slice(0, count));
        expect(hasMore).toBe(count < keptIds.length);
    }
});

test('deleting lowers the week and the month, and leaves the line', async () => {
    const [kept, dropped] = [1, 2].map((nth) => sessionOf(nth, { startedAt: T0 - nth * HOUR }));
    const phone = await phoneWith([kept, dropped]);
    await phone.start();
    await phone.wait(3 * MINUTE);
    const figures = () =>
        phone.logbook.read(async (view) => [
            (await readPeriod(view, 'week', TODAY)).totalMinutes,
            (await readPeriod(view, 'month', TODAY)).totalMinutes,
            (await readTrend(view, TODAY)).at(-1).altitudeM,
        ]);

    expect(await figures()).toEqual([53, 53, 53]);
    await phone.logbook.merge([{ ...dropped, deleted: true }]);
    expect(await figures()).toEqual([28, 28, 53]);
});
