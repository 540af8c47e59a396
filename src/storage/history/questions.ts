import type { Day } from '@src/core/calendar';

import * as queries from './queries';

export type Ask = <Answer>(
    question: (snapshot: queries.Snapshot) => Answer | Promise<Answer>,
) => Promise<Answer>;

export const historyQuestions = (ask: Ask) => ({
    sessionsBetween: (from: Day, to: Day) =>
        ask((snapshot) => queries.sessionsBetween(snapshot, from, to)),
    newestSessions: (count: number) => ask((snapshot) => queries.newestSessions(snapshot, count)),
    allSessions: () => ask(queries.allSessions),
    finds: () => ask(queries.findsOf),
    timeAtHeight: (heightM: number) => ask((snapshot) => queries.timeAtHeight(snapshot, heightM)),
});
