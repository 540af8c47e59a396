import { queryOptions } from '@tanstack/react-query';
import { z } from 'zod';

import {
    nearbyAnswerSchema,
    RANKING_SCOPES,
    type RankingScope,
    rankingsAnswerSchema,
} from '@src/core/api';
import { MINUTE_MS } from '@src/core/calendar';
import { type KeyValueStore, parseStored, tryRead } from '@src/storage/keyValueStore';

import type { ApiRequest } from '../api/apiRequest';

const KEPT_RIDGE_KEY = 'climb.ridge.lists';

const ridgeListsSchema = nearbyAnswerSchema.extend({
    /** The name of the account that fetched them. */
    owner: z.string(),
    fetchedAt: z.int().refine((time) => !Number.isNaN(new Date(time).getTime())),
    rankings: z.record(z.enum(RANKING_SCOPES), rankingsAnswerSchema),
});

export type RidgeLists = z.infer<typeof ridgeListsSchema>;

export const ridgeKeys = {
    all: ['ridge'],
    kept: (owner: string) => ['ridge', owner, 'kept'],
    live: (owner: string) => ['ridge', owner, 'live'],
} as const;

/** The last lists that this account fetched. Another account's, or damaged ones, count as none. */
export const readKeptRidge = async (
    store: KeyValueStore,
    owner: string,
): Promise<RidgeLists | null> => {
    const lists = parseStored(await tryRead(store, KEPT_RIDGE_KEY), ridgeListsSchema);
    return lists?.owner === owner ? lists : null;
};

/** A copy that cannot be saved costs only the offline view, so it is no error. */
export const keepRidge = (store: KeyValueStore, lists: RidgeLists): Promise<void> =>
    store.setItem(KEPT_RIDGE_KEY, JSON.stringify(lists)).catch(() => undefined);

/** All lists at once, so that they agree with each other and every scope is there offline. */
const fetchLists = async (request: ApiRequest, owner: string): Promise<RidgeLists> => {
    const fetchRanking = (scope: RankingScope) =>
        request({ method: 'GET', path: `/rankings?scope=${scope}`, answer: rankingsAnswerSchema });
    const [{ lights }, cumulative, week, day] = await Promise.all([
        request({ method: 'GET', path: '/ridge/nearby', answer: nearbyAnswerSchema }),
        fetchRanking('cumulative'),
        fetchRanking('week'),
        fetchRanking('day'),
    ]);
    return { owner, fetchedAt: Date.now(), lights, rankings: { cumulative, week, day } };
};

export const ridgeQueries = {
    kept: (store: KeyValueStore, owner: string) =>
        queryOptions({
            queryKey: ridgeKeys.kept(owner),
            queryFn: () => readKeptRidge(store, owner),
            staleTime: 'static',
            gcTime: 0,
        }),

    live: (store: KeyValueStore, request: ApiRequest, owner: string) =>
        queryOptions({
            queryKey: ridgeKeys.live(owner),
            queryFn: async ({ signal }): Promise<RidgeLists | null> => {
                const lists = await fetchLists(request, owner);
                // The account may have been deleted meanwhile, and nothing of it may be written back.
                if (signal.aborted) return null;
                await keepRidge(store, lists);
                return lists;
            },
            // Without data, an invalidation would join a fetch that began before the sync it reports.
            initialData: null,
            initialDataUpdatedAt: 0,
            refetchInterval: MINUTE_MS,
            refetchOnWindowFocus: false,
            retry: false,
        }),
};
