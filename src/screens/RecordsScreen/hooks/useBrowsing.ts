import { useMemo, useState } from 'react';

import type { Day } from '@src/core/calendar';
import { type DayRange, holdsDay, PERIOD_KINDS, type PeriodKind } from '@src/core/records/periods';
import { useToday } from '@src/hooks/useTimer';

export interface Browsing {
    kind: PeriodKind;
    /** The day whose period is on show. A change of kind keeps to it. */
    day: Day;
    period: DayRange;
    today: Day;
    show: (kind: PeriodKind, day: Day) => void;
    /** As `show`, but at today if the period holds it. */
    turnTo: (kind: PeriodKind, day: Day) => void;
}

/** The period that the chart and the list are on. */
export const useBrowsing = (): Browsing => {
    const today = useToday();
    // A null day follows today, also over midnight.
    const [place, setPlace] = useState<{ kind: PeriodKind; day: Day | null }>({
        kind: 'week',
        day: null,
    });

    return useMemo(() => {
        const show: Browsing['show'] = (kind, day) =>
            setPlace({ kind, day: day === today ? null : day });
        const day = place.day ?? today;
        return {
            kind: place.kind,
            day,
            period: PERIOD_KINDS[place.kind].around(day),
            today,
            show,
            turnTo: (kind, other) =>
                show(kind, holdsDay(PERIOD_KINDS[kind].around(other), today) ? today : other),
        };
    }, [place, today]);
};
