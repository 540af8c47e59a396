import { formatAltitude, formatCount } from '../format';

const isShownInMeters = (meters: number): boolean => !formatAltitude(meters).endsWith('km');

/** A fixed height, which unlike a rising altitude needs no trailing zeros: `53.7 km`. */
export const formatHeight = (meters: number): string =>
    formatAltitude(meters).replace(/\.?0* km$/, ' km');

/** Both ends in the unit of the lower one: `5,000–13,000 m`, `15–30 km`. */
export const formatBand = (fromM: number, toM: number): string =>
    isShownInMeters(fromM)
        ? `${formatCount(fromM)}–${formatCount(toM)} m`
        : `${formatHeight(fromM).replace(' km', '')}–${formatHeight(toM)}`;
