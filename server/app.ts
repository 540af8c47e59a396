import fastifyStatic from '@fastify/static';
import fastify, { type FastifyInstance } from 'fastify';

import type { ServerSettings } from './settings';

export const buildServer = async (settings: ServerSettings): Promise<FastifyInstance> => {
    const server = fastify();
    server.get('/health', () => ({ status: 'ok' }));
    await server.register(fastifyStatic, { root: settings.WEB_DIR });

    server.setNotFoundHandler((request, reply) => {
        // The app routes in the browser, so a reload on any screen needs the same page.
        const isPageLoad =
            request.method === 'GET' && request.headers.accept?.includes('text/html');
        if (isPageLoad) return reply.sendFile('index.html');
        return reply.code(404).send({ error: { code: 'not_found', message: 'No such address.' } });
    });
    return server;
};
