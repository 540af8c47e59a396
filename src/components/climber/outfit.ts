import { oval, type Shape } from '@src/components/scenery/Shapes';
import type { GearId } from '@src/core/catalogue/gear';
import { outfitTints } from '@src/theme/outfitTints';

const { skin, cheek, ink, trousers, teal, red, rust, orange, yellow } = outfitTints;
const { green, blue, steel, white, light } = outfitTints;

/** Shapes from back to front, each group with the piece that brings it; null is the climber. */
type Layers = readonly (readonly [piece: GearId | null, ...shapes: Shape[]])[];

export const shapesWorn = (layers: Layers, gear: readonly GearId[]): Shape[] =>
    layers.flatMap(([piece, ...shapes]) => (piece === null || gear.includes(piece) ? shapes : []));

/** The outermost clothes. Those beneath still show at the collar. */
export const clothesOf = (gear: readonly GearId[]) => {
    if (gear.includes('pressure-suit')) return { top: orange, legs: orange, hands: white, bulk: 2 };
    if (gear.includes('down-suit')) return { top: red, legs: red, hands: ink, bulk: 2 };
    return {
        top: gear.includes('rain-shell') ? yellow : teal,
        legs: trousers,
        hands: skin,
        bulk: 0,
    };
};

// The back and the front are drawn upright from the hip at 0, 0.
// prettier-ignore
export const BACK: Layers = [
    ['ice-axe', [red, 'M-17 -3L-17.5 -28', 1.7], ['#7D8FA5', 'M-23 -25Q-19.5 -29.5 -14 -28', 2]],
    ['oxygen-mask', [steel, 'M-11 -28v-4', 2], [orange, 'M-11 -20v-7', 5.5], [white, 'M-13 -26h4', 1]],
    ['backpack',
        [rust, 'M-4 -19h-8q-5 0 -5.5 6l-.5 9q0 4 4 4h10z'],
        ['#DD5F3F', 'M-4 -20h-8q-5.5 0 -6 7h14z'],
        ['#963525', 'M-17 -8h4v6h-4z'],
        [yellow, 'M-13 -14.500v2.5', 1.4],
        [green, oval(-12.5, 2, 3.6)], ['#3F7750', oval(-12.5, 2, 1.5)]],
];

// prettier-ignore
export const FRONT: Layers = [
    ['rain-shell', ['#D3961F', 'M4.5 -14V0', 0.8], [yellow, oval(-5.5, -18.5, 4.5, 3.4)]],
    ['down-suit', [ink, 'M-6 -12q6 2 13 0M-6 -7q6 2 13 0M-6 -2q6 2 13 0', 0.7, 0.28], [red, oval(-0.5, -18, 7, 3)]],
    ['pressure-suit', [white, 'M3 -12h4.500v6H3z'], [blue, 'M4.5 -10h1.5', 1.3], [steel, 'M-5 -16.500H6', 2.2]],
    ['backpack', [ink, 'M-5 -16.500Q3 -17 1 -7', 1.5, 0.7]],
    ['water-bottle', [ink, 'M-5 -1.500H5.5', 1.2], [blue, 'M-4.5 -1.500v4', 4.2], [white, 'M-4.5 -4.500v.1M-6 1h3', 1.5]],
    [null,
        [ink, oval(-0.3, -24, 7.2, 6.8)],
        [skin, oval(2.3, -23.5, 6.3, 6.3) + oval(8.4, -23, 1.2) + oval(-3.6, -23, 1.6)],
        [cheek, oval(2.8, -21, 1.6, 1.1)],
        [ink, 'M5.4 -24.300v.9', 1.4],
        [ink, 'M5.4 -20.300q1 .5 1.8 -.2', 0.6],
        [red, 'M-7.6 -26.500C-8 -36.5 8 -38 8.6 -28z'],
        [rust, 'M-7 -26.400L8 -28', 2.6],
        [white, oval(-1.5, -35.5, 2.3)]],
    ['headlamp', [light, 'M13.5 -31.5l3 -2M14 -29h4M13.5 -26.5l3 2', 1], [ink, 'M-7 -27.400L8 -29', 1.4], [ink, oval(8.6, -29, 2.3)], [light, oval(9.4, -29, 1.5)]],
    ['oxygen-mask', [steel, 'M7 -18Q6 -11 -3 -15', 1.4], [ink, 'M-3 -23L5 -21', 0.8], ['#5D86AE', 'M7.5 -23.500q4 2 3 5t-6 0q-1 -3 3 -5z']],
    ['space-helmet',
        ['#CDEBFF', oval(1, -26.5, 11.5), 0, 0.22],
        [white, 'M4 -37.800A11.6 11.6 0 1 0 0 -15Q-5 -28 4 -37.800z'],
        ['#EDB13C', 'M3 -38Q10 -37 12 -30.500L0 -32z'],
        [white, oval(1, -26.5, 11.5), 1.1],
        [blue, oval(-5, -25, 2.3)]],
];

/** Drawn from the ankle. */
// prettier-ignore
export const FOOT: Layers = [
    ['crampons', ['#7D8FA5', 'M-3 3l1 3 1.2 -3 1.3 3 1.2 -3 1.3 3 1.2 -3 1.3 3 1 -3 3 -.5L6 1z']],
    ['trail-shoes', ['#23636D', 'M-3 -2h5.500q.5 1.5 2.5 2t1.8 3H-3z'], ['#F4B942', 'M-2.6 3H6.4', 1.3]],
    ['crampons', [orange, 'M2 -1L0 2.5', 1.1]],
];

/** Drawn from the hand. */
export const MUG: Shape[] = [
    [white, 'M1 -4h5v4q0 2 -2.5 2T1 0z'],
    [white, 'M4 -6.500q-2 -2 0 -4t0 -4', 0.9, 0.7],
];
