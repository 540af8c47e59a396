import { MAX_CLIMBING_SECONDS } from '@src/core/api';
import { SECOND_MS } from '@src/core/calendar';

/** When each running climb of an account ends, by the hash of the token that lit it. */
export type Glows = Record<string, number>;

export const glowsWhere = (glows: Glows, isKept: (tokenHash: string, end: number) => boolean) =>
    Object.fromEntries(Object.entries(glows).filter(([hash, end]) => isKept(hash, end)));

/** Lights this token's glow, or with 0 seconds puts it out. */
export const withGlow = (glows: Glows, tokenHash: string, seconds: number, time: number): Glows => {
    const ownEnd = time + Math.round(Math.min(seconds, MAX_CLIMBING_SECONDS) * SECOND_MS);
    return glowsWhere({ ...glows, [tokenHash]: ownEnd }, (_, end) => end > time);
};

const lastEndOf = (glows: Glows) => Math.max(0, ...Object.values(glows));

export const secondsElsewhere = (glows: Glows, tokenHash: string, time: number): number => {
    const end = lastEndOf(glowsWhere(glows, (hash) => hash !== tokenHash));
    return Math.max(0, Math.ceil((end - time) / SECOND_MS));
};

/** The profile's two columns, which are always written together. */
export const glowColumnsOf = (glows: Glows) => {
    const end = lastEndOf(glows);
    return { glows, climbingUntil: end > 0 ? new Date(end) : null };
};
