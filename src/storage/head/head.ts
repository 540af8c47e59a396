import { z } from 'zod';

import { NO_TOTALS, totalsSchema } from '@src/core/sessions/totals';
import { markFiled } from '@src/core/timer/history';
import { type TimerState, timerStateSchema, TRAILHEAD } from '@src/core/timer/timerState';
import { timerFromVersion1 } from '@src/core/timer/version1';
import { migrate, type Migration, NewerVersionError } from '@src/core/versions';

import { accountLinkSchema } from './accountLink';

const countSchema = z.int().min(0);

/** Lets a launch show the height, today's figures and the sync queue without reading history. */
const historySummarySchema = z.object({
    indexKey: z.string().nullable(),
    /** The index is to be made again from the pages before anything reads it. */
    needsRebuild: z.boolean(),
    meters: countSchema,
    /** Of the sessions in the pages, so without the metres of any gap. */
    totals: totalsSchema.default(NO_TOTALS),
    filedIds: z.array(z.string()),
    queuedCount: countSchema,
    lastDay: z.int().nullable(),
    today: z.object({ day: z.int(), meters: countSchema }),
});

const headSchema = z.object({
    version: z.literal(2),
    timer: timerStateSchema,
    history: historySummarySchema,
    /** Damaged values, kept for good. One with `unreadAt` failed to read and is tried at each launch. */
    setAside: z.array(z.object({ key: z.string(), unreadAt: z.int().optional() })),
    hasDamageNotice: z.boolean(),
    sync: accountLinkSchema.nullable(),
});

/** The one small record that launch reads. Writing it commits every change. */
export type Head = z.infer<typeof headSchema>;
export type HistorySummary = Head['history'];
export type SetAsideValue = Head['setAside'][number];

export const FIRST_HEAD: Head = {
    version: 2,
    timer: TRAILHEAD,
    history: {
        indexKey: null,
        needsRebuild: false,
        meters: 0,
        totals: NO_TOTALS,
        filedIds: [],
        queuedCount: 0,
        lastDay: null,
        today: { day: 0, meters: 0 },
    },
    setAside: [],
    hasDamageNotice: false,
    sync: null,
};

const version1Schema = z.looseObject({
    timer: z.looseObject({ historyMeters: z.unknown() }),
    history: z.looseObject({}).nullable(),
});

const MIGRATIONS: Migration[] = [
    // Pages of version 1 are valid as they are, but their index lacks the fingerprints.
    (stored) => {
        const { timer, history, ...rest } = version1Schema.parse(stored);
        const meters = timer.historyMeters;
        return {
            ...rest,
            version: 2,
            timer: timerFromVersion1(timer),
            history: { ...FIRST_HEAD.history, ...history, meters, needsRebuild: true },
        };
    },
];

/** Gives undefined for a damaged head, and throws for one from a newer version. */
export const parseHead = (text: string | null | undefined): Head | undefined => {
    try {
        return headSchema.parse(migrate(JSON.parse(text ?? ''), MIGRATIONS));
    } catch (error) {
        if (error instanceof NewerVersionError) throw error;
        return undefined;
    }
};

/** A commit writes only history's side of the head, so the timer beside it may be a step behind. */
export const timerOf = ({ timer, history }: Head): TimerState => markFiled(timer, history);
