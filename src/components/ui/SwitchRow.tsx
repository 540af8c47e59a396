import { View } from 'react-native';

import { corner, space } from '@src/theme/metrics';
import { themedSheet } from '@src/theme/themedSheet';

import { Tappable } from './Tappable';
import { ThemedText } from './ThemedText';

interface SwitchRowProps {
    label: string;
    hint?: string;
    isOn: boolean;
    onChange: (isOn: boolean) => void;
    testID?: string;
}

/** The whole row is the switch: a nested system switch would be a second, smaller control. */
export const SwitchRow = ({ hint, isOn, onChange, ...control }: SwitchRowProps) => {
    const styles = useSheet();
    return (
        <Tappable
            {...control}
            role="switch"
            aria-checked={isOn}
            accessibilityHint={hint}
            onPress={() => onChange(!isOn)}
            style={styles.row}
        >
            <View style={styles.words}>
                <ThemedText kind="strong">{control.label}</ThemedText>
                {hint !== undefined && (
                    <ThemedText kind="note" ink="muted">
                        {hint}
                    </ThemedText>
                )}
            </View>
            <View style={[styles.track, isOn && styles.trackOn]}>
                <View style={[styles.thumb, isOn && styles.thumbOn]} />
            </View>
        </Tappable>
    );
};

const useSheet = themedSheet((palette) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
    words: { flex: 1, gap: 2 },
    track: {
        width: 50,
        padding: 3,
        borderRadius: corner.pill,
        borderWidth: 1.5,
        borderColor: palette.text.muted,
        backgroundColor: palette.well,
    },
    trackOn: { borderColor: palette.text.accent, backgroundColor: palette.accent },
    thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: palette.text.muted },
    thumbOn: { alignSelf: 'flex-end', backgroundColor: palette.text.onAccent },
}));
