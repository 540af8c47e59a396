import { and, asc, desc, gt, gte, lt, ne, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';

import type { NearbyAnswer } from '@src/core/api';
import { DAY_MS } from '@src/core/calendar';

import type { ServiceContext } from '../context';
import { type ProfileRow, profiles } from '../database/tables';

const LIGHT_COUNT = 30;
const ACTIVE_DAYS = 7;

/**
 * The index groups climbers by the date they were last active. Taking the nearest above and below
 * from each recent date reads a bounded number of rows, however many climbers have gone quiet.
 */
export const readNearby = async (
    { store: { orm }, now }: ServiceContext,
    own: ProfileRow,
): Promise<NearbyAnswer> => {
    const time = now();
    const activeSince = new Date(time - ACTIVE_DAYS * DAY_MS);
    const firstDate = sql`${activeSince.toISOString().slice(0, 10)}::date`;
    // One date more, for an instance whose clock is already past midnight.
    const dates = sql`generate_series(0, ${ACTIVE_DAYS + 1}::int) as dates(step)`;
    const { displayName, cumulativeMeters, climbingUntil, lastActiveAt } = profiles;

    const nearestOn = (isOnSide: typeof gte, outwards: typeof asc) =>
        orm
            .select({ displayName, cumulativeMeters, climbingUntil, lastActiveAt })
            .from(profiles)
            .where(
                and(
                    sql`(${lastActiveAt} at time zone 'UTC')::date = ${firstDate} + dates.step`,
                    isOnSide(cumulativeMeters, own.cumulativeMeters),
                    gte(lastActiveAt, activeSince),
                    ne(profiles.id, own.id),
                ),
            )
            .orderBy(outwards(cumulativeMeters), outwards(lastActiveAt))
            .limit(LIGHT_COUNT);
    const near = unionAll(nearestOn(gte, asc), nearestOn(lt, desc)).as('near');

    const lights = await orm
        .select({
            displayName: sql<string>`${near.displayName}`,
            cumulativeMeters: sql`${near.cumulativeMeters}`.mapWith(Number),
            isClimbing: sql<boolean>`(${gt(near.climbingUntil, new Date(time))}) is true`,
        })
        .from(dates)
        .crossJoinLateral(near)
        .orderBy(
            sql`abs(${near.cumulativeMeters} - ${own.cumulativeMeters})`,
            desc(near.lastActiveAt),
            near.displayName,
        )
        .limit(LIGHT_COUNT);
    return { lights };
};
