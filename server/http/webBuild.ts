import { existsSync } from 'node:fs';
import { join } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { Refusal } from '../refusal';

const HASHED_FILE = /[.-][\da-f]{32}(@\dx)?\.[\w.]+$/;

export const hasWebBuild = (folder: string): boolean => existsSync(join(folder, 'index.html'));

export const serveWebBuild = async (server: FastifyInstance, folder: string) => {
    const isBuilt = hasWebBuild(folder);
    if (isBuilt) {
        await server.register(fastifyStatic, {
            root: folder,
            dotfiles: 'ignore',
            // The build leaves a .br and a .gz beside each file that gains by it.
            preCompressed: true,
            cacheControl: false,
            setHeaders: (response, path) => {
                const age = HASHED_FILE.test(path) ? 'max-age=31536000, immutable' : 'no-cache';
                response.setHeader('cache-control', `public, ${age}`);
                response.setHeader('vary', 'accept-encoding');
            },
        });
    }

    server.setNotFoundHandler((request, reply) => {
        // The app routes in the browser, so a reload on any screen needs the same page.
        const isPageLoad =
            request.method === 'GET' && request.headers.accept?.includes('text/html');
        if (isPageLoad && isBuilt) return reply.sendFile('index.html');
        throw new Refusal(404, 'not_found', 'No such address.');
    });
};
