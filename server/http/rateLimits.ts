import rateLimit, { type CreateRateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { MINUTE_MS } from '@src/core/calendar';

import { Refusal } from '../refusal';

/** Requests a minute. One address may be a whole school that signs up in the same lesson. */
export const ALLOWANCES = { address: 12_000, signIn: 600, purchase: 1200, account: 300 };

export type Limiter = (
    allowance: number,
    keyOf?: CreateRateLimitOptions['keyGenerator'],
) => (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

/** Each hook that the limiter makes counts on its own, by address unless it is given a key. */
export const limiterFor = async (server: FastifyInstance, isOn: boolean): Promise<Limiter> => {
    if (!isOn) return () => () => Promise.resolve();
    await server.register(rateLimit, { global: false, timeWindow: MINUTE_MS });

    return (max, keyGenerator) => {
        const count = server.createRateLimit({ max, ...(keyGenerator && { keyGenerator }) });
        return async (request, reply) => {
            const usage = await count(request);
            if (usage.isAllowed || !usage.isExceeded) return;
            reply.header('retry-after', usage.ttlInSeconds);
            const message = `Too many requests. Try again in ${usage.ttlInSeconds} s.`;
            throw new Refusal(429, 'rate_limited', message);
        };
    };
};
