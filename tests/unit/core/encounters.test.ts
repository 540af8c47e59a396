import { KINDS } from '@src/core/catalogue/kinds';
import { drawKind } from '@src/core/encounters/draw';

import { idOf } from '../../helpers/sessions';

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
