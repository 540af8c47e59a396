import type { Course } from '@src/core/trail/course';
import type { Vista } from '@src/theme/vistaStops';

/** What the ground of one climb is drawn from. */
export interface Wayside {
    course: Course;
    tints: Vista['tints'];
    random: () => number;
}

/** Evenly spaced values, from `from` to at least `to`. */
export const every = (gap: number, from: number, to: number): number[] =>
    Array.from({ length: Math.ceil((to - from) / gap) + 1 }, (_, index) => from + index * gap);
