import { fillPlaceholders, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';

import type { Store } from './store';

/** Goes into the statement's text, where the planner can see it. */
export const constant = (value: number): SQL => sql.raw(String(value));

/**
 * A query of a busy route: built once, and planned once per PostgreSQL connection.
 * Select a bigint as float8 or inside JSON, which both drivers read as a number.
 */
export const statement = <Values extends Record<keyof Values, unknown>, Row extends object>(
    name: string,
    write: (given: (name: keyof Values & string) => Placeholder) => SQL,
) => {
    const { sql: text, params } = new PgDialect().sqlToQuery(write(sql.placeholder));
    return (store: Store, values: Values): Promise<Row[]> =>
        store.query<Row>({ name, text, values: fillPlaceholders(params, values) });
};

/** For a select that has no filter at its top. */
export const onlyRowOf = <Row>([row]: Row[]): Row => {
    if (!row) throw new Error('The query gave no row');
    return row;
};
