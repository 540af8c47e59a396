import { createSerialQueue } from '@src/core/scheduling';
import type { ChimeKind } from '@src/core/sound/chimes';
import { SOUND_REVISION } from '@src/core/sound/layers';
import { beginRendering, sampleCountOf, type SoundName } from '@src/core/sound/render';
import { wavSizeOf } from '@src/core/sound/wav';

import { host } from '../device/host';
import type { AudioOutput, CreatePlayer } from './audio.types';
import { audioHost } from './audioHost';

/** A silenced Android phone ignores play() and reports nothing. */
const CHIME_START_LIMIT_MS = 1_000;
/** Longer than either chime. A browser reports no end, nor does a phone that was interrupted. */
const CHIME_LIFE_MS = 3_000;
/** A phone also pauses its players on leaving the front, maybe just before AppState says so. */
const HALT_GRACE_MS = 500;

let opening: Promise<CreatePlayer> | undefined;

/** Once. After a failure, the next sound tries again. */
const openDevice = () =>
    (opening ??= audioHost.open().catch((error: unknown) => {
        opening = undefined;
        throw error;
    }));

// One layer at a time, so the first is heard sooner. A chime never waits behind a layer.
const inLayerOrder = createSerialQueue();
const inChimeOrder = createSerialQueue();

/** Renders the sound unless its file is kept. Null if it is no longer wanted. */
function fileOf(sound: SoundName): Promise<string>;
function fileOf(sound: SoundName, signal: AbortSignal): Promise<string | null>;
async function fileOf(sound: SoundName, signal?: AbortSignal): Promise<string | null> {
    const name = `${sound}-${SOUND_REVISION}.wav`;
    const kept = audioHost.findFile(name, wavSizeOf(sampleCountOf(sound)));
    if (kept !== null) return kept;

    const rendering = beginRendering(sound, () => performance.now());
    do {
        await host.giveWay();
        if (signal?.aborted) return null;
    } while (rendering.renderSlice());
    return audioHost.keepFile(name, rendering.bytes);
}

const chimeFileOf = (kind: ChimeKind) => inChimeOrder(() => fileOf(kind));

const playLoop: AudioOutput['playLoop'] = async (layer, { signal, onError, onHalt }) => {
    const uri = await inLayerOrder(() => fileOf(layer, signal));
    if (uri === null) return null;
    const createPlayer = await openDevice();
    if (signal.aborted) return null;

    const player = createPlayer(uri, 'loop');
    let hasBegun = false;
    let halt: ReturnType<typeof setTimeout> | undefined;
    player.watch(({ error, isPlaying }) => {
        clearTimeout(halt);
        if (signal.aborted) return;
        if (error) onError(new Error(`The ${layer} sound cannot play: ${error}`));
        else if (isPlaying) hasBegun = true;
        else if (hasBegun) halt = setTimeout(() => player.isPaused() && onHalt(), HALT_GRACE_MS);
    });
    signal.addEventListener('abort', () => {
        clearTimeout(halt);
        try {
            player.free();
        } catch (cause) {
            onError(new Error(`The ${layer} sound cannot stop`, { cause }));
        }
    });
    player.setGain(0);
    player.startLoop();
    return player.setGain;
};

const playChime: AudioOutput['playChime'] = async (kind) => {
    const [uri, createPlayer] = await Promise.all([chimeFileOf(kind), openDevice()]);
    const player = createPlayer(uri, 'once');
    let limit: ReturnType<typeof setTimeout> | undefined;
    let hasBegun = false;
    try {
        hasBegun = await new Promise<boolean>((resolve, reject) => {
            limit = setTimeout(() => resolve(false), CHIME_START_LIMIT_MS);
            player.watch(({ error }) => {
                if (error) reject(new Error(`The ${kind} chime cannot play: ${error}`));
            });
            player.startOnce().then(resolve, reject);
        });
        return hasBegun;
    } finally {
        clearTimeout(limit);
        if (hasBegun) setTimeout(player.free, CHIME_LIFE_MS);
        else player.free();
    }
};

export const audioOutput: AudioOutput = {
    canPlayAway: audioHost.canPlayAway,
    playLoop,
    prepareChimes: async () => {
        await Promise.all([chimeFileOf('climb-end'), chimeFileOf('rest-end'), openDevice()]);
    },
    playChime,
};
