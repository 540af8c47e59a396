import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process`, and only the real one tells V8 of a new zone.
const { env } = runInThisContext('process');
const homeZone = env.TZ;

/** Moves this process to a real time zone, as travel does a phone; no argument moves it home. */
export const moveTo = (zone = homeZone) => {
    if (zone === undefined) delete env.TZ;
    else env.TZ = zone;
};
