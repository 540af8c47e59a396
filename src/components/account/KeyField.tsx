import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { OutlinedInput } from '@src/components/ui/OutlinedInput';
import { ThemedText } from '@src/components/ui/ThemedText';
import { space } from '@src/theme/metrics';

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
export const KeyField = ({ children, ...input }: PropsWithChildren<KeyFieldProps>) => {
    const { t } = useTranslation();
    return (
        <View style={styles.field}>
            <ThemedText kind="label">{t('account.key.label')}</ThemedText>
            {children}
            <OutlinedInput
                {...input}
                label={t('account.key.label')}
                placeholder="XXXX-XXXX-XXXX-…"
                keyboardType={keyboardType}
                autoCapitalize="characters"
                autoCorrect={false}
                spellCheck={false}
                enterKeyHint="go"
            />
        </View>
    );
};

const styles = StyleSheet.create({
    field: { gap: space.s },
});
