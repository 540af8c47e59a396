import type { Encounter } from '../sessions/session';

export interface Find {
    count: number;
    firstMetAt: number;
}

/** By kind id, which may be one that this version does not know. */
export type Finds = Map<string, Find>;

export const addToFinds = (finds: Finds, encounters: readonly Encounter[]): void => {
    for (const { kindId, metAt } of encounters) {
        const { count = 0, firstMetAt = metAt } = finds.get(kindId) ?? {};
        finds.set(kindId, { count: count + 1, firstMetAt: Math.min(firstMetAt, metAt) });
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
