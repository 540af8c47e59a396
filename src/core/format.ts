const LAST_ALTITUDE_IN_METERS = 10_000;

const padded = (value: number, digits: number): string => String(value).padStart(digits, '0');

/** English and Japanese group digits alike, so no locale is needed. */
export const formatCount = (count: number): string =>
    String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const formatAltitude = (meters: number): string =>
    meters <= LAST_ALTITUDE_IN_METERS
        ? `${formatCount(meters)} m`
        : `${formatCount(Math.floor(meters / 1000))}.${padded(meters % 1000, 3)} km`;

export const formatCountdown = (seconds: number): string =>
    `${Math.floor(seconds / 60)}:${padded(seconds % 60, 2)}`;
