import { File, Paths } from 'expo-file-system';

import type { AudioHost } from './audio.types';

const FOLDER = 'sound';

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
    startLoop: (player) => player.play(),
    startOnce: (player) =>
        new Promise((resolve) => {
            player.addListener('playbackStatusUpdate', ({ playing }) => {
                if (playing) resolve(true);
            });
            player.play();
        }),
    canPlayAway: false,
};
