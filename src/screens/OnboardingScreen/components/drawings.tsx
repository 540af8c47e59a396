import { Circle, G, Path, Rect } from 'react-native-svg';

import { skyPalette } from '@src/theme/palette';
import { natureTints } from '@src/theme/vistaStops';

// Each is drawn over a landscape, in its coordinates: x = 0 is the centre, y = 240 the foot.
const { snow, shadow, canvas, sun } = natureTints;
const line = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export const TrailDrawing = () => (
    <G>
        <Path
            d="M-40 232C30 222 60 208 14 196S-20 172 36 160S96 132 58 116S38 92 62 78S60 52 62 36"
            stroke={sun}
            strokeWidth={3.4}
            strokeDasharray="0.1 8"
            {...line}
        />
        <Path d="M62 31V6" stroke={snow} strokeWidth={2} {...line} />
        <Path d="M63 6L84 12.5L63 19Z" fill={canvas} />
        <Circle cx={14} cy={196} r={12} fill={skyPalette.phase.climbing} fillOpacity={0.3} />
        <Circle
            cx={14}
            cy={196}
            r={6}
            fill={skyPalette.phase.climbing}
            stroke={snow}
            strokeWidth={2}
        />
    </G>
);

export const CampDrawing = () => (
    <G transform="translate(-14 226)">
        <Path d="M-66 0L-22 -60M74 -2L28 -56" stroke={snow} strokeWidth={0.8} {...line} />
        <Path d="M-22 -60L28 -56L62 -2L14 2Z" fill={canvas} />
        <Path d="M-22 -60L28 -56L62 -2L14 2Z" fill={shadow} fillOpacity={0.25} />
        <Path d="M-56 0L-22 -60L14 2Z" fill={canvas} />
        <Path d="M-37 0.5Q-25 -20 -22 -44Q-18 -20 -6 1.4Z" fill={sun} />
        <Path d="M-22 -60V-66M28 -56V-62" stroke={snow} strokeWidth={2} {...line} />
    </G>
);

const AlertCard = ({ x, y, colour }: { x: number; y: number; colour: string }) => (
    <G transform={`translate(${x} ${y})`}>
        <Rect
            transform="translate(0 3)"
            width={156}
            height={46}
            rx={13}
            fill={shadow}
            fillOpacity={0.25}
        />
        <Rect width={156} height={46} rx={13} fill={snow} />
        <Circle cx={24} cy={23} r={15} fill={colour} />
        <Path
            d="M16 28Q18.5 25 18.5 21A5.5 5.5 0 0 1 29.5 21Q29.5 25 32 28ZM21.5 29.5H26.5A2.5 2.5 0 0 1 21.5 29.5Z"
            fill={skyPalette.onPhase}
        />
        <Path d="M51 17H108" stroke={shadow} strokeWidth={6} strokeOpacity={0.75} {...line} />
        <Path d="M50 30H136" stroke={shadow} strokeWidth={4} strokeOpacity={0.25} {...line} />
    </G>
);

export const AlertsDrawing = () => (
    <G>
        <AlertCard x={-88} y={14} colour={skyPalette.phase.climbing} />
        <AlertCard x={-68} y={132} colour={skyPalette.phase.resting} />
    </G>
);
