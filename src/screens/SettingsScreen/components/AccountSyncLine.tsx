import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@src/components/ui/Glyph';
import { PillButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { formatCount } from '@src/core/format';
import { useApp, useSync } from '@src/hooks/useApp';
import { formatMoment } from '@src/i18n/moments';
import { space } from '@src/theme/metrics';
import { usePalette } from '@src/theme/PaletteProvider';

const STUCK = { glyph: 'alert-circle', ink: 'danger' } as const;

const LOOKS = {
    off: { glyph: 'phone-portrait-outline', ink: 'muted' },
    uploading: { glyph: 'cloud-upload-outline', ink: 'accent' },
    downloading: { glyph: 'cloud-download-outline', ink: 'accent' },
    checking: { glyph: 'refresh', ink: 'muted' },
    synced: { glyph: 'cloud-done-outline', ink: 'success' },
    failed: { glyph: 'cloud-offline-outline', ink: 'danger' },
    stopped: STUCK,
    differs: STUCK,
    newerSession: STUCK,
    overQuota: STUCK,
    refusedSession: STUCK,
} as const;

/** The state of sync, why it is so, and since when. */
export const AccountSyncLine = ({ isRefused }: { isRefused: boolean }) => {
    const { t } = useTranslation();
    const { text } = usePalette();
    const { sync } = useApp();
    const view = useSync((all) => all);
    const retry = useMutation({ mutationFn: sync.retry });

    const state = isRefused ? 'stopped' : view.state;
    const isOn = view.state !== 'off';
    const problem = isOn ? view.problem : null;
    const look = LOOKS[state];
    return (
        <View style={styles.block}>
            <View style={styles.line}>
                <Glyph name={look.glyph} colour={text[look.ink]} />
                <View style={styles.words}>
                    <ThemedText testID="sync-state" kind="strong">
                        {t(`sync.states.${state}`, {
                            waiting: formatCount(view.waitingCount),
                            held: formatCount(Math.min(view.deviceCount, view.accountCount)),
                            total: formatCount(view.accountCount),
                        })}
                    </ThemedText>
                    <ThemedText testID="sync-detail" kind="note" ink="muted">
                        {problem
                            ? t(`account.problems.${problem}`)
                            : state !== 'failed' && t(`sync.hints.${state}`)}
                    </ThemedText>
                    {isOn && view.heardAt !== null && (
                        <ThemedText testID="sync-checked" kind="note" ink="muted">
                            {t('sync.checked', { moment: formatMoment(view.heardAt) })}
                        </ThemedText>
                    )}
                </View>
            </View>
            {isOn && (problem !== null || look === STUCK) && (
                <PillButton
                    testID="retry-sync"
                    rank="secondary"
                    label={t('ui.tryAgain')}
                    isBusy={retry.isPending}
                    onPress={() => retry.mutate()}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    block: { gap: space.s },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.m },
    words: { flex: 1 },
});
