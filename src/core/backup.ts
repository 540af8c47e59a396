import { z } from 'zod';

import { type GiveWay, mapInSlices, type OnProgress } from './scheduling';
import { type Session, sessionSchema } from './sessions/session';
import { toWireSession, wireSessionSchema } from './sessions/wire';
import { type PortableSettings, portableSettingsSchema } from './settings';
import { migrate, type Migration, NewerVersionError } from './versions';

const BACKUP_FORMAT = 'study-timer-climbing';

const MIGRATIONS: Migration[] = [
    // Version 2 only added optional fields.
    (version1) => version1,
];

export const MAX_BACKUP_BYTES = 100 * 1024 * 1024;

export interface Backup {
    sessions: Session[];
    settings?: PortableSettings;
}

export type BackupProblem =
    | 'tooLarge'
    | 'empty'
    | 'cutOff'
    | 'notJson'
    | 'notABackup'
    | 'newerVersion'
    | 'invalidSession'
    | 'storage'
    | 'unreadable';

interface FaultPlace {
    /** Counted from 1. */
    climb: number;
    /** Absent if the entry is no session at all. */
    field?: keyof Session;
}

export class BackupError extends Error {
    constructor(
        readonly problem: BackupProblem,
        readonly place?: FaultPlace,
        options?: ErrorOptions,
    ) {
        super([problem, place?.climb, place?.field].filter(Boolean).join(' '), options);
    }
}

const labelSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const bodySchema = z.object({
    sessions: z.array(z.unknown()),
    // No setting is worth refusing the climbs for.
    settings: portableSettingsSchema.optional().catch(undefined),
});

const parseJson = (text: string): unknown => {
    try {
        return JSON.parse(text);
    } catch {
        const isCutOff = text.startsWith('{') && text.split('{').length > text.split('}').length;
        throw new BackupError(isCutOff ? 'cutOff' : 'notJson');
    }
};

const parseBody = (file: unknown): z.infer<typeof bodySchema> => {
    try {
        labelSchema.parse(file);
        return bodySchema.parse(migrate(file, MIGRATIONS));
    } catch (error) {
        throw new BackupError(error instanceof NewerVersionError ? 'newerVersion' : 'notABackup');
    }
};

const parseSession = (entry: unknown, position: number): Session => {
    const session = wireSessionSchema.safeParse(entry);
    if (session.success) return session.data;
    const field = sessionSchema.keyof().safeParse(session.error.issues[0]?.path[0]).data;
    throw new BackupError('invalidSession', { climb: position + 1, field });
};

export const parseBackup = async (
    fileText: string,
    giveWay: GiveWay,
    onProgress?: OnProgress,
): Promise<Backup> => {
    // Trimming also removes a byte order mark.
    const text = fileText.trim();
    if (text === '') throw new BackupError('empty');
    const { sessions, settings } = parseBody(parseJson(text));
    return { sessions: await mapInSlices(sessions, parseSession, giveWay, onProgress), settings };
};

export const serializeBackup = async (
    { sessions, settings }: Backup,
    giveWay: GiveWay,
): Promise<string> => {
    const header = { format: BACKUP_FORMAT, version: MIGRATIONS.length + 1, settings };
    const entries = await mapInSlices(
        sessions,
        (session) => JSON.stringify(toWireSession(session)),
        giveWay,
    );
    return `${JSON.stringify(header).slice(0, -1)},"sessions":[${entries.join(',')}]}`;
};
