import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@src/components/layout/EmptyState';
import { PillButton } from '@src/components/ui/PillButton';
import { themedSheet } from '@src/theme/themedSheet';

const GLYPHS = {
    unavailable: 'lock-closed-outline',
    newer: 'arrow-up-circle-outline',
    unloaded: 'cloud-offline-outline',
    crash: 'bandage-outline',
} as const;

interface FaultScreenProps {
    fault: keyof typeof GLYPHS;
    onRetry?: () => void;
}

/** Stands in for the whole app, or one screen, when it cannot run. */
export const FaultScreen = ({ fault, onRetry }: FaultScreenProps) => {
    const { t } = useTranslation();
    const styles = useSheet();
    return (
        <SafeAreaView style={styles.page}>
            <ScrollView contentContainerStyle={styles.centre}>
                <EmptyState
                    testID="error"
                    glyph={GLYPHS[fault]}
                    title={t(`faults.${fault}.title`)}
                    message={t(`faults.${fault}.message`)}
                >
                    {onRetry && (
                        <PillButton testID="try-again" label={t('ui.tryAgain')} onPress={onRetry} />
                    )}
                </EmptyState>
            </ScrollView>
        </SafeAreaView>
    );
};

const useSheet = themedSheet((palette) => ({
    page: { flex: 1, backgroundColor: palette.page },
    centre: { flexGrow: 1, justifyContent: 'center' },
}));
