import { ApiError } from '@src/data/api/client';

export type AccountProblem = ApiError['problem'] | 'device';

/** What is not the server's doing is the device's: its storage or its keychain. */
export const accountProblemOf = (error: unknown): AccountProblem =>
    error instanceof ApiError ? error.problem : 'device';
