import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Card } from '@src/components/ui/Card';
import { PillButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { space } from '@src/theme/metrics';
import { themedSheet } from '@src/theme/themedSheet';

interface ConfirmPromptProps {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
    isBusy?: boolean;
    onConfirm: () => void;
    onCancel: () => void;
}

/** Open while it is mounted. A tap outside does nothing, so a double tap cannot dismiss it. */
export const ConfirmPrompt = ({
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive = false,
    isBusy = false,
    onConfirm,
    onCancel,
}: ConfirmPromptProps) => {
    const { t } = useTranslation();
    const styles = useSheet();
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onRequestClose={onCancel}
        >
            <SafeAreaView style={styles.scrim}>
                <Card style={styles.card}>
                    <ScrollView contentContainerStyle={styles.stack}>
                        <ThemedText kind="heading" role="heading">
                            {title}
                        </ThemedText>
                        <ThemedText ink="muted">{message}</ThemedText>
                    </ScrollView>
                    <View style={styles.stack}>
                        <PillButton
                            testID="confirm"
                            rank={isDestructive ? 'danger' : 'primary'}
                            label={confirmLabel}
                            isBusy={isBusy}
                            meaning={title}
                            onPress={onConfirm}
                        />
                        <PillButton
                            testID="cancel"
                            rank="secondary"
                            label={cancelLabel ?? t('ui.cancel')}
                            meaning={title}
                            onPress={onCancel}
                        />
                    </View>
                </Card>
            </SafeAreaView>
        </Modal>
    );
};

const useSheet = themedSheet((palette) => ({
    scrim: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: space.xl,
        backgroundColor: palette.scrim,
    },
    card: { width: '100%', maxWidth: 360, flexShrink: 1, gap: 20, padding: 20 },
    stack: { gap: space.s },
}));
