import { oval, type Shape } from '@src/components/scenery/Shapes';
import { outfitTints } from '@src/theme/outfitTints';

const { ink, white, light, red, rust, yellow, green, blue, steel, wood, teal } = outfitTints;

/** Something that a climb may pass between two heights, drawn round 0, 0. */
type Sight = readonly [fromM: number, toM: number, ...shapes: Shape[]];

/** The one that a number from 0 up to 1 picks among those seen at a height. */
export const sightAt = (sights: readonly Sight[], meters: number, pick: number): Shape[] => {
    const inView = sights.filter(([fromM, toM]) => meters >= fromM && meters < toM);
    const [, , ...shapes] = inView[Math.floor(pick * inView.length)] ?? [0, 0];
    return shapes;
};

// prettier-ignore
export const LAND_SIGHTS: readonly Sight[] = [
    // A shrine gate
    [0, 3800, [red, 'M-9 0l1 -22M9 0l-1 -22', 2.8], [red, 'M-13 -17h26M-14 -23h28M0 -17v-6', 2.2], [ink, 'M-17 -27q17 4 34 0M-9 0v-1M9 0v-1', 2.8]],
    // A hut
    [300, 5000, [wood, 'M-16 0v-14l10 -10 10 10V0z'], ['#65432F', 'M4 0v-14h18V-1z'], [steel, 'M13 -22v-5', 3], [rust, 'M-6 -25H15l10 12H4z'], [red, 'M-19 -12L-6 -25 4 -13', 2], [light, 'M-10 -12h7v6h-7zM10 -10h7v4h-7z']],
    // A pond
    [0, 4800, [ink, oval(0, -7, 32, 8.5), 0, 0.25], ['#6DB5CF', oval(0, -6, 30, 7) + oval(12, -1, 17, 5)], [white, 'M-18 -7h12M2 -4h16M-2 -10h9', 0.9, 0.7], ['#2F5D47', 'M-27 -3l-2 -10M-24 -2v-13M-21 -1l2 -9', 1.1]],
    // A pagoda
    [0, 900, [white, 'M-6 0v-25H6V0z'], [red, 'M-6 0v-25M6 0v-25M0 0v-4', 1.6], [ink, 'M-15 -8q8 -1 10 -4H5q2 3 10 4l-3 1.500h-24zM-13 -16q7 -1 9 -4h8q2 3 9 4l-3 1.500h-20zM-11 -24q8 -2 11 -6 3 4 11 6l-3 1.500H-8z'], [yellow, 'M0 -30v-6', 1.1]],
    // A signpost
    [0, 4500, [wood, 'M0 0v-26', 2.4], ['#E3CBA0', 'M-8 -26H9l4 3 -4 3H-8zM8 -17H-8l-4 3 4 3H8z'], [wood, 'M-4 -23H7M-6 -14H4', 0.9]],
    // A cairn
    [2000, 9000, ['#77798A', oval(0, -3, 13, 4.5) + oval(0, -16, 7, 3.2)], ['#ADABB3', oval(-1, -10, 10, 3.8) + oval(1, -21.5, 4.5, 2.8)], ['#77798A', oval(0, -26, 2.6, 2)]],
    // Prayer flags
    [3800, 9000, [wood, 'M-28 2v-28M28 -2v-22', 1.6], [white, 'M-28 -25Q0 -11 28 -23', 0.6], [blue, 'M-25 -23.500l6 2.4 -1 7 -6 -2.400zM16 -19l6 -1.8 1 7 -6 1.800z'], [white, 'M-17 -20.500l6 1.5 -.5 7 -6 -1.500z'], [red, 'M-9 -18.600l6 .6v7l-6 -.6z'], [green, 'M-1 -18h6v7h-6z'], [yellow, 'M7.5 -17.700l6 -.8 .5 7 -6 .8z']],
    // A ladder over a crevasse
    [5000, 9000, ['#2B5597', 'M-36 -2l16 -9 18 -1 14 -6 24 -1 -17 7 -13 8 -20 0z'], ['#7FC0EE', 'M-36 -2l16 -9 18 -1 14 -6 24 -1 -23 4 -14 6 -18 1z'], [ink, 'M-8 1l4 -19M0 1l3 -19M-7 -3h7.500M-6 -8h7.500M-5 -13h7', 1.1]],
];

const PANEL = '#4A7FD0';

// prettier-ignore
export const SKY_SIGHTS: readonly Sight[] = [
    // Birds, then geese
    [0, 5000, [ink, 'M-16 6q4 -4 7 0q3 -4 7 -1M4 -2q3 -3 5.5 0q2.5 -3 5.5 -1M10 12q2.5 -2.5 4.5 0q2 -2.5 4.5 -1', 1.1, 0.65]],
    [2000, 11_300, [white, [[16, 0], [6, -5], [-4, -9], [-15, -12], [5, 6], [-6, 11]].map(([x, y]) => `M${x} ${y}q2 -2.5 4 0q2 -2.5 4 -.5`).join(''), 1, 0.9]],
    // A hot-air balloon
    [100, 21_000, [white, 'M-3 8l1 5M3 8l-1 5', 0.5], [red, 'M-3 9C-18 -4 -9 -13 0 -13S18 -4 3 9z'], [light, 'M-1.5 9C-8 -4 -4 -13 0 -13S8 -4 1.5 9z'], [wood, 'M-2.5 12h5l-.5 4h-4z']],
    // A paraglider
    [400, 5000, [white, 'M-13 -2L1 13 13 -5M-4 -7L1 13 5 -8', 0.4, 0.8], [yellow, 'M-15 -1Q-2 -18 15 -5Q0 -10 -15 -1z'], [ink, 'M1 12v3l3 1', 2]],
    // An airliner
    [5000, 14_000, [white, 'M-58 8L-16 2', 1.4, 0.3], [steel, 'M3 -1l-8 -7h-2l3 8z'], [white, 'M-12 1.500L12 -2', 3], [red, 'M-9 0l-5 -5h-2l2 7z'], [steel, 'M4 0l-8 8h-2l3 -7z']],
    // A sounding balloon
    [11_000, 54_000, [white, 'M0 4v15', 0.5], [white, 'M0 6C-16 -4 -9 -15 0 -15S16 -4 0 6z', 0, 0.85], [steel, 'M0 6C8 -4 5 -13 0 -15C9 -15 16 -4 0 6z', 0, 0.6], [red, 'M-2 18h4v4h-4z']],
    // A solar aeroplane
    [14_000, 30_000, [white, 'M-24 -3Q0 8 24 -7', 2.6], [PANEL, 'M-21 -2.400Q0 7 21 -6', 1.1], [white, 'M-11 2v4M0 2v4M11 -1v4', 1.4]],
    // A rocket
    [28_000, 330_000, [light, 'M-8 8Q-20 19 -38 26', 1.6, 0.3], [yellow, 'M-6 3l-7 10 10 -7z'], [red, 'M-3 -2l-7 2 10 10 2 -7z'], [white, 'M-7 3Q0 -9 12 -12Q9 0 -3 7z'], [teal, oval(4, -4, 2)]],
    // A comet
    [40_000, Infinity, ['#9CD2F0', 'M16 4L-34 -17Q-28 -8 -36 -2L15 8z', 0, 0.2], [white, 'M16 4.500L-18 -6L15 7.500z', 0, 0.45], [white, oval(16, 6, 2.4)]],
    // A constellation
    [30_000, Infinity, [white, 'M-26 -4l11 -5 9 3 10 3 3 10 15 1 3 -12 -21 1', 0.5, 0.45], [light, 'M-26 -4h.1M-15 -9h.1M-6 -6h.1M4 -3h.1M7 7h.1M22 8h.1M25 -4h.1', 2.6]],
    // A satellite
    [160_000, Infinity, [steel, 'M-10 3L10 -3M-1 -4l-1 -4', 1], [PANEL, 'M-24 3l15 -4.5 2.5 8 -15 4.500zM7 -6.500l15 -4.5 2.5 8 -15 4.500z'], [yellow, 'M-5 -3.500l7 -2 3 9 -7 2z'], [white, 'M-7 -9q6 3 9 -3z']],
    // The space station
    [330_000, 480_000, ['#D9A441', 'M-27 -13h5v26h-5zM-20 -13h5v26h-5zM15 -13h5v26h-5zM22 -13h5v26h-5z'], [steel, 'M-28 0h56', 1.6], [white, 'M0 -8v17M-5 6h10', 3.4], [white, 'M-9 -2v-7M9 -2v-7', 2, 0.7]],
];
