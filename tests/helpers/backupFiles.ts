// Backups written from the file format alone, without the app's code, so they can check it.
import { createHash } from 'node:crypto';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const CLIMB_MINUTES = 25;
const SLOT_MINUTES = 30;
/** Eight hours of climbing a day. */
const SESSIONS_A_DAY = (8 * 60) / CLIMB_MINUTES;
const LOWLAND_KIND_IDS = [
    'sika-deer',
    'japanese-macaque',
    'japanese-hare',
    'tanuki',
    'japanese-bush-warbler',
];

export interface BackupEncounter {
    id: string;
    kindId: string;
    metAt: string;
    altitudeM: number;
}

export interface BackupSession {
    id: string;
    state: 'done' | 'stopped';
    startedAt: string;
    endedAt: string;
    utcOffsetMinutes: number;
    plannedMinutes: number;
    creditedMinutes: number;
    backgroundMinutesCredited: number;
    deleted: boolean;
    stretches: { from: string; to: string }[];
    encounters: BackupEncounter[];
}

export interface BackupFile {
    format: 'study-timer-climbing';
    version: number;
    sessions: BackupSession[];
}

export interface BackupOptions {
    /** Different seeds give different session ids. */
    seed?: number;
    /** Every session ends before this time. The default is 00:00 on 2027-01-01 in Tokyo. */
    before?: number;
}

/** Stands in for randomness, so that the same seed gives the same backup. */
const hashOf = (label: string) => createHash('sha256').update(label).digest();

const uuidOf = (label: string) =>
    hashOf(label)
        .toString('hex')
        .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');

const numberBelow = (limit: number, label: string) => hashOf(label).readUInt32BE(28) % limit;

const iso = (time: number) => new Date(time).toISOString();

const buildBackup = (
    minutesOfEach: number[],
    encounterMinutes: number[],
    { seed = 1, before = Date.parse('2027-01-01T00:00:00+09:00') }: BackupOptions,
): BackupFile => {
    const firstDay = before - Math.ceil(minutesOfEach.length / SESSIONS_A_DAY) * DAY_MS;
    let altitude = 0;

    const sessions = minutesOfEach.map((minutes, index): BackupSession => {
        const label = `${seed}/${index}`;
        const day = Math.floor(index / SESSIONS_A_DAY);
        const slot = index - Math.ceil(day * SESSIONS_A_DAY);
        // From 08:00, with the odd milliseconds that real taps have.
        const minuteOfDay = 8 * 60 + slot * SLOT_MINUTES;
        const start =
            firstDay + day * DAY_MS + minuteOfDay * MINUTE_MS + numberBelow(MINUTE_MS, label);
        const after = (minute: number) => iso(start + minute * MINUTE_MS);
        const base = altitude;
        altitude += minutes;
        return {
            id: uuidOf(label),
            state: minutes === CLIMB_MINUTES ? 'done' : 'stopped',
            startedAt: after(0),
            endedAt: after(minutes),
            utcOffsetMinutes: 540,
            plannedMinutes: CLIMB_MINUTES,
            creditedMinutes: minutes,
            backgroundMinutesCredited: 0,
            deleted: false,
            stretches: [{ from: after(0), to: after(minutes) }],
            encounters: encounterMinutes.map((minute) => ({
                id: uuidOf(`${label}/${minute}`),
                kindId: LOWLAND_KIND_IDS[
                    numberBelow(LOWLAND_KIND_IDS.length, `${label}/${minute}`)
                ],
                metAt: after(minute),
                altitudeM: base + minute,
            })),
        };
    });
    return { format: 'study-timer-climbing', version: 1, sessions };
};

/** Full climbs, and a stopped one for the remainder, that add up to `meters`. No encounters. */
export const backupAtAltitude = (meters: number, options: BackupOptions = {}) => {
    const minutesOfEach = Array.from({ length: Math.ceil(meters / CLIMB_MINUTES) }, (_, index) =>
        Math.min(CLIMB_MINUTES, meters - index * CLIMB_MINUTES),
    );
    return buildBackup(minutesOfEach, [], options);
};

/** `count` climbs of 25 m with three encounters each, at eight hours a day. */
export const backupOfSessions = (count: number, options: BackupOptions = {}) =>
    buildBackup(Array<number>(count).fill(CLIMB_MINUTES), [5, 15, 25], options);

/** Gives the climbs these subjects in turn. */
export const withSubjects = (backup: BackupFile, names: string[]): BackupFile => ({
    ...backup,
    version: 2,
    sessions: backup.sessions.map((session, nth) => ({
        ...session,
        subject: { name: names[nth % names.length], setAt: session.startedAt },
    })),
});
