import { setDefaultOptions } from 'date-fns/setDefaultOptions';
import { enUS } from 'date-fns/locale/en-US';
import { faIR } from 'date-fns/locale/fa-IR';
import { ja } from 'date-fns/locale/ja';
import fc from 'fast-check';

import { dateOfDay, dayKeyOf, localDayOf, localOffsetAt, weekKeyOf } from '@src/core/calendar';
import { minutesIn as minutesOfShares } from '@src/core/records/periodFigures';
import { PERIOD_KINDS, trendEndingOn } from '@src/core/records/periods';
import { sharesOf } from '@src/core/records/subjects';
import { trendOf } from '@src/core/records/trend';
import type { Session } from '@src/core/sessions/session';

import { HOUR, MINUTE, sessionOf } from '../../helpers/sessions';
import { moveTo } from '../../helpers/timeZone';

const SEEDED = { seed: 20270103, numRuns: 40 };
const { week, month } = PERIOD_KINDS;

const dayNamed = (date: string) => Date.parse(`${date}T00:00:00Z`) / (24 * HOUR);
const minutesIn = (sessions: Session[], ranges) =>
    ranges.map((range) => minutesOfShares(sharesOf(sessions), range));

/** As the timer makes one: in the offset that the device has at Start. */
const climbHere = (startedAt: number, changes: Partial<Session> = {}) =>
    sessionOf(1, { startedAt, utcOffsetMinutes: localOffsetAt(startedAt), ...changes });

const climbsBefore = (end: number) =>
    fc.array(
        fc.record({
            // Near the hour, so that many cross a midnight.
            startedAt: fc
                .tuple(fc.integer({ min: 2, max: 45 * 24 }), fc.integer({ min: 0, max: HOUR }))
                .map(([hours, late]) => end - hours * HOUR + late),
            creditedMinutes: fc.integer({ min: 1, max: 50 }),
            deleted: fc.boolean(),
        }),
        { maxLength: 40, size: 'max' },
    );

afterEach(() => {
    moveTo();
    setDefaultOptions({ locale: undefined });
});

describe.each([
    ['Asia/Tokyo', 540, '2027-03-20'],
    ['America/Los_Angeles', -480, '2027-03-20'],
    ['America/Los_Angeles', -480, '2026-11-10'],
    // Its clocks skip midnight itself.
    ['America/Santiago', -180, '2026-09-15'],
    ['Pacific/Kiritimati', 840, '2028-03-05'],
])('in %s (offset %i), up to %s', (zone, januaryOffset, lastDate) => {
    beforeEach(() => {
        moveTo(zone);
        expect(localOffsetAt(Date.parse('2027-01-06T00:00:00Z'))).toBe(januaryOffset);
    });

    test('a climb from Sunday 23:50 gives 10 minutes to one week and 15 to the next', () => {
        const climb = climbHere(new Date(2027, 0, 3, 23, 50).getTime());
        const daysAround = (date: string) => week.split(week.around(dayNamed(date)));
        expect(minutesIn([climb], daysAround('2027-01-03'))).toEqual([0, 0, 0, 0, 0, 0, 10]);
        expect(minutesIn([climb], daysAround('2027-01-04'))).toEqual([15, 0, 0, 0, 0, 0, 0]);
    });

    test('2027-01-03 is in 2026-W53, whichever day the locale starts its week on', () => {
        for (const locale of [enUS, ja, faIR]) {
            setDefaultOptions({ locale });
            const day = localDayOf(new Date(2027, 0, 3, 23, 59).getTime());
            expect(weekKeyOf(day)).toBe('2026-W53');
            expect(Object.values(week.around(day)).map(dayKeyOf)).toEqual([
                '2026-12-28',
                '2027-01-03',
            ]);
        }
    });

    test('the line has 30 distinct dates, never falls and agrees with a count by minutes', () => {
        const now = new Date(`${lastDate}T23:00`).getTime();
        fc.assert(
            fc.property(climbsBefore(now), (plans) => {
                const sessions = plans.map((plan) => climbHere(plan.startedAt, plan));
                const points = trendOf(sessions, trendEndingOn(localDayOf(now)), {
                    earlierMeters: 700,
                    laterMeters: 0,
                });

                const dates = points.map(({ day }) => dateOfDay(day).toDateString());
                expect(new Set(dates).size).toBe(30);
                expect(dates.at(-1)).toBe(new Date(now).toDateString());

                const heights = points.map(({ altitudeM }) => altitudeM);
                expect(heights).toEqual([...heights].sort((low, high) => low - high));

                const minuteEnds = sessions.flatMap((session) =>
                    Array.from(
                        { length: session.creditedMinutes },
                        (_, nth) =>
                            session.startedAt + (nth + 1 + session.utcOffsetMinutes) * MINUTE,
                    ),
                );
                const counted = points.map(
                    ({ day }) => minuteEnds.filter((end) => end <= (day + 1) * 24 * HOUR).length,
                );
                expect(heights).toEqual(counted.map((meters) => 700 + meters));
            }),
            SEEDED,
        );
    });
});

test('moving from Tokyo to Los Angeles moves no past minute', () => {
    const end = Date.parse('2027-03-20T00:00:00Z');
    const today = dayNamed('2027-03-20');
    const figuresOf = (sessions: Session[]) => ({
        days: minutesIn(sessions, week.split(trendEndingOn(today))),
        weeks: minutesIn(sessions, month.split(month.around(today))),
        line: trendOf(sessions, trendEndingOn(today), { earlierMeters: 0, laterMeters: 0 }),
    });
    fc.assert(
        fc.property(climbsBefore(end), (plans) => {
            moveTo('Asia/Tokyo');
            const sessions = plans.map((plan) => climbHere(plan.startedAt, plan));
            const atHome = figuresOf(sessions);
            moveTo('America/Los_Angeles');
            expect(localOffsetAt(end)).toBe(-420);
            expect(figuresOf(sessions)).toEqual(atHome);
        }),
        SEEDED,
    );
});

test('a month is split at Mondays and cut to its own days', () => {
    const spans = month.split(month.around(dayNamed('2027-05-17')));
    expect(spans.map(({ from, to }) => `${dayKeyOf(from)}/${dayKeyOf(to).slice(8)}`)).toEqual([
        '2027-05-01/02',
        '2027-05-03/09',
        '2027-05-10/16',
        '2027-05-17/23',
        '2027-05-24/30',
        '2027-05-31/31',
    ]);
    expect(dayKeyOf(month.around(dayNamed('2028-02-01')).to)).toBe('2028-02-29');
});

test('the bars of three months in a row hold each minute that is not deleted once', () => {
    const months = ['2026-12-01', '2027-01-01', '2027-02-01'].map(dayNamed).map(month.around);
    const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
    fc.assert(
        fc.property(climbsBefore(Date.parse('2027-02-10T00:00:00Z')), (plans) => {
            const sessions = plans.map((plan, nth) => sessionOf(nth, plan));
            const kept = plans.filter(({ deleted }) => !deleted);
            expect(sum(minutesIn(sessions, months.flatMap(month.split)))).toBe(
                sum(kept.map(({ creditedMinutes }) => creditedMinutes)),
            );
        }),
        SEEDED,
    );
});
