import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AltitudeText } from '@src/components/ui/AltitudeText';
import { Card } from '@src/components/ui/Card';
import { ThemedText } from '@src/components/ui/ThemedText';
import type { RankingScope } from '@src/core/api';
import { formatAltitude, formatCount } from '@src/core/format';
import { climberName } from '@src/i18n/climberName';
import { space } from '@src/theme/metrics';

import type { Standings } from '../standings';

export const OwnRank = ({
    scope,
    own,
    above,
}: Omit<Standings, 'top'> & { scope: RankingScope }) => {
    const { t } = useTranslation();
    // Where nobody has climbed, nobody leads.
    const isRanked = own.meters > 0 || own.rank > 1;
    return (
        <Card style={styles.card}>
            <View testID="own-rank" accessible style={styles.figures}>
                <View>
                    <ThemedText kind="note" ink="muted">
                        {t('ridge.rankings.own')}
                    </ThemedText>
                    <ThemedText kind="title" ink={isRanked ? 'accent' : 'muted'}>
                        {isRanked
                            ? t('ridge.rankings.place', { rank: formatCount(own.rank) })
                            : t('ridge.rankings.unranked')}
                    </ThemedText>
                </View>
                <View style={styles.meters}>
                    <ThemedText kind="note" ink="muted">
                        {t(`ridge.rankings.measures.${scope}`)}
                    </ThemedText>
                    <AltitudeText kind="title">{formatAltitude(own.meters)}</AltitudeText>
                </View>
            </View>
            {above && (
                <ThemedText testID="gap-above" kind="note">
                    {t('ridge.rankings.gap', {
                        distance: formatAltitude(above.meters - own.meters),
                        name: climberName(above.displayName),
                    })}
                </ThemedText>
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: space.s, paddingVertical: space.m },
    figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
    meters: { flexGrow: 1, alignItems: 'flex-end' },
});
