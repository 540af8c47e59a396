import type { AudioHost } from './audio.types';

const GESTURES = ['click', 'pointerup', 'keydown'];

const blobUrls = new Map<string, string>();

export const audioHost: AudioHost = {
    findFile: (name) => blobUrls.get(name) ?? null,
    keepFile: (name, bytes) => {
        const url = URL.createObjectURL(new Blob([bytes], { type: 'audio/wav' }));
        blobUrls.set(name, url);
        return url;
    },
    // A browser holds each chained timer back by 4 ms, which is far longer than a slice takes.
    giveWay: () =>
        new Promise((resolve) => {
            const { port1, port2 } = new MessageChannel();
            port1.onmessage = () => {
                port1.close();
                resolve();
            };
            port2.postMessage(null);
        }),
    start: (player, signal) => {
        // The player's own play() drops the element's promise, so a refusal would go uncaught.
        const { media } = player as unknown as { media: HTMLAudioElement };
        const stopTrying = () => {
            for (const type of GESTURES) window.removeEventListener(type, attempt, true);
        };
        // A refusal waits for the next gesture; a file that cannot play is reported by the player.
        const attempt = () => void media.play().then(stopTrying, () => undefined);
        for (const type of GESTURES) window.addEventListener(type, attempt, true);
        signal.addEventListener('abort', stopTrying);
        attempt();
    },
};
