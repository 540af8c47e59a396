import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { corner } from '@src/theme/metrics';
import { type Ink, skyPalette } from '@src/theme/palette';
import { usePalette } from '@src/theme/PaletteProvider';

import { Glyph, type GlyphName } from './Glyph';
import type { TapGuardOptions } from './tapGuard';
import { Tappable } from './Tappable';

interface GlyphButtonProps extends TapGuardOptions {
    label: string;
    /** An icon's name, or a drawing of our own. */
    glyph: GlyphName | ReactElement;
    onPress: () => void;
    ink?: Ink;
    testID?: string;
}

export const GlyphButton = ({ glyph, ink = 'main', ...control }: GlyphButtonProps) => {
    const colour = usePalette().text[ink];
    return (
        <Tappable {...control} style={[styles.disc, ink === 'onSky' && styles.onSky]}>
            {typeof glyph === 'string' ? <Glyph name={glyph} colour={colour} /> : glyph}
        </Tappable>
    );
};

const styles = StyleSheet.create({
    disc: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill },
    onSky: { backgroundColor: skyPalette.button },
});
