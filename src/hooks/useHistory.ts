import {
    keepPreviousData,
    useMutation,
    useQuery,
    type UseQueryResult,
} from '@tanstack/react-query';

import type { Session } from '@src/core/sessions/session';
import type { HistoryQuery } from '@src/data/history/historyQueries';

import { useApp } from './useApp';
import { useWhileFocused } from './useTimer';

/** Reads from history, and again whenever it changes while the screen is in front. */
export const useHistory = <Result>({ key, read }: HistoryQuery<Result>): UseQueryResult<Result> => {
    const { logbook } = useApp();
    // In the key, because invalidating would miss a first read that is still under way.
    const revision = useWhileFocused(logbook.view, (view) => view.revision);
    return useQuery({
        queryKey: ['history', revision, ...key],
        queryFn: () => read(logbook),
        placeholderData: keepPreviousData,
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
    });
};

/** Takes a session out of the daily and weekly figures. Its metres and finds stay. */
export const useDeleteSession = () => {
    const { logbook, engine } = useApp();
    return useMutation({
        mutationFn: async (session: Session) => {
            if (engine.view.getState().timer.run?.session.id === session.id) {
                throw new Error('The running session cannot be deleted');
            }
            await logbook.merge([{ ...session, deleted: true }]);
        },
    });
};
