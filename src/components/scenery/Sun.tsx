import { useId } from 'react';
import { Circle, Defs, G, RadialGradient, Stop } from 'react-native-svg';

import { natureTints } from '@src/theme/vistaStops';

const CENTRE = { cx: -62, cy: 100 };

export const Sun = ({ opacity }: { opacity: number }) => {
    const id = useId();
    return (
        <G opacity={opacity}>
            <Defs>
                <RadialGradient id={id}>
                    <Stop offset={0} stopColor={natureTints.sun} stopOpacity={0.85} />
                    <Stop offset={0.4} stopColor={natureTints.sun} stopOpacity={0.25} />
                    <Stop offset={1} stopColor={natureTints.sun} stopOpacity={0} />
                </RadialGradient>
            </Defs>
            <Circle {...CENTRE} r={96} fill={`url(#${id})`} />
            <Circle {...CENTRE} r={19} fill={natureTints.sun} />
        </G>
    );
};
