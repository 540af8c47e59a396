import { useState } from 'react';

import { BackupError } from '@src/core/backup';
import { backupProblemOf, exportBackup, importBackup } from '@src/state/backup';

type BackupOutcome =
    | { kind: 'imported'; sessionCount: number; addedMeters: number }
    | { kind: 'importFailed'; problem: ReturnType<typeof backupProblemOf>; detail?: string }
    | { kind: 'exportFailed' };

type BackupTask = 'export' | 'import';

const tasks: Record<BackupTask, () => Promise<BackupOutcome | null>> = {
    export: () =>
        exportBackup().then(
            () => null,
            () => ({ kind: 'exportFailed' }),
        ),
    import: () =>
        importBackup().then(
            (result) => result && { kind: 'imported', ...result },
            (error: unknown) => ({
                kind: 'importFailed',
                problem: backupProblemOf(error),
                detail: error instanceof BackupError ? error.detail : undefined,
            }),
        ),
};

export const useBackupTask = () => {
    const [running, setRunning] = useState<BackupTask | null>(null);
    const [outcome, setOutcome] = useState<BackupOutcome | null>(null);

    const run = async (task: BackupTask) => {
        setRunning(task);
        setOutcome(null);
        setOutcome(await tasks[task]());
        setRunning(null);
    };

    return { running, outcome, run };
};
