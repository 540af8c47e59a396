import { G, Path } from 'react-native-svg';

import { blend } from '@src/theme/blend';
import { natureTints, type Vista } from '@src/theme/vistaStops';

import { cloudBank } from './outlines';

const BANKS = [
    { level: 128, billow: 20, shade: 0.08 },
    { level: 148, billow: 30, shade: 0.28 },
    { level: 174, billow: 40, shade: 0.5 },
    { level: 204, billow: 50, shade: 0.74 },
    { level: 230, billow: 60, shade: 1 },
];

export const CloudSea = ({ meters, tints, amounts }: Vista) => {
    const lit = blend(natureTints.cloud, tints.horizon, 0.55 - amounts.mountains * 0.3);
    return (
        <G
            opacity={Math.min(1, amounts.clouds * 4)}
            transform={`translate(0 ${(1 - amounts.clouds) * 40 + amounts.earth * 70})`}
        >
            {BANKS.map(({ level, billow, shade }) => (
                <Path
                    key={level}
                    d={cloudBank(
                        { level, swell: billow * 0.2, seed: level, pan: (meters * billow) / 30 },
                        billow,
                    )}
                    fill={blend(blend(lit, tints.sky, shade), tints.ground, shade ** 2)}
                />
            ))}
        </G>
    );
};
