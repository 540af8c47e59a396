/** Text sits on `zenith`, `sky` and `ground` only, so those three stay dark at every height. */
export type VistaTint =
    'zenith' | 'sky' | 'horizon' | 'peak' | 'ridge' | 'slope' | 'ground' | 'underfoot';

const NONE = {
    sun: 0,
    trees: 0,
    snow: 0,
    wisps: 0,
    clouds: 0,
    mountains: 0,
    earth: 0,
    curve: 0,
    stars: 0,
    airglow: 0,
    aurora: 0,
    galaxy: 0,
};

export interface Vista {
    meters: number;
    tints: Record<VistaTint, string>;
    /** How much of each feature is in view, from 0 to 1. */
    amounts: typeof NONE;
}

type Tints = [string, string, string, string, string, string, string, string];

const stop = (
    meters: number,
    [zenith, sky, horizon, peak, ridge, slope, ground, underfoot]: Tints,
    amounts: Partial<Vista['amounts']>,
): Vista => ({
    meters,
    tints: { zenith, sky, horizon, peak, ridge, slope, ground, underfoot },
    amounts: { ...NONE, ...amounts },
});

/** No land is in view from the cloud tops up, so its three tints stay as they were. */
const SUNK = ['#9CA3D1', '#E1EAF9', '#97ADD8'] as const;

/** Dawn at the trailhead, then the tree line, the snow line, the cloud tops and orbit. */
// prettier-ignore
export const VISTA_STOPS: [Vista, ...Vista[]] = [
    stop(0, ['#173F66', '#35738F', '#FBD9A5', '#7FA3A6', '#467F70', '#27594A', '#12332B', '#6FA055'],
        { sun: 1, trees: 1, snow: 0.16, wisps: 0.5, mountains: 1 }),
    stop(1200, ['#15467C', '#2F74A8', '#DDF0E4', '#7BA3B8', '#4E8A73', '#2C6148', '#15372A', '#62A65E'],
        { sun: 0.85, trees: 0.85, snow: 0.22, wisps: 0.8, mountains: 1 }),
    stop(2000, ['#14417B', '#2D6FAE', '#F3E6CC', '#809EB6', '#5F8579', '#3B5D52', '#1C3331', '#A5A052'],
        { sun: 0.6, trees: 0.55, snow: 0.28, wisps: 0.8, mountains: 1 }),
    stop(2700, ['#133C7A', '#2C6BB3', '#D5E8F7', '#8399B5', '#66798A', '#435560', '#222F38', '#9A9583'],
        { snow: 0.34, wisps: 0.7, mountains: 1 }),
    stop(4200, ['#10306C', '#285CA8', '#F3DCD3', '#8590B4', '#78819E', '#4A5370', '#232A42', '#A3959B'],
        { snow: 0.5, wisps: 0.5, clouds: 0.3, mountains: 1 }),
    stop(5200, ['#0E2A64', '#2454A1', '#D2D7E6', '#879AC1', '#A8B4CD', '#6E81A5', '#21304E', '#E6EDF8'],
        { snow: 0.62, wisps: 0.5, clouds: 0.4, mountains: 1 }),
    stop(6500, ['#0D265E', '#214E9B', '#B7D3F5', '#8AA2CC', '#B9CCE9', '#8BA6CF', '#203457', '#F4F8FF'],
        { snow: 0.74, wisps: 0.5, clouds: 0.5, mountains: 1, stars: 0.1 }),
    stop(7700, ['#0B2053', '#1E4591', '#EFC9BE', '#8DA2CE', '#C3CDE9', '#91A9D3', '#1F3157', '#FFF3EE'],
        { snow: 0.8, wisps: 0.4, clouds: 0.75, mountains: 0.95, stars: 0.22 }),
    stop(8840, ['#091A48', '#1B3D87', '#9DB9EE', ...SUNK, '#1E2F58', '#F7FAFF'],
        { snow: 0.85, wisps: 0.4, clouds: 1, stars: 0.35 }),
    stop(13_000, ['#071238', '#1A2F77', '#F5B9A4', ...SUNK, '#252C5E', '#FFEBDD'],
        { sun: 0.9, wisps: 0.4, clouds: 1, stars: 0.55 }),
    stop(22_000, ['#050D2C', '#122363', '#9C94D6', ...SUNK, '#192657', '#FBDDF3'],
        { wisps: 0.9, clouds: 1, stars: 0.7 }),
    stop(30_000, ['#040A24', '#0E1C54', '#4F86C6', ...SUNK, '#122454', '#D8F1F4'],
        { wisps: 0.4, clouds: 1, stars: 0.8 }),
    stop(40_000, ['#03081C', '#0A1544', '#14307A', ...SUNK, '#0B2250', '#CDE4FF'],
        { earth: 1, stars: 0.85 }),
    stop(60_000, ['#030616', '#090F38', '#3A1F66', ...SUNK, '#0A1D46', '#FFB8C9'],
        { earth: 1, curve: 0.14, stars: 0.9 }),
    stop(82_000, ['#020410', '#070D2C', '#0D2A5C', ...SUNK, '#091A3F', '#8FDCFF'],
        { wisps: 0.9, earth: 1, curve: 0.28, stars: 1, airglow: 0.2 }),
    stop(100_000, ['#02030C', '#060B24', '#081738', ...SUNK, '#081738', '#C6F5B0'],
        { earth: 1, curve: 0.4, stars: 1, airglow: 1 }),
    stop(150_000, ['#02030C', '#050C22', '#07253A', ...SUNK, '#071734', '#8CF5CF'],
        { earth: 1, curve: 0.52, stars: 1, airglow: 0.4, aurora: 1 }),
    stop(230_000, ['#03030C', '#090922', '#2A1444', ...SUNK, '#0B1232', '#F7A8E4'],
        { earth: 1, curve: 0.66, stars: 1, aurora: 0.9, galaxy: 0.2 }),
    stop(310_000, ['#03020B', '#080820', '#171445', ...SUNK, '#08102C', '#BDB2FF'],
        { earth: 1, curve: 0.8, stars: 1, galaxy: 1 }),
    stop(400_000, ['#020209', '#05081C', '#08142F', ...SUNK, '#060F28', '#FFDF9A'],
        { earth: 1, curve: 0.9, stars: 1, airglow: 0.4, galaxy: 0.6 }),
    stop(1_000_000, ['#020208', '#050718', '#060D24', ...SUNK, '#060D24', '#FFF1D0'],
        { earth: 1, curve: 1, stars: 1, galaxy: 1 }),
];

/** Colours of things that look the same from any height. */
export const natureTints = {
    snow: '#FBFDFF',
    shadow: '#1F3F8F',
    sun: '#FFF4D6',
    cloud: '#F4F1FB',
    atmosphere: '#5DB4FF',
    limb: '#CDEBFF',
    ocean: '#1F6BC0',
    land: '#5FAE8B',
    night: '#0A1636',
    cityLight: '#FFD27A',
    airglow: '#6BF0A0',
    canvas: '#F08A4B',
};
