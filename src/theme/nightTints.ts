import { swatches } from './swatches';

/** The Ridge is a night scene in both themes. Text may sit on any of the backdrops. */
export const nightTints = {
    backdrops: {
        zenith: '#070E2A',
        horizon: '#2C4078',
        farRange: '#223463',
        litFace: '#1B2B55',
        shadedFace: '#142145',
        shoulder: '#101B3A',
        foothill: '#0C152F',
        forest: '#070D1F',
    },
    snow: '#8497C6',
    trail: '#5A6A99',
    name: swatches.white,
    altitude: '#C3CDE6',
    lamp: '#AEB9D6',
    litLamp: '#FFF1C4',
    glow: swatches.amber[300],
    own: swatches.green[300],
};
