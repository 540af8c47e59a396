import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { RANKING_SCOPES, syncRequestSchema } from '@src/core/api';

import { eraseAccount, profileOfToken, revokeToken } from '../accounts/accounts';
import type { ServiceContext } from '../context';
import type { ProfileRow } from '../database/tables';
import { notSignedIn, parseRequest } from '../refusal';
import { readNearby } from '../ridge/nearby';
import { readRankings } from '../ridge/rankings';
import { readChanges } from '../sync/download';
import { acceptUpload } from '../sync/upload';
import { ALLOWANCES, type Limiter } from './rateLimits';

// Holds a full batch of the largest valid sessions.
const SYNC_BODY_LIMIT = 5 * 1024 * 1024;

const changesQuerySchema = z.object({ after: z.string().optional() });
const rankingsQuerySchema = z.object({ scope: z.enum(RANKING_SCOPES) });

const tokenOf = (request: FastifyRequest): string => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw notSignedIn();
    return token;
};

const climberOf = (request: FastifyRequest) => request.getDecorator<ProfileRow>('climber');

/** The routes that need a token. It is checked before any body is read. */
export const addClimberRoutes = (
    server: FastifyInstance,
    context: ServiceContext,
    limit: Limiter,
): void => {
    server.decorateRequest('climber');
    server.addHook('onRequest', async (request) => {
        request.setDecorator('climber', await profileOfToken(context, tokenOf(request)));
    });
    server.addHook(
        'onRequest',
        limit(ALLOWANCES.account, (request) => climberOf(request).id),
    );

    server.post('/auth/sign-out', async (request, reply) => {
        await revokeToken(context, tokenOf(request));
        return reply.code(204).send();
    });

    server.delete('/account', async (request, reply) => {
        await eraseAccount(context, climberOf(request).id);
        return reply.code(204).send();
    });

    server.post('/sessions/sync', { bodyLimit: SYNC_BODY_LIMIT }, async (request, reply) => {
        const upload = parseRequest(syncRequestSchema, request.body);
        const answer = await acceptUpload(context, climberOf(request).id, upload);
        const hasRefusals = answer.results.some((result) => 'error' in result);
        return reply.code(hasRefusals ? 422 : 200).send(answer);
    });

    server.get('/sessions', (request) => {
        const { after } = parseRequest(changesQuerySchema, request.query);
        return readChanges(context, climberOf(request), after);
    });

    server.get('/ridge/nearby', (request) => readNearby(context, climberOf(request)));

    server.get('/rankings', (request) => {
        const { scope } = parseRequest(rankingsQuerySchema, request.query);
        return readRankings(context, climberOf(request).id, scope);
    });
};
