import { isToday } from 'date-fns/isToday';

import { formatDate, formatTime } from './dates';
import { i18n } from './index';

/** "at 2:00 PM", or "on Jan 6, 2027 at 2:00 PM" for another day than today. */
export const formatMoment = (at: number): string =>
    i18n.t(isToday(at) ? 'sync.moment.today' : 'sync.moment.earlier', {
        time: formatTime(at),
        day: formatDate(at, 'dateWithYear'),
    });
