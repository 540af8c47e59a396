import { Glow } from '@src/components/scenery/Glow';
import { oval, type Shape, Shapes } from '@src/components/scenery/Shapes';
import type { Course } from '@src/core/trail/course';
import type { Terrain, Trail } from '@src/core/trail/trail';
import { outfitTints } from '@src/theme/outfitTints';
import { skyPalette } from '@src/theme/palette';
import { natureTints } from '@src/theme/vistaStops';

import { Layer } from './Layer';

const { ink, white, light, orange, red, rust, yellow } = outfitTints;

const tent = (isLit: boolean): Shape[] => [
    [ink, oval(1, 0.5, 31, 3), 0, 0.22],
    [white, 'M-33 1L-9 -33M33 0L14 -31', 0.6, 0.8],
    ['#D2652F', 'M-9 -33Q3 -29 14 -31Q20 -13 29 -1L9 1z'],
    [rust, 'M9 1L29 -1L26 -5L7 -3z'],
    [natureTints.canvas, 'M-27 0Q-16 -14 -9 -33Q-2 -13 10 1z'],
    [isLit ? light : '#6B3428', 'M-18 .3Q-11 -10 -9 -24Q-7 -10 0 .8z'],
    ['#FFB877', 'M-9 -24Q-11 -10 -18 .3L-20 -6zM-9 -24Q-7 -10 0 .8L2.5 -6z'],
    [white, 'M-9 -33v-9M14 -31v-3', 1.1],
    [yellow, 'M-8.5 -42.500l9 2.6 -9 2.600z'],
];

const flag = (isReached: boolean): Shape[] => [
    [ink, oval(0, -1, 4, 1.6), 0, 0.35],
    [ink, 'M0 -1V-45', 2.4, 0.3],
    [white, 'M0 -1V-45', 1.4],
    [isReached ? skyPalette.phase.climbing : red, 'M.7 -45q5 -1 8 2t9 3q-5 4 -9 3.500t-8 3z'],
    [yellow, oval(0, -46, 1.8)],
];

/** The colours of a step that is taken and of one to come, to stand out from each path. */
const STEP_TINTS: Record<Terrain, readonly [taken: string, ahead: string]> = {
    forest: [rust, ink],
    rock: [rust, ink],
    snow: [orange, natureTints.shadow],
    cloud: [orange, natureTints.shadow],
    stars: [light, white],
};

interface ProgressProps {
    course: Course;
    trail: Trail;
    terrain: Terrain;
    /** The steps at which a milestone or a waymark stands. */
    flagSteps: number[];
}

/** A mark for each minute, the flags and the tent, whose lamp is lit for the rest. */
export const Progress = ({ course, trail, terrain, flagSteps }: ProgressProps) => {
    const { steps, stepsTaken, phase } = trail;
    const marks = Array.from({ length: steps }, (_, index) => {
        const { x, y } = course.spotAt((index + 1) / steps);
        return `M${x.toFixed(1)} ${(y + 1).toFixed(1)}h.1`;
    });
    const [taken, ahead] = STEP_TINTS[terrain];
    const isResting = phase === 'resting';
    const camp = course.tent;
    return (
        <Layer course={course}>
            <Shapes
                of={[
                    [taken, marks.slice(0, stepsTaken).join(''), 3.2],
                    [ahead, marks.slice(stepsTaken).join(''), 2.2, 0.45],
                ]}
            />
            {flagSteps.map((step) => {
                const { x, y } = course.spotAt(step / steps);
                const transform = `translate(${x} ${y})`;
                return <Shapes key={step} of={flag(step <= stepsTaken)} transform={transform} />;
            })}
            <Shapes of={tent(isResting)} transform={`translate(${camp.x} ${camp.y})`} />
            {isResting && (
                <Glow x={camp.x - 9} y={camp.y - 8} radius={46} colour={light} opacity={0.6} />
            )}
        </Layer>
    );
};
