import { G, Path } from 'react-native-svg';

import { natureTints, type Vista } from '@src/theme/vistaStops';

import { panned } from './outlines';
import { peakBody, PEAKS, peakShadow, peakSnow } from './peakOutlines';

/** How far the peaks pass for each metre climbed. */
const PACE = 0.7;

/** The far peaks. They have sunk into the clouds by the height of the highest summit. */
export const Range = ({ meters, tints, amounts }: Vista) => (
    <G transform={`translate(0 ${(1 - amounts.mountains) * 135})`}>
        {PEAKS.map((peak) => (
            <G key={peak.x} transform={`translate(${panned(peak.x, meters * PACE) - peak.x} 0)`}>
                <Path d={peakBody(peak)} fill={tints.peak} />
                <Path d={peakSnow(peak, amounts.snow)} fill={natureTints.snow} />
                <Path d={peakShadow(peak)} fill={natureTints.shadow} fillOpacity={0.26} />
            </G>
        ))}
    </G>
);
