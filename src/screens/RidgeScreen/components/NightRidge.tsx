import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { centredColumn, corner, space } from '@src/theme/metrics';

import { FOREST_HEIGHT, NightBackdrop, SUMMIT_HEIGHT } from './NightBackdrop';

/** The night scene around its children. On a phone it runs to both edges, to give names room. */
export const NightRidge = ({ children }: PropsWithChildren) => {
    const isEdgeToEdge = useWindowDimensions().width <= centredColumn.maxWidth;
    return (
        <View style={[styles.scene, isEdgeToEdge ? styles.bleeding : styles.framed]}>
            <NightBackdrop />
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    scene: {
        overflow: 'hidden',
        paddingTop: SUMMIT_HEIGHT + space.s,
        paddingBottom: FOREST_HEIGHT,
    },
    bleeding: { marginHorizontal: -space.l },
    framed: { borderRadius: corner.card },
});
