import type { Chance } from './chance';
import type { Composer, Note } from './instruments';

/** Start and length in seconds, then the pitch at both ends in hertz. */
type Syllable = [at: number, length: number, fromHz: number, toHz: number];

const repeated = (count: number, period: number, syllables: Syllable[]): Syllable[] =>
    Array.from({ length: count }).flatMap((_, turn) =>
        syllables.map(([at, ...rest]): Syllable => [at + turn * period, ...rest]),
    );

// prettier-ignore
const SONGS: Syllable[][] = [
    // A bush warbler: one long note, then a quick flourish.
    [[0, 1.2, 1150, 1230], [1.22, 0.14, 2100, 2500], [1.4, 0.1, 3500, 3100], [1.52, 0.3, 2700, 1900]],
    // A tit's two notes.
    repeated(4, 0.42, [[0, 0.12, 4900, 4600], [0.16, 0.2, 3500, 3600]]),
    // A cuckoo, far off.
    repeated(3, 1.2, [[0, 0.2, 720, 700], [0.33, 0.36, 580, 565]]),
    // A robin's call and trill.
    [[0, 0.22, 3700, 3900], ...repeated(10, 0.075, [[0.3, 0.06, 3300, 2600]])],
    // A flycatcher's falling whistles.
    [[0, 0.3, 3300, 3700], [0.38, 0.24, 3400, 3100], [0.7, 0.24, 3000, 2750], [1.02, 0.34, 2700, 2400]],
];

/** The trees answer each note, which sets the bird at a distance. */
const ECHOES = [
    { delay: 0, strength: 1 },
    { delay: 0.11, strength: 0.28 },
    { delay: 0.26, strength: 0.12 },
];

/** The birds take turns, with long gaps so that none asks for attention, until `lastAt`. */
export const birdsong = (chance: Chance, lastAt: number): Composer => {
    let turn = 0;
    return (time) => {
        const song = SONGS[turn++ % SONGS.length] ?? [];
        const pitch = chance(0.94, 1.06);
        const level = chance(0.08, 0.12);
        const notes = song.flatMap(([at, length, fromHz, toHz]) =>
            ECHOES.map(({ delay, strength }): Note => ({
                at: time + at + delay,
                length,
                fromHz: fromHz * pitch,
                toHz: toHz * pitch,
                level: level * strength,
                attack: 0.4,
            })),
        );
        const nextAt = time + chance(6, 11);
        return { notes, nextAt: nextAt > lastAt ? Infinity : nextAt };
    };
};
