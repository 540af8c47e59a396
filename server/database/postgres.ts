import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, type ClientConfig, Pool } from 'pg';

import { MIGRATIONS_DIR } from '../paths';
import type { Store } from './store';

const MIGRATION_LOCK = 3776;
const CONNECT_TIMEOUT_MS = 5000;
const WORK_TIMEOUT_MS = 15_000;

// pg ends the process over an unheard error. A query on a dropped connection fails by itself.
const ignoreDrop = () => undefined;

const migrateInTurn = async (config: ClientConfig) => {
    const client = new Client(config).on('error', ignoreDrop);
    try {
        await client.connect();
        await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
        await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
    } finally {
        await client.end();
    }
};

export const openPostgres = async (connectionString: string): Promise<Store> => {
    const config = {
        connectionString,
        connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
        keepAlive: true,
    };
    await migrateInTurn(config);

    const pool = new Pool({
        ...config,
        statement_timeout: WORK_TIMEOUT_MS,
        // An instance that vanishes must not keep its row locks.
        idle_in_transaction_session_timeout: WORK_TIMEOUT_MS,
    });
    pool.on('error', ignoreDrop).on('connect', (client) => client.on('error', ignoreDrop));

    return {
        orm: drizzle(pool),
        // Drizzle, given the pool, never returns a connection on which BEGIN failed.
        transact: async (work, transactionConfig) => {
            const client = await pool.connect();
            try {
                return await drizzle(client).transaction(work, transactionConfig);
            } finally {
                client.release();
            }
        },
        close: () => pool.end(),
    };
};
