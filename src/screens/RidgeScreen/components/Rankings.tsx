import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@src/components/ui/Card';
import { ChoicePills } from '@src/components/ui/ChoicePills';
import { ThemedText } from '@src/components/ui/ThemedText';
import { RANKING_SCOPES } from '@src/core/api';
import type { RidgeLists } from '@src/data/ridge/ridgeLists';
import { useApp, useRidge } from '@src/hooks/useApp';
import { useTimer } from '@src/hooks/useTimer';
import { formatMoment } from '@src/i18n/moments';
import { space } from '@src/theme/metrics';

import { ownMetersOf, standingsOf } from '../standings';
import { OwnRank } from './OwnRank';
import { RankRow } from './RankRow';

export const Rankings = ({ lists, isCurrent }: { lists: RidgeLists; isCurrent: boolean }) => {
    const { t } = useTranslation();
    const { ridge } = useApp();
    const scope = useRidge((view) => view.scope);
    const meters = useTimer(({ timer }) => ownMetersOf(lists, scope, timer, isCurrent));
    const { fetchedAt = lists.fetchedAt, ...ranking } = lists.rankings[scope];
    const { top, own, above } = standingsOf(ranking, lists.owner, meters);

    return (
        <View style={styles.section}>
            <ThemedText kind="heading" role="heading" aria-level={2}>
                {t('ridge.rankings.title')}
            </ThemedText>
            <ChoicePills
                testIDPrefix="scope"
                label={t('ridge.rankings.title')}
                isLabelHidden
                choices={RANKING_SCOPES}
                chosen={scope}
                nameOf={(choice) => t(`ridge.rankings.scopes.${choice}`)}
                onChoose={ridge.showScope}
            />
            <OwnRank scope={scope} own={own} above={above} />
            {!isCurrent && fetchedAt !== lists.fetchedAt && (
                <ThemedText kind="note" ink="muted">
                    {t('ridge.updated.at', { moment: formatMoment(fetchedAt) })}
                </ThemedText>
            )}
            <ThemedText kind="note" ink="muted">
                {t('ridge.rankings.turnover')}
            </ThemedText>
            {top.length === 0 ? (
                <Card>
                    <ThemedText ink="muted" isCentred>
                        {t(`ridge.rankings.empty.${scope}`)}
                    </ThemedText>
                </Card>
            ) : (
                <Card role="list" style={styles.list}>
                    {top.map((climber) => (
                        <RankRow
                            key={climber.displayName}
                            climber={climber}
                            isOwn={climber.displayName === lists.owner}
                        />
                    ))}
                </Card>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    section: { gap: space.m },
    list: { gap: 0, padding: space.xs },
});
