import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@src/components/ui/Card';
import { PillButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { useAccount, useApp } from '@src/hooks/useApp';
import { space } from '@src/theme/metrics';
import { themedSheet } from '@src/theme/themedSheet';

import { CopyableKey } from './CopyableKey';

/** Shows a new key until it is dismissed, and nothing otherwise. */
export const NewKeyCard = ({ onDismiss }: { onDismiss?: () => void }) => {
    const { t } = useTranslation();
    const styles = useSheet();
    const { account } = useApp();
    const key = useAccount((state) =>
        'key' in state && state.keyState === 'new' ? state.key : null,
    );
    if (key === null) return null;

    return (
        <Card style={styles.card}>
            <View role="status" style={styles.words}>
                <ThemedText kind="heading" role="heading" aria-level={2}>
                    {t('account.key.saveTitle')}
                </ThemedText>
                <ThemedText kind="note" ink="muted">
                    {t('account.key.about')} {t('account.key.alsoInSettings')}
                </ThemedText>
            </View>
            <CopyableKey climberKey={key} />
            <PillButton
                testID="dismiss-key"
                label={t('account.key.saved')}
                onPress={() => {
                    account.confirmKeySaved();
                    onDismiss?.();
                }}
            />
        </Card>
    );
};

const useSheet = themedSheet((palette) => ({
    card: { gap: space.s, borderColor: palette.text.accent },
    words: { gap: space.xs, paddingBottom: space.xs },
}));
