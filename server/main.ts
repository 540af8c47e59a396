import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { buildServer } from './app';
import { readServerSettings } from './settings';

const main = async () => {
    const settings = readServerSettings(process.env);
    if (!existsSync(join(settings.WEB_DIR, 'index.html'))) {
        console.warn(`No web build in ${settings.WEB_DIR}. Make one with "npm run build".`);
    }

    const server = await buildServer(settings);
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
    const address = await server.listen({ port: settings.PORT, host: settings.HOST });
    console.log(`Listening on ${address}`);
};

main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
});
