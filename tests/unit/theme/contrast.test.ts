import { blend } from '@src/theme/blend';
import { pictureTints } from '@src/theme/guideTints';
import { nightTints } from '@src/theme/nightTints';
import { darkPalette, lightPalette, skyPalette } from '@src/theme/palette';
import { bedrockOf, vistaAt } from '@src/theme/vista';
import { VISTA_STOPS } from '@src/theme/vistaStops';

const AA_TEXT = 4.5;
const AA_GRAPHIC = 3;

const luminance = (colour: string) =>
    [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
        const value = parseInt(colour.slice(1 + index * 2, 3 + index * 2), 16) / 255;
        return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
    }, 0);

const contrast = (a: string, b: string) => {
    const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
    return (light + 0.05) / (dark + 0.05);
};

const veiled = (backdrop: string, veil: string) =>
    blend(backdrop, veil, parseInt(veil.slice(7), 16) / 255);

// Every stop, a hundred heights between each pair, and far beyond the last.
const vistas = VISTA_STOPS.flatMap(({ meters }, index) => {
    const next = VISTA_STOPS[index + 1]?.meters ?? 1e12;
    return Array.from({ length: 100 }, (_, step) =>
        vistaAt(meters + ((next - meters) * step) / 100),
    );
});
const skies = vistas.flatMap(({ tints }) =>
    [0, 0.25, 0.5, 0.75, 1].map((share) => blend(tints.zenith, tints.sky, share)),
);
const grounds = vistas.map(({ tints }) => tints.ground);

const weakest = (ink: string, backdrops: string[]) =>
    Math.min(...backdrops.map((backdrop) => contrast(ink, backdrop)));

test('the measure agrees with WCAG’s known ratios', () => {
    expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
    expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

test('white kinds and every silhouette stand out from their tiles', () => {
    expect(contrast('#FFFFFF', pictureTints.high.tile)).toBeGreaterThanOrEqual(AA_GRAPHIC);
    for (const { tile, silhouette } of Object.values(pictureTints)) {
        expect(contrast(silhouette, tile)).toBeGreaterThanOrEqual(AA_GRAPHIC);
    }
});

test('text is readable anywhere on the Ridge', () => {
    const { name, altitude, glow, own, backdrops } = nightTints;
    for (const ink of [name, altitude, glow, own]) {
        expect(weakest(ink, Object.values(backdrops))).toBeGreaterThanOrEqual(AA_TEXT);
    }
});

describe('at every altitude', () => {
    const backdrops = [...skies, ...grounds];

    test('text is readable on the sky and the ground', () => {
        for (const ink of [skyPalette.text, lightPalette.text.onSky, darkPalette.text.onSky]) {
            expect(weakest(ink, backdrops)).toBeGreaterThanOrEqual(AA_TEXT);
        }
    });

    test('icons stand out from their buttons', () => {
        const buttons = backdrops.map((backdrop) => veiled(backdrop, skyPalette.button));
        expect(weakest(skyPalette.text, buttons)).toBeGreaterThanOrEqual(AA_GRAPHIC);
    });

    test('tab labels are readable on the bedrock', () => {
        for (const ink of [darkPalette.text.accent, darkPalette.text.muted]) {
            expect(weakest(ink, vistas.map(bedrockOf))).toBeGreaterThanOrEqual(AA_TEXT);
        }
    });

    test.each(Object.entries(skyPalette.phase))('the %s colour stands out', (_, colour) => {
        expect(weakest(colour, backdrops)).toBeGreaterThanOrEqual(AA_GRAPHIC);
        expect(contrast(skyPalette.onPhase, colour)).toBeGreaterThanOrEqual(AA_TEXT);
    });
});

describe.each([
    ['light', lightPalette],
    ['dark', darkPalette],
])('the %s palette', (_, { text, page, card, well, dangerSurface, accent }) => {
    test.each(['main', 'muted', 'accent', 'danger', 'success'] as const)(
        '%s text is readable on every surface',
        (ink) => {
            const surfaces = [page, card, well, dangerSurface];
            expect(weakest(text[ink], surfaces)).toBeGreaterThanOrEqual(AA_TEXT);
        },
    );

    test('text is readable on the accent and on each phase colour', () => {
        const fills = [accent, ...Object.values(skyPalette.phase)];
        expect(weakest(text.onAccent, fills)).toBeGreaterThanOrEqual(AA_TEXT);
    });
});
