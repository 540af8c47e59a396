import type { Logbook } from '@src/storage/logbook.types';

import type { AccountClient } from '../account/accountClient';
import { hasProblem } from '../api/apiRequest';
import { createBackoffRunner } from './backoffRunner';
import { exchangeSessions } from './exchange';

const EXPECTED_PROBLEMS = ['unreachable', 'unauthorized', 'rateLimited'] as const;

interface SyncParts {
    account: AccountClient;
    logbook: Logbook;
    climbingSecondsLeft: () => number;
    onSynced: () => void;
    report: (error: unknown, place: string) => void;
}

/** Returns the function that asks for a sync. It never rejects, and nothing needs to wait for it. */
export const createSync = ({
    account,
    logbook,
    climbingSecondsLeft,
    onSynced,
    report,
}: SyncParts) => {
    let hasReported = false;
    return createBackoffRunner(
        async () => {
            const used = account.credentials.getState();
            if (!used?.token || !logbook.isWriter()) return;
            const isCurrent = () => account.credentials.getState()?.token === used.token;
            const ensureCurrent = () => {
                if (!isCurrent()) throw new Error('The account changed during a sync');
            };
            try {
                await exchangeSessions({
                    logbook,
                    displayName: used.displayName,
                    climbingSecondsLeft,
                    ensureCurrent,
                    request: (call) => {
                        ensureCurrent();
                        return account.request(call);
                    },
                    logRefusal: (id, code) =>
                        report(new Error(`Session ${id} was refused: ${code}`), 'sync'),
                });
            } catch (error) {
                if (isCurrent()) throw error;
                return;
            }
            hasReported = false;
            onSynced();
        },
        (error) => {
            const isExpected = EXPECTED_PROBLEMS.some((problem) => hasProblem(error, problem));
            if (isExpected || hasReported) return;
            hasReported = true;
            report(error, 'sync');
        },
    );
};
