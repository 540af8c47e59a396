import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdBanner } from '@src/components/ads/AdBanner';
import { ScreenFrame } from '@src/components/layout/ScreenFrame';
import { ConfirmPrompt } from '@src/components/modals/ConfirmPrompt';
import { GlyphButton } from '@src/components/ui/GlyphButton';
import { ProblemBanner } from '@src/components/ui/ProblemBanner';
import type { Session } from '@src/core/sessions/session';
import { useDeleteSession } from '@src/hooks/useHistory';
import { useToday } from '@src/hooks/useTimer';
import { space } from '@src/theme/metrics';

import { ClimbList } from './components/ClimbList';
import { startText } from './dayText';

export const RecordsScreen = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const today = useToday();
    const [toDelete, setToDelete] = useState<Session | null>(null);
    const deletion = useDeleteSession();

    return (
        <ScreenFrame
            title={t('records.tab')}
            isScrolling={false}
            action={
                <GlyphButton
                    testID={isFocused ? 'open-share' : undefined}
                    glyph="share-outline"
                    label={t('records.openShare')}
                    onPress={() => navigation.navigate('Share')}
                />
            }
        >
            <View style={styles.page}>
                {deletion.isError && isFocused && (
                    <ProblemBanner
                        message={t('records.delete.failed')}
                        onDismiss={deletion.reset}
                    />
                )}
                <ClimbList today={today} onDelete={setToDelete} />
                <AdBanner />
            </View>
            {toDelete && (
                <ConfirmPrompt
                    title={t('records.delete.title')}
                    message={t('records.delete.message', {
                        when: startText(toDelete, today),
                        minutes: toDelete.creditedMinutes,
                    })}
                    confirmLabel={t('records.delete.confirm')}
                    isDestructive
                    isBusy={deletion.isPending}
                    onConfirm={() =>
                        deletion.mutate(toDelete, { onSettled: () => setToDelete(null) })
                    }
                    onCancel={() => setToDelete(null)}
                />
            )}
        </ScreenFrame>
    );
};

const styles = StyleSheet.create({ page: { flex: 1, gap: space.s } });
