/** Gear up to and including this height is free. Nothing but gear is ever limited. */
export const FREE_GEAR_LIMIT_M = 4000;

/** From the trailhead to space. Names and pictures are found by id. */
export const GEAR = [
    { id: 'trail-shoes', unlockAtM: 0 },
    { id: 'water-bottle', unlockAtM: 100 },
    { id: 'backpack', unlockAtM: 500 },
    { id: 'trekking-poles', unlockAtM: 1000 },
    { id: 'headlamp', unlockAtM: 2000 },
    { id: 'rain-shell', unlockAtM: 3000 },
    { id: 'ice-axe', unlockAtM: 4000 },
    { id: 'crampons', unlockAtM: 4300 },
    { id: 'down-suit', unlockAtM: 6000 },
    { id: 'oxygen-mask', unlockAtM: 8000 },
    { id: 'pressure-suit', unlockAtM: 19_000 },
    { id: 'space-helmet', unlockAtM: 100_000 },
] as const;

export type Gear = (typeof GEAR)[number];
export type GearId = Gear['id'];

/** `locked`: too low. `premium`: high enough, but it needs the purchase. */
export type GearStanding = 'unlocked' | 'locked' | 'premium';

export const isPaid = (gear: Gear): boolean => gear.unlockAtM > FREE_GEAR_LIMIT_M;

export const gearStanding = (gear: Gear, altitudeM: number, isPremium: boolean): GearStanding => {
    if (altitudeM < gear.unlockAtM) return 'locked';
    return isPremium || !isPaid(gear) ? 'unlocked' : 'premium';
};

export const gearWorn = (altitudeM: number, isPremium: boolean): GearId[] =>
    GEAR.filter((gear) => gearStanding(gear, altitudeM, isPremium) === 'unlocked').map(
        ({ id }) => id,
    );
