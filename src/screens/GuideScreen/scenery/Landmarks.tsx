import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { yOfHeight } from '@src/core/guide/scale';
import { sectionTints } from '@src/theme/guideTints';

const { moon, moonSeas, hull, solarPanel } = sectionTints;

interface LandmarkProps {
    meters: number;
    x: number;
    size: number;
}

/** A drawing of 100 by 100 about its centre, hung at a height. */
const Landmark = ({ meters, x, size, children }: PropsWithChildren<LandmarkProps>) => (
    <Svg
        width={size}
        height={size}
        viewBox="-50 -50 100 100"
        style={[styles.landmark, { left: x - size / 2, top: yOfHeight(meters) - size / 2 }]}
    >
        {children}
    </Svg>
);

/** What the milestones above the mountain look like. */
export const Landmarks = ({ width }: { width: number }) => {
    const x = width * 0.7;
    return (
        <>
            <Landmark meters={384_400_000} x={x} size={170}>
                <Circle r={50} fill={moon} opacity={0.07} />
                <Circle r={45} fill={moon} opacity={0.1} />
                <Circle r={40} fill={moon} />
                <G fill={moonSeas}>
                    <Path d="M-30-12c2-12 14-19 22-14s2 13-3 17 2 12-3 17-9 0-12-6-5-8-4-14Z" />
                    <Path d="M2-22c6-4 13 0 13 6s8 6 8 13-6 9-11 5-3-9-8-12-6-9-2-12Z" />
                    <Circle cx={28} cy={-12} r={4.5} />
                    <Circle cx={-8} cy={17} r={6} />
                    <Circle cx={21} cy={13} r={4} />
                    <Circle cx={5} cy={29} r={2.5} />
                </G>
            </Landmark>
            <Landmark meters={35_786_000} x={x} size={84}>
                <G transform="rotate(-24)">
                    <Path d="M-46-9h15v18h-15ZM-29-9h15v18h-15Z" fill={solarPanel} />
                    <Path d="M14-9h15v18h-15ZM31-9h15v18h-15Z" fill={solarPanel} />
                    <Path d="M-14-1h28v2h-28ZM-12 24a12 10 0 0 1 24 0Z" fill={hull} />
                    <Path d="M-9 -12h18v25h-18Z" fill={hull} />
                </G>
            </Landmark>
            <Landmark meters={400_000} x={x} size={124}>
                <G transform="rotate(-14)">
                    {[-42, -31, 23, 34].map((left) => (
                        <Path
                            key={left}
                            d={`M${left}-28h8v24h-8ZM${left} 4h8v24h-8Z`}
                            fill={solarPanel}
                        />
                    ))}
                    <G fill={hull}>
                        <Path d="M-43-1.5h86v3h-86ZM-17-14h5v11h-5ZM12-14h5v11h-5Z" />
                        <Path d="M-3 -19h6v40h-6Z" />
                        <Path d="M-11 10h22v6h-22Z" />
                    </G>
                </G>
            </Landmark>
        </>
    );
};

const styles = StyleSheet.create({ landmark: { position: 'absolute' } });
