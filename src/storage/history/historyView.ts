import { addToFinds, type Finds } from '@src/core/encounters/finds';
import type { Session } from '@src/core/sessions/session';

import type { HistoryIndex } from './historyIndex';
import type { PageEntry } from './page';
import type { PageReader } from './pageReader';

/** History as it stood at one moment. */
export interface HistoryView {
    index: HistoryIndex;
    /** Ended or running sessions that are in no page yet. */
    unfiled: Session[];
    runningId: string | null;
    /** The metres of sessions that could not be read, normally 0. They still count as height. */
    unlistedMeters: number;
    readRows: PageReader['readRows'];
    readSessions: (pages: readonly PageEntry[]) => Promise<Session[]>;
}

export const readPagedSessions = async (
    reader: PageReader,
    pages: readonly PageEntry[],
): Promise<Session[]> => {
    const sessions: Session[] = [];
    for (const page of pages) {
        for (const { session } of await reader.readRows(page)) sessions.push(session);
    }
    return sessions;
};

export const readAllSessions = async (view: HistoryView): Promise<Session[]> => [
    ...(await view.readSessions(view.index.pages)),
    ...view.unfiled,
];

export const findsOf = ({ index, unfiled }: HistoryView): Finds => {
    const finds = new Map(index.finds);
    for (const { encounters } of unfiled) addToFinds(finds, encounters);
    return finds;
};
