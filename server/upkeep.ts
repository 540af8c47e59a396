import type { FastifyBaseLogger } from 'fastify';

import { MINUTE_MS } from '@src/core/calendar';

import { dropOldSecrets } from './accounts/access';
import { rankingDayOf, type ServiceContext } from './context';
import { rootFaultOf } from './faults';
import { dropOldBoards } from './ridge/scores';

const UPKEEP_INTERVAL_MS = 15 * MINUTE_MS;

/** Drops what is no longer kept, and frees its space. */
export const tidyDatabase = async ({ store, now }: ServiceContext): Promise<void> => {
    await store.transact((orm) => dropOldBoards(orm, rankingDayOf(now())));
    await store.transact((orm) => dropOldSecrets(orm, now()));
    await store.maintain?.();
};

/** Returns a function that ends it. */
export const scheduleUpkeep = (context: ServiceContext, log: FastifyBaseLogger) => {
    const tidy = () =>
        tidyDatabase(context).catch((fault: unknown) => {
            log.error({ fault: rootFaultOf(fault).stack }, 'upkeep failed');
        });
    let latest = Promise.resolve();
    const timer = setInterval(() => {
        latest = latest.then(tidy);
    }, UPKEEP_INTERVAL_MS);
    return () => {
        clearInterval(timer);
        return latest;
    };
};
