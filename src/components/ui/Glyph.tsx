import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text, View } from 'react-native';

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface GlyphProps {
    name: GlyphName;
    colour: string;
    size?: number;
}

/**
 * A decorative icon. Its box is fixed, so nothing shifts when the icon font arrives. The root loads
 * that font once: the library's own component throws if the load is slow or the clock jumps.
 */
export const Glyph = ({ name, colour, size = 22 }: GlyphProps) => (
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
        <Text allowFontScaling={false} style={[styles.glyph, { color: colour, fontSize: size }]}>
            {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
        </Text>
    </View>
);

const styles = StyleSheet.create({
    glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
});
