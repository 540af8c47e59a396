import { useClimbValue } from '@src/components/hooks/useClimbValue';
import { type Day, localDayOf } from '@src/core/calendar';

const readToday = () => localDayOf(Date.now());

/** The timer wakes at midnight and on each return to the app, so this needs no timer of its own. */
export const useToday = (): Day => useClimbValue(readToday);
