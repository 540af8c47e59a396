import type { Day } from '@src/core/calendar';
import { addToFinds, type Finds } from '@src/core/encounters/finds';
import { isListed } from '@src/core/records/listing';
import { type DayRange, holdsDay } from '@src/core/records/periods';
import type { OutsideMeters } from '@src/core/records/trend';
import { dayOfMinute, metersByDay, timeOfMinute } from '@src/core/sessions/minutes';
import type { Session } from '@src/core/sessions/session';
import { sumOf } from '@src/core/sumOf';

import { gapMetersOf, type HistoryIndex, pagesOnDays } from './historyIndex';
import type { PageReader } from './pageReader';

/** History as it stood at one moment. */
export interface Snapshot {
    index: HistoryIndex;
    reader: PageReader;
    /** Ended or running sessions that are in no page yet. */
    unfiled: Session[];
    runningId: string | null;
}

export interface SessionsBetween extends OutsideMeters {
    /** Every session with a minute in the days, and perhaps some from before and after. */
    sessions: Session[];
}

export const sessionsBetween = async (
    { index, reader, unfiled }: Snapshot,
    from: Day,
    to: Day,
): Promise<SessionsBetween> => ({
    sessions: [...(await reader.readSessions(pagesOnDays(index, from, to))), ...unfiled],
    earlierMeters:
        gapMetersOf(index) +
        sumOf(index.pages, ({ lastDay, meters }) => (lastDay < from ? meters : 0)),
    laterMeters: sumOf(index.pages, ({ firstDay, meters }) => (firstDay > to ? meters : 0)),
});

/** From the first day with a minute to the last; null if there is none. */
export const climbedDays = ({ index, unfiled }: Snapshot): DayRange | null => {
    const days = [
        ...index.pages.flatMap(({ firstDay, lastDay }) => [firstDay, lastDay]),
        ...unfiled.flatMap((session) => [...metersByDay(session).keys()]),
    ];
    return days.length > 0 ? { from: Math.min(...days), to: Math.max(...days) } : null;
};

export interface NewestSessions {
    /** Every session with a minute in the days from `wholeFrom` on, and perhaps others. */
    sessions: Session[];
    wholeFrom: Day;
    runningId: string | null;
}

/** Reads back from the last of the days until whole days hold this many climbs, or to the first. */
export const newestSessions = async (
    { index, reader, unfiled, runningId }: Snapshot,
    { from, to }: DayRange,
    count: number,
): Promise<NewestSessions> => {
    const unread = pagesOnDays(index, from, to);
    const sessions = [...unfiled];
    for (;;) {
        const wholeFrom = Math.max(from, ...unread.map(({ lastDay }) => lastDay + 1));
        const listed = sessions.filter(
            (session) =>
                isListed(session) && holdsDay({ from: wholeFrom, to }, dayOfMinute(session, 1)),
        );
        const page = unread.pop();
        if (!page || listed.length >= count) return { sessions, wholeFrom, runningId };
        sessions.push(...(await reader.readSessions([page])));
    }
};

export const allSessions = async ({ index, reader, unfiled }: Snapshot): Promise<Session[]> => {
    const sessions: Session[] = [];
    // Row by row, so that years of pages are not remembered.
    for (const page of index.pages) {
        for (const { session } of await reader.readRows(page)) sessions.push(session);
    }
    return sessions.concat(unfiled);
};

/** From the newest pages, so that today's rankings are right before years of history have gone up. */
export const queuedSessions = async (
    { index, reader }: Snapshot,
    limit: number,
): Promise<Session[]> => {
    const sessions: Session[] = [];
    for (const page of index.pages.filter(({ queued }) => queued > 0).reverse()) {
        if (sessions.length >= limit) break;
        const rows = await reader.readRows(page);
        sessions.push(...rows.filter(({ isQueued }) => isQueued).map(({ session }) => session));
    }
    return sessions.slice(0, limit);
};

export const findsOf = ({ index, unfiled }: Snapshot): Finds => {
    const finds = new Map(index.finds);
    for (const session of unfiled) addToFinds(finds, session);
    return finds;
};

export interface Moment {
    time: number;
    /** The date where it was climbed. */
    day: Day;
}

/** The end of the minute that reached a height; null if none has, or if its session is lost. */
export const timeAtHeight = async (
    { index, reader, unfiled }: Snapshot,
    heightM: number,
): Promise<Moment | null> => {
    const lostBefore = (start: number) =>
        sumOf(index.gaps, (gap) => (gap.from <= start ? gap.meters : 0));
    let listedM = 0;
    const search = (sessions: readonly Session[]): Moment | null | undefined => {
        for (const session of sessions) {
            const minute = heightM - listedM - lostBefore(session.startedAt);
            if (minute <= 0) return null;
            if (minute <= session.creditedMinutes)
                return { time: timeOfMinute(session, minute), day: dayOfMinute(session, minute) };
            listedM += session.creditedMinutes;
        }
        return undefined;
    };

    for (const [position, page] of index.pages.entries()) {
        const nextStart = index.pages[position + 1]?.firstStart ?? Infinity;
        if (listedM + page.meters + lostBefore(nextStart) < heightM) {
            listedM += page.meters;
            continue;
        }
        const moment = search(await reader.readSessions([page]));
        if (moment !== undefined) return moment;
    }
    return search(unfiled) ?? null;
};
