import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AdBanner } from '@src/components/ads/AdBanner';
import { EmptyState } from '@src/components/layout/EmptyState';
import { ScreenFrame } from '@src/components/layout/ScreenFrame';
import { ConfirmPrompt } from '@src/components/modals/ConfirmPrompt';
import { GlyphButton } from '@src/components/ui/GlyphButton';
import { PillButton } from '@src/components/ui/PillButton';
import { ProblemBanner } from '@src/components/ui/ProblemBanner';
import { holdsDay } from '@src/core/records/periods';
import type { Session } from '@src/core/sessions/session';
import { altitudeOf } from '@src/core/timer/readout';
import { useFreshSync } from '@src/hooks/useFreshSync';
import { useDeleteSession } from '@src/hooks/useHistory';
import { useTimer } from '@src/hooks/useTimer';
import { space } from '@src/theme/metrics';

import { Charts } from './components/Charts';
import { ClimbList } from './components/ClimbList';
import { ClimbSubjectDialog } from './components/ClimbSubjectDialog';
import { startText } from './dayText';
import { useBrowsing } from './hooks/useBrowsing';
import { useColumns } from './hooks/useColumns';

const NoClimbs = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <EmptyState
            testID="records-empty"
            glyph="footsteps"
            title={t('records.empty.title')}
            message={t('records.empty.message')}
        >
            <PillButton
                testID="go-climb"
                label={t('records.empty.action')}
                onPress={() => navigation.navigate('Tabs', { screen: 'Climb' })}
            />
        </EmptyState>
    );
};

/** The charts scroll with the list on a phone, and stand beside it in a wide window. */
export const RecordsScreen = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const { isWide, chartsWidth } = useColumns();
    const browsing = useBrowsing();
    const { period, today, show } = browsing;
    // Also when every climb has been deleted, since the height is still there.
    const hasHistory = useTimer(({ timer }) => altitudeOf(timer) > 0);
    const [toDelete, setToDelete] = useState<Session | null>(null);
    const [toLabel, setToLabel] = useState<Session | null>(null);
    const deletion = useDeleteSession();
    useFreshSync();
    const charts = <Charts browsing={browsing} hasHistory={hasHistory} />;

    return (
        <ScreenFrame
            title={t('records.tab')}
            isScrolling={false}
            isWide={isWide}
            action={
                <>
                    {!holdsDay(period, today) && (
                        <PillButton
                            testID="go-today"
                            rank="secondary"
                            label={t('records.day.current')}
                            onPress={() => show('week', today)}
                        />
                    )}
                    <GlyphButton
                        testID="open-share"
                        glyph="share-outline"
                        label={t('records.openShare')}
                        onPress={() => navigation.navigate('Share')}
                    />
                </>
            }
        >
            <View style={styles.page}>
                {deletion.isError && isFocused && (
                    <ProblemBanner
                        message={t('records.delete.failed')}
                        onDismiss={deletion.reset}
                    />
                )}
                <View style={styles.columns}>
                    {isWide && (
                        <ScrollView keyboardShouldPersistTaps="handled" style={styles.charts}>
                            <View style={{ width: chartsWidth }}>{charts}</View>
                        </ScrollView>
                    )}
                    <ClimbList
                        browsing={browsing}
                        isEmptyExplained={!hasHistory}
                        header={
                            <>
                                {!hasHistory && <NoClimbs />}
                                {!isWide && charts}
                            </>
                        }
                        onDelete={setToDelete}
                        onChangeSubject={setToLabel}
                    />
                </View>
                <AdBanner />
            </View>
            {toLabel && <ClimbSubjectDialog session={toLabel} onClose={() => setToLabel(null)} />}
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

const styles = StyleSheet.create({
    page: { flex: 1, gap: space.s },
    columns: { flex: 1, flexDirection: 'row', gap: space.l },
    // The padding keeps the scroll bar off the cards.
    charts: { flexGrow: 0, flexShrink: 0, paddingRight: space.s },
});
