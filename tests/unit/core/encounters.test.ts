import { dayKeyOf } from '@src/core/calendar';
import { KINDS } from '@src/core/catalogue/kinds';
import { drawKind } from '@src/core/encounters/draw';
import { addToFinds } from '@src/core/encounters/finds';

import { HOUR, idOf, MINUTE, sessionOf } from '../../helpers/sessions';

const DRAWS = 100_000;

test.each([5, 2500, 120_000])(
    '100,000 draws at %i m match the chance and the weights',
    (altitudeM) => {
        const counts = new Map<string, number>();
        for (let draw = 0; draw < DRAWS; draw++) {
            const kind = drawKind(idOf(Math.floor(draw / 5)), 5 + (draw % 5) * 5, altitudeM);
            if (kind) counts.set(kind.id, (counts.get(kind.id) ?? 0) + 1);
        }
        const met = [...counts.values()].reduce((sum, count) => sum + count);
        expect(Math.abs(met / DRAWS - 0.6)).toBeLessThan(0.005);

        const weights = KINDS.map(({ habitatMinM, rarity }) =>
            habitatMinM > altitudeM ? 0 : rarity ** -1 * (1 + habitatMinM / altitudeM),
        );
        const total = weights.reduce((sum, weight) => sum + weight);
        KINDS.forEach(({ id }, position) => {
            // Four standard deviations, which is none at all for a kind whose band is higher up.
            const expected = (met * weights[position]) / total;
            expect(Math.abs((counts.get(id) ?? 0) - expected)).toBeLessThanOrEqual(
                4 * Math.sqrt(expected),
            );
        });
    },
);

test('only every fifth minute draws', () => {
    const minutes = new Set<number>();
    for (let session = 0; session < 50; session++) {
        for (let minute = 1; minute <= 25; minute++) {
            if (drawKind(idOf(session), minute, 1000)) minutes.add(minute);
        }
    }
    expect([...minutes].sort((a, b) => a - b)).toEqual([5, 10, 15, 20, 25]);
});

test('a first-met date is the day where the minute was climbed, in whatever order climbs arrive', () => {
    const start = Date.parse('2027-01-05T23:55:00+09:00');
    const resume = start + 10 * HOUR;
    const met = (kindId: string, metAt: number) => ({ id: idOf(9), kindId, metAt, altitudeM: 5 });
    const flown = sessionOf(1, {
        startedAt: start,
        stretches: [
            { from: start, to: start + 10 * MINUTE },
            { from: resume, to: resume + 15 * MINUTE, utcOffsetMinutes: -480 },
        ],
        encounters: [
            met('at-midnight', start + 5 * MINUTE),
            met('after-midnight', start + 10 * MINUTE),
            met('in-california', resume + 5 * MINUTE),
        ],
    });
    const later = sessionOf(48, { encounters: [met('in-california', start + 70 * HOUR)] });
    for (const sessions of [
        [flown, later],
        [later, flown],
    ]) {
        const finds = new Map();
        for (const session of sessions) addToFinds(finds, session);
        expect(
            Object.fromEntries([...finds].map(([id, find]) => [id, dayKeyOf(find.firstMetOn)])),
        ).toEqual({
            'at-midnight': '2027-01-05',
            'after-midnight': '2027-01-06',
            'in-california': '2027-01-05',
        });
    }
});
