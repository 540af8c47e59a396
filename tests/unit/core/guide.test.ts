import { formatBand, formatHeight } from '@src/core/guide/heightText';
import { type Box, layOutSection, middleOf } from '@src/core/guide/layout';
import { SECTION_HEIGHT, yOfHeight } from '@src/core/guide/scale';

const WIDTHS = Array.from({ length: 201 }, (_, extra) => 320 + extra);

const overlap = (a: Box, b: Box) =>
    a.left < b.left + b.width &&
    b.left < a.left + a.width &&
    a.top < b.top + b.height &&
    b.top < a.top + a.height;

const faultsAt = (width: number) => {
    const { kinds, milestones, zones } = layOutSection(width);
    expect([kinds.length, milestones.length]).toEqual([55, 30]);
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
        ...milestones.filter(
            ({ milestone, box }) =>
                Math.abs(middleOf(box) - yOfHeight(milestone.heightM)) > box.height / 2,
        ),
    ].map((fault) => ({ width, fault }));
};

test('at every width, all is thumb-sized, at its own height and clear of the rest', () => {
    expect(WIDTHS.flatMap(faultsAt)).toEqual([]);
});

test('the scale gives each tenfold rise the same room, and ends at the Moon', () => {
    const room = (meters: number) => yOfHeight(meters) - yOfHeight(meters * 10);
    expect(room(10_000) / room(10_000_000)).toBeCloseTo(1, 1);
    expect(yOfHeight(1e12)).toBe(yOfHeight(384_400_000));
});

test('heights and bands drop needless zeros only', () => {
    expect([0, 10_000, 53_700, 100_000, 384_400_000].map(formatHeight)).toEqual([
        '0 m',
        '10,000 m',
        '53.7 km',
        '100 km',
        '384,400 km',
    ]);
    expect(formatBand(5000, 13_000)).toBe('5,000–13,000 m');
    expect(formatBand(10_500, 18_000)).toBe('10.5–18 km');
});
