import { ScrollView, StyleSheet, View } from 'react-native';

import { PillButton, type PillButtonProps } from '@src/components/ui/PillButton';
import type { TapGuardOptions } from '@src/components/ui/tapGuard';
import { ThemedText } from '@src/components/ui/ThemedText';
import { space } from '@src/theme/metrics';

import { Dialog } from './Dialog';

interface ChoicePromptProps extends Pick<TapGuardOptions, 'appearsByItself'> {
    title: string;
    message: string;
    /** The first is the main one, unless they say otherwise. */
    choices: PillButtonProps[];
    /** For Back and Escape, which need not be any of the choices. */
    onClose: () => void;
}

/** A question, open while it is mounted. */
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
                    rank={position === 0 ? 'primary' : 'secondary'}
                    {...choice}
                    meaning={title}
                    appearsByItself={appearsByItself}
                />
            ))}
        </View>
    </Dialog>
);

const styles = StyleSheet.create({ stack: { gap: space.s } });
