import type { AudioPlayer } from 'expo-audio';

import type { AudioHost } from './audio.types';

const GESTURES = ['click', 'pointerup', 'keydown'];

const blobUrls = new Map<string, string>();

// The player's own play() reports a refusal like a broken file, and a start before the file is read.
const tryToPlay = (player: AudioPlayer): Promise<boolean> =>
    (player as unknown as { media: HTMLAudioElement }).media.play().then(
        () => true,
        () => false,
    );

export const audioHost: AudioHost = {
    findFile: (name) => blobUrls.get(name) ?? null,
    keepFile: (name, bytes) => {
        const url = URL.createObjectURL(new Blob([bytes], { type: 'audio/wav' }));
        blobUrls.set(name, url);
        return url;
    },
    startLoop: (player, signal) => {
        const stopTrying = () => {
            for (const type of GESTURES) window.removeEventListener(type, attempt, true);
        };
        // A refusal waits for the next gesture; a file that cannot play is reported by the player.
        const attempt = () => void tryToPlay(player).then((hasBegun) => hasBegun && stopTrying());
        for (const type of GESTURES) window.addEventListener(type, attempt, true);
        signal.addEventListener('abort', stopTrying);
        attempt();
    },
    startOnce: tryToPlay,
    canPlayAway: true,
};
