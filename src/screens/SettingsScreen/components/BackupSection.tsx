import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TitledSection } from '@src/components/layout/TitledSection';
import { Notice } from '@src/components/ui/Notice';
import { PillButton } from '@src/components/ui/PillButton';
import { ProblemBanner } from '@src/components/ui/ProblemBanner';
import { ThemedText } from '@src/components/ui/ThemedText';
import { formatCount } from '@src/core/format';
import { space } from '@src/theme/metrics';

import { useBackupTask } from '../hooks/useBackupTask';

const BUTTONS = [
    { task: 'export', glyph: 'share-outline' },
    { task: 'import', glyph: 'download-outline' },
] as const;

export const BackupSection = () => {
    const { t } = useTranslation();
    const { running, outcome, run } = useBackupTask();
    return (
        <TitledSection title={t('backup.title')}>
            <ThemedText>{t('backup.about')}</ThemedText>
            {/* Above the buttons: below them it could land off the end of the screen. */}
            {outcome?.kind === 'imported' && (
                <Notice
                    testID="import-done"
                    tone="success"
                    glyph="checkmark-circle"
                    title={t('backup.imported', {
                        count: outcome.sessionCount,
                        climbs: formatCount(outcome.sessionCount),
                    })}
                    message={t(outcome.addedMeters > 0 ? 'backup.added' : 'backup.addedNothing', {
                        meters: formatCount(outcome.addedMeters),
                    })}
                />
            )}
            {outcome?.kind === 'importFailed' && (
                <ProblemBanner
                    message={t(`backup.problems.${outcome.problem}`, {
                        detail: outcome.detail ?? '',
                    })}
                />
            )}
            {outcome?.kind === 'exportFailed' && (
                <ProblemBanner message={t('backup.exportFailed')} />
            )}
            <View style={styles.buttons}>
                {BUTTONS.map(({ task, glyph }) => (
                    <PillButton
                        key={task}
                        testID={`backup-${task}`}
                        rank="secondary"
                        glyph={glyph}
                        label={t(`backup.${task}`)}
                        isBusy={running === task}
                        isDisabled={running !== null}
                        onPress={() => void run(task)}
                    />
                ))}
            </View>
        </TitledSection>
    );
};

const styles = StyleSheet.create({ buttons: { gap: space.s } });
