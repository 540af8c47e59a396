import { type Kind, KINDS } from '../catalogue/kinds';
import type { Finds } from '../encounters/finds';

export interface MostMet {
    kind: Kind;
    count: number;
}

/** Of the kinds that this version knows. A tie goes to the one that was met first. */
export const mostMetOf = (finds: Finds): MostMet | undefined =>
    KINDS.flatMap((kind) => {
        const find = finds.get(kind.id);
        return find ? [{ kind, ...find }] : [];
    }).sort((left, right) => right.count - left.count || left.firstMetAt - right.firstMetAt)[0];
