import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@src/components/ui/Card';
import { ChoicePills } from '@src/components/ui/ChoicePills';
import { ThemedText } from '@src/components/ui/ThemedText';
import { RANKING_SCOPES, type RankingScope } from '@src/core/api';
import { formatAltitude, formatCount } from '@src/core/format';
import type { RidgeLists } from '@src/data/ridge/ridgeQueries';
import { space } from '@src/theme/metrics';

import { RankRow } from './RankRow';

export const Rankings = ({ lists }: { lists: RidgeLists }) => {
    const { t } = useTranslation();
    const [scope, setScope] = useState<RankingScope>('cumulative');
    const { top, own } = lists.rankings[scope];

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
                onChoose={setScope}
            />
            <Card testID="own-rank" accessible style={styles.own}>
                <View>
                    <ThemedText kind="note" ink="muted">
                        {t('ridge.rankings.own')}
                    </ThemedText>
                    <ThemedText kind="title" ink="accent">
                        {t('ridge.rankings.place', { rank: formatCount(own.rank) })}
                    </ThemedText>
                </View>
                <View style={styles.meters}>
                    <ThemedText kind="note" ink="muted">
                        {t(`ridge.rankings.measures.${scope}`)}
                    </ThemedText>
                    <ThemedText kind="title">{formatAltitude(own.meters)}</ThemedText>
                </View>
            </Card>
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
    own: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: space.m },
    meters: { flexGrow: 1, alignItems: 'flex-end' },
    list: { gap: 0, padding: space.xs },
});
