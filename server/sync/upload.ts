import { setImmediate as letOthersRun } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import type { SyncAnswer, SyncResult } from '@src/core/api';
import type { Day } from '@src/core/calendar';
import { isSameCopy } from '@src/core/sessions/merge';
import type { Session } from '@src/core/sessions/session';
import { NO_TOTALS } from '@src/core/sessions/totals';

import type { Caller } from '../accounts/access';
import { describeProfile } from '../accounts/profile';
import { rankingDayOf, type ServiceContext } from '../context';
import type { Store } from '../database/store';
import { secondsElsewhere, withGlow } from '../ridge/glows';
import { changeAt, changesOf, readPage } from './download';
import { type Account, type Entry, postBatch, withEntries } from './ledger';
import { readAccount, saveAccount, type StoredAccount } from './storedAccount';
import { sessionsIn, type Submission, takeSlice } from './submissions';

interface Upload {
    sessions: unknown[];
    climbingSecondsLeft?: number;
    after?: string | null;
}

/** Works out from all its sessions what the first database format did not keep about an account. */
const countAfresh = async (store: Store, stored: StoredAccount, today: Day) => {
    const scores = stored.scores.map((score) => ({ ...score, meters: 0, cover: null }));
    let account: Account = { ...stored, totals: NO_TOTALS, scores };
    for (let after: number | undefined = 0; after !== undefined;) {
        const page = await readPage(store, stored.id, after);
        account = withEntries(account, [], page, today);
        after = page.at(-1)?.change;
        await letOthersRun();
    }
    await saveAccount(store, stored, account, []);
};

const withClimb = (account: Account, caller: Caller, seconds: number, time: number): Account => ({
    ...account,
    glows: withGlow(account.glows, caller.tokenHash, seconds, time),
    lastActiveAt: Math.max(account.lastActiveAt, seconds > 0 ? time : 0),
});

const postSlice = async (
    { store, now }: ServiceContext,
    caller: Caller,
    slice: Submission[],
    after: number | null,
    secondsLeft?: number,
) => {
    const sessionIds = [...new Set(sessionsIn(slice).map(({ id }) => id))];
    const wanted = { tokenHash: caller.tokenHash, sessionIds, after };
    for (;;) {
        const time = now();
        const today = rankingDayOf(time);
        const stored = await readAccount(store, wanted, today);
        if (!stored.isCounted) {
            await countAfresh(store, stored, today);
            continue;
        }
        const { results, entries, account: posted } = postBatch(stored, stored.held, slice, time);
        const account =
            secondsLeft === undefined ? posted : withClimb(posted, caller, secondsLeft, time);
        const isUnchanged = entries.length === 0 && isDeepStrictEqual(account.glows, stored.glows);
        if (isUnchanged || (await saveAccount(store, stored, account, entries))) {
            return { stored, account, entries, results, time };
        }
    }
};

/**
 * The page as it stands after the write, less what the client has just sent. It comes from the
 * same snapshot as the totals, so a client that takes it all holds exactly those.
 */
const newsOf = (
    { stored, account, entries }: Awaited<ReturnType<typeof postSlice>>,
    after: number,
    sent: Session[],
) => {
    const pageEnd = stored.page.at(-1)?.change ?? after;
    const isLastPage = pageEnd >= stored.lastChange;
    const writtenIds = new Set(entries.map(({ copy }) => copy.id));
    const untouched = stored.page.filter(({ copy }) => !writtenIds.has(copy.id));
    const isNews = ({ copy }: Entry) =>
        !sent.some((own) => own.id === copy.id && isSameCopy(own, copy));
    return {
        entries: [...untouched, ...(isLastPage ? entries : [])].filter(isNews),
        end: isLastPage ? account.lastChange : pageEnd,
    };
};

/** Each slice is saved on its own. That is safe because sending a session again changes nothing. */
export const acceptUpload = async (
    context: ServiceContext,
    caller: Caller,
    upload: Upload,
): Promise<SyncAnswer> => {
    const waiting = [...upload.sessions];
    const results: SyncResult[] = [];
    const sent: Session[] = [];
    let after = upload.after === undefined ? null : changeAt(upload.after, caller);
    for (;;) {
        const slice = takeSlice(waiting);
        const posting = await postSlice(context, caller, slice, after, upload.climbingSecondsLeft);
        results.push(...posting.results);
        sent.push(...sessionsIn(slice));
        const news = after === null ? undefined : newsOf(posting, after, sent);

        if (waiting.length === 0) {
            const { stored, account, time } = posting;
            const { totals, scores, glows, lastChange } = account;
            return {
                profile: describeProfile(stored, scores, rankingDayOf(time)),
                results,
                totals,
                climbingElsewhereSeconds: secondsElsewhere(glows, caller.tokenHash, time),
                changes: news && changesOf({ id: stored.id, lastChange }, news.entries, news.end),
            };
        }
        if (news?.entries.length === 0) after = news.end;
        await letOthersRun();
    }
};
