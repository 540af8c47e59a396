export type Key = 'Escape' | ' ';

/** What only a page in a browser has: an address, keys, and a copy of itself to keep up to date. */
export interface Page {
    /** On a visit's first address, puts the screens beneath it behind Back. */
    layTrailTo: (addressesLeadingTo: (address: string) => string[]) => void;
    resetAddress: () => void;
    /** The latest claim gets a press that no control or prompt has a use for. Returns the release. */
    claimKey: (key: Key, listener: () => void) => () => void;
    onFirstInput: (listener: () => void) => void;
    keepForOffline: () => void;
    /** Starts over with the newest version. A phone gets that from its store. */
    loadNewest?: () => void;
}

export const page: Page = {
    layTrailTo: () => undefined,
    resetAddress: () => undefined,
    claimKey: () => () => undefined,
    onFirstInput: () => undefined,
    keepForOffline: () => undefined,
};
