import type { AudioPlayer } from 'expo-audio';

/** What a phone and a browser do differently around the player. */
export interface AudioHost {
    /** The address of a kept file, if it is whole. */
    findFile: (name: string, size: number) => string | null;
    keepFile: (name: string, bytes: Uint8Array<ArrayBuffer>) => string;
    /** Lets waiting taps, ticks and frames run. */
    giveWay: () => Promise<void>;
    /** Plays now, or as soon as it is allowed to. Once `signal` aborts, it no longer tries. */
    start: (player: AudioPlayer, signal: AbortSignal) => void;
}

/** Sets a playing loop's gain, from 0 to 1. */
export type SetGain = (gain: number) => void;

export interface LoopRequest {
    /** Ends the loop, or the work towards it, and frees what it holds. */
    signal: AbortSignal;
    /** The player gave up after it had been started. */
    onError: (error: Error) => void;
}
