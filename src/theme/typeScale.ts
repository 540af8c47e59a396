import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Platform, type TextStyle } from 'react-native';

export const bundledFonts = { Manrope_700Bold, ...Ionicons.font };

// A browser draws before the font arrives, so it needs a stand-in.
const displayFamily = Platform.OS === 'web' ? 'Manrope_700Bold, System' : 'Manrope_700Bold';

export const typeScale = {
    figure: { fontFamily: displayFamily, fontSize: 32, fontVariant: ['tabular-nums'] },
    title: { fontFamily: displayFamily, fontSize: 26, lineHeight: 34 },
    heading: { fontFamily: displayFamily, fontSize: 19, lineHeight: 26 },
    body: { fontSize: 16, lineHeight: 23 },
    strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
    label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
    note: { fontSize: 14, lineHeight: 19 },
} satisfies Record<string, TextStyle>;

export const MOST_FONT_SCALE = 2;

export type TypeRole = keyof typeof typeScale;

const inSystemBold = ({ fontFamily, ...size }: TextStyle): TextStyle => ({
    ...size,
    fontWeight: '700',
});

/** Manrope has no kana or kanji, and the system's stand-in for them would be a thin weight. */
export const japaneseTypeScale: Record<TypeRole, TextStyle> = {
    ...typeScale,
    title: inSystemBold(typeScale.title),
    heading: inSystemBold(typeScale.heading),
};
