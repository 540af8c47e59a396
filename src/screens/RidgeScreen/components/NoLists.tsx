import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState } from '@src/components/layout/EmptyState';
import { PillButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { problemOf } from '@src/data/api/apiRequest';
import { space } from '@src/theme/metrics';
import { nightTints } from '@src/theme/nightTints';

import { NightRidge } from './NightRidge';

interface NoListsProps {
    error: Error | null;
    isFetching: boolean;
    onRetry: () => void;
}

/** Stands in until this account has fetched the lists once. */
export const NoLists = ({ error, isFetching, onRetry }: NoListsProps) => {
    const { t } = useTranslation();
    if (error === null) {
        return (
            <NightRidge>
                <View role="status" style={styles.loading}>
                    <ActivityIndicator aria-hidden color={nightTints.name} />
                    <ThemedText ink="onSky" isCentred>
                        {t('ridge.loading')}
                    </ThemedText>
                </View>
            </NightRidge>
        );
    }
    return (
        <EmptyState
            testID="ridge-unavailable"
            glyph="cloud-offline-outline"
            title={t('ridge.unavailable')}
            message={t(`account.problems.${problemOf(error)}`)}
        >
            <PillButton
                testID="refresh-ridge"
                label={t('ui.tryAgain')}
                isBusy={isFetching}
                onPress={onRetry}
            />
        </EmptyState>
    );
};

const styles = StyleSheet.create({ loading: { gap: space.s, padding: space.xl } });
