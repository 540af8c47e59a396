import { TextInput, type TextInputProps } from 'react-native';

import { useScaledFont } from '@src/platform/device/fontScale';
import { corner, space } from '@src/theme/metrics';
import { usePalette } from '@src/theme/PaletteProvider';
import { themedSheet } from '@src/theme/themedSheet';
import { MOST_FONT_SCALE, typeScale } from '@src/theme/typeScale';

interface OutlinedInputProps extends TextInputProps {
    /** What a screen reader calls it. */
    label: string;
    isInvalid: boolean;
}

export const OutlinedInput = ({ label, isInvalid, style, ...input }: OutlinedInputProps) => {
    const styles = useSheet();
    const palette = usePalette();
    const scaledFont = useScaledFont(styles.field, MOST_FONT_SCALE);
    return (
        <TextInput
            aria-label={label}
            aria-invalid={isInvalid}
            placeholderTextColor={palette.text.muted}
            keyboardAppearance={palette.isDark ? 'dark' : 'light'}
            autoComplete="off"
            maxFontSizeMultiplier={MOST_FONT_SCALE}
            style={[styles.field, scaledFont, isInvalid && styles.invalid, style]}
            {...input}
        />
    );
};

const useSheet = themedSheet((palette) => ({
    field: {
        minHeight: 48,
        paddingHorizontal: space.m,
        borderRadius: corner.card,
        borderWidth: 1.5,
        borderColor: palette.text.muted,
        backgroundColor: palette.page,
        color: palette.text.main,
        fontSize: typeScale.body.fontSize,
    },
    invalid: { borderColor: palette.text.danger },
}));
