import { memo, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { Shapes } from '@src/components/scenery/Shapes';
import { seededRandom } from '@src/core/seededRandom';
import type { Course } from '@src/core/trail/course';
import { isLand, type Terrain } from '@src/core/trail/trail';
import { between } from '@src/theme/blend';
import { vistaAt } from '@src/theme/vista';

import { hillside } from './hillside';
import { Layer } from './Layer';
import { sightAt, SKY_SIGHTS } from './sights';
import { cloudWay, starWay } from './skyways';

interface UnderfootProps {
    course: Course;
    fromM: number;
    terrain: Terrain;
}

const UnderfootLayer = ({ course, fromM, terrain }: UnderfootProps) => {
    const id = useId();
    const { width, height, foot, top } = course;
    const { tints } = vistaAt(fromM);
    // Seeded by the foot of the trail, so a climb keeps its scenery and the next has another.
    const random = seededRandom(`underfoot/${fromM}`);
    const passer = sightAt(SKY_SIGHTS, fromM, random());
    const passerX = between(foot.x + 10, top.x - 110, random());
    const passerY = between(26, Math.max(26, top.y - 66), random());
    const wayside = { course, tints, random };
    const { shapes, sight } = isLand(terrain)
        ? hillside(wayside, terrain, fromM)
        : { shapes: (terrain === 'cloud' ? cloudWay : starWay)(wayside), sight: null };

    return (
        <Layer course={course}>
            <Shapes of={passer} transform={`translate(${passerX} ${passerY})`} />
            <Shapes of={shapes} />
            {sight && <Shapes of={sight.shapes} transform={`translate(${sight.x} ${sight.y})`} />}
            <Defs>
                <LinearGradient id={id} x2={0} y2={1}>
                    <Stop offset={0} stopColor={tints.ground} stopOpacity={0} />
                    <Stop offset={0.92} stopColor={tints.ground} />
                </LinearGradient>
            </Defs>
            <Path d={`M0 ${foot.y + 8}H${width}V${height + 1}H0z`} fill={`url(#${id})`} />
        </Layer>
    );
};

/** What this climb walks on and what it passes. It ends in the ground's tint at the bottom. */
export const Underfoot = memo(UnderfootLayer);
