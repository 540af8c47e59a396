import { dayOf } from '@src/core/calendar';
import { minutesIn } from '@src/core/records/periodFigures';
import { ALL_DAYS, trendEndingOn } from '@src/core/records/periods';
import { sharesOf } from '@src/core/records/subjects';
import { trendOf } from '@src/core/records/trend';
import { historyQueries } from '@src/data/history/historyQueries';

import { openPhone } from '../../helpers/phone';
import { historyOf, HOUR, MINUTE, sessionOf, T0 } from '../../helpers/sessions';

const TODAY = dayOf(T0, 540);

const readTrend = (logbook, day) => historyQueries.trend(day).read(logbook);
const readPeriod = (logbook, kind, day) => historyQueries.period(kind, day).read(logbook);
const readDays = (logbook, count) => historyQueries.days(ALL_DAYS, count).read(logbook);
const NONE_OUTSIDE = { earlierMeters: 0, laterMeters: 0 };

const phoneWith = async (sessions) => {
    jest.useFakeTimers({ now: T0 });
    const phone = await openPhone();
    await phone.logbook.merge(sessions);
    return phone.reopen();
};

const pagesReadBy = async (phone, query) => {
    phone.store.log.reads.length = 0;
    await query(phone.logbook);
    return phone.store.log.reads.filter((key: string) => key.includes('page')).length;
};

afterEach(() => jest.useRealTimers());

test('figures from a few pages equal those from the whole history, on any day', async () => {
    const sessions = historyOf(2000).map((session, nth) => ({
        ...session,
        deleted: nth % 7 === 0,
    }));
    const { logbook } = await phoneWith(sessions);
    const shares = sharesOf(sessions);
    for (let day = TODAY - 120; day <= TODAY + 35; day += 5) {
        expect(await readTrend(logbook, day)).toEqual(
            trendOf(sessions, trendEndingOn(day), NONE_OUTSIDE),
        );
        for (const kind of ['month', 'year']) {
            const { bars } = await readPeriod(logbook, kind, day);
            expect(bars.map(({ minutes }) => minutes)).toEqual(
                bars.map((bar) => minutesIn(shares, bar)),
            );
        }
    }
});

test('opening reads a handful of pages, each once, however long the history is', async () => {
    const open = async (logbook) => {
        await readDays(logbook, 80);
        await readPeriod(logbook, 'year', TODAY - 30);
        await readPeriod(logbook, 'week', TODAY);
        await readPeriod(logbook, 'month', TODAY);
        await readTrend(logbook, TODAY);
    };
    const phone = await phoneWith(historyOf(6000));
    expect(phone.store.values.size).toBeGreaterThan(20);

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
        const { days, hasMore } = await readDays(logbook, count);
        const ids = days.flatMap(({ climbs }) => climbs.map(({ session }) => session.id));
        expect(ids).toEqual(keptIds.slice(0, Math.max(count, ids.length)));
        expect(hasMore).toBe(ids.length < keptIds.length);
    }
});

test('deleting lowers the week and the month, and leaves the line', async () => {
    const [kept, dropped] = [1, 2].map((nth) => sessionOf(nth, { startedAt: T0 - nth * HOUR }));
    const phone = await phoneWith([kept, dropped]);
    await phone.start();
    await phone.wait(3 * MINUTE);
    const { logbook } = phone;
    const figures = async () => [
        (await readPeriod(logbook, 'week', TODAY)).totalMinutes,
        (await readPeriod(logbook, 'month', TODAY)).totalMinutes,
        (await readTrend(logbook, TODAY)).at(-1).altitudeM,
    ];

    expect(await figures()).toEqual([53, 53, 53]);
    await phone.logbook.merge([{ ...dropped, deleted: true }]);
    expect(await figures()).toEqual([28, 28, 53]);
});

test('the line ends at the true altitude, with climbs dated in the future too', async () => {
    const phone = await phoneWith(historyOf(1000));
    const line = await readTrend(phone.logbook, TODAY - 40);
    expect(line.at(-1).altitudeM).toBe(phone.altitude());
    expect(line.at(-2).altitudeM).toBeLessThan(phone.altitude() / 2);
});
