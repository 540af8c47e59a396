import { z } from 'zod';

import { MILESTONES } from '../catalogue/milestones';
import { type NewsItem, NO_NEWS } from '../news/news';
import { altitudeOf, isUnderWay } from './readout';
import { type TimerState, timerStateSchema, TRAILHEAD } from './timerState';

const version1Schema = timerStateSchema.omit({ isAway: true, news: true, adBreaks: true }).extend({
    away: z
        .object({
            meters: z.int(),
            climbEndedAt: z.int().nullable(),
            kindIds: z.array(z.string()),
            milestoneIds: z.array(z.string()),
        })
        .nullable(),
});

/** Version 1 kept only what was gained while away. That, and the climb under way, become news. */
export const timerFromVersion1 = (stored: unknown): TimerState => {
    const { away, ...rest } = version1Schema.parse(stored);
    const timer = { ...TRAILHEAD, ...rest, isAway: away !== null };
    const { run } = timer;
    const meters = run && isUnderWay(timer) ? run.session.creditedMinutes : (away?.meters ?? 0);
    if (meters === 0) return timer;

    const toM = altitudeOf(timer);
    const passed = MILESTONES.filter(({ id }) => away?.milestoneIds.includes(id));
    const items: NewsItem[] = [
        ...passed.map(({ heightM }) => ({ type: 'landmark', heightM, isSeen: false }) as const),
        // Their heights were not kept, and serve only to tell them apart.
        ...(away?.kindIds ?? []).map(
            (kindId, heightM) =>
                ({ type: 'find', heightM, isSeen: false, kindId, isNew: null }) as const,
        ),
    ];
    const endedAt = away?.climbEndedAt ?? run?.seenAt ?? 0;
    return { ...timer, news: { ...NO_NEWS, underWay: { meters, toM, endedAt, items } } };
};
