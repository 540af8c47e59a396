/** Text sits on `zenith`, `sky` and `ground` only, so those three stay dark at every height. */
export type VistaTint = 'zenith' | 'sky' | 'horizon' | 'peak' | 'ridge' | 'slope' | 'ground';

/** How much of each feature is in view, from 0 to 1. */
export type VistaFeature =
    'sun' | 'trees' | 'snow' | 'clouds' | 'mountains' | 'earth' | 'curve' | 'stars';

export interface Vista {
    tints: Record<VistaTint, string>;
    amounts: Record<VistaFeature, number>;
}

export interface VistaStop extends Vista {
    meters: number;
}

const NONE = { sun: 0, trees: 0, snow: 0, clouds: 0, mountains: 0, earth: 0, curve: 0, stars: 0 };

type Tints = [string, string, string, string, string, string, string];

const stop = (
    meters: number,
    [zenith, sky, horizon, peak, ridge, slope, ground]: Tints,
    amounts: Partial<Vista['amounts']>,
): VistaStop => ({
    meters,
    tints: { zenith, sky, horizon, peak, ridge, slope, ground },
    amounts: { ...NONE, ...amounts },
});

/** Dawn at the trailhead, then the tree line, the snow line, the cloud tops and orbit. */
export const VISTA_STOPS: [VistaStop, ...VistaStop[]] = [
    stop(0, ['#173F66', '#35738F', '#FBD9A5', '#7FA3A6', '#467F70', '#27594A', '#12332B'], {
        sun: 1,
        trees: 1,
        snow: 0.16,
        mountains: 1,
    }),
    stop(1200, ['#15467C', '#2F74A8', '#DDF0E4', '#7BA3B8', '#4E8A73', '#2C6148', '#15372A'], {
        sun: 0.85,
        trees: 0.85,
        snow: 0.22,
        mountains: 1,
    }),
    stop(2700, ['#133C7A', '#2C6BB3', '#D5E8F7', '#8399B5', '#66798A', '#435560', '#222F38'], {
        snow: 0.34,
        mountains: 1,
    }),
    stop(4200, ['#10306C', '#285CA8', '#F3DCD3', '#8590B4', '#78819E', '#4A5370', '#232A42'], {
        snow: 0.5,
        clouds: 0.3,
        mountains: 1,
    }),
    stop(6000, ['#0D265E', '#214E9B', '#B7D3F5', '#8AA2CC', '#CFDEF2', '#8BA6CF', '#203457'], {
        snow: 0.72,
        clouds: 0.45,
        mountains: 1,
        stars: 0.1,
    }),
    stop(8800, ['#091A48', '#1B3D87', '#9DB9EE', '#8FA3D1', '#E1EAF9', '#97ADD8', '#1E2F58'], {
        snow: 0.85,
        clouds: 0.6,
        mountains: 1,
        stars: 0.35,
    }),
    stop(13000, ['#071238', '#1A2F77', '#F5B9A4', '#9CA3D1', '#E1EAF9', '#97ADD8', '#252C5E'], {
        sun: 0.9,
        snow: 0.85,
        clouds: 1,
        stars: 0.55,
    }),
    stop(22000, ['#050D2C', '#122363', '#9C94D6', '#9CA3D1', '#E1EAF9', '#97ADD8', '#192657'], {
        clouds: 1,
        stars: 0.7,
    }),
    stop(40000, ['#03081C', '#0A1544', '#14307A', '#9CA3D1', '#E1EAF9', '#97ADD8', '#0B2250'], {
        earth: 1,
        stars: 0.85,
    }),
    stop(100000, ['#02030C', '#060B24', '#081738', '#9CA3D1', '#E1EAF9', '#97ADD8', '#081738'], {
        earth: 1,
        curve: 0.4,
        stars: 1,
    }),
    stop(1000000, ['#020208', '#050718', '#060D24', '#9CA3D1', '#E1EAF9', '#97ADD8', '#060D24'], {
        earth: 1,
        curve: 1,
        stars: 1,
    }),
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
    canvas: '#F08A4B',
};
