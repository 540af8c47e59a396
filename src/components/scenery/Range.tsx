import { G, Path } from 'react-native-svg';

import { natureTints, type Vista } from '@src/theme/vistaStops';

import { peakBody, PEAKS, peakShadow, peakSnow } from './peakOutlines';

/** The far peaks. Above the highest summit they sink into the clouds. */
export const Range = ({ tints, amounts }: Vista) => (
    <G transform={`translate(0 ${(1 - amounts.mountains) * 115})`}>
        {PEAKS.map((peak) => (
            <G key={peak.x}>
                <Path d={peakBody(peak)} fill={tints.peak} />
                <Path d={peakSnow(peak, amounts.snow)} fill={natureTints.snow} />
                <Path d={peakShadow(peak)} fill={natureTints.shadow} fillOpacity={0.26} />
            </G>
        ))}
    </G>
);
