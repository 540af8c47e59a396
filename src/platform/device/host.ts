import type { GiveWay } from '@src/core/scheduling';

/** What a phone and a browser do differently around the network and the event loop. */
export interface Host {
    /** Empty in a phone build made without a backend. */
    apiAddress: string;
    onOnline: (listener: () => void) => void;
    giveWay: GiveWay;
}

export const host: Host = {
    apiAddress: process.env.EXPO_PUBLIC_API_URL ?? '',
    // A phone finds the network again at a retry, or at its return to the front.
    onOnline: () => undefined,
    giveWay: () => new Promise((resolve) => setTimeout(resolve, 0)),
};
