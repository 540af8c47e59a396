import type * as ExpoAudio from 'expo-audio';
import { File, Paths } from 'expo-file-system';

import type { AudioHost, Player } from './audio.types';

const FOLDER = 'sound';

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

/** How often a player reports its position. iOS has no event for a start, which shows only there. */
const STATUS_MS = { loop: 3_600_000, once: 100 };

const playerOn = (native: ExpoAudio.AudioPlayer): Player => ({
    startLoop: () => {
        native.loop = true;
        native.play();
    },
    startOnce: () =>
        new Promise((resolve) => {
            native.addListener('playbackStatusUpdate', ({ playing }) => {
                if (playing) resolve(true);
            });
            native.play();
        }),
    setGain: (gain) => {
        native.volume = gain;
    },
    isPaused: () => native.paused,
    watch: (listener) => {
        native.addListener('playbackStatusUpdate', ({ error, playing }) =>
            // Either sign alone also reads as stopped while a player loads or loops.
            listener({ error, isPlaying: playing || !native.paused }),
        );
    },
    free: () => {
        native.removeAllListeners('playbackStatusUpdate');
        native.pause();
        // remove() only keeps it from resuming with the app; release() frees it.
        native.remove();
        native.release();
    },
});

export const audioHost: AudioHost = {
    findFile: (name, size) => {
        const file = new File(Paths.cache, FOLDER, name);
        return file.exists && file.size === size ? file.uri : null;
    },
    keepFile: (name, bytes) => {
        // A kill can leave only the draft half written, and the next attempt replaces that.
        const draft = new File(Paths.cache, FOLDER, `${name}.part`);
        const file = new File(Paths.cache, FOLDER, name);
        draft.create({ intermediates: true, overwrite: true });
        draft.writeSync(bytes);
        draft.moveSync(file, { overwrite: true });
        return file.uri;
    },
    open: async () => {
        // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would set up the native module at an idle launch
        const library = require('expo-audio') as typeof ExpoAudio;
        await library.setAudioModeAsync(AUDIO_MODE);
        return (uri, use) =>
            playerOn(library.createAudioPlayer({ uri }, { updateInterval: STATUS_MS[use] }));
    },
    canPlayAway: false,
};
