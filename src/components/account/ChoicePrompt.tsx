import { ScrollView, StyleSheet, View } from 'react-native';

import { Dialog } from '@src/components/modals/Dialog';
import { PillButton } from '@src/components/ui/PillButton';
import type { TapGuardOptions } from '@src/components/ui/tapGuard';
import { ThemedText } from '@src/components/ui/ThemedText';
import { space } from '@src/theme/metrics';

interface ChoicePromptProps extends Pick<TapGuardOptions, 'appearsByItself'> {
    title: string;
    message: string;
    /** The first is the main one. */
    choices: { label: string; testID: string; onPress: () => void }[];
    /** For Back and Escape, which need not be any of the choices. */
    onClose: () => void;
}

/** A question whose answers are more than a yes and a cancel. */
export const ChoicePrompt = ({
    title,
    message,
    choices,
    appearsByItself,
    onClose,
}: ChoicePromptProps) => (
    <Dialog title={title} onClose={onClose}>
        <ScrollView contentContainerStyle={styles.stack}>
            <ThemedText kind="heading" role="heading">
                {title}
            </ThemedText>
            <ThemedText ink="muted">{message}</ThemedText>
        </ScrollView>
        <View style={styles.stack}>
            {choices.map((choice, position) => (
                <PillButton
                    key={choice.testID}
                    {...choice}
                    rank={position === 0 ? 'primary' : 'secondary'}
                    meaning={title}
                    appearsByItself={appearsByItself}
                />
            ))}
        </View>
    </Dialog>
);

const styles = StyleSheet.create({ stack: { gap: space.s } });
