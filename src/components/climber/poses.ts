import type { Pose } from '@src/core/trail/trail';

/** A knee and an ankle, or an elbow and a hand. The feet stand at 0, 0 and the face looks right. */
export type Limb = readonly [jointX: number, jointY: number, endX: number, endY: number];

export interface Skeleton {
    hip: readonly [x: number, y: number];
    /** Degrees forward. */
    lean: number;
    /** The far one, then the near one. */
    legs: readonly [Limb, Limb];
    arms: readonly [Limb, Limb];
    /** From grip to tip, where the poles are not in the hands. */
    plantedPoles?: readonly [Limb, Limb];
}

// prettier-ignore
export const SKELETONS: Record<Pose, Skeleton> = {
    waiting: { hip: [0, -21], lean: 0, legs: [[3, -12, 4, -3], [-1, -12, -3, -3]], arms: [[4, -27, 12, -27], [0, -27, 5, -22]] },
    rightStep: { hip: [0, -21], lean: 9, legs: [[-3, -12, -9, -2], [8, -16, 8, -5]], arms: [[9, -29, 17, -31], [-2, -28, 2, -22]] },
    leftStep: { hip: [0, -22], lean: 6, legs: [[9, -19, 7, -8], [-1, -12, -4, -2]], arms: [[-3, -29, -3, -23], [6, -28, 14, -30]] },
    paused: { hip: [-1, -21], lean: -4, legs: [[7, -17, 7, -6], [-1, -12, -3, -3]], arms: [[11, -38, 7, -49], [-6, -28, 1, -24]], plantedPoles: [[21, -32, 18, -4], [25, -31, 22, -5]] },
    sitting: { hip: [2, -5], lean: -2, legs: [[13, -8, 21, -3], [12, -13, 16, -3]], arms: [[8, -13, 14, -17], [6, -12, 14, -18]], plantedPoles: [[-21, -24, -19, 2], [-18, -27, -17, 2]] },
};
