import type { Day } from '../calendar';
import { dayOfMinuteEndingAt } from '../sessions/minutes';
import type { Encounter, Session } from '../sessions/session';

export interface Find {
    count: number;
    firstMetAt: number;
    /** The date where it was met, wherever the device is now. */
    firstMetOn: Day;
}

/** By kind id, which may be one that this version does not know. */
export type Finds = Map<string, Find>;

export const addToFinds = (finds: Finds, session: Session): void => {
    for (const { kindId, metAt } of session.encounters) {
        const known = finds.get(kindId);
        const first =
            known && known.firstMetAt < metAt
                ? known
                : { firstMetAt: metAt, firstMetOn: dayOfMinuteEndingAt(session, metAt) };
        finds.set(kindId, { ...first, count: (known?.count ?? 0) + 1 });
    }
};

/** For the old copy of a session whose merged copy has been added. */
export const takeFromFinds = (finds: Finds, encounters: readonly Encounter[]): void => {
    for (const { kindId } of encounters) {
        const find = finds.get(kindId);
        if (find && find.count > 1) finds.set(kindId, { ...find, count: find.count - 1 });
        else finds.delete(kindId);
    }
};
