import { type Kind, KINDS } from '../catalogue/kinds';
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
    /** As much of the font scale as there is room for. */
    letterScale: number;
}

/** Left of this are only the axis and the climber's marker. */
export const AXIS_WIDTH = 32;

const TILE = { usual: 52, least: 44 };
const MARGIN = 8;
const ROW_GAP = 12;
/** With fewer, the crowded bands cannot hold all their kinds. */
const LEAST_LANES = 3;

/** It does not grow with the lettering, because it would crowd out kinds. */
const ZONE_LABEL = { width: 104, height: 20 };
/** Three lines, at the usual size of lettering. */
const SIGN = { width: 100, textHeight: 39, padding: 6 };
/** Any larger, and the closest signs would push each other away from their heights. */
const LARGEST_LETTER_SCALE = 1.4;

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
const placeSigns = (width: number, height: number): SectionLayout['milestones'] => {
    let ceiling = Infinity;
    return MILESTONES.map((milestone) => {
        const wanted = Math.round(yOfHeight(milestone.heightM) - height / 2);
        ceiling = Math.min(wanted, ceiling - height);
        return { milestone, box: { left: AXIS_WIDTH, top: ceiling, width, height } };
    }).reverse();
};

const LOWLAND = KINDS.filter(({ habitatMinM }) => habitatMinM === 0);

/** How far up its band a kind stands best. Those that share a long band spread along it. */
const shareOfBand = (kind: Kind): number => {
    if (LOWLAND.includes(kind)) return LOWLAND.indexOf(kind) * 0.07;
    return kind.category === 'celestial' ? 0 : 0.5;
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
    const foot = Math.floor(Math.min(yOfHeight(lowestM), yOfHeight(0) - TILE.usual));
    // A planet's band runs on to the Moon, but it stands where it comes into view.
    const highestM = kind.category === 'celestial' ? kind.habitatMinM * 1.2 : kind.habitatMaxM;
    const head = Math.ceil(yOfHeight(highestM));
    return { kind, foot, head, best: foot + (head - foot) * shareOfBand(kind) };
};

/** Places for tiles, in lanes that are staggered so that even a thin band holds one. */
const slotsBetween = (left: number, right: number): Box[] => {
    const room = right - left + MARGIN;
    const side = Math.min(TILE.usual, Math.floor(room / LEAST_LANES) - MARGIN);
    const lanes = Math.floor(room / (side + MARGIN));
    const laneWidth = (right - left - side) / (lanes - 1);
    const rowPitch = side + ROW_GAP;
    return Array.from({ length: Math.floor(yOfHeight(0) / rowPitch) * lanes }, (_, index) => ({
        left: Math.round(left + (index % lanes) * laneWidth),
        top: Math.round(yOfHeight(0) - side - (index * rowPitch) / lanes),
        width: side,
        height: side,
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
export const layOutSection = (width: number, fontScale: number): SectionLayout => {
    const right = width - MARGIN;
    // Signs widen with their lettering until the tiles are as small as a thumb allows.
    const widestSign = Math.floor(right - AXIS_WIDTH - LEAST_LANES * (TILE.least + MARGIN));
    const fitting = Math.min(fontScale, LARGEST_LETTER_SCALE, widestSign / SIGN.width);
    // In tenths, so that there are few enough layouts to check them all.
    const letterScale = Math.max(1, Math.floor(fitting * 10) / 10);
    const signWidth = Math.min(
        widestSign,
        Math.floor(Math.max(width * 0.3125, SIGN.width * letterScale)),
    );

    const zones = ZONES.map(({ id, fromM }) => {
        const top = Math.round(yOfHeight(fromM)) - ZONE_LABEL.height;
        return { zoneId: id, box: { ...ZONE_LABEL, left: right - ZONE_LABEL.width, top } };
    }).reverse();
    const slots = slotsBetween(AXIS_WIDTH + signWidth + MARGIN, right).filter((slot) =>
        zones.every(({ box }) => gapBetween(slot, box) >= MARGIN / 2),
    );
    return {
        kinds: placeKinds(slots),
        milestones: placeSigns(signWidth, Math.ceil(SIGN.textHeight * letterScale) + SIGN.padding),
        zones,
        letterScale,
    };
};
