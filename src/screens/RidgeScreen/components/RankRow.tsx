import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AltitudeText } from '@src/components/ui/AltitudeText';
import { ThemedText } from '@src/components/ui/ThemedText';
import type { RankedClimber } from '@src/core/api';
import { formatAltitude, formatCount } from '@src/core/format';
import { climberName } from '@src/i18n/climberName';
import { corner, space } from '@src/theme/metrics';
import { themedSheet } from '@src/theme/themedSheet';

const PODIUM_PLACES = 3;

export const RankRow = ({ climber, isOwn }: { climber: RankedClimber; isOwn: boolean }) => {
    const { t } = useTranslation();
    const styles = useSheet();
    const { rank, meters } = climber;
    const name = climberName(climber.displayName);
    const isOnPodium = rank <= PODIUM_PLACES;
    return (
        <View
            testID="rank-row"
            accessible
            role="listitem"
            style={[styles.row, isOwn && styles.own]}
        >
            <View style={[styles.badge, isOnPodium && styles.podium]}>
                <ThemedText kind="label" ink={isOnPodium ? 'onAccent' : 'muted'} isCentred>
                    {formatCount(rank)}
                </ThemedText>
            </View>
            <ThemedText kind={isOwn ? 'label' : 'note'} style={styles.name}>
                {isOwn ? t('ridge.ownName', { name }) : name}
            </ThemedText>
            <AltitudeText kind="label" style={styles.meters}>
                {formatAltitude(meters)}
            </AltitudeText>
        </View>
    );
};

const useSheet = themedSheet((palette) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        padding: space.s,
        borderRadius: corner.card - space.xs,
    },
    own: { backgroundColor: palette.well },
    badge: { minWidth: 28, minHeight: 28, justifyContent: 'center', borderRadius: corner.pill },
    podium: { backgroundColor: palette.accent },
    name: { flex: 1 },
    meters: { fontVariant: ['tabular-nums'] },
}));
