import { type PropsWithChildren, useEffect } from 'react';
import { AccessibilityInfo, BackHandler, StyleSheet, View } from 'react-native';

export type OverlayProps = PropsWithChildren<{ label: string; onClose: () => void }>;

/** Not a Modal: this opens by itself, and iOS cannot present one while another sheet is up. */
export const Overlay = ({ label, onClose, children }: OverlayProps) => {
    useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);
    useEffect(() => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onClose();
            return true;
        });
        return () => subscription.remove();
    }, [onClose]);

    return (
        <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
            {children}
        </View>
    );
};
