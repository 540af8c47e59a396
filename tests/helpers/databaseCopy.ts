import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { PGlite } from '@electric-sql/pglite';

const TABLES = `
    select table_name as name, string_agg(quote_ident(column_name), ',') as columns
    from information_schema.columns
    where table_schema = 'public' and is_generated = 'NEVER' group by table_name`;

/** Lets a test copy the database (`/copy`) and put that copy back (`/restore`). Gives the address. */
export const serveDatabaseCopy = async (database: PGlite): Promise<string> => {
    const { rows: tables } = await database.query<{ name: string; columns: string }>(TABLES);
    const forEachTable = (sqlOf: (table: (typeof tables)[number]) => string) =>
        tables.map(sqlOf).join(';');
    const scripts = {
        '/copy': `drop schema if exists copy cascade; create schema copy;
            ${forEachTable(({ name }) => `create table copy.${name} as table ${name}`)}`,
        // As a replica, so that no foreign key or trigger has a say.
        '/restore': `set local session_replication_role = replica;
            ${forEachTable(({ name }) => `delete from ${name}`)};
            ${forEachTable(({ name, columns }) => `insert into ${name} (${columns}) select ${columns} from copy.${name}`)}`,
    };
    const server = createServer((request, response) => {
        void database.transaction((tx) => tx.exec(scripts[request.url])).then(() => response.end());
    });
    server.on('connection', (socket) => socket.unref());
    await once(server.listen(0, '127.0.0.1').unref(), 'listening');
    return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
};
