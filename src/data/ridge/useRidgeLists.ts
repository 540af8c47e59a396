import { useQuery } from '@tanstack/react-query';

import { nearbyAnswerSchema, type RankingScope, rankingsAnswerSchema } from '@src/core/api';
import { MINUTE_MS } from '@src/core/calendar';
import { getAsClimber } from '@src/data/account/climberRequests';
import { deviceStore } from '@src/storage/deviceStorage';

import { keepRidge, readKeptRidge, type RidgeLists } from './keptRidge';

const fetchRanking = (scope: RankingScope) =>
    getAsClimber(`/rankings?scope=${scope}`, rankingsAnswerSchema);

/** All lists at once, so that they agree with each other and every scope is there offline. */
const fetchLists = async (owner: string, signal: AbortSignal): Promise<RidgeLists | null> => {
    const [{ lights }, cumulative, week, day] = await Promise.all([
        getAsClimber('/ridge/nearby', nearbyAnswerSchema),
        fetchRanking('cumulative'),
        fetchRanking('week'),
        fetchRanking('day'),
    ]);
    // The account may have been deleted meanwhile, and nothing of it may be written back.
    if (signal.aborted) return null;
    const lists = { owner, fetchedAt: Date.now(), lights, rankings: { cumulative, week, day } };
    await keepRidge(deviceStore, lists);
    return lists;
};

/** The lights and rankings of the account named `owner`. Asks the server only while `isWatched`. */
export const useRidgeLists = (owner: string, isWatched: boolean) => {
    const kept = useQuery({
        queryKey: ['ridge', owner, 'kept'],
        queryFn: () => readKeptRidge(deviceStore, owner),
        staleTime: 'static',
        gcTime: 0,
    });
    const live = useQuery({
        queryKey: ['ridge', owner, 'live'],
        queryFn: ({ signal }) => fetchLists(owner, signal),
        // Without data, an invalidation would join a fetch that began before the sync it reports.
        initialData: null,
        initialDataUpdatedAt: 0,
        enabled: isWatched,
        refetchInterval: MINUTE_MS,
        refetchOnWindowFocus: false,
        retry: false,
    });

    // What happened before the last sign-in, such as the 401 that led to it, is no news.
    const hasAnswer = live.isFetchedAfterMount;
    return {
        lists: live.data ?? kept.data ?? null,
        isCurrent: hasAnswer && !live.isError,
        error: hasAnswer && !kept.isPending ? live.error : null,
        isFetching: live.isFetching,
        refresh: () => live.refetch(),
    };
};
