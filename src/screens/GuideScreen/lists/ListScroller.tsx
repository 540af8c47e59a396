import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '@src/theme/metrics';

/** Takes the focus itself, since a keyboard can scroll only what it can focus. */
export const ListScroller = ({ testID, children }: PropsWithChildren<{ testID: string }>) => (
    <ScrollView
        testID={testID}
        tabIndex={0}
        style={styles.list}
        contentContainerStyle={styles.content}
    >
        {children}
    </ScrollView>
);

const styles = StyleSheet.create({
    // Out to the frame's edges, so that the scroll bar does not lie over the cards.
    list: { marginHorizontal: -space.l },
    content: { gap: space.l, paddingHorizontal: space.l, paddingVertical: space.m },
});
