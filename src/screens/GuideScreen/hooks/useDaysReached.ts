import type { Day } from '@src/core/calendar';
import { useHistory } from '@src/hooks/useHistory';

/** By height, the day when each was reached. One whose climb is lost has none. */
export const useDaysReached = (heightsM: readonly number[]) =>
    useHistory({
        key: ['daysReached', ...heightsM],
        read: async (history) => {
            const days = new Map<number, Day | undefined>();
            // In turn, so that heights on one page of history decode it once.
            for (const heightM of heightsM) {
                days.set(heightM, (await history.timeAtHeight(heightM))?.day);
            }
            return days;
        },
    });
