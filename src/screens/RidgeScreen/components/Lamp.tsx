import { useId } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { nightTints } from '@src/theme/nightTints';

export const LAMP_SIZE = 32;

const RADIUS = LAMP_SIZE / 2;
const VIEW_BOX = `${-RADIUS} ${-RADIUS} ${LAMP_SIZE} ${LAMP_SIZE}`;

/** A climber's lamp. It glows, without moving, during a climb; the user's own has a ring. */
export const Lamp = ({ isLit, isOwn = false }: { isLit: boolean; isOwn?: boolean }) => {
    const glowId = useId();
    return (
        <Svg width={LAMP_SIZE} height={LAMP_SIZE} viewBox={VIEW_BOX}>
            {isLit && (
                <>
                    <Defs>
                        <RadialGradient id={glowId}>
                            <Stop offset={0.2} stopColor={nightTints.glow} stopOpacity={0.9} />
                            <Stop offset={0.5} stopColor={nightTints.glow} stopOpacity={0.3} />
                            <Stop offset={1} stopColor={nightTints.glow} stopOpacity={0} />
                        </RadialGradient>
                    </Defs>
                    <Circle r={RADIUS} fill={`url(#${glowId})`} />
                </>
            )}
            <Circle r={isLit ? 4 : 3} fill={isLit ? nightTints.litLamp : nightTints.lamp} />
            {isOwn && <Circle r={7.5} fill="none" stroke={nightTints.own} strokeWidth={2} />}
        </Svg>
    );
};
