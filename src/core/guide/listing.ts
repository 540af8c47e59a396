import { type Kind, KINDS, type KindTag } from '../catalogue/kinds';
import { type ZoneId, ZONES } from './scale';

export const GUIDE_FILTERS = ['all', 'flowerField', 'snowfield'] as const;
export type GuideFilter = 'all' | KindTag;

export const passesFilter = (kind: Kind, filter: GuideFilter): boolean =>
    filter === 'all' || kind.tags.includes(filter);

export interface KindGroup {
    id: 'unopened' | ZoneId;
    kinds: Kind[];
}

const GROUP_IDS = ['unopened', ...ZONES.map(({ id }) => id)] as const;

/** Each kind once: finds not yet opened first, then the rest by the zone where their band starts. */
export const groupKinds = (
    filter: GuideFilter,
    isUnopened: (kind: Kind) => boolean,
): KindGroup[] => {
    const groupOf = (kind: Kind) =>
        isUnopened(kind)
            ? 'unopened'
            : ZONES.filter(({ fromM }) => fromM <= kind.habitatMinM).at(-1)?.id;
    return GROUP_IDS.map((id) => ({
        id,
        kinds: KINDS.filter((kind) => passesFilter(kind, filter) && groupOf(kind) === id),
    })).filter(({ kinds }) => kinds.length > 0);
};
