import { type Day, DAY_MS, MINUTE_MS, startOfDay, TOKYO_OFFSET_MINUTES } from '@src/core/calendar';

import { rankingDayOf } from '../context';

/**
 * How many sessions cover each minute on a day's clock, so that a minute counts once and a deletion
 * stays exact. Only the steps are kept: one climb from 9:00 to 9:25 is `{ 541: 1, 566: -1 }`.
 */
export type Cover = Record<number, number>;

const MAX_DAY_METERS = DAY_MS / MINUTE_MS;

/**
 * Adds the minute that ended at that time to its day, or takes it out. One timer's minutes end at
 * least a minute apart, so they never share a place.
 */
export const markMinute = (covers: Map<Day, Cover>, endedAt: number, sign: 1 | -1): void => {
    // A minute that ends on the stroke of midnight was climbed the day before.
    const day = rankingDayOf(endedAt - 1);
    const place = Math.round((endedAt - startOfDay(day, TOKYO_OFFSET_MINUTES)) / MINUTE_MS);
    const cover = covers.get(day) ?? {};
    cover[place] = (cover[place] ?? 0) + sign;
    cover[place + 1] = (cover[place + 1] ?? 0) - sign;
    covers.set(day, cover);
};

/** The metres that a day counts, and its cover without the steps that have cancelled out. */
export const settleCover = (marked: Cover) => {
    const steps = Object.entries(marked).filter(([, step]) => step !== 0);
    let [minutes, depth, from] = [0, 0, 0];
    // Integer keys are listed in rising order.
    for (const [place, step] of steps) {
        if (depth > 0) minutes += Number(place) - from;
        depth += step;
        from = Number(place);
    }
    return { meters: Math.min(minutes, MAX_DAY_METERS), cover: Object.fromEntries(steps) };
};
