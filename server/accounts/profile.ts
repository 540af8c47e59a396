import { eq } from 'drizzle-orm';

import type { Profile } from '@src/core/api';
import { type Day, dayKeyOf, weekKeyOf } from '@src/core/calendar';

import type { Orm } from '../database/store';
import { type ProfileRow, profiles } from '../database/tables';
import { notSignedIn } from '../refusal';
import { boardOn } from '../ridge/boards';
import { metersOn, type Score } from '../ridge/scores';

/** Every write to an account starts here, so that its writes happen one at a time. */
export const lockProfile = async (orm: Orm, id: string): Promise<ProfileRow> => {
    const [profile] = await orm.select().from(profiles).where(eq(profiles.id, id)).for('update');
    if (!profile) throw notSignedIn();
    return profile;
};

export const describeProfile = (profile: ProfileRow, held: Score[], today: Day): Profile => ({
    id: profile.id,
    displayName: profile.displayName,
    cumulativeMeters: profile.cumulativeMeters,
    weekMeters: metersOn(held, boardOn('week', today)),
    dayMeters: metersOn(held, boardOn('day', today)),
    weekKey: weekKeyOf(today),
    dayKey: dayKeyOf(today),
});
