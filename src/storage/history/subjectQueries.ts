import type { Day } from '@src/core/calendar';
import type { NamedShares } from '@src/core/records/periodFigures';
import {
    distinctSubjects,
    NO_SUBJECT,
    sharesOf,
    type SubjectId,
    subjectIdOf,
    subjectNameOf,
    type SubjectNames,
    subjectsIn,
} from '@src/core/records/subjects';
import type { Session } from '@src/core/sessions/session';

import { pagesOnDays } from './historyIndex';
import type { PageEntry } from './page';
import { monthSharesOf, subjectIdsOf } from './pageSubjects';
import type { Snapshot } from './queries';

/** The most recently climbed first. A page is read only for a name that the index lacks. */
export const subjectNames = async (
    { index, reader, unfiled }: Snapshot,
    pages: readonly PageEntry[] = index.pages,
): Promise<SubjectNames> => {
    const names = subjectsIn(unfiled);
    for (const page of [...pages].reverse()) {
        if (subjectIdsOf(page).every((id) => id === NO_SUBJECT || names.has(id))) continue;
        const found =
            page.subjectNames === ''
                ? subjectsIn(await reader.readSessions([page]))
                : distinctSubjects(page.subjectNames.split('\n'));
        for (const [id, name] of found) if (!names.has(id)) names.set(id, name);
    }
    return names;
};

/** Some thousands of climbs. */
const RECENT_PAGES = 40;

export const recentSubjectNames = (snapshot: Snapshot): Promise<SubjectNames> =>
    subjectNames(snapshot, snapshot.index.pages.slice(-RECENT_PAGES));

/** Every subject, in order of first use. */
export const subjectOrder = ({ index, unfiled }: Snapshot): SubjectId[] => {
    const ids = new Set<SubjectId>();
    for (const page of index.pages) for (const id of subjectIdsOf(page)) ids.add(id);
    for (const { subjectId } of sharesOf(unfiled)) ids.add(subjectId);
    ids.delete(NO_SUBJECT);
    return [...ids];
};

/** From the index, so they add up only over whole months. Some may be from before and after. */
export const monthShares = async (snapshot: Snapshot, from: Day, to: Day): Promise<NamedShares> => {
    const pages = pagesOnDays(snapshot.index, from, to);
    return {
        shares: [...pages.flatMap(monthSharesOf), ...sharesOf(snapshot.unfiled)],
        names: await subjectNames(snapshot, pages),
    };
};

/** Without the deleted ones. */
export const sessionsOfSubject = async (
    { index, reader, unfiled }: Snapshot,
    id: SubjectId,
): Promise<Session[]> => {
    const isWanted = (session: Session) =>
        !session.deleted && subjectIdOf(subjectNameOf(session)) === id;
    const sessions = unfiled.filter(isWanted);
    for (const page of index.pages.filter((entry) => subjectIdsOf(entry).includes(id))) {
        const rows = await reader.readRows(page);
        sessions.push(...rows.map(({ session }) => session).filter(isWanted));
    }
    return sessions;
};
