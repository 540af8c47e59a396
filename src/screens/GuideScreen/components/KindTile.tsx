import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KindPicture } from '@src/components/pictures/KindPicture';
import { Tappable } from '@src/components/ui/Tappable';
import type { Kind } from '@src/core/catalogue/kinds';
import { formatCount } from '@src/core/format';
import { type Box, TILE } from '@src/core/guide/layout';
import { useBandText } from '@src/hooks/useBandText';
import { sectionTints } from '@src/theme/guideTints';
import { corner, space } from '@src/theme/metrics';
import { skyPalette } from '@src/theme/palette';

import { ChartText } from './ChartText';

interface KindTileProps {
    kind: Kind;
    box: Box;
    /** How often it was met. */
    count: number;
}

const Tile = ({ kind, box, count }: KindTileProps) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const band = useBandText(kind);
    const isFound = count > 0;
    const words = isFound
        ? [t(`kinds.${kind.id}.name`), t('guide.timesMet', { count, times: formatCount(count) })]
        : [t('guide.notFound')];

    return (
        <Tappable
            testID={`kind-${isFound ? 'found' : 'unfound'}-${kind.id}`}
            label={[...words, band].join(t('guide.separator'))}
            onPress={() => navigation.navigate('KindDetail', { kindId: kind.id })}
            style={[styles.tile, box]}
        >
            <View style={!isFound && styles.unfound}>
                <KindPicture kindId={kind.id} size={TILE} isSilhouette={!isFound} />
            </View>
            <View style={[styles.rim, isFound && styles.foundRim]} />
            {isFound && (
                <View style={styles.count}>
                    <ChartText ink="onAccent">×{formatCount(count)}</ChartText>
                </View>
            )}
        </Tappable>
    );
};

export const KindTile = memo(Tile);

const styles = StyleSheet.create({
    tile: { position: 'absolute' },
    unfound: { opacity: 0.82 },
    rim: {
        position: 'absolute',
        inset: 0,
        borderRadius: 11,
        borderWidth: 1,
        borderColor: sectionTints.axis,
    },
    foundRim: { borderWidth: 1.5, borderColor: skyPalette.text },
    count: {
        position: 'absolute',
        right: -space.xs,
        bottom: -space.xs,
        paddingHorizontal: space.xs,
        paddingVertical: 1,
        borderRadius: corner.pill,
        backgroundColor: skyPalette.phase.idle,
    },
});
