import compress from '@fastify/compress';
import fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';

import type { ServiceContext } from './context';
import { apiRoutes } from './http/apiRoutes';
import { applyBrowserPolicy } from './http/browserPolicy';
import { answerBrokenHttp, answerError } from './http/errorAnswers';
import { limiterFor } from './http/rateLimits';
import { serveWebBuild } from './http/webBuild';
import { readServerSettings } from './settings';

const BODY_LIMIT = 64 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;
// Small answers gain less from compression than it costs.
const COMPRESS_FROM_BYTES = 16 * 1024;

// Only the route's pattern, since a client can put anything into an address or a header.
const describeRequest = ({ method, routeOptions }: FastifyRequest) => ({
    method,
    url: routeOptions.url,
});

export const buildServer = async (
    env: NodeJS.ProcessEnv,
    context: ServiceContext,
): Promise<FastifyInstance> => {
    const settings = readServerSettings(env);
    const server = fastify({
        logger: {
            level: settings.LOG_LEVEL,
            stream: process.stderr,
            serializers: { req: describeRequest },
        },
        trustProxy: settings.TRUST_PROXY ?? false,
        bodyLimit: BODY_LIMIT,
        requestTimeout: REQUEST_TIMEOUT_MS,
        return503OnClosing: false,
        frameworkErrors: answerError,
        clientErrorHandler: answerBrokenHttp,
    });
    server.setErrorHandler(answerError);

    await applyBrowserPolicy(server, settings.CORS_ORIGINS);
    await server.register(compress, {
        threshold: COMPRESS_FROM_BYTES,
        globalDecompression: false,
    });
    const limit = await limiterFor(server, settings.RATE_LIMITS === 'on');
    await server.register(apiRoutes, { context, limit, env });
    await serveWebBuild(server, settings.WEB_DIR);
    return server;
};
