import { render } from '@testing-library/react-native';

import { Climber } from '@src/components/climber/Climber';
import { type GearId, gearWorn } from '@src/core/catalogue/gear';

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
