import { type Day, dayOf, TOKYO_OFFSET_MINUTES } from '@src/core/calendar';

import type { Store } from './database/store';

/** What every service works with. Tests pass a clock of their own. */
export interface ServiceContext {
    store: Store;
    now: () => number;
}

export const rankingDayOf = (time: number): Day => dayOf(time, TOKYO_OFFSET_MINUTES);
