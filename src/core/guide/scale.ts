/** Added to a height before the logarithm, so that 0 m has a place and the first climbs show. */
const OFFSET_M = 100;
const POINTS_PER_E_FOLD = 460;
const MOON_M = 384_400_000;
const ROOM_ABOVE = 150;
const ROOM_BELOW = 56;

const riseOf = (meters: number): number => POINTS_PER_E_FOLD * Math.log1p(meters / OFFSET_M);

export const SECTION_HEIGHT = Math.round(ROOM_ABOVE + riseOf(MOON_M) + ROOM_BELOW);

/** Points from the top of the cross-section. Whatever is past the Moon stays at the Moon. */
export const yOfHeight = (meters: number): number =>
    SECTION_HEIGHT - ROOM_BELOW - riseOf(Math.min(meters, MOON_M));

export const SUMMIT_M = 8849;

/** The mountain's zones are those of central Japan, carried on up to the highest summit. */
export const ZONES = [
    { id: 'foothills', fromM: 0 },
    { id: 'forest', fromM: 500 },
    { id: 'alpine', fromM: 2500 },
    { id: 'snow', fromM: 4200 },
    { id: 'stratosphere', fromM: 13_000 },
    { id: 'mesosphere', fromM: 50_000 },
    { id: 'space', fromM: 100_000 },
] as const;

export type ZoneId = (typeof ZONES)[number]['id'];

/** Round heights for the stretches of the axis that have no milestone. */
export const SCALE_MARKS_M = [
    30_000, 200_000, 1_000_000, 3_000_000, 10_000_000, 100_000_000,
] as const;
