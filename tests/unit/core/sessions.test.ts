import fc from 'fast-check';

import { BackupError, parseBackup, serializeBackup } from '@src/core/backup';
import { dayOf } from '@src/core/calendar';
import { formatAltitude, formatCountdown } from '@src/core/format';
import { mergeCopies } from '@src/core/sessions/merge';
import { metersByDay } from '@src/core/sessions/minutes';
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

test('a stored row and a backup both give back the session they were made from', () => {
    fc.assert(
        fc.property(fc.oneof(copyArbitrary(50), fc.constantFrom(...historyOf(5))), (session) => {
            for (const row of [true, false].map((isQueued) => ({ session, isQueued })))
                expect(decodeRow(encodeRow(row))).toEqual(row);
            expect(parseBackup(serializeBackup([session]))).toEqual([session]);
        }),
        SEEDED,
    );
});

describe('a backup file', () => {
    const sessions = historyOf(2);
    const text = serializeBackup(sessions);
    const problemOf = (fileText: string) => {
        try {
            return parseBackup(fileText);
        } catch (error) {
            return error instanceof BackupError ? error.message : error;
        }
    };

    test('re-saved by an editor reads the same', () => {
        const indented = JSON.stringify(JSON.parse(text), null, '\t');
        expect(parseBackup(`\uFEFF${indented.replaceAll('\n', '\r\n')}\r\n`)).toEqual(sessions);
    });

    test('cut anywhere is named as cut off', () => {
        for (let length = 1; length < text.length; length++) {
            expect(problemOf(text.slice(0, length))).toBe('cutOff');
        }
    });

    test.each([
        [' \n', 'empty'],
        ['day,minutes\n2027-01-05,25', 'notJson'],
        ['{"name":"package"}', 'notABackup'],
        ['[]', 'notABackup'],
        [text.replace('"version":1', '"version":2'), 'newerVersion'],
        [
            text.replace('"creditedMinutes":25', '"creditedMinutes":51'),
            'invalidSession sessions[0].creditedMinutes',
        ],
        [
            text.replace(/"startedAt":"[^"]+"/, '"startedAt":"2027-02-30T00:00:00Z"'),
            'invalidSession sessions[0].startedAt',
        ],
    ])('that is wrong names the cause (%#)', (fileText, problem) => {
        expect(problemOf(fileText)).toBe(problem);
    });
});
