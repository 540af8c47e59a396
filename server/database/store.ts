import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

export type Orm = PgDatabase<PgQueryResultHKT>;

export interface NamedQuery {
    name: string;
    text: string;
    values: unknown[];
}

/** A migrated database, embedded or PostgreSQL. */
export interface Store {
    orm: Orm;
    /** Runs outside any transaction; see statement.ts. */
    query: <Row extends object>(query: NamedQuery) => Promise<Row[]>;
    transact: <Result>(work: (orm: Orm) => Promise<Result>) => Promise<Result>;
    /** The regular upkeep that the database does not do by itself. */
    maintain?: () => Promise<void>;
    close: () => Promise<void>;
}
