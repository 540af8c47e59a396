import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { logbook } from '@src/storage/deviceStorage';
import type { HistoryView } from '@src/storage/history/historyView';

import { useWhileFocused } from '../useWhileFocused';

// In the query's key, because invalidating would miss a first read that is still under way.
const revision = createStore(() => 0);

logbook.subscribe((head, before) => {
    const hasChanged =
        head.history?.indexKey !== before.history?.indexKey ||
        head.timer.finished !== before.timer.finished ||
        head.timer.run?.session !== before.timer.run?.session;
    if (hasChanged) revision.setState((count) => count + 1);
});

/** Reads from history, and again whenever it changes while the screen is in front. */
export const useHistoryQuery = <Result>(
    keyParts: readonly unknown[],
    query: (view: HistoryView) => Result | Promise<Result>,
): UseQueryResult<Result> => {
    const shownRevision = useWhileFocused(revision.subscribe, revision.getState);
    return useQuery({
        queryKey: ['history', shownRevision, ...keyParts],
        queryFn: () => logbook.read(query),
        placeholderData: keepPreviousData,
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
    });
};
