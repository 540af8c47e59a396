import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PillButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { space } from '@src/theme/metrics';

import { Dialog } from './Dialog';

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

/** Open while it is mounted. Leaving its screen cancels it. */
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
    return (
        <Dialog title={title} onClose={onCancel}>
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
        </Dialog>
    );
};

const styles = StyleSheet.create({ stack: { gap: space.s } });
