// Runs this folder's tests, or those named, on PGlite or with --postgres on a temporary PostgreSQL.
// They use Node's runner because PGlite cannot load inside Jest's sandbox.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { startPostgres } from '../helpers/postgresCluster';

const main = async () => {
    const { values, positionals } = parseArgs({
        options: { postgres: { type: 'boolean' } },
        allowPositionals: true,
    });
    const files =
        positionals.length > 0
            ? positionals.map((name) => `${name}.test.ts`)
            : readdirSync(__dirname).filter((file) => file.endsWith('.test.ts'));
    const flags = ['--import=tsx', '--test', '--test-concurrency=2', '--test-reporter=spec'];
    const env = { ...process.env, TEST_CLUSTER_URL: values.postgres ? await startPostgres() : '' };
    const paths = files.map((file) => join(__dirname, file));
    const { status } = spawnSync(process.execPath, [...flags, ...paths], { env, stdio: 'inherit' });
    process.exitCode = status ?? 1;
};

void main();
