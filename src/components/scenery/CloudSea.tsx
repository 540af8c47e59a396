import { G, Path } from 'react-native-svg';

import { blend } from '@src/theme/blend';
import { natureTints, type Vista } from '@src/theme/vistaStops';

import { cloudBank } from './outlines';

const BANKS = [
    { outline: cloudBank(122, 22, 1), shade: 0 },
    { outline: cloudBank(146, 32, 4), shade: 0.18 },
    { outline: cloudBank(174, 44, 8), shade: 0.42 },
    { outline: cloudBank(204, 56, 3), shade: 0.7 },
    { outline: cloudBank(230, 60, 6), shade: 1 },
];

export const CloudSea = ({ tints, amounts }: Vista) => {
    const lit = blend(natureTints.cloud, tints.horizon, 0.25);
    return (
        <G
            opacity={Math.min(1, amounts.clouds * 4)}
            transform={`translate(0 ${(1 - amounts.clouds) * 40 + amounts.earth * 100})`}
        >
            {BANKS.map(({ outline, shade }) => (
                <Path key={shade} d={outline} fill={blend(lit, tints.ground, shade)} />
            ))}
        </G>
    );
};
