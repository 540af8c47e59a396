import { formatAltitude, formatCount } from '../format';

const isShownInMeters = (meters: number): boolean => !formatAltitude(meters).endsWith('km');

const TENTH_KM = 100;

/** A fixed height: `53.7 km`, but `11,278 m`, since three decimals read as thousands. */
export const formatHeight = (meters: number): string =>
    meters % TENTH_KM === 0
        ? formatAltitude(meters).replace(/\.?0* km$/, ' km')
        : `${formatCount(meters)} m`;

/** A way to go, which in kilometres is rounded up to a tenth. */
export const formatDistance = (meters: number): string =>
    formatHeight(isShownInMeters(meters) ? meters : Math.ceil(meters / TENTH_KM) * TENTH_KM);

/** Both ends in the unit of the lower one: `5,000–13,000 m`, `15–30 km`. */
export const formatBand = (fromM: number, toM: number): string =>
    isShownInMeters(fromM)
        ? `${formatCount(fromM)}–${formatCount(toM)} m`
        : `${formatHeight(fromM).replace(' km', '')}–${formatHeight(toM)}`;
