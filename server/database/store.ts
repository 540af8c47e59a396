import type { PgDatabase, PgQueryResultHKT, PgTransactionConfig } from 'drizzle-orm/pg-core';

export type Orm = PgDatabase<PgQueryResultHKT>;

/** A migrated database, embedded or PostgreSQL. */
export interface Store {
    orm: Orm;
    transact: <Result>(
        work: (orm: Orm) => Promise<Result>,
        config?: PgTransactionConfig,
    ) => Promise<Result>;
    /** The regular upkeep that the database does not do by itself. */
    maintain?: () => Promise<void>;
    close: () => Promise<void>;
}
