import { type Kind, KINDS, type KindTag } from '../catalogue/kinds';
import { type Milestone, MILESTONES } from '../catalogue/milestones';
import { SUMMIT_M, yOfHeight, type ZoneId, ZONES } from './scale';

export interface Box {
    left: number;
    top: number;
    width: number;
    height: number;
}

export interface SectionLayout {
    /** Each list runs from the top down, the order in which a screen reader meets it. */
    kinds: { kind: Kind; box: Box }[];
    milestones: { milestone: Milestone; box: Box }[];
    zones: { zoneId: ZoneId; box: Box }[];
}

export const GUIDE_FILTERS = ['all', 'flowerField', 'snowfield'] as const;
export type GuideFilter = 'all' | KindTag;

export const passesFilter = (kind: Kind, filter: GuideFilter): boolean =>
    filter === 'all' || kind.tags.includes(filter);

/** Left of this are only the axis and the climber's marker. */
export const AXIS_WIDTH = 32;
export const TILE = 52;

const SIGN_HEIGHT = 48;
const ZONE_LABEL = { width: 104, height: 20 };
const MARGIN = 8;
const ROW_PITCH = TILE + 12;

export const middleOf = ({ top, height }: Box): number => top + height / 2;

/** Negative when they overlap. */
const gapBetween = (a: Box, b: Box): number =>
    Math.max(
        a.left - b.left - b.width,
        b.left - a.left - a.width,
        a.top - b.top - b.height,
        b.top - a.top - a.height,
    );

/** A sign stands at its height, or just above when the one below is in the way. */
const placeSigns = (width: number): SectionLayout['milestones'] => {
    let ceiling = Infinity;
    return MILESTONES.map((milestone) => {
        const wanted = Math.round(yOfHeight(milestone.heightM) - SIGN_HEIGHT / 2);
        ceiling = Math.min(wanted, ceiling - SIGN_HEIGHT);
        return { milestone, box: { left: AXIS_WIDTH, top: ceiling, width, height: SIGN_HEIGHT } };
    }).reverse();
};

const CELESTIAL = KINDS.filter(({ category }) => category === 'celestial');
const LOWLAND = KINDS.filter(({ habitatMinM }) => habitatMinM === 0);

/** How far up its band a kind stands best. Those that share a long band spread along it. */
const shareOfBand = (kind: Kind): number => {
    if (LOWLAND.includes(kind)) return LOWLAND.indexOf(kind) * 0.07;
    return CELESTIAL.includes(kind) ? 0.06 + CELESTIAL.indexOf(kind) * 0.18 : 0.5;
};

/** The stretch of its band where a kind may stand, and the best place in it. */
interface Reach {
    kind: Kind;
    foot: number;
    head: number;
    best: number;
}

const reachOf = (kind: Kind): Reach => {
    // Clouds keep clear of the mountain.
    const lowestM = Math.max(kind.habitatMinM, kind.category === 'phenomenon' ? SUMMIT_M : 0);
    const foot = Math.floor(Math.min(yOfHeight(lowestM), yOfHeight(0) - TILE));
    const head = Math.ceil(yOfHeight(kind.habitatMaxM));
    return { kind, foot, head, best: foot + (head - foot) * shareOfBand(kind) };
};

/** Places for tiles, in lanes that are staggered so that even a thin band holds one. */
const slotsBetween = (left: number, right: number): Box[] => {
    const lanes = Math.floor((right - left + MARGIN) / (TILE + MARGIN));
    const laneWidth = (right - left - TILE) / (lanes - 1);
    return Array.from({ length: Math.floor(yOfHeight(0) / ROW_PITCH) * lanes }, (_, index) => ({
        left: Math.round(left + (index % lanes) * laneWidth),
        top: Math.round(yOfHeight(0) - TILE - (index * ROW_PITCH) / lanes),
        width: TILE,
        height: TILE,
    }));
};

/** Each kind takes the free slot nearest its best height, or has a neighbour move within its band. */
const placeKinds = (slots: Box[]): SectionLayout['kinds'] => {
    const tenants = new Map<Box, Reach>();
    const settle = (reach: Reach, asked: Set<Box>): boolean => {
        const offBest = (box: Box) => Math.abs(middleOf(box) - reach.best);
        const inBand = slots
            .filter((box) => middleOf(box) <= reach.foot && middleOf(box) >= reach.head)
            .sort((a, b) => offBest(a) - offBest(b));
        const canVacate = (box: Box) => {
            const tenant = tenants.get(box);
            return tenant !== undefined && !asked.has(box) && settle(tenant, asked.add(box));
        };
        const slot = inBand.find((box) => !tenants.has(box)) ?? inBand.find(canVacate);
        if (slot) tenants.set(slot, reach);
        return slot !== undefined;
    };
    const narrowestFirst = KINDS.map(reachOf).sort((a, b) => a.foot - a.head - (b.foot - b.head));
    for (const reach of narrowestFirst) settle(reach, new Set());
    return [...tenants]
        .map(([box, { kind }]) => ({ kind, box }))
        .sort((a, b) => a.box.top - b.box.top);
};

/** Where everything stands in a cross-section of this width. Finds and filters move nothing. */
export const layOutSection = (width: number): SectionLayout => {
    const signWidth = Math.floor(width * 0.3125);
    const right = width - MARGIN;
    const zones = ZONES.map(({ id, fromM }) => {
        const top = Math.round(yOfHeight(fromM)) - ZONE_LABEL.height;
        return { zoneId: id, box: { ...ZONE_LABEL, left: right - ZONE_LABEL.width, top } };
    }).reverse();
    const slots = slotsBetween(AXIS_WIDTH + signWidth + MARGIN, right).filter((slot) =>
        zones.every(({ box }) => gapBetween(slot, box) >= MARGIN / 2),
    );
    return {
        kinds: placeKinds(slots),
        milestones: placeSigns(signWidth),
        zones,
    };
};
