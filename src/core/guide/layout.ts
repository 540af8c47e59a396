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
const ROWS_TRIED = 32;
const COLUMNS_TRIED = 7;
/** More room than this around a tile is worth nothing. */
const AMPLE_GAP = 26;
/** What a point of distance from the best height costs, against a point of room. */
const PULL = 0.05;

export const middleOf = ({ top, height }: Box): number => top + height / 2;

/** Negative when they overlap. */
const gapBetween = (a: Box, b: Box): number =>
    Math.max(
        a.left - b.left - b.width,
        b.left - a.left - a.width,
        a.top - b.top - b.height,
        b.top - a.top - a.height,
    );

const steps = (from: number, to: number, count: number): number[] =>
    Array.from({ length: count }, (_, index) => from + ((to - from) * index) / (count - 1));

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
const reachOf = (kind: Kind) => {
    // Clouds keep clear of the mountain.
    const lowestM = Math.max(kind.habitatMinM, kind.category === 'phenomenon' ? SUMMIT_M : 0);
    const foot = Math.floor(Math.min(yOfHeight(lowestM), yOfHeight(0) - TILE));
    const head = Math.ceil(yOfHeight(kind.habitatMaxM));
    return { kind, foot, head, best: foot + (head - foot) * shareOfBand(kind) };
};

/** The narrowest bands choose first, each taking the roomiest spot near its best height. */
const placeKinds = (left: number, right: number, obstacles: Box[]): SectionLayout['kinds'] => {
    const taken = [...obstacles];
    const columns = steps(left, right - TILE, COLUMNS_TRIED).map(Math.round);
    return KINDS.map(reachOf)
        .sort((a, b) => a.foot - a.head - (b.foot - b.head))
        .map(({ kind, foot, head, best }, turn) => {
            // Ties go to a different column each turn, so that lone tiles do not line up.
            const start = (turn * 3) % COLUMNS_TRIED;
            const lefts = [...columns.slice(start), ...columns.slice(0, start)];
            const spots = steps(foot, head, ROWS_TRIED).flatMap((y) =>
                lefts.map((x) => {
                    const top = Math.round(y) - TILE / 2;
                    const box = { left: x, top, width: TILE, height: TILE };
                    const room = taken.reduce(
                        (least, other) => Math.min(least, gapBetween(box, other)),
                        AMPLE_GAP,
                    );
                    const overlap = Math.max(0, MARGIN - room);
                    return { box, score: room - overlap * 100 - Math.abs(y - best) * PULL };
                }),
            );
            const { box } = spots.reduce((kept, spot) => (spot.score > kept.score ? spot : kept));
            taken.push(box);
            return { kind, box };
        })
        .sort((a, b) => a.box.top - b.box.top);
};

/** Where everything stands in a cross-section of this width. Finds and filters move nothing. */
export const layOutSection = (width: number): SectionLayout => {
    const signWidth = Math.round(width * 0.31);
    const right = width - MARGIN;
    const zones = ZONES.map(({ id, fromM }) => {
        const top = Math.round(yOfHeight(fromM)) - ZONE_LABEL.height;
        return { zoneId: id, box: { ...ZONE_LABEL, left: right - ZONE_LABEL.width, top } };
    }).reverse();
    const obstacles = zones.map(({ box }) => box);
    return {
        kinds: placeKinds(AXIS_WIDTH + signWidth + MARGIN, right, obstacles),
        milestones: placeSigns(signWidth),
        zones,
    };
};
