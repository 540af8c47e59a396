/** From the lowest to the highest. Names and messages are found by id. */
export const MILESTONES = [
    { id: 'hiyoriyama', heightM: 3 },
    { id: 'kamakura-buddha', heightM: 13 },
    { id: 'atago-hill', heightM: 26 },
    { id: 'toji-pagoda', heightM: 55 },
    { id: 'kegon-falls', heightM: 97 },
    { id: 'nachi-falls', heightM: 133 },
    { id: 'tokyo-government-building', heightM: 243 },
    { id: 'tokyo-tower', heightM: 333 },
    { id: 'daimonji', heightM: 465 },
    { id: 'tokyo-skytree', heightM: 634 },
    { id: 'tsukuba', heightM: 877 },
    { id: 'sanbe', heightM: 1126 },
    { id: 'aso', heightM: 1592 },
    { id: 'ishizuchi', heightM: 1982 },
    { id: 'daisetsuzan', heightM: 2291 },
    { id: 'hakusan', heightM: 2702 },
    { id: 'kitadake', heightM: 3193 },
    { id: 'fuji', heightM: 3776 },
    { id: 'matterhorn', heightM: 4478 },
    { id: 'everest-base-camp', heightM: 5364 },
    { id: 'kilimanjaro', heightM: 5895 },
    { id: 'aconcagua', heightM: 6961 },
    { id: 'manaslu', heightM: 8163 },
    { id: 'everest', heightM: 8849 },
    { id: 'armstrong-limit', heightM: 19_000 },
    { id: 'jaxa-balloon', heightM: 53_700 },
    { id: 'karman-line', heightM: 100_000 },
    { id: 'iss', heightM: 400_000 },
    { id: 'geostationary-orbit', heightM: 35_786_000 },
    { id: 'moon', heightM: 384_400_000 },
] as const;

export type Milestone = (typeof MILESTONES)[number];
export type MilestoneId = Milestone['id'];

export const milestonesCrossed = (fromM: number, toM: number): Milestone[] =>
    MILESTONES.filter(({ heightM }) => heightM > fromM && heightM <= toM);

export const lastMilestone = (altitudeM: number): Milestone | undefined =>
    milestonesCrossed(0, altitudeM).at(-1);
