import { type SQL, sql } from 'drizzle-orm';

import type { RidgeLight } from '@src/core/api';
import { DAY_MS } from '@src/core/calendar';

import type { Caller } from '../accounts/access';
import type { ServiceContext } from '../context';
import { constant, statement } from '../database/statement';
import { ACTIVE_DATE, ACTIVE_UNTIL } from '../database/tables';

const LIGHT_COUNT = constant(30);
const ACTIVE_DAYS = 7;

/**
 * The indexes group climbers by the date they were last active. Taking the nearest above and below
 * from each recent date reads a bounded number of rows, however many climbers have gone quiet.
 */
const findLights = statement<{ id: string; meters: number; time: Date; since: Date }, RidgeLight>(
    'find_lights',
    (given) => {
        const firstDate = sql`(${given('since')}::timestamptz at time zone 'UTC')::date`;
        const nearestOn = (side: SQL, outwards: SQL) => sql`(
            select display_name, cumulative_meters, climbing_until, ${ACTIVE_UNTIL} as active_until
            from profiles
            where ${ACTIVE_DATE} = ${firstDate} + dates.step
                and cumulative_meters ${side} ${given('meters')}
                and ${ACTIVE_UNTIL} >= ${given('since')} and id <> ${given('id')}
            order by cumulative_meters ${outwards}, active_until desc
            limit ${LIGHT_COUNT})`;
        // The dates end with tomorrow, which a glow may reach into.
        return sql`
            select display_name as "displayName", cumulative_meters::float8 as "cumulativeMeters",
                (climbing_until > ${given('time')}) is true as "isClimbing"
            from generate_series(0, ${constant(ACTIVE_DAYS + 1)}) as dates(step),
                lateral (
                    ${nearestOn(sql`>=`, sql`asc`)} union all ${nearestOn(sql`<`, sql`desc`)}
                ) as near
            order by abs(cumulative_meters - ${given('meters')}), active_until desc, display_name
            limit ${LIGHT_COUNT}`;
    },
);

export const readLights = ({ store, now }: ServiceContext, own: Caller): Promise<RidgeLight[]> => {
    const time = now();
    return findLights(store, {
        id: own.id,
        meters: own.cumulativeMeters,
        time: new Date(time),
        since: new Date(time - ACTIVE_DAYS * DAY_MS),
    });
};
