import fc from 'fast-check';

import { CLIMBER_BOX, courseIn, placed } from '@src/core/trail/course';
import { isLand, terrainAt } from '@src/core/trail/trail';

const TENT_BOX = { left: -34, top: -44, width: 68, height: 48 };

test('in any frame, the path only rises and the climber and the tent are whole', () => {
    const [widths, heights] = [
        fc.integer({ min: 240, max: 2600 }),
        fc.integer({ min: 40, max: 900 }),
    ];
    fc.assert(
        fc.property(widths, heights, fc.nat(500_000), (width, height, fromM) => {
            const course = courseIn(width, height, fromM);
            const spots = Array.from({ length: 51 }, (_, step) => course.spotAt(step / 50));
            const boxes = [
                ...spots.map((spot) => placed(course, spot, CLIMBER_BOX)),
                placed(course, course.tent, TENT_BOX),
            ];
            const margins = boxes.flatMap((box) => {
                const left = (parseFloat(box.left) / 100) * width + box.marginLeft;
                const top = (parseFloat(box.top) / 100) * height + box.marginTop;
                return [left, top, width - left - box.width, height - top - box.height];
            });
            expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
            expect(spots.slice(1).every(({ y }, step) => y < spots[step].y)).toBe(true);
        }),
        { seed: 1, numRuns: 300 },
    );
});

test('each climb of a day has a slope of its own', () => {
    const slopes = Array.from({ length: 10 }, (_, climb) => {
        const { spotAt } = courseIn(390, 230, climb * 25);
        return Array.from({ length: 25 }, (_, step) => Math.round(spotAt(step / 25).y)).join();
    });
    expect(new Set(slopes).size).toBe(10);
});

test('the ground suits the height, and land ends at the top of Everest', () => {
    expect([0, 3776, 8849, 8850, 400_000].map(terrainAt)).toEqual([
        'forest',
        'rock',
        'snow',
        'cloud',
        'stars',
    ]);
    expect(isLand(terrainAt(8850))).toBe(false);
});
