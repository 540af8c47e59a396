import { z } from 'zod';

import { type GiveWay, mapInSlices } from '@src/core/scheduling';
import { metersByDay } from '@src/core/sessions/minutes';
import { totalsOf } from '@src/core/sessions/totals';
import { sumOf } from '@src/core/sumOf';

import { fingerprintOf } from './gaps';
import { describeSubjects, pageSubjectsSchema } from './pageSubjects';
import { decodeRow, encodeRow, type HistoryRow } from './row';

// Far below Android's 2 MB a value, and small enough to rewrite after every climb.
const PAGE_CHARS = 32_000;

/**
 * What the index knows of a page, so that most questions need few pages or none. Only the metres
 * are checked for range, since checking every number doubles the time to load a long index.
 */
export const pageEntrySchema = z.object({
    key: z.string(),
    firstStart: z.number(),
    firstDay: z.number(),
    lastDay: z.number(),
    count: z.number(),
    meters: z.int().min(0),
    digest: z.number(),
    /** If it equals the count, every row is queued, whatever the rows themselves say. */
    queued: z.number(),
    /** Joined. They tell where a copy may be, and which sessions a damaged page held. */
    fingerprints: z.string(),
    ...pageSubjectsSchema.shape,
});

export type PageEntry = z.infer<typeof pageEntrySchema>;

export const describePage = (key: string, rows: readonly HistoryRow[]): PageEntry => {
    const sessions = rows.map(({ session }) => session);
    const days = sessions.flatMap((session) => [...metersByDay(session).keys()]);
    return {
        key,
        firstStart: Math.min(...sessions.map(({ startedAt }) => startedAt)),
        firstDay: Math.min(...days),
        lastDay: Math.max(...days),
        ...totalsOf(sessions),
        queued: rows.filter(({ isQueued }) => isQueued).length,
        fingerprints: sessions.map(({ id }) => fingerprintOf(id)).join(''),
        ...describeSubjects(sessions),
    };
};

export const withQueueOf = (
    rows: HistoryRow[],
    { queued, count }: Pick<PageEntry, 'queued' | 'count'>,
): HistoryRow[] => (queued === count ? rows.map((row) => ({ ...row, isQueued: true })) : rows);

/** One session a line, so a damaged line costs only that session. */
export const decodePage = (text: string): { rows: HistoryRow[]; isIntact: boolean } => {
    const lines = text.split('\n');
    const rows = lines.flatMap((line) => decodeRow(line) ?? []);
    return { rows, isIntact: rows.length === lines.length };
};

interface EncodedPage {
    rows: HistoryRow[];
    text: string;
}

const byStart = ({ session: left }: HistoryRow, { session: right }: HistoryRow): number =>
    left.startedAt - right.startedAt || (left.id < right.id ? -1 : 1);

/** Sorts rows by start and splits them evenly, which leaves each page room to grow. */
export const encodePages = async (rows: HistoryRow[], giveWay: GiveWay): Promise<EncodedPage[]> => {
    const encoded = await mapInSlices(
        rows.sort(byStart),
        (row) => ({ row, line: encodeRow(row) }),
        giveWay,
    );
    const totalChars = sumOf(encoded, ({ line }) => line.length);
    const charsPerPage = totalChars / Math.ceil(totalChars / PAGE_CHARS);

    const pages: (typeof encoded)[] = [];
    let offset = 0;
    for (const item of encoded) {
        if (offset >= pages.length * charsPerPage) pages.push([]);
        pages.at(-1)?.push(item);
        offset += item.line.length;
    }
    return pages.map((items) => ({
        rows: items.map(({ row }) => row),
        text: items.map(({ line }) => line).join('\n'),
    }));
};
