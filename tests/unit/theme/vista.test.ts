import fc from 'fast-check';

import { vistaAt } from '@src/theme/vista';
import { VISTA_STOPS } from '@src/theme/vistaStops';

const channelsOf = (meters: number) =>
    Object.values(vistaAt(meters).tints).flatMap((colour) => [
        ...Buffer.from(colour.slice(1), 'hex'),
    ]);

const largestGap = (a: number[], b: number[]) =>
    Math.max(...a.map((value, index) => Math.abs(value - b[index])));

test('the view passes from forest through snow and cloud to space', () => {
    expect(vistaAt(0).amounts).toMatchObject({ trees: 1, stars: 0, earth: 0 });
    expect(vistaAt(3000).amounts).toMatchObject({ trees: 0, mountains: 1 });
    expect(vistaAt(8000).amounts.snow).toBeGreaterThan(0.7);
    expect(vistaAt(15_000).amounts).toMatchObject({ mountains: 0, clouds: 1 });
    expect(vistaAt(384_400_000).amounts).toMatchObject({ clouds: 0, earth: 1, stars: 1 });
});

test('no land is in view above Everest', () => {
    for (const meters of [8849, ...VISTA_STOPS.map((stop) => stop.meters)]) {
        if (meters >= 8849) expect(vistaAt(meters).amounts.mountains).toBe(0);
    }
});

test('no single climb changes the view abruptly', () => {
    const acrossEachStop = VISTA_STOPS.map(({ meters }): [number] => [Math.max(0, meters - 25)]);
    fc.assert(
        fc.property(fc.nat(120_000), (meters) => {
            const amountsAt = (height: number) => Object.values(vistaAt(height).amounts);
            expect(largestGap(channelsOf(meters), channelsOf(meters + 50))).toBeLessThanOrEqual(5);
            expect(largestGap(amountsAt(meters), amountsAt(meters + 50))).toBeLessThan(0.05);
        }),
        { seed: 1, numRuns: 500, examples: acrossEachStop },
    );
});
