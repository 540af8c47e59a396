import type { Day } from '../calendar';
import { sumOf } from '../sumOf';
import { type DayRange, holdsDay, PERIOD_KINDS, type PeriodKind } from './periods';
import {
    minutesBySubject,
    NO_SUBJECT,
    type Share,
    type SubjectId,
    type SubjectNames,
} from './subjects';

/** More colours than this cannot be told apart, so the smaller subjects share one. */
export const COLOUR_COUNT = 6;

/** A number is one of the subjects' own colours. */
export type Tint = number | 'other' | 'none';

export interface SubjectTotal {
    id: SubjectId;
    name: string | null;
    minutes: number;
}

export interface Bar extends DayRange {
    minutes: number;
    /** From the bottom up. */
    parts: { tint: Tint; minutes: number }[];
}

export interface PeriodFigures {
    kind: PeriodKind;
    period: DayRange;
    totalMinutes: number;
    subjects: (SubjectTotal & { tint: Tint })[];
    bars: Bar[];
}

export interface NamedShares {
    shares: Share[];
    names: SubjectNames;
}

const within = (shares: readonly Share[], range: DayRange): Share[] =>
    shares.filter(({ day }) => holdsDay(range, day));

export const minutesIn = (shares: readonly Share[], range: DayRange): number =>
    sumOf(within(shares, range), ({ minutes }) => minutes);

/** The largest first, and the time with no subject last. */
export const subjectTotalsIn = ({ shares, names }: NamedShares, range: DayRange): SubjectTotal[] =>
    [...minutesBySubject(within(shares, range))]
        .map(([id, minutes]) => ({ id, name: names.get(id) ?? null, minutes }))
        .sort(
            (left, right) =>
                Number(left.id === NO_SUBJECT) - Number(right.id === NO_SUBJECT) ||
                right.minutes - left.minutes ||
                (left.id < right.id ? -1 : 1),
        );

/** Colours go round in order of first use, so a subject keeps its own unless an older one has it. */
const coloursFor = (shown: readonly SubjectId[], order: readonly SubjectId[]) => {
    const colours = new Map<SubjectId, number>();
    const free = new Set(Array(COLOUR_COUNT).keys());
    order.forEach((id, position) => {
        const colour = position % COLOUR_COUNT;
        if (shown.includes(id) && free.delete(colour)) colours.set(id, colour);
    });
    const spare = [...free];
    for (const id of shown) if (!colours.has(id)) colours.set(id, spare.shift() ?? 0);
    return colours;
};

/** A single day is charted within its week. */
export const chartRangeOf = (kind: PeriodKind, day: Day): DayRange =>
    PERIOD_KINDS[kind === 'day' ? 'week' : kind].around(day);

/** `order` lists every subject by first use. */
export const periodFiguresOf = (
    kind: PeriodKind,
    day: Day,
    source: NamedShares,
    order: readonly SubjectId[],
): PeriodFigures => {
    const period = PERIOD_KINDS[kind].around(day);
    const chart = chartRangeOf(kind, day);
    const ranked = subjectTotalsIn(source, chart).map(({ id }) => id);
    const largest = ranked.filter((id) => id !== NO_SUBJECT).slice(0, COLOUR_COUNT);
    const colours = coloursFor(largest, order);
    const tintOf = (id: SubjectId): Tint =>
        colours.get(id) ?? (id === NO_SUBJECT ? 'none' : 'other');
    const tints = [...new Set(ranked.map(tintOf))];

    const barOf = (range: DayRange): Bar => {
        const totals = [...minutesBySubject(within(source.shares, range))];
        const parts = tints
            .map((tint) => ({
                tint,
                minutes: sumOf(totals, ([id, minutes]) => (tintOf(id) === tint ? minutes : 0)),
            }))
            .filter(({ minutes }) => minutes > 0);
        return { ...range, parts, minutes: sumOf(parts, ({ minutes }) => minutes) };
    };
    return {
        kind,
        period,
        totalMinutes: minutesIn(source.shares, period),
        subjects: subjectTotalsIn(source, period).map((total) => ({
            ...total,
            tint: tintOf(total.id),
        })),
        bars: PERIOD_KINDS[kind].split(chart).map(barOf),
    };
};

/** Over the days that have begun, so that on a Tuesday it is not spread over seven. */
export const dailyAverageOf = (minutes: number, { from, to }: DayRange, today: Day): number =>
    Math.round(minutes / ((holdsDay({ from, to }, today) ? today : to) - from + 1));
