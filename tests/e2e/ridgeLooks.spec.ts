import { answerRidge, createAccount } from './support/climbers';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 568 } });

test('30 lights at one height, with the longest names, neither overlap nor leave the screen', async ({
    app,
}) => {
    const lights = Array.from({ length: 30 }, (_, index) => ({
        displayName: `${index % 3 === 0 ? 'Shy Owl' : 'Gleaming Chipmunk'} ${200 + index}`,
        cumulativeMeters: 384_400_000,
        isClimbing: index % 2 === 0,
    }));
    await answerRidge(app, () => ({ lights }));
    await createAccount(app);

    const boxes = await app
        .get('light')
        .or(app.get('own-place'))
        .locator('[dir]')
        .evaluateAll((texts) => texts.map((text) => text.getBoundingClientRect().toJSON()));
    expect(boxes).toHaveLength(62);
    const misplaced = boxes.filter(
        (a) =>
            a.left < 0 ||
            a.right > 320 ||
            boxes.some(
                (b) =>
                    a !== b &&
                    a.left < b.right &&
                    b.left < a.right &&
                    a.top < b.bottom &&
                    b.top < a.bottom,
            ),
    );
    expect(misplaced).toEqual([]);
});
