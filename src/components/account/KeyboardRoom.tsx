import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';

/**
 * Wraps a whole screen that has a text field. Android draws edge to edge and so does not shrink
 * the window for the keyboard; on iOS the frame's scroll view makes the room itself.
 */
export const KeyboardRoom = ({ children }: PropsWithChildren) => (
    <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        style={styles.fill}
    >
        {children}
    </KeyboardAvoidingView>
);

const styles = StyleSheet.create({ fill: { flex: 1 } });
