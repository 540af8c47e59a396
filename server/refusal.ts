import type { z } from 'zod';

/** A request that is turned down, in words that are safe to send to the client. */
export class Refusal extends Error {
    constructor(
        readonly status: number,
        readonly code: string,
        message: string,
    ) {
        super(message);
    }
}

export const notSignedIn = (): Refusal =>
    new Refusal(401, 'unauthorized', 'The token is missing or no longer valid. Sign in again.');

export const storageFull = (): Refusal =>
    new Refusal(503, 'storage_full', "The server's disk is full. Try again later.");

export const firstProblemOf = ({ issues: [issue] }: z.ZodError): string =>
    [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');

export const parseRequest = <Value>(schema: z.ZodType<Value>, input: unknown): Value => {
    const result = schema.safeParse(input);
    if (!result.success) throw new Refusal(400, 'invalid_request', firstProblemOf(result.error));
    return result.data;
};
