import { type QueryClient, queryOptions } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { type RankingScope, ridgeAnswerSchema } from '@src/core/api';
import { MINUTE_MS } from '@src/core/calendar';
import type { KeyValueStore } from '@src/storage/keyValueStore';
import type { SyncQueue } from '@src/storage/syncQueue';

import type { ApiRequest } from '../api/apiRequest';
import type { Sync } from '../sync/sync';
import { keepRidge, type Ranking, readKeptRidge, type RidgeLists } from './ridgeLists';

/** Between syncs the screen adds the running climb's minutes itself. */
const SYNC_EVERY_MS = 10 * MINUTE_MS;
/** The rankings that are not on show are fetched only to be there offline. */
const HIDDEN_FRESH_MS = 60 * MINUTE_MS;

const ridgeKeys = {
    all: ['ridge'],
    kept: (owner: string) => ['ridge', owner, 'kept'],
    live: (owner: string) => ['ridge', owner, 'live'],
} as const;

interface RidgeParts {
    account: { request: ApiRequest };
    logbook: Pick<SyncQueue, 'standing'>;
    sync: Pick<Sync, 'runIfQuietFor'>;
    store: KeyValueStore;
    queryClient: QueryClient;
    clock: () => number;
}

/** The lights and rankings: one request a minute, for the ranking on show. */
export const createRidge = ({ account, logbook, sync, store, queryClient, clock }: RidgeParts) => {
    const view = createStore<{ scope: RankingScope }>(() => ({ scope: 'cumulative' }));
    const refresh = (): void => void queryClient.invalidateQueries({ queryKey: ridgeKeys.all });

    const fetchLists = async (owner: string, last: RidgeLists | null): Promise<RidgeLists> => {
        const { heard } = logbook.standing();
        const fetchedAt = clock();
        const sessionCount = heard?.totals.count;
        const run = heard?.run && { id: heard.run.id, creditedMinutes: heard.run.creditedMinutes };
        const ask = (scope: RankingScope) =>
            account.request({
                method: 'GET',
                path: `/ridge?scope=${scope}`,
                answer: ridgeAnswerSchema,
            });
        const shownScope = view.getState().scope;
        const shown = ask(shownScope);

        const rankingOf = async (scope: RankingScope): Promise<Ranking> => {
            const held = last?.rankings[scope];
            const isFresh =
                held?.sessionCount === sessionCount &&
                Math.abs(fetchedAt - (held?.fetchedAt ?? Infinity)) < HIDDEN_FRESH_MS;
            if (held && isFresh && scope !== shownScope) return held;
            const { ranking, above } = await (scope === shownScope ? shown : ask(scope));
            return { ...ranking, above, fetchedAt, sessionCount, run };
        };
        const [{ lights }, cumulative, week, day] = await Promise.all([
            shown,
            rankingOf('cumulative'),
            rankingOf('week'),
            rankingOf('day'),
        ]);
        return { owner, fetchedAt, lights, rankings: { cumulative, week, day } };
    };

    return {
        view,
        refresh,
        showScope: (scope: RankingScope): void => {
            view.setState({ scope });
            refresh();
        },
        keptQuery: (owner: string) =>
            queryOptions({
                queryKey: ridgeKeys.kept(owner),
                queryFn: () => readKeptRidge(store, owner),
                staleTime: 'static',
                gcTime: 0,
            }),
        liveQuery: (owner: string) =>
            queryOptions({
                queryKey: ridgeKeys.live(owner),
                queryFn: async ({ signal, queryKey }): Promise<RidgeLists | null> => {
                    // By a sync that changed something, which starts a fetch of its own, or by a
                    // deletion, after which nothing of the account may be written back.
                    const isCancelled = () => signal.aborted;
                    await sync.runIfQuietFor(SYNC_EVERY_MS);
                    if (isCancelled()) return null;
                    const last = queryClient.getQueryData<RidgeLists | null>(queryKey) ?? null;
                    const lists = await fetchLists(owner, last);
                    if (isCancelled()) return null;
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
};
