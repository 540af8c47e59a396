import type * as ExpoAudio from 'expo-audio';

import { createSerialQueue } from '@src/core/serialQueue';
import { type LayerName, SOUND_REVISION } from '@src/core/sound/layers';
import { beginRendering, sampleCountOf } from '@src/core/sound/render';
import { wavSizeOf } from '@src/core/sound/wav';

import type { LoopRequest, SetGain } from './audio.types';
import { audioHost } from './audioHost';

// Every field is given: the native defaults differ, and Android's would pause the user's music.
const AUDIO_MODE: ExpoAudio.AudioMode = {
    interruptionMode: 'mixWithOthers',
    // The user asked for this sound, and a phone on a desk is usually silenced.
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
    allowsRecording: false,
    allowsBackgroundRecording: false,
};

/** Nothing shows the position, so the player need not report it twice a second. */
const STATUS_INTERVAL_MS = 3_600_000;

// Importing it sets up the native module, which a launch with the sound off has no use for.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const loadLibrary = () => require('expo-audio') as typeof ExpoAudio;

// One layer at a time: the first is heard sooner, and only one slice runs between two frames.
const inTurn = createSerialQueue();

/** Renders the layer unless its file is kept. Null if it is no longer wanted. */
const fileOf = async (layer: LayerName, signal: AbortSignal): Promise<string | null> => {
    const name = `${layer}-${SOUND_REVISION}.wav`;
    const kept = audioHost.findFile(name, wavSizeOf(sampleCountOf(layer)));
    if (kept !== null) return kept;

    const rendering = beginRendering(layer);
    do {
        await audioHost.giveWay();
        if (signal.aborted) return null;
    } while (rendering.renderSlice());
    return audioHost.keepFile(name, rendering.bytes);
};

/** Starts a layer looping at no gain. Null if the request was aborted first. */
export const playLoop = async (
    layer: LayerName,
    { signal, onError }: LoopRequest,
): Promise<SetGain | null> => {
    const uri = await inTurn(() => fileOf(layer, signal));
    if (uri === null) return null;
    const { createAudioPlayer, setAudioModeAsync } = loadLibrary();
    await setAudioModeAsync(AUDIO_MODE);
    if (signal.aborted) return null;

    const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
    const status = player.addListener('playbackStatusUpdate', ({ error }) => {
        if (error) onError(new Error(`The ${layer} sound cannot play: ${error}`));
    });
    signal.addEventListener('abort', () => {
        try {
            status.remove();
            player.pause();
            // On a phone, remove() only keeps it from resuming with the app; release() frees it.
            player.remove();
            player.release();
        } catch (cause) {
            onError(new Error(`The ${layer} sound cannot stop`, { cause }));
        }
    });
    player.volume = 0;
    player.loop = true;
    audioHost.start(player, signal);
    return (gain) => {
        player.volume = gain;
    };
};
