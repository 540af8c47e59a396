import fc from 'fast-check';

import { BackupError, parseBackup, serializeBackup } from '@src/core/backup';
import { dayOf } from '@src/core/calendar';
import { formatAltitude, formatCountdown } from '@src/core/format';
import { isSameCopy, mergeCopies } from '@src/core/sessions/merge';
import { metersByDay } from '@src/core/sessions/minutes';
import { sessionSchema } from '@src/core/sessions/session';
import { decodeRow, encodeRow } from '@src/storage/history/row';

import { copyArbitrary, historyOf, HOUR, MINUTE, sessionOf } from '../../helpers/sessions';

const SEEDED = { seed: 8849, numRuns: 500 };

test('altitude and countdown read as the rules say', () => {
    expect([0, 3776, 10_000, 10_001, 12_500, 384_400_000].map(formatAltitude)).toEqual([
        '0 m',
        '3,776 m',
        '10,000 m',
        '10.001 km',
        '12.500 km',
        '384,400.000 km',
    ]);
    expect([1500, 300, 7].map(formatCountdown)).toEqual(['25:00', '5:00', '0:07']);
});

describe('merging copies', () => {
    test('gives the same session in any order and when repeated', () => {
        const copy = copyArbitrary(1);
        fc.assert(
            fc.property(copy, copy, copy, (a, b, c) => {
                const merged = mergeCopies(mergeCopies(a, b), c);
                expect(mergeCopies(c, mergeCopies(b, a))).toEqual(merged);
                expect(mergeCopies(a, mergeCopies(b, c))).toEqual(merged);
                expect(mergeCopies(merged, b)).toEqual(merged);
                expect(merged.creditedMinutes).toBe(
                    Math.max(a.creditedMinutes, b.creditedMinutes, c.creditedMinutes),
                );
                expect(merged.deleted).toBe(a.deleted || b.deleted || c.deleted);
            }),
            SEEDED,
        );
    });

    test('a copy from 1.0.0, which drops what it does not know, erases nothing', () => {
        fc.assert(
            fc.property(copyArbitrary(1), (copy) => {
                const stretches = copy.stretches.map(({ from, to }) => ({ from, to }));
                const stripped = { ...copy, subject: undefined, stretches, deleted: true };
                expect(mergeCopies(stripped, copy)).toEqual({ ...copy, deleted: true });
            }),
            SEEDED,
        );
    });

    test('prefers the more finished of two with equal credit', () => {
        expect(mergeCopies(sessionOf(1, { state: 'resting' }), sessionOf(1)).state).toBe('done');
    });
});

describe('days', () => {
    const startedAt = Date.parse('2027-01-03T23:50:00+09:00');
    const sunday = dayOf(startedAt, 540);

    test('a climb from 23:50 gives 10 minutes to one day and 15 to the next', () => {
        expect([...metersByDay(sessionOf(1, { startedAt }))]).toEqual([
            [sunday, 10],
            [sunday + 1, 15],
        ]);
    });

    test('a pause of two days gives the day between nothing', () => {
        const resumedAt = startedAt + 48 * HOUR - HOUR;
        const stretches = [
            { from: startedAt, to: startedAt + 4.5 * MINUTE },
            { from: resumedAt, to: resumedAt + 20.5 * MINUTE },
        ];
        expect([...metersByDay(sessionOf(1, { startedAt, stretches }))]).toEqual([
            [sunday, 4],
            [sunday + 2, 21],
        ]);
    });
});

const giveWay = async () => undefined;
const sessionsIn = async (text: string) => (await parseBackup(text, giveWay)).sessions;

describe('every field of a session', () => {
    const fieldsOf = (schema, path = ''): string[] => {
        const inner = schema.element ?? schema.def.innerType;
        if (inner) return fieldsOf(inner, path);
        if (!schema.shape) return [path];
        return Object.entries(schema.shape).flatMap(([name, field]) =>
            fieldsOf(field, `${path}.${name}`),
        );
    };
    const filledIn = (value, path = ''): string[] => {
        if (Array.isArray(value)) return value.flatMap((item) => filledIn(item, path));
        if (value === null || typeof value !== 'object') return [path];
        return Object.entries(value).flatMap(([name, field]) => filledIn(field, `${path}.${name}`));
    };

    test('is in the copies that these properties are tried on', () => {
        const filled = fc.sample(copyArbitrary(50), SEEDED).flatMap((copy) => filledIn(copy));
        expect(new Set(filled)).toEqual(new Set(fieldsOf(sessionSchema)));
    });

    test('comes back from a stored row and from a backup', () =>
        fc.assert(
            fc.asyncProperty(
                fc.oneof(copyArbitrary(50), fc.constantFrom(...historyOf(5))),
                async (session) => {
                    for (const row of [true, false].map((isQueued) => ({ session, isQueued })))
                        expect(decodeRow(encodeRow(row))).toEqual(row);
                    const text = await serializeBackup({ sessions: [session] }, giveWay);
                    expect(await sessionsIn(text)).toEqual([session]);
                },
            ),
            SEEDED,
        ));

    test('counts when two copies are compared', () => {
        fc.assert(
            fc.property(copyArbitrary(2), copyArbitrary(2), (copy, other) => {
                for (const field of Object.keys(sessionSchema.shape)) {
                    const isEqual = JSON.stringify(copy[field]) === JSON.stringify(other[field]);
                    expect([field, isSameCopy(copy, { ...copy, [field]: other[field] })]).toEqual([
                        field,
                        isEqual,
                    ]);
                }
            }),
            SEEDED,
        );
    });
});

test.each([
    ['  Maths ', 'Maths'],
    [' ', null],
    ['📐'.repeat(30), '📐'.repeat(30)],
    ['あ'.repeat(31), undefined],
    ['a\u0000b', undefined],
    ['\ud83d', undefined],
])('a subject named %j is read as %j', (name, expected) => {
    const parsed = sessionSchema.safeParse(sessionOf(1, { subject: { name, setAt: 0 } }));
    expect(parsed.data?.subject.name).toBe(expected);
});

describe('a backup file', () => {
    const sessions = historyOf(2);
    let text: string;
    const problemOf = (fileText: string) =>
        sessionsIn(fileText).catch((error) =>
            error instanceof BackupError ? error.message : error,
        );

    beforeAll(async () => {
        text = await serializeBackup({ sessions }, giveWay);
    });

    test('re-saved by an editor reads the same', async () => {
        const indented = JSON.stringify(JSON.parse(text), null, '\t');
        expect(await sessionsIn(`\uFEFF${indented.replaceAll('\n', '\r\n')}\r\n`)).toEqual(
            sessions,
        );
    });

    test('with a space in place of each T reads the same', async () => {
        const spaced = text.replace(/(\d)T(\d)/g, '$1 $2');
        expect(spaced).not.toBe(text);
        expect(await sessionsIn(spaced)).toEqual(sessions);
    });

    test('with settings that make no sense still gives its climbs', async () => {
        expect(await sessionsIn(text.replace('{', '{"settings":7,'))).toEqual(sessions);
    });

    test('cut anywhere is named as cut off', async () => {
        for (let length = 1; length < text.length; length++) {
            expect(await problemOf(text.slice(0, length))).toBe('cutOff');
        }
    });

    test.each([
        [/.*/, ' \n', 'empty'],
        [/.*/, 'day,minutes\n2027-01-05,25', 'notJson'],
        [/.*/, '{"name":"package"}', 'notABackup'],
        [/.*/, '[]', 'notABackup'],
        ['"version":2', '"version":3', 'newerVersion'],
        ['"creditedMinutes":25', '"creditedMinutes":51', 'invalidSession 1 creditedMinutes'],
        [/"startedAt":"[^"]+"/, '"startedAt":"2027-02-30T00:00:00Z"', 'invalidSession 1 startedAt'],
        [/]}$/, ',null]}', 'invalidSession 3'],
    ])('that is wrong names the cause (%#)', async (right, wrong, problem) => {
        expect(await problemOf(text.replace(right, wrong))).toBe(problem);
    });
});
