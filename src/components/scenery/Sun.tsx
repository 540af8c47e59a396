import { useId } from 'react';
import { Circle, Defs, G, RadialGradient, Stop } from 'react-native-svg';

import { natureTints } from '@src/theme/vistaStops';

const CENTRE = { cx: -62, cy: 100 };

/** At `height` 0 it has set behind the ridges or the clouds. */
export const Sun = ({ height }: { height: number }) => {
    const id = useId();
    return (
        <G transform={`translate(0 ${(1 - height) * 64})`}>
            <Defs>
                <RadialGradient id={id}>
                    <Stop offset={0} stopColor={natureTints.sun} stopOpacity={0.85} />
                    <Stop offset={0.4} stopColor={natureTints.sun} stopOpacity={0.25} />
                    <Stop offset={1} stopColor={natureTints.sun} stopOpacity={0} />
                </RadialGradient>
            </Defs>
            <Circle {...CENTRE} r={96} opacity={height} fill={`url(#${id})`} />
            <Circle {...CENTRE} r={19} fill={natureTints.sun} />
        </G>
    );
};
