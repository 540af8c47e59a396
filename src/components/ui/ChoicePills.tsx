import { View } from 'react-native';

import { useFontScale } from '@src/platform/device/fontScale';
import { corner, space } from '@src/theme/metrics';
import { themedSheet } from '@src/theme/themedSheet';

import { Tappable } from './Tappable';
import { ThemedText } from './ThemedText';

interface ChoicePillsProps<Value> {
    label: string;
    /** Leaves the group's name to screen readers, where the pills explain themselves. */
    isLabelHidden?: boolean;
    choices: readonly Value[];
    chosen: Value;
    nameOf: (value: Value) => string;
    onChoose: (value: Value) => void;
    /** Each pill's test id is this, a hyphen and its value. */
    testIDPrefix: string;
}

export const ChoicePills = <Value extends string | number>({
    label,
    isLabelHidden = false,
    choices,
    chosen,
    nameOf,
    onChoose,
    testIDPrefix,
}: ChoicePillsProps<Value>) => {
    const styles = useSheet();
    // Equal widths, wrapping to more rows as the text grows.
    const flexBasis = 72 * useFontScale();
    return (
        <View style={styles.group}>
            {!isLabelHidden && <ThemedText kind="strong">{label}</ThemedText>}
            <View role="radiogroup" aria-label={label} style={styles.row}>
                {choices.map((value) => (
                    <Tappable
                        key={value}
                        role="radio"
                        label={nameOf(value)}
                        aria-checked={value === chosen}
                        testID={`${testIDPrefix}-${value}`}
                        onPress={() => onChoose(value)}
                        style={[styles.pill, { flexBasis }, value === chosen && styles.chosen]}
                    >
                        <ThemedText
                            kind="label"
                            ink={value === chosen ? 'onAccent' : 'muted'}
                            isCentred
                        >
                            {nameOf(value)}
                        </ThemedText>
                    </Tappable>
                ))}
            </View>
        </View>
    );
};

const useSheet = themedSheet((palette) => ({
    group: { gap: space.s },
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
    pill: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: space.xs,
        borderRadius: corner.pill,
        borderWidth: 1.5,
        borderColor: palette.well,
        backgroundColor: palette.well,
    },
    chosen: { backgroundColor: palette.accent, borderColor: palette.text.accent },
}));
