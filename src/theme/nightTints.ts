import { swatches } from './swatches';

/** The Ridge is a night scene in both themes. Text may sit on any of the backdrops. */
export const nightTints = {
    backdrops: {
        zenith: '#0C1740',
        horizon: '#344A88',
        farRange: '#283B70',
        litFace: '#1C2A54',
        shadedFace: '#121D3E',
        shoulder: '#0F1936',
        foothill: '#0B132B',
        forest: '#050A19',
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
