import { format } from 'date-fns/format';

import {
    BackupError,
    type BackupProblem,
    MAX_BACKUP_BYTES,
    parseBackup,
    serializeBackup,
} from '@src/core/backup';
import { pickTextFile, saveTextFile } from '@src/platform/files';
import { logbook } from '@src/storage/deviceStorage';
import { readAllSessions } from '@src/storage/history/historyView';

import { engine } from './engine';

export interface ImportOutcome {
    sessionCount: number;
    addedMeters: number;
}

export const backupProblemOf = (error: unknown): BackupProblem =>
    error instanceof BackupError ? error.problem : 'unreadable';

export const exportBackup = async (): Promise<void> => {
    await engine.takeTurn();
    const text = serializeBackup(await logbook.read(readAllSessions));
    await saveTextFile(`study-timer-climbing-${format(Date.now(), 'yyyy-MM-dd')}.json`, text);
};

/** Gives null if the user picks no file. */
export const importBackup = async (): Promise<ImportOutcome | null> => {
    const file = await pickTextFile();
    if (file === null) return null;
    if (file.size > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
    const sessions = parseBackup(await file.readText());

    await engine.takeTurn();
    try {
        return { sessionCount: sessions.length, addedMeters: await logbook.merge(sessions) };
    } catch (cause) {
        throw new BackupError('storage', '', { cause });
    }
};
