import { z } from 'zod';

import { PERIOD_KINDS } from '@src/core/records/periods';
import {
    minutesBySubject,
    type Share,
    sharesOf,
    type SubjectId,
    subjectsIn,
} from '@src/core/records/subjects';
import type { Session } from '@src/core/sessions/session';

// The whole index is one value, rewritten after each climb.
const MOST_NAME_CHARS = 120;

/** Lets a year's totals and the picker do without the page. Joined lists cost nothing to load. */
export const pageSubjectsSchema = z.object({
    /** Joined, in order of first use. */
    subjectIds: z.string(),
    /** A line for each month: its first day, then the minutes of each of those subjects. */
    months: z.string(),
    /** A line each, newest first. Empty if they are too long, and then only the page has them. */
    subjectNames: z.string(),
});

type PageSubjects = z.infer<typeof pageSubjectsSchema>;

export const describeSubjects = (sessions: readonly Session[]): PageSubjects => {
    const shares = sharesOf(sessions).map((share) => ({
        ...share,
        day: PERIOD_KINDS.month.around(share.day).from,
    }));
    const ids = [...minutesBySubject(shares).keys()];
    const names = [...subjectsIn(sessions).values()].join('\n');
    return {
        subjectIds: ids.join(),
        months: [...new Set(shares.map(({ day }) => day))]
            .map((month) => {
                const totals = minutesBySubject(shares.filter(({ day }) => day === month));
                return [month, ...ids.map((id) => totals.get(id) ?? 0)].join();
            })
            .join('\n'),
        subjectNames: names.length > MOST_NAME_CHARS ? '' : names,
    };
};

export const subjectIdsOf = ({ subjectIds }: PageSubjects): SubjectId[] =>
    subjectIds === '' ? [] : subjectIds.split(',');

/** Each is dated the first of its month. */
export const monthSharesOf = (page: PageSubjects): Share[] => {
    const ids = subjectIdsOf(page);
    return page.months.split('\n').flatMap((line) => {
        const [day = 0, ...totals] = line.split(',').map(Number);
        return ids
            .map((subjectId, position) => ({ day, subjectId, minutes: totals[position] ?? 0 }))
            .filter(({ minutes }) => minutes > 0);
    });
};
