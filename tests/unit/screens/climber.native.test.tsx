import { render, screen } from '@testing-library/react-native';

import { Climber } from '@src/components/climber/Climber';
import { type GearId, gearWorn } from '@src/core/catalogue/gear';
import { kindById } from '@src/core/catalogue/kinds';
import { TrailScene } from '@src/screens/ClimbScreen/scene/TrailScene';

const drawingOf = async (gear: GearId[]) =>
    JSON.stringify((await render(<Climber pose="waiting" gear={gear} scale={1} />)).toJSON());

test('each of the twelve pieces is drawn on a climber who wears them all', async () => {
    const everything = gearWorn(100_000, true);
    expect(everything).toHaveLength(12);
    const dressed = await drawingOf(everything);
    expect(await drawingOf(everything)).toBe(dressed);
    for (const piece of everything) {
        expect(await drawingOf(everything.filter((id) => id !== piece))).not.toBe(dressed);
    }
});

test.each([0, 3760, 8830, 18_990, 399_990])(
    'the trail from %i m draws on a phone, with its find and its landmark',
    async (fromM) => {
        await render(
            <TrailScene
                frame={{ width: 390, height: 320 }}
                trail={{ phase: 'climbing', fromM, steps: 25, stepsTaken: 5 }}
                finds={[...Array(5), kindById('tanuki')]}
                sceneryMeters={fromM}
                isPremium={false}
            />,
        );
        const hidden = { includeHiddenElements: true };
        expect(screen.getByTestId('climber')).toHaveAccessibleName(/5 m up a trail of 25 m/);
        expect(screen.getByTestId('trail-find-tanuki', hidden)).toBeTruthy();
        expect(screen.getByTestId('trail-landmark', hidden)).toBeTruthy();
        expect(JSON.stringify(screen.toJSON())).not.toContain('NaN');
    },
);
