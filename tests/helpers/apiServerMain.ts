// The process that apiServer.ts starts.
import { PGlite } from '@electric-sql/pglite';

import { storeOnPglite } from '../../server/database/embedded';
import { runServer } from '../../server/run';
import { seedClimber } from './seedClimber';

void runServer(async () => {
    const store = await storeOnPglite(await PGlite.create());
    for (const climber of JSON.parse(process.argv[2])) {
        await seedClimber({ store, now: Date.now }, climber);
    }
    return store;
});
