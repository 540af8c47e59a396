import type { AudioHost, Player } from './audio.types';

const GESTURES = ['click', 'pointerup', 'keydown'];

const blobUrls = new Map<string, string>();

// Not expo-audio's web player, which reports a refusal like a broken file, and a start too early.
const createPlayer = (uri: string): Player => {
    const element = new Audio(uri);
    const lifetime = new AbortController();
    const startOnce = () =>
        element.play().then(
            () => true,
            () => false,
        );
    const stopTrying = () => {
        for (const type of GESTURES) window.removeEventListener(type, attempt, true);
    };
    // A refusal waits for the next gesture; a file that cannot play reaches the watcher.
    const attempt = () => void startOnce().then((hasBegun) => hasBegun && stopTrying());

    return {
        startOnce,
        startLoop: () => {
            element.loop = true;
            for (const type of GESTURES) window.addEventListener(type, attempt, true);
            attempt();
        },
        setGain: (gain) => {
            element.volume = gain;
        },
        isPaused: () => element.paused,
        watch: (listener) => {
            const tell = () =>
                listener({
                    isPlaying: !element.paused,
                    error: element.error && `media error ${element.error.code}`,
                });
            for (const type of ['play', 'pause', 'error'])
                element.addEventListener(type, tell, { signal: lifetime.signal });
        },
        free: () => {
            stopTrying();
            lifetime.abort();
            element.pause();
            // Loading no source gives the decoder back at once.
            element.removeAttribute('src');
            element.load();
        },
    };
};

export const audioHost: AudioHost = {
    findFile: (name) => blobUrls.get(name) ?? null,
    keepFile: (name, bytes) => {
        const url = URL.createObjectURL(new Blob([bytes], { type: 'audio/wav' }));
        blobUrls.set(name, url);
        return url;
    },
    open: () => Promise.resolve(createPlayer),
    canPlayAway: true,
};
