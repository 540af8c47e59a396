import { type Day, DAY_MS, MINUTE_MS, startOfDay, TOKYO_OFFSET_MINUTES } from '@src/core/calendar';

import { rankingDayOf } from '../context';

/**
 * How many sessions cover each minute on a day's clock, so that a minute counts once and a deletion
 * stays exact. Only the steps are kept: one climb from 9:00 to 9:25 is `{ 541: 1, 566: -1 }`.
 */
export type Cover = Record<number, number>;

const MAX_DAY_METERS = DAY_MS / MINUTE_MS;

/** What a sync adds to or takes from the steps of each day that it touches. */
export type Marks = Map<Day, Map<number, number>>;

const addStep = (steps: Map<number, number>, place: number, step: number): void => {
    const sum = (steps.get(place) ?? 0) + step;
    if (sum === 0) steps.delete(place);
    else steps.set(place, sum);
};

/**
 * Adds the minute that ended at that time to its day, or takes it out. One timer's minutes end at
 * least a minute apart, so they never share a place.
 */
export const markMinute = (marks: Marks, endedAt: number, sign: 1 | -1): void => {
    // A minute that ends on the stroke of midnight was climbed the day before.
    const day = rankingDayOf(endedAt - 1);
    const place = Math.round((endedAt - startOfDay(day, TOKYO_OFFSET_MINUTES)) / MINUTE_MS);
    const steps = marks.get(day) ?? new Map<number, number>();
    addStep(steps, place, sign);
    addStep(steps, place + 1, -sign);
    marks.set(day, steps);
};

/** A day's cover with these steps added, and the metres that it counts. */
export const coverWith = (held: Cover, added: Map<number, number>) => {
    const steps = new Map(added);
    for (const [place, step] of Object.entries(held)) addStep(steps, Number(place), step);
    let [minutes, depth, from] = [0, 0, 0];
    for (const [place, step] of [...steps].sort(([left], [right]) => left - right)) {
        if (depth > 0) minutes += place - from;
        depth += step;
        from = place;
    }
    return { meters: Math.min(minutes, MAX_DAY_METERS), cover: Object.fromEntries(steps) };
};
