import {
    type Backup,
    BackupError,
    MAX_BACKUP_BYTES,
    parseBackup,
    serializeBackup,
} from '@src/core/backup';
import { dayKeyOf, localDayOf } from '@src/core/calendar';
import type { GiveWay, OnProgress } from '@src/core/scheduling';
import { portableSettingsSchema } from '@src/core/settings';
import type { Files } from '@src/platform/files/files';
import type { Logbook, MergeReport } from '@src/storage/logbook.types';

import type { SettingsService } from '../settings/settings';

export interface FileFormat {
    extension: string;
    write: (backup: Backup, giveWay: GiveWay) => Promise<string>;
}

const BACKUP_FORMAT: FileFormat = { extension: 'json', write: serializeBackup };

export interface BackupService {
    /** A backup, unless another format is given. The caller brings it, so launch need not load it. */
    exportFile: (format?: FileFormat) => Promise<void>;
    /** Gives null if the user picks no file. Rejects with a BackupError. */
    importFile: (onProgress?: OnProgress) => Promise<MergeReport | null>;
}

interface BackupParts {
    logbook: Logbook;
    settings: SettingsService;
    files: Files;
    clock: () => number;
    giveWay: GiveWay;
    report: (error: unknown, place: string) => void;
}

export const createBackup = (parts: BackupParts): BackupService => {
    const { logbook, settings, files, clock, giveWay } = parts;

    const readFile = async (onProgress: OnProgress) => {
        try {
            const file = await files.pickText();
            if (file === null) return null;
            if (file.size > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
            onProgress(0);
            return await parseBackup(await file.readText(), giveWay, onProgress);
        } catch (cause) {
            throw cause instanceof BackupError
                ? cause
                : new BackupError('unreadable', undefined, { cause });
        }
    };

    return {
        exportFile: async ({ extension, write } = BACKUP_FORMAT) => {
            const backup = {
                sessions: await logbook.allSessions(),
                settings: portableSettingsSchema.parse(settings.view.getState()),
            };
            const name = `study-timer-climbing-${dayKeyOf(localDayOf(clock()))}.${extension}`;
            await files.saveText(name, await write(backup, giveWay));
        },
        // Reading and saving take about as long as each other.
        importFile: async (onProgress) => {
            const backup = await readFile((share) => onProgress?.(share / 2));
            if (backup === null) return null;
            const merged = await logbook
                .merge(backup.sessions, (share) => onProgress?.((1 + share) / 2))
                .catch((cause: unknown) => {
                    parts.report(cause, 'import');
                    throw new BackupError('storage', undefined, { cause });
                });
            if (backup.settings) await settings.adopt(backup.settings);
            return merged;
        },
    };
};
