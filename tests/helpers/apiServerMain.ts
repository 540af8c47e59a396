// The process that apiServer.ts starts.
import { PGlite } from '@electric-sql/pglite';

import { storeOnPglite } from '../../server/database/embedded';
import { runServer } from '../../server/run';
import { serveDatabaseCopy } from './databaseCopy';
import { seedClimber } from './seedClimber';

void runServer(async () => {
    const database = await PGlite.create();
    const store = await storeOnPglite(database);
    for (const climber of JSON.parse(process.argv[2])) {
        await seedClimber({ store, now: Date.now }, climber);
    }
    console.log(`Copies at ${await serveDatabaseCopy(database)}`);
    return store;
});
