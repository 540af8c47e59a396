import type { z } from 'zod';

import { ACCOUNT_DELETED, errorAnswerSchema } from '@src/core/api';
import { parseStored } from '@src/storage/keyValueStore';

const TIMEOUT_MS = 20_000;

export type ApiProblem =
    | 'unreachable'
    | 'unauthorized'
    | 'accountGone'
    | 'refused'
    | 'rateLimited'
    | 'serverFault'
    | 'noServer';

export class ApiError extends Error {
    constructor(
        readonly problem: ApiProblem,
        readonly status?: number,
        /** Set only if the answer was our server's own error. */
        readonly code?: string,
    ) {
        super([problem, status, code].filter(Boolean).join(' '));
    }
}

export const hasProblem = (error: unknown, problem: ApiProblem): error is ApiError =>
    error instanceof ApiError && error.problem === problem;

export type Problem = ApiProblem | 'device';

/** What is not the server's doing is the device's: its storage or its keychain. */
export const problemOf = (error: unknown): Problem =>
    error instanceof ApiError ? error.problem : 'device';

export interface ApiCall<Answer> {
    method: 'GET' | 'POST' | 'DELETE';
    path: string;
    body?: unknown;
    token?: string;
    /** An empty body is checked as undefined. */
    answer: z.ZodType<Answer>;
}

export type ApiRequest = <Answer>(call: ApiCall<Answer>) => Promise<Answer>;

const problemOfAnswer = (status: number, code?: string): ApiProblem => {
    if (status === 401) return code === ACCOUNT_DELETED ? 'accountGone' : 'unauthorized';
    if (status === 429) return 'rateLimited';
    return status >= 400 && status < 500 ? 'refused' : 'serverFault';
};

export const createApiRequest =
    (address: string, send: typeof fetch): ApiRequest =>
    async ({ method, path, body, token, answer }) => {
        if (address === '') throw new ApiError('noServer');
        const headers: Record<string, string> = {};
        if (body !== undefined) headers['content-type'] = 'application/json';
        if (token !== undefined) headers.authorization = `Bearer ${token}`;

        // Android's HTTP client would wait for ever.
        const abort = new AbortController();
        const timeout = setTimeout(() => abort.abort(), TIMEOUT_MS);
        let response: Response;
        let text: string;
        try {
            const init = { method, headers, body: JSON.stringify(body), signal: abort.signal };
            response = await send(address.replace(/\/+$/, '') + path, init);
            text = await response.text();
        } catch {
            throw new ApiError('unreachable');
        } finally {
            clearTimeout(timeout);
        }

        const { ok, status } = response;
        if (status === 204 && answer.safeParse(undefined).success) return answer.parse(undefined);
        // A sync that is refused in part is still answered in full.
        const parsed = ok || status === 422 ? parseStored(text, answer) : undefined;
        if (parsed !== undefined) return parsed;
        const code = parseStored(text, errorAnswerSchema)?.error.code;
        throw new ApiError(problemOfAnswer(status, code), status, code);
    };
