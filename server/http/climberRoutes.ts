import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import {
    ACCOUNT_DELETED,
    RANKING_SCOPES,
    type RidgeAnswer,
    syncRequestSchema,
} from '@src/core/api';

import { type Caller, callerOf } from '../accounts/access';
import { eraseAccount, replaceKey, signOut } from '../accounts/accounts';
import { hashOfSecret } from '../accounts/secrets';
import type { ServiceContext } from '../context';
import { notSignedIn, parseRequest, Refusal } from '../refusal';
import { readLights } from '../ridge/nearby';
import { readRanking } from '../ridge/rankings';
import { readChanges } from '../sync/download';
import { acceptUpload } from '../sync/upload';
import { answerError } from './errorAnswers';
import { ALLOWANCES, type Limiter } from './rateLimits';

// Holds a full batch of the largest valid sessions.
const SYNC_BODY_LIMIT = 6 * 1024 * 1024;

const changesQuerySchema = z.object({ after: z.string().optional() });
const rankingsQuerySchema = z.object({ scope: z.enum(RANKING_SCOPES) });

const tokenOf = (request: FastifyRequest): string => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw notSignedIn();
    return token;
};

const climberOf = (request: FastifyRequest) => request.getDecorator<Caller>('climber');

/** The routes that need a token. It is checked before any body is read. */
export const addClimberRoutes = (
    server: FastifyInstance,
    context: ServiceContext,
    limit: Limiter,
): void => {
    server.decorateRequest('climber');
    // The web app has a page at /ridge too. A browser that opens an address sends no token.
    server.addHook('onRequest', (request, reply, done) => {
        const { authorization, accept } = request.headers;
        if (request.method === 'GET' && !authorization && accept?.includes('text/html'))
            reply.removeHeader('cache-control').callNotFound();
        else done();
    });
    server.addHook('onRequest', async (request) => {
        request.setDecorator(
            'climber',
            await callerOf(context.store, hashOfSecret(tokenOf(request))),
        );
    });
    server.addHook(
        'onRequest',
        limit(ALLOWANCES.account, (request) => climberOf(request).id),
    );

    server.post('/auth/sign-out', async (request, reply) => {
        await signOut(context, climberOf(request));
        return reply.code(204).send();
    });

    server.post('/auth/replace-key', (request) => replaceKey(context, climberOf(request)));

    server.delete('/account', {
        handler: async (request, reply) => {
            await eraseAccount(context, climberOf(request));
            return reply.code(204).send();
        },
        // Whoever lost the first answer gets it again.
        errorHandler: (error, request, reply) => {
            if (error instanceof Refusal && error.code === ACCOUNT_DELETED) reply.code(204).send();
            else answerError(error, request, reply);
        },
    });

    server.post('/sessions/sync', { bodyLimit: SYNC_BODY_LIMIT }, async (request, reply) => {
        const upload = parseRequest(syncRequestSchema, request.body);
        const answer = await acceptUpload(context, climberOf(request), upload);
        const hasRefusals = answer.results.some((result) => 'error' in result);
        return reply.code(hasRefusals ? 422 : 200).send(answer);
    });

    server.get('/sessions', (request) => {
        const { after } = parseRequest(changesQuerySchema, request.query);
        return readChanges(context, climberOf(request), after);
    });

    const lightsFor = (request: FastifyRequest) => readLights(context, climberOf(request));
    const rankingFor = (request: FastifyRequest) => {
        const { scope } = parseRequest(rankingsQuerySchema, request.query);
        return readRanking(context, climberOf(request).id, scope);
    };
    server.get('/ridge', async (request): Promise<RidgeAnswer> => ({
        ...(await rankingFor(request)),
        lights: await lightsFor(request),
    }));
    server.get('/ridge/nearby', async (request) => ({ lights: await lightsFor(request) }));
    server.get('/rankings', async (request) => (await rankingFor(request)).ranking);
};
