import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { centredColumn, space } from '@src/theme/metrics';

const MOST_OF_WINDOW = 0.3;

/** Where all news appears: over the scenery, between the dial and the controls. */
export const NoticeSlot = ({ children }: PropsWithChildren) => (
    <ScrollView
        style={[styles.slot, { maxHeight: useWindowDimensions().height * MOST_OF_WINDOW }]}
        contentContainerStyle={styles.stack}
        alwaysBounceVertical={false}
    >
        {children}
    </ScrollView>
);

const styles = StyleSheet.create({
    slot: { ...centredColumn, maxWidth: 420, flexGrow: 0, marginBottom: space.s },
    stack: { gap: space.xs, paddingHorizontal: space.m },
});
