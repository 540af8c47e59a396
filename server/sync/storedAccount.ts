// A sync reads an account in one statement and saves it in another, with no transaction around
// them. The save does nothing if the account's revision has moved on, and the sync then reads again.
import { sql } from 'drizzle-orm';

import type { Day } from '@src/core/calendar';

import { refusalOfSecret } from '../accounts/access';
import { statement } from '../database/statement';
import type { Store } from '../database/store';
import { firstKeptDay } from '../ridge/boards';
import { glowColumnsOf } from '../ridge/glows';
import { addCounts, countsOf } from '../ridge/histogram';
import { isKeptScore, metersOn } from '../ridge/scores';
import { ENTRY_COLUMNS, pageAfter } from './download';
import type { Account, Entry } from './ledger';

export interface StoredAccount extends Account {
    id: string;
    displayName: string;
    revision: number;
    /** False for an account of the first format, until its next sync. */
    isCounted: boolean;
    /** The entries that were asked for by id. */
    held: Entry[];
    /** The first page of changes after the number that was asked for. */
    page: Entry[];
}

interface Wanted {
    tokenHash: string;
    sessionIds: string[];
    /** Null asks for no page. */
    after: number | null;
}

const findAccount = statement<Wanted & { firstDay: Day }, StoredAccount>(
    'find_account',
    (given) => sql`
        select id, display_name as "displayName", revision::float8, glows,
            last_change::float8 as "lastChange", stored_bytes::float8 as "storedBytes",
            coalesce(extract(epoch from last_active_at) * 1000, 0)::float8 as "lastActiveAt",
            digest is not null as "isCounted",
            json_build_object(
                'count', session_count, 'meters', cumulative_meters, 'digest', digest
            ) as totals,
            (select coalesce(json_agg(kept), '[]') from (
                select scope, period, meters, cover from scores
                where profile_id = profiles.id and ${isKeptScore(given('firstDay'))}
            ) as kept) as scores,
            (select coalesce(json_agg(entry), '[]')
                from unnest(${given('sessionIds')}::uuid[]) as wanted(id), lateral (
                    select ${ENTRY_COLUMNS} from sessions
                    where profile_id = profiles.id and id = wanted.id limit 1
                ) as entry) as held,
            ${pageAfter(sql`profiles.id`, given('after'))} as page
        from tokens join profiles on id = profile_id
        where hash = ${given('tokenHash')}`,
);

export const readAccount = async (store: Store, wanted: Wanted, today: Day) => {
    const [account] = await findAccount(store, { ...wanted, firstDay: firstKeptDay(today) });
    if (!account) throw await refusalOfSecret(store.orm, wanted.tokenHash);
    return account;
};

const valuesToSave = (stored: StoredAccount, account: Account, entries: Entry[]) => {
    const scores = account.scores.filter((score) => !stored.scores.includes(score));
    const moves = scores.map((score) => ({
        board: score,
        from: metersOn(stored.scores, score),
        to: score.meters,
    }));
    const { glows, climbingUntil } = glowColumnsOf(account.glows);
    return {
        id: stored.id,
        revision: stored.revision,
        ...account.totals,
        storedBytes: account.storedBytes,
        lastChange: account.lastChange,
        lastActiveAt: account.lastActiveAt > 0 ? new Date(account.lastActiveAt) : null,
        climbingUntil,
        glows: JSON.stringify(glows),
        entries: JSON.stringify(entries),
        scores: JSON.stringify(scores),
        ...countsOf(stored.id, moves),
    };
};

const writeAccount = statement<ReturnType<typeof valuesToSave>, { id: string }>(
    'write_account',
    (given) => sql`
        with saved as (
            update profiles set revision = revision + 1,
                cumulative_meters = ${given('meters')}, session_count = ${given('count')},
                digest = ${given('digest')}, stored_bytes = ${given('storedBytes')},
                last_change = ${given('lastChange')}, last_active_at = ${given('lastActiveAt')},
                glows = ${given('glows')}::text::jsonb, climbing_until = ${given('climbingUntil')}
            where id = ${given('id')} and revision = ${given('revision')}
            returning id
        ), counted as (
            ${addCounts(given, sql`exists (table saved)`)}
        ), scored as (
            insert into scores (profile_id, scope, period, meters, cover)
            select saved.id, scope, period, meters, cover
            from saved, jsonb_populate_recordset(null::scores, ${given('scores')}::text::jsonb)
            on conflict (profile_id, scope, period)
                do update set meters = excluded.meters, cover = excluded.cover
        ), filed as (
            insert into sessions (profile_id, id, copy, change, bytes, early_minutes)
            select saved.id, (copy ->> 'id')::uuid, entry.*
            from saved, jsonb_to_recordset(${given('entries')}::text::jsonb)
                as entry(copy jsonb, change bigint, bytes int, "earlyMinutes" smallint[])
            on conflict (profile_id, id) do update set copy = excluded.copy,
                change = excluded.change, bytes = excluded.bytes,
                early_minutes = excluded.early_minutes
        )
        table saved`,
);

/** Saves all of it, or nothing and returns false if the account has changed since it was read. */
export const saveAccount = async (
    store: Store,
    stored: StoredAccount,
    account: Account,
    entries: Entry[],
): Promise<boolean> =>
    (await writeAccount(store, valuesToSave(stored, account, entries))).length > 0;
