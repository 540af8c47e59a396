import { StyleSheet } from 'react-native';

import { Glyph, type GlyphName } from '@src/components/ui/Glyph';
import { Tappable } from '@src/components/ui/Tappable';
import { usePalette } from '@src/theme/PaletteProvider';

interface PagingButtonProps {
    glyph: GlyphName;
    label: string;
    isDisabled: boolean;
    onPress: () => void;
    testID: string;
}

export const PagingButton = ({ glyph, ...control }: PagingButtonProps) => (
    <Tappable {...control} style={styles.button}>
        <Glyph name={glyph} size={20} colour={usePalette().text.main} />
    </Tappable>
);

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
