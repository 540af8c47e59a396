import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { KindPicture } from '@src/components/pictures/KindPicture';
import { Tappable } from '@src/components/ui/Tappable';
import type { Kind } from '@src/core/catalogue/kinds';
import { formatCount } from '@src/core/format';
import type { Box } from '@src/core/guide/layout';
import { sectionTints } from '@src/theme/guideTints';
import { corner, space } from '@src/theme/metrics';
import { skyPalette } from '@src/theme/palette';

import { NewMark } from '../components/NewMark';
import { type Sighting, useKindEntry } from '../hooks/useKindEntry';
import { ChartText } from './ChartText';

/** A count from here up is as wide as its tile already. */
const LONG_COUNT = 1000;

const Tile = ({ kind, box, ...sighting }: { kind: Kind; box: Box } & Sighting) => {
    const { isFound, label, open } = useKindEntry(kind, sighting);
    const { count, isUnopened } = sighting;
    return (
        <Tappable
            testID={`kind-${isFound ? 'found' : 'unfound'}-${kind.id}`}
            label={label}
            onPress={open}
            style={[styles.tile, box]}
        >
            <View style={!isFound && styles.unfound}>
                <KindPicture kindId={kind.id} size={box.width} isSilhouette={!isFound} />
            </View>
            <View style={[styles.rim, isFound && styles.foundRim]} />
            {isUnopened && <NewMark />}
            {isFound && (
                <View style={styles.count}>
                    <ChartText ink="onAccent" mostScale={count < LONG_COUNT ? undefined : 1}>
                        ×{formatCount(count)}
                    </ChartText>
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
