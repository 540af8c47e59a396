import { useIsFocused } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { PillButton } from '@src/components/ui/PillButton';
import { ProblemBanner } from '@src/components/ui/ProblemBanner';
import { ThemedText } from '@src/components/ui/ThemedText';
import { corner, space } from '@src/theme/metrics';
import { themedSheet } from '@src/theme/themedSheet';

export const CopyableKey = ({ climberKey }: { climberKey: string }) => {
    const { t } = useTranslation();
    const styles = useSheet();
    const isFocused = useIsFocused();
    const [isCopied, setIsCopied] = useState<boolean | null>(null);

    const copy = () => void setStringAsync(climberKey).then(setIsCopied, () => setIsCopied(false));

    return (
        <View style={styles.block}>
            <View style={styles.plate}>
                <ThemedText
                    testID="climber-key"
                    kind="strong"
                    selectable
                    isCentred
                    style={styles.key}
                >
                    {climberKey}
                </ThemedText>
            </View>
            {isFocused && isCopied === false && (
                <ProblemBanner message={t('account.key.copyFailed')} />
            )}
            <PillButton
                testID="copy-key"
                rank="secondary"
                glyph={isCopied ? 'checkmark' : 'copy-outline'}
                label={t(isCopied ? 'account.key.copied' : 'account.key.copy')}
                onPress={copy}
            />
        </View>
    );
};

const useSheet = themedSheet((palette) => ({
    block: { gap: space.s },
    plate: {
        alignItems: 'center',
        padding: space.m,
        borderRadius: corner.card,
        borderWidth: 1,
        borderColor: palette.hairline,
        backgroundColor: palette.page,
    },
    key: {
        // About four of the seven groups, so that the last one is not left alone on a line.
        maxWidth: 236,
        fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
        fontSize: 18,
        lineHeight: 26,
    },
}));
