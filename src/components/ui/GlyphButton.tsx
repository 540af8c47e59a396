import { StyleSheet } from 'react-native';

import { corner } from '@src/theme/metrics';
import { type Ink, skyPalette } from '@src/theme/palette';
import { usePalette } from '@src/theme/PaletteProvider';

import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';

interface GlyphButtonProps {
    label: string;
    glyph: GlyphName;
    onPress: () => void;
    ink?: Ink;
    testID?: string;
}

export const GlyphButton = ({ glyph, ink = 'main', ...control }: GlyphButtonProps) => (
    <Tappable {...control} style={[styles.disc, ink === 'onSky' && styles.onSky]}>
        <Glyph name={glyph} colour={usePalette().text[ink]} />
    </Tappable>
);

const styles = StyleSheet.create({
    disc: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill },
    onSky: { backgroundColor: skyPalette.button },
});
