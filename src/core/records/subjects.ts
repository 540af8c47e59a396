import type { Day } from '../calendar';
import { seededRandom } from '../seededRandom';
import { metersByDay } from '../sessions/minutes';
import type { Session } from '../sessions/session';

/** Short, so that the index can hold one for each subject of each page. */
export type SubjectId = string;

export const NO_SUBJECT: SubjectId = '-';

/** What spellings that differ only in case, width or spacing have in common. */
export const plainSpellingOf = (name: string): string =>
    // By way of capitals, which also joins ß with ss.
    name.normalize('NFKC').toUpperCase().toLowerCase().replace(/\s/g, '');

/** Two different subjects share an id about once in four billion. */
export const subjectIdOf = (name: string | null): SubjectId =>
    name === null ? NO_SUBJECT : (seededRandom(plainSpellingOf(name))() * 2 ** 32).toString(36);

export const subjectNameOf = ({ subject }: Session): string | null => subject?.name ?? null;

export type SubjectNames = Map<SubjectId, string>;

/** Keeps the first spelling of each subject, in the order given. */
export const distinctSubjects = (spellings: readonly (string | null)[]): SubjectNames => {
    const names: SubjectNames = new Map();
    for (const name of new Set(spellings)) {
        const id = subjectIdOf(name);
        if (name !== null && !names.has(id)) names.set(id, name);
    }
    return names;
};

/** The most recently climbed first, each as it was last spelt. */
export const subjectsIn = (sessions: readonly Session[]): SubjectNames =>
    distinctSubjects(
        sessions
            .filter(({ deleted }) => !deleted)
            .sort((left, right) => right.startedAt - left.startedAt)
            .map(subjectNameOf),
    );

/** Minutes that count for one subject on one day. Every total in Records is a sum of these. */
export interface Share {
    day: Day;
    subjectId: SubjectId;
    minutes: number;
}

/** Deleted sessions have none. */
export const sharesOf = (sessions: readonly Session[]): Share[] =>
    sessions
        .filter(({ deleted }) => !deleted)
        .flatMap((session) => {
            const subjectId = subjectIdOf(subjectNameOf(session));
            return [...metersByDay(session)].map(([day, minutes]) => ({ day, subjectId, minutes }));
        });

/** In the order in which the subjects first appear. */
export const minutesBySubject = (shares: readonly Share[]): Map<SubjectId, number> => {
    const totals = new Map<SubjectId, number>();
    for (const { subjectId, minutes } of shares) {
        totals.set(subjectId, (totals.get(subjectId) ?? 0) + minutes);
    }
    return totals;
};
