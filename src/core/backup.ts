import { z } from 'zod';

import type { Session } from './sessions/session';
import { toWireSession, wireSessionSchema } from './sessions/wire';

const BACKUP_FORMAT = 'study-timer-climbing';
const BACKUP_VERSION = 1;

export const MAX_BACKUP_BYTES = 100 * 1024 * 1024;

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

export class BackupError extends Error {
    constructor(
        readonly problem: BackupProblem,
        /** Where in the file the fault is, if it has a place. */
        readonly detail = '',
        options?: ErrorOptions,
    ) {
        super(`${problem} ${detail}`.trim(), options);
    }
}

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });
const bodySchema = z.object({ sessions: z.array(z.unknown()) });

const parseJson = (text: string): unknown => {
    try {
        return JSON.parse(text);
    } catch {
        const isCutOff = text.startsWith('{') && text.split('{').length > text.split('}').length;
        throw new BackupError(isCutOff ? 'cutOff' : 'notJson');
    }
};

export const parseBackup = (fileText: string): Session[] => {
    // Trimming also removes a byte order mark.
    const text = fileText.trim();
    if (text === '') throw new BackupError('empty');

    const file = parseJson(text);
    const header = headerSchema.safeParse(file);
    if (!header.success) throw new BackupError('notABackup');
    if (header.data.version > BACKUP_VERSION) throw new BackupError('newerVersion');
    const body = bodySchema.safeParse(file);
    if (!body.success) throw new BackupError('notABackup');

    return body.data.sessions.map((entry, position) => {
        const session = wireSessionSchema.safeParse(entry);
        if (session.success) return session.data;
        const path = session.error.issues[0]?.path ?? [];
        throw new BackupError('invalidSession', z.core.toDotPath(['sessions', position, ...path]));
    });
};

export const serializeBackup = (sessions: readonly Session[]): string =>
    JSON.stringify({
        format: BACKUP_FORMAT,
        version: BACKUP_VERSION,
        sessions: sessions.map(toWireSession),
    });
