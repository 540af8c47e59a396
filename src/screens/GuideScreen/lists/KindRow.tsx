import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { KindPicture } from '@src/components/pictures/KindPicture';
import { Tappable } from '@src/components/ui/Tappable';
import { ThemedText } from '@src/components/ui/ThemedText';
import { HIGHEST_RARITY, type Kind } from '@src/core/catalogue/kinds';
import { formatCount } from '@src/core/format';
import { space } from '@src/theme/metrics';

import { NewMark } from '../components/NewMark';
import { type Sighting, useKindEntry } from '../hooks/useKindEntry';

const Row = ({ kind, ...sighting }: { kind: Kind } & Sighting) => {
    const { isFound, title, band, labelWithRarity, open } = useKindEntry(kind, sighting);
    return (
        <Tappable
            testID={`kind-row-${kind.id}`}
            label={labelWithRarity}
            onPress={open}
            style={styles.row}
        >
            <View>
                <KindPicture kindId={kind.id} size={56} isSilhouette={!isFound} />
                {sighting.isUnopened && <NewMark />}
            </View>
            <View style={styles.words}>
                <ThemedText kind="strong" ink={isFound ? 'main' : 'muted'}>
                    {title}
                </ThemedText>
                <ThemedText kind="note" ink="muted">
                    {band}
                </ThemedText>
                <View style={styles.facts}>
                    <ThemedText kind="note" ink="accent">
                        {'★'.repeat(kind.rarity).padEnd(HIGHEST_RARITY, '☆')}
                    </ThemedText>
                    {isFound && (
                        <ThemedText kind="label">×{formatCount(sighting.count)}</ThemedText>
                    )}
                </View>
            </View>
        </Tappable>
    );
};

export const KindRow = memo(Row);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
    words: { flex: 1 },
    facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
});
