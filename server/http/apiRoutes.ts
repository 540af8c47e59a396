import type { FastifyInstance } from 'fastify';

import { signInRequestSchema } from '@src/core/api';

import { enterAccount, openAccount } from '../accounts/accounts';
import type { ServiceContext } from '../context';
import { purchaseRoutes } from '../purchase/purchaseRoutes';
import { parseRequest } from '../refusal';
import { addClimberRoutes } from './climberRoutes';
import { checkHealth } from './health';
import { ALLOWANCES, type Limiter } from './rateLimits';

interface ApiOptions {
    context: ServiceContext;
    limit: Limiter;
    env: NodeJS.ProcessEnv;
}

/** Clients often label every request as JSON, also one with no body. */
const readOnlyJson = (server: FastifyInstance) => {
    const parseJson = server.getDefaultJsonParser('error', 'error');
    server.removeAllContentTypeParsers();
    server.addContentTypeParser<string>(
        'application/json',
        { parseAs: 'string' },
        (request, body, done) => (body ? void parseJson(request, body, done) : done(null)),
    );
};

export const apiRoutes = async (server: FastifyInstance, { context, limit, env }: ApiOptions) => {
    readOnlyJson(server);
    server.addHook('onRequest', async (_request, reply) => {
        reply.header('cache-control', 'no-store');
    });
    server.addHook('onRequest', limit(ALLOWANCES.address));

    server.get('/health', () => checkHealth(context.store));

    server.post('/auth/sign-in', { onRequest: limit(ALLOWANCES.signIn) }, (request) => {
        const body = parseRequest(signInRequestSchema, request.body);
        return 'key' in body ? enterAccount(context, body.key) : openAccount(context);
    });

    await server.register(async (purchases) => {
        purchases.addHook('onRequest', limit(ALLOWANCES.purchase));
        await purchases.register(purchaseRoutes, { env });
    });

    await server.register((climbers, _options, done) => {
        addClimberRoutes(climbers, context, limit);
        done();
    });
};
