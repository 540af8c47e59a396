/** A browser has no tracking permission to grant. */
export const askToTrack = (): Promise<boolean> => Promise.resolve(false);
