import type * as ExpoAudio from 'expo-audio';

import { createSerialQueue } from '@src/core/scheduling';
import type { ChimeKind } from '@src/core/sound/chimes';
import { SOUND_REVISION } from '@src/core/sound/layers';
import { beginRendering, sampleCountOf, type SoundName } from '@src/core/sound/render';
import { wavSizeOf } from '@src/core/sound/wav';

import { host } from '../device/host';
import type { AudioOutput } from './audio.types';
import { audioHost } from './audioHost';

// Every field is given: the native defaults differ, and Android's would pause the user's music.
const AUDIO_MODE: ExpoAudio.AudioMode = {
    interruptionMode: 'mixWithOthers',
    // The mode is the whole app's, and a chime must not ring in a library.
    playsInSilentMode: false,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
    allowsRecording: false,
    allowsBackgroundRecording: false,
};

/** Nothing shows a loop's position, so its player need not report it twice a second. */
const LOOP_STATUS_MS = 3_600_000;
/** iOS has no event for a start; it shows in the next report of the position. */
const CHIME_STATUS_MS = 100;
/** A silenced Android phone ignores play() and reports nothing. */
const CHIME_START_LIMIT_MS = 1_000;
/** Longer than either chime. A browser reports no end, nor does a phone that was interrupted. */
const CHIME_LIFE_MS = 3_000;
/** A phone also pauses its players on leaving the front, maybe just before AppState says so. */
const HALT_GRACE_MS = 500;

let opening: Promise<typeof ExpoAudio> | undefined;

const loadLibrary = async () => {
    // Importing it sets up the native module, which an idle launch has no use for.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const library = require('expo-audio') as typeof ExpoAudio;
    await library.setAudioModeAsync(AUDIO_MODE);
    return library;
};

/** Sets the mode once. After a failure, the next sound tries again. */
const openLibrary = () =>
    (opening ??= loadLibrary().catch((error: unknown) => {
        opening = undefined;
        throw error;
    }));

// One layer at a time, so the first is heard sooner. A chime never waits behind a layer.
const inLayerOrder = createSerialQueue();
const inChimeOrder = createSerialQueue();

/** Renders the sound unless its file is kept. Null if it is no longer wanted. */
const fileOf = async (sound: SoundName, signal?: AbortSignal): Promise<string | null> => {
    const name = `${sound}-${SOUND_REVISION}.wav`;
    const kept = audioHost.findFile(name, wavSizeOf(sampleCountOf(sound)));
    if (kept !== null) return kept;

    const rendering = beginRendering(sound, () => performance.now());
    do {
        await host.giveWay();
        if (signal?.aborted) return null;
    } while (rendering.renderSlice());
    return audioHost.keepFile(name, rendering.bytes);
};

const chimeFileOf = (kind: ChimeKind) => inChimeOrder(() => fileOf(kind));

const free = (player: ExpoAudio.AudioPlayer): void => {
    player.removeAllListeners('playbackStatusUpdate');
    player.pause();
    // On a phone, remove() only keeps it from resuming with the app; release() frees it.
    player.remove();
    player.release();
};

const playLoop: AudioOutput['playLoop'] = async (layer, { signal, onError, onHalt }) => {
    const uri = await inLayerOrder(() => fileOf(layer, signal));
    if (uri === null) return null;
    const { createAudioPlayer } = await openLibrary();
    if (signal.aborted) return null;

    const player = createAudioPlayer({ uri }, { updateInterval: LOOP_STATUS_MS });
    let hasBegun = false;
    let halt: ReturnType<typeof setTimeout> | undefined;
    player.addListener('playbackStatusUpdate', ({ error, playing }) => {
        clearTimeout(halt);
        if (signal.aborted) return;
        if (error) onError(new Error(`The ${layer} sound cannot play: ${error}`));
        // Either sign alone also reads as stopped while a player loads or loops.
        else if (playing || !player.paused) hasBegun = true;
        else if (hasBegun) halt = setTimeout(() => player.paused && onHalt(), HALT_GRACE_MS);
    });
    signal.addEventListener('abort', () => {
        clearTimeout(halt);
        try {
            free(player);
        } catch (cause) {
            onError(new Error(`The ${layer} sound cannot stop`, { cause }));
        }
    });
    player.volume = 0;
    player.loop = true;
    audioHost.startLoop(player, signal);
    return (gain) => {
        player.volume = gain;
    };
};

const playChime: AudioOutput['playChime'] = async (kind) => {
    const [uri, { createAudioPlayer }] = await Promise.all([chimeFileOf(kind), openLibrary()]);
    const player = createAudioPlayer(uri, { updateInterval: CHIME_STATUS_MS });
    let limit: ReturnType<typeof setTimeout> | undefined;
    let hasBegun = false;
    try {
        hasBegun = await new Promise<boolean>((resolve, reject) => {
            limit = setTimeout(() => resolve(false), CHIME_START_LIMIT_MS);
            player.addListener('playbackStatusUpdate', ({ error }) => {
                if (error) reject(new Error(`The ${kind} chime cannot play: ${error}`));
            });
            audioHost.startOnce(player).then(resolve, reject);
        });
        return hasBegun;
    } finally {
        clearTimeout(limit);
        if (hasBegun) setTimeout(() => free(player), CHIME_LIFE_MS);
        else free(player);
    }
};

export const audioOutput: AudioOutput = {
    canPlayAway: audioHost.canPlayAway,
    playLoop,
    prepareChimes: async () => {
        await Promise.all([chimeFileOf('climb-end'), chimeFileOf('rest-end'), openLibrary()]);
    },
    playChime,
};
