import type { Session } from '@src/core/sessions/session';
import { logbook } from '@src/storage/deviceStorage';

import { engine } from './engine';

/** Takes a session out of the daily and weekly figures. Its metres and finds stay. */
export const deleteSession = async (session: Session): Promise<void> => {
    await engine.takeTurn();
    if (logbook.get().timer.run?.session.id === session.id) {
        throw new Error('The running session cannot be deleted');
    }
    await logbook.merge([{ ...session, deleted: true }]);
};
