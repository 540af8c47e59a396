import { z } from 'zod';

import type { Day } from '@src/core/calendar';
import { sumOf } from '@src/core/sumOf';

import { gapSchema } from './gaps';
import { type PageEntry, pageEntrySchema } from './page';

const findSchema = z.object({ count: z.int(), firstMetAt: z.int(), firstMetOn: z.int() });

/** All but the gaps and the queue is derived, so an index of another shape is simply rebuilt. */
export const historyIndexSchema = z.object({
    /** In order of start time. */
    pages: z.array(pageEntrySchema),
    /** The entries of a `Finds`, so that the guide reads no page. */
    finds: z.array(z.tuple([z.string(), findSchema])),
    gaps: z.array(gapSchema),
});

export type HistoryIndex = z.infer<typeof historyIndexSchema>;

export const EMPTY_INDEX: HistoryIndex = { pages: [], finds: [], gaps: [] };

export const gapMetersOf = ({ gaps }: HistoryIndex): number => sumOf(gaps, ({ meters }) => meters);

export const metersOf = (index: HistoryIndex): number =>
    gapMetersOf(index) + sumOf(index.pages, ({ meters }) => meters);

export const pagesOnDays = ({ pages }: HistoryIndex, from: Day, to: Day): PageEntry[] =>
    pages.filter(({ firstDay, lastDay }) => firstDay <= to && lastDay >= from);

/** The page where a session with this start belongs; undefined only if there are no pages. */
export const homePageOf = ({ pages }: HistoryIndex, startedAt: number): PageEntry | undefined => {
    let [low, high] = [0, pages.length - 1];
    while (low < high) {
        const middle = Math.ceil((low + high) / 2);
        if ((pages[middle]?.firstStart ?? Infinity) <= startedAt) low = middle;
        else high = middle - 1;
    }
    return pages[low];
};
