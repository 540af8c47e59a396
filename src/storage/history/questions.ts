import type { Day } from '@src/core/calendar';
import type { DayRange } from '@src/core/records/periods';
import type { SubjectId } from '@src/core/records/subjects';

import * as queries from './queries';
import * as subjectQueries from './subjectQueries';

export type Ask = <Answer>(
    question: (snapshot: queries.Snapshot) => Answer | Promise<Answer>,
) => Promise<Answer>;

export const historyQuestions = (ask: Ask) => ({
    sessionsBetween: (from: Day, to: Day) =>
        ask((snapshot) => queries.sessionsBetween(snapshot, from, to)),
    newestSessions: (days: DayRange, count: number) =>
        ask((snapshot) => queries.newestSessions(snapshot, days, count)),
    climbedDays: () => ask(queries.climbedDays),
    allSessions: () => ask(queries.allSessions),
    subjectNames: () => ask(subjectQueries.subjectNames),
    recentSubjectNames: () => ask(subjectQueries.recentSubjectNames),
    subjectOrder: () => ask(subjectQueries.subjectOrder),
    monthShares: (from: Day, to: Day) =>
        ask((snapshot) => subjectQueries.monthShares(snapshot, from, to)),
    sessionsOfSubject: (id: SubjectId) =>
        ask((snapshot) => subjectQueries.sessionsOfSubject(snapshot, id)),
    finds: () => ask(queries.findsOf),
    timeAtHeight: (heightM: number) => ask((snapshot) => queries.timeAtHeight(snapshot, heightM)),
});
