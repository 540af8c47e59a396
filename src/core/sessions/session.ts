import { z } from 'zod';

export const MAX_SESSION_MINUTES = 50;
export const MAX_STRETCHES = 200;
export const MAX_ENCOUNTERS = 50;
export const MAX_SUBJECT_LENGTH = 30;

/** From least to most finished. Stored rows hold the position, so new states go last. */
export const SESSION_STATES = ['climbing', 'paused', 'resting', 'stopped', 'done'] as const;

const EARLIEST_TIME = Date.UTC(1900, 0, 1);
const LATEST_TIME = Date.UTC(9999, 0, 1);

export const timeSchema = z.int().min(EARLIEST_TIME).max(LATEST_TIME);

const idSchema = z.guid().toLowerCase();
const offsetSchema = z.int().min(-1080).max(1080);
const minutesSchema = z.int().min(0).max(MAX_SESSION_MINUTES);

// Counted in code points. PostgreSQL cannot store a NUL or half of a surrogate pair.
const SUBJECT_NAME = new RegExp(`^[^\\0-\\x1f\\ud800-\\udfff]{0,${MAX_SUBJECT_LENGTH}}$`, 'u');

/** Null, as is a blank name, where the subject has been cleared. */
export const subjectNameSchema = z
    .string()
    .trim()
    .regex(SUBJECT_NAME, `A subject is one line of at most ${MAX_SUBJECT_LENGTH} characters`)
    .nullable()
    .transform((name) => (name === '' ? null : name));

/** One set of rules for storage, backup and API, which differ only in how they spell a time. */
export const sessionSchemaWith = <Spelling>(time: z.ZodType<number, Spelling>) =>
    z
        .object({
            id: idSchema,
            state: z.enum(SESSION_STATES),
            startedAt: time,
            endedAt: time.nullable(),
            utcOffsetMinutes: offsetSchema,
            plannedMinutes: minutesSchema.min(1),
            creditedMinutes: minutesSchema,
            backgroundMinutesCredited: minutesSchema,
            deleted: z.boolean(),
            subject: z.object({ name: subjectNameSchema, setAt: time }).optional(),
            /** A stretch has an offset of its own only if it was climbed in another zone. */
            stretches: z
                .array(
                    z.object({ from: time, to: time, utcOffsetMinutes: offsetSchema.optional() }),
                )
                .max(MAX_STRETCHES),
            encounters: z
                .array(
                    z.object({
                        id: idSchema,
                        kindId: z.string().regex(/^[\w.-]{1,64}$/),
                        metAt: time,
                        altitudeM: z.int().min(0),
                    }),
                )
                .max(MAX_ENCOUNTERS),
        })
        .refine((session) => session.creditedMinutes <= session.plannedMinutes, {
            path: ['creditedMinutes'],
            error: 'A session cannot earn more than its planned length',
        })
        .refine((session) => session.backgroundMinutesCredited <= session.creditedMinutes, {
            path: ['backgroundMinutesCredited'],
            error: 'Background minutes are a part of the credited minutes',
        })
        .refine(
            ({ startedAt, stretches, endedAt }) => {
                let latest = startedAt;
                for (const { from, to } of stretches) {
                    if (from < latest || to < from) return false;
                    latest = to;
                }
                return endedAt === null || endedAt >= latest;
            },
            { path: ['stretches'], error: "A session's times must be in order" },
        );

/** Times are milliseconds since 1970. */
export const sessionSchema = sessionSchemaWith(timeSchema);

export type Session = z.infer<typeof sessionSchema>;
export type Stretch = Session['stretches'][number];
export type Subject = NonNullable<Session['subject']>;
export type Encounter = Session['encounters'][number];

/** What is left once code has taken each field that it handles. A new field then fails to compile. */
export type NoOtherField = Record<string, never>;

/** Derived, not random, so that every copy of a session names its encounters alike. */
export const encounterIdFor = (sessionId: string, minute: number): string => {
    const head = (parseInt(sessionId.slice(0, 8), 16) + Math.imul(minute, 0x9e3779b1)) >>> 0;
    return head.toString(16).padStart(8, '0') + sessionId.slice(8);
};
