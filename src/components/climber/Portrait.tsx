import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Landscape } from '@src/components/scenery/Landscape';
import { oval, Shapes } from '@src/components/scenery/Shapes';
import type { GearId } from '@src/core/catalogue/gear';
import { CLIMBER_BOX } from '@src/core/trail/course';
import { blend } from '@src/theme/blend';
import { centredColumn, corner, space } from '@src/theme/metrics';
import { vistaAt } from '@src/theme/vista';

import { Climber } from './Climber';

/** The page's padding and a card's, on both sides. */
const SURROUND = 4 * space.l;
/** Something to stand on, in the landscape's coordinates. */
const KNOLL = oval(0, 268, 900, 60);

interface PortraitProps {
    /** The height of the view behind. */
    meters: number;
    /** A figure is drawn for each. Several walk in a file. */
    outfits: GearId[][];
    label: string;
    isLow?: boolean;
}

export const Portrait = ({ meters, outfits, label, isLow = false }: PortraitProps) => {
    const room = Math.min(useWindowDimensions().width, centredColumn.maxWidth) - SURROUND;
    const { tints, amounts } = vistaAt(meters);
    const height = isLow ? 72 : 168;
    const scale = Math.min(
        (height * 0.86) / CLIMBER_BOX.height,
        room / outfits.length / CLIMBER_BOX.width,
    );
    return (
        <View accessible role="img" aria-label={label} style={[styles.frame, { height }]}>
            <Landscape meters={meters}>
                <Shapes
                    of={[[blend(tints.underfoot, tints.sky, 0.15 + amounts.earth * 0.5), KNOLL]]}
                />
            </Landscape>
            {outfits.map((gear, place) => (
                <View key={place}>
                    <Climber
                        pose={
                            outfits.length === 1 ? 'waiting' : place % 2 ? 'leftStep' : 'rightStep'
                        }
                        gear={gear}
                        scale={scale}
                    />
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    frame: {
        flexDirection: 'row',
        alignItems: 'flex-end',
        justifyContent: 'center',
        paddingBottom: space.xs,
        borderRadius: corner.card,
        overflow: 'hidden',
    },
});
