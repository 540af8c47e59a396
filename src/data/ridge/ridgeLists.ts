import { z } from 'zod';

import {
    nearbyAnswerSchema,
    RANKING_SCOPES,
    rankingsAnswerSchema,
    ridgeAnswerSchema,
} from '@src/core/api';
import { type KeyValueStore, parseStored, tryRead } from '@src/storage/keyValueStore';

const KEPT_RIDGE_KEY = 'climb.ridge.lists';

const momentSchema = z.int().refine((time) => !Number.isNaN(new Date(time).getTime()));

// Version 1.0.0 kept only the top and the own rank, all fetched with the lights.
const rankingSchema = rankingsAnswerSchema.extend({
    above: ridgeAnswerSchema.shape.above.optional(),
    fetchedAt: momentSchema.optional(),
    /** How many sessions the account held. */
    sessionCount: z.int().optional(),
    /** How much of the running session is in the own figure. */
    run: z.object({ id: z.string(), creditedMinutes: z.int() }).optional(),
});

const ridgeListsSchema = nearbyAnswerSchema.extend({
    /** The name of the account that fetched them. */
    owner: z.string(),
    fetchedAt: momentSchema,
    rankings: z.record(z.enum(RANKING_SCOPES), rankingSchema),
});

export type Ranking = z.infer<typeof rankingSchema>;
export type RidgeLists = z.infer<typeof ridgeListsSchema>;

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
