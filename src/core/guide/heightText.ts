import { formatAltitude, formatCount } from '../format';

const isShownInMeters = (meters: number): boolean => !formatAltitude(meters).endsWith('km');

/** A fixed height, which unlike a rising altitude needs no trailing zeros: `53.7 km`. */
export const formatHeight = (meters: number): string =>
    formatAltitude(meters).replace(/\.?0* km$/, ' km');

/** A way to go. In kilometres it is rounded up to a tenth, as `44.851 km` reads as thousands. */
export const formatDistance = (meters: number): string =>
    formatHeight(isShownInMeters(meters) ? meters : Math.ceil(meters / 100) * 100);

/** Both ends in the unit of the lower one: `5,000–13,000 m`, `15–30 km`. */
export const formatBand = (fromM: number, toM: number): string =>
    isShownInMeters(fromM)
        ? `${formatCount(fromM)}–${formatCount(toM)} m`
        : `${formatHeight(fromM).replace(' km', '')}–${formatHeight(toM)}`;
