import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const SELF = "'self'";
const MADE_IN_PAGE = [SELF, 'blob:', 'data:'];

export const applyBrowserPolicy = async (server: FastifyInstance, origins?: string[]) => {
    // Fastify's own plugin would build these headers again for each request.
    const setHeaders = helmet({
        contentSecurityPolicy: {
            useDefaults: false,
            directives: {
                defaultSrc: MADE_IN_PAGE,
                // zod compiles its checks with `new Function`.
                scriptSrc: [SELF, "'unsafe-eval'"],
                styleSrc: [SELF, "'unsafe-inline'"],
                // The API's and Sentry's addresses are fixed by the build, unseen by the server.
                connectSrc: [...MADE_IN_PAGE, 'http:', 'https:'],
                objectSrc: ["'none'"],
                baseUri: [SELF],
                formAction: [SELF],
                frameAncestors: [SELF],
            },
        },
        // These belong to the proxy that ends TLS; over plain HTTP browsers reject them.
        strictTransportSecurity: false,
        crossOriginOpenerPolicy: false,
        originAgentCluster: false,
    });
    server.addHook('onRequest', (request, reply, done) =>
        setHeaders(request.raw, reply.raw, () => done()),
    );
    // Any origin is safe: there are no cookies, so a page can only use a token that it holds.
    await server.register(cors, {
        origin: origins ?? '*',
        methods: ['GET', 'POST', 'DELETE'],
        exposedHeaders: ['retry-after'],
        maxAge: 7200,
        strictPreflight: false,
    });
};
