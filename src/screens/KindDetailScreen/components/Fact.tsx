import { StyleSheet, View } from 'react-native';

import { Glyph, type GlyphName } from '@src/components/ui/Glyph';
import { ThemedText } from '@src/components/ui/ThemedText';
import { space } from '@src/theme/metrics';
import { usePalette } from '@src/theme/PaletteProvider';

interface FactProps {
    glyph: GlyphName;
    text: string;
    testID: string;
}

export const Fact = ({ glyph, text, testID }: FactProps) => (
    <View style={styles.fact}>
        <Glyph name={glyph} size={20} colour={usePalette().text.accent} />
        <ThemedText testID={testID} style={styles.text}>
            {text}
        </ThemedText>
    </View>
);

const styles = StyleSheet.create({
    fact: { flexDirection: 'row', alignItems: 'center', gap: space.m },
    text: { flex: 1 },
});
