import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, useEffect, useEffectEvent } from 'react';
import { KeyboardAvoidingView, Modal } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Card } from '@src/components/ui/Card';
import { space } from '@src/theme/metrics';
import { themedSheet } from '@src/theme/themedSheet';

import { useCoverScreen } from './covering';

interface DialogProps {
    title: string;
    /** Keeps to the top, so that its field stays put when the keyboard opens or its list changes. */
    hasField?: boolean;
    onClose: () => void;
}

/**
 * Open while it is mounted, and closed when its screen is no longer the one in front. A tap
 * outside does nothing, so a double tap cannot dismiss it.
 */
export const Dialog = ({
    title,
    hasField = false,
    onClose,
    children,
}: PropsWithChildren<DialogProps>) => {
    const styles = useSheet();
    const isFocused = useIsFocused();
    useCoverScreen();
    const close = useEffectEvent(onClose);
    useEffect(() => {
        if (!isFocused) close();
    }, [isFocused]);

    if (!isFocused) return null;
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onRequestClose={onClose}
        >
            <KeyboardAvoidingView behavior="padding" enabled={hasField} style={styles.scrim}>
                <SafeAreaView style={[styles.room, hasField && styles.roomForField]}>
                    <Card style={[styles.card, hasField && styles.cardWithField]}>{children}</Card>
                </SafeAreaView>
            </KeyboardAvoidingView>
        </Modal>
    );
};

const useSheet = themedSheet((palette) => ({
    scrim: { flex: 1, backgroundColor: palette.scrim },
    room: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
    roomForField: { justifyContent: 'flex-start', padding: space.m },
    card: { width: '100%', maxWidth: 360, flexShrink: 1, gap: 20, padding: 20 },
    cardWithField: { maxWidth: 440, gap: space.s, padding: space.l, paddingTop: space.s },
}));
