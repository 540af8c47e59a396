import { dayOf } from '../calendar';
import { storiesOf } from '../news/stories';
import type { Run, TimerState } from './timerState';

const MOST_AD_BREAKS_A_DAY = 3;

/** Counts an ad for the rest that has just begun. Gives the same timer if it may have none. */
export const takeAdBreak = (timer: TimerState, { session, seenAt }: Run): TimerState => {
    const { adBreaks, news } = timer;
    const day = dayOf(seenAt, session.utcOffsetMinutes);
    const count = adBreaks.day === day ? adBreaks.count : 0;
    const stories = news.arrival ? storiesOf(news.arrival, false) : [];
    return count >= MOST_AD_BREAKS_A_DAY || stories.some(({ type }) => type === 'milestone')
        ? timer
        : { ...timer, adBreaks: { day, count: count + 1 } };
};
