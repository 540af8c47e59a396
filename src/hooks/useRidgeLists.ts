import { useQuery } from '@tanstack/react-query';

import { useApp } from './useApp';

/** The lights and rankings of the account named `owner`. Asks the server only while `isWatched`. */
export const useRidgeLists = (owner: string, isWatched: boolean) => {
    const { ridge } = useApp();
    const kept = useQuery(ridge.keptQuery(owner));
    const live = useQuery({ ...ridge.liveQuery(owner), enabled: isWatched });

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
