import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface GlyphProps {
    name: GlyphName;
    colour: string;
    size?: number;
}

/** A decorative icon. Its box is fixed, so nothing shifts when the icon font arrives. */
export const Glyph = ({ name, colour, size = 22 }: GlyphProps) => (
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
        <Ionicons name={name} color={colour} size={size} />
    </View>
);
