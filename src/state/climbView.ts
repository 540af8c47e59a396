import type { Day } from '@src/core/calendar';
import { type DayTotal, totalOnDay } from '@src/core/sessions/minutes';
import { unfiledSessionsOf } from '@src/core/timer/readout';
import { type AwaySummary, type TimerState, TRAILHEAD } from '@src/core/timer/timerState';
import type { Head } from '@src/storage/head';

export interface ClimbView {
    /** `unavailable`: storage did not answer. `newer`: its data is from a newer version. */
    status: 'loading' | 'ready' | 'unavailable' | 'newer';
    timer: TimerState;
    today: DayTotal;
    awaySummary: AwaySummary | null;
    isSaveFailing: boolean;
    hasDamageNotice: boolean;
}

export const LOADING_VIEW: ClimbView = {
    status: 'loading',
    timer: TRAILHEAD,
    today: { meters: 0, climbs: 0 },
    awaySummary: null,
    isSaveFailing: false,
    hasDamageNotice: false,
};

/** Keeps `today` the same object while its figures hold, so that nothing redraws for it. */
export const viewOfHead = (view: ClimbView, head: Head, day: Day): ClimbView => {
    const filed = head.history?.today.day === day ? head.history.today : LOADING_VIEW.today;
    const unfiled = totalOnDay(unfiledSessionsOf(head.timer), day);
    const today = { meters: filed.meters + unfiled.meters, climbs: filed.climbs + unfiled.climbs };
    const isSameToday = today.meters === view.today.meters && today.climbs === view.today.climbs;
    return {
        ...view,
        timer: head.timer,
        today: isSameToday ? view.today : today,
        hasDamageNotice: head.hasDamageNotice,
    };
};
