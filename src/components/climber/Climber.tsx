import Svg from 'react-native-svg';

import { oval, type Shape, Shapes } from '@src/components/scenery/Shapes';
import type { GearId } from '@src/core/catalogue/gear';
import { CLIMBER_BOX } from '@src/core/trail/course';
import type { Pose } from '@src/core/trail/trail';
import { blend } from '@src/theme/blend';
import { outfitTints } from '@src/theme/outfitTints';

import { BACK, clothesOf, FOOT, FRONT, MUG, shapesWorn } from './outfit';
import { SKELETONS } from './poses';

const { ink, blue } = outfitTints;
const HIP_TO_SHOULDER = 13.5;
const FAR = 0;
const NEAR = 1;
type Side = typeof FAR | typeof NEAR;

interface ClimberProps {
    pose: Pose;
    gear: readonly GearId[];
    /** Points per drawing unit. At 1 the climber is about 58 points tall. */
    scale: number;
}

/** The figure alone, in `CLIMBER_BOX`. It is decorative: whoever shows it also describes it. */
export const Climber = ({ pose, gear, scale }: ClimberProps) => {
    const { hip, lean, legs, arms, plantedPoles } = SKELETONS[pose];
    const clothes = clothesOf(gear);
    const [hipX, hipY] = hip;
    const angle = (lean * Math.PI) / 180;
    const shoulder = `${hipX + Math.sin(angle) * HIP_TO_SHOULDER} ${hipY - Math.cos(angle) * HIP_TO_SHOULDER}`;
    const upright = `translate(${hipX} ${hipY}) rotate(${lean})`;
    const shaded = (colour: string, side: Side) => blend(colour, ink, side === FAR ? 0.32 : 0.1);

    const leg = (side: Side) => {
        const [kneeX, kneeY, x, y] = legs[side];
        const outline = `M${hipX} ${hipY}L${kneeX} ${kneeY} ${x} ${y - 1}`;
        return (
            <>
                <Shapes of={[[shaded(clothes.legs, side), outline, 5.6 + clothes.bulk]]} />
                <Shapes of={shapesWorn(FOOT, gear)} transform={`translate(${x} ${y})`} />
            </>
        );
    };

    const arm = (side: Side) => {
        const [elbowX, elbowY, x, y] = arms[side];
        const [gripX, gripY, tipX, tipY] = plantedPoles?.[side] ?? [x, y - 3, x * 1.6 - 6, -x / 6];
        const pole: Shape[] = [
            [blue, `M${gripX} ${gripY}L${tipX} ${tipY}`, 1.3],
            [ink, `M${gripX} ${gripY}v2M${tipX - 1.2} ${tipY - 3}h2.4`, 1.6],
        ];
        const sleeve = `M${shoulder}L${elbowX} ${elbowY} ${x} ${y}`;
        return (
            <Shapes
                of={[
                    ...shapesWorn([['trekking-poles', ...pole]], gear),
                    [shaded(clothes.top, side), sleeve, 4.2 + clothes.bulk / 2],
                    [clothes.hands, oval(x + 0.6, y, 2.3)],
                ]}
            />
        );
    };

    const { left, top, width, height } = CLIMBER_BOX;
    const [, , handX, handY] = arms[NEAR];
    return (
        <Svg
            aria-hidden
            width={width * scale}
            height={height * scale}
            viewBox={`${left} ${top} ${width} ${height}`}
        >
            {arm(FAR)}
            {leg(FAR)}
            <Shapes of={shapesWorn(BACK, gear)} transform={upright} />
            {leg(NEAR)}
            <Shapes
                of={[
                    [clothes.top, 'M.3 -12V-3.5', 11.5 + clothes.bulk],
                    ...shapesWorn(FRONT, gear),
                ]}
                transform={upright}
            />
            {arm(NEAR)}
            {pose === 'sitting' && <Shapes of={MUG} transform={`translate(${handX} ${handY})`} />}
        </Svg>
    );
};
