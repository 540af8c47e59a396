import { type Milestone, MILESTONES } from './milestones';

/** Lesser marks that fill the long gaps between milestones. Names and facts are found by id. */
const NAMED_WAYMARKS = [
    { id: 'highest-bird', heightM: 11_278 },
    { id: 'hondajet', heightM: 13_106 },
    { id: 'piccard-balloon', heightM: 15_781 },
    { id: 'olympus-mons', heightM: 21_900 },
    { id: 'helios', heightM: 29_524 },
    { id: 'paper-plane', heightM: 35_043 },
    { id: 'eustace-jump', heightM: 41_419 },
    { id: 'kappa-6', heightM: 60_000 },
    { id: 'astronaut-line', heightM: 80_467 },
    { id: 'momo-3', heightM: 113_400 },
    { id: 'aftershock-2', heightM: 143_300 },
    { id: 'tsubame', heightM: 167_400 },
    { id: 'sputnik-1', heightM: 215_000 },
    { id: 'goce', heightM: 254_900 },
    { id: 'vostok-1', heightM: 327_000 },
] as const;

export type WaymarkId = (typeof NAMED_WAYMARKS)[number]['id'];

/** Anything that stands at a height on the way up. */
export type Landmark =
    | ({ type: 'milestone' } & Milestone)
    | { type: 'waymark'; id: WaymarkId; heightM: number }
    | { type: 'kilometre'; heightM: number };

const KILOMETRE_M = 1000;
/** The first full kilometre above Everest. */
const FIRST_KILOMETRE_M = 9000;

export type NamedLandmark = Exclude<Landmark, { type: 'kilometre' }>;

/** From the lowest to the highest. */
export const NAMED_LANDMARKS: readonly NamedLandmark[] = [
    ...MILESTONES.map((milestone) => ({ type: 'milestone', ...milestone }) as const),
    ...NAMED_WAYMARKS.map((waymark) => ({ type: 'waymark', ...waymark }) as const),
].sort((left, right) => left.heightM - right.heightM);

/** There always is one. A kilometre that has a name goes by that name. */
export const nextLandmark = (altitudeM: number): Landmark => {
    const nextKilometreM = (Math.floor(altitudeM / KILOMETRE_M) + 1) * KILOMETRE_M;
    const heightM = Math.max(FIRST_KILOMETRE_M, nextKilometreM);
    const named = NAMED_LANDMARKS.find((landmark) => landmark.heightM > altitudeM);
    return named && named.heightM <= heightM ? named : { type: 'kilometre', heightM };
};

/** Those above `fromM`, up to and including `toM`, lowest first. */
export const landmarksBetween = (fromM: number, toM: number): Landmark[] => {
    const landmarks: Landmark[] = [];
    for (let next = nextLandmark(fromM); next.heightM <= toM; next = nextLandmark(next.heightM)) {
        landmarks.push(next);
    }
    return landmarks;
};
