import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';

import { ThemedText } from '@src/components/ui/ThemedText';
import { useScaledFont } from '@src/platform/device/fontScale';
import { corner, space } from '@src/theme/metrics';
import { usePalette } from '@src/theme/PaletteProvider';
import { themedSheet } from '@src/theme/themedSheet';
import { MOST_FONT_SCALE, typeScale } from '@src/theme/typeScale';

interface KeyFieldProps {
    value: string;
    isInvalid: boolean;
    onChangeText: (text: string) => void;
    onSubmitEditing: () => void;
    testID?: string;
}

// Latin letters and digits with no conversion, also where the usual keyboard is Japanese.
const keyboardType = Platform.select({
    ios: 'ascii-capable',
    android: 'visible-password',
} as const);

/** Its children are its error, which sits above the field, where no keyboard can cover it. */
export const KeyField = ({ isInvalid, children, ...input }: PropsWithChildren<KeyFieldProps>) => {
    const { t } = useTranslation();
    const styles = useSheet();
    const scaledFont = useScaledFont(styles.input, MOST_FONT_SCALE);
    const palette = usePalette();
    return (
        <View style={styles.field}>
            <ThemedText kind="label">{t('account.key.label')}</ThemedText>
            {children}
            <TextInput
                {...input}
                aria-label={t('account.key.label')}
                aria-invalid={isInvalid}
                placeholder="XXXX-XXXX-XXXX-…"
                placeholderTextColor={palette.text.muted}
                keyboardType={keyboardType}
                keyboardAppearance={palette.isDark ? 'dark' : 'light'}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                spellCheck={false}
                enterKeyHint="go"
                maxFontSizeMultiplier={MOST_FONT_SCALE}
                style={[styles.input, scaledFont, isInvalid && styles.invalid]}
            />
        </View>
    );
};

const useSheet = themedSheet((palette) => ({
    field: { gap: space.s },
    input: {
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
