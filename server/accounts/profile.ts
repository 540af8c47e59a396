import type { Profile } from '@src/core/api';
import { type Day, dayKeyOf, weekKeyOf } from '@src/core/calendar';

import type { ProfileRow } from '../database/tables';
import { boardOn } from '../ridge/boards';
import { metersOn, type Score } from '../ridge/scores';

export const describeProfile = (
    { id, displayName }: Pick<ProfileRow, 'id' | 'displayName'>,
    held: Score[],
    today: Day,
): Profile => ({
    id,
    displayName,
    cumulativeMeters: metersOn(held, boardOn('cumulative', today)),
    weekMeters: metersOn(held, boardOn('week', today)),
    dayMeters: metersOn(held, boardOn('day', today)),
    weekKey: weekKeyOf(today),
    dayKey: dayKeyOf(today),
});
