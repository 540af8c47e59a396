import { z } from 'zod';

import { GEAR } from '../catalogue/gear';
import { landmarksBetween } from '../catalogue/waymarks';
import { type Encounter, timeSchema } from '../sessions/session';

const heightSchema = z.int().min(0);
const place = { heightM: heightSchema, isSeen: z.boolean() };

const itemSchema = z.discriminatedUnion('type', [
    z.object({ type: z.enum(['landmark', 'gear']), ...place }),
    z.object({
        type: z.literal('find'),
        ...place,
        kindId: z.string(),
        /** Null until history has said whether the kind was met before. */
        isNew: z.boolean().nullable(),
    }),
]);

const gainsSchema = z.object({
    meters: heightSchema,
    toM: heightSchema,
    /** When the last of the metres was earned. */
    endedAt: timeSchema,
    items: z.array(itemSchema),
});

/** It is part of the timer's record, so a minute and its news are saved by one write. */
export const newsSchema = z.object({
    /** Of the climb under way. Each item shows alone, once. */
    underWay: gainsSchema.nullable(),
    /** Of the finished climbs, until its card is closed. */
    arrival: gainsSchema.nullable(),
    /** First finds whose entry in the Guide has not been opened. */
    unopenedKindIds: z.array(z.string()),
});

export type NewsItem = z.infer<typeof itemSchema>;
/** What a span of climbing brought. */
export type Gains = z.infer<typeof gainsSchema>;
export type News = z.infer<typeof newsSchema>;

export const NO_NEWS: News = { underWay: null, arrival: null, unopenedKindIds: [] };

/** Height never falls, so this names an item for good. */
export const keyOf = ({ type, heightM }: NewsItem): string => `${type} ${heightM}`;

const join = (earlier: Gains | null, later: Gains): Gains =>
    earlier === null
        ? later
        : {
              ...later,
              meters: earlier.meters + later.meters,
              items: [...earlier.items, ...later.items],
          };

interface Step {
    toM: number;
    endedAt: number;
    met: Encounter | undefined;
}

/** Adds one climbed metre, and whatever stands there. */
export const addStep = (news: News, { toM, endedAt, met }: Step): News => {
    const here = { heightM: toM, isSeen: false };
    const items: NewsItem[] = [];
    if (landmarksBetween(toM - 1, toM).length > 0) items.push({ type: 'landmark', ...here });
    if (GEAR.some(({ unlockAtM }) => unlockAtM === toM)) items.push({ type: 'gear', ...here });
    if (met) items.push({ type: 'find', ...here, kindId: met.kindId, isNew: null });
    return { ...news, underWay: join(news.underWay, { meters: 1, toM, endedAt, items }) };
};

/** The climb has ended: its news joins any that is still waiting. */
export const arrive = (news: News): News =>
    news.underWay === null
        ? news
        : { ...news, underWay: null, arrival: join(news.arrival, news.underWay) };

export const isUnjudged = (item: NewsItem): boolean => item.type === 'find' && item.isNew === null;

/** Gains are not shown before this, or a first find could be seen without its badge. */
export const isReady = (gains: Gains | null): boolean => !gains?.items.some(isUnjudged);

const mapItems = (gains: Gains | null, change: (item: NewsItem) => NewsItem): Gains | null =>
    gains && { ...gains, items: gains.items.map(change) };

/** A find is the first of its kind if it and those after it are all that history has. */
const judgeFinds = (news: News, timesMet: (kindId: string) => number): News => {
    const items = [news.arrival, news.underWay].flatMap((gains) => gains?.items ?? []);
    const finds = items.filter((item) => item.type === 'find');
    const firsts = finds.filter(
        (find, position) =>
            isUnjudged(find) &&
            timesMet(find.kindId) ===
                finds.slice(position).filter(({ kindId }) => kindId === find.kindId).length,
    );
    const judge = (item: NewsItem): NewsItem =>
        item.type === 'find' && isUnjudged(item) ? { ...item, isNew: firsts.includes(item) } : item;
    return {
        arrival: mapItems(news.arrival, judge),
        underWay: mapItems(news.underWay, judge),
        unopenedKindIds: [...news.unopenedKindIds, ...firsts.map(({ kindId }) => kindId)],
    };
};

export type NewsCommand =
    | { type: 'judgeFinds'; timesMet: (kindId: string) => number }
    | { type: 'markSeen'; key: string }
    | { type: 'closeArrival' }
    | { type: 'markOpened'; kindId: string };

/** Gives the same object if nothing changes. */
export const changeNews = (news: News, command: NewsCommand): News => {
    const { underWay, arrival, unopenedKindIds } = news;
    switch (command.type) {
        case 'judgeFinds':
            return isReady(underWay) && isReady(arrival)
                ? news
                : judgeFinds(news, command.timesMet);
        case 'markSeen': {
            const seen = underWay?.items.find((item) => keyOf(item) === command.key);
            if (!seen || seen.isSeen) return news;
            const mark = (item: NewsItem) => (item === seen ? { ...item, isSeen: true } : item);
            return { ...news, underWay: mapItems(underWay, mark) };
        }
        case 'closeArrival':
            return arrival && isReady(arrival) ? { ...news, arrival: null } : news;
        case 'markOpened':
            return unopenedKindIds.includes(command.kindId)
                ? {
                      ...news,
                      unopenedKindIds: unopenedKindIds.filter((id) => id !== command.kindId),
                  }
                : news;
    }
};
