import fc from 'fast-check';
import { parse } from 'papaparse';

import { dayOf } from '@src/core/calendar';
import { subjectNameOf } from '@src/core/records/subjects';
import { metersByDay } from '@src/core/sessions/minutes';
import { sumOf } from '@src/core/sumOf';
import { historyQueries } from '@src/data/history/historyQueries';
import { csvFormat } from '@src/state/backup/csv';
import { changeSubjectOf, chooseSubject, renameSubject } from '@src/state/subjects/subjectEdits';

import { openPhone } from '../../helpers/phone';
import { historyOf, HOUR, MINUTE, sessionOf, T0 } from '../../helpers/sessions';

const TODAY = dayOf(T0, 540);
const SEEDED = { seed: 15, numRuns: 20 };
/** Each line is one subject. */
const SPELLINGS = [
    ['Maths II', 'maths ii', 'ＭＡＴＨＳ　Ⅱ', 'MathsII'],
    ['ドイツ語', 'ﾄﾞｲﾂ 語'],
    ['📐'.repeat(30)],
    ['<b>{{name}}</b>'],
    ...[...'あいうえお'].map((kana) => [kana.repeat(30)]),
    [null],
];

const named = (session, name: string | null) => ({
    ...session,
    subject: { name, setAt: T0 - HOUR },
});
const hoursAgo = (hours: number, changes = {}) =>
    sessionOf(hours, { startedAt: T0 - hours * HOUR, ...changes });
const minutesOf = (totals) => sumOf(totals, ({ minutes }: any) => minutes);
const namesOn = async (phone) => (await phone.sessions()).map(subjectNameOf);
const phoneWith = async (sessions) => {
    const phone = await openPhone();
    await phone.logbook.merge(sessions);
    return phone;
};

beforeEach(() => jest.useFakeTimers({ now: T0 }));

test("in any period, each subject's total is its minutes, and they add up to the bars", async () => {
    const plan = fc.record({
        hoursBack: fc.oneof(fc.nat(200), fc.nat(9000)),
        creditedMinutes: fc.integer({ min: 1, max: 50 }),
        name: fc.constantFrom(...SPELLINGS.flat()),
        deleted: fc.constantFrom(false, false, true),
    });
    const plans = fc.array(plan, { maxLength: 120, size: 'max' });
    const property = fc.asyncProperty(plans, fc.nat(9), async (climbs, daysBack) => {
        const sessions = climbs.map(({ hoursBack, name, ...fields }, nth) =>
            named(
                sessionOf(nth, { ...fields, startedAt: T0 - hoursBack * HOUR - 10 * MINUTE }),
                name,
            ),
        );
        const { logbook } = await phoneWith(sessions);
        for (const kind of ['day', 'week', 'month', 'year'] as const) {
            const figures = await historyQueries.period(kind, TODAY - daysBack).read(logbook);
            const { period, subjects, totalMinutes, bars } = figures;
            const expected = SPELLINGS.map((spellings) =>
                sumOf(
                    sessions
                        .filter((one) => !one.deleted && spellings.includes(one.subject.name))
                        .flatMap((one) => [...metersByDay(one)]),
                    ([day, minutes]) => (day >= period.from && day <= period.to ? minutes : 0),
                ),
            );
            const shown = SPELLINGS.map(
                (spellings) => subjects.find(({ name }) => spellings.includes(name))?.minutes ?? 0,
            );
            expect(shown).toEqual(expected);

            const { days } = await historyQueries.days(period, Infinity).read(logbook);
            const parts = bars
                .filter(({ from }) => kind !== 'day' || from === period.from)
                .flatMap((bar) => bar.parts);
            expect([subjects, parts, days].map(minutesOf)).toEqual(Array(3).fill(totalMinutes));
            const colours = subjects.map(({ tint }) => tint).filter((tint) => tint !== 'other');
            expect(new Set(colours).size).toBe(colours.length);
        }
    });
    await fc.assert(property, SEEDED);
});

test('edits on two devices end alike in any order, and a copy from 1.0.0 erases none', async () => {
    const released = [1, 2, 3].map((nth) => hoursAgo(nth));
    const step = fc.record({
        side: fc.nat(1),
        act: fc.constantFrom('label', 'label', 'rename', 'receive'),
        climb: fc.nat(2),
        name: fc.constantFrom('Maths', 'English', '数学'),
        // The two clocks disagree, and go back too.
        now: fc.integer({ min: T0 - 2, max: T0 + 2 }),
    });
    const property = fc.asyncProperty(fc.array(step), fc.nat(1), async (steps, first) => {
        const phones = [await phoneWith(released), await phoneWith(released)];
        const receive = async (side: number) =>
            phones[side].logbook.merge(await phones[1 - side].sessions());
        const labelled = new Set<string>();
        for (const { side, act, climb, name, now } of steps) {
            const session = (await phones[side].sessions())[climb];
            if (act === 'receive') await receive(side);
            else if (act === 'rename')
                await renameSubject(phones[side], subjectNameOf(session) ?? 'Art', name, now);
            else {
                await changeSubjectOf(phones[side], session, name, now);
                expect((await namesOn(phones[side]))[climb]).toBe(name);
                labelled.add(session.id);
            }
        }
        await receive(first);
        await receive(1 - first);
        await phones[first].logbook.merge(released);

        const sessions = await phones[0].sessions();
        expect(await phones[1].sessions()).toEqual(sessions);
        expect(new Set(sessions.filter(subjectNameOf).map(({ id }) => id))).toEqual(labelled);
    });
    await fc.assert(property, SEEDED);
});

test('a subject goes on the climb under way and the lock screen, and stays for the next', async () => {
    let phone = await openPhone();
    const show = jest.spyOn(phone.system.lockScreen, 'show');
    const details = () =>
        (show.mock.lastCall[0] as any[]).map(({ detail }) => detail.split(' · ')[1]);
    await phone.start();
    await chooseSubject(phone, '{{time}} $t(ui.back)');
    await phone.wait(26 * MINUTE);
    expect(show.mock.calls.flat(2)).toContainEqual(
        expect.objectContaining({
            detail: expect.stringMatching(/^Until .* · {{time}} \$t\(ui.back\)$/),
        }),
    );

    await chooseSubject(phone, 'English');
    await phone.stop();
    phone = await phone.reopen();
    await phone.start();
    await phone.wait(MINUTE);
    expect(await namesOn(phone)).toEqual(['{{time}} $t(ui.back)', 'English']);
    expect(details()).toEqual(['English', undefined, undefined]);
});

test('a rename reaches every page and spelling, the running climb and the next one', async () => {
    const spellings = ['Math', 'ｍａｔｈ', 'Maths', 'English'];
    const phone = await phoneWith(historyOf(600).map((one, nth) => named(one, spellings[nth % 4])));
    await chooseSubject(phone, 'MATH');
    await phone.start();
    await phone.wait(2 * MINUTE);

    await renameSubject(phone, 'Math', 'Maths', Date.now());
    const { subjects } = await historyQueries.subjectTotals('all', TODAY).read(phone.logbook);
    expect(subjects).toMatchObject([
        { name: 'Maths', minutes: 450 * 25 + 2 },
        { name: 'English', minutes: 150 * 25 },
    ]);
    expect(phone.settings.view.getState().subject).toBe('Maths');
    expect(phone.shows()).toEqual([15_002, 'climbing', '23:00']);
});

test.each([
    ['a few short names at a time', (nth: number) => `Term ${Math.floor(nth / 40)}`, 0],
    ['50 of the longest names at once', (nth: number) => `${nth % 50}`.padEnd(30, '語'), 1],
])('with %s, the year and the picker need next to no page', async (_, nameOf, pagesNeeded) => {
    const sessions = historyOf(2000).sort((left, right) => left.startedAt - right.startedAt);
    const phone = await (
        await phoneWith(sessions.map((one, nth) => named(one, nameOf(nth))))
    ).reopen();
    phone.store.log.reads.length = 0;

    const names = await historyQueries.recentSubjects().read(phone.logbook);
    expect([names.length, names[0]]).toEqual([50, nameOf(1999)]);
    await historyQueries.period('year', TODAY - 30).read(phone.logbook);
    expect(phone.store.log.reads.filter((key) => key.includes('page')).length).toBeLessThanOrEqual(
        2 * pagesNeeded,
    );

    // Android holds 2 MB in a value. This leaves half of it free at 70,000 climbs.
    const [, index] = [...phone.store.values].find(([key]) => key.includes('index'));
    expect((Buffer.byteLength(index) * 70_000) / 2000).toBeLessThan(1_000_000);
});

test('the CSV has a row for each listed climb, in local time, and no formula', async () => {
    const names = ['=1+2', '＝SUM(A1)', '-1', '@a', '数学, "応用" 📐', null];
    const abroad = { utcOffsetMinutes: -480, state: 'paused', endedAt: null, creditedMinutes: 9 };
    const phone = await phoneWith([
        ...names.map((name, nth) => named(hoursAgo(9 - nth), name)),
        hoursAgo(2, { deleted: true }),
        hoursAgo(1, abroad),
    ]);
    await phone.backup.exportFile(csvFormat);
    const [fileName, text] = phone.files.saveText.mock.lastCall;

    expect(fileName).toMatch(/^study-timer-climbing-2027-01-0\d\.csv$/);
    expect(text).toMatch(
        /^\uFEFFStart,End,Minutes,Subject\r\n2027-01-06 03:00:00,2027-01-06 03:25:00,25,/,
    );
    const rows = parse<string[]>(text, { skipEmptyLines: true }).data.slice(1);
    expect(rows.map((row) => row[3])).toEqual([
        ...names.slice(0, 4).map((name) => `'${name}`),
        names[4],
        '',
        '',
    ]);
    expect(rows.at(-1)).toEqual(['2027-01-05 18:00:00', '', '9', '']);
});
