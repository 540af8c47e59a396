import type { ChimeKind } from '@src/core/sound/chimes';
import type { LayerName } from '@src/core/sound/layers';

/** Plays one file. */
export interface Player {
    /** Loops from now, or from when it is allowed to. */
    startLoop: () => void;
    /** Tries once, and says whether it began. A phone that ignores the request never answers. */
    startOnce: () => Promise<boolean>;
    setGain: SetGain;
    isPaused: () => boolean;
    watch: (listener: (status: { isPlaying: boolean; error: string | null }) => void) => void;
    free: () => void;
}

export type CreatePlayer = (uri: string, use: 'loop' | 'once') => Player;

/** What a phone and a browser do differently. */
export interface AudioHost {
    /** The address of a kept file, if it is whole. */
    findFile: (name: string, size: number) => string | null;
    keepFile: (name: string, bytes: Uint8Array<ArrayBuffer>) => string;
    /** Readies the device for sound. */
    open: () => Promise<CreatePlayer>;
    /** Whether sound goes on while the app is not in front. */
    canPlayAway: boolean;
}

/** Sets a playing loop's gain, from 0 to 1. */
export type SetGain = (gain: number) => void;

export interface LoopRequest {
    /** Ends the loop, or the work towards it, and frees what it holds. */
    signal: AbortSignal;
    /** The player gave up after it had been started. */
    onError: (error: Error) => void;
    /** The system paused it and left it so, as when headphones are unplugged. */
    onHalt: () => void;
}

export interface AudioOutput extends Pick<AudioHost, 'canPlayAway'> {
    /** Starts a layer looping at no gain. Null if the request was aborted first. */
    playLoop: (layer: LayerName, request: LoopRequest) => Promise<SetGain | null>;
    /** Does the slow work ahead, so that `playChime` is on time. */
    prepareChimes: () => Promise<void>;
    /** Says whether it began. One that did not is never heard later. */
    playChime: (kind: ChimeKind) => Promise<boolean>;
}
