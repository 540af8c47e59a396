import { COLOUR_COUNT, type Tint } from '@src/core/records/periodFigures';
import { sumOf } from '@src/core/sumOf';
import { darkPalette, lightPalette } from '@src/theme/palette';
import { colourOfTint } from '@src/theme/subjectTints';

/** On linear RGB, by rows. The last three are Machado, Oliveira and Fernandes's (2009), rounded. */
const EYES = {
    typical: '1 0 0, 0 1 0, 0 0 1',
    protanopia: '.152 1.053 -.205, .115 .786 .099, -.004 -.048 1.052',
    deuteranopia: '.367 .861 -.228, .28 .673 .047, -.012 .043 .969',
    tritanopia: '1.256 -.077 -.179, -.078 .931 .148, .005 .691 .304',
};
const TO_XYZ_OVER_WHITE = '.434 .376 .19, .2126 .7152 .0722, .018 .109 .873';
const LEAST_DELTA_E = 15;
const TINTS: Tint[] = [...Array(COLOUR_COUNT).keys(), 'other', 'none'];

const through = (matrix: string, colour: number[]) =>
    matrix
        .split(', ')
        .map((row) => sumOf([...row.split(' ').entries()], ([at, weight]) => +weight * colour[at]))
        .map((value) => Math.min(1, Math.max(0, value)));

const linearOf = (hex: string) =>
    [1, 3, 5]
        .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
        .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));

const labOf = (linear: number[]) => {
    const [x, y, z] = through(TO_XYZ_OVER_WHITE, linear).map(Math.cbrt);
    return [116 * y - 16, 500 * (x - y), 200 * (y - z)];
};

describe.each([
    ['light', lightPalette],
    ['dark', darkPalette],
])('in the %s theme', (_, palette) => {
    const colours = TINTS.map((tint) => colourOfTint(tint, palette));

    test.each(Object.entries(EYES))('any two subjects differ to the %s eye', (_eye, matrix) => {
        const seen = colours.map((colour) => labOf(through(matrix, linearOf(colour))));
        const distances = seen.flatMap((one, at) =>
            seen
                .slice(0, at)
                .map((other) => Math.hypot(...one.map((value, axis) => value - other[axis]))),
        );
        expect(Math.min(...distances)).toBeGreaterThanOrEqual(LEAST_DELTA_E);
    });

    test('each has a contrast of 3 with the card', () => {
        const lightOf = (hex: string) => through(TO_XYZ_OVER_WHITE, linearOf(hex))[1] + 0.05;
        const ratios = colours.map((colour) => lightOf(colour) / lightOf(palette.card));
        expect(Math.min(...ratios.map((ratio) => Math.max(ratio, 1 / ratio)))).toBeGreaterThan(3);
    });
});
