import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { createStore } from 'zustand/vanilla';

import { logbook } from '@src/storage/deviceStorage';
import type { HistoryView } from '@src/storage/history/historyView';

// In the query's key, because invalidating would miss a first read that is still under way.
const revision = createStore(() => 0);

logbook.subscribe((head, before) => {
    const hasChanged =
        head.history?.indexKey !== before.history?.indexKey ||
        head.timer.finished !== before.timer.finished ||
        head.timer.run?.session !== before.timer.run?.session;
    if (hasChanged) revision.setState((count) => count + 1);
});

const neverChanges = () => () => undefined;

/** Reads from history, and again whenever it changes while the screen is in front. */
export const useHistoryQuery = <Result>(
    keyParts: readonly unknown[],
    query: (view: HistoryView) => Result | Promise<Result>,
): UseQueryResult<Result> => {
    const subscribe = useIsFocused() ? revision.subscribe : neverChanges;
    return useQuery({
        queryKey: ['history', useSyncExternalStore(subscribe, revision.getState), ...keyParts],
        queryFn: () => logbook.read(query),
        placeholderData: keepPreviousData,
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
    });
};
