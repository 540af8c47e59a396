import { StyleSheet } from 'react-native';

import { darkPalette, lightPalette, type Palette } from './palette';
import { usePalette } from './PaletteProvider';

/** Builds a style sheet for each palette, and returns the hook that picks the current one. */
export const themedSheet = <Sheet extends Parameters<typeof StyleSheet.create>[0]>(
    describe: (palette: Palette) => Sheet,
): (() => Sheet) => {
    const light = StyleSheet.create(describe(lightPalette));
    const dark = StyleSheet.create(describe(darkPalette));
    const useSheet = () => (usePalette().isDark ? dark : light);
    return useSheet;
};
