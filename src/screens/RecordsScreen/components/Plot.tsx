import type { PropsWithChildren } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { usePalette } from '@src/theme/PaletteProvider';

const LABEL_SIZE = 12;

/** A plot cannot grow with the text. Its values are also in the card and read aloud. */
export const useChartLabelStyle = () => ({
    color: usePalette().text.muted,
    fontSize: LABEL_SIZE / useWindowDimensions().fontScale,
});

// The library wraps its plots in buttons that do nothing, which would be stops for the keyboard.
const outOfReach = Platform.OS === 'web' ? { inert: true } : {};

/** Holds a chart that is only to be looked at. */
export const Plot = ({ style, children }: PropsWithChildren<Pick<ViewProps, 'style'>>) => (
    <View aria-hidden style={[styles.plot, style]} {...outOfReach}>
        {children}
    </View>
);

const styles = StyleSheet.create({ plot: { pointerEvents: 'none' } });
