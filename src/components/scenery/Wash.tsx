import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { STRIP } from './outlines';

interface WashProps {
    colour: string;
    /** Clear at this y, and solid from `to` down to the strip's foot. */
    from: number;
    to: number;
    opacity?: number;
}

/** Haze or dusk across the whole strip. */
export const Wash = ({ colour, from, to, opacity = 1 }: WashProps) => {
    const id = useId();
    return (
        <>
            <Defs>
                <LinearGradient id={id} gradientUnits="userSpaceOnUse" x2={0} y1={from} y2={to}>
                    <Stop offset={0} stopColor={colour} stopOpacity={0} />
                    <Stop offset={1} stopColor={colour} stopOpacity={opacity} />
                </LinearGradient>
            </Defs>
            <Path
                d={`M${STRIP.left} ${from}h${STRIP.width}V${STRIP.height + 2}H${STRIP.left}Z`}
                fill={`url(#${id})`}
            />
        </>
    );
};
