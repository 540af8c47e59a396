import { formatBand, formatDistance, formatHeight } from '@src/core/guide/heightText';
import { type Box, layOutSection, middleOf } from '@src/core/guide/layout';
import { groupKinds } from '@src/core/guide/listing';
import { SECTION_HEIGHT, yOfHeight } from '@src/core/guide/scale';

const WIDTHS = Array.from({ length: 241 }, (_, extra) => 280 + extra);

const overlap = (a: Box, b: Box) =>
    a.left < b.left + b.width &&
    b.left < a.left + a.width &&
    a.top < b.top + b.height &&
    b.top < a.top + a.height;

const faultsAt = (width: number, fontScale: number) => {
    const { kinds, milestones, zones } = layOutSection(width, fontScale);
    expect([width, kinds.length, milestones.length]).toEqual([width, 55, 30]);
    const targets = [...kinds, ...milestones].map(({ box }) => box);
    const boxes = [...targets, ...zones.map(({ box }) => box)];
    return [
        ...boxes.filter((box) => boxes.some((other) => other !== box && overlap(box, other))),
        ...boxes.filter(({ left, width: own }) => left < 0 || left + own > width),
        ...boxes.filter(({ top, height }) => top < 0 || top + height > SECTION_HEIGHT),
        ...targets.filter((box) => Math.min(box.width, box.height) < 44),
        ...kinds.filter(
            ({ kind, box }) =>
                middleOf(box) > yOfHeight(kind.habitatMinM) ||
                middleOf(box) < yOfHeight(kind.habitatMaxM),
        ),
        ...kinds.filter(
            ({ kind, box }) =>
                kind.category === 'celestial' && middleOf(box) < yOfHeight(kind.habitatMinM * 1.2),
        ),
        ...milestones.filter(
            ({ milestone, box }) =>
                Math.abs(middleOf(box) - yOfHeight(milestone.heightM)) > box.height / 2,
        ),
    ].map((fault) => ({ width, fault }));
};

test.each([1, 1.1, 1.2, 1.3, 2])(
    'at every width and a font scale of %d, all is thumb-sized, at its own height and clear of the rest',
    (fontScale) => {
        expect(WIDTHS.flatMap((width) => faultsAt(width, fontScale))).toEqual([]);
    },
);

test('lettering follows the font scale as far as the width allows', () => {
    const scalesAt = (width: number) =>
        [0.8, 1.15, 2].map((fontScale) => layOutSection(width, fontScale).letterScale);
    expect([280, 320, 390].map(scalesAt)).toEqual([
        [1, 1, 1],
        [1, 1.1, 1.2],
        [1, 1.1, 1.4],
    ]);
});

test('the list holds each kind once, unopened finds first and then from the foot up', () => {
    const groups = groupKinds('all', ({ id }) => id === 'mars');
    const ids = groups.flatMap(({ kinds }) => kinds.map(({ id }) => id));
    expect([ids.length, new Set(ids).size]).toEqual([55, 55]);
    expect(ids.slice(0, 2)).toEqual(['mars', 'sika-deer']);
    expect(groupKinds('snowfield', () => false).map(({ id, kinds }) => [id, kinds.length])).toEqual(
        [
            ['forest', 1],
            ['alpine', 4],
            ['snow', 2],
        ],
    );
});

test('the scale gives each tenfold rise the same room, and ends at the Moon', () => {
    const room = (meters: number) => yOfHeight(meters) - yOfHeight(meters * 10);
    expect(room(10_000) / room(10_000_000)).toBeCloseTo(1, 1);
    expect(yOfHeight(1e12)).toBe(yOfHeight(384_400_000));
});

test('heights and bands drop needless zeros only', () => {
    expect([0, 10_000, 11_278, 53_700, 100_000, 384_400_000].map(formatHeight)).toEqual([
        '0 m',
        '10,000 m',
        '11,278 m',
        '53.7 km',
        '100 km',
        '384,400 km',
    ]);
    expect([9999, 44_851, 45_000].map(formatDistance)).toEqual(['9,999 m', '44.9 km', '45 km']);
    expect(formatBand(5000, 13_000)).toBe('5,000–13,000 m');
    expect(formatBand(10_500, 18_000)).toBe('10.5–18 km');
});
