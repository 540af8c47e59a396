import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncGapNotice } from '@src/components/account/SyncGapNotice';
import { TitledSection } from '@src/components/layout/TitledSection';
import { Notice } from '@src/components/ui/Notice';
import { PillButton } from '@src/components/ui/PillButton';
import { ProblemBanner } from '@src/components/ui/ProblemBanner';
import { ThemedText } from '@src/components/ui/ThemedText';
import { BackupError } from '@src/core/backup';
import { formatCount } from '@src/core/format';
import { useApp } from '@src/hooks/useApp';
import { csvFormat } from '@src/state/backup/csv';
import type { MergeReport } from '@src/storage/logbook.types';
import { space } from '@src/theme/metrics';

const ImportReport = ({ counts, addedMeters }: MergeReport) => {
    const { t } = useTranslation();
    const tell = (outcome: keyof typeof counts) =>
        t(`backup.outcomes.${outcome}`, {
            count: counts[outcome],
            climbs: formatCount(counts[outcome]),
        });
    const lines = [
        ...(['alreadyHere', 'staysDeleted', 'deletedNow'] as const)
            .filter((outcome) => counts[outcome] > 0)
            .map(tell),
        t(addedMeters > 0 ? 'backup.added' : 'backup.addedNothing', {
            meters: formatCount(addedMeters),
        }),
    ];
    const isPlainGain = counts.added > 0 && counts.deletedNow === 0;
    return (
        <Notice
            testID="import-done"
            tone={isPlainGain ? 'success' : 'accent'}
            glyph={isPlainGain ? 'checkmark-circle' : 'information-circle'}
            title={counts.added > 0 ? tell('added') : t('backup.nothingNew')}
            message={lines.join('\n')}
        />
    );
};

const ImportProblem = ({ error }: { error: Error }) => {
    const { t } = useTranslation();
    const { problem, place } = error instanceof BackupError ? error : new BackupError('unreadable');
    const message = t(`backup.problems.${problem}`, {
        climb: formatCount(place?.climb ?? 0),
        part: t(`backup.parts.${place?.field ?? 'whole'}`),
    });
    return <ProblemBanner message={message} />;
};

export const BackupSection = () => {
    const { t } = useTranslation();
    const { backup } = useApp();
    const [percent, setPercent] = useState<number | null>(null);
    const importing = useMutation({
        mutationFn: () => backup.importFile((share) => setPercent(Math.floor(share * 100))),
        onSettled: () => setPercent(null),
    });
    const exporting = useMutation({ mutationFn: () => backup.exportFile() });
    const listing = useMutation({ mutationFn: () => backup.exportFile(csvFormat) });
    const buttons = [
        { name: 'export', testID: 'backup-export', glyph: 'share-outline', task: exporting },
        { name: 'import', testID: 'backup-import', glyph: 'download-outline', task: importing },
        { name: 'exportCsv', testID: 'export-csv', glyph: 'grid-outline', task: listing },
    ] as const;
    const isAnyBusy = buttons.some(({ task }) => task.isPending);

    return (
        <TitledSection title={t('backup.title')}>
            <ThemedText>{t('backup.about')}</ThemedText>
            <SyncGapNotice />
            {/* Above the buttons: below them it could land off the end of the screen. */}
            {percent !== null && (
                <ThemedText testID="import-progress" kind="strong">
                    {t('backup.progress', { percent })}
                </ThemedText>
            )}
            {importing.data && <ImportReport {...importing.data} />}
            {importing.error && <ImportProblem error={importing.error} />}
            {exporting.isError && <ProblemBanner message={t('backup.exportFailed')} />}
            {listing.isError && <ProblemBanner message={t('backup.csv.failed')} />}
            <View style={styles.buttons}>
                {buttons.map(({ name, testID, glyph, task }) => (
                    <PillButton
                        key={name}
                        testID={testID}
                        rank="secondary"
                        glyph={glyph}
                        label={t(`backup.${name}`)}
                        isBusy={task.isPending}
                        isDisabled={isAnyBusy}
                        onPress={() => {
                            for (const button of buttons) button.task.reset();
                            task.mutate();
                        }}
                    />
                ))}
            </View>
        </TitledSection>
    );
};

const styles = StyleSheet.create({ buttons: { gap: space.s } });
