import type { FastifyBaseLogger } from 'fastify';

import { MINUTE_MS } from '@src/core/calendar';

import { rankingDayOf, type ServiceContext } from './context';
import { rootFaultOf } from './faults';
import { dropOldBoards } from './ridge/scores';

const UPKEEP_INTERVAL_MS = 15 * MINUTE_MS;

/** Only frees space: no answer depends on it. Returns a function that ends it. */
export const scheduleUpkeep = ({ store, now }: ServiceContext, log: FastifyBaseLogger) => {
    const tidy = async () => {
        try {
            await dropOldBoards(store.orm, rankingDayOf(now()));
            await store.maintain?.();
        } catch (fault) {
            log.error({ fault: rootFaultOf(fault).stack }, 'upkeep failed');
        }
    };
    let latest = Promise.resolve();
    const timer = setInterval(() => {
        latest = latest.then(tidy);
    }, UPKEEP_INTERVAL_MS);
    return () => {
        clearInterval(timer);
        return latest;
    };
};
