import { timeOfMinute } from '@src/core/sessions/minutes';
import type { HistoryView } from '@src/storage/history/historyView';

/** The end of the minute that reached a height; null if none has. Reads one page at most. */
export const timeAtHeight = async (view: HistoryView, heightM: number): Promise<number | null> => {
    let metersToGo = heightM;
    const page = view.index.pages.find(({ meters }) => {
        if (metersToGo <= meters) return true;
        metersToGo -= meters;
        return false;
    });
    for (const session of page ? await view.readSessions([page]) : view.unfiled) {
        if (metersToGo <= session.creditedMinutes) return timeOfMinute(session, metersToGo);
        metersToGo -= session.creditedMinutes;
    }
    return null;
};
