import { z } from 'zod';

import { timerStateSchema, TRAILHEAD } from '@src/core/timer/timerState';

import { parseStored } from './keyValueStore';

const STORAGE_VERSION = 1;

const headSchema = z.object({
    version: z.literal(STORAGE_VERSION),
    timer: timerStateSchema,
    /** Null while history waits to be rebuilt from its pages. */
    history: z
        .object({
            indexKey: z.string().nullable(),
            /** With `today`, lets a launch show the day's figures without reading a page. */
            lastDay: z.int().nullable(),
            today: z.object({ day: z.int(), meters: z.int().min(0), climbs: z.int().min(0) }),
        })
        .nullable(),
    /** Damaged values, kept for good. One with `unreadAt` failed to read and is tried at each launch. */
    setAside: z.array(z.object({ key: z.string(), unreadAt: z.int().optional() })),
    hasDamageNotice: z.boolean(),
    /** The account that history was last synced with, and how far its changes have been downloaded. */
    sync: z.object({ displayName: z.string(), cursor: z.string().nullable() }).nullable(),
});

/** The one small record that launch reads. Writing it commits every change. */
export type Head = z.infer<typeof headSchema>;
export type SetAsideValue = Head['setAside'][number];

export const FIRST_HEAD: Head = {
    version: STORAGE_VERSION,
    timer: TRAILHEAD,
    history: { indexKey: null, lastDay: null, today: { day: 0, meters: 0, climbs: 0 } },
    setAside: [],
    hasDamageNotice: false,
    sync: null,
};

export class NewerDataError extends Error {
    constructor() {
        super('The stored data is from a newer version of the app');
    }
}

const newerSchema = z.object({ version: z.number().gt(STORAGE_VERSION) });

/** Gives undefined for a damaged head. */
export const parseHead = (text: string | null | undefined): Head | undefined => {
    const head = parseStored(text, headSchema);
    if (!head && parseStored(text, newerSchema)) throw new NewerDataError();
    return head;
};
