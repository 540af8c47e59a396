import type { Logbook } from '@src/storage/logbook';

import type { Account } from '../account/account';
import { hasProblem } from '../api/apiRequest';
import { createBackoffRunner } from './backoffRunner';
import { exchangeSessions } from './exchange';

const EXPECTED_PROBLEMS = ['unreachable', 'unauthorized', 'rateLimited'] as const;

interface SyncParts {
    account: Account;
    logbook: Logbook;
    /** False in a browser tab that only mirrors another. */
    canSync: () => boolean;
    onSynced: () => void;
    report: (error: unknown) => void;
}

/** Returns the function that asks for a sync. It never rejects, and nothing needs to wait for it. */
export const createSync = ({ account, logbook, canSync, onSynced, report }: SyncParts) =>
    createBackoffRunner(
        async () => {
            const used = account.credentials.getState();
            if (!used?.token || !canSync()) return;
            const isCurrent = () => account.credentials.getState()?.token === used.token;
            const ensureCurrent = () => {
                if (!isCurrent()) throw new Error('The account changed during a sync');
            };
            try {
                await exchangeSessions({
                    logbook,
                    displayName: used.displayName,
                    ensureCurrent,
                    request: (call) => {
                        ensureCurrent();
                        return account.request(call);
                    },
                    logRefusal: (id, code) =>
                        report(new Error(`Session ${id} was refused: ${code}`)),
                });
            } catch (error) {
                if (isCurrent()) throw error;
                return;
            }
            onSynced();
        },
        (error, isFirstInARow) => {
            const isExpected = EXPECTED_PROBLEMS.some((problem) => hasProblem(error, problem));
            if (isFirstInARow && !isExpected) report(error);
        },
    );
