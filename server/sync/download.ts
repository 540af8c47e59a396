import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Changes } from '@src/core/api';
import { toWireSession } from '@src/core/sessions/wire';

import type { Caller } from '../accounts/access';
import type { ServiceContext } from '../context';
import { constant, onlyRowOf, statement } from '../database/statement';
import type { Store } from '../database/store';
import { Refusal } from '../refusal';
import type { Entry } from './ledger';

const PAGE_SIZE = 500;
// Ends a page of unusually large sessions early, since others wait while it is put together.
const PAGE_BYTES = 500_000;

const CURSOR = /^([\da-f-]{36})\.(\d{1,16})$/;

export const ENTRY_COLUMNS = sql`copy, change, bytes, early_minutes as "earlyMinutes"`;

/**
 * A JSON array of entries. An account's writes take turns, so none commits behind a cursor.
 * `change > 0` is the condition of the index.
 */
export const pageAfter = (profileId: SQLWrapper, after: SQLWrapper): SQL => sql`(
    select coalesce(json_agg(entry order by change), '[]') from (
        select ${ENTRY_COLUMNS}, sum(bytes) over (order by change) - bytes as start
        from sessions where profile_id = ${profileId} and change > 0 and change > ${after}
        order by change limit ${constant(PAGE_SIZE)}
    ) as entry
    where start < ${constant(PAGE_BYTES)})`;

const findPage = statement<{ id: string; after: number }, { page: Entry[] }>(
    'find_page',
    (given) => sql`select ${pageAfter(given('id'), given('after'))} as page`,
);

export const readPage = async (store: Store, id: string, after: number): Promise<Entry[]> =>
    onlyRowOf(await findPage(store, { id, after })).page;

/** Another account's cursor, or one that is ahead of a restored database, starts over. */
export const changeAt = (cursor: string | null, caller: Caller): number => {
    const [, profileId, change] = CURSOR.exec(cursor ?? '') ?? [];
    return profileId === caller.id && Number(change) <= caller.lastChange ? Number(change) : 0;
};

/** The answer for entries that bring a client up to the change numbered `end`. */
export const changesOf = (
    { id, lastChange }: Pick<Caller, 'id' | 'lastChange'>,
    entries: Entry[],
    end: number,
): Changes => ({
    sessions: entries.map(({ copy }) => toWireSession(copy)),
    cursor: `${id}.${end}`,
    hasMore: end < lastChange,
});

export const readChanges = async (
    { store }: ServiceContext,
    caller: Caller,
    cursor = '',
): Promise<Changes> => {
    if (cursor && !CURSOR.test(cursor)) {
        throw new Refusal(400, 'invalid_cursor', 'Send a cursor as it came, or none.');
    }
    const after = changeAt(cursor, caller);
    const page = await readPage(store, caller.id, after);
    return changesOf(caller, page, page.at(-1)?.change ?? after);
};
